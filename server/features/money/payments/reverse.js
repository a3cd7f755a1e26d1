import { reasonRules } from '#domain/accounting/calls.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { describeCalls } from '#server/features/money/calls/queries.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { IS_UNPAID } from '#server/features/money/calls/summary.js';
import { takeBack } from '#server/features/money/ledger/takeBack.js';
import { ApiError, assertValid, notFound } from '#server/http/errors.js';
import { findReceipt } from './queries.js';

/** @import { Reversal } from '#domain/schemas/money/payments.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 * @param {Reversal} values
 */
async function reverse(trx, portal, user, id, { reason, isThisCallOnly }) {
  const named = trx.selectFrom('payments').where('id', '=', id);
  if ((await lockBuildings(trx, named.select('buildingId'))).length === 0) throw notFound('payment');
  if (await named.select('id').where('method', '=', 'debit').executeTakeFirst()) {
    throw new ApiError(409, 'debit_receipt', 'Record a rejection of this debit, or take back its confirmation.');
  }
  const parts = isThisCallOnly ? named : trx.selectFrom('payments').where('groupId', '=', named.select('groupId'));
  const reversal = { reversedBy: user.id, reason: reason.trim() };
  const reversed = await takeBack(trx, portal, idsOf(await parts.select('id').execute()), reversal);
  if (!reversed.includes(id.toLowerCase())) {
    throw new ApiError(409, 'not_reversible', 'Only a payment that succeeded can be reversed, and only once.');
  }
  return reversed;
}

/**
 * Takes a payment or a credit note out of the accounts, and makes its calls due again. No money moves.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 * @param {Reversal} values
 */
export async function reversePayment(portal, user, id, values) {
  assertValid(values, reasonRules);
  await portal.db.transaction().execute((trx) => reverse(trx, portal, user, id, values));
  return findReceipt(portal, user, id);
}

/**
 * Reverses it and rolls that back, since other credit may settle a call again and a sale may pass it on.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 * @param {Omit<Reversal, 'reason'>} values
 */
export async function previewReversal(portal, user, id, values) {
  const trx = await portal.db.startTransaction().execute();
  try {
    const partIds = await reverse(trx, portal, user, id, { ...values, reason: '' });
    const reopened = await trx
      .selectFrom('calls')
      .select('id')
      .where('id', 'in', trx.selectFrom('payments').select('callId').where('id', '=', anyOf(partIds)))
      .where(IS_UNPAID)
      .orderBy('dueDate')
      .orderBy('id')
      .execute();
    return { reopened: await describeCalls({ ...portal, db: trx }, user, idsOf(reopened)) };
  } finally {
    await trx.rollback().execute();
  }
}
