/**
 * What each kind of notice needs for its text. Values are raw (cents, ISO dates, codes): they are
 * formatted when read, in the reader's language of the day. None may hold a person's name.
 *
 * @typedef {{ buildingName: string, startsAt: Date | string }} MeetingParams
 * @typedef {{ category: string, buildingName: string, lotNumber: string }} ReportParams
 *
 * @typedef {object} ParamsByKind
 * @property {{ label: string, dueDate: string }} callIssued
 * @property {{ dueDate: string }} callReminder
 * @property {{ label: string }} callWithdrawn
 * @property {Record<string, never>} paymentReversed
 * @property {{ reason: string, amountCents: number, status?: 'placed', buildingName?: string, lotNumber?: string }} paymentFlagged
 * @property {MeetingParams} meetingPublished
 * @property {MeetingParams} meetingChanged
 * @property {MeetingParams} meetingCancelled
 * @property {MeetingParams} meetingReminder
 * @property {{ type: string, buildingName: string, lotNumber: string }} requestSubmitted
 * @property {{ type: string, status: string }} requestStatusChanged
 * @property {{ title: string }} documentPublished
 * @property {ReportParams} incidentReported
 * @property {ReportParams} urgentIncidentReported
 * @property {{ category: string, status: string }} incidentStatusChanged
 * @property {{ category: string, excerpt: string }} messageReceived
 * @property {{ buildingName: string }} payeeChanged
 * @property {{ dueDate: string }} deletionRequested
 * @property {{ dueDate: string }} deletionReminder
 */

export {};
