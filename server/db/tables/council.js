/** @import { Generated } from 'kysely' */

/**
 * @typedef {object} CouncilSeatsTable
 * @property {string} id
 * @property {string} buildingId
 * @property {string} userId
 * @property {string} startsOn
 * @property {string} endsOn
 * @property {boolean} isChair
 * @property {'staff' | 'lastLot' | null} cutShortBy
 * @property {Generated<string[]>} soldHoldingIds
 */

/** @typedef {{ councilSeats: CouncilSeatsTable }} Tables */

export {};
