/** @import { Generated } from 'kysely' */
/** @import { MailingChange } from '#domain/schemas/owners/ownerRecord.js' */
/** @import { OwnerPerson, PostalAddress } from '#domain/schemas/owners/owners.js' */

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
 * @property {Generated<(typeof import('#domain/property/owners.js').DELIVERIES)[number]>} delivery
 * @property {string | null} notes
 * @property {string | null} mergedInto
 */

/**
 * @typedef {object} OwnerChangesTable
 * @property {Generated<string>} id
 * @property {string} ownerAccountId
 * @property {Date} changedAt
 * @property {string | null} changedBy
 * @property {boolean} isByStaff
 * @property {MailingChange['before']} before
 * @property {MailingChange['after']} after
 */

/**
 * @typedef {object} Tables
 * @property {OwnerChangesTable} ownerChanges
 * @property {OwnerAccountsTable} ownerAccounts
 * @property {OwnerPerson & { ownerAccountId: string, position: number }} ownerPeople
 * @property {{ ownerAccountId: string, userId: string }} accountMembers
 */

export {};
