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
 * @property {Generated<boolean>} isByCode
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
 * @typedef {object} EmailCodesTable
 * @property {Generated<string>} id
 * @property {string} emailHash
 * @property {string | null} email
 * @property {Locale} locale
 * @property {string | null} invitationId
 * @property {string | null} codeHash
 * @property {number} triesLeft
 * @property {Date} createdAt
 */

/**
 * @typedef {object} Tables
 * @property {UsersTable} users
 * @property {SessionsTable} sessions
 * @property {{ tokenHash: string, deletedAt: Date, reason: 'deleted' | 'removed' }} deletedSessions
 * @property {SignInsTable} signIns
 * @property {EmailCodesTable} emailCodes
 * @property {{ id: Generated<string>, userId: string | null, provider: string, token: string }} providerTokens
 */

export {};
