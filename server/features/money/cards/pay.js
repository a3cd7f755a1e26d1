import { randomUUID } from 'node:crypto';
import groupBy from 'lodash/groupBy.js';
import { totalOf } from '#domain/accounting/calls.js';
import { cardRefusal } from '#domain/accounting/payments.js';
import { callTakingCredit } from '#domain/accounting/settlement.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { checkCardAccount } from '#server/features/buildings/index.js';
import { acceptsCards, findCall } from '#server/features/money/calls/queries.js';
import {
  assertOneBuilding,
  assertPayable,
  idsOf,
  lockVisibleCalls,
  moveCalls,
} from '#server/features/money/calls/status.js';
import { findFreeCredit } from '#server/features/money/ledger/settle.js';
import { isAboutRequest } from '#server/gateways/stripe.js';
import { ApiError } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { asRefusal } from '#server/http/stripeRefusal.js';
import { watchAccount } from './accountSweep.js';
import { cancelAttempts, withoutOpenAttempts } from './attempts.js';
import { giveUpAttempt } from './outcomes.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { StripeGateway } from '#server/gateways/stripe.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { LockedCall } from '#server/features/money/calls/status.js' */

const MOST_REFERENCES = 10;

const CARD_REFUSALS = {
  transfer_only: 'This building takes no card payments at present. Pay by transfer.',
  below_card_minimum: 'The total is below the least that can be paid by card. Pay by transfer.',
  above_card_maximum: 'The total is above the most that can be paid by card at once.',
};

/** @param {Db} db @param {LockedCall[]} calls */
const findPayee = (db, [{ buildingId }]) =>
  db
    .selectFrom('buildings')
    .select(['name', 'cardPayee', 'cardProblem', 'stripeAccountId'])
    .where('id', '=', buildingId)
    .executeTakeFirstOrThrow();

/** The owners' permanent references: one, unless the payer has several accounts in the building. @param {Db} db @param {LockedCall[]} calls */
async function findReferences(db, calls) {
  const accountIds = calls.map(({ ownerAccountId }) => ownerAccountId);
  const query = db.selectFrom('ownerAccounts').select('reference').where('id', '=', anyOf(accountIds));
  return (await query.orderBy('reference').limit(MOST_REFERENCES).execute()).map(({ reference }) => reference);
}

/**
 * What the card is to pay of each call. A member's credit comes off, and is held until the attempt closes.
 * @param {Db} trx
 * @param {SignedInUser} user
 * @param {LockedCall[]} calls
 */
async function partsToCharge(trx, user, calls) {
  const memberships = await trx
    .selectFrom('accountMembers')
    .select('ownerAccountId')
    .where('userId', '=', user.id)
    .execute();
  const heldByCall = new Map();
  for (const [accountId, own] of Object.entries(groupBy(calls, 'ownerAccountId'))) {
    if (!memberships.some(({ ownerAccountId }) => ownerAccountId === accountId)) continue;
    const creditCents = await findFreeCredit(trx, accountId);
    heldByCall.set(callTakingCredit(own, creditCents)?.id, creditCents);
  }
  return calls.map(({ id, ownerAccountId, holdingId, buildingId, amountCents }) => {
    const heldCents = heldByCall.get(id) ?? 0;
    return { callId: id, ownerAccountId, holdingId, buildingId, amountCents: amountCents - heldCents, heldCents };
  });
}

/**
 * Reserves the calls for a new attempt. Of several simultaneous requests, one gets through.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string[]} callIds
 * @param {{ amountCents?: number }} [seen]
 */
function claimCalls(portal, user, callIds, seen) {
  /** @param {Db} trx */
  async function lock(trx) {
    const calls = await lockVisibleCalls(trx, user, callIds);
    assertOneBuilding(calls);
    assertPayable(calls);
    const payee = await findPayee(trx, calls);
    const amountCents = totalOf(await partsToCharge(trx, user, calls));
    const refusal = cardRefusal({ acceptsCards: acceptsCards(portal, payee), amountCents });
    if (refusal) throw new ApiError(409, refusal, CARD_REFUSALS[refusal]);
    return calls;
  }

  return withoutOpenAttempts(portal, lock, async (trx, calls) => {
    const createdAt = portal.now();
    const parts = await partsToCharge(trx, user, calls);
    // A card is never charged another amount than its owner was shown.
    assertAsSeen({ amountCents: totalOf(parts) }, seen, { code: 'amount_changed' });
    const attempt = { id: randomUUID(), userId: user.id, amountCents: totalOf(parts), createdAt, checkedAt: createdAt };
    const payee = await findPayee(trx, calls);
    await trx
      .insertInto('cardAttempts')
      .values({ ...attempt, stripeAccountId: payee.stripeAccountId })
      .execute();
    if (payee.stripeAccountId) await watchAccount(trx, payee.stripeAccountId);
    await moveCalls(trx, idsOf(calls), 'processing', { attemptId: attempt.id });
    for (const { callId, heldCents } of parts.filter((part) => part.heldCents > 0)) {
      await trx.updateTable('calls').set({ heldCents }).where('id', '=', callId).execute();
    }

    const shared = { groupId: attempt.id, userId: user.id, date: parisDateOf(createdAt), createdAt };
    const payments = await trx
      .insertInto('payments')
      .values(parts.map(({ heldCents, ...part }) => ({ ...part, ...shared, method: 'card', status: 'pending' })))
      .returning(['id', 'callId'])
      .execute();
    return { attempt, payments, payee, references: await findReferences(trx, calls) };
  });
}

/** Resolves to false if the attempt was closed while Stripe was answering. @param {Db} db @param {string} attemptId @param {string} intentId */
const attachIntent = (db, attemptId, intentId) =>
  db.transaction().execute(async (trx) => {
    const attached = await trx
      .updateTable('cardAttempts')
      .set({ intentId })
      .where('id', '=', attemptId)
      .where('status', '=', 'open')
      .returning('id')
      .executeTakeFirst();
    if (attached)
      await trx.updateTable('payments').set({ reference: intentId }).where('groupId', '=', attemptId).execute();
    return attached !== undefined;
  });

/**
 * Trying later is of no use if the building's account is what Stripe refuses.
 * @param {Portal} portal
 * @param {string | null} accountId
 * @param {unknown} error
 */
async function explainFailure(portal, accountId, error) {
  const refusal = asRefusal(portal, error);
  if (!accountId || !isAboutRequest(error)) return refusal;
  const isStopped = await checkCardAccount(portal, accountId).catch((cause) => void asRefusal(portal, cause));
  return isStopped ? new ApiError(409, 'transfer_only', CARD_REFUSALS.transfer_only) : refusal;
}

/**
 * The client secret leaves only once its intent is stored on an open attempt. So whatever crashes, an intent that the
 * database does not know can never be charged.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string[]} requestedIds The first is the call whose payment is named in the reply.
 * @param {{ amountCents?: number }} [seen]
 */
export async function startCardPayment(portal, user, requestedIds, seen) {
  const { attempt, payments, payee, references } = await claimCalls(portal, user, requestedIds, seen);
  const { stripeAccountId } = payee;
  const stripe = /** @type {StripeGateway} */ (portal.stripe);
  const callIds = payments.flatMap((payment) => payment.callId ?? []);

  const intent = await stripe
    .createIntent({
      attemptId: attempt.id,
      amountCents: attempt.amountCents,
      description: `${payee.name} · ${references.join(' ')}`,
      accountId: stripeAccountId,
    })
    .catch(async (error) => {
      await giveUpAttempt(portal, { id: attempt.id, intentId: null });
      throw await explainFailure(portal, stripeAccountId, error);
    });

  if (!(await attachIntent(portal.db, attempt.id, intent.id))) {
    // Only to keep Stripe's dashboard tidy: nobody holds this intent's secret.
    await stripe.cancelIntent(intent.id, stripeAccountId).catch((error) => asRefusal(portal, error));
    throw new ApiError(409, 'payment_interrupted', 'The call changed while the payment was starting.');
  }
  const paymentId = payments[callIds.indexOf(requestedIds[0].toLowerCase())].id;
  return { clientSecret: intent.clientSecret, stripeAccountId, paymentId, amountCents: attempt.amountCents, callIds };
}

/**
 * The owner closed the card sheet. Stripe, not the app, says whether the call ends up paid, declined or open again.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string} callId
 * @param {string | undefined} paymentId Which attempt is meant, so that a late request leaves a newer one alone.
 */
export async function releaseCall(portal, user, callId, paymentId) {
  const call = await findCall(portal, user, callId);
  if (!call.attemptId) return call;
  if (paymentId) {
    const meant = portal.db
      .selectFrom('payments')
      .select('id')
      .where('id', '=', paymentId)
      .where('groupId', '=', call.attemptId);
    if (!(await meant.executeTakeFirst())) return call;
  }
  if (call.payerId !== user.id) {
    if (call.status !== 'processing') return call;
    throw new ApiError(409, 'paid_by_joint_owner', 'Another owner of this lot is paying this call.');
  }
  await cancelAttempts(portal, [call.attemptId]);
  return findCall(portal, user, callId);
}
