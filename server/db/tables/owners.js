/** @import { Generated } from 'kysely' */
/** @import { OwnerPerson, PostalAddress } from '#domain/schemas/owners.js' */

/**
 * @typedef {object} OwnerAccountsTable
 * @property {Generated<string>} id
 * @property {string} buildingId
 * @property {string} name
 * @property {string | null} code
 * @property {Generated<string>} reference
 * @property {string | null} addressee
 * @property {PostalAddress | null} address
 * @property {string | null} email
 * @property {string | null} phone
 * @property {Generated<(typeof import('#domain/owners.js').DELIVERIES)[number]>} delivery
 * @property {string | null} notes
 * @property {string | null} mergedInto
 */

/**
 * @typedef {object} Tables
 * @property {OwnerAccountsTable} ownerAccounts
 * @property {OwnerPerson & { ownerAccountId: string, position: number }} ownerPeople
 * @property {{ ownerAccountId: string, userId: string }} accountMembers
 */

export {};
