import round from 'lodash/round.js';
import { SHARE_DECIMALS } from '#domain/shares.js';
import { finding } from '#server/tables/findings.js';

/** @import { Cell } from '#server/tables/cells.js' */
/** @import { createLotReader, Premises } from './lotReader.js' */

const exact = (/** @type {number} */ shares) => round(shares, SHARE_DECIMALS);

/**
 * Adds up each key as lots are read, to check it against the totals that the file itself states.
 * @param {ReturnType<typeof createLotReader>} lotReader
 */
export function createTotals({ shareColumns, readTotal, bases }) {
  // A subtotal closes the lots since some earlier total, so every earlier stopping point is kept.
  const sums = shareColumns.map((column) => ({ column, sum: 0, stops: new Set([0]) }));
  return {
    /** @param {Premises} lot */
    add(lot) {
      for (const running of sums) {
        const { keyName } = running.column;
        running.sum = exact(running.sum + (keyName === null ? lot.shares : lot.keys[keyName]));
      }
    },
    close: () => sums.forEach(({ sum, stops }) => stops.add(sum)),
    mismatchesIn: (/** @type {Cell[]} */ cells, /** @type {number} */ row) =>
      sums.flatMap(({ column, sum, stops }) => {
        const stated = readTotal(cells, column);
        if (stated === null || stops.has(exact(sum - stated))) return [];
        return finding('totalDiffers', { row, column: column.heading, params: { stated, sum } });
      }),
    baseMismatches: () =>
      sums.flatMap(({ column, sum }) => {
        const base = bases.get(column) ?? sum;
        return base === sum ? [] : finding('baseDiffers', { column: column.heading, params: { base, sum } });
      }),
    list: () => sums.map(({ column, sum }) => ({ key: column.keyName, total: sum, base: bases.get(column) ?? null })),
  };
}
