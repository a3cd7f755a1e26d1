// Reading the wording of a bank statement's line.
import uniq from 'lodash/uniq.js';
import { wordsOf } from './words.js';

/** What banks and payers write around a name. */
const FILLER = new Set(
  `vir virt virement sepa inst instantane permanent recu emis chq cheque remise motif ref reference lib libelle frm rnf eid
  notprovided de du des la le les et ou pour par m mr mme mlle monsieur madame mademoiselle charge charges appel fonds
  trimestre trim copro copropriete sdc syndic residence lot lots reglement paiement solde`.split(/\s+/),
);
const MAX_WORDS = 10;
const SHORTEST_NAME = 3;

/** @param {string} word Folded. */
export const isFiller = (word) => FILLER.has(word);

/** Banks change case and break lines anywhere. @param {string} text */
export const findOwnerReferences = (text) =>
  text
    .replace(/[\s.-]/g, '')
    .toUpperCase()
    .match(/CP\d{8}/g) ?? [];

/**
 * What may name the payer: an owner's code, two words of a name, or one.
 * @param {string} text
 */
export function payerWordsOf(text) {
  const names = wordsOf(text)
    .filter((word) => word.length > 1 && !FILLER.has(word) && !/\d/.test(word))
    .slice(0, MAX_WORDS);
  return {
    codes: uniq(text.toLowerCase().split(/[\s/:,;]+/)).filter(
      (word) => word.length >= SHORTEST_NAME && !FILLER.has(word),
    ),
    pairs: uniq(names.slice(1).map((word, index) => `${names[index]} ${word}`)),
    words: uniq(names.filter((word) => word.length >= SHORTEST_NAME)),
  };
}
