import { isUnshared } from '#server/features/buildings/index.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Removes the tenants that no other owner shares, and the user's own notes on the others.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string, soleHoldingIds: string[] }} account
 */
export async function erasePersonalData(trx, _portal, { userId, soleHoldingIds }) {
  await trx
    .deleteFrom('tenants')
    .where(isUnshared({ userId, soleHoldingIds }, { table: 'tenants', authorColumn: 'createdBy' }))
    .execute();
  await trx.updateTable('tenants').set({ note: null, noteAuthorId: null }).where('noteAuthorId', '=', userId).execute();
}

/**
 * The tenants of the lots that the user owns.
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const tenants = await db
    .selectFrom('holdingOwners')
    .innerJoin('holdings', 'holdings.id', 'holdingOwners.holdingId')
    .innerJoin('tenants', 'tenants.holdingId', 'holdings.id')
    .select(['tenants.id', 'lotId', 'firstName', 'lastName', 'phone', 'email', 'leaseStart', 'leaseEnd', 'note'])
    .where('holdingOwners.userId', '=', userId)
    .orderBy('leaseStart')
    .execute();
  return { tenants };
}
