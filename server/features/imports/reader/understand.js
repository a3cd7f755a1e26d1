import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { textOf } from '#server/tables/cells.js';
import { finding } from '#server/tables/findings.js';
import { checkColumns } from './columns.js';
import { LIST_OF_LOTS } from './header.js';
import { meaningOf, namesABuilding } from './headings.js';
import { spreadKeyRows } from './keyRows.js';
import { readLotRows } from './lotRows.js';
import { understandOwners } from './owners/index.js';
import { emptyReading } from './reading.js';
import { createNotes } from './rowReader.js';
import { understandTable } from './table.js';

/** @import { Column } from './columns.js' */
/** @import { Corrections, Reading } from './reading.js' */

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
  const { listed, sellers, totals } = readLotRows(list, notes, corrections);
  const { entries, owners } = understandOwners({ listed, sellers }, list.columns, notes, corrections);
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
export const understandLots = (bytes, corrections = {}) =>
  understandTable(bytes, corrections, emptyReading(), {
    vocabulary: LIST_OF_LOTS,
    meaningOf,
    codeIfEmpty: 'noLots',
    checkColumns,
    read: (table, columns) => readList(table, columns, corrections),
  });
