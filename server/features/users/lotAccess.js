import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { lockLot, lockOwnerAccount, removeMember, stopLettersTo } from '#server/features/buildings/index.js';
import { syncRoomMembers } from '#server/features/incidents/index.js';
import { notFound } from '#server/http/errors.js';
import { revokeWayBack } from './invitations/revoke.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Takes lots of one owner account from a user, and with them the account.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ userId: string, ownerAccountId: string, holdingIds: string[], staffId: string }} access
 */
async function takeAway(trx, portal, { userId, ownerAccountId, holdingIds, staffId }) {
  const taken = await trx
    .deleteFrom('holdingOwners')
    .where('holdingId', '=', anyOf(holdingIds))
    .where('userId', '=', userId)
    .returning('holdingId')
    .execute();
  await revokeWayBack(trx, { userId, holdingIds });
  const wasMember = await removeMember(trx, { ownerAccountId, userId });
  const emails = sql`array(
    select lower(email) from users where id = ${userId} union select email from invitations where accepted_by = ${userId})`;
  await stopLettersTo(trx, { accountIds: sql`array[${ownerAccountId}::uuid]`, emails, staffId, now: portal.now() });
  await syncRoomMembers(trx, portal, { holdingIds: taken.map(({ holdingId }) => holdingId) });
  return { hadLots: taken.length > 0, wasMember };
}

/**
 * Takes a lot away from one sign-in. The holding, its calls and its other owners stay.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} lotId
 * @param {string} userId
 */
export async function unlinkOwner(portal, staffId, lotId, userId) {
  await portal.db.transaction().execute(async (trx) => {
    const { id, ownerAccountId } = await lockLot(trx, lotId);
    const { hadLots } = await takeAway(trx, portal, { userId, ownerAccountId, holdingIds: [id], staffId });
    if (!hadLots) throw notFound('owner of this lot');
  });
}

/**
 * Takes a whole owner account away from one sign-in, even a seller's, which has no lot left.
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} ownerAccountId
 * @param {string} userId
 */
export async function unlinkFromAccount(portal, staffId, ownerAccountId, userId) {
  await portal.db.transaction().execute(async (trx) => {
    await lockOwnerAccount(trx, ownerAccountId);
    const holdings = await trx
      .selectFrom('holdings')
      .select('id')
      .where('ownerAccountId', '=', ownerAccountId)
      .execute();
    const holdingIds = holdings.map(({ id }) => id);
    const { hadLots, wasMember } = await takeAway(trx, portal, { userId, ownerAccountId, holdingIds, staffId });
    if (!hadLots && !wasMember) throw notFound('user of this owner account');
  });
}
