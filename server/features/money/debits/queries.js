import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { NOTICE_DAYS } from '#domain/accounting/debits.js';
import { chargesOfDebits } from '#domain/accounting/standing.js';
import { PARIS } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived } from '#server/features/buildings/index.js';
import { findWaitingParts } from '#server/features/money/ledger/parts.js';
import { findUnpaidCalls, freeCreditOf } from '#server/features/money/ledger/settle.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Creditor } from '#domain/schemas/money/debits.js' */
/** @import { Db } from '#server/db/database.js' */

/** Of the `buildings` row in scope. Null until it can take debits. @type {RawBuilder<(Creditor & { iban: string }) | null>} */
export const CREDITOR = sql`case when num_nulls(buildings.creditor_id, buildings.iban, buildings.account_holder) = 0
  then jsonb_build_object('creditorId', buildings.creditor_id, 'name', buildings.account_holder,
    'address', buildings.address, 'iban', buildings.iban) end`;

/** @type {RawBuilder<boolean>} */
export const TAKES_DEBITS = sql`${CREDITOR} is not null and ${isNotArchived('buildings.id')}`;

/** Of the `mandates` row in scope. A rejected debit was a use too. @type {RawBuilder<string>} */
export const LAST_USED_ON = sql`greatest(mandates.signed_on, mandates.used_before_on,
  (select max(date) from debits as used where used.mandate_id = mandates.id and used.run_id is not null))`;

/** @param {import('kysely').Expression<unknown>} accountId @returns {RawBuilder<boolean>} */
export const hasLot = (accountId) =>
  sql`exists (select from holdings where holdings.owner_account_id = ${accountId} and ended_on is null)`;

/** In the columns of the `Debit` schema. @param {Db} db */
export const selectDebits = (db) =>
  db
    .selectFrom('debits')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'debits.ownerAccountId')
    .leftJoin('debitRuns', 'debitRuns.id', 'debits.runId')
    .select(['debits.id', 'debits.ownerAccountId', 'runId', 'amountCents', 'status', 'reason', 'maskedIban'])
    .select(['ownerAccounts.name as ownerName', 'mandates.reference as mandateReference'])
    .select(({ fn }) => fn.coalesce('debitRuns.date', 'debits.date').as('date'))
    .select(/** @type {RawBuilder<boolean>} */ (sql`mandates.ended_at is not null`).as('isMandateEnded'));

/**
 * Each account's calls that no payment is under way for, and its free credit.
 * @param {Db} db
 * @param {string[]} accountIds
 */
export async function findWaiting(db, accountIds) {
  const calls = groupBy(await findUnpaidCalls(db, accountIds), 'ownerAccountId');
  const parts = groupBy(await findWaitingParts(db, accountIds), 'ownerAccountId');
  return Object.fromEntries(
    Object.entries(calls).map(([accountId, unpaid]) => [
      accountId,
      {
        calls: unpaid.filter(({ status }) => status !== 'processing'),
        creditCents: freeCreditOf(parts[accountId] ?? [], unpaid),
      },
    ]),
  );
}

/** @param {Awaited<ReturnType<typeof findWaiting>>[string]} account */
export const chargesOf = ({ calls, creditCents }) => chargesOfDebits(calls, creditCents, ({ debitId }) => debitId);

/** @type {RawBuilder<boolean>} */
const IS_SENT = sql`notices.status in ('emailed', 'posted')`;
/** @type {RawBuilder<boolean>} */
const WAS_POSTED_LATE = sql`notices.status = 'posted' and debits.date - ${sql.lit(NOTICE_DAYS)}
  < (coalesce(notices.printed_at, notices.posted_at) at time zone ${sql.lit(PARIS)})::date`;

/**
 * Announced debits, each with what it would take today. One is `isStale` when it can no longer go as announced.
 * @param {Db} db
 * @param {{ buildingId: string } | { accountIds: string[] }} scope
 */
export async function findAnnounced(db, scope) {
  const debits = await db
    .selectFrom('debits')
    .innerJoin('notices', 'notices.id', 'debits.noticeId')
    .innerJoin('buildings', 'buildings.id', 'debits.buildingId')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .select(['debits.id', 'debits.ownerAccountId', 'mandateId', 'debits.callIds', 'date', 'announcedCents', 'endedAt'])
    .select([TAKES_DEBITS.as('takesDebits'), IS_SENT.as('isSent'), WAS_POSTED_LATE.as('wasPostedLate')])
    .where((eb) =>
      'buildingId' in scope
        ? eb('debits.buildingId', '=', scope.buildingId)
        : eb('debits.ownerAccountId', '=', anyOf(scope.accountIds)),
    )
    .where('debits.status', '=', sql.lit('announced'))
    .orderBy('date')
    .orderBy('debits.id')
    .execute();
  const waiting = await findWaiting(
    db,
    debits.map(({ ownerAccountId }) => ownerAccountId),
  );
  const charges = new Map(Object.values(waiting).flatMap((own) => chargesOf(own).map((one) => [one.key, one])));
  return debits.map((debit) => {
    const { calls = [], amountCents = 0 } = charges.get(debit.id) ?? {};
    const isStale =
      amountCents === 0 ||
      amountCents > debit.announcedCents ||
      debit.wasPostedLate ||
      !!debit.endedAt ||
      !debit.takesDebits;
    return { ...debit, calls, amountCents, isStale };
  });
}

/** @typedef {Awaited<ReturnType<typeof findAnnounced>>[number]} Announced */
