/** @import { Generated } from 'kysely' */
/** @import { Locale, NotifPrefs, Role } from '#domain/schemas/users.js' */

/**
 * @typedef {object} UsersTable
 * @property {Generated<string>} id
 * @property {string} issuer
 * @property {string} subject
 * @property {string} email
 * @property {Generated<boolean>} isEmailVerified
 * @property {string} displayName
 * @property {string | null} phone
 * @property {Role} role
 * @property {Generated<Locale>} locale
 * @property {Generated<NotifPrefs>} notifPrefs
 * @property {Date | null} deletionRequestedAt
 */

/**
 * @typedef {object} SessionsTable
 * @property {Generated<string>} id
 * @property {string} tokenHash
 * @property {string} userId
 * @property {Date} lastUsedAt
 */

/**
 * @typedef {object} SignInsTable
 * @property {string} stateHash
 * @property {string} provider
 * @property {import('#server/gateways/openId.js').SignInChecks} checks
 * @property {string} appRedirect
 * @property {string} appState
 * @property {string} appChallenge
 * @property {string | null} invitationToken
 * @property {Generated<boolean>} isAnswered
 * @property {string | null} codeHash
 * @property {string | null} userId
 * @property {Generated<boolean>} isNewUser
 * @property {Date} expiresAt
 */

/**
 * @typedef {object} Tables
 * @property {UsersTable} users
 * @property {SessionsTable} sessions
 * @property {{ tokenHash: string, deletedAt: Date }} deletedSessions
 * @property {SignInsTable} signIns
 */

export {};
