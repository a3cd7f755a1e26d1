/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} AnnouncementsTable
 * @property {string} id
 * @property {string} title
 * @property {string} body
 * @property {string | null} startsOn
 * @property {string | null} endsOn
 * @property {string | null} fileId
 * @property {string} shownUntil
 * @property {Date} publishedAt
 * @property {Date | null} correctedAt
 *
 * @typedef {object} AnnouncementBuildingsTable
 * @property {string} announcementId
 * @property {string} buildingId
 * @property {Date} publishedAt
 * @property {string} shownUntil
 * @property {import('#domain/schemas/building/news.js').Headline} headline
 *
 * @typedef {object} AnnouncementFilesTable
 * @property {Generated<string>} id
 * @property {string} fileKey
 * @property {string} fileName
 * @property {string} contentType
 * @property {number} sizeBytes
 * @property {Date} uploadedAt
 *
 * @typedef {object} Tables
 * @property {AnnouncementsTable} announcements
 * @property {AnnouncementBuildingsTable} announcementBuildings
 * @property {AnnouncementFilesTable} announcementFiles
 * @property {{ buildingId: string, version: string, fileKey: string }} buildingPhotos
 */

export {};
