import { wordsOf } from '#domain/words.js';

/** How a person holds an account's lots: `joint` is in an indivision, and a `representative` acts for a company or a ward. */
export const CAPACITIES = /** @type {const} */ (['owner', 'joint', 'usufructuary', 'bareOwner', 'representative']);

/** How an owner's notices are sent. */
export const DELIVERIES = /** @type {const} */ (['email', 'post']);

const COURTESIES = new Set('m mr mme mlle monsieur madame mademoiselle mrs ms miss'.split(' '));
const JOINING_WORDS = new Set(['et', 'ou', 'and']);

/**
 * The words to search for: "M. et Mme Lefèvre" is "lefevre".
 * @param {string} name
 */
export function withoutCourtesies(name) {
  const words = wordsOf(name);
  const bare = words.filter((word) => !COURTESIES.has(word) && !JOINING_WORDS.has(word));
  return bare.length > 0 && words.some((word) => COURTESIES.has(word)) ? bare.join(' ') : name;
}

/**
 * What makes two spellings one name: "M. Paul Témoin" is "TEMOIN Paul (Monsieur)". With no first name, "M. Témoin" and
 * "Mme Témoin" are two.
 * @param {string} name
 */
export function ownerNameKey(name) {
  const words = wordsOf(name).sort();
  const bare = words.filter((word) => !COURTESIES.has(word));
  return (bare.length > 1 ? bare : words).join(' ');
}
