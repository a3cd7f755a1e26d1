import { PENDING_STATUSES } from '#domain/incidents.js';
import { anyOf } from '#server/db/anyOf.js';
import { notify } from '#server/features/notifications/index.js';
import { findFollowers } from './followers.js';

/** @import { IncidentStatus } from '#domain/incidents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Shared } from './queries.js' */

/** The pending statuses that come before this one. @param {IncidentStatus} status */
export const statusesBefore = (status) => PENDING_STATUSES.slice(0, PENDING_STATUSES.indexOf(status));

/**
 * What a shared incident's move does to those attached to it. It never closes them, so that their owners can still say
 * that it is not over, and never reopens one that was closed.
 * @param {IncidentStatus} before
 * @param {IncidentStatus} after
 * @returns {{ from: readonly IncidentStatus[], to: IncidentStatus, news: string } | undefined}
 */
function effectOf(before, after) {
  const [wasPending, isPending] = [before, after].map((status) => PENDING_STATUSES.includes(status));
  if (!isPending) return wasPending ? { from: PENDING_STATUSES, to: 'resolved', news: 'resolved' } : undefined;
  if (wasPending) return { from: statusesBefore(after), to: after, news: after };
  return { from: [...statusesBefore(after), 'resolved'], to: after, news: 'reopened' };
}

/**
 * Moves a locked shared incident and those attached to it, and tells nobody.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Shared} shared
 * @param {IncidentStatus} status
 */
export async function setSharedStatus(trx, portal, shared, status) {
  const updatedAt = portal.now();
  await trx.updateTable('incidents').set({ status, updatedAt }).where('id', '=', shared.id).execute();
  const effect = effectOf(shared.status, status);
  if (!effect) return undefined;
  const attached = await trx
    .selectFrom('incidents')
    .select('id')
    .where('sharedIncidentId', '=', shared.id)
    .where('status', 'in', effect.from)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await trx
    .updateTable('incidents')
    .set({ status: effect.to, updatedAt })
    .where('id', '=', anyOf(attached.map(({ id }) => id)))
    .execute();
  return effect.news;
}

/** @param {Db} trx @param {Portal} portal @param {Shared} shared @param {IncidentStatus} status */
export async function moveShared(trx, portal, shared, status) {
  const news = await setSharedStatus(trx, portal, shared, status);
  if (!news) return;
  await notify(trx, portal, {
    kind: 'sharedIncidentChanged',
    to: { people: await findFollowers(trx, shared) },
    targetType: 'sharedIncident',
    targetId: shared.id,
    params: { buildingName: shared.buildingName, title: shared.title, status: news },
  });
}
