// Money that goes back to a card. An event only says that something happened: `charge.refunded` carries a running total
// and no refund, and events come in any order. So Stripe is asked for the whole story, and the account is made to match.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { totalOf } from '#domain/accounting/calls.js';
import { allocate } from '#domain/accounting/settlement.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { copyPart } from '#server/features/money/ledger/parts.js';
import { postReceipts } from '#server/features/money/ledger/post.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';
import { takeBack } from '#server/features/money/ledger/takeBack.js';
import { notify } from '#server/features/notifications/index.js';
import { textsIn } from '#server/texts/index.js';
import { refreshAttempt } from './attempts.js';
import { lowerRefundFlag, raiseFlag } from './flags.js';
import { lockAttempt } from './outcomes.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { StripeGateway } from '#server/gateways/stripe.js' */
/** @import { CardReturn, Movement } from '#server/gateways/stripeEvents.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Awaited<ReturnType<typeof findParts>>[number]} Part */

/** @param {Db} trx @param {string} attemptId */
const findParts = (trx, attemptId) =>
  trx
    .selectFrom('payments')
    .leftJoin('calls', 'calls.id', 'payments.callId')
    .select(['payments.id', 'payments.status', 'payments.amountCents', 'payments.ownerAccountId'])
    .select(['callId', 'refundId', 'reversedBy'])
    .where('groupId', '=', attemptId)
    .where('payments.status', 'in', ['succeeded', 'reversed'])
    .orderBy('calls.dueDate', 'desc')
    .orderBy('payments.id')
    .execute();

/**
 * Two handlers may have read Stripe in one order and come here in the other, so a return is voided and never revived.
 * @param {Db} trx
 * @param {string} attemptId
 * @param {CardReturn[]} returns
 * @returns All that has gone back.
 */
async function noteReturns(trx, attemptId, returns) {
  for (const { id: stripeId, amountCents, isDispute, isVoid } of returns) {
    await trx
      .insertInto('cardReturns')
      .values({ stripeId, attemptId, amountCents, isDispute, isVoid })
      .onConflict((conflict) =>
        conflict.column('stripeId').doUpdateSet({ isVoid }).where('cardReturns.isVoid', '=', false),
      )
      .execute();
  }
  const standing = trx.selectFrom('cardReturns').where('attemptId', '=', attemptId).where('isVoid', '=', false);
  return standing.select(['amountCents', 'isDispute']).execute();
}

/**
 * Stripe does not say which call a refund is for. Credit goes first, then the calls due last, so that the least reopens.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Part[]} kept
 * @param {{ amountCents: number, cause: 'cardRefund' | 'cardDispute' }} loss
 */
async function takeBackAmount(trx, portal, kept, { amountCents, cause }) {
  const inOrder = sortBy(kept, [({ refundId }) => !!refundId, ({ callId }) => !!callId]);
  const pieces = allocate(inOrder, [{ id: cause, amountCents }]);
  const taken = pieces.filter(({ useId }) => useId);
  const partIds = taken.map(({ sumId }) => sumId);
  const rest = pieces.find(({ useId }) => !useId);
  if (rest) {
    // What stays keeps the part's id, which a receipt already given out leads to.
    await trx.updateTable('payments').set({ amountCents: rest.amountCents }).where('id', '=', rest.sumId).execute();
    const id = randomUUID();
    await copyPart(trx, rest.sumId, { id, amountCents: taken[taken.length - 1].amountCents });
    partIds.splice(-1, 1, id);
  }
  const label = textsIn('fr')(`entries.${cause}`);
  await takeBack(trx, portal, partIds, { reversedBy: null, reason: label, label });
}

/**
 * The money of a failed refund, or of a dispute won after all, arrives again today.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Part[]} lost
 * @param {number} amountCents
 */
async function receiveAgain(trx, portal, lost, amountCents) {
  const createdAt = portal.now();
  const unused = { callId: null, holdingId: null, refundId: null, reversedAt: null, reversalReason: null };
  const fresh = { ...unused, status: /** @type {const} */ ('succeeded'), date: parisDateOf(createdAt), createdAt };
  const arrived = [];
  for (const piece of allocate(lost, [{ id: 'again', amountCents }]).filter(({ useId }) => useId)) {
    const { callId, ownerAccountId } = /** @type {Part} */ (lost.find(({ id }) => id === piece.sumId));
    const id = randomUUID();
    await copyPart(trx, piece.sumId, { ...fresh, id, amountCents: piece.amountCents });
    arrived.push({ id, callId, ownerAccountId });
  }
  await postReceipts(trx, sql`id = any(${idsOf(arrived)}::uuid[])`);
  const dues = trx
    .selectFrom('payments')
    .select(['callId', 'holdingId', 'ownerAccountId', 'buildingId', 'amountCents'])
    .where('id', '=', anyOf(idsOf(arrived)));
  const target = { targetType: /** @type {const} */ ('payment'), targetId: arrived[0].id };
  await notify(trx, portal, { kind: 'paymentReversed', to: { dues }, ...target, params: { status: 'restored' } });
  const accountIds = arrived.map(({ ownerAccountId }) => ownerAccountId);
  await settleAccounts(trx, portal, accountIds, { arrived });
}

/**
 * What staff reversed themselves counts as taken back, and is never given again.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, amountCents: number }} attempt
 * @param {{ amountCents: number, isDispute: boolean }[]} returns Those that stand.
 * @returns {Promise<number | null>} What the accounts then hold of the payment beyond what Stripe does, or null if the
 *   payment itself was never recorded.
 */
async function matchStripe(trx, portal, attempt, returns) {
  const parts = await findParts(trx, attempt.id);
  if (parts.length === 0) return null;
  const atStripe = attempt.amountCents - totalOf(returns);
  const kept = parts.filter(({ status }) => status === 'succeeded');
  const excess = totalOf(kept) - atStripe;

  if (excess > 0) {
    // A dispute can take the whole of a payment that was partly refunded.
    const amountCents = Math.min(excess, totalOf(kept));
    const cause = returns.some(({ isDispute }) => isDispute) ? 'cardDispute' : 'cardRefund';
    if (amountCents > 0) await takeBackAmount(trx, portal, kept, { amountCents, cause });
    return excess - amountCents;
  }
  const lost = parts.filter(({ status, reversedBy }) => status === 'reversed' && !reversedBy);
  const receivedAgainCents = totalOf(parts) - attempt.amountCents;
  const amountCents = Math.min(-excess, totalOf(lost) - receivedAgainCents);
  if (amountCents > 0) await receiveAgain(trx, portal, lost, amountCents);
  return excess + amountCents;
}

/**
 * Records a refund or a dispute's outcome, and tells staff. If Stripe cannot be read, they are told that it is not
 * recorded, and the error makes Stripe, or the sweep, try the event again.
 * @param {Portal} portal
 * @param {StripeGateway} stripe
 * @param {Movement} movement
 */
export async function applyMovement(portal, stripe, { kind, id, accountId, intentId, amountCents }) {
  const known = await portal.db
    .selectFrom('cardAttempts')
    .select(['id', 'intentId', 'status', 'stripeAccountId'])
    .where('intentId', '=', intentId)
    .executeTakeFirst();
  // A Stripe account may take other payments than the portal's.
  if (known?.stripeAccountId !== accountId) return;

  /** @param {CardReturn[]} [returns] */
  const report = (returns) =>
    portal.db.transaction().execute(async (trx) => {
      const attempt = await lockAttempt(trx, 'id', known.id);
      if (!attempt) return;
      const standing = returns && (await noteReturns(trx, attempt.id, returns));
      const excess = standing ? await matchStripe(trx, portal, attempt, standing) : null;
      const isLoss = kind === 'refund' || kind === 'dispute_lost';
      const isRecorded = excess !== null && (isLoss ? excess <= 0 : excess >= 0);
      const flag = { kind, stripeId: id, intentId, amountCents, paymentId: attempt.payments[0].id, isRecorded };
      if (standing) {
        const refundedCents = totalOf(standing.filter(({ isDispute }) => !isDispute));
        await lowerRefundFlag(trx, portal, intentId, refundedCents);
        if (kind === 'refund') flag.amountCents = refundedCents;
      }
      if (flag.amountCents > 0) await raiseFlag(trx, portal, flag);
    });

  // An open dispute changes nothing until it is decided.
  if (kind === 'dispute') return report();
  let returns;
  try {
    if (known.status !== 'succeeded') await refreshAttempt(portal, known);
    returns = await stripe.findReturns(intentId, accountId);
  } finally {
    await report(returns);
  }
}
