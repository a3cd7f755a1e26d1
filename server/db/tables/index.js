/**
 * Every table, by its name in camel case.
 * @typedef {import('./users.js').Tables
 *   & import('./bank.js').Tables
 *   & import('./callBatches.js').Tables
 *   & import('./calls.js').Tables
 *   & import('./chasing.js').Tables
 *   & import('./contacts.js').Tables
 *   & import('./debits.js').Tables
 *   & import('./council.js').Tables
 *   & import('./payeeChanges.js').Tables
 *   & import('./documents.js').Tables
 *   & import('./imports.js').Tables
 *   & import('./incidents.js').Tables
 *   & import('./invitations.js').Tables
 *   & import('./managers.js').Tables
 *   & import('./meetings.js').Tables
 *   & import('./news.js').Tables
 *   & import('./notices.js').Tables
 *   & import('./notifications.js').NotificationTables
 *   & import('./operations.js').OperationTables
 *   & import('./owners.js').Tables
 *   & import('./performance.js').PerformanceTables
 *   & import('./privacy.js').PrivacyTables
 *   & import('./property.js').Tables
 *   & import('./sales.js').Tables
 *   & import('./tenants.js').Tables
 * } Tables
 */

export {};
