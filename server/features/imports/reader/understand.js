import maxBy from 'lodash/maxBy.js';
import uniq from 'lodash/uniq.js';
import { textOf } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { readTables } from '#server/tables/index.js';
import { checkColumns, understandColumns } from './columns.js';
import { LIST_OF_LOTS } from './header.js';
import { readLotRows } from './lotRows.js';
import { emptyReading } from './reading.js';

const SAMPLES_SHOWN = 3;
const SAMPLE_LENGTH = 60;

/** @param {import('./columns.js').Column} column */
const describeColumn = ({ heading, role, keyName, values }) => ({
  heading,
  role,
  keyName,
  samples: uniq(values)
    .slice(0, SAMPLES_SHOWN)
    .map((cell) => textOf(cell).slice(0, SAMPLE_LENGTH)),
});

/**
 * What `readLots` runs in its worker.
 * @param {Uint8Array} bytes
 * @param {import('./reading.js').Corrections} [corrections]
 * @returns {Promise<import('./reading.js').Reading>}
 */
export async function understandLots(bytes, corrections = {}) {
  const reading = emptyReading();
  try {
    const tables = await readTables(bytes, LIST_OF_LOTS);
    const lists = tables.filter(({ isComplete }) => isComplete);
    const table = tables[corrections.sheet ?? -1] ?? lists[0] ?? maxBy(tables, 'score');
    reading.sheets = tables.flatMap(({ name }) => name ?? []);
    if (!table || table.titles.length + table.rows.length === 0) throw new Unreadable('noLots');

    reading.sheet = tables.indexOf(table);
    const columns = understandColumns(
      table.headings,
      table.rows.map(({ cells }) => cells),
      corrections.roles,
    );
    reading.columns = columns.map(describeColumn);
    if (lists.length > 1 && corrections.sheet === undefined) {
      throw new Unreadable('severalSheets', { sheets: lists.map(({ name }) => name).join(', ') });
    }
    const problems = checkColumns(columns);
    if (problems.length > 0) return { ...reading, problems };
    const chosenTypes = new Map(corrections.types?.map(({ value, type }) => [value, type]));
    return { ...reading, ...readLotRows(table, columns, chosenTypes) };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { ...reading, problems: [finding(error.code, { params: error.params })] };
  }
}
