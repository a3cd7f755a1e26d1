/** @import { RequestStatus } from '#domain/documents.js' */
/** @import { DocumentKind } from '#domain/schemas/documents.js' */

/**
 * @typedef {object} DocumentsTable
 * @property {string} id
 * @property {string | null} buildingId
 * @property {import('#domain/filing/headings.js').Audience} audience
 * @property {import('#domain/filing/headings.js').Heading} heading
 * @property {string} datedOn
 * @property {string | null} expiresOn
 * @property {import('kysely').Generated<boolean>} isDraft
 * @property {string | null} publicationId
 * @property {import('kysely').Generated<number>} revision
 * @property {string | null} fileDigest
 * @property {string | null} holdingId
 * @property {string | null} meetingId
 * @property {string} title
 * @property {DocumentKind} kind
 * @property {string} fileKey
 * @property {string} fileName
 * @property {string} contentType
 * @property {number} sizeBytes
 * @property {Date} publishedAt
 * @property {string | null} publishedBy
 */

/**
 * @typedef {object} DocumentRequestsTable
 * @property {string} id
 * @property {string} holdingId
 * @property {string | null} userId
 * @property {DocumentKind} type
 * @property {string | null} note
 * @property {RequestStatus} status
 * @property {string | null} documentId
 * @property {string | null} staffMessage
 * @property {import('kysely').Generated<number>} revision
 * @property {Date} createdAt
 * @property {Date} updatedAt
 */

/**
 * @typedef {object} Tables
 * @property {DocumentsTable} documents
 * @property {DocumentRequestsTable} documentRequests
 * @property {{ buildingId: string, heading: string, reason: string }} headingExemptions
 */

export {};
