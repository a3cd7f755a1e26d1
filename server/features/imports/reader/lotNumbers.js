import { LOT_LIMITS } from '#domain/property/buildings.js';
import { foldText } from '#domain/words.js';
import { textOf, withoutNumberFormat } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';

/** @import { Cell } from '#server/tables/cells.js' */

/** What a spreadsheet saves once it has taken "1-2" for a date: "01-févr", "2-Jan", "01/02/2027". */
const DATE =
  /^\d\d?(?:[-/]\d\d?[-/](?:19|20)\d\d|-(?:janv?|fevr?|feb|mars?|avr|apr|ma[iy]|juin|juil|ju[nl]|aout|aug|sept?|oct|nov|dec)\.?(?:-\d+)?)$/;
const LIST = /\d ?(?:[;+&]|, | et | and | à | to ) ?\d/i;
const JOINED_FIGURES = /^\d+(?: ?[-–/,] ?\d+)+$/;

/**
 * Makes the reader of the column of lot numbers. "1-02" is one lot where that is how lots are numbered, and two lots
 * among plain numbers.
 * @param {Cell[]} values
 * @returns {(cell: Cell) => string}
 */
export function numberReader(values) {
  const isMostlyPlain = values.filter((value) => /^\d+$/.test(textOf(value))).length >= values.length / 2;

  return (cell) => {
    const text = textOf(cell);
    if (text.length > LOT_LIMITS.number * 2) throw new Unreadable('tooLong', { max: LOT_LIMITS.number });
    if (/\p{Cc}/u.test(text)) throw new Unreadable('garbled');
    if (cell instanceof Date || DATE.test(foldText(text))) throw new Unreadable('dateAsNumber');
    const number = (text.includes('E+') ? withoutNumberFormat(text) : text)
      .replace(/^(?:lot\b\.? ?)?(?:(?:n[°º]|no\b\.?|#) ?)?(?=.*\d)/i, '')
      .replace(/^(\d{1,3}) (\d{3})\b/, '$1$2')
      .replace(/^(\d+)[.,]0{1,2}$/, '$1');
    if (LIST.test(number) || (isMostlyPlain && JOINED_FIGURES.test(number))) throw new Unreadable('severalLots');
    if (number.length > LOT_LIMITS.number) throw new Unreadable('tooLong', { max: LOT_LIMITS.number });
    return number;
  };
}
