import { lockColleagues, staffInChargeOf } from '#server/features/buildings/index.js';
import { describeIncident } from '#server/features/incidents/notices.js';
import { lockIncident, requireIncident } from '#server/features/incidents/queries.js';
import { notify } from '#server/features/notifications/index.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { Assignment } from '#domain/schemas/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Gives an incident to a colleague, or with null back to its building's managers.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ id: string } & Assignment} assignment
 */
export async function assign(trx, portal, user, { id, seen, ...given }) {
  const assigneeId = given.assigneeId && given.assigneeId.toLowerCase();
  if (assigneeId) await lockColleagues(trx, [assigneeId]);
  const incident = await lockIncident(trx, user, id);
  if (incident.assigneeId === assigneeId) return incident;
  assertAsSeen(incident, seen);
  await trx.updateTable('incidents').set({ assigneeId }).where('id', '=', id).execute();

  /** @param {string} userId @param {'withdrawn'} [status] */
  const tell = (userId, status) =>
    notify(trx, portal, {
      kind: 'incidentAssigned',
      to: staffInChargeOf(portal, incident.buildingId, userId),
      exceptUserId: user.id,
      targetType: 'incident',
      targetId: id,
      params: { ...describeIncident(incident), status },
    });
  if (incident.assigneeId) await tell(incident.assigneeId, 'withdrawn');
  if (assigneeId) await tell(assigneeId);
  return requireIncident(trx, user, id);
}

/** For someone who leaves the staff: their incidents return to their buildings' managers. @param {Db} trx @param {string} userId */
export async function releaseIncidentsOf(trx, userId) {
  await trx.updateTable('incidents').set({ assigneeId: null }).where('assigneeId', '=', userId).execute();
}
