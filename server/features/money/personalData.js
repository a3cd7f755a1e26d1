import { anyOf } from '#server/db/anyOf.js';
import { DECLINED_PAYER } from './calls/queries.js';
import { lockCalls } from './calls/status.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * The law keeps a payment's amount, date and reference. Who paid, why a card was declined and staff's notes go.
 * @param {Db} trx
 * @param {Portal} _portal
 * @param {{ userId: string, pastAndPresentHoldingIds: string[] }} account
 */
export async function erasePersonalData(trx, _portal, { userId, pastAndPresentHoldingIds }) {
  const unsettled = await trx
    .selectFrom('payments')
    .select('callId')
    .where('userId', '=', userId)
    .where('status', 'in', ['pending', 'failed'])
    .execute();
  const callIds = unsettled.map((payment) => payment.callId);
  await lockCalls(trx, callIds);
  await trx.updateTable('cardAttempts').set({ userId: null }).where('userId', '=', userId).execute();
  await trx
    .updateTable('calls')
    .set({ decline: null })
    .where('id', '=', anyOf(callIds))
    .where(DECLINED_PAYER, '=', userId)
    .execute();
  // A cheque or a transfer names no account, so any of them on the person's lots may be theirs.
  await trx
    .updateTable('payments')
    .set({ note: null, reversalReason: null })
    .where((eb) =>
      eb('userId', '=', userId).or(eb('userId', 'is', null).and('holdingId', '=', anyOf(pastAndPresentHoldingIds))),
    )
    .where((eb) => eb('note', 'is not', null).or('reversalReason', 'is not', null))
    .execute();
  await trx.updateTable('payments').set({ userId: null, decline: null }).where('userId', '=', userId).execute();
}

/**
 * The calls and payments of the user's lots, and the payments that they made for lots since sold.
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const holdings = db.selectFrom('holdingOwners').select('holdingId').where('userId', '=', userId);
  const calls = await db
    .selectFrom('calls')
    .innerJoin('holdings', 'holdings.id', 'calls.holdingId')
    .select(['calls.id', 'lotId', 'label', 'amountCents', 'dueDate', 'status', 'paidAt'])
    .where('holdingId', 'in', holdings)
    .orderBy('dueDate')
    .execute();
  const selectPayments = db
    .selectFrom('payments')
    .select(['id', 'callId', 'amountCents', 'method', 'status', 'date', 'reference'])
    .select((eb) => eb.case().when('userId', '=', userId).then(eb.ref('decline')).end().as('decline'));
  const payments = await selectPayments
    .where('holdingId', 'in', holdings)
    .union(selectPayments.where('userId', '=', userId))
    .orderBy('date')
    .execute();
  return { calls, payments };
}
