import { sql } from 'kysely';

/** @import { Expression, RawBuilder } from 'kysely' */

/** Written out, and as in the migration, so that prepared statements can use the indexes of unpaid calls. */
export const IS_UNPAID = /** @type {RawBuilder<boolean>} */ (sql`calls.status in ('open', 'processing', 'failed')`);

/** Totals over unpaid calls: a call being paid by card is no longer due, and is counted apart. */
const BALANCE_COLUMNS = sql`
  coalesce(sum(calls.amount_cents) filter (where calls.status <> 'processing'), 0) as due_cents,
  coalesce(sum(calls.amount_cents - calls.held_cents) filter (where calls.status = 'processing'), 0) as processing_cents,
  min(calls.due_date) filter (where calls.status <> 'processing') as next_due_date`;

/**
 * A subquery, in its parentheses, that gives one row: `due_cents`, `processing_cents` and `next_due_date`.
 * @param {Expression<unknown>} holdingId
 */
export const balanceOfHolding = (holdingId) =>
  sql`(select ${BALANCE_COLUMNS} from calls where calls.holding_id = ${holdingId} and ${IS_UNPAID})`;

/**
 * A subquery, in its parentheses, that gives one row: `paid_cents` and `unpaid_cents`. Withdrawn calls are in neither.
 * @param {Expression<unknown>} batchId
 */
export const progressOfBatch = (batchId) => sql`(
  select
    coalesce(sum(calls.amount_cents) filter (where calls.status = 'paid'), 0) as paid_cents,
    coalesce(sum(calls.amount_cents) filter (where ${IS_UNPAID}), 0) as unpaid_cents
  from calls where calls.batch_id = ${batchId})`;
