/** @import { Generated, JSONColumnType } from 'kysely' */

/**
 * @typedef {object} CallBatchesTable
 * @property {Generated<string>} id
 * @property {string} buildingId
 * @property {string} label
 * @property {string} dueDate
 * @property {JSONColumnType<import('#domain/schemas/callBatches.js').BatchLine[]>} lines
 * @property {number} totalCents
 * @property {number} callCount
 * @property {string | null} createdBy
 * @property {Date} createdAt
 */

/** @typedef {{ callBatches: CallBatchesTable }} Tables */

export {};
