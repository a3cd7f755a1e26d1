import { notify } from '#server/features/notifications/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { FlagKind } from '#domain/payments.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Movement } from '#server/gateways/stripe.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Asks staff to look at something, once however often Stripe reports it. Only a refund that has grown comes back.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ kind: FlagKind, stripeId: string, intentId: string, amountCents: number, paymentId: string | null }} flag
 */
export async function raiseFlag(trx, portal, flag) {
  const { kind, amountCents, paymentId } = flag;
  const raisedAt = portal.now();
  const raised = await trx
    .insertInto('paymentFlags')
    .values({ ...flag, raisedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'stripeId'])
        .doUpdateSet({ amountCents, raisedAt, closedAt: null, closedBy: null })
        .where('paymentFlags.amountCents', '<', amountCents),
    )
    .returning('id')
    .executeTakeFirst();
  if (!raised) return;
  const origin = await trx
    .selectFrom('payments')
    .leftJoin('holdings', 'holdings.id', 'payments.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'payments.buildingId')
    .select(['buildings.name as buildingName', 'lots.number as lotNumber', 'payments.userId'])
    .where('payments.id', '=', paymentId)
    .executeTakeFirst();
  await notify(trx, portal, {
    kind: 'paymentFlagged',
    to: { staff: true },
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
 * A refund or dispute changes no call by itself: staff decide whether the debt is back.
 * @param {Portal} portal
 * @param {Movement} movement
 */
export async function flagMovement(portal, { kind, id, intentId, amountCents }) {
  const payment = await portal.db
    .selectFrom('cardAttempts')
    .innerJoin('payments', 'payments.groupId', 'cardAttempts.id')
    .select('payments.id')
    .where('cardAttempts.intentId', '=', intentId)
    .orderBy('payments.callId')
    .limit(1)
    .executeTakeFirst();
  // The firm's Stripe account may take other payments than the portal's.
  if (!payment) return;
  const flag = { kind, stripeId: id, intentId, amountCents, paymentId: payment.id };
  await portal.db.transaction().execute((trx) => raiseFlag(trx, portal, flag));
}

/** @param {Db} db @param {{ cursor?: string, limit?: number }} page */
export function listOpenFlags(db, page) {
  const flags = db
    .selectFrom('paymentFlags')
    .leftJoin('payments', 'payments.id', 'paymentFlags.paymentId')
    .leftJoin('ownerAccounts', 'ownerAccounts.id', 'payments.ownerAccountId')
    .leftJoin('buildings', 'buildings.id', 'payments.buildingId')
    .select(['paymentFlags.id', 'kind', 'paymentFlags.amountCents', 'intentId as processorIntentId', 'raisedAt'])
    .select(['paymentId', 'ownerAccounts.name as ownerName', 'buildings.name as buildingName'])
    .where('closedAt', 'is', null);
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
