/**
 * @typedef {object} TenantsTable
 * @property {string} id
 * @property {string} holdingId
 * @property {string} firstName
 * @property {string} lastName
 * @property {string | null} phone
 * @property {string | null} email
 * @property {string} leaseStart
 * @property {string | null} leaseEnd
 * @property {string | null} note
 * @property {string | null} noteAuthorId
 * @property {string | null} createdBy
 */

/** @typedef {{ tenants: TenantsTable }} Tables */

export {};
