import { openPage } from '../utils/navigation';

/** @import { Role } from '../../domain/schemas/accounts' */

/** @typedef {(id: string) => Parameters<typeof openPage>} Link */

/** @type {Record<string, Link>} */
const sharedLinks = {
  meeting: (meetingId) => ['Meeting', { meetingId }],
  incident: (incidentId) => ['Incident', { incidentId }],
};

/** @type {Record<Role, Record<string, Link | undefined>>} */
const LINKS = {
  coowner: {
    ...sharedLinks,
    call: (callId) => ['Payments', { callId }],
    document: (documentId) => ['Documents', { documentId }],
    documentRequest: (requestId) => ['DocumentRequests', { requestId }],
  },
  staff: {
    ...sharedLinks,
    building: (buildingId) => ['StaffBuilding', { buildingId }],
    deletionRequest: () => ['StaffDeletions'],
    documentRequest: (requestId) => ['StaffRequests', { requestId }],
    payment: () => ['StaffPayments'],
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
