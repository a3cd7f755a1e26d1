import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import intersection from 'lodash/intersection.js';
import uniq from 'lodash/uniq.js';
import { reasonRules, totalOf } from '#domain/accounting/calls.js';
import { anyOf } from '#server/db/anyOf.js';
import { insertCalls } from '#server/features/money/calls/issue.js';
import { selectDues } from '#server/features/money/calls/queries.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { strikeCalls } from '#server/features/money/calls/withdraw.js';
import { withoutOpenAttempts } from '#server/features/money/cards/attempts.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';
import { openNotices } from '#server/features/money/notices/open.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { getBatch, insertBatch } from './batches.js';
import { freePaidCalls, lockBatch, markCancelled } from './cancel.js';
import { describeOwners, groupByOwner } from './owners.js';
import { assertAsPreviewed, splitDraft } from './split.js';

/** @import { CorrectionDraft, NewCorrection } from '#domain/schemas/money/callBatches.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { LockedCall } from '#server/features/money/calls/status.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} db
 * @param {Awaited<ReturnType<typeof getBatch>>} batch
 * @param {CorrectionDraft} draft
 */
async function splitCorrection(db, batch, draft) {
  if (batch.approvedOn)
    throw new ApiError(409, 'adjustment_not_correctable', 'Cancel an adjustment, then enter it again.');
  if (batch.cancelledAt) throw new ApiError(409, 'batch_cancelled', 'This batch has been cancelled or corrected.');
  const split = await splitDraft(db, { ...draft, buildingId: batch.buildingId });
  const sold = await db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select('lots.number')
    .where('lots.buildingId', '=', batch.buildingId)
    .where('endedOn', '>', batch.dueDate)
    .where('endedOn', '<=', draft.dueDate)
    .executeTakeFirst();
  if (sold) {
    const message = `This due date would pass the seller's call on lot ${sold.number} to the buyer.`;
    throw new ApiError(409, 'due_date_after_sale', message, { dueDate: 'after_sale' });
  }
  return split;
}

/**
 * What each owner was asked for, has paid, and would be asked for.
 * @param {Db} db
 * @param {string} batchId
 * @param {CorrectionDraft} draft
 */
export async function previewCorrection(db, batchId, draft) {
  const split = await splitCorrection(db, await getBatch(db, batchId), draft);
  const calls = await db
    .selectFrom('calls')
    .select(['ownerAccountId', 'holdingId', 'amountCents', 'status'])
    .where('batchId', '=', batchId)
    .where('status', '<>', 'cancelled')
    .execute();
  const before = groupBy(calls, 'ownerAccountId');
  const after = await groupByOwner(db, split.holdingIds);
  const holdingIds = uniq([...split.holdingIds, ...calls.flatMap(({ holdingId }) => holdingId ?? [])]);
  const owners = (await describeOwners(db, holdingIds)).map((owner) => {
    const own = before[owner.id] ?? [];
    return {
      ...owner,
      beforeCents: totalOf(own),
      paidCents: totalOf(own.filter(({ status }) => status === 'paid')),
      amountCents: (after.get(owner.id) ?? []).reduce((total, index) => total + split.amounts[index], 0),
    };
  });
  return { ...split, owners: owners.filter(({ beforeCents, amountCents }) => beforeCents + amountCents > 0) };
}

/**
 * The money that paid a lot's call goes to that lot's corrected call, before anything else that its owner owes.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {object} money
 * @param {{ id: string, holdingId: string | null, paidAt: Date | null }[]} money.parts As they stood on the old calls.
 * @param {{ id: string, holdingId: string | null, ownerAccountId: string }[]} money.calls The corrected ones.
 * @param {LockedCall[]} money.oldCalls
 */
async function carryOver(trx, portal, { parts, calls, oldCalls }) {
  const callOfHolding = new Map(calls.map(({ id, holdingId }) => [holdingId, id]));
  const arrived = parts.map(({ id, holdingId }) => ({ id, callId: callOfHolding.get(holdingId) ?? null }));
  const accountIds = uniq([...oldCalls, ...calls].map(({ ownerAccountId }) => ownerAccountId));
  const settledIds = await settleAccounts(trx, portal, accountIds, { arrived });
  // They were not paid today, and a lot's works fund counts from the day of payment.
  await sql`
    update calls set paid_at = "paidAt"
    from jsonb_to_recordset(${JSON.stringify(parts)}::jsonb) as paid ("holdingId" uuid, "paidAt" timestamptz)
    where holding_id = "holdingId" and id = any(${intersection(settledIds, idsOf(calls))}::uuid[])`.execute(trx);
}

/**
 * One notification gives each person their new total, which is nothing for someone whom only the old batch called.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, buildingId: string, label: string, dueDate: string, createdBy: string }} batch
 * @param {{ cancelledIds: string[], mailedTo: string[] }} outcome
 */
function tellCorrected(trx, portal, { id, buildingId, label, dueDate, createdBy }, { cancelledIds, mailedTo }) {
  /** @type {import('kysely').RawBuilder<string>} */
  const noCall = sql`null::uuid`;
  const former = trx
    .selectFrom('calls')
    .select([noCall.as('callId'), 'ownerAccountId', 'holdingId', 'buildingId', sql.lit(0).as('amountCents')])
    .where('id', '=', anyOf(cancelledIds));
  return notify(trx, portal, {
    kind: 'callCorrected',
    to: { dues: selectDues(trx).where('batchId', '=', id).unionAll(former) },
    exceptUserId: createdBy,
    targetType: 'balance',
    targetId: buildingId,
    params: { label, dueDate },
    mailedTo,
  });
}

/**
 * Replaces a batch, and keeps the money paid on it.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} replacesId
 * @param {NewCorrection} input
 */
export async function correctBatch(portal, staff, replacesId, { id = randomUUID(), fingerprint, reason, ...draft }) {
  assertValid({ reason }, reasonRules);
  /** @type {Awaited<ReturnType<typeof splitDraft>> | undefined} */
  let split;

  /** @param {Db} trx */
  async function lock(trx) {
    split = undefined;
    const creation = { id, userId: staff.id, content: { ...draft, replacesId }, read: () => getBatch(trx, id) };
    if (await isAlreadyCreated(trx, { table: 'callBatches', creatorColumn: 'createdBy', ...creation })) return [];
    const { batch, calls } = await lockBatch(trx, replacesId);
    split = await splitCorrection(trx, batch, draft);
    assertAsPreviewed(split, fingerprint);
    return calls;
  }

  await withoutOpenAttempts(portal, lock, async (trx, oldCalls) => {
    if (!split) return;
    const { buildingId, instalmentId } = await getBatch(trx, replacesId);
    const parts = await trx
      .selectFrom('payments')
      .innerJoin('calls', 'calls.id', 'payments.callId')
      .select(['payments.id', 'calls.holdingId', 'calls.paidAt'])
      .where('callId', '=', anyOf(idsOf(oldCalls)))
      .where('payments.status', '=', 'succeeded')
      .execute();
    await freePaidCalls(trx, oldCalls);
    // Dated as the corrected calls, so that no day's balance counts both.
    const cancelledIds = await strikeCalls(trx, portal, oldCalls, {
      withdrawnBy: staff.id,
      reason: reason.trim(),
      date: draft.dueDate,
    });
    await markCancelled(trx, portal, replacesId);

    const batch = {
      ...draft,
      id,
      buildingId,
      label: draft.label.trim(),
      instalmentId,
      replacesId,
      createdBy: staff.id,
    };
    await insertBatch(trx, portal, batch, split);
    const calls = await insertCalls(trx, portal, {
      ...split,
      label: batch.label,
      dueDate: batch.dueDate,
      batchId: id,
      issuedBy: staff.id,
    });
    await carryOver(trx, portal, { parts, calls, oldCalls });
    const mailedTo = await openNotices(trx, portal, {
      ...batch,
      batchId: id,
      callIds: idsOf(calls),
      replacedCallIds: cancelledIds,
    });
    await tellCorrected(trx, portal, batch, { cancelledIds, mailedTo });
  });
  return getBatch(portal.db, id);
}
