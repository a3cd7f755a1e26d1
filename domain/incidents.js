/** @import { Rules } from './validation.js' */

export const INCIDENT_CATEGORIES = /** @type {const} */ ([
  'leak',
  'electrical',
  'lift',
  'access',
  'common_areas',
  'other',
]);
export const INCIDENT_URGENCIES = /** @type {const} */ (['normal', 'urgent']);
export const INCIDENT_STATUSES = /** @type {const} */ (['open', 'acknowledged', 'in_progress', 'resolved', 'closed']);

/**
 * @typedef {(typeof INCIDENT_CATEGORIES)[number]} IncidentCategory
 * @typedef {(typeof INCIDENT_URGENCIES)[number]} IncidentUrgency
 * @typedef {(typeof INCIDENT_STATUSES)[number]} IncidentStatus
 */

/** The firm still has something to do. @type {readonly IncidentStatus[]} */
export const PENDING_STATUSES = ['open', 'acknowledged', 'in_progress'];

export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_PHOTOS = 3;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** The longest side of a stored photo. The app shrinks to it before sending. */
export const PHOTO_SIDE_PIXELS = 2048;
export const PHOTO_QUALITY = 0.7;
/** Rocket.Chat's own limit, in UTF-16 units. */
export const MAX_MESSAGE_LENGTH = 5000;

/**
 * Where staff can move an incident, the usual next step first.
 * @type {Record<IncidentStatus, readonly IncidentStatus[]>}
 */
const STAFF_MOVES = {
  open: ['acknowledged', 'in_progress', 'resolved', 'closed'],
  acknowledged: ['in_progress', 'resolved', 'closed'],
  in_progress: ['resolved', 'closed'],
  resolved: ['closed', 'in_progress'],
  closed: ['in_progress'],
};

/**
 * The statuses to which this user can move an incident. A co-owner can only close one that they filed, once resolved.
 * @param {{ status: IncidentStatus, userId: string | null }} incident
 * @param {{ id: string, role: string }} user
 * @returns {readonly IncidentStatus[]}
 */
export function nextStatuses({ status, userId }, user) {
  if (user.role === 'staff') return STAFF_MOVES[status];
  return status === 'resolved' && userId === user.id ? ['closed'] : [];
}

/** @type {Rules} */
export const incidentRules = {
  lotId: { presence: true },
  category: { presence: true, inclusion: INCIDENT_CATEGORIES },
  urgency: { presence: true, inclusion: INCIDENT_URGENCIES },
  description: { presence: true, length: { minimum: 10, maximum: MAX_DESCRIPTION_LENGTH } },
};
