/** Each kind of notice, with the Profile toggle that silences it; `null` is always sent, as is an urgent incident to staff. */
export const NOTIFICATION_CATEGORY_BY_KIND = /** @type {const} */ ({
  callIssued: 'payments',
  callReminder: 'payments',
  callWithdrawn: 'payments',
  callCorrected: 'payments',
  accountCredited: 'payments',
  paymentReceived: 'payments',
  paymentReversed: 'payments',
  debitRejected: 'payments',
  paymentFlagged: 'payments',
  meetingPublished: 'meetings',
  meetingChanged: 'meetings',
  meetingCancelled: 'meetings',
  meetingReminder: 'meetings',
  requestSubmitted: 'requests',
  requestStatusChanged: 'requests',
  requestWithdrawn: 'requests',
  documentPublished: 'requests',
  documentsPublished: 'requests',
  documentChanged: 'requests',
  documentWithdrawn: 'requests',
  incidentReported: 'incidents',
  incidentStatusChanged: 'incidents',
  messageReceived: 'incidents',
  urgentIncidentReported: 'incidents',
  incidentAssigned: null,
  incidentAttached: 'incidents',
  sharedIncidentChanged: 'incidents',
  sharedIncidentUpdated: 'incidents',
  sharedIncidentWithdrawn: 'incidents',
  announcementPublished: 'news',
  announcementCorrected: 'news',
  announcementWithdrawn: 'news',
  councilSeated: null,
  councilSeatChanged: null,
  councilSeatEnded: null,
  councilSeatRemoved: null,
  lotsGained: null,
  lotsLost: null,
  payeeChanged: null,
  cardsStopped: null,
  cardsResumed: null,
  deletionRequested: null,
  deletionReminder: null,
});

/** @typedef {keyof typeof NOTIFICATION_CATEGORY_BY_KIND} NotificationKind */

export const NOTIFICATION_KINDS = /** @type {NotificationKind[]} */ (Object.keys(NOTIFICATION_CATEGORY_BY_KIND));

export const TARGET_TYPES = /** @type {const} */ ([
  'call',
  'callGroup',
  'balance',
  'payment',
  'meeting',
  'documentRequest',
  'document',
  'documentGroup',
  'documentList',
  'requestList',
  'announcement',
  'newsList',
  'lotList',
  'incident',
  'incidentList',
  'sharedIncident',
  'building',
  'deletionRequest',
]);

/** @typedef {(typeof TARGET_TYPES)[number]} TargetType */

/** Counting stops here, so that a neglected inbox costs no more than a tidy one. */
export const UNREAD_COUNT_LIMIT = 100;

/** The Android channel that the app creates and the server names in every push. */
export const PUSH_CHANNEL_ID = 'notices';
