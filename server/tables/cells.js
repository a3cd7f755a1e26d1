import { foldText } from '#domain/words.js';

/** @typedef {string | number | Date} Cell An empty cell is the empty string. */
/** @typedef {{ number: number, cells: Cell[] }} Row Its number is the one that a spreadsheet shows. */

const NOTHING =
  /^(?:[-‐‑–—_=*./?+ ]*|n\.? ?\/?[acdr]\.?|s\/o|neant|aucune?|none|null|unknown|inconnue?|sans objet|non (?:renseigne|communique|concerne)e?)$/;
const SPREADSHEET_ERROR = /^(?:#[\p{L}/0_ ]{2,20}[!?]|#N\/[AD]|#{3,}|Err ?: ?\d{3})$/iu;
const LONGEST_NOTHING = 60;
/** Node's stripVTControlCharacters would also take \x9b, which here is a misread accent, with the letter after it. */
const TERMINAL_CODE = /\x1b\[[0-?]*[ -/]*[@-~]/g;

/**
 * Removes what a spreadsheet hides or adds: odd spaces, control characters, terminal colour codes, rounding noise and
 * the guards that keep "007" as text. The controls past ASCII stay, since they are what is left of a misread accent.
 * @param {unknown} raw
 * @returns {Cell}
 */
export function tidyCell(raw) {
  if (raw === null || raw === '') return '';
  if (raw instanceof Date) return raw;
  if (typeof raw === 'number') return Number(raw.toPrecision(12));
  return String(raw)
    .replace(TERMINAL_CODE, '')
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\x00-\x1f\x7f]+/g, ' ')
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[\d+-])/, '');
}

/** @param {Cell} cell */
export function textOf(cell) {
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '') : String(cell);
}

/**
 * True for an empty cell and for the ways people write "nothing here".
 * @param {Cell} cell
 */
export function isBlank(cell) {
  return cell === '' || (typeof cell === 'string' && cell.length <= LONGEST_NOTHING && NOTHING.test(foldText(cell)));
}

/**
 * True for what a spreadsheet shows in place of a formula that failed, such as "#REF!", or of a figure too wide.
 * @param {Cell} cell
 */
export function isSpreadsheetError(cell) {
  return typeof cell === 'string' && SPREADSHEET_ERROR.test(cell);
}

/**
 * Gives back a code that a spreadsheet has formatted as a figure: "450 001", "1050.0", "1E+01".
 * @param {string} text
 */
export function withoutNumberFormat(text) {
  if (/^\d(?:[.,]\d+)?E\+0\d$/.test(text)) return String(Number(text.replace(',', '.')));
  const whole = text.replace(/(?<=^[\d .,]*\d)[.,]0{1,2}$/, '');
  return /^[1-9]\d{0,2}([ .,])\d{3}(?:\1\d{3})*$/.test(whole) ? whole.replace(/\D/g, '') : whole;
}

/** @param {Cell} cell */
export function startsWithDigit(cell) {
  return typeof cell === 'number' || (typeof cell === 'string' && /^\d/.test(cell));
}
