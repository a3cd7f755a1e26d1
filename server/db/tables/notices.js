/** @import { Generated } from 'kysely' */
/** @import { Call } from '#domain/schemas/money/calls.js' */
/** @import { MailStatus, Notice } from '#domain/schemas/money/notices.js' */
/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { Transfer } from '#domain/accounting/transferQr.js' */

/**
 * A notice in the words and figures that were sent.
 * @typedef {object} NoticeContent
 * @property {Locale} locale
 * @property {string} firmName
 * @property {number} letterheadVersion
 * @property {string[]} to
 * @property {string} aside
 * @property {string} title
 * @property {string} subject
 * @property {string} runningHead
 * @property {string[]} columns
 * @property {string[][]} rows
 * @property {[label: string, amount: string][]} totals The last is what to pay.
 * @property {string} remark
 * @property {Transfer & { buildingName: string }} transfer Printed if it has an amount.
 * @property {string[]} mentions
 */

/**
 * @typedef {object} NoticesTable
 * @property {Generated<string>} id
 * @property {string} ownerAccountId
 * @property {string | null} batchId
 * @property {Call['kind'] | 'cancellation'} kind
 * @property {string} label
 * @property {string} dueDate
 * @property {string[]} callIds
 * @property {Generated<string[]>} cancelsIds The notices of which a cancellation takes back all or part.
 * @property {number} amountCents
 * @property {number} previousCents
 * @property {number} processingCents
 * @property {NoticeContent | null} content
 * @property {import('./debits.js').DebitNews | null} debitNews
 * @property {Exclude<Notice['status'], 'withdrawn'>} status
 * @property {Date} createdAt
 * @property {Date | null} printedAt
 * @property {Date | null} postedAt
 */

/**
 * @typedef {object} NoticeMailsTable
 * @property {Generated<string>} id
 * @property {string | null} noticeId
 * @property {string | null} chaseLetterId
 * @property {string | null} email
 * @property {Generated<MailStatus>} status
 * @property {Date | null} triedAt
 */

/**
 * @typedef {object} Tables
 * @property {{ version: number, address: string, licence: string, logoFileKey: string | null }} letterheads
 * @property {NoticesTable} notices
 * @property {NoticeMailsTable} noticeMails
 */

export {};
