/** @import { Generated } from 'kysely' */
/** @import { MeetingKind } from '#domain/schemas/meetings.js' */

/**
 * @typedef {object} MeetingsTable
 * @property {string} id
 * @property {string} buildingId
 * @property {MeetingKind} kind
 * @property {Date} startsAt
 * @property {Date | null} formerStartsAt
 * @property {string | null} location
 * @property {string | null} videoUrl
 * @property {string[]} agenda
 * @property {Generated<number>} revision
 * @property {Date} publishedAt
 * @property {string | null} publishedBy
 * @property {Date | null} cancelledAt
 */

/** @typedef {{ meetings: MeetingsTable }} Tables */

export {};
