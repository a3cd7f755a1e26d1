import { lockLot, removeMember } from '#server/features/buildings/index.js';
import { syncRoomMembers } from '#server/features/incidents/index.js';
import { notFound } from '#server/http/errors.js';
import { revokeWayBack } from './invitations/revoke.js';

/** @import { Portal } from '#server/portal.js' */

/**
 * Takes a lot away from one account. The holding, its calls and its other owners stay.
 * @param {Portal} portal
 * @param {string} lotId
 * @param {string} userId
 */
export async function unlinkOwner(portal, lotId, userId) {
  await portal.db.transaction().execute(async (trx) => {
    const holding = await lockLot(trx, lotId);
    const { numDeletedRows } = await trx
      .deleteFrom('holdingOwners')
      .where('holdingId', '=', holding.id)
      .where('userId', '=', userId)
      .executeTakeFirst();
    if (!numDeletedRows) throw notFound('owner of this lot');
    await revokeWayBack(trx, { userId, holdingId: holding.id });
    await removeMember(trx, { ownerAccountId: holding.ownerAccountId, userId });
    await syncRoomMembers(trx, portal, { holdingIds: [holding.id] });
  });
}
