// Every entry is written here, from the calls and payments that it is about, so that the two cannot disagree.
import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';

/** @import { Expression, RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/** @param {Db} trx @param {RawBuilder<unknown>} rows */
const post = (trx, rows) =>
  sql`
    insert into account_entries (owner_account_id, date, kind, amount_cents, label, method, call_id, group_id, created_at)
    ${rows}`.execute(trx);

/** Stripe's id for a card payment means nothing to an owner. */
const PAYMENT_LABEL = sql`coalesce(case when method <> 'card' then reference end, '')`;

/**
 * A call is owed from its due date.
 * @param {Db} trx
 * @param {Expression<SqlBool>} which
 */
export const postCalls = (trx, which) =>
  post(
    trx,
    sql`select owner_account_id, due_date, 'call', amount_cents, label, null, id, null, created_at
      from calls where ${which} order by created_at, amount_cents desc`,
  );

/**
 * Never dated before the call that it cancels.
 * @param {Db} trx
 * @param {string[]} callIds
 * @param {Date} now
 * @param {string} [date]
 */
export const postWithdrawals = (trx, callIds, now, date = parisDateOf(now)) =>
  post(
    trx,
    sql`select owner_account_id, greatest(due_date, ${date}::date), 'withdrawal', -amount_cents, label, null,
        id, null, ${now}::timestamptz
      from calls where id = any(${callIds}::uuid[])`,
  );

/**
 * Call it before the calls change account.
 * @param {Db} trx
 * @param {{ id: string, ownerAccountId: string }[]} moves
 * @param {Date} now
 */
export const postHandOvers = (trx, moves, now) =>
  post(
    trx,
    sql`select side.account_id, due_date, 'handOver', side.cents, label, null, calls.id, null, ${now}::timestamptz
      from jsonb_to_recordset(${JSON.stringify(moves)}::jsonb) as moves (id uuid, "ownerAccountId" uuid)
      join calls on calls.id = moves.id and owner_account_id <> "ownerAccountId",
      lateral (values (owner_account_id, -amount_cents), ("ownerAccountId", amount_cents)) as side (account_id, cents)`,
  );

/**
 * One entry for each payment and account, however many calls it covers.
 * @param {Db} trx
 * @param {Expression<SqlBool>} which
 */
export const postReceipts = (trx, which) =>
  post(
    trx,
    sql`select owner_account_id, date, 'receipt', -sum(amount_cents), ${PAYMENT_LABEL}, method, null, group_id, created_at
      from payments where ${which} group by owner_account_id, group_id, date, method, reference, created_at`,
  );

/**
 * @param {Db} trx
 * @param {string[]} paymentIds
 * @param {Date} now
 * @param {{ date?: string, label?: string }} terms By default today, and the payment's own label.
 */
export const postReversals = (trx, paymentIds, now, { date = parisDateOf(now), label }) =>
  post(
    trx,
    sql`select owner_account_id, ${date}::date, 'reversal', sum(amount_cents), coalesce(${label ?? null}, ${PAYMENT_LABEL}),
        method, null, group_id, ${now}::timestamptz
      from payments where id = any(${paymentIds}::uuid[]) group by owner_account_id, group_id, method, reference`,
  );

/**
 * @param {Db} trx
 * @param {Omit<import('kysely').Insertable<import('#server/db/tables/calls.js').AccountEntriesTable>, 'kind'>} refund
 */
export const postRefund = (trx, refund) =>
  trx
    .insertInto('accountEntries')
    .values({ ...refund, kind: 'refund' })
    .execute();

/**
 * @param {Db} trx
 * @param {{ id: string, refundId: string, recordedBy: string, note: string, now: Date }} reversal
 */
export const postRefundReversal = (trx, { id, refundId, recordedBy, note, now }) =>
  sql`
    insert into account_entries (id, owner_account_id, date, kind, amount_cents, label, method, group_id, recorded_by, note, created_at)
    select ${id}, owner_account_id, ${parisDateOf(now)}, 'refundReversal', -amount_cents, label, method, id, ${recordedBy}, ${note}, ${now}
    from account_entries where id = ${refundId}`.execute(trx);
