import { notify } from '#server/features/notifications/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { ParamsByKind } from '#server/features/notifications/index.js' */

/**
 * Tells the other side what someone did: the holding's other owners always, and staff when a co-owner did it.
 * @template {'incidentStatusChanged' | 'messageReceived'} Kind
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, holdingId: string }} incident
 * @param {{ kind: Kind, params: ParamsByKind[Kind], actor: { id: string, role: string } }} event
 */
export async function notifyOtherSide(trx, portal, incident, { kind, params, actor }) {
  const notice = { kind, params, exceptUserId: actor.id, targetId: incident.id };
  await notify(trx, portal, { ...notice, targetType: 'incident', to: { holdingIds: [incident.holdingId] } });
  if (actor.role !== 'staff') await notify(trx, portal, { ...notice, targetType: 'incident', to: { staff: true } });
}
