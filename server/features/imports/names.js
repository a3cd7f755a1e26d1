import { ownerNameKey } from '#domain/property/owners.js';
import { shareAName } from './reader/owners/people.js';

const LEAST_LIKENESS = 0.5;

/** @param {string} name */
function letterPairsOf(name) {
  const letters = ` ${ownerNameKey(name)} `;
  return new Set(Array.from({ length: letters.length - 1 }, (_, index) => letters.slice(index, index + 2)));
}

/**
 * Whether two names could be one owner's: they share a word, or most of their letters. It proves nothing by itself.
 * @param {string} first
 * @param {string} second
 */
export function areAlike(first, second) {
  if (first === second || shareAName(first, second)) return true;
  const [one, other] = [first, second].map(letterPairsOf);
  const shared = [...one].filter((pair) => other.has(pair)).length;
  return (2 * shared) / (one.size + other.size) >= LEAST_LIKENESS;
}
