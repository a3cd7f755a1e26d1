import { readAmount } from '#server/tables/amounts.js';
import { isBlank, textOf } from '#server/tables/cells.js';
import { dateReader } from '#server/tables/dates.js';
import { Unreadable } from '#server/tables/findings.js';

/** @import { Cell, Row } from '#server/tables/cells.js' */

/**
 * @template Value
 * @param {() => Value} read
 */
export function orNull(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return null;
    throw error;
  }
}

const DATE_READERS = [dateReader([], 'dayFirst'), dateReader([], 'monthFirst')];
const hasDigit = (/** @type {Cell} */ cell) => /\d/.test(textOf(cell));

/** @param {Cell} cell */
export const isDate = (cell) => hasDigit(cell) && DATE_READERS.some((read) => orNull(() => read(cell)));

/** @param {Cell} cell */
export const isAmount = (cell) => hasDigit(cell) && orNull(() => readAmount(cell)) !== null;

/** A date that has lost its format is a count of days: 46389 is 2 January 2027. @param {Cell} cell */
export const withDateFormat = (cell) =>
  /^[45]\d{4}$/.test(textOf(cell)) ? new Date(Date.UTC(1899, 11, 30 + Number(cell))) : cell;

/** What stands for nothing is empty. @param {Row} row @param {number | undefined} column */
export function cellAt({ cells }, column) {
  const cell = column === undefined ? '' : (cells[column] ?? '');
  return isBlank(cell) ? '' : cell;
}
