import { openPage } from '#src/utils/navigation';

/** @import { Role } from '#domain/schemas/users' */

/** @import { PageLink, PageName } from '#src/utils/pageParams' */

/** @typedef {(id: string) => { [Name in PageName]: PageLink<Name> }[PageName]} Link */

/** @type {Record<Role, Record<string, Link | undefined>>} */
const LINKS = {
  coowner: {
    announcement: (announcementId) => ['Announcement', { announcementId }],
    balance: () => ['Payments'],
    building: (buildingId) => ['Building', { buildingId }],
    call: (callId) => ['Payments', { callId }],
    callGroup: (groupId) => ['CallGroup', { groupId }],
    document: (documentId) => ['Document', { documentId }],
    documentGroup: (publicationId) => ['DocumentList', { publicationId }],
    documentList: () => ['Documents'],
    documentRequest: (requestId) => ['DocumentRequest', { requestId }],
    incident: (incidentId) => ['Incident', { incidentId }],
    incidentList: () => ['Assistance'],
    lotList: () => ['Home'],
    meeting: (meetingId) => ['Meeting', { meetingId }],
    newsList: () => ['Home'],
    payment: (paymentId) => ['Receipt', { paymentId }],
    sharedIncident: (incidentId) => ['SharedIncident', { incidentId }],
  },
  staff: {
    building: (buildingId) => ['StaffBuilding', { buildingId }],
    deletionRequest: () => ['StaffDeletions'],
    documentRequest: (requestId) => ['StaffRequest', { requestId }],
    incident: (incidentId) => ['Incident', { incidentId }],
    meeting: (meetingId) => ['StaffMeeting', { meetingId }],
    payment: () => ['StaffPayments'],
    requestList: () => ['StaffRequests'],
  },
};

/**
 * Opens what a notification is about. A target that this role or this version has no page for opens the list.
 * @param {Role} role
 * @param {{ targetType: string, targetId: string }} notification
 */
export function openNotificationTarget(role, { targetType, targetId }) {
  const [name, params] = LINKS[role][targetType]?.(targetId) ?? ['Notifications'];
  openPage(name, params);
}
