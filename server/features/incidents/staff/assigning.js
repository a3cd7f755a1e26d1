import { describeIncident } from '#server/features/incidents/notices.js';
import { lockIncident, requireIncident } from '#server/features/incidents/queries.js';
import { notify } from '#server/features/notifications/index.js';
import { ApiError } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { Assignment } from '#domain/schemas/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** Keeps their removal waiting until the commit. @param {Db} trx @param {string} userId */
const lockColleague = (trx, userId) =>
  trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('role', '=', 'staff')
    .forShare()
    .executeTakeFirstOrThrow(() => new ApiError(409, 'not_a_colleague', 'This person is not on the staff.'));

/**
 * Gives an incident to a colleague, or with null back to everyone.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ id: string } & Assignment} assignment
 */
export async function assign(trx, portal, user, { id, seen, ...given }) {
  const assigneeId = given.assigneeId && (await lockColleague(trx, given.assigneeId)).id;
  const incident = await lockIncident(trx, user, id);
  if (incident.assigneeId === assigneeId) return incident;
  assertAsSeen(incident, seen);
  await trx.updateTable('incidents').set({ assigneeId }).where('id', '=', id).execute();

  /** @param {string} userId @param {'withdrawn'} [status] */
  const tell = (userId, status) =>
    notify(trx, portal, {
      kind: 'incidentAssigned',
      to: { userIds: [userId] },
      exceptUserId: user.id,
      targetType: 'incident',
      targetId: id,
      params: { ...describeIncident(incident), status },
    });
  if (incident.assigneeId) await tell(incident.assigneeId, 'withdrawn');
  if (assigneeId) await tell(assigneeId);
  return requireIncident(trx, user, id);
}

/** For someone who leaves the staff: their incidents return to everyone. @param {Db} trx @param {string} userId */
export async function releaseIncidentsOf(trx, userId) {
  await trx.updateTable('incidents').set({ assigneeId: null }).where('assigneeId', '=', userId).execute();
}
