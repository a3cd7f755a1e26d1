import { foldText } from '#domain/words.js';
import { ownerMeaning } from './owners/headings.js';
import { meaning, NUMBER, OWNER, RANK, splitCamelCase, vocabularyOf, words } from './vocabulary.js';

/** @import { Meaning, Words } from './vocabulary.js' */

const DWELLING = words('apt appt appartement apartment flat logement local');
const LOT = words('lot lots unit units unite');
const OF_A_LOT = words('lot lots unit bien biens local locaux logement property');
const DEEDS = words('copropriete copro rcp rc edd reglement');
const SHARES = words(`tantieme tantiemes tantiem tantie tanti tant tants ttm millieme milliemes mill mil dixmilliemes
  quote quotes quotepart quotite quotites qp part parts share shares thousandths entitlement entitlements`);
const KEY = words('cle cles clef clefs key keys repartition grille charge charges ch chg chges');
const SHARES_FILLER = words('nb nbr nbre nombre dix cent sur out e eme emes ieme iemes ths lot unit');
const GENERAL = words(`general generale generales generaux gen gene gener gal gale gales gaux gnx grx commun communs
  commune communes common cg ccg pcg principale principaux main courantes`);
const OWNERSHIP = words(
  'copropriete copro propriete partie parties pc sol base ownership co service areas expenses costs',
);
const KEY_SUBJECT = words('ascenseur ascenseurs asc chauffage chauf eau lift lifts elevator heating water speciales');
const MONEY = words('montant solde budget appel appels provision provisions eur euro euros amount balance annuelles');
const OTHER_PARTY = words(`locataire locataires occupant occupants tenant tenants gerant gerance gestionnaire agence
  mandataire syndic manager agent notaire ancien anciens ancienne anciennes old previous former vendeur`);
const EMAIL = words('mail mails email emails courriel courriels mel electronique');
const NAME = words('nom noms name names surname lastname fullname raison denomination patronyme identite');
const FIRST_NAME = words('prenom prenoms firstname first given forename');
const OF_A_NAME = words('co last family famille full complet usage sociale societe copro principal actuel client');
const LABEL = words('lib libelle');
const TYPE = words('type types typ nature categorie category kind genre');
const FLOOR = words('etage etages etg etag et niveau niveaux niv floor level storey story');
const SURFACE = words('surface surfaces surf superficie sup area m2 sqm metres meters carrez size');
const OTHER_SURFACE = words('terrasse balcon jardin annexe annexes terrain loggia terrace balcony garden ft sqft feet');
/** "Escalier B" over figures is that staircase's key, whereas "Escalier" says where a lot is. */
const WING = /^(?:bat(?:iment)?|esc(?:alier)?|cage|block|building|stair(?:case|s)?)\.? (?:[a-z]|\d{1,2})$/;

/**
 * @param {string} heading
 * @param {Words} vocabulary
 * @returns {Meaning | null}
 */
function sharesMeaning(heading, { has, hasOnly, says }) {
  const namesNoKey = hasOnly(SHARES, KEY, SHARES_FILLER, NUMBER, GENERAL, OWNERSHIP);
  if (!namesNoKey && heading.includes(':') && says(/^(?:cle|clef|key)\b/)) return meaning('key');
  if (has(MONEY) || heading.includes('€') || says(/\b(?:total|totaux|denominateur|pourcentage|percent)\b/)) return null;
  const isAboutShares = has(SHARES) || says(/\b(?:cles?|clefs?|keys?|repartition|grille)\b/);
  if (heading.includes('%')) return namesNoKey && has(SHARES) ? meaning('shares', RANK.guess) : null;
  if (namesNoKey && has(GENERAL)) return meaning('shares', isAboutShares ? RANK.certain : RANK.likely);
  if (namesNoKey && has(SHARES)) return meaning('shares');
  if (isAboutShares) return meaning('key');
  if (has(TYPE) || has(NUMBER) || says(/\b(?:compteur|index|releve|mode|meter)\b/)) return null;
  if (has(KEY_SUBJECT) || (has(KEY) && !namesNoKey) || WING.test(foldText(heading))) return meaning('key', RANK.guess);
  const isWeight = says(/^(?:nb |nombre )?voix$/) || /^\/? ?1[0 ]{3,}(?:i?[eè](?:mes)?)?$/i.test(heading);
  return isWeight ? meaning('shares', RANK.guess) : null;
}

/**
 * What a column's heading says that it holds, in French or English.
 * @param {string} heading
 * @returns {Meaning | null}
 */
export function meaningOf(heading) {
  const vocabulary = vocabularyOf(heading);
  const { isEmpty, has, hasOnly, says } = vocabulary;
  if (isEmpty) return null;
  if (has(OTHER_PARTY)) return has(SHARES) && has(GENERAL) ? null : meaning('ignored');
  const aboutTheOwner = ownerMeaning(heading, vocabulary);
  if (has(EMAIL) && aboutTheOwner?.role !== 'delivery') return meaning('email');
  if (aboutTheOwner) return aboutTheOwner;
  if (has(LOT) && hasOnly(LOT, NUMBER, DEEDS)) {
    // An id, a code or a reference may be the software's own, so it never outranks a plain "Lot".
    if (says(/\bid(?:entifiant)?\b/)) return meaning('number', RANK.guess);
    return meaning('number', says(/\b(?:n[or]?|num\w*)\b/) ? RANK.certain : RANK.likely);
  }
  if (hasOnly(NUMBER)) return meaning('number', RANK.guess);
  if (hasOnly(DWELLING, NUMBER)) return meaning('number', RANK.lastResort);
  if (has(TYPE) && hasOnly(TYPE, LABEL, OF_A_LOT)) return meaning('type');
  if (says(/^(?:designation|usage|affectation|destination|typologie|use)(?: (?:lots?|biens?|local))?$/)) {
    return meaning('type', RANK.likely);
  }
  if (says(/^(?:(?:lot|unit) )?(?:description|descriptif|libelle|intitule)(?: (?:lot|bien))?$/)) {
    return meaning('description');
  }
  if (says(/^(?:intitule|libelle) (?:compte|copro\w*)$/)) return meaning('ownerName', RANK.guess);
  if (has(SURFACE) && !has(SHARES) && !has(KEY)) {
    return has(OTHER_SURFACE) ? null : meaning('surfaceM2', says(/carrez|privative/) ? RANK.certain : RANK.likely);
  }
  if (has(FLOOR) && hasOnly(FLOOR, NUMBER, OF_A_LOT)) return meaning('floor');
  if ((has(OWNER) || has(NAME) || has(FIRST_NAME)) && hasOnly(OWNER, NAME, FIRST_NAME, OF_A_NAME)) {
    if (has(FIRST_NAME) && !says(/\b(?:noms?|last|surname)\b/)) return meaning('ownerFirstName');
    return meaning('ownerName', has(OWNER) && !has(NAME) ? RANK.certain : RANK.likely);
  }
  return sharesMeaning(heading, vocabulary);
}

/**
 * True for a heading such as "Résidence", whose values name a co-ownership.
 * @param {string} heading
 */
export function namesABuilding(heading) {
  return vocabularyOf(heading).says(
    /^(?:(?:nom|no?|code|ref) )?(?:residence|copropriete|immeuble|building)(?: name)?$/,
  );
}

const BASE = /[([]?(?:\/|\bsur\b|\bout of\b) ?\d[\d .,]*(?:i?[eè]m?e?s?)?[)\]]?$/i;
const KIND_OF_KEY =
  /^(?:(?:tanti[eè]mes?|tant|nb|nombre|milli[eè]mes?|quotes?[- ]parts?|qp|shares?|cl[eé]f?s?|keys?|charges?|ch(?=\.)|r[eé]partition|grille|sp[eé]cia(?:ux|les?)|de|du|des|n[°ºo]|\d+)(?:[ _.()–—-]+|$)|d['’])+/i;

/**
 * "Clé 2 : ascenseur" and "Tantièmes ascenseur (/1000)" both name the key "ascenseur".
 * @param {string} heading
 */
export function keyNameOf(heading) {
  const withoutBase = heading.replace(BASE, '').trim();
  const afterColon = withoutBase.slice(withoutBase.indexOf(':') + 1).trim();
  if (withoutBase.includes(':') && afterColon) return afterColon;
  const subject = splitCamelCase(withoutBase)
    .replace(KIND_OF_KEY, '')
    .replace(/[ _(]+(?:shares?|entitlement|key|tanti[eè]mes?|milli[eè]mes?)\)?$/i, '')
    .replace(/^([^(]*)\)$/, '$1');
  return subject.length > 1 ? subject : withoutBase;
}
