import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isUnpaid, reasonRules } from '#domain/calls.js';
import { parisDateOf, parisInstant } from '#domain/dates.js';
import { recordedPaymentRules } from '#domain/payments.js';
import { anyOf } from '#server/db/anyOf.js';
import { findCall, selectDues } from '#server/features/money/calls/queries.js';
import {
  assertOneBuilding,
  assertUnsettled,
  idsOf,
  lockCalls,
  lockCallsWhere,
  lockVisibleCalls,
  moveCalls,
} from '#server/features/money/calls/status.js';
import { IS_UNPAID } from '#server/features/money/calls/summary.js';
import { withoutOpenAttempts } from '#server/features/money/cards/attempts.js';
import { paymentOf } from '#server/features/money/cards/pay.js';
import { notify, reviseDues } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { findReceipt } from './queries.js';

/** @import { RecordedPayment, Reversal } from '#domain/schemas/payments.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { LockedCall } from '#server/features/money/calls/status.js' */

/**
 * Records a transfer or cheque that pays its calls in full. Its id becomes that of the first call's payment.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {RecordedPayment} values
 */
export async function recordPayment(portal, user, values) {
  const createdAt = portal.now();
  const today = parisDateOf(createdAt);
  const { id = randomUUID(), callIds, method, date = today, reference, note } = values;
  assertValid({ ...values, date }, recordedPaymentRules(today));
  const content = { callIds: callIds.toSorted(), method, date: values.date, reference, note };

  /** @param {Db} trx */
  async function lock(trx) {
    const creation = { id, userId: user.id, content, read: () => findReceipt({ ...portal, db: trx }, user, id) };
    if (await isAlreadyCreated(trx, { table: 'payments', creatorColumn: 'recordedBy', ...creation })) return [];
    const calls = await lockVisibleCalls(trx, user, callIds);
    assertOneBuilding(calls);
    assertUnsettled(calls);
    return calls;
  }

  await withoutOpenAttempts(portal, lock, async (trx, calls) => {
    if (calls.length === 0) return;
    await moveCalls(trx, idsOf(calls), 'paid', { paidAt: date === today ? createdAt : parisInstant(date, '12:00') });
    const shared = {
      groupId: randomUUID(),
      method,
      date,
      createdAt,
      reference: reference?.trim() || null,
      note: note?.trim() || null,
      recordedBy: user.id,
    };
    await trx
      .insertInto('payments')
      .values(
        calls.map((call, index) => ({
          ...paymentOf(call),
          ...shared,
          id: index ? randomUUID() : id,
          status: 'succeeded',
        })),
      )
      .execute();
  });
  return findReceipt(portal, user, id);
}

/**
 * Money that arrived twice for a call now pays it, instead of leaving it due.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} callIds
 */
async function applySurplus(trx, portal, callIds) {
  const spare = trx
    .selectFrom('payments')
    .distinctOn('callId')
    .select('id')
    .where('callId', '=', anyOf(callIds))
    .where(/** @type {import('kysely').RawBuilder<boolean>} */ (sql`is_surplus and status = 'succeeded'`));
  const applied = await trx
    .updateTable('payments')
    .set({ isSurplus: false })
    .where('id', 'in', spare)
    .returning('callId')
    .execute();
  await moveCalls(
    trx,
    applied.map((payment) => payment.callId),
    'paid',
    { paidAt: portal.now() },
  );
}

/**
 * Takes a payment out of the accounts, and makes its calls due again. No money moves.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 * @param {Reversal} values
 */
export async function reversePayment(portal, user, id, values) {
  assertValid(values, reasonRules);
  await portal.db.transaction().execute(async (trx) => {
    const group = await trx
      .selectFrom('payments as named')
      .innerJoin('payments', 'payments.groupId', 'named.groupId')
      .select(['payments.id', 'payments.callId'])
      .where('named.id', '=', id)
      .$if(values.isThisCallOnly === true, (query) => query.where('payments.id', '=', id))
      .execute();
    if (group.length === 0) throw notFound('payment');
    await lockCalls(
      trx,
      group.map((payment) => payment.callId),
    );

    const reversed = await trx
      .updateTable('payments')
      .set({
        status: 'reversed',
        reversedAt: portal.now(),
        reversedBy: user.id,
        reversalReason: values.reason.trim(),
      })
      .where('id', '=', anyOf(idsOf(group)))
      .where('status', '=', 'succeeded')
      .returning(['id', 'callId', 'isSurplus'])
      .execute();
    if (!idsOf(reversed).includes(id.toLowerCase())) {
      throw new ApiError(409, 'not_reversible', 'Only a payment that succeeded can be reversed, and only once.');
    }
    const dueAgain = reversed.filter((payment) => !payment.isSurplus).map((payment) => payment.callId);
    await applySurplus(trx, portal, await moveCalls(trx, dueAgain, 'open'));
    const dues = trx
      .selectFrom('payments')
      .select(['callId', 'holdingId', 'amountCents'])
      .where('id', '=', anyOf(idsOf(reversed)));
    await notify(trx, portal, { kind: 'paymentReversed', to: { dues }, targetType: 'call', params: {} });
  });
  return findReceipt(portal, user, id);
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ reason: string }} values
 * @param {(trx: Db) => Promise<LockedCall[]>} lock
 */
function withdraw(portal, user, values, lock) {
  assertValid(values, reasonRules);
  return withoutOpenAttempts(portal, lock, async (trx, calls) => {
    const withdrawn = await moveCalls(trx, idsOf(calls), 'cancelled', {
      withdrawnAt: portal.now(),
      withdrawnBy: user.id,
      withdrawalReason: values.reason.trim(),
    });
    const dues = selectDues(trx).where('id', '=', anyOf(withdrawn));
    await reviseDues(trx, { withdrawn: dues, unpaid: selectDues(trx).where(IS_UNPAID) });
    await notify(trx, portal, {
      kind: 'callWithdrawn',
      to: { dues },
      targetType: 'call',
      params: { label: calls[0].label },
    });
    return { withdrawnCount: withdrawn.length, paidCount: calls.filter((call) => call.status === 'paid').length };
  });
}

/** @param {Portal} portal @param {SignedInUser} user @param {string} id @param {{ reason: string }} values */
export async function withdrawCall(portal, user, id, values) {
  await withdraw(portal, user, values, async (trx) => {
    const calls = await lockVisibleCalls(trx, user, [id]);
    assertUnsettled(calls);
    return calls;
  });
  return findCall(portal, user, id);
}

/**
 * Withdraws a batch's unpaid calls. The paid ones stay paid, and are counted so that staff can deal with them.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} batchId
 * @param {{ reason: string }} values
 */
export const withdrawBatch = (portal, user, batchId, values) =>
  withdraw(portal, user, values, async (trx) => {
    const calls = await lockCallsWhere(trx, (eb) => eb('batchId', '=', batchId));
    if (calls.length === 0) throw notFound('batch');
    if (!calls.some((call) => isUnpaid(call.status))) {
      throw new ApiError(409, 'nothing_to_withdraw', 'Every call of this batch is already paid or withdrawn.');
    }
    return calls;
  });
