import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { alreadyProcessing } from '#server/features/money/calls/status.js';
import { asRefusal } from '#server/http/stripeRefusal.js';
import { applyIntent, giveUpAttempt } from './outcomes.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { LockedCall } from '#server/features/money/calls/status.js' */

/** @typedef {{ id: string, intentId: string | null, stripeAccountId: string | null }} Attempt */

/**
 * Asks Stripe where an attempt stands and applies the answer, as a webhook would have.
 * @param {Portal} portal
 * @param {Attempt} attempt
 */
export async function refreshAttempt(portal, { intentId, stripeAccountId }) {
  const intent = intentId ? await portal.stripe?.findIntent(intentId, stripeAccountId) : null;
  if (intent) await applyIntent(portal, intent);
  return intent;
}

/**
 * Makes sure that an attempt can no longer be charged. It may turn out to be paid instead, or stay open because the bank
 * is already processing it.
 * @param {Portal} portal
 * @param {Attempt} attempt
 */
export async function cancelAttempt(portal, attempt) {
  // Read first, because cancelling wipes the reason of a decline.
  const intent = await refreshAttempt(portal, attempt);
  if (!intent) return giveUpAttempt(portal, attempt);
  if (intent.status !== 'waiting' && intent.status !== 'authenticating') return;
  const outcome = await portal.stripe?.cancelIntent(intent.id, intent.accountId);
  if (outcome) await applyIntent(portal, outcome);
}

/**
 * Changes calls once no intent can be charged for them. Stripe is asked between two transactions, never inside one.
 * @template Result
 * @param {Portal} portal
 * @param {(trx: Db) => Promise<LockedCall[]>} lock Locks the calls, and throws if the request is to be refused. It runs
 *   before any intent is cancelled and again after, when one may have turned out to be paid.
 * @param {(trx: Db, calls: LockedCall[]) => Promise<Result>} change
 * @returns {Promise<Result>}
 */
export async function withoutOpenAttempts(portal, lock, change) {
  const tryChange = () =>
    portal.db.transaction().execute(async (trx) => {
      const calls = await lock(trx);
      const attemptIds = uniq(calls.flatMap((call) => call.attemptId ?? []));
      return attemptIds.length > 0 ? { attemptIds } : { result: await change(trx, calls) };
    });

  const first = await tryChange();
  if (!first.attemptIds) return first.result;
  await cancelAttempts(portal, first.attemptIds);
  const second = await tryChange();
  if (!second.attemptIds) return second.result;
  throw alreadyProcessing();
}

/** @param {Portal} portal @param {string[]} ids */
export async function cancelAttempts(portal, ids) {
  const attempts = await portal.db
    .selectFrom('cardAttempts')
    .select(['id', 'intentId', 'stripeAccountId'])
    .where('id', '=', anyOf(ids))
    .where('status', '=', 'open')
    .execute();
  try {
    for (const attempt of attempts) await cancelAttempt(portal, attempt);
  } catch (error) {
    throw asRefusal(portal, error);
  }
}
