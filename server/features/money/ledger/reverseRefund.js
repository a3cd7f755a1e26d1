import { randomUUID } from 'node:crypto';
import { reasonRules, totalOf } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { textsIn } from '#server/texts/index.js';
import { copyPart } from './parts.js';
import { postRefundReversal } from './post.js';
import { settleAccounts } from './settle.js';
import { findEntry } from './statement.js';

/**
 * Takes back a refund that was entered by mistake, or that the bank returned: its money is credit again.
 * @param {import('#server/portal.js').Portal} portal
 * @param {import('#server/http/fastify.js').SignedInUser} staff
 * @param {string} refundId
 * @param {{ reason: string }} values
 */
export async function reverseRefund(portal, staff, refundId, values) {
  assertValid(values, reasonRules);
  const id = randomUUID();
  await portal.db.transaction().execute(async (trx) => {
    const refund = trx
      .selectFrom('accountEntries')
      .innerJoin('ownerAccounts', 'ownerAccounts.id', 'accountEntries.ownerAccountId')
      .where('accountEntries.id', '=', refundId)
      .where('kind', '=', 'refund');
    if ((await lockBuildings(trx, refund.select('buildingId'))).length === 0) throw notFound('refund');
    const parts = await trx
      .updateTable('payments')
      .set({ refundId: null })
      .where('refundId', '=', refundId)
      .returning(['id', 'status', 'amountCents', 'ownerAccountId'])
      .execute();
    if (parts.length === 0) throw new ApiError(409, 'refund_reversed', 'This refund is already reversed.');
    const now = portal.now();
    await postRefundReversal(trx, { id, refundId, recordedBy: staff.id, note: values.reason.trim(), now });

    // Money that has bounced since cannot be credit, so credit of its own offsets the call that asked for it again.
    const bounced = parts.filter(({ status }) => status === 'reversed');
    if (bounced.length > 0) {
      await copyPart(trx, bounced[0].id, {
        id: randomUUID(),
        groupId: refundId,
        amountCents: totalOf(bounced),
        method: 'credit',
        status: 'succeeded',
        date: parisDateOf(now),
        createdAt: now,
        reference: textsIn('fr')('entries.refundReversed'),
        recordedBy: staff.id,
        ...{ userId: null, note: null, reversedAt: null, reversedBy: null, reversalReason: null },
      });
    }
    await settleAccounts(trx, portal, [parts[0].ownerAccountId]);
  });
  return findEntry(portal, staff, id);
}
