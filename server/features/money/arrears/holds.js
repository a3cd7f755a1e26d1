import { parisDateOf } from '#domain/dates.js';
import { lockOwnerAccount } from '#server/features/buildings/index.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { Db } from '#server/db/database.js' */

/** @param {Db} db @param {string} ownerAccountId */
export async function findHold(db, ownerAccountId) {
  const holds = db.selectFrom('chaseHolds').select(['reason', 'since']).where('ownerAccountId', '=', ownerAccountId);
  return { hold: (await holds.orderBy('since').orderBy('reason').executeTakeFirst()) ?? null };
}

/**
 * Leaves an owner out of reminders and formal demands, or with no reason lets them back in.
 * @param {import('#server/portal.js').Portal} portal
 * @param {string} ownerAccountId
 * @param {import('#domain/schemas/money/chasing.js').HoldChange} change
 */
export const changeHold = (portal, ownerAccountId, { reason, seen }) =>
  portal.db.transaction().execute(async (trx) => {
    await lockOwnerAccount(trx, ownerAccountId);
    const { hold } = await findHold(trx, ownerAccountId);
    assertAsSeen({ reason: hold?.reason ?? null }, seen, { wanted: { reason } });
    if (reason === hold?.reason) return { hold };
    await trx.deleteFrom('chaseHolds').where('ownerAccountId', '=', ownerAccountId).execute();
    if (!reason) return { hold: null };
    const since = parisDateOf(portal.now());
    await trx.insertInto('chaseHolds').values({ ownerAccountId, reason, since }).execute();
    return { hold: { reason, since } };
  });
