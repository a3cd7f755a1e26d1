/**
 * @typedef {object} ImportsTable
 * @property {string} id
 * @property {string} buildingId
 * @property {number} position
 * @property {import('#domain/schemas/imports.js').ImportRecord['kind']} kind
 * @property {string} fileName
 * @property {string} fileDigest
 * @property {import('#domain/schemas/imports.js').ImportCounts} counts
 * @property {string | null} date
 * @property {string[]} entryIds
 * @property {string | null} journal
 * @property {Date} createdAt
 * @property {Date | null} undoneAt
 */

/** @typedef {{ imports: ImportsTable }} Tables */

export {};
