/** @import { Generated } from 'kysely' */
/** @import { CardPayee, LotType } from '#domain/schemas/lots.js' */

/**
 * @typedef {object} BuildingsTable
 * @property {Generated<string>} id
 * @property {string} name
 * @property {string} address
 * @property {string} managerName
 * @property {string} managerPhone
 * @property {string | null} iban
 * @property {string | null} creditorId
 * @property {string | null} accountHolder
 * @property {Generated<CardPayee>} cardPayee
 * @property {string | null} stripeAccountId
 * @property {import('#domain/schemas/buildings.js').CardProblem | null} cardProblem
 * @property {Date | null} archivedAt
 * @property {string | null} createdBy
 */

/**
 * @typedef {object} LotsTable
 * @property {Generated<string>} id
 * @property {string} buildingId
 * @property {string} number
 * @property {number} position
 * @property {LotType} type
 * @property {number | null} floor
 * @property {number | null} surfaceM2
 * @property {number} shares
 * @property {Generated<Record<string, number>>} keys
 * @property {string | null} createdBy
 */

/**
 * @typedef {object} HoldingsTable
 * @property {Generated<string>} id
 * @property {string} lotId
 * @property {string} ownerAccountId
 * @property {string | null} startedOn
 * @property {string | null} endedOn
 */

/**
 * @typedef {object} Tables
 * @property {BuildingsTable} buildings
 * @property {{ id: Generated<string>, buildingId: string, name: string }} costKeys
 * @property {LotsTable} lots
 * @property {HoldingsTable} holdings
 * @property {{ holdingId: string, userId: string }} holdingOwners
 */

export {};
