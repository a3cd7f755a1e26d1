// Takes a line's wording apart: what kind of operation it is, who pays, and what else it says.
import { isFiller } from '#domain/wording.js';
import { foldText, wordsOf } from '#domain/words.js';

/** @typedef {'transfer' | 'cheques' | 'payout' | 'debitRun' | 'debitReturn' | 'other'} Kind */

/**
 * @typedef {object} BankLine
 * @property {number} amountCents
 * @property {string} text
 * @property {string | null} [payerName]
 * @property {string | null} [payerIban]
 * @property {string | null} [endToEndId]
 * @property {string | null} [mandateReference]
 * @property {string | null} [returnReason]
 */

/**
 * @typedef {object} Token
 * @property {string} word
 * @property {string} joined With the particles before it: "legoff" for "LE GOFF".
 * @property {boolean} isPayer Whether it is part of the payer's name, as far as can be told.
 * @property {boolean} isCommon Whether any transfer might hold it.
 * @property {boolean} isForWhom Whether it comes after a word such as "pour".
 */

const MAX_WORDS = 40;
const MAX_WORD_LENGTH = 40;

const setOf = (/** @type {string} */ words) => new Set(words.split(/\s+/));

export const PARTICLES = setOf('de du des d la le les l el al da di do dos van von der');
/** Titles, links and legal forms, which come and go between one spelling of a name and the next. */
export const TITLES =
  setOf(`m mr mm mme mmes mlle melle mle monsieur madame mademoiselle mrs ms miss dr docteur et ou and
  ep epse epouse epoux nee ne veuve vve sci sarl sas sasu sa eurl snc ste societe civile immobiliere indivision indiv ind
  consorts succession`);
const BANK_WORDS = setOf(`vir virt virement vrt sepa sct inst instant instantane instantanee permanent perm recu recus
  recue en votre faveur vtre fav europeen euro web internet credit transfer from frm emetteur donneur ordre tiers par
  re evi un une occasionnel ponctuel immediat wero ref reference lib libelle eid notprovided no cheque chq remise`);
const MONTHS = setOf(`janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre janv jan fev
  fevr avr juil sept oct nov dec`);
const PURPOSES = setOf(`mensualite mensuel mensuelle acompte provision provisions prov travaux tvx regul
  regularisation echeance echeancier appels cave parking box garage bat batiment
  compte cpte cpt code client coproprietaire syndicat rglt regl reglt versement trimestriel trimestrielle premier deuxieme
  troisieme quatrieme er eme annee exercice budget alur adf chg chges chgs retard arrieres arriere complement reste
  eur euros no num numero cp af not provided refdo reference references id info date immeuble res merci`);
const FOR_WHOM = setOf('pour pr pc appt apt appart appartement studio locataire');

const DEBIT = '(?:prlv\\w*|prelev\\w*|prelvt|prel|sdd|direct debits?)';
const CHEQUE = '(?:cheques?|chqs?|chques?|cheq|ch)';
const RETURNED =
  /\b(?:rej|rejets?|rejetes?|impayes?|imp|retours?|retournes?|contest\w*|annul\w*|remb\w*|rbt|returned)\b/;
const IS_DEBIT = new RegExp(`\\b${DEBIT}\\b`);
const IS_RUN = new RegExp(
  `^(?:\\w+ ){0,2}(?:rem|remises?|emission|encaissement) (?:\\w+ ){0,2}${DEBIT}\\b|^${DEBIT}\\b`,
);
const IS_CHEQUES = new RegExp(
  `^(?:\\w+ ){0,2}(?:rem|remises?|depot|encaissement|bordereau) (?:\\w+ ){0,2}${CHEQUE}\\b|^(?:rem)?${CHEQUE}(?:\\b|\\d)|^remise(?: no?)? \\d`,
);
const IS_TRANSFER = /^(?:vir|virt|virement|vrt)\b/;
const IS_BANKS_OWN =
  /^(?:interets?|retrocession|extourne|annulation|remise (?:de )?frais|(?:rejet|retour) (?:de )?vir)/;

/** @param {BankLine} line @returns {Kind} */
export function kindOf({ amountCents, text, payerName, mandateReference, returnReason }) {
  const words = wordsOf(text).join(' ');
  if (amountCents <= 0) {
    const isReturn = returnReason || (RETURNED.test(words) && (mandateReference || IS_DEBIT.test(words)));
    // A supplier's own debit may speak of a refund; a return says so first.
    const saysSoFirst = returnReason || RETURNED.test(words.split(' ', 4).join(' '));
    return isReturn && saysSoFirst && !/^(?:frais|commissions?|com)\b/.test(words) ? 'debitReturn' : 'other';
  }
  if (/stripe(?![a-z])|\bstripe(?:pay|tech)/.test(foldText(`${payerName ?? ''} ${text}`))) return 'payout';
  if (IS_TRANSFER.test(words)) return 'transfer';
  if (returnReason || IS_BANKS_OWN.test(words) || (RETURNED.test(words) && IS_DEBIT.test(words))) return 'other';
  if (mandateReference || IS_RUN.test(words)) return 'debitRun';
  return IS_CHEQUES.test(words) ? 'cheques' : 'transfer';
}

/** "S.C.I." is one word. @param {string} text */
export const spokenWordsOf = (text) =>
  wordsOf(text.replace(/(?<!\p{L})(?:\p{L}\.){3,8}/gu, (letters) => `${letters.replaceAll('.', '')} `));

const isCommon = (/** @type {string} */ word) =>
  isFiller(word) || [PURPOSES, MONTHS, BANK_WORDS, FOR_WHOM].some((words) => words.has(word)) || /\d/.test(word);

/**
 * The words that may be names. Without a field for it, the payer's name is what follows the bank's own words, up to
 * the first that says what the money is for.
 * @param {Pick<BankLine, 'text' | 'payerName'>} line
 * @returns {Token[]}
 */
export function tokensOf({ text, payerName }) {
  const named = spokenWordsOf(payerName ?? '');
  const written = spokenWordsOf(text.replace(/\bP\/[CO]\b/gi, 'pour'));
  const rest = named.length > 0 ? ` ${written.join(' ')} `.replace(` ${named.join(' ')} `, ' ').split(' ') : written;
  /** @type {Token[]} */
  const tokens = [];
  let particles = '';
  let isForWhom = false;
  let stage = named.length > 0 ? 'after' : 'before';
  const words = [...named, ...rest.filter(Boolean)].slice(0, MAX_WORDS);
  for (const [index, word] of words.entries()) {
    const endsName = index === named.length - 1 || isCommon(words[index + 1] ?? '0');
    const isInitial = word.length === 1 && (stage === 'payer' || index < named.length) && endsName;
    if (PARTICLES.has(word) && !isInitial) particles += word;
    if (((PARTICLES.has(word) || TITLES.has(word)) && !isInitial) || word.length > MAX_WORD_LENGTH) continue;
    // Some are called Janvier, or Mai.
    const isNamedAsMonth = MONTHS.has(word) && stage === 'before' && (!endsName || TITLES.has(words[index - 1]));
    const common = isCommon(word) && !isInitial && !isNamedAsMonth;
    if (stage === 'before' && !BANK_WORDS.has(word) && !/\d/.test(word)) stage = 'payer';
    if (stage === 'payer' && common) stage = 'after';
    const isPayer = index < named.length || stage === 'payer';
    tokens.push({ word, joined: particles + word, isPayer, isCommon: common, isForWhom });
    isForWhom = FOR_WHOM.has(word) || (isForWhom && /^(?:compte|cpte|cpt)$/.test(word));
    particles = '';
  }
  return tokens;
}

/**
 * The ways to know a payer again, the firmest first.
 * @param {Pick<BankLine, 'payerIban'>} line
 * @param {Token[]} tokens
 */
export function payerKeysOf({ payerIban }, tokens) {
  const words = tokens.filter(({ isPayer }) => isPayer).map(({ word }) => word);
  const name = words.some(({ length }) => length > 2) ? [`name:${[...new Set(words)].sort().join(' ')}`] : [];
  return payerIban ? [`iban:${payerIban}`, ...name] : name;
}

/** @param {string} text */
export const namesACompany = (text) => /\b(?:sas|sasu|sarl|eurl|snc|ets)\b/i.test(text);

/** @param {string} text */
export const namesAPerson = (text) => /\b(?:m|mr|mme|mlle|mle|melle|monsieur|madame|mademoiselle)\b/i.test(text);

/** The lot numbers after "lot" or "lots": "LOTS 1 ET 21", "LOT N°07". @param {string} text */
export function lotsNamedIn(text) {
  const lists = foldText(text).matchAll(
    /\blots? ?(?:n[o°]?s?|num(?:ero)?)?[ .:°#]{0,3}([a-z]?\d{1,5}[a-z]?\b(?: ?(?:et|[,+&/-]) ?[a-z]?\d{1,5}[a-z]?\b){0,9})/g,
  );
  return [...lists].flatMap(([, list]) => list.replaceAll('et', ' ').match(/[a-z\d]+/g) ?? []);
}

/** Those who pay a co-ownership for reasons of their own, and name an owner only in passing. */
const OUTSIDERS = /** @type {const} */ ([
  [
    'insurer',
    /^(?:assur\w*|mutuelles?|sinistres?|sin|indemn\w*|dde|degats?|franchise|iard|courtage|axa|allianz|generali|groupama|gan|maif|macif|maaf|matmut|mma|gmf|pacifica|sada|smabtp|swisslife|smacl|sogessur|thelem|recours|abeille|areas|covea)$/,
  ],
  [
    'notary',
    /^(?:notaires?|notarial\w*|scp|selarl|selas|etude|maitre|me|vente|mutation|opposition|huissiers?|carpa|cdc)$/,
  ],
  [
    'refund',
    /^(?:rembours\w*|remb|rembt|rbt|rbst|avoir|trop|subvention|aide|ville|mairie|telecommandes?|anah|dgfip|tresor|urssaf|edf|engie|veolia|suez|livret|loyers?|redevance|caution|badges?|vigik)$/,
  ],
  [
    'agency',
    /^(?:agence|gerance|gestion|cabinet|immo|immobilier|regie|foncia|nexity|citya|orpi|udaf|tutelle|curatelle)$/,
  ],
]);

/** @param {Token[]} tokens Those that no owner's name explains. */
export const outsiderIn = (tokens) =>
  OUTSIDERS.find(([, pattern]) => tokens.some(({ word }) => pattern.test(word)))?.[0] ?? null;
