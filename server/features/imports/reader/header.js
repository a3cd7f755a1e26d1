import { IMPORT_LIMITS } from '#domain/imports.js';
import { startsWithDigit, textOf } from './cells.js';
import { meaningOf } from './headings.js';

/** @import { Cell } from './cells.js' */

/**
 * @typedef {object} Header
 * @property {string[]} headings Empty when the file has no header.
 * @property {number} firstLotIndex Index of the first row under the header.
 * @property {number} score How many kinds of column it names.
 * @property {boolean} listsLots Whether it names both lot numbers and shares.
 */

export const HEADER_SEARCH_ROWS = 100;
const MAX_HEADING_LENGTH = 200;

/** @param {Cell[]} row */
const headingsOf = (row) =>
  row.slice(0, IMPORT_LIMITS.columns).map((cell) => textOf(cell).slice(0, MAX_HEADING_LENGTH));

/** @param {string[]} headings */
const rolesOf = (headings) => headings.map((heading) => meaningOf(heading)?.role);

/**
 * Reads a header on two rows, as when a merged "Tantièmes" spans "Généraux" and "Ascenseur".
 * @param {string[]} upper
 * @param {Cell[]} nextRow
 * @returns {string[] | null}
 */
function joinWithSubheadings(upper, nextRow) {
  // A unit or a dash under a heading adds nothing to it.
  const lower = headingsOf(nextRow).map((heading) => (/\p{L}{3}/u.test(heading) ? heading : ''));
  const roles = rolesOf(upper);
  const isUnderShares = roles.some((role, index) => (role === 'shares' || role === 'key') && lower[index]);
  if (!isUnderShares || lower[roles.indexOf('number')] || nextRow.some(startsWithDigit)) return null;
  let group = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    group = upper[index] || (lower[index] ? group : '');
    return `${group} ${lower[index] ?? ''}`.trim();
  });
}

/**
 * The other way to write it: "Tantièmes" alone on the row above, over "Généraux" and "Bâtiment A".
 * @param {string[]} headings
 * @param {Cell[]} rowAbove
 */
function joinWithGroupAbove(headings, rowAbove) {
  const upper = headingsOf(rowAbove);
  const start = rolesOf(upper).indexOf('shares');
  if (start < 0) return headings;
  const roles = rolesOf(headings);
  const isOutside = (/** @type {number} */ index) =>
    !headings[index] || (index > start && upper[index]) || !['shares', 'key', undefined].includes(roles[index]);
  let end = start;
  while (!isOutside(end)) end += 1;
  if (end - start < 2) return headings;
  return headings.map((heading, index) =>
    index >= start && index < end && !roles[index] ? `${upper[start]} ${heading}` : heading,
  );
}

/**
 * Finds the header among the titles and notes that open a sheet.
 * @param {Cell[][]} rows
 * @returns {Header}
 */
export function findHeader(rows) {
  const opening = rows.slice(0, HEADER_SEARCH_ROWS);
  /** @type {Header} */
  let best = { headings: [], firstLotIndex: 0, score: 0, listsLots: false };
  for (const [index, row] of opening.entries()) {
    const own = headingsOf(row);
    if (own.filter(Boolean).length < 2) continue;
    const joined = joinWithSubheadings(own, rows[index + 1] ?? []);
    const headings = joined ?? joinWithGroupAbove(own, rows[index - 1] ?? []);
    const roles = new Set(rolesOf(headings).filter((role) => role && role !== 'ignored'));
    const listsLots = roles.has('number') && (roles.has('shares') || roles.has('key'));
    const hasFigures = row.some(startsWithDigit);
    const score = hasFigures && !listsLots ? 0 : roles.size;
    const header = { headings, firstLotIndex: index + (joined ? 2 : 1), score, listsLots };
    if (listsLots && !hasFigures) return header;
    if (score > best.score) best = header;
  }
  if (best.score > 0) return best;

  // No heading is known. A first row without figures is still a header, for staff to explain in the preview.
  const index = opening.findIndex((row) => row.filter((cell) => cell !== '').length > 1);
  if (index < 0 || rows[index].some(startsWithDigit)) return best;
  return { ...best, headings: headingsOf(rows[index]), firstLotIndex: index + 1 };
}
