import { foldText } from '#domain/words.js';
import { isBlank, startsWithDigit, textOf } from '#server/tables/cells.js';

/**
 * @import { ColumnRole } from '#domain/property/imports.js'
 * @import { Cell, Row } from '#server/tables/cells.js'
 * @import { Column } from './columns.js'
 */

const TOTAL =
  /^[^a-z\d]*(?:(?:sous|sub|grand|ss?)[ ./-]*)?(?:total|totaux|totals|somme|sum|cumul)\b|\btotal$|^\d+ lots\b/;
const BARE_TOTAL = /^(?:sous[ -]|sub)?tota(?:l|ux)(?: general)? ?:?$/;
const LOT_NUMBER = /^(?:lot )?(?:n[°o] ?)?[a-z]{0,3}[ .-]?\d[\w ./-]{0,8}$/;
const FOOTER = /^(?:page \d|(?:edite|imprime|genere|exporte|printed|exported|generated|source)e?\b)/;
const SECTION = /^(?:bat|esc)\b|etage|sous-sol|floor|\d\d[/.-]\d\d[/.-]\d\d/;
const NO_NAME =
  /[\d:*]|^(?:batiment|escalier|residence|immeuble|liste|fin|end|notes?|nb|lots?|caves|parkings|appartements)\b/;
/** @type {ColumnRole[]} */
const LOT_ROLES = ['number', 'shares', 'key', 'keyName', 'type', 'floor', 'surfaceM2'];
/** @type {ColumnRole[]} */
const FIGURE_ROLES = ['shares', 'key', 'surfaceM2', 'balance', 'debit', 'credit'];
const STRAY_DISTANCE = 100;

/**
 * A lone value far below the table, typed there by accident.
 * @param {Row} row
 * @param {Row} [above]
 */
export const isStray = ({ number, cells }, above) =>
  above !== undefined && number - above.number > STRAY_DISTANCE && cells.filter((cell) => !isBlank(cell)).length === 1;

/**
 * Tells lots from what surrounds them. When in doubt a row is a lot, so that it is either read or reported.
 * @param {Cell[]} row
 * @param {Column[]} columns
 * @returns {'blank' | 'total' | 'figures' | 'note' | 'name' | 'owner' | 'lot'} 'figures' is a row of nothing else:
 *   perhaps a total. 'owner' has a person's details and no lot's, and 'name' has a name alone.
 */
export function kindOfRow(row, columns) {
  if (row.every(isBlank)) return 'blank';
  const filled = columns.filter(({ index }) => !isBlank(row[index] ?? ''));
  const cellOf = (/** @type {ColumnRole} */ role) => row[filled.find((column) => column.role === role)?.index ?? -1];
  const folded = (/** @type {Cell} */ cell) => foldText(textOf(cell).slice(0, 200));

  const isHeaderAgain = filled.filter(({ index, heading }) => row[index] === heading).length > 1;
  if (isHeaderAgain && !startsWithDigit(cellOf('shares') ?? '')) return 'blank';

  const number = folded(cellOf('number') ?? '');
  // "Total;11;10000" gives a count of lots where a number would be.
  const isLabel = (/** @type {Cell} */ cell) => BARE_TOTAL.test(folded(cell));
  const hasOnlyFigures = () => filled.every(({ index }) => startsWithDigit(row[index]) || isLabel(row[index]));
  if (TOTAL.test(number) || (row.some(isLabel) && hasOnlyFigures())) return 'total';
  if (LOT_NUMBER.test(number) && !SECTION.test(number)) return 'lot';

  const hasEmail = row.some((cell) => textOf(cell).includes('@'));
  const describesALot = hasEmail || cellOf('floor') !== undefined;
  if (!number && !describesALot && row.some((cell) => TOTAL.test(folded(cell)))) return 'total';
  const read = filled.filter(({ role }) => role !== 'ignored');
  if (
    !read.some(({ role }) => LOT_ROLES.includes(role)) &&
    (hasEmail || cellOf('ownerName') !== undefined || cellOf('ownerFirstName') !== undefined)
  ) {
    if (filled.some(({ index }) => FOOTER.test(folded(row[index])))) return 'note';
    if (read.length > 1 || cellOf('email') !== undefined) return 'owner';
    const name = folded(cellOf('ownerName') ?? cellOf('ownerFirstName') ?? '');
    return !name || NO_NAME.test(name) || SECTION.test(name) ? 'note' : 'name';
  }
  if (!number && read.every(({ role }) => FIGURE_ROLES.includes(role))) {
    return read.some(({ role, index }) => LOT_ROLES.includes(role) && startsWithDigit(row[index])) ? 'figures' : 'note';
  }
  if (startsWithDigit(cellOf('shares') ?? '') || (hasEmail && cellOf('email') !== undefined)) return 'lot';
  return filled.length === 1 || row.some((cell) => FOOTER.test(folded(cell))) ? 'note' : 'lot';
}
