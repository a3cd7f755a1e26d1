import { isUnpaid, reasonRules } from '#domain/accounting/calls.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { idsOf, lockCallsWhere, moveCalls } from '#server/features/money/calls/status.js';
import { cancelCalls } from '#server/features/money/calls/withdraw.js';
import { withoutOpenAttempts } from '#server/features/money/cards/attempts.js';
import { freePartsOf } from '#server/features/money/ledger/parts.js';
import { reverseParts } from '#server/features/money/ledger/takeBack.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { tellAdjusted } from './adjustment.js';
import { getBatch } from './batches.js';

/** @import { BatchCancellation } from '#domain/schemas/money/callBatches.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { LockedCall } from '#server/features/money/calls/status.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Takes the building's lock, and gives the batch with its calls that stand.
 * @param {Db} trx
 * @param {string} id
 */
export async function lockBatch(trx, id) {
  await lockBuildings(trx, trx.selectFrom('callBatches').select('buildingId').where('id', '=', id));
  const calls = await lockCallsWhere(trx, (eb) => eb.and([eb('batchId', '=', id), eb('status', '<>', 'cancelled')]));
  return { batch: await getBatch(trx, id), calls };
}

/**
 * Makes paid calls unpaid, so that they can be cancelled. Their money waits as credit.
 * @param {Db} trx
 * @param {LockedCall[]} calls
 */
export async function freePaidCalls(trx, calls) {
  await freePartsOf(trx, idsOf(calls));
  await moveCalls(trx, idsOf(calls), 'open');
}

/** @param {Db} trx @param {Portal} portal @param {string} id */
export const markCancelled = (trx, portal, id) =>
  trx.updateTable('callBatches').set({ cancelledAt: portal.now() }).where('id', '=', id).execute();

/**
 * Cancels a batch's unpaid calls, and with `freesPaid` the paid ones too. An adjustment always goes whole, with its credits.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 * @param {BatchCancellation} values
 */
export function cancelBatch(portal, staff, id, values) {
  assertValid(values, reasonRules);
  const reason = values.reason.trim();

  /** @param {Db} trx */
  async function lock(trx) {
    const { batch, calls } = await lockBatch(trx, id);
    const hasAny = batch.approvedOn
      ? !batch.cancelledAt
      : calls.some(({ status }) => values.freesPaid || isUnpaid(status));
    if (!hasAny)
      throw new ApiError(409, 'nothing_to_withdraw', 'Every call of this batch is already paid or cancelled.');
    return calls;
  }

  return withoutOpenAttempts(portal, lock, async (trx, calls) => {
    const batch = await getBatch(trx, id);
    const freesPaid = values.freesPaid || batch.approvedOn !== null;
    const credits = trx.selectFrom('payments').select('id').where('batchId', '=', id);
    const reversal = { reversedBy: staff.id, reason, date: batch.approvedOn ?? undefined };
    const partIds = await reverseParts(trx, portal, idsOf(await credits.execute()), reversal);

    if (freesPaid) await freePaidCalls(trx, calls);
    const status = freesPaid && batch.paidCents > 0 ? 'credited' : undefined;
    const { withdrawn: cancelledIds, mailedTo } = await cancelCalls(trx, portal, calls, {
      withdrawnBy: staff.id,
      reason,
      date: reversal.date,
      status,
      creditsOfBatchId: id,
    });
    await tellAdjusted(trx, portal, batch, { partIds, status: 'cancelled', mailedTo });
    const paidCount = calls.length - cancelledIds.length;
    if (paidCount === 0) await markCancelled(trx, portal, id);
    return { withdrawnCount: cancelledIds.length, paidCount, freedCents: freesPaid ? batch.paidCents : 0 };
  });
}
