/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} BankImportsTable
 * @property {Generated<string>} id
 * @property {string} buildingId
 * @property {string} fileName
 * @property {string} fileDigest
 * @property {string} firstDate
 * @property {string} lastDate
 * @property {string[]} knownLineIds
 * @property {Generated<number>} revision
 * @property {Generated<boolean>} isComplete
 * @property {Date} createdAt
 * @property {Date | null} undoneAt
 */

/**
 * @typedef {object} BankLinesTable
 * @property {Generated<string>} id
 * @property {Generated<number>} position
 * @property {string} buildingId
 * @property {string} importId
 * @property {string} format
 * @property {string} date
 * @property {number} amountCents
 * @property {'transfer' | 'cheques' | 'payout' | 'debitRun' | 'debitReturn' | 'other'} kind
 * @property {string | null} text
 * @property {string | null} payerName
 * @property {string | null} payerIban
 * @property {string[]} payerKeys
 * @property {string | null} endToEndId
 * @property {string | null} mandateReference
 * @property {string | null} returnReason
 * @property {string | null} twinId
 * @property {'open' | 'confirmed' | 'setAside' | 'out'} status
 * @property {string | null} decision
 * @property {Date | null} decidedAt
 */

/**
 * @typedef {object} Tables
 * @property {BankImportsTable} bankImports
 * @property {BankLinesTable} bankLines
 * @property {{ lineId: string, groupId: string, isCreated: boolean }} bankLineReceipts
 * @property {{ lineId: string, debitId: string, isReturn: boolean, isApplied: boolean }} bankLineDebits
 * @property {{ actId: string, paymentId: string, groupId: string, isReversal: boolean }} bankUntold
 */

export {};
