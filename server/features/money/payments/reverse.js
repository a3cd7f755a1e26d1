import { reasonRules } from '#domain/calls.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { takeBack } from '#server/features/money/ledger/takeBack.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { findReceipt } from './queries.js';

/**
 * Takes a payment or a credit note out of the accounts, and makes its calls due again. No money moves.
 * @param {import('#server/portal.js').Portal} portal
 * @param {import('#server/http/fastify.js').SignedInUser} user
 * @param {string} id
 * @param {import('#domain/schemas/payments.js').Reversal} values
 */
export async function reversePayment(portal, user, id, values) {
  assertValid(values, reasonRules);
  await portal.db.transaction().execute(async (trx) => {
    const named = trx.selectFrom('payments').where('id', '=', id);
    if ((await lockBuildings(trx, named.select('buildingId'))).length === 0) throw notFound('payment');
    const parts = values.isThisCallOnly
      ? named
      : trx.selectFrom('payments').where('groupId', '=', named.select('groupId'));
    const reversal = { reversedBy: user.id, reason: values.reason.trim() };
    const reversed = await takeBack(trx, portal, idsOf(await parts.select('id').execute()), reversal);
    if (!reversed.includes(id.toLowerCase())) {
      throw new ApiError(409, 'not_reversible', 'Only a payment that succeeded can be reversed, and only once.');
    }
  });
  return findReceipt(portal, user, id);
}
