import maxBy from 'lodash/maxBy.js';
import { checkColumns, understandColumns } from './columns.js';
import { finding, Unreadable } from './findings.js';
import { findHeader } from './header.js';
import { readLotRows } from './lotRows.js';
import { readSheets } from './sheets.js';

/**
 * @import { LotType } from '#domain/schemas/lots.js'
 * @import { ColumnRole } from '#domain/imports.js'
 * @import { Column } from './columns.js'
 */

/**
 * What staff corrected in the preview.
 * @typedef {object} Corrections
 * @property {number} [sheet]
 * @property {ColumnRole[]} [roles]
 * @property {{ value: string, type: LotType }[]} [types]
 */

/** @typedef {ReturnType<typeof readLotRows> & { sheets: string[], sheet: number, columns: Column[] }} Reading */

/**
 * Reads a building's lots from a CSV, tab-separated or xlsx file. It needs no database, and whatever is wrong with
 * the file comes back in `problems`.
 * @param {Buffer} bytes
 * @param {Corrections} [corrections]
 * @returns {Promise<Reading>}
 */
export async function readLots(bytes, { sheet: chosenSheet, roles, types = [] } = {}) {
  /** @type {Reading} */
  const reading = { sheets: [], sheet: 0, columns: [], entries: [], totals: [], problems: [], warnings: [] };
  try {
    const { sheets, warnings } = await readSheets(bytes);
    const tables = sheets.map((sheet, index) => ({ sheet, index, header: findHeader(sheet.rows) }));
    const lists = tables.filter(({ header }) => header.listsLots);
    const table = tables[chosenSheet ?? -1] ?? lists[0] ?? maxBy(tables, ({ header }) => header.score);
    reading.sheets = tables.flatMap(({ sheet }) => sheet.name ?? []);
    if (!table?.sheet.rows.some((row) => row.some((cell) => cell !== ''))) throw new Unreadable('noLots');

    const { sheet, header } = table;
    reading.sheet = table.index;
    reading.columns = understandColumns(header.headings, sheet.rows.slice(header.firstLotIndex), roles);
    if (lists.length > 1 && chosenSheet === undefined) {
      throw new Unreadable('severalSheets', { sheets: lists.map((list) => list.sheet.name).join(', ') });
    }
    const problems = checkColumns(reading.columns);
    if (problems.length > 0) return { ...reading, problems };
    const chosenTypes = new Map(types.map(({ value, type }) => [value, type]));
    const lots = readLotRows(sheet, header, reading.columns, chosenTypes);
    return { ...reading, ...lots, warnings: [...warnings, ...lots.warnings] };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { ...reading, problems: [finding(error.code, { params: error.params })] };
  }
}
