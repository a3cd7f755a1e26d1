/**
 * What each kind of notice needs for its text. Values are raw (cents, ISO dates, codes): they are
 * formatted when read, in the reader's language of the day. None may hold a person's name.
 *
 * @typedef {{ buildingName: string, startsAt: Date | string }} MeetingParams
 * @typedef {{ buildingName: string, lotNumber: string }} Place
 * @typedef {{ buildingName: string, lotNumber: string | null, category: string }} ReportParams
 * @typedef {{ buildingName: string, title: string, status?: string }} SharedIncidentParams
 * @typedef {{ title: string, startsOn: string | null, endsOn: string | null, buildingName?: string }} NewsParams
 * @typedef {{ buildingName: string, startsOn: string, endsOn: string, status?: 'chair' }} SeatParams
 * @typedef {Place & { type: string }} RequestParams
 *
 * @typedef {object} ParamsByKind
 * @property {{ label: string, dueDate: string, status?: 'debited' }} callIssued
 * @property {{ dueDate: string }} callReminder
 * @property {{ label: string, status?: 'credited' }} callWithdrawn
 * @property {{ label: string, dueDate: string }} callCorrected
 * @property {{ label: string, status?: 'cancelled' }} accountCredited
 * @property {{}} paymentReceived
 * @property {{ status?: 'restored' }} paymentReversed
 * @property {{ dueDate: string, rejection: string, status?: 'restored' }} debitRejected
 * @property {{ reason: string, amountCents: number, status?: 'placed', buildingName?: string, lotNumber?: string }} paymentFlagged
 * @property {MeetingParams} meetingPublished
 * @property {MeetingParams & { formerStartsAt?: Date, status?: 'postponed' | 'advanced' | null }} meetingChanged
 * @property {MeetingParams} meetingCancelled
 * @property {MeetingParams} meetingReminder
 * @property {RequestParams} requestSubmitted
 * @property {RequestParams} requestWithdrawn
 * @property {RequestParams & { status: string }} requestStatusChanged
 * @property {{}} documentPublished Each person has their own: `buildingName`, and `title` or the status `council`.
 * @property {{}} documentsPublished Each person has their own `count`.
 * @property {{ status: 'moved' | 'replaced', buildingName: string, publishedAt: Date }} documentChanged
 * @property {{}} documentWithdrawn Each person has their own: `type`, `buildingName` and `publishedAt`, or a `count`
 *   with the status `several`.
 * @property {ReportParams & { status?: 'entered' | 'corrected' }} incidentReported
 * @property {ReportParams} urgentIncidentReported
 * @property {ReportParams & { status: string }} incidentStatusChanged
 * @property {ReportParams & { excerpt: string, sentAt: Date, status?: 'reopened' }} messageReceived
 * @property {ReportParams & { status?: 'withdrawn' }} incidentAssigned
 * @property {SharedIncidentParams | (ReportParams & { status: 'withdrawn' })} incidentAttached
 * @property {SharedIncidentParams} sharedIncidentChanged
 * @property {SharedIncidentParams & ({ excerpt: string } | { publishedAt: Date })} sharedIncidentUpdated
 * @property {{ buildingName: string, category: string }} sharedIncidentWithdrawn
 * @property {Place & { count: number, status?: 'saleCancelled' }} lotsGained
 * @property {Place & { count: number, status?: 'saleCancelled' }} lotsLost
 * @property {NewsParams & { summary: string }} announcementPublished
 * @property {NewsParams & { summary: string }} announcementCorrected
 * @property {NewsParams} announcementWithdrawn
 * @property {SeatParams} councilSeated
 * @property {SeatParams} councilSeatChanged
 * @property {SeatParams} councilSeatEnded
 * @property {SeatParams} councilSeatRemoved
 * @property {{ buildingName: string }} payeeChanged
 * @property {{ buildingName: string }} cardsStopped
 * @property {{ buildingName: string }} cardsResumed
 * @property {{ dueDate: string }} deletionRequested
 * @property {{ dueDate: string }} deletionReminder
 */

export {};
