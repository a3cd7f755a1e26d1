import { sql } from 'kysely';
import { isAttemptExpired } from '#domain/accounting/payments.js';
import { moneyVisibleTo } from '#server/features/money/visibility.js';
import { sweepAccounts } from './accountSweep.js';
import { cancelAttempt, refreshAttempt } from './attempts.js';
import { askInGroups } from './inGroups.js';

/** @import { Portal } from '#server/portal.js' */

/** Time for a webhook to come, and for Pay to hear back from Stripe. */
const GRACE_MS = 30_000;
const ATTEMPTS_PER_SWEEP = 500;

/**
 * After an unlinking or a deletion, nobody can release the attempt.
 * @type {import('kysely').RawBuilder<boolean>}
 */
const hasPayerLeft = sql`exists (
  select from payments where payments.group_id = card_attempts.id
    and ${moneyVisibleTo({ id: sql`payments.user_id`, role: 'coowner' }, 'payments')} is not true)`;

/**
 * An attempt dated by a clock that ran ahead would not be swept, nor expire, until that date came round again.
 * @param {Portal['db']} db
 * @param {Date} now
 */
const rewindFutureMarks = (db, now) =>
  sql`
    update card_attempts set created_at = least(created_at, ${now}), checked_at = least(checked_at, ${now})
    where status = 'open' and greatest(created_at, checked_at) > ${new Date(now.getTime() + GRACE_MS)}`.execute(db);

/**
 * Settles what no webhook and no app reported: lost webhooks, apps killed with the sheet open, a crash during Pay.
 * @param {Portal} portal
 */
export async function sweepAttempts(portal) {
  const now = portal.now();
  await rewindFutureMarks(portal.db, now);
  const attempts = await portal.db
    .selectFrom('cardAttempts')
    .select(['id', 'intentId', 'stripeAccountId', 'createdAt', hasPayerLeft.as('hasPayerLeft')])
    .where('status', '=', sql.lit('open'))
    .where('createdAt', '<=', new Date(now.getTime() - GRACE_MS))
    .orderBy('checkedAt')
    .limit(ATTEMPTS_PER_SWEEP)
    .execute();

  /** @param {(typeof attempts)[number]} attempt */
  async function settle(attempt) {
    // One that keeps failing goes to the back, rather than holding up the others.
    await portal.db.updateTable('cardAttempts').set({ checkedAt: now }).where('id', '=', attempt.id).execute();
    const isAbandoned = isAttemptExpired(attempt.createdAt, now) || attempt.hasPayerLeft || !attempt.intentId;
    return isAbandoned ? cancelAttempt(portal, attempt) : refreshAttempt(portal, attempt);
  }

  await askInGroups(portal, attempts, settle);
}

/** The attempts come first, since owners are waiting on them. @param {Portal} portal */
export const sweepCards = (portal) => sweepAttempts(portal).finally(() => sweepAccounts(portal));
