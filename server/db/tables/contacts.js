/** @import { Generated } from 'kysely' */
/** @import { ContactCategory } from '#domain/schemas/contacts.js' */

/**
 * @typedef {object} ContactsTable
 * @property {string} id
 * @property {Generated<number>} position
 * @property {string | null} buildingId
 * @property {ContactCategory} category
 * @property {string} label
 * @property {string} phone
 * @property {string | null} hours
 * @property {string | null} createdBy
 */

/** @typedef {{ contacts: ContactsTable }} Tables */

export {};
