import { PENDING_STATUSES } from '#domain/incidents.js';
import { ApiError } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { lockShared, requireShared } from './queries.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Shared } from './queries.js' */

/** @param {Pick<Shared, 'status'>} shared */
export function assertUnderWay({ status }) {
  if (!PENDING_STATUSES.includes(status)) throw new ApiError(409, 'incident_over', `The incident is ${status}.`);
}

/** Who said "Moi aussi", once for each lot that they have in the building. @param {Db} db @param {Shared} shared */
const selectJoiners = (db, { id, buildingId }) =>
  db
    .selectFrom('incidentFollowers')
    .innerJoin('holdingOwners', 'holdingOwners.userId', 'incidentFollowers.userId')
    .innerJoin('holdings', 'holdings.id', 'holdingOwners.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .where('incidentId', '=', id)
    .where('lots.buildingId', '=', buildingId);

/**
 * Who follows a shared incident: those who said "Moi aussi", and the owners of each attached incident. Both go through
 * today's holdings, so a seller drops out by that alone.
 * @param {Db} db
 * @param {Shared} shared
 */
export const findFollowers = (db, shared) =>
  selectJoiners(db, shared)
    .select(['holdingOwners.userId', 'holdingOwners.holdingId'])
    .union(
      db
        .selectFrom('incidents')
        .innerJoin('holdingOwners', 'holdingOwners.holdingId', 'incidents.holdingId')
        .select(['holdingOwners.userId', 'holdingOwners.holdingId'])
        .where('sharedIncidentId', '=', shared.id),
    )
    .execute();

/** For staff: who said "Moi aussi", with their first lot. @param {Db} db @param {Shared} shared @param {{ cursor?: string, limit?: number }} page */
export function listJoiners(db, shared, page) {
  const joiners = selectJoiners(db, shared)
    .innerJoin('users', 'users.id', 'incidentFollowers.userId')
    .distinctOn('users.id')
    .select(['users.id', 'users.displayName as name', 'lots.number as lotNumber'])
    .orderBy('users.id')
    .orderBy('lots.position');
  return paginate(db.selectFrom(joiners.as('joiners')).selectAll(), page, { by: ['name', 'id'] });
}

/** @param {Db} trx @param {Portal} portal @param {Viewer} user @param {string} id */
export async function follow(trx, portal, user, id) {
  const shared = await lockShared(trx, user, id);
  if (!shared.isFollowing) assertUnderWay(shared);
  await trx
    .insertInto('incidentFollowers')
    .values({ incidentId: id, userId: user.id, createdAt: portal.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return requireShared(trx, user, id);
}

/** @param {Db} trx @param {Viewer} user @param {string} id */
export async function unfollow(trx, user, id) {
  await trx.deleteFrom('incidentFollowers').where('incidentId', '=', id).where('userId', '=', user.id).execute();
  return requireShared(trx, user, id);
}
