/** @import { Generated } from 'kysely' */
/** @import { Payee } from '#domain/schemas/buildings.js' */

/**
 * @typedef {object} PayeeChangesTable
 * @property {Generated<string>} id
 * @property {string} buildingId
 * @property {Date} changedAt
 * @property {string | null} changedBy
 * @property {Payee} before
 * @property {Payee} after
 */

/** @typedef {{ payeeChanges: PayeeChangesTable }} Tables */

export {};
