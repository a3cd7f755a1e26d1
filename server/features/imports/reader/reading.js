/**
 * @import { ColumnRole } from '#domain/property/imports.js'
 * @import { LotType } from '#domain/schemas/lots.js'
 * @import { Finding } from '#server/tables/findings.js'
 * @import { CAPACITIES, DELIVERIES } from '#domain/property/owners.js'
 * @import { ImportedLot } from './lotReader.js'
 */

/** @typedef {(typeof CAPACITIES)[number]} Capacity */
/** @typedef {(typeof DELIVERIES)[number]} Delivery */
/** @typedef {{ lines: string[], postcode: string | null, city: string | null, country: string | null }} Address */
/** @typedef {{ name: string, capacity: Capacity | null, email: string | null, phone: string | null }} Person */

/**
 * @typedef {object} ImportedOwner
 * @property {string | null} code
 * @property {string | null} name With its title. Null when the file gives only a code or an e-mail.
 * @property {Person[]} people
 * @property {Address | null} address
 * @property {string | null} email
 * @property {string | null} phone E.164.
 * @property {Delivery | null} delivery
 * @property {number | null} balanceCents Owed is positive. Null when the file has no balances, or their sign is asked.
 * @property {string[]} lotNumbers
 */

/** @typedef {'carryNames' | 'jointRows' | 'positiveBalance' | 'balancesPerLot'} Question */

/**
 * What staff corrected or answered in the preview.
 * @typedef {object} Corrections
 * @property {number} [sheet]
 * @property {ColumnRole[]} [roles]
 * @property {{ value: string, type: LotType }[]} [types]
 * @property {boolean} [carryNames] A lot with no owner is the owner's above it.
 * @property {boolean} [jointRows] A lot repeated under another name has both owners.
 * @property {'owed' | 'credit'} [positiveBalance] What a balance with no minus is.
 * @property {boolean} [balancesPerLot] An owner's balance is the sum of their lots'.
 */

/**
 * What any imported file gives.
 * @typedef {object} TableReading
 * @property {string[]} sheets
 * @property {number} sheet
 * @property {{ heading: string, role: ColumnRole, keyName: string | null, samples: string[] }[]} columns
 * @property {string | null} balanceDate The day that the file gives its balances, as in "Solde au 31/12/2026".
 * @property {Question[]} questions The corrections that this file calls for, answered or not.
 * @property {Finding[]} problems
 * @property {Finding[]} warnings
 */

/**
 * @typedef {object} ListOfLots
 * @property {{ row: number, lot: ImportedLot }[]} entries
 * @property {{ key: string | null, total: number, base: number | null }[]} totals The general key is null.
 * @property {ImportedOwner[]} owners
 */

/** @typedef {TableReading & ListOfLots} Reading */
/** @typedef {{ row: number, code: string | null, name: string | null, cents: number }} BalanceRow Owed is positive. */
/** @typedef {TableReading & { rows: BalanceRow[] }} BalanceReading */

/** @returns {TableReading} */
const emptyTable = () => ({
  sheets: [],
  sheet: 0,
  columns: [],
  balanceDate: null,
  questions: [],
  problems: [],
  warnings: [],
});

/** @returns {Reading} */
export const emptyReading = () => ({ ...emptyTable(), entries: [], totals: [], owners: [] });

/** @returns {BalanceReading} */
export const emptyBalanceReading = () => ({ ...emptyTable(), rows: [] });
