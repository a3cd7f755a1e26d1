/**
 * @import { ColumnRole } from '#domain/imports.js'
 * @import { LotType } from '#domain/schemas/lots.js'
 * @import { Finding } from '#server/tables/findings.js'
 * @import { ImportedLot } from './lotReader.js'
 */

/**
 * What staff corrected or answered in the preview.
 * @typedef {object} Corrections
 * @property {number} [sheet]
 * @property {ColumnRole[]} [roles]
 * @property {{ value: string, type: LotType }[]} [types]
 */

/**
 * @typedef {object} Reading
 * @property {string[]} sheets
 * @property {number} sheet
 * @property {{ heading: string, role: ColumnRole, keyName: string | null, samples: string[] }[]} columns
 * @property {{ row: number, lot: ImportedLot }[]} entries
 * @property {{ key: string | null, total: number, base: number | null }[]} totals The general key is null.
 * @property {Finding[]} problems
 * @property {Finding[]} warnings
 */

/** @returns {Reading} */
export const emptyReading = () => ({
  sheets: [],
  sheet: 0,
  columns: [],
  entries: [],
  totals: [],
  problems: [],
  warnings: [],
});
