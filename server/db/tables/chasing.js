/** @import { Generated, JSONColumnType } from 'kysely' */
/** @import { ChaseHold, ChaseLetter } from '#domain/schemas/money/chasing.js' */

/**
 * @typedef {{ label: string, dueDate: string, lotNumber: string | null, nature: import('#domain/schemas/money/calls.js').Call['nature'], amountCents: number }} ClaimLine
 *
 * @typedef {object} ChaseContent
 * @property {import('#domain/schemas/users.js').Locale} locale
 * @property {number} letterheadVersion
 * @property {string} date
 * @property {string[]} to
 * @property {string} buildingName
 * @property {string} buildingAddress
 * @property {string | null} accountHolder
 * @property {string | null} iban
 * @property {{ name: string, phone: string }} [manager]
 * @property {string} reference
 * @property {ClaimLine[]} provisions
 * @property {ClaimLine[]} others
 * @property {number} creditCents
 */

/**
 * @typedef {object} ChaseLettersTable
 * @property {Generated<string>} id
 * @property {string} roundId
 * @property {string} ownerAccountId
 * @property {string} buildingId
 * @property {ChaseLetter['step']} step
 * @property {number} amountCents
 * @property {JSONColumnType<ChaseContent>} content
 * @property {ChaseLetter['status']} status
 * @property {string | null} sentOn
 * @property {Date} createdAt
 */

/**
 * @typedef {object} Tables
 * @property {{ id: string, createdBy: string | null, createdAt: Date }} chaseRounds
 * @property {ChaseLettersTable} chaseLetters
 * @property {ChaseHold & { ownerAccountId: string }} chaseHolds
 */

export {};
