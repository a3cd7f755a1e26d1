// CSV and xlsx, in whatever layout the bank chose.
import flow from 'lodash/flow.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import uniqBy from 'lodash/uniqBy.js';
import { accountOf, Tally } from '#server/features/bank/readers/statement.js';
import { readAmount } from '#server/tables/amounts.js';
import { textOf } from '#server/tables/cells.js';
import { dateReader } from '#server/tables/dates.js';
import { Unreadable } from '#server/tables/findings.js';
import { readTables } from '#server/tables/index.js';
import { followBalances, statedBalances } from './balances.js';
import { cellAt, isAmount, isDate, orNull, withDateFormat } from './cells.js';
import { isFrench, VOCABULARY } from './headings.js';
import { findLayout } from './layout.js';
import { summaryKindOf } from './notes.js';
import { findDateOrder, findSigns } from './questions.js';
import { readSections } from './rows.js';

/** @import { Answers, Content, Question } from '#server/features/bank/readers/statement.js' */
/** @import { Table } from '#server/tables/index.js' */
/** @import { Ask } from './questions.js' */
/** @import { Section } from './rows.js' */

/**
 * With no known header, whatever comes before the first dated amount is a title.
 * @param {Table} table
 * @returns {Pick<Table, 'headings' | 'titles'> & { rows: import('#server/tables/cells.js').Row[] }}
 */
function bodyOf(table) {
  if (table.isComplete) return table;
  const all = [...table.titles, ...table.rows].map(({ number, cells }) => ({ number, cells }));
  const start = all.findIndex(({ cells }) => cells.slice(0, 3).some(isDate) && cells.some(isAmount));
  if (start < 0) return { headings: [], titles: all, rows: [] };
  const above = all[start - 1]?.cells.map(textOf) ?? [];
  const isHeader = above.filter(Boolean).length > 1 && !above.some((text) => /\d{3}/.test(text));
  return { headings: isHeader ? above : [], titles: all.slice(0, start), rows: all.slice(start) };
}

/** @param {Section} section @param {Tally} tally */
function accountIn({ identity, entries, stated }, tally) {
  const lines = entries.map(({ line }) => line);
  const running = tally.problems.length > 0 ? null : followBalances(entries);
  if (running?.brokenRow) tally.report('brokenBalance', { row: running.brokenRow });
  const { opening, closing } = statedBalances(stated);
  // A lone "Solde au…" may be that of the day of the export, well after the last line.
  const isClosing = opening || closing?.kind === 'closing' || running?.closingCents === undefined;
  const start = opening?.kind === 'balance' && lines.some(({ date }) => date < String(opening.date)) ? null : opening;
  return accountOf({
    ...identity,
    openingCents: start?.cents ?? running?.openingCents ?? null,
    closingCents: (isClosing ? closing?.cents : null) ?? running?.closingCents ?? null,
    lines,
  });
}

/**
 * Banks write debits all with a minus, or all without. One of the other kind may be a debit taken back.
 * @param {Table['titles']} rows
 * @param {number | undefined} column
 */
function contraryDebits(rows, column) {
  const centsOf = (/** @type {Table['titles'][number]} */ row) =>
    orNull(() => readAmount(cellAt(row, column)).cents) ?? 0;
  const debits = rows.filter((row) => cellAt(row, column) !== '' && !summaryKindOf(row) && centsOf(row) !== 0);
  return (
    minBy(
      partition(debits, (row) => centsOf(row) < 0),
      'length',
    ) ?? []
  );
}

/** @param {Table} table @param {Ask} ask @param {Tally} tally */
function readSheet(table, ask, tally) {
  const { headings, titles, rows } = bodyOf(table);
  const layout = findLayout(headings, rows, ask);
  if (!layout) return [];
  const cellsIn = (/** @type {(number | undefined)[]} */ columns) =>
    rows.flatMap((row) => columns.map((column) => cellAt(row, column)));
  const hasDecimalCommas = cellsIn([layout.amount, layout.credit]).some((cell) => /,\d\d?(?!\d)/.test(textOf(cell)));
  const order = findDateOrder(cellsIn(layout.dates), isFrench(headings) || hasDecimalCommas, ask);
  const readDate = memoize(flow(withDateFormat, dateReader([], order)), textOf);
  const sections = readSections(titles, rows, table.delimiter, { layout, headings, readDate, tally });

  for (const { number } of contraryDebits(rows, layout.debit)) tally.report('contrarySign', { row: number });

  const isProven = (/** @type {Section} */ { entries, hasSides }) =>
    hasSides || followBalances(entries)?.closingCents !== undefined;
  if (layout.amount !== undefined && !sections.every(isProven)) {
    const lines = sections.flatMap(({ entries }) => entries.map(({ line }) => line));
    const amountOf = findSigns(lines, ask);
    for (const line of lines) line.amountCents = amountOf(line);
  }
  return sections.map((section) => accountIn(section, tally));
}

/**
 * @param {Buffer} bytes
 * @param {Answers} answers
 * @returns {Promise<Content>}
 */
export async function readTable(bytes, answers) {
  const tables = await readTables(bytes, VOCABULARY);
  const known = tables.filter(({ isComplete }) => isComplete);
  const tally = new Tally();
  /** @type {Question[]} */
  const questions = [];
  /** @type {Ask} */
  function ask(question) {
    const answer = question.choices.find(({ value }) => value === answers[question.id])?.value;
    if (!answer) questions.push(question);
    return answer;
  }
  const accounts = (known.length > 0 ? known : tables).flatMap((table) => readSheet(table, ask, tally));
  if (accounts.length + questions.length + known.length === 0) throw new Unreadable('notAStatement');
  return { accounts, questions: uniqBy(questions, 'id'), problems: tally.problems };
}
