/**
 * @typedef {object} CompletedDeletionsTable
 * @property {string} userId
 * @property {Date} requestedAt
 * @property {Date} completedAt
 */

/** @typedef {{ completedDeletions: CompletedDeletionsTable }} PrivacyTables */

export {};
