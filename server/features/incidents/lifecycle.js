import { randomUUID } from 'node:crypto';
import { enteredIncidentRules, incidentRules, nextStatuses, QUESTION } from '#domain/incidents.js';
import { assertNotArchived, requireHolding } from '#server/features/buildings/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requestReadOnlySync, requestRoom } from './chat/rooms.js';
import { announceIncident, notifyOtherSide } from './notices.js';
import { lockIncident, requireIncident } from './queries.js';
import { moveShared } from './shared/statuses.js';

/** @import { IncidentChanges, NewIncident } from '#domain/schemas/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} trx
 * @param {SignedInUser} user
 * @param {NewIncident} report
 * @returns {Promise<{ holdingId: string | null, buildingId: string }>}
 */
async function findPlace(trx, user, { lotId, buildingId = '' }) {
  if (lotId) {
    const holding = await requireHolding(trx, user, lotId);
    return { holdingId: holding.holdingId, buildingId: holding.buildingId };
  }
  await trx
    .selectFrom('buildings')
    .select('id')
    .where('id', '=', buildingId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => notFound('building'));
  return { holdingId: null, buildingId };
}

/**
 * Needs the database alone: the chat room and the pushes follow from the job queue.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {NewIncident} given
 */
export function fileIncident(portal, user, given) {
  const isStaff = user.role === 'staff';
  const isQuestion = given.kind === 'question';
  const report = isQuestion ? { ...given, ...QUESTION } : given;
  assertValid(report, isStaff ? enteredIncidentRules : incidentRules);
  const { id = randomUUID(), lotId, category, urgency, description } = /** @type {Required<NewIncident>} */ (report);
  const facts = { category, urgency, description, kind: isQuestion ? given.kind : undefined };
  const reportedBy = (isStaff && report.reportedBy?.trim()) || null;
  const author = isStaff ? { isEnteredByStaff: true, enteredBy: user.id, reportedBy } : { userId: user.id };

  return portal.db.transaction().execute(async (trx) => {
    const read = () => requireIncident(trx, user, id);
    const content = { ...facts, lotId, buildingId: lotId ? null : report.buildingId, reportedBy };
    const creation = { id, userId: user.id, content, read };
    if (await isAlreadyCreated(trx, { table: 'incidents', creatorColumn: 'userId', ...creation })) return read();
    const { holdingId, buildingId } = await findPlace(trx, user, report);
    if (isStaff) await assertNotArchived(trx, [buildingId]);
    const now = portal.now();
    await trx
      .insertInto('incidents')
      .values({ id, holdingId, buildingId, ...author, ...facts, status: 'open', createdAt: now, updatedAt: now })
      .execute();
    const incident = await read();
    if (holdingId) await requestRoom(trx, portal, { id, holdingId });
    await announceIncident(trx, portal, incident, user);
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
    if (incident.title !== null) {
      await moveShared(trx, portal, { ...incident, title: incident.title }, status);
      return requireIncident(trx, user, id);
    }
    const changes = { status, updatedAt: portal.now() };
    await trx.updateTable('incidents').set(changes).where('id', '=', id).execute();
    if ([incident.status, status].includes('closed')) await requestReadOnlySync(trx, portal, id);
    await notifyOtherSide(trx, portal, incident, { kind: 'incidentStatusChanged', details: { status }, actor: user });
    return requireIncident(trx, user, id);
  });
}
