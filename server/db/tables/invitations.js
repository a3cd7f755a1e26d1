/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} InvitationsTable
 * @property {Generated<string>} id
 * @property {string} email
 * @property {import('#domain/schemas/users.js').Role} role
 * @property {Generated<import('#domain/schemas/invitations.js').InvitationStatus>} status
 * @property {string | null} linkToken
 * @property {Date | null} linkExpiresAt
 * @property {import('#domain/schemas/invitations.js').Invitation['mailProblem']} mailProblem
 * @property {string | null} createdBy
 * @property {Date} createdAt
 * @property {string | null} acceptedBy
 * @property {Date | null} acceptedAt
 */

/**
 * @typedef {object} Tables
 * @property {InvitationsTable} invitations
 * @property {{ invitationId: string, holdingId: string }} invitationHoldings
 * @property {{ emailHash: string }} erasedAddresses
 */

export {};
