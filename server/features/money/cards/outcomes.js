// What Stripe says of an intent becomes the status of calls and payments here, and nowhere else. Each step looks at the
// attempt's stored status under a lock, so that hearing a thing twice, late or out of order changes nothing.
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { totalOf } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { detachAttempt, idsOf, moveCalls } from '#server/features/money/calls/status.js';
import { postReceipts } from '#server/features/money/ledger/post.js';
import { settleAccounts } from '#server/features/money/ledger/settle.js';
import { raiseFlag } from './flags.js';

/** @import { Selectable } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { CardAttemptsTable } from '#server/db/tables/calls.js' */
/** @import { Decline, Intent } from '#server/gateways/stripeEvents.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {NonNullable<Awaited<ReturnType<typeof lockAttempt>>>} LockedAttempt */

/**
 * @param {Db} trx
 * @param {'id' | 'intentId'} column
 * @param {string} value
 */
export async function lockAttempt(trx, column, value) {
  const named = trx.selectFrom('cardAttempts').where(column, '=', value);
  const parts = trx.selectFrom('payments').where('groupId', '=', named.select('id'));
  const buildings = await lockBuildings(trx, parts.select('buildingId'));
  if (buildings.length === 0) return undefined;
  const attempt = await named.selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
  const payments = await parts.select(['id', 'callId', 'ownerAccountId', 'amountCents']).orderBy('callId').execute();
  return { ...attempt, payments };
}

/**
 * The credit that the attempt held is free again, for its calls first if the card has paid the rest of them.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {LockedAttempt} attempt
 * @param {'succeeded' | 'cancelled'} status
 * @param {LockedAttempt['payments']} [arrived]
 */
async function close(trx, portal, { id, payments }, status, arrived) {
  await trx.updateTable('cardAttempts').set({ status }).where('id', '=', id).execute();
  await trx
    .updateTable('payments')
    .set({ status: 'cancelled' })
    .where('groupId', '=', id)
    .where('status', '=', 'pending')
    .execute();
  await detachAttempt(trx, id);
  return settleAccounts(trx, portal, uniq(payments.map(({ ownerAccountId }) => ownerAccountId)), { arrived });
}

/** @param {Db} trx @param {LockedAttempt} attempt @param {Decline} decline */
async function recordDecline(trx, { id }, decline) {
  const calls = await trx.selectFrom('calls').select('id').where('attemptId', '=', id).execute();
  await trx.updateTable('payments').set({ status: 'failed', decline }).where('groupId', '=', id).execute();
  await moveCalls(trx, idsOf(calls), 'failed', { decline });
}

/** @param {Db} trx @param {Portal} portal @param {LockedAttempt} attempt @param {Intent} intent */
async function recordSuccess(trx, portal, attempt, intent) {
  const source = { stripeId: intent.id, intentId: intent.id };
  if (intent.receivedCents !== attempt.amountCents || intent.currency !== 'eur') {
    await close(trx, portal, attempt, 'succeeded');
    const paymentId = attempt.payments[0].id;
    return raiseFlag(trx, portal, { ...source, kind: 'unmatched', amountCents: intent.receivedCents, paymentId });
  }

  // The money is recorded for what it is, whatever has become of its calls since the sheet was opened.
  await trx
    .updateTable('payments')
    .set({ status: 'succeeded', decline: null, date: parisDateOf(portal.now()), callId: null, holdingId: null })
    .where('groupId', '=', attempt.id)
    .execute();
  await postReceipts(trx, sql`group_id = ${attempt.id}`);
  const paidIds = await close(trx, portal, attempt, 'succeeded', attempt.payments);

  const surplus = attempt.payments.filter(({ callId }) => !paidIds.some((id) => id === callId));
  if (surplus.length === 0) return;
  await raiseFlag(trx, portal, { ...source, kind: 'surplus', amountCents: totalOf(surplus), paymentId: surplus[0].id });
}

/**
 * @param {Portal} portal
 * @param {Intent} intent From a signed webhook, or read from Stripe.
 */
export const applyIntent = (portal, intent) =>
  portal.db.transaction().execute(async (trx) => {
    const attempt = await lockAttempt(trx, 'intentId', intent.id);
    if (!attempt) {
      // Ours, yet unknown: the database was restored to a time before this payment.
      if (intent.status !== 'succeeded' || !intent.attemptId) return;
      const flag = { stripeId: intent.id, intentId: intent.id, amountCents: intent.receivedCents, paymentId: null };
      return raiseFlag(trx, portal, { ...flag, kind: 'unmatched' });
    }
    if (attempt.stripeAccountId !== intent.accountId) return;
    if (intent.status === 'succeeded' && attempt.status !== 'succeeded')
      return recordSuccess(trx, portal, attempt, intent);
    if (attempt.status !== 'open') return;
    if (intent.decline) await recordDecline(trx, attempt, intent.decline);
    if (intent.status === 'cancelled') await close(trx, portal, attempt, 'cancelled');
  });

/**
 * Closes an attempt that Stripe has no say in. Without an intent that is safe, since no client secret was given out.
 * With one that this Stripe account does not know, staff are asked to check.
 * @param {Portal} portal
 * @param {Pick<Selectable<CardAttemptsTable>, 'id' | 'intentId'>} seen Nothing is done if it has gained an intent since.
 */
export const giveUpAttempt = (portal, { id, intentId }) =>
  portal.db.transaction().execute(async (trx) => {
    const attempt = await lockAttempt(trx, 'id', id);
    if (attempt?.status !== 'open' || attempt.intentId !== intentId) return;
    await close(trx, portal, attempt, 'cancelled');
    if (!intentId) return;
    const flag = { stripeId: intentId, intentId, amountCents: attempt.amountCents, paymentId: attempt.payments[0].id };
    await raiseFlag(trx, portal, { ...flag, kind: 'unverified' });
  });
