/**
 * @typedef {object} AbsencesTable
 * @property {string} id
 * @property {string} userId
 * @property {string} startsOn
 * @property {string} endsOn
 * @property {string | null} standInId
 */

/** @typedef {{ buildingManagers: { buildingId: string, userId: string }, absences: AbsencesTable }} Tables */

export {};
