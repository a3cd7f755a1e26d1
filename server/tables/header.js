import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { startsWithDigit, textOf } from './cells.js';

/** @import { Cell, Row } from './cells.js' */

/**
 * What a kind of table is known by.
 * @typedef {object} Vocabulary
 * @property {(heading: string) => string | null | undefined} roleOf What a heading names, if anything.
 * @property {(roles: Set<string>) => boolean} isComplete Whether these columns make such a table.
 * @property {(headings: string[], below: Cell[]) => string[] | null} [joinBelow] Reads a header on two rows.
 * @property {(headings: string[], above: Cell[]) => string[]} [joinAbove] Completes headings from the row above.
 */

/**
 * @typedef {object} Header
 * @property {string[]} headings Empty when the sheet has no header.
 * @property {number} bodyIndex Index of the first row under the header.
 * @property {number} score How many kinds of column it names.
 * @property {boolean} isComplete
 */

export const HEADER_SEARCH_ROWS = 100;
const MAX_HEADING_LENGTH = 200;

/** @param {Cell[]} cells */
export const headingsOf = (cells) =>
  cells.slice(0, IMPORT_LIMITS.columns).map((cell) => textOf(cell).slice(0, MAX_HEADING_LENGTH));

/**
 * Finds the header among the titles and notes that open a sheet.
 * @param {Row[]} rows
 * @param {Vocabulary} vocabulary
 * @returns {Header}
 */
export function findHeader(rows, vocabulary) {
  const opening = rows.slice(0, HEADER_SEARCH_ROWS);
  /** @type {Header} */
  let best = { headings: [], bodyIndex: 0, score: 0, isComplete: false };
  for (const [index, { number, cells }] of opening.entries()) {
    const own = headingsOf(cells);
    if (own.filter(Boolean).length < 2) continue;
    const neighbour = (/** @type {number} */ step) =>
      rows[index + step]?.number === number + step ? rows[index + step].cells : [];
    const joined = vocabulary.joinBelow?.(own, neighbour(1));
    const headings = joined ?? vocabulary.joinAbove?.(own, neighbour(-1)) ?? own;
    const roles = new Set(headings.flatMap((heading) => vocabulary.roleOf(heading) ?? []));
    const isComplete = vocabulary.isComplete(roles);
    const hasFigures = cells.some(startsWithDigit);
    const score = hasFigures && !isComplete ? 0 : roles.size;
    const header = { headings, bodyIndex: index + (joined ? 2 : 1), score, isComplete };
    if (isComplete && !hasFigures) return header;
    if (score > best.score) best = header;
  }
  if (best.score > 0) return best;

  // No heading is known. A first row without figures is still a header, for staff to explain in the preview.
  const index = opening.findIndex(({ cells }) => cells.filter((cell) => cell !== '').length > 1);
  if (index < 0 || rows[index].cells.some(startsWithDigit)) return best;
  return { ...best, headings: headingsOf(rows[index].cells), bodyIndex: index + 1 };
}
