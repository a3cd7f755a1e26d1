import { isUnshared } from '#server/features/buildings/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Removes the requests that no other owner shares, and the user's own notes on the others. Delivered documents stay:
 * they are the lot's records.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string, soleHoldingIds: string[] }} account
 */
export async function erasePersonalData(trx, _portal, { userId, soleHoldingIds }) {
  await trx
    .deleteFrom('documentRequests')
    .where(isUnshared({ userId, soleHoldingIds }, { table: 'documentRequests', authorColumn: 'userId' }))
    .execute();
  await trx.updateTable('documentRequests').set({ note: null, userId: null }).where('userId', '=', userId).execute();
}

/**
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const documentRequests = await db
    .selectFrom('documentRequests')
    .innerJoin('holdings', 'holdings.id', 'documentRequests.holdingId')
    .select(['documentRequests.id', 'lotId', 'type', 'note', 'status', 'staffMessage', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return { documentRequests };
}
