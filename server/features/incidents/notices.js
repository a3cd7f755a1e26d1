import { sql } from 'kysely';
import { subjectOf } from '#domain/incidents.js';
import { staffInChargeOf } from '#server/features/buildings/index.js';
import { notify } from '#server/features/notifications/index.js';
import { ASSIGNEE } from './summary.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Audience } from '#server/features/notifications/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { IncidentRecord } from './queries.js' */

/**
 * @typedef {Pick<IncidentRecord, 'id' | 'holdingId' | 'buildingId' | 'kind' | 'category' | 'buildingName' | 'lotNumber'>} Subject
 * @typedef {{ id: string, role: string }} Actor
 * @typedef {{ kind: 'incidentReported' | 'urgentIncidentReported', details?: { status: 'entered' | 'corrected' } }
 *   | { kind: 'incidentStatusChanged', details: { status: string } }
 *   | { kind: 'messageReceived', details: { excerpt: string, sentAt: Date, status?: 'reopened' } }} IncidentEvent
 */

/** What every notice about an incident says of it. @param {Subject} incident */
export const describeIncident = (incident) => ({
  category: subjectOf(incident),
  buildingName: incident.buildingName,
  lotNumber: incident.lotNumber,
});

/**
 * Those in whose queue it is. If it was given to someone who has turned these alerts off, its building's managers
 * hear instead: an owner's message must not wait on one person's setting.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Subject} incident
 * @param {boolean} isUrgent Nobody can turn that off.
 * @returns {Promise<Audience>}
 */
async function staffToAlert(trx, portal, incident, isUrgent) {
  const { assigneeId } = await trx
    .selectFrom('incidents')
    .select(ASSIGNEE.as('assigneeId'))
    .where('incidents.id', '=', incident.id)
    .executeTakeFirstOrThrow();
  const inCharge = staffInChargeOf(portal, incident.buildingId, assigneeId);
  if (!assigneeId || isUrgent) return inCharge;
  const listener = await trx
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'staff')
    .where(inCharge.staff)
    .where(sql`notif_prefs ->> 'incidents'`, 'is distinct from', 'false')
    .executeTakeFirst();
  return listener ? inCharge : staffInChargeOf(portal, incident.buildingId);
}

/**
 * Tells the other side what someone did: the holding's other owners always, and staff when a co-owner did it or when it
 * is an urgent report.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Subject} incident
 * @param {IncidentEvent & { actor: Actor }} event
 */
export async function notifyOtherSide(trx, portal, incident, { kind, details, actor }) {
  const { id, holdingId } = incident;
  const senderId = actor.role === 'staff' ? null : actor.id;
  const isUrgent = kind === 'urgentIncidentReported';
  const params = { ...describeIncident(incident), ...details };
  const notice = { kind, params, exceptUserId: actor.id, senderId, targetId: id };
  const tell = (/** @type {Audience} */ to) => notify(trx, portal, { ...notice, targetType: 'incident', to });
  if (holdingId) await tell({ holdingIds: [holdingId] });
  if (senderId || isUrgent) await tell(await staffToAlert(trx, portal, incident, isUrgent));
}

/** @param {Db} trx @param {Portal} portal @param {IncidentRecord} incident @param {Actor} actor */
export const announceIncident = (trx, portal, incident, actor) =>
  notifyOtherSide(trx, portal, incident, {
    kind: incident.urgency === 'urgent' ? 'urgentIncidentReported' : 'incidentReported',
    details: incident.isEnteredByStaff ? { status: 'entered' } : undefined,
    actor,
  });
