import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { totalOf } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { passToHolders } from '#server/features/money/calls/handOver.js';
import { idsOf, moveCalls } from '#server/features/money/calls/status.js';
import { notify } from '#server/features/notifications/index.js';
import { textsIn } from '#server/texts/index.js';
import { freePartsOf } from './parts.js';
import { postReversals } from './post.js';
import { settleAccounts } from './settle.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Takes parts of a payment out of their accounts, and tells nobody. The calls that they helped to pay are due again,
 * and the other money on those calls is credit again. The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} paymentIds Those that have not succeeded are passed over.
 * @param {{ reversedBy: string | null, reason: string, date?: string, label?: string }} reversal Dated today by default.
 *   The owner reads the label, and staff alone the reason.
 * @returns {Promise<string[]>} The parts that it reversed.
 */
export async function reverseParts(trx, portal, paymentIds, { reversedBy, reason, date, label }) {
  const now = portal.now();
  const parts = await trx
    .updateTable('payments')
    .set({ status: 'reversed', reversedAt: now, reversedBy, reversalReason: reason })
    .where('id', '=', anyOf(paymentIds))
    .where('status', '=', 'succeeded')
    .returning(['id', 'callId', 'refundId', 'ownerAccountId', 'buildingId', 'amountCents'])
    .execute();
  if (parts.length === 0) return [];
  const [refunded, kept] = partition(parts, 'refundId');
  await postReversals(trx, idsOf(parts), now, { date, label });

  // Money that was paid back and then bounced had settled no call, and needs one to be asked for. The reversal is its entry.
  for (const [ownerAccountId, own] of Object.entries(groupBy(refunded, 'ownerAccountId'))) {
    const terms = { label: textsIn('fr')('entries.refundedAndReversed'), dueDate: parisDateOf(now), createdAt: now };
    const debt = { ownerAccountId, buildingId: own[0].buildingId, amountCents: totalOf(own), issuedBy: reversedBy };
    await trx
      .insertInto('calls')
      .values({ kind: 'adjustment', ...terms, ...debt })
      .execute();
  }

  const callIds = uniq(kept.flatMap(({ callId }) => callId ?? []));
  await freePartsOf(trx, callIds);
  await moveCalls(trx, callIds, 'open');
  await passToHolders(trx, portal, callIds);
  await settleAccounts(trx, portal, uniq(parts.map(({ ownerAccountId }) => ownerAccountId)));
  return idsOf(parts);
}

/** Reverses parts of a payment, and tells the owners. @type {typeof reverseParts} */
export async function takeBack(trx, portal, paymentIds, reversal) {
  const ids = await reverseParts(trx, portal, paymentIds, reversal);
  if (ids.length === 0) return ids;
  // A call that a sale has passed on is no longer for the payer to open.
  /** @type {import('kysely').RawBuilder<string | null>} */
  const ownCallId = sql`(select id from calls where id = call_id and owner_account_id = payments.owner_account_id)`;
  const dues = trx
    .selectFrom('payments')
    .select([ownCallId.as('callId'), 'holdingId', 'ownerAccountId', 'buildingId', 'amountCents'])
    .where('id', '=', anyOf(ids));
  await notify(trx, portal, {
    kind: 'paymentReversed',
    to: { dues },
    targetType: 'payment',
    targetId: ids[0],
    params: {},
  });
  return ids;
}
