// Reads a table's rows as lines, in one section for each account that it names.
import { columnLetter } from '#domain/property/imports.js';
import { foldText } from '#domain/words.js';
import { identify } from '#server/features/bank/readers/accounts.js';
import { assertEuros, lineOf, withinLimit } from '#server/features/bank/readers/statement.js';
import { readAmount, readSide } from '#server/tables/amounts.js';
import { textOf, withoutNumberFormat } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';
import { cellAt, isAmount, isDate, orNull } from './cells.js';
import { accountNamedIn, balanceIn, dayIn, summaryKindOf } from './notes.js';

/** @import { Tally } from '#server/features/bank/readers/statement.js' */
/** @import { Cell, Row } from '#server/tables/cells.js' */
/** @import { Entry, Stated } from './balances.js' */
/** @import { Layout } from './layout.js' */

/** @typedef {{ identity: ReturnType<typeof identify>, entries: Entry[], stated: Stated[], hasSides: boolean }} Section */
/** @typedef {{ layout: Layout, headings: string[], readDate: (cell: Cell) => string, tally: Tally }} Context */

const NOT_BOOKED = /^(?:en (?:attente|cours)|a venir|refuse|annule|renvoye|pending|declined|reverted|failed|cancel)/;

/** @param {Cell} cell */
function sideOf(cell) {
  const side = cell === '+' ? 'credit' : cell === '-' ? 'debit' : readSide(cell);
  if (!side) throw new Unreadable('noSide');
  return side;
}

/** @param {ReturnType<typeof readAmount>} amount */
const signed = ({ cents, side }) => withinLimit(side === 'debit' ? 0 - Math.abs(cents) : cents);

/**
 * @param {Row} row
 * @param {Context} context
 * @returns {Entry | null}
 */
function readEntry(row, { layout, headings, readDate, tally }) {
  /** @template Value @param {number} column @param {(cell: Cell) => Value} read */
  function attempt(column, read) {
    const cell = row.cells[column] ?? '';
    const place = { row: row.number, column: headings[column] || columnLetter(column), value: textOf(cell) };
    return tally.attempt(place, () => read(cell));
  }
  /** @param {number | undefined} column @param {'debit' | 'credit' | null} side */
  const amountAt = (column, side) =>
    column === undefined || cellAt(row, column) === ''
      ? 0
      : (attempt(column, (cell) => signed({ ...readAmount(cell), ...(side && { side }) })) ?? NaN);
  const textAt = (/** @type {number | undefined} */ column) => textOf(cellAt(row, column));

  tally.countLine();
  if (layout.currency !== undefined) attempt(layout.currency, () => assertEuros(textAt(layout.currency)));
  const date = attempt(layout.date, readDate);
  const side = layout.side === undefined ? null : attempt(layout.side, sideOf);
  const parts = [amountAt(layout.amount, side), amountAt(layout.debit, 'debit'), amountAt(layout.credit, null)];
  if (parts[1] && parts[2]) tally.report('bothSides', { row: row.number });
  const cents = parts[0] + parts[1] + parts[2];
  if (!date || !cents) return null;

  const [name, texts] = [textAt(layout.payerName), layout.texts.map(textAt)];
  const wordings = texts.some((text) => text.includes(name)) ? texts : [name, ...texts];
  const payer = cents > 0 ? { payerName: name, payerIban: textAt(layout.payerIban) } : {};
  const balance = cellAt(row, layout.balance);
  const balanceCents = balance === '' ? null : orNull(() => signed(readAmount(balance)));
  return { row: row.number, line: lineOf(date, cents, wordings, payer), balanceCents };
}

/**
 * @param {Row[]} titles
 * @param {(Row & { isShifted?: boolean })[]} rows
 * @param {string | null} delimiter
 * @param {Context} context
 */
export function readSections(titles, rows, delimiter, context) {
  const { layout, headings, readDate, tally } = context;
  /** @type {(identity: Section['identity']) => Section} */
  const sectionOf = (identity) => ({ identity, entries: [], stated: [], hasSides: layout.side !== undefined });
  const sections = [sectionOf(identify(''))];
  let [section] = sections;
  const amountColumns = [layout.amount, layout.debit, layout.credit];
  /** @type {{ entry: Entry, row: number } | null} */
  let last = null;

  /** @param {Section['identity'] | null} identity */
  function turnTo(identity) {
    if (!identity || !(identity.iban ?? identity.accountNumber)) return;
    const { iban, accountNumber } = section.identity;
    if (identity.iban === iban && identity.accountNumber === accountNumber) return;
    if (section.entries.length > 0 && (iban ?? accountNumber)) sections.push((section = sectionOf(identity)));
    else if (!iban || identity.iban) section.identity = identity;
  }

  /** @param {Row} row @param {ReturnType<typeof summaryKindOf>} kind @param {number} [debitColumn] */
  function readNote(row, kind, debitColumn) {
    if (!kind) return turnTo(accountNamedIn(row));
    const [cents, day] = [balanceIn(row, debitColumn), dayIn(row)];
    if (kind === 'total' || cents === null) return;
    section.stated.push({ kind, cents, date: day === undefined ? null : orNull(() => readDate(day)) });
  }

  for (const row of titles) readNote(row, summaryKindOf(row));
  for (const row of rows) {
    const day = cellAt(row, layout.date);
    const amounts = amountColumns.map((column) => cellAt(row, column)).filter((cell) => cell !== '');
    const wordings = layout.texts.map((column) => textOf(cellAt(row, column)));
    // "SOLDE COMPTE 450009" is an owner settling up.
    const kind = amounts.length > 0 && wordings.some((text) => /\d{5}/.test(text)) ? null : summaryKindOf(row);
    const isBareAccount =
      headings.length === 0 && !wordings.some((text) => /\p{L}{2}/u.test(text)) && accountNamedIn(row);
    if (isBareAccount) readNote(row, null);
    if (kind || isBareAccount) readNote(row, kind ?? 'balance', layout.debit);
    else if (NOT_BOOKED.test(foldText(textOf(cellAt(row, layout.status))))) continue;
    else if (amounts.length > 0 && (amounts.some(isAmount) || isDate(day))) {
      if (row.isShifted) tally.report('shiftedRow', { row: row.number, params: { delimiter: String(delimiter) } });
      turnTo(identify(withoutNumberFormat(textOf(cellAt(row, layout.account)))));
      const entry = row.isShifted ? null : readEntry(row, context);
      if (entry) section.entries.push(entry);
      section.hasSides ||= amounts.some((cell) => typeof cell === 'string' && /\b(?:d|db|dr)\b/i.test(cell));
      last = entry && { entry, row: row.number };
    } else if (isDate(day) && row.cells.filter((cell) => cell !== '').length > 1) {
      tally.report('noAmount', { row: row.number });
    } else if (day === '' && last?.row === row.number - 1) {
      // The wording goes on under its line.
      const { line } = last.entry;
      last.entry.line = lineOf(line.date, line.amountCents, [line.text, ...wordings], line);
      last.row = row.number;
    } else readNote(row, null);
  }
  return sections;
}
