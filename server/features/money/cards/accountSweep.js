// Makes up for lost webhooks about refunds, disputes and accounts. Each account's events are read from where the last
// reading ended, so the cost follows what happened since, and not how many payments there have been.
import { sql } from 'kysely';
import { checkCardAccount } from '#server/features/buildings/index.js';
import { isUnknownAccount } from '#server/gateways/stripe.js';
import { askInGroups } from './inGroups.js';
import { applyMovement } from './returns.js';

/** @import { Selectable } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { StripeAccountsTable } from '#server/db/tables/calls.js' */
/** @import { StripeGateway } from '#server/gateways/stripe.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Selectable<StripeAccountsTable>} Watched */

const PLATFORM = 'platform';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const EVERY_MS = 15 * MINUTE_MS;
const ACCOUNTS_PER_SWEEP = 100;
/** An event may be listed a little after a later one. */
const OVERLAP_MS = 5 * MINUTE_MS;
/** Stripe lists events for 30 days. */
const EVENTS_KEPT_MS = 29 * DAY_MS;
/** How long after its last payment an account that no building uses is still read. */
const WATCHED_FOR_MS = 400 * DAY_MS;

/** @param {Db} db @param {string} id */
export const watchAccount = (db, id) =>
  db
    .insertInto('stripeAccounts')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

/** @param {Db} db @param {string | null} accountId */
export async function isWatched(db, accountId) {
  const watched = db.selectFrom('stripeAccounts').select('id').where('id', '=', accountId);
  return accountId === null || Boolean(await watched.executeTakeFirst());
}

/** @param {Db} db @param {Date} now */
async function findDueAccounts(db, now) {
  const ago = (/** @type {number} */ ms) => new Date(now.getTime() - ms);
  await sql`
    insert into stripe_accounts (id) select distinct stripe_account_id from buildings
    where stripe_account_id is not null and stripe_account_id not in (select id from stripe_accounts)
    order by 1 on conflict do nothing`.execute(db);
  const isInUse = sql`(id = ${PLATFORM}
    or id in (select stripe_account_id from buildings where archived_at is null or card_problem is not null)
    or exists (
      select from card_attempts where stripe_account_id = stripe_accounts.id and created_at > ${ago(WATCHED_FOR_MS)}))`;
  return (
    db
      .selectFrom('stripeAccounts')
      .selectAll()
      // A time in the future was written by a clock that ran ahead.
      .where(sql`(tried_at between ${ago(EVERY_MS)} and ${now})`, 'is not', true)
      .where(isInUse, '=', true)
      .orderBy('triedAt', (order) => order.asc().nullsFirst())
      .limit(ACCOUNTS_PER_SWEEP)
      .execute()
  );
}

/**
 * The mark moves only once every event has been applied. Applying one again changes nothing.
 * @param {Portal} portal
 * @param {StripeGateway} stripe
 * @param {Watched} account
 */
async function readMovements(portal, stripe, { id, lastEventIds, readAt, ...account }) {
  const now = portal.now();
  // The first mark is the database's time, which may have run ahead.
  const readUntil = account.readUntil < now ? account.readUntil : now;
  const accountId = id === PLATFORM ? null : id;
  const since = new Date(readUntil.getTime() - OVERLAP_MS);
  const events = await stripe.listMovementEvents(accountId, since);
  const unseen = events.filter((event) => !lastEventIds.includes(event.id)).flatMap(({ movement }) => movement ?? []);
  const hasGap = now.getTime() - (readAt ?? readUntil).getTime() > EVENTS_KEPT_MS;
  const forgotten = hasGap ? await stripe.listMovements(accountId, since) : [];
  for (const movement of [...forgotten, ...unseen]) await applyMovement(portal, stripe, movement);

  const latest = events.at(-1)?.createdAt ?? readUntil;
  const recent = events.filter(({ createdAt }) => createdAt.getTime() >= latest.getTime() - OVERLAP_MS - 1000);
  await portal.db
    .updateTable('stripeAccounts')
    .set({ readAt: now, readUntil: latest, lastEventIds: recent.map((event) => event.id) })
    .where('id', '=', id)
    .execute();
}

/** @param {Portal} portal */
export async function sweepAccounts(portal) {
  const { db, stripe } = portal;
  if (!stripe) return;

  const sweep = async (/** @type {Watched} */ account) => {
    // One that keeps failing waits its turn, rather than holding up the others.
    await db.updateTable('stripeAccounts').set({ triedAt: portal.now() }).where('id', '=', account.id).execute();
    if (account.id !== PLATFORM) await checkCardAccount(portal, account.id);
    await readMovements(portal, stripe, account).catch((error) => {
      if (!isUnknownAccount(error)) throw error;
    });
  };
  await askInGroups(portal, await findDueAccounts(db, portal.now()), sweep);
}
