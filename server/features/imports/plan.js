/** @import { ImportChange, ImportCounts, ImportGain, ImportOptions, ImportPreview } from '#domain/schemas/imports.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Finding } from '#server/tables/findings.js' */

/**
 * A file, the building that it is for, and what staff have said about it.
 * @typedef {object} Upload
 * @property {string} buildingId
 * @property {string} fileName
 * @property {string} fileDigest
 * @property {Buffer} content
 * @property {ImportOptions} options
 */

/**
 * What an import would do. The preview shows it and confirming makes it again, under the building's lock.
 * @typedef {object} Plan
 * @property {ImportCounts} counts
 * @property {Finding[]} problems Those that the building reveals, on top of the reader's.
 * @property {Finding[]} warnings
 * @property {string[]} questions
 * @property {ImportPreview['totals']} totals
 * @property {ImportPreview['firstLots']} lots
 * @property {number} untypedCount
 * @property {ImportPreview['owners']['items']} owners
 * @property {ImportChange[]} changes
 * @property {Omit<ImportPreview['offers'][number], 'count'>[]} offers
 * @property {ImportGain[]} gains
 * @property {import('./balances/compare.js').Comparison | null} balances
 * @property {((trx: Db, portal: import('#server/portal.js').Portal, staffId: string) => Promise<void>) | null} writeLots
 */

/** @returns {Plan} */
export const emptyPlan = () => ({
  counts: {
    created: 0,
    updated: 0,
    unchanged: 0,
    dropped: 0,
    ownersCreated: 0,
    ownersUpdated: 0,
    revoked: 0,
    invitations: 0,
    entries: 0,
  },
  problems: [],
  warnings: [],
  questions: [],
  totals: [],
  lots: [],
  untypedCount: 0,
  owners: [],
  changes: [],
  offers: [],
  gains: [],
  balances: null,
  writeLots: null,
});
