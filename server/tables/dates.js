import { isCalendarDate } from '#domain/dates.js';
import { foldText } from '#domain/words.js';
import { textOf } from './cells.js';
import { Unreadable } from './findings.js';

/** @import { Cell } from './cells.js' */

const MAX_DATE_LENGTH = 60;
const MONTHS = 'jan fev|feb mar avr|apr mai|may juin|jun juil|jul aou|aug sep oct nov dec'
  .split(' ')
  .map((start) => new RegExp(`^(?:${start})`));
const TIME = /[ t]\d\d?[:h]\d\d.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/. ](\d\d?)[-/. ](\d\d|\d{4})$/;
const MONTH_NAMED = /^(?:[a-z]+\.?,? )?(\d\d?)(?:er)?[-/ ]([a-z]+)\.?[-/ ](\d\d|\d{4})$/;

const simplify = (/** @type {Cell} */ cell) => foldText(textOf(cell).slice(0, MAX_DATE_LENGTH)).replace(TIME, '');

/**
 * @param {string} text
 * @param {boolean} isMonthFirst
 * @returns {string[]} Year, month and day, or nothing.
 */
function partsOf(text, isMonthFirst) {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean);
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) return isMonthFirst ? [year, first, second] : [year, second, first];
  const named = MONTH_NAMED.exec(text);
  return named ? [named[3], String(MONTHS.findIndex((month) => month.test(named[2])) + 1), named[1]] : [];
}

/**
 * Makes the reader of one column of dates. The day comes first, as in France, unless the column shows otherwise.
 * @param {Cell[]} values
 * @param {'dayFirst' | 'monthFirst'} [order] When it is known by other means.
 * @returns {(cell: Cell) => import('#domain/dates.js').CalendarDate} Throws `Unreadable`.
 */
export function dateReader(values, order) {
  const figures = values.map((cell) => YEAR_LAST.exec(simplify(cell)) ?? []);
  const passesTwelve = (/** @type {number} */ place) => figures.some((parts) => Number(parts[place]) > 12);
  const isMonthFirst = order ? order === 'monthFirst' : passesTwelve(2) && !passesTwelve(1);

  return (cell) => {
    const [year = '', month = '', day = ''] = partsOf(simplify(cell), isMonthFirst);
    const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (!isCalendarDate(date)) throw new Unreadable('badDate');
    return date;
  };
}
