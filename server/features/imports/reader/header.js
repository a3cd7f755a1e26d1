import { startsWithDigit } from '#server/tables/cells.js';
import { headingsOf } from '#server/tables/header.js';
import { meaningOf } from './headings.js';

/** @import { Cell } from '#server/tables/cells.js' */

const SPANNING_ROLES = ['shares', 'key', 'balance'];

/** @param {string[]} headings */
const rolesOf = (headings) => headings.map((heading) => meaningOf(heading)?.role);

/**
 * Reads a header on two rows, as when a merged "Tantièmes" spans "Généraux" and "Ascenseur".
 * @param {string[]} upper
 * @param {Cell[]} nextRow
 * @returns {string[] | null}
 */
export function joinWithSubheadings(upper, nextRow) {
  // A unit or a dash under a heading adds nothing to it.
  const lower = headingsOf(nextRow).map((heading) => (/\p{L}{3}/u.test(heading) ? heading : ''));
  const roles = rolesOf(upper);
  const isUnderAGroup = roles.some((role, index) => role && SPANNING_ROLES.includes(role) && lower[index]);
  if (!isUnderAGroup || lower[roles.indexOf('number')] || nextRow.some(startsWithDigit)) return null;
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

/** @type {import('#server/tables/header.js').Vocabulary} */
export const LIST_OF_LOTS = {
  roleOf(heading) {
    const role = meaningOf(heading)?.role;
    return role === 'ignored' ? null : role;
  },
  isComplete: (roles) => roles.has('number') && (roles.has('shares') || roles.has('key')),
  joinBelow: joinWithSubheadings,
  joinAbove: joinWithGroupAbove,
};
