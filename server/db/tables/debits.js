/** @import { Generated } from 'kysely' */
/** @import { Creditor, Debit, Mandate } from '#domain/schemas/money/debits.js' */

/**
 * @typedef {{ name: string, iban: string, abroad?: { bic: string, street: string, city: string, country: string } }} Debtor
 *
 * @typedef {object} DebitNews Why a notice is sent again.
 * @property {'dropped' | 'rejected' | 'restored'} event
 * @property {string} date
 * @property {number} amountCents
 * @property {Debit['reason']} [reason]
 */

/**
 * @typedef {object} MandatesTable
 * @property {string} id
 * @property {string} ownerAccountId
 * @property {string} buildingId
 * @property {string} reference
 * @property {Debtor | null} debtor
 * @property {string} maskedIban
 * @property {Creditor} creditor
 * @property {import('#domain/schemas/users.js').Locale} locale
 * @property {boolean} isPaper
 * @property {string} signedOn
 * @property {string | null} usedBeforeOn
 * @property {string | null} createdBy
 * @property {Date} createdAt
 * @property {Date | null} endedAt
 * @property {Mandate['ending']} ending
 * @property {Generated<boolean>} isToErase
 */

/**
 * @typedef {object} DebitRunsTable
 * @property {string} id
 * @property {string} buildingId
 * @property {string} date
 * @property {Creditor & { iban: string }} creditor
 * @property {number} count
 * @property {number} totalCents
 * @property {string | null} createdBy
 * @property {Date} createdAt
 * @property {Date | null} cancelledAt
 */

/**
 * @typedef {object} DebitsTable
 * @property {string} id
 * @property {string} ownerAccountId
 * @property {string} buildingId
 * @property {string} mandateId
 * @property {string} noticeId
 * @property {string[]} callIds
 * @property {string} date
 * @property {number} announcedCents
 * @property {number} amountCents
 * @property {Debit['status']} status
 * @property {string | null} runId
 * @property {Generated<boolean>} isFirst
 * @property {string | null} formerCreditorId
 * @property {string | null} paymentId
 * @property {string | null} collectedOn
 * @property {Debit['reason']} reason
 */

/** @typedef {{ mandates: MandatesTable, debitRuns: DebitRunsTable, debits: DebitsTable }} Tables */

export {};
