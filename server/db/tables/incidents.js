/** @import { Generated } from 'kysely' */
/** @import { IncidentCategory, IncidentKind, IncidentStatus, IncidentUrgency } from '#domain/incidents.js' */
/** @import { Role } from '#domain/schemas/users.js' */

/**
 * @typedef {object} IncidentsTable
 * @property {string} id
 * @property {string | null} holdingId
 * @property {string} buildingId
 * @property {string | null} userId
 * @property {Generated<IncidentKind>} kind
 * @property {Generated<boolean>} isEnteredByStaff
 * @property {string | null} enteredBy
 * @property {string | null} reportedBy
 * @property {string | null} assigneeId
 * @property {string | null} title
 * @property {string | null} sharedIncidentId
 * @property {IncidentCategory} category
 * @property {IncidentUrgency} urgency
 * @property {string | null} description
 * @property {IncidentStatus} status
 * @property {Date} createdAt
 * @property {Date} updatedAt
 */

/**
 * @typedef {object} Tables
 * @property {IncidentsTable} incidents
 * @property {{ incidentId: string, id: string, position: number, fileKey: string, thumbnailFileKey: string }} incidentPhotos
 * @property {{ id: string, incidentId: string, body: string, createdAt: Date, correctedAt: Date | null }} incidentUpdates
 * @property {{ incidentId: string, userId: string, createdAt: Date }} incidentFollowers
 * @property {{ id: string, incidentId: string, authorId: string | null, body: string, createdAt: Date }} incidentNotes
 * @property {{ userId: string, chatUserId: string }} chatUsers
 * @property {{ incidentId: string, holdingId: string, name: Generated<string>, roomId: string | null }} chatRooms
 * @property {{ incidentId: string, userId: string, role: Role, readUntil: Date | null }} chatMembers
 * @property {{ id: string, incidentId: string, authorId: string, authorRole: Role, body: string, sentAt: Date }} messages
 * @property {{ readUntil: Date }} chatSweep
 */

export {};
