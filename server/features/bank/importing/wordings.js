// Whether two wordings are of one movement. Each format words it in its own way, and cuts it short.
import uniq from 'lodash/uniq.js';
import { wordsOf } from '#domain/words.js';

/**
 * @typedef {object} Worded
 * @property {string | null} text
 * @property {string | null} [payerName]
 * @property {string | null} [payerIban]
 * @property {string | null} [endToEndId]
 */
/** @typedef {ReturnType<typeof wordingOf>} Wording */

/** One format writes these, and another does not. */
const BANK_WORDS = new Set(
  `vir virt virement vrt sepa sct sdd inst instantane permanent recu recue emis prlv prelevement prelvt europeen en votre
  faveur de du des la le les et ou pour par m mr mme mlle monsieur madame mademoiselle motif ref reference lib libelle frm
  rnf eid npy nbe lcc rcn notprovided not provided eur euro euros no n`.split(/\s+/),
);
const SPELLINGS = /** @type {Record<string, string>} */ ({ rem: 'remise', chq: 'cheque', chqs: 'cheque' });
/** Any payer may write these. */
const COMMON_WORDS =
  /^(charges?|appels?|fonds|copro\w*|trim\w*|lots?|sdc|syndic|residence|reglement|paiement|solde|acompte|mensualite|travaux)$/;
const MAX_WORDS = 40;
const SHORTEST_CUT_WORD = 3;
const SHORTEST_JOINED_WORD = 5;
/** No format cuts a wording shorter. */
const SHORTEST_CUT_TEXT = 18;

const isName = (/** @type {string} */ word) => word.length >= 3 && !/\d/.test(word) && !COMMON_WORDS.test(word);

/** @param {Worded} line */
export function wordingOf({ text, payerName, payerIban, endToEndId }) {
  const all = wordsOf(text ?? '');
  const telling = [...all, ...wordsOf(payerName ?? '')].filter((word) => !BANK_WORDS.has(word));
  const words = uniq(telling.map((word) => (Object.hasOwn(SPELLINGS, word) ? SPELLINGS[word] : word))).slice(
    0,
    MAX_WORDS,
  );
  return {
    whole: all.join(' '),
    // OFX and CFONB go on in another field, even in the middle of a word.
    unbroken: all.join(''),
    words,
    joined: telling.join(''),
    iban: payerIban || null,
    endToEndId: endToEndId && !/^not ?provided$/i.test(endToEndId) ? endToEndId : null,
  };
}

/** @param {string} word @param {Wording} wording */
function isFoundIn(word, { words, joined }) {
  if (words.includes(word)) return true;
  // Lot 1 is not lot 12.
  const shortest = /\d/.test(word) ? SHORTEST_JOINED_WORD : 1;
  if (word.length >= SHORTEST_JOINED_WORD && joined.includes(word)) return true;
  return words.some(
    (other) =>
      (word.length >= shortest && other.startsWith(word)) ||
      (other.length >= Math.max(shortest, SHORTEST_CUT_WORD) && word.startsWith(other)),
  );
}

/** @param {Wording} a @param {Wording} b */
export const areContradictory = (a, b) =>
  Boolean((a.iban && b.iban && a.iban !== b.iban) || (a.endToEndId && b.endToEndId && !isCutOf(a, b, 'endToEndId')));

/**
 * @param {Wording} a
 * @param {Wording} b
 * @param {'whole' | 'endToEndId'} field
 */
function isCutOf(a, b, field) {
  const [short, long] = [a[field] ?? '', b[field] ?? ''].sort((x, y) => x.length - y.length);
  return short === long || (short.length >= SHORTEST_CUT_TEXT && long.startsWith(short));
}

/** @param {Wording} a @param {Wording} b */
export function compareWordings(a, b) {
  const onlyInA = a.words.filter((word) => !isFoundIn(word, b));
  const onlyInB = b.words.filter((word) => !isFoundIn(word, a));
  const shared = a.words.filter((word) => b.words.includes(word));
  const sharesName = a.words.some((word) => isName(word) && !onlyInA.includes(word));
  return {
    /** One is the other, cut short. A lone "MARTIN" is no cut of "MARTINEZ". */
    isCut: isCutOf(a, b, 'whole') && shared.length > 0,
    /** One says nothing that the other does not. */
    isContained: shared.some(isName) && (onlyInA.length === 0 || onlyInB.length === 0),
    /** Each has a name that the other lacks. */
    namesDiffer: onlyInA.some(isName) && onlyInB.some(isName),
    sharesName,
    score: 2 * shared.length - onlyInA.length - onlyInB.length,
  };
}
