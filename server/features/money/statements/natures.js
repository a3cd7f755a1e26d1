import { sql } from 'kysely';
import { PARIS } from '#domain/dates.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Call } from '#domain/schemas/money/calls.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * A lateral subquery: the `calls` row in scope, cut by nature. What no line of its breakdown gives a nature to has the
 * call's own, so the parts always add up to the call. A nature may come more than once.
 * @type {RawBuilder<{ nature: Call['nature'], cents: number }>}
 */
export const NATURE_PARTS = sql`(
  with lines as (
    select nature, "amountCents" as cents
    from jsonb_to_recordset(calls.breakdown) as line (nature text, "amountCents" bigint) where nature is not null)
  select * from lines
  union all
  select calls.nature, calls.amount_cents - coalesce(sum(cents), 0)::bigint from lines
  having calls.amount_cents <> coalesce(sum(cents), 0))`;

/**
 * What each of these lots had in the works fund on each of these days: all that its successive owners had paid in. It
 * stays with the lot on a sale, so the caller decides who may see which day. Shares of nothing are left out.
 * @param {Db} db
 * @param {string[]} lotIds
 * @param {string[]} dates
 */
export async function findWorksFundShares(db, lotIds, dates) {
  /** @type {RawBuilder<{ lotId: string, date: string, amountCents: number }>} */
  const shares = sql`
    with paid_in as materialized (
      select holdings.lot_id, (calls.paid_at at time zone ${sql.lit(PARIS)})::date as paid_on, parts.cents
      from holdings join calls on calls.holding_id = holdings.id, lateral ${NATURE_PARTS} as parts
      where holdings.lot_id = any(${lotIds}::uuid[]) and calls.status = 'paid' and parts.nature = 'worksFund')
    select lot_id, date, sum(cents)::bigint as amount_cents
    from paid_in join unnest(${dates}::date[]) as date on paid_on <= date
    group by lot_id, date having sum(cents) <> 0`;
  return (await shares.execute(db)).rows;
}
