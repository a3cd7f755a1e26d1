import { parisDateOf } from '#domain/dates.js';
import { dutiesOn, releaseBuildingsOf } from '#server/features/buildings/index.js';
import { releaseIncidentsOf, revokeChatTokens, syncRoomMembers } from '#server/features/incidents/index.js';
import { removeStaffNotices } from '#server/features/notifications/index.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { revokeStaffInvitationsFrom } from './invitations/revoke.js';
import { endSessions, markSessionsEnded } from './signIn/sessions.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Db} db */
const selectStaff = (db) => db.selectFrom('users').select(['id', 'email', 'displayName']).where('role', '=', 'staff');

/**
 * @param {Portal} portal
 * @param {{ cursor?: string, limit?: number }} page
 */
export const listStaff = ({ db, now }, page) =>
  paginate(selectStaff(db).select(dutiesOn(parisDateOf(now()))), page, { by: ['displayName', 'id'] });

/**
 * Takes the staff role away. The account stays, as a co-owner's with no lots, because money records name who made them.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} userId
 * @returns {Promise<boolean>} False if they were not staff.
 */
export async function dismiss(trx, portal, userId) {
  // Locked, or two people who remove each other would both succeed.
  const staff = await selectStaff(trx).orderBy('id').forNoKeyUpdate().execute();
  if (!staff.some(({ id }) => id === userId.toLowerCase())) return false;
  if (staff.length === 1) throw new ApiError(409, 'last_staff', 'The last staff member cannot be removed.');

  await trx.updateTable('users').set({ role: 'coowner' }).where('id', '=', userId).execute();
  await markSessionsEnded(trx, userId, { reason: 'removed', now: portal.now() });
  await endSessions(trx, { userId });
  await revokeStaffInvitationsFrom(trx, userId);
  await removeStaffNotices(trx, userId);
  await releaseBuildingsOf(trx, userId);
  await releaseIncidentsOf(trx, userId);
  await syncRoomMembers(trx, portal, { userId });
  await revokeChatTokens(trx, portal, userId);
  return true;
}

/**
 * @param {Portal} portal
 * @param {string} userId
 */
export async function removeStaff(portal, userId) {
  const wasStaff = await portal.db.transaction().execute((trx) => dismiss(trx, portal, userId));
  if (!wasStaff) throw notFound('staff member');
}
