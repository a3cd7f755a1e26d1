/** @import { Generated } from 'kysely' */
/** @import { IncidentCategory, IncidentStatus, IncidentUrgency } from '#domain/incidents.js' */
/** @import { Role } from '#domain/schemas/users.js' */

/**
 * @typedef {object} IncidentsTable
 * @property {string} id
 * @property {string} holdingId
 * @property {string} buildingId
 * @property {string | null} userId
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
 * @property {{ userId: string, chatUserId: string }} chatUsers
 * @property {{ incidentId: string, holdingId: string, name: Generated<string>, roomId: string | null }} chatRooms
 * @property {{ incidentId: string, userId: string, role: Role, readUntil: Date | null }} chatMembers
 * @property {{ id: string, incidentId: string, authorId: string, authorRole: Role, body: string, sentAt: Date }} messages
 * @property {{ readUntil: Date }} chatSweep
 */

export {};
