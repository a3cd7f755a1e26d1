import { randomUUID } from 'node:crypto';
import { incidentRules, nextStatuses } from '#domain/incidents.js';
import { requireHolding } from '#server/features/buildings/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requestReadOnlySync, requestRoom } from './chat/rooms.js';
import { notifyOtherSide } from './notices.js';
import { lockIncident, requireIncident } from './queries.js';

/** @import { IncidentChanges, NewIncident } from '#domain/schemas/incidents.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Needs the database alone: the chat room and the pushes follow from the job queue.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {NewIncident} report
 */
export function fileIncident(portal, user, report) {
  assertValid(report, incidentRules);
  const { id = randomUUID(), lotId, category, urgency, description } = report;

  return portal.db.transaction().execute(async (trx) => {
    const read = () => requireIncident(trx, user, id);
    const creation = { id, userId: user.id, content: { lotId, category, urgency, description }, read };
    if (await isAlreadyCreated(trx, { table: 'incidents', creatorColumn: 'userId', ...creation })) return read();
    const { holdingId, buildingId } = await requireHolding(trx, user, lotId);
    const now = portal.now();
    await trx
      .insertInto('incidents')
      .values({
        id,
        holdingId,
        buildingId,
        userId: user.id,
        category,
        urgency,
        description,
        status: 'open',
        createdAt: now,
        updatedAt: now,
      })
      .execute();
    const incident = await requireIncident(trx, user, id);
    await requestRoom(trx, portal, incident);
    const kind = urgency === 'urgent' ? 'urgentIncidentReported' : 'incidentReported';
    await notifyOtherSide(trx, portal, incident, { kind, actor: user });
    return incident;
  });
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 * @param {IncidentChanges} move
 */
export function moveIncident(portal, user, id, { status, seen }) {
  return portal.db.transaction().execute(async (trx) => {
    const incident = await lockIncident(trx, user, id);
    // A second tap, or a retry after a lost reply.
    if (incident.status === status && (user.role === 'staff' || status === 'closed')) return incident;
    assertAsSeen(incident, seen, { code: 'incident_moved' });
    if (!nextStatuses(incident, user).includes(status)) {
      const rule = user.role === 'staff' ? '' : ' A co-owner can only close their own resolved incident.';
      throw new ApiError(409, 'incident_move_refused', `Cannot go from ${incident.status} to ${status}.${rule}`);
    }
    const changes = { status, updatedAt: portal.now() };
    await trx.updateTable('incidents').set(changes).where('id', '=', id).execute();
    if ([incident.status, status].includes('closed')) await requestReadOnlySync(trx, portal, id);
    await notifyOtherSide(trx, portal, incident, { kind: 'incidentStatusChanged', details: { status }, actor: user });
    return requireIncident(trx, user, id);
  });
}
