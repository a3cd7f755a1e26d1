import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { BALANCE_ROLES } from '#domain/property/imports.js';
import { foldText } from '#domain/words.js';
import { textOf } from '#server/tables/cells.js';
import { dateReader } from '#server/tables/dates.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { readTables } from '#server/tables/index.js';
import { understandColumns } from './columns.js';

/** @import { Table } from '#server/tables/index.js' */
/** @import { Column } from './columns.js' */
/** @import { Corrections, TableReading } from './reading.js' */

const SAMPLES_SHOWN = 3;
const SAMPLE_LENGTH = 60;
const TITLE_LENGTH = 200;
const AS_AT = /\b(?:au|at|as of) (\d{1,4}[/.-]\d{1,2}[/.-]\d{2,4}|\d{1,2}(?:er)? [a-z]+\.? \d{4})/;

/** @param {Column} column */
const describeColumn = ({ heading, role, keyName, values }) => ({
  heading,
  role,
  keyName,
  samples: uniq(values)
    .slice(0, SAMPLES_SHOWN)
    .map((cell) => textOf(cell).slice(0, SAMPLE_LENGTH)),
});

/**
 * The day in the heading of the balances, or else in a title about them. It is only proposed to staff.
 * @param {Table} table
 * @param {Column[]} columns
 */
function balanceDateOf({ titles }, columns) {
  const headings = columns.filter(({ role }) => BALANCE_ROLES.includes(role)).map(({ heading }) => foldText(heading));
  const captions = titles
    .slice(0, -1)
    .flatMap(({ cells }) => cells.map((cell) => foldText(textOf(cell).slice(0, TITLE_LENGTH))))
    .filter((text) => /solde|balance|situation|comptes/.test(text));
  const written = [...headings, ...captions].map((text) => AS_AT.exec(text)?.[1]).find(Boolean);
  try {
    return written ? dateReader([written])(written) : null;
  } catch (error) {
    if (error instanceof Unreadable) return null;
    throw error;
  }
}

/**
 * Finds the sheet and the columns of one kind of list, and has its rows read.
 * @template {TableReading} Reading
 * @param {Uint8Array} bytes
 * @param {Corrections} corrections
 * @param {Reading} reading An empty one.
 * @param {object} kind
 * @param {import('#server/tables/header.js').Vocabulary} kind.vocabulary
 * @param {(heading: string) => import('./vocabulary.js').Meaning | null} kind.meaningOf
 * @param {string} kind.codeIfEmpty
 * @param {(columns: Column[]) => Reading['problems']} kind.checkColumns
 * @param {(table: Table, columns: Column[]) => Partial<Reading>} kind.read
 * @returns {Promise<Reading>}
 */
export async function understandTable(bytes, corrections, reading, kind) {
  try {
    const tables = await readTables(bytes, kind.vocabulary);
    const lists = tables.filter(({ isComplete }) => isComplete);
    const table = tables[corrections.sheet ?? -1] ?? lists[0] ?? maxBy(tables, 'score');
    reading.sheets = tables.flatMap(({ name }) => name ?? []);
    if (!table || table.titles.length + table.rows.length === 0) throw new Unreadable(kind.codeIfEmpty);

    reading.sheet = tables.indexOf(table);
    const cells = table.rows.map((row) => row.cells);
    const columns = understandColumns(table.headings, cells, kind.meaningOf, corrections.roles);
    reading.columns = columns.map(describeColumn);
    reading.balanceDate = balanceDateOf(table, columns);
    if (lists.length > 1 && corrections.sheet === undefined) {
      throw new Unreadable('severalSheets', { sheets: lists.map(({ name }) => name).join(', ') });
    }
    const problems = kind.checkColumns(columns);
    return { ...reading, ...(problems.length > 0 ? { problems } : kind.read(table, columns)) };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { ...reading, problems: [finding(error.code, { params: error.params })] };
  }
}
