import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { payerKeyOf } from '#server/features/bank/matching/index.js';
import { kindOf } from '#server/features/bank/matching/wording.js';
import { findOverlap } from './overlap.js';

/**
 * What to store beside each of a file's lines, unless it is known.
 * @param {import('./overlap.js').Stored[]} stored
 * @param {import('#server/features/bank/readers/index.js').Line[]} lines
 * @param {string} format
 */
export function planLines(stored, lines, format) {
  const overlaps = findOverlap(stored, lines, format);
  return lines.map((line, index) => ({
    ...overlaps[index],
    kind: kindOf(line),
    // By name too, since the next export may be in a format that has no IBAN.
    payerKeys: uniq(compact([payerKeyOf(line), line.payerIban && payerKeyOf({ ...line, payerIban: null })])),
  }));
}
