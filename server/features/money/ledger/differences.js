// Bringing accounts into line with the firm's books, and taking that back.
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { tellAdjusted } from '#server/features/money/batches/adjustment.js';
import { issueAccountCalls } from '#server/features/money/calls/issue.js';
import { idsOf, lockCalls, moveCalls } from '#server/features/money/calls/status.js';
import { cancelCalls } from '#server/features/money/calls/withdraw.js';
import { freePartsOf } from './parts.js';
import { receive } from './receive.js';
import { reverseParts } from './takeBack.js';

/** @import { Call } from '#domain/schemas/money/calls.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Db} db @param {string[]} accountIds */
const entriesOf = (db, accountIds) => db.selectFrom('accountEntries').where('ownerAccountId', '=', anyOf(accountIds));

/**
 * @param {Db} db
 * @param {string[]} accountIds
 * @param {string[]} [ignoredIds] Entries that do not count.
 */
export async function findAccountsWithEntries(db, accountIds, ignoredIds = []) {
  /** @type {import('kysely').RawBuilder<import('kysely').SqlBool>} */
  const isCounted = sql`id not in (select unnest(${ignoredIds}::uuid[]))`;
  const rows = await entriesOf(db, accountIds).select('ownerAccountId').where(isCounted).distinct().execute();
  return new Set(rows.map(({ ownerAccountId }) => ownerAccountId));
}

/**
 * The sum of each account's entries up to the end of a day, or of those with one label.
 * @param {Db} db
 * @param {string[]} accountIds
 * @param {{ until: string } | { label: string }} which
 */
export async function findBalances(db, accountIds, which) {
  const rows = await entriesOf(db, accountIds)
    .select(['ownerAccountId', sql`sum(amount_cents)::bigint`.as('cents')])
    .where((eb) => ('until' in which ? eb('date', '<=', which.until) : eb('label', '=', which.label)))
    .groupBy('ownerAccountId')
    .execute();
  return new Map(rows.map(({ ownerAccountId, cents }) => [ownerAccountId, Number(cents)]));
}

/**
 * @param {Db} trx
 * @param {string[]} accountIds
 * @param {() => Promise<void>} write
 * @returns {Promise<string[]>} The entries that it added to these accounts.
 */
async function notingEntries(trx, accountIds, write) {
  const entries = entriesOf(trx, accountIds);
  const { last } = await entries.select((eb) => eb.fn.max('position').as('last')).executeTakeFirstOrThrow();
  await write();
  return idsOf(
    await entries
      .select('id')
      .where('position', '>', last ?? 0)
      .execute(),
  );
}

/**
 * The credits among these entries, by label, with the parts that they have been cut into.
 * @param {Db} trx
 * @param {string[]} entryIds
 */
async function findCredits(trx, entryIds) {
  const parts = await trx
    .selectFrom('accountEntries')
    .innerJoin('payments', 'payments.groupId', 'accountEntries.groupId')
    .select(['payments.id', 'buildingId', 'label', 'accountEntries.date'])
    .where('accountEntries.id', '=', anyOf(entryIds))
    .execute();
  return Object.values(groupBy(parts, 'label')).map((alike) => ({ ...alike[0], partIds: idsOf(alike) }));
}

/**
 * Posts a call for each positive amount and a credit for each negative one. The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {object} differences
 * @param {string} differences.buildingId
 * @param {'opening' | 'adjustment'} differences.kind
 * @param {Call['nature']} differences.nature
 * @param {string} differences.label
 * @param {string} differences.date A credit is never dated later than today.
 * @param {string} differences.postedBy
 * @param {{ ownerAccountId: string, amountCents: number }[]} differences.amounts
 * @returns {Promise<string[]>} The entries' ids.
 */
export async function postDifferences(trx, portal, { buildingId, kind, nature, label, date, postedBy, amounts }) {
  const [calls, credits] = partition(amounts, ({ amountCents }) => amountCents > 0);
  const today = parisDateOf(portal.now());
  const arrivals = credits.map(({ ownerAccountId, amountCents }) => ({
    reference: label,
    parts: [{ ownerAccountId, amountCents: -amountCents }],
  }));
  const accountIds = amounts.map(({ ownerAccountId }) => ownerAccountId);
  /** @type {string[]} */
  let mailedTo = [];
  const entryIds = await notingEntries(trx, accountIds, async () => {
    if (arrivals.length > 0) {
      const day = date < today ? date : today;
      await receive(trx, portal, { buildingId, method: 'credit', date: day, recordedBy: postedBy, arrivals });
    }
    if (amounts.length === 0) return;
    const given = arrivals.flatMap(({ parts }) => parts);
    mailedTo = await issueAccountCalls(trx, portal, {
      kind,
      nature,
      label,
      dueDate: date,
      issuedBy: postedBy,
      calls,
      credits: given,
    });
  });
  // An opening balance is no news.
  for (const { partIds, ...credit } of kind === 'opening' ? [] : await findCredits(trx, entryIds)) {
    await tellAdjusted(trx, portal, credit, { partIds, mailedTo });
  }
  return entryIds;
}

/**
 * Whether anything has happened on the accounts of these entries since they were posted, a card payment included.
 * @param {Db} db
 * @param {string[]} entryIds
 * @param {string[]} ignoredIds Entries that do not count.
 */
export async function hasMovedSince(db, entryIds, ignoredIds) {
  /** @type {import('kysely').RawBuilder<{ hasMoved: boolean }>} */
  const query = sql`
    with posted as (select owner_account_id, position from account_entries where id = any(${entryIds}::uuid[]))
    select exists (
      select id from account_entries
      where owner_account_id in (select owner_account_id from posted) and position > (select min(position) from posted)
      except select unnest(${[...entryIds, ...ignoredIds]}::uuid[])
    ) or exists (
      select from calls where owner_account_id in (select owner_account_id from posted) and (attempt_id is not null or status = 'processing')
        and status in ('open', 'processing', 'failed')
    ) as has_moved`;
  return (await query.execute(db)).rows[0].hasMoved;
}

/**
 * Cancels the calls and reverses the credits of `postDifferences`, by entries of the same dates, so that the balance
 * of any day is what it was. The caller holds the building's lock, and has checked `hasMovedSince`.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string[]} entryIds
 * @param {{ staffId: string, reason: string }} reversal
 * @returns {Promise<string[]>} The new entries' ids.
 */
export async function reverseDifferences(trx, portal, entryIds, { staffId, reason }) {
  const entries = await trx.selectFrom('accountEntries').selectAll().where('id', '=', anyOf(entryIds)).execute();
  const debits = entries.filter(({ callId }) => callId);
  const accountIds = entries.map(({ ownerAccountId }) => ownerAccountId);
  return notingEntries(trx, accountIds, async () => {
    for (const alike of Object.values(groupBy(debits, 'label'))) {
      const callIds = alike.flatMap(({ callId }) => callId ?? []);
      // Earlier credit may have settled them.
      await freePartsOf(trx, callIds);
      await moveCalls(trx, callIds, 'open');
      await cancelCalls(trx, portal, await lockCalls(trx, callIds), {
        withdrawnBy: staffId,
        reason,
        date: alike[0].date,
      });
    }
    for (const { partIds, date, ...credit } of await findCredits(trx, entryIds)) {
      await reverseParts(trx, portal, partIds, { reversedBy: staffId, reason, date });
      await tellAdjusted(trx, portal, credit, { partIds, status: 'cancelled' });
    }
  });
}
