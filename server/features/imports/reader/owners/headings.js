import { meaning, NUMBER, OWNER, RANK, words } from '#server/features/imports/reader/vocabulary.js';

/** @import { Meaning, Words } from '#server/features/imports/reader/vocabulary.js' */

const PARTY = words('cop copro co client tiers personne actuel principal principale');
const ACCOUNT = words('compte cpte cpt account comptable auxiliaire matricule');
const TITLE = words('civilite civilites civ titre title salutation politesse');
const CAPACITY = words('qualite capacite capacity droit droits detention demembrement role statut status');
const OF_A_CAPACITY = words('type nature mode propriete ownership juridique reel');
const PHONE = words('tel tels telephone telephones phone telephon portable mobile gsm fixe cell landline');
const POSTAL = words('postale postal correspondance domicile mailing home courrier facturation envoi');
const ADDRESS = words('adresse adresses adr address addr rue voie street domicile complement compl lieu dit');
const LINE = words('ligne line suite nom libelle complete');
const POSTCODE = words('cp postcode zip zipcode cpostal codepostal');
const CITY = words('ville commune localite city town distributeur');
const COUNTRY = words('pays country');
const DELIVERY = words(`envoi envois diffusion delivery expedition dematerialisation demat dematerialise correspondance
  communication transmission reception`);
const OF_A_DELIVERY = words('mode type canal preference choix method appel appels fonds courrier courriers documents');
const BY_EMAIL = words('par by e mail email courriel electronique');
const BALANCE = words('solde soldes balance');
const DEBIT = words('debit debiteur debiteurs impaye impayes arriere arrieres dette owed owing due arrears payer');
const CREDIT = words('credit crediteur crediteurs');
const OF_A_BALANCE =
  words(`eur euro euros ttc montant amount reste restant total initial ouverture opening reprise nouveau
  final jour ce current lot charges positif positive at as on janvier decembre c`);

/**
 * @param {string} heading
 * @param {Words} said
 * @returns {Meaning | null}
 */
function balanceMeaning(heading, { has, hasOnly, says }) {
  if (says(/^(?:sens(?: solde)?|dc|debit credit sens)$/) || /^d ?\/ ?c$/i.test(heading)) return meaning('balanceSide');
  // "Dû" folds into the filler "du", so it is told by its accent or by coming last.
  const isDebit = has(DEBIT) || /dû|(?:solde|reste|restant|montant) du(?: au\b| ?\(|$)/i.test(heading);
  const isCredit = has(CREDIT);
  if (!has(BALANCE) && !isDebit && !isCredit) return null;
  const explainsASign = says(/\bnegati/) || /[(=] ?[-−]|[-−] ?[)=]/.test(heading);
  if (has(BALANCE) && explainsASign) return meaning('balance');
  if (!hasOnly(BALANCE, DEBIT, CREDIT, OF_A_BALANCE, OWNER, PARTY, ACCOUNT, words('du'))) return null;
  if (isDebit === isCredit) return meaning('balance');
  // A bare "Débit" may be the year's movements.
  const isBare = says(/^(?:total )?(?:debit|credit)(?: eur\w*)?$/);
  return meaning(isDebit ? 'debit' : 'credit', isBare ? RANK.guess : RANK.certain);
}

/**
 * What a heading says about a lot's owner, apart from their name and e-mail.
 * @param {string} heading
 * @param {Words} said
 * @returns {Meaning | null}
 */
export function ownerMeaning(heading, said) {
  const { has, hasOnly, says } = said;
  const isAbout = (/** @type {Set<string>} */ subject, /** @type {Set<string>[]} */ ...others) =>
    has(subject) && hasOnly(subject, OWNER, PARTY, ...others);

  if (says(/^(?:titre compte|account title)$/)) return meaning('accountName');
  if (isAbout(DELIVERY, OF_A_DELIVERY, BY_EMAIL)) return meaning('delivery');
  if (has(PHONE) && !says(/\bfax\b/))
    return meaning('phone', says(/portable|mobile|gsm|cell/) ? RANK.certain : RANK.likely);
  if (isAbout(TITLE)) return meaning('ownerTitle');
  if (isAbout(CAPACITY, OF_A_CAPACITY) || says(/^(?:type|nature) (?:propriete|ownership)$/)) return meaning('capacity');
  if (isAbout(CITY, POSTCODE, POSTAL, ADDRESS, words('code bureau'))) return meaning('city');
  if (
    isAbout(POSTCODE, ADDRESS, NUMBER) ||
    says(/^(?:code postal|post(?:al)? code|c p(?:ostal)?)(?: (?:co)?(?:pro|own)\w*)?$/)
  ) {
    return meaning('postcode');
  }
  if (isAbout(COUNTRY, NUMBER, ADDRESS)) return meaning('country');
  if (isAbout(ADDRESS, POSTAL, LINE, NUMBER)) return meaning('address');
  if (has(NUMBER) && (has(OWNER) || has(PARTY)) && hasOnly(NUMBER, OWNER, PARTY, ACCOUNT)) {
    // "N° copro" is as often the building's number.
    return meaning('ownerCode', says(/\bcopro$/) ? RANK.guess : RANK.certain);
  }
  if (isAbout(ACCOUNT, NUMBER)) return meaning('ownerCode', RANK.likely);
  return balanceMeaning(heading, said);
}
