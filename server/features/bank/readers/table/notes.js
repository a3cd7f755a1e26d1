// The rows around a table's lines: the account's number, balances and totals.
import { isValidIBAN } from 'ibantools';
import { foldText, wordsOf } from '#domain/words.js';
import { identify } from '#server/features/bank/readers/accounts.js';
import { readAmount } from '#server/tables/amounts.js';
import { textOf, withoutNumberFormat } from '#server/tables/cells.js';
import { cellAt, isAmount, isDate, orNull } from './cells.js';

/** @import { Row } from '#server/tables/cells.js' */

const MAX_NOTE_LENGTH = 300;
const IBAN = /\b(?:FR|MC)\d\d(?: ?[A-Z\d]){23}\b/;
const NUMBER_AFTER_LABEL =
  /\b(?:compte|cpte|account|rib)\b[^\d*]{0,40}?(?<![a-z])(\d[\d ]{4,26}[a-z]?\d{0,5})(?![\w/*.,-])/;
/** Société Générale opens with the bare number, and LCL closes with branch and number. */
const BARE_NUMBER = /^(?:\d{11}|\d{16}|\d{5} \d{5,10}[A-Z])$/;
const OPENING = /^(?:ancien|initial|precedent|debut|depart|ouverture|anterieur|report|reporte|opening|previous)$/;
const CLOSING = /^(?:nouveau|final|fin|cloture|closing)$/;
const NEUTRAL =
  /^(?:solde|balance|au|a|le|en|de|du|des|d|la|on|at|as|of|eur|euros?|crediteur|debiteur|comptable|compte|periode|mois|total|totaux|sous|general|operations|mouvements|debits?|credits?|\d+)$/;

const noteOf = (/** @type {Row} */ { cells }) => cells.map(textOf).join(' ; ').slice(0, MAX_NOTE_LENGTH);

/** @param {Row} row */
export function accountNamedIn(row) {
  const note = noteOf(row);
  const iban = IBAN.exec(note.toUpperCase())?.[0].replaceAll(' ', '');
  if (iban && isValidIBAN(iban)) return identify(iban);
  const bare = row.cells.map((cell) => withoutNumberFormat(textOf(cell))).find((text) => BARE_NUMBER.test(text));
  const number = NUMBER_AFTER_LABEL.exec(foldText(note))?.[1] ?? bare;
  return number ? identify(number) : null;
}

/**
 * Recognises a row that sums up. Every word must fit, so that a transfer worded "SOLDE CHARGES" stays a line.
 * @param {Row} row
 * @returns {'opening' | 'closing' | 'balance' | 'total' | null}
 */
export function summaryKindOf({ cells }) {
  const labels = cells.filter((cell) => typeof cell === 'string' && /\p{L}{3}/u.test(cell)).map(textOf);
  if (!labels.some((label) => /solde|balance|tota/i.test(label))) return null;
  const words = labels.filter((label) => !isDate(label)).flatMap(wordsOf);
  if (!words.every((word) => NEUTRAL.test(word) || OPENING.test(word) || CLOSING.test(word))) return null;
  if (words.some((word) => word.startsWith('tota'))) return 'total';
  if (words.some((word) => OPENING.test(word))) return 'opening';
  return words.some((word) => CLOSING.test(word)) ? 'closing' : 'balance';
}

/**
 * The figure of a balance's row: in a cell of its own, or at the end of its label.
 * @param {Row} row
 * @param {number | undefined} debitColumn
 */
export function balanceIn(row, debitColumn) {
  const note = noteOf(row).replace(/\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]\d{2,4}/g, '|');
  const figure = row.cells.findLast(isAmount) ?? /[+-]? ?\d[\d .,]*[.,]\d\d(?!\d)/.exec(note)?.[0];
  const amount = figure === undefined ? null : orNull(() => readAmount(figure));
  if (!amount) return null;
  const isOwed = amount.side === 'debit' || /d[eé]biteur/i.test(note) || cellAt(row, debitColumn) === figure;
  return isOwed ? 0 - Math.abs(amount.cents) : amount.cents;
}

/** The day that a balance's row speaks of, as written. @param {Row} row */
export const dayIn = (row) =>
  row.cells.find(isDate) ?? /\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]\d{2,4}/.exec(noteOf(row))?.[0];
