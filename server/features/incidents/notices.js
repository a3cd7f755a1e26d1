import { notify } from '#server/features/notifications/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @typedef {{ kind: 'incidentReported' | 'urgentIncidentReported', details?: undefined }
 *   | { kind: 'incidentStatusChanged', details: { status: string } }
 *   | { kind: 'messageReceived', details: { excerpt: string, sentAt: Date, status?: 'reopened' } }} IncidentEvent
 */

/**
 * Tells the other side what someone did: the holding's other owners always, and staff when a co-owner did it.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, holdingId: string, category: string, buildingName: string, lotNumber: string }} incident
 * @param {IncidentEvent & { actor: { id: string, role: string } }} event
 */
export async function notifyOtherSide(trx, portal, incident, { kind, details, actor }) {
  const { id, holdingId, category, buildingName, lotNumber } = incident;
  const senderId = actor.role === 'staff' ? null : actor.id;
  const params = { category, buildingName, lotNumber, ...details };
  const notice = { kind, params, exceptUserId: actor.id, senderId, targetId: id };
  await notify(trx, portal, { ...notice, targetType: 'incident', to: { holdingIds: [holdingId] } });
  if (senderId) await notify(trx, portal, { ...notice, targetType: 'incident', to: { staff: true } });
}
