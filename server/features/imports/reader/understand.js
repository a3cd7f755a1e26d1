import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { textOf } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { readTables } from '#server/tables/index.js';
import { checkColumns, understandColumns } from './columns.js';
import { LIST_OF_LOTS } from './header.js';
import { namesABuilding } from './headings.js';
import { spreadKeyRows } from './keyRows.js';
import { readLotRows } from './lotRows.js';
import { understandOwners } from './owners/index.js';
import { emptyReading } from './reading.js';
import { createNotes } from './rowReader.js';

/** @import { Column } from './columns.js' */
/** @import { Corrections, Reading } from './reading.js' */

const SAMPLES_SHOWN = 3;
const SAMPLE_LENGTH = 60;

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
 * @param {import('#server/tables/index.js').Table} table
 * @param {Column[]} written The columns as the file has them.
 * @param {Corrections} corrections
 */
function readList({ rows, delimiter }, written, corrections) {
  const list = { ...spreadKeyRows(rows, written), delimiter };
  const keyProblems = checkColumns(list.columns);
  if (keyProblems.length > 0) return { problems: keyProblems };

  const notes = createNotes(corrections);
  const { listed, totals } = readLotRows(list, notes, corrections);
  const { entries, owners } = understandOwners(listed, list.columns, notes, corrections);
  const { problems, warnings, questions } = notes;
  const lotRows = new Set(listed.map(({ row }) => row));
  for (const { index, heading } of written.filter((column) => namesABuilding(column.heading))) {
    const names = uniq(rows.flatMap(({ number, cells }) => (lotRows.has(number) && textOf(cells[index] ?? '')) || []));
    if (names.length > 1) warnings.push(finding('severalBuildings', { column: heading, value: names.join(', ') }));
  }
  return { entries, owners, totals, questions, problems: sortBy(problems, 'row'), warnings };
}

/**
 * What `readLots` runs in its worker.
 * @param {Uint8Array} bytes
 * @param {Corrections} [corrections]
 * @returns {Promise<Reading>}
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
    const columnProblems = checkColumns(columns);
    if (columnProblems.length > 0) return { ...reading, problems: columnProblems };
    return { ...reading, ...readList(table, columns, corrections) };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { ...reading, problems: [finding(error.code, { params: error.params })] };
  }
}
