import uniq from 'lodash/uniq.js';
import { reasonRules } from '#domain/accounting/calls.js';
import { anyOf } from '#server/db/anyOf.js';
import { withoutOpenAttempts } from '#server/features/money/cards/attempts.js';
import { freePartsOf } from '#server/features/money/ledger/parts.js';
import { postWithdrawals } from '#server/features/money/ledger/post.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';
import { openCancellations } from '#server/features/money/notices/open.js';
import { notify, reviseDues } from '#server/features/notifications/index.js';
import { assertValid } from '#server/http/errors.js';
import { coveredByCredit } from './covered.js';
import { findCall, selectDues } from './queries.js';
import { assertInNoRun, assertUnsettled, idsOf, lockVisibleCalls, moveCalls } from './status.js';
import { IS_UNPAID } from './summary.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { LockedCall } from './status.js' */

/** @typedef {{ withdrawnBy: string, reason: string, date?: string }} Withdrawal Dated today by default. */

/**
 * Takes those of the locked calls that are unpaid out of their accounts. None may have an open attempt. The caller
 * settles those accounts, and tells their owners.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {LockedCall[]} calls
 * @param {Withdrawal} withdrawal
 */
export async function strikeCalls(trx, portal, calls, { withdrawnBy, reason, date }) {
  assertInNoRun(calls);
  const withdrawn = await moveCalls(trx, idsOf(calls), 'cancelled', {
    withdrawnAt: portal.now(),
    withdrawnBy,
    withdrawalReason: reason,
  });
  await postWithdrawals(trx, withdrawn, portal.now(), date);
  const dues = selectDues(trx).where('id', '=', anyOf(withdrawn));
  await reviseDues(trx, { withdrawn: dues, unpaid: selectDues(trx).where(IS_UNPAID), covered: coveredByCredit });
  return withdrawn;
}

/**
 * Cancels those of the locked calls that are unpaid, and tells their owners.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {LockedCall[]} calls Of one label.
 * @param {Withdrawal & { status?: 'credited', creditsOfBatchId?: string }} withdrawal `credited` tells them that what they
 *   had paid is credit. The notices also tell of the credits of that batch, which the caller has taken back.
 */
export async function cancelCalls(trx, portal, calls, { status, creditsOfBatchId, ...withdrawal }) {
  if (calls.length === 0) {
    return { withdrawn: [], mailedTo: await openCancellations(trx, portal, { callIds: [], creditsOfBatchId }) };
  }
  const withdrawn = await strikeCalls(trx, portal, calls, withdrawal);
  // Credit may have been waiting behind one of them.
  await settleAccounts(trx, portal, uniq(calls.map(({ ownerAccountId }) => ownerAccountId)));
  const mailedTo = await openCancellations(trx, portal, { callIds: withdrawn, creditsOfBatchId });
  await notify(trx, portal, {
    kind: 'callWithdrawn',
    to: { dues: selectDues(trx).where('id', '=', anyOf(withdrawn)) },
    targetType: 'call',
    params: { label: calls[0].label, ...(status && { status }) },
    mailedTo,
  });
  return { withdrawn, mailedTo };
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} id
 * @param {import('#domain/schemas/money/payments.js').CallWithdrawal} values
 */
export async function withdrawCall(portal, user, id, values) {
  assertValid(values, reasonRules);
  /** @param {Db} trx */
  async function lock(trx) {
    const calls = await lockVisibleCalls(trx, user, [id]);
    assertUnsettled(values.isPaidToo ? calls.filter(({ status }) => status !== 'paid') : calls);
    return calls;
  }
  const withdrawal = { withdrawnBy: user.id, reason: values.reason.trim() };
  await withoutOpenAttempts(portal, lock, async (trx, calls) => {
    if (calls[0].status !== 'paid') return cancelCalls(trx, portal, calls, withdrawal);
    await freePartsOf(trx, idsOf(calls));
    await moveCalls(trx, idsOf(calls), 'open');
    return cancelCalls(trx, portal, calls, { ...withdrawal, status: 'credited' });
  });
  return findCall(portal, user, id);
}
