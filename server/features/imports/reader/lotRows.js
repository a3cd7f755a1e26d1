import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { lotNumberKey } from '#domain/buildings.js';
import { IMPORT_LIMITS } from '#domain/imports.js';
import { textOf } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { namesABuilding } from './headings.js';
import { createLotReader } from './lotReader.js';
import { isStray, kindOfRow } from './rowKinds.js';

/**
 * @import { LotType } from '#domain/schemas/lots.js'
 * @import { Column } from './columns.js'
 * @import { ImportedLot } from './lotReader.js'
 * @import { Table } from '#server/tables/index.js'
 */

/**
 * @param {ImportedLot} lot
 * @param {Column} column
 */
const sharesIn = (lot, { keyName }) => (keyName === null ? lot.shares : lot.keys[keyName]);

/**
 * Reads the rows under the header, and checks the lots against the totals that the file itself states.
 * @param {Table} table
 * @param {Column[]} columns
 * @param {Map<string, LotType>} chosenTypes
 */
export function readLotRows(table, columns, chosenTypes) {
  const { readLot, readTotal, shareColumns, bases, problems, warnings } = createLotReader(columns, chosenTypes);
  /** @type {{ row: number, lot: ImportedLot }[]} */
  const entries = [];
  /** @type {Map<string, number>} */
  const rowOfNumber = new Map();
  // A subtotal closes the lots since some earlier total, so every earlier stopping point is kept.
  const sums = shareColumns.map((column) => ({ column, sum: 0, stops: new Set([0]) }));
  const totalWarnings = [];
  const lotRows = [];

  for (const [index, { number: row, cells, isShifted }] of table.rows.entries()) {
    const kind = isStray(table.rows[index], table.rows[index - 1]) ? 'note' : kindOfRow(cells, columns);
    if (kind === 'blank') continue;
    if (kind === 'note') {
      warnings.push(finding('skippedRow', { row, value: cells.map(textOf).filter(Boolean).join(' ') }));
      continue;
    }
    if (kind !== 'lot') {
      const mismatches = sums.flatMap(({ column, sum, stops }) => {
        const stated = readTotal(cells, column);
        if (stated === null || stops.has(sum - stated)) return [];
        return finding('totalDiffers', { row, column: column.heading, params: { stated, sum } });
      });
      if (kind === 'total' || mismatches.length === 0 || problems.length > 0) {
        totalWarnings.push(...mismatches);
        sums.forEach(({ sum, stops }) => stops.add(sum));
        if (kind === 'figures') warnings.push(finding('takenAsTotal', { row }));
        continue;
      }
    }

    if (lotRows.push(cells) > IMPORT_LIMITS.rows) throw new Unreadable('tooManyRows', { max: IMPORT_LIMITS.rows });
    if (isShifted) {
      problems.push(finding('shiftedRow', { row, params: { delimiter: table.delimiter ?? '' } }));
      continue;
    }
    const { lot, isSound } = readLot(cells, row);
    const numberKey = lotNumberKey(lot.number);
    const firstRow = rowOfNumber.get(numberKey);
    if (firstRow) problems.push(finding('repeatedLot', { row, value: lot.number, params: { firstRow } }));
    else if (lot.number) rowOfNumber.set(numberKey, row);
    if (firstRow || !isSound) continue;
    entries.push({ row, lot });
    for (const running of sums) running.sum += sharesIn(lot, running.column);
  }

  if (lotRows.length === 0) problems.push(finding('noLots'));
  const totals = shareColumns.map((column) => ({
    key: column.keyName,
    total: sumBy(entries, ({ lot }) => sharesIn(lot, column)),
    base: bases.get(column) ?? null,
  }));
  // Rows with problems are missing from the sums, which would make every total look wrong.
  if (problems.length === 0) {
    warnings.push(...totalWarnings);
    for (const [index, { total, base }] of totals.entries()) {
      if (base === null || base === total) continue;
      warnings.push(finding('baseDiffers', { column: shareColumns[index].heading, params: { base, sum: total } }));
    }
  }
  // A name written once over several rows, as in merged cells, is not handed down: the lot may be someone else's.
  const unnamed = entries.filter(({ lot }) => lot.ownerName === null).map(({ lot }) => lot.number);
  if (unnamed.length > 0 && unnamed.length < entries.length) {
    warnings.push(finding('unnamedLots', { value: unnamed.join(', '), params: { total: unnamed.length } }));
  }
  for (const { index, heading } of columns.filter((column) => namesABuilding(column.heading))) {
    const names = uniq(lotRows.map((cells) => textOf(cells[index] ?? '')).filter(Boolean));
    if (names.length > 1) warnings.push(finding('severalBuildings', { column: heading, value: names.join(', ') }));
  }
  return { entries, totals, problems, warnings };
}
