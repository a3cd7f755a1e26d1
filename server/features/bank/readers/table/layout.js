// Which column holds what: by its heading, else by its content, else by asking.
import range from 'lodash/range.js';
import { columnLetter, IMPORT_LIMITS } from '#domain/property/imports.js';
import { readSide } from '#server/tables/amounts.js';
import { isBlank, textOf } from '#server/tables/cells.js';
import { isAmount, isDate } from './cells.js';
import { DATE_ROLES, VOCABULARY } from './headings.js';

/** @import { Cell, Row } from '#server/tables/cells.js' */
/** @import { Ask } from './questions.js' */
/** @import { Role } from './headings.js' */

/**
 * Columns count from 0.
 * @typedef {Partial<Record<Role, number>> & { date: number, dates: number[], texts: number[] }} Layout
 */

const SAMPLE_ROWS = 200;

/**
 * @param {string[]} headings
 * @param {Row[]} rows
 */
function columnsOf(headings, rows) {
  const sample = rows.slice(0, SAMPLE_ROWS).filter(({ cells }) => cells.slice(0, IMPORT_LIMITS.columns).some(isDate));
  const width = Math.min(IMPORT_LIMITS.columns, Math.max(headings.length, ...sample.map(({ cells }) => cells.length)));
  return range(width).map((index) => {
    const values = sample.map(({ cells }) => cells[index] ?? '').filter((cell) => !isBlank(cell));
    const mostly = (/** @type {(cell: Cell) => unknown} */ test) => values.filter(test).length > values.length / 2;
    const holdsDates = mostly(isDate) && values.length >= sample.length / 2;
    return {
      index,
      role: VOCABULARY.roleOf(headings[index] ?? ''),
      holdsDates,
      holdsAmounts: !holdsDates && mostly(isAmount) && values.some((cell) => /[1-9]/.test(textOf(cell))),
      hasCents: values.some((cell) => /\d[.,]\d|^[+-]/.test(textOf(cell))),
      holdsSides: mostly(readSide),
      holdsWords: !holdsDates && !mostly(isAmount) && values.some((cell) => /\p{L}{2}/u.test(textOf(cell))),
      isFilled: (/** @type {number} */ row) => !isBlank(sample[row].cells[index] ?? ''),
      rowCount: sample.length,
      choice: {
        value: columnLetter(index),
        example: [headings[index], textOf(values[0] ?? '').slice(0, 40)].filter(Boolean).join(' : '),
      },
    };
  });
}

/** @typedef {ReturnType<typeof columnsOf>[number]} Column */

/** @param {'dateColumn' | 'amountColumn'} id @param {Column[]} columns @param {Ask} ask */
function choose(id, columns, ask) {
  if (columns.length < 2) return columns[0]?.index;
  const choices = columns.map(({ choice }) => choice);
  const answer = ask({ id, example: choices[0].example, choices });
  return columns.find(({ choice }) => choice.value === answer)?.index;
}

/**
 * @param {Column[]} columns
 * @param {Ask} ask
 * @returns {Pick<Layout, 'amount' | 'debit' | 'credit' | 'side'>}
 */
function findAmounts(columns, ask) {
  const named = (/** @type {Role} */ role) => columns.filter((column) => column.role === role);
  const [[debit], [credit], sides] = [named('debit'), named('credit'), named('side')];
  if (credit && (debit || named('amount').length === 0)) return { debit: debit?.index, credit: credit.index };

  const unnamed = columns.filter(({ role, holdsAmounts }) => holdsAmounts && (!role || role === 'valueDate'));
  const withCents = unnamed.filter(({ hasCents }) => hasCents);
  const candidates = [named('amount'), sides.filter(({ holdsAmounts }) => holdsAmounts), withCents, unnamed];
  const possible = candidates.find(({ length }) => length > 0) ?? [];
  const amount = choose('amountColumn', possible, ask);
  const chosen = possible.find(({ index }) => index === amount);
  if (!chosen) return { debit: possible.length === 0 ? debit?.index : undefined };
  // Two columns that are never filled together are the credit, which is what was asked for, and the debit.
  const isOpposite = (/** @type {Column} */ other) =>
    range(chosen.rowCount).every((row) => !(chosen.isFilled(row) && other.isFilled(row)));
  const opposite = [...possible, ...named('debit')].find((other) => other !== chosen && isOpposite(other));
  if (opposite) return { credit: amount, debit: opposite.index };
  const side = columns.find(({ holdsSides }) => holdsSides) ?? sides.find(({ index }) => index !== amount);
  return { amount, side: side?.index };
}

/**
 * @param {string[]} headings
 * @param {Row[]} rows
 * @param {Ask} ask
 * @returns {Layout | null} Null when it has no dates or no amounts, or while a question is open.
 */
export function findLayout(headings, rows, ask) {
  const columns = columnsOf(headings, rows);
  const indexesOf = (/** @type {Role} */ role) =>
    columns.filter((each) => each.role === role).map(({ index }) => index);
  const dates = columns.filter(({ holdsDates }) => holdsDates);
  const [namedDate] = DATE_ROLES.flatMap((role) => dates.filter((column) => column.role === role));
  const date = namedDate?.index ?? choose('dateColumn', dates, ask) ?? DATE_ROLES.flatMap(indexesOf)[0];
  if (date === undefined && dates.length === 0) return null;
  const amounts = findAmounts(columns, ask);
  if (date === undefined || (amounts.amount ?? amounts.credit ?? amounts.debit) === undefined) return null;

  const unnamed = columns.filter(({ role, holdsWords, holdsSides }) => !role && holdsWords && !holdsSides);
  const main = indexesOf('text');
  const wordings = main.length > 0 ? main : [...indexesOf('shortText'), ...unnamed.map(({ index }) => index)];
  /** @type {Role[]} */
  const singles = ['balance', 'currency', 'status', 'payerName', 'payerIban', 'account'];
  return {
    ...Object.fromEntries(singles.map((role) => [role, indexesOf(role)[0]])),
    ...amounts,
    date,
    dates: [date, ...dates.map(({ index }) => index)],
    texts: [...wordings, ...indexesOf('moreText')].filter((index) => index !== amounts.side),
  };
}
