import { staffInChargeOf } from '#server/features/buildings/index.js';
import { notify } from '#server/features/notifications/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { FlagKind } from '#domain/accounting/payments.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/**
 * Asks staff to look at something, once however often Stripe reports it. Only a refund that has grown comes back.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ kind: FlagKind, stripeId: string, intentId: string, amountCents: number, paymentId: string | null,
 *   isRecorded?: boolean }} flag
 */
export async function raiseFlag(trx, portal, flag) {
  const { kind, amountCents, paymentId, isRecorded = false } = flag;
  const raisedAt = portal.now();
  const raised = await trx
    .insertInto('paymentFlags')
    .values({ ...flag, raisedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'stripeId'])
        .doUpdateSet({ amountCents, isRecorded, raisedAt, closedAt: null, closedBy: null })
        .where('paymentFlags.amountCents', '<', amountCents),
    )
    .returning('id')
    .executeTakeFirst();
  if (!raised) {
    // Another event about the same payment may have recorded it.
    const same = trx.updateTable('paymentFlags').where('kind', '=', kind).where('stripeId', '=', flag.stripeId);
    if (isRecorded) await same.set({ isRecorded }).execute();
    return;
  }
  const origin = await trx
    .selectFrom('payments')
    .leftJoin('holdings', 'holdings.id', 'payments.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'payments.buildingId')
    .select(['buildings.name as buildingName', 'lots.number as lotNumber', 'payments.userId', 'payments.buildingId'])
    .where('payments.id', '=', paymentId)
    .executeTakeFirst();
  await notify(trx, portal, {
    kind: 'paymentFlagged',
    to: staffInChargeOf(portal, origin?.buildingId ?? null),
    senderId: origin?.userId,
    targetType: 'payment',
    targetId: paymentId ?? raised.id,
    params: {
      reason: kind,
      amountCents,
      ...(origin && { buildingName: origin.buildingName, lotNumber: origin.lotNumber ?? undefined, status: 'placed' }),
    },
  });
}

/**
 * A payment's refunds share one flag, for their total. It falls when one fails, so that the next is news again.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} intentId
 * @param {number} amountCents
 */
export const lowerRefundFlag = (trx, portal, intentId, amountCents) =>
  trx
    .updateTable('paymentFlags')
    .set({ amountCents, ...(amountCents === 0 && { closedAt: portal.now() }) })
    .where('kind', '=', 'refund')
    .where('intentId', '=', intentId)
    .where('amountCents', '>', amountCents)
    .execute();

/** @param {Db} db @param {{ cursor?: string, limit?: number }} page */
export function listOpenFlags(db, page, /** @type {Scope} */ inScope) {
  const flags = db
    .selectFrom('paymentFlags')
    .leftJoin('payments', 'payments.id', 'paymentFlags.paymentId')
    .leftJoin('ownerAccounts', 'ownerAccounts.id', 'payments.ownerAccountId')
    .leftJoin('buildings', 'buildings.id', 'payments.buildingId')
    .select(['paymentFlags.id', 'kind', 'paymentFlags.amountCents', 'intentId as processorIntentId', 'raisedAt'])
    .select(['isRecorded', 'payments.ownerAccountId'])
    .select(['paymentId', 'ownerAccounts.name as ownerName', 'buildings.name as buildingName'])
    .where('closedAt', 'is', null)
    .where(inScope('payments.buildingId'));
  return paginate(flags, page, { by: ['raisedAt', 'paymentFlags.id'] });
}

/** @param {Portal} portal @param {SignedInUser} user @param {string} id */
export async function closeFlag(portal, user, id) {
  const flag = await portal.db.selectFrom('paymentFlags').select('id').where('id', '=', id).executeTakeFirst();
  if (!flag) throw notFound('flag');
  await portal.db
    .updateTable('paymentFlags')
    .set({ closedAt: portal.now(), closedBy: user.id })
    .where('id', '=', id)
    .where('closedAt', 'is', null)
    .execute();
}
