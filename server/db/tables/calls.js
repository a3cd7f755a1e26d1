/** @import { Generated, JSONColumnType } from 'kysely' */
/** @import { StoredCallStatus } from '#domain/accounting/calls.js' */
/** @import { FlagKind, PaymentMethod, PaymentStatus } from '#domain/accounting/payments.js' */
/** @import { BreakdownLine, Call, Decline } from '#domain/schemas/money/calls.js' */

/**
 * @typedef {object} CardAttemptsTable
 * @property {string} id
 * @property {string | null} userId
 * @property {number} amountCents
 * @property {string | null} intentId
 * @property {string | null} stripeAccountId
 * @property {Generated<'open' | 'succeeded' | 'cancelled'>} status
 * @property {Date} createdAt
 * @property {Date} checkedAt
 */

/**
 * @typedef {object} StripeAccountsTable
 * @property {string} id
 * @property {Generated<Date>} readUntil
 * @property {Generated<string[]>} lastEventIds
 * @property {Date | null} readAt
 * @property {Date | null} triedAt
 */

/**
 * @typedef {object} CallsTable
 * @property {Generated<string>} id
 * @property {string} ownerAccountId
 * @property {string | null} holdingId
 * @property {Generated<Call['kind']>} kind
 * @property {Generated<Call['nature']>} nature
 * @property {Generated<number>} heldCents
 * @property {string} buildingId
 * @property {string | null} batchId
 * @property {string} label
 * @property {number} amountCents
 * @property {string} dueDate
 * @property {JSONColumnType<BreakdownLine[] | null, string | null | undefined>} breakdown
 * @property {Generated<StoredCallStatus>} status
 * @property {string | null} attemptId
 * @property {string | null} debitId
 * @property {string | null} debitOn
 * @property {Decline | null} decline
 * @property {Date | null} paidAt
 * @property {string | null} issuedBy
 * @property {Date} createdAt
 * @property {Date | null} withdrawnAt
 * @property {string | null} withdrawnBy
 * @property {string | null} withdrawalReason
 */

/**
 * @typedef {object} PaymentsTable
 * @property {Generated<string>} id
 * @property {string} groupId
 * @property {string} ownerAccountId
 * @property {string | null} callId
 * @property {string | null} refundId
 * @property {string | null} batchId The adjustment that gave this credit.
 * @property {string | null} holdingId
 * @property {string} buildingId
 * @property {string | null} userId
 * @property {number} amountCents
 * @property {PaymentMethod} method
 * @property {PaymentStatus} status
 * @property {string} date
 * @property {string | null} reference
 * @property {Decline | null} decline
 * @property {Date} createdAt
 * @property {string | null} recordedBy
 * @property {string | null} note
 * @property {Date | null} reversedAt
 * @property {string | null} reversedBy
 * @property {string | null} reversalReason
 */

/**
 * @typedef {object} PaymentFlagsTable
 * @property {Generated<string>} id
 * @property {FlagKind} kind
 * @property {string} stripeId
 * @property {string} intentId
 * @property {string | null} paymentId
 * @property {number} amountCents
 * @property {Date} raisedAt
 * @property {Date | null} closedAt
 * @property {string | null} closedBy
 * @property {Generated<boolean>} isRecorded
 */

/**
 * @typedef {object} CardReturnsTable
 * @property {string} stripeId
 * @property {string} attemptId
 * @property {number} amountCents
 * @property {boolean} isDispute
 * @property {boolean} isVoid
 */

/**
 * @typedef {object} AccountEntriesTable
 * @property {Generated<string>} id
 * @property {Generated<number>} position
 * @property {string} ownerAccountId
 * @property {string} date
 * @property {import('#domain/schemas/money/entries.js').Entry['kind']} kind
 * @property {number} amountCents
 * @property {string} label
 * @property {PaymentMethod | null} method
 * @property {string | null} callId
 * @property {string | null} groupId
 * @property {string | null} recordedBy
 * @property {string | null} note
 * @property {Date} createdAt
 */

/**
 * @typedef {object} Tables
 * @property {AccountEntriesTable} accountEntries
 * @property {CardAttemptsTable} cardAttempts
 * @property {CardReturnsTable} cardReturns
 * @property {CallsTable} calls
 * @property {PaymentsTable} payments
 * @property {PaymentFlagsTable} paymentFlags
 * @property {StripeAccountsTable} stripeAccounts
 */

export {};
