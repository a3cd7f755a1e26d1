/** @import { Generated, JSONColumnType } from 'kysely' */

/**
 * @typedef {object} CallBatchesTable
 * @property {Generated<string>} id
 * @property {string} buildingId
 * @property {string} label
 * @property {string} dueDate
 * @property {JSONColumnType<import('#domain/schemas/money/callBatches.js').BatchLine[]>} lines
 * @property {number} totalCents
 * @property {number} callCount
 * @property {string | null} createdBy
 * @property {Date} createdAt
 * @property {string | null} instalmentId
 * @property {string | null} replacesId
 * @property {Date | null} cancelledAt
 * @property {string | null} approvedOn
 * @property {Generated<number>} creditCents
 */

/**
 * @typedef {object} BudgetsTable
 * @property {string} id
 * @property {string} buildingId
 * @property {string} label
 * @property {number} leadDays
 * @property {Generated<boolean>} isStopped
 * @property {Date} createdAt
 */

/**
 * @typedef {object} BudgetLinesTable
 * @property {string} budgetId
 * @property {string} id
 * @property {number} position
 * @property {string} label
 * @property {string | null} costKeyId
 * @property {Exclude<import('#domain/schemas/money/calls.js').Call['nature'], 'other'>} nature
 * @property {number} amountCents
 */

/**
 * @typedef {object} InstalmentsTable
 * @property {Generated<string>} id
 * @property {string} budgetId
 * @property {string} dueDate
 * @property {JSONColumnType<[string, number][] | null, string | null | undefined, string | null>} settledAmounts
 * @property {string | null} problem
 */

/**
 * @typedef {object} Tables
 * @property {CallBatchesTable} callBatches
 * @property {BudgetsTable} budgets
 * @property {BudgetLinesTable} budgetLines
 * @property {InstalmentsTable} instalments
 */

export {};
