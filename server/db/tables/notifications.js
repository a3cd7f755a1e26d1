/** @import { Generated } from 'kysely' */
/** @import { NotificationKind, TargetType } from '#domain/notifications.js' */

/**
 * @typedef {object} NotificationsTable
 * @property {Generated<string>} id
 * @property {string} userId
 * @property {string | null} holdingId
 * @property {string | null} quotedUserId
 * @property {string | null} senderId
 * @property {NotificationKind} kind
 * @property {TargetType} targetType
 * @property {string} targetId
 * @property {NoticeValues} params
 * @property {string | null} dedupeKey
 * @property {Generated<boolean>} read
 * @property {Generated<boolean>} delivered
 * @property {Generated<boolean>} skipsMail
 * @property {Generated<string[]>} pushedTo
 * @property {Date} createdAt
 */

/**
 * The values a notice's text is made from. Each kind uses a few of them.
 * @typedef {Record<string, string | number> & { count?: number, amountCents?: number,
 *   startsOn?: string, endsOn?: string,
 *   dueDate?: string, startsAt?: string, formerStartsAt?: string, publishedAt?: string, status?: string }} NoticeValues
 */

/**
 * @typedef {object} PushTokensTable
 * @property {string} sessionId
 * @property {string} userId
 * @property {string} token
 * @property {'android' | 'ios' | null} platform
 */

/**
 * @typedef {object} NotificationTables
 * @property {NotificationsTable} notifications
 * @property {PushTokensTable} pushTokens
 * @property {{ day: string }} reminderRounds
 */

export {};
