/** @import { Rules } from './validation.js' */

export const INCIDENT_CATEGORIES = /** @type {const} */ ([
  'leak',
  'electrical',
  'lift',
  'access',
  'common_areas',
  'other',
]);
export const INCIDENT_KINDS = /** @type {const} */ (['incident', 'question']);
export const INCIDENT_URGENCIES = /** @type {const} */ (['normal', 'urgent']);
export const INCIDENT_STATUSES = /** @type {const} */ (['open', 'acknowledged', 'in_progress', 'resolved', 'closed']);

/**
 * @typedef {(typeof INCIDENT_CATEGORIES)[number]} IncidentCategory
 * @typedef {(typeof INCIDENT_KINDS)[number]} IncidentKind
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
export const MAX_UPDATE_LENGTH = 1000;
export const MAX_UPDATES = 50;
const MAX_NOTE_LENGTH = 2000;
export const MAX_ATTACHED_AT_ONCE = 200;
/** How long owners still find a shared incident in the list once it is resolved. */
export const DAYS_LISTED_AFTER_RESOLVING = 7;

/** A question has no category to choose, and is never urgent. */
export const QUESTION = /** @type {const} */ ({ category: 'other', urgency: 'normal' });

/** The key of an incident's name among the categories' names. @param {{ kind?: IncidentKind, category: IncidentCategory }} incident */
export const subjectOf = ({ kind, category }) => (kind === 'question' ? kind : category);

/**
 * Whether staff can share an incident, or attach it to a shared one.
 * @param {{ kind: IncidentKind, status: IncidentStatus, title: string | null, sharedIncidentId: string | null }} incident
 */
export const isShareable = ({ kind, status, title, sharedIncidentId }) =>
  kind === 'incident' && PENDING_STATUSES.includes(status) && title === null && sharedIncidentId === null;

/**
 * Staff correct what they typed, never an owner's words, and do not bring back what was erased.
 * @param {{ isEnteredByStaff: boolean, description: string | null }} incident
 */
export const isCorrectable = ({ isEnteredByStaff, description }) => isEnteredByStaff && description !== null;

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
const reportRules = {
  category: { presence: true, inclusion: INCIDENT_CATEGORIES },
  urgency: { presence: true, inclusion: INCIDENT_URGENCIES },
  description: { presence: true, length: { minimum: 10, maximum: MAX_DESCRIPTION_LENGTH } },
};

/** @type {Rules} */
export const incidentRules = { lotId: { presence: true }, ...reportRules };

/** @type {Rules} */
export const entryRules = { ...reportRules, reportedBy: { length: { maximum: 200 } } };

/** Staff name a lot, or a building for its common parts. @type {Rules} */
export const enteredIncidentRules = {
  ...entryRules,
  buildingId: { custom: { test: (buildingId, { lotId }) => !buildingId && !lotId && 'required' } },
};

/** @type {Rules} */
export const sharingRules = { title: { presence: true, length: { maximum: 100 } } };

/** @type {Rules} */
export const updateRules = { body: { presence: true, length: { maximum: MAX_UPDATE_LENGTH } } };

/** @type {Rules} */
export const noteRules = { body: { presence: true, length: { maximum: MAX_NOTE_LENGTH } } };
