import { sql } from 'kysely';
import { PARIS, parisDateOf } from '#domain/dates.js';
import { IS_UNPAID } from '#server/features/money/calls/summary.js';
import { IS_WAITING } from '#server/features/money/ledger/parts.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ReachedStep } from '#domain/schemas/money/chasing.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Arrears go by the due date, so a declined call counts, as does one whose card payment is not confirmed yet. One
 * that is to be debited does not.
 * @param {Pick<Portal, 'db' | 'now'>} portal
 */
export const selectLateCalls = ({ db, now }) =>
  db
    .selectFrom('calls')
    .where(IS_UNPAID)
    .where('calls.dueDate', '<', parisDateOf(now()))
    .where('calls.debitId', 'is', null);

/**
 * A subquery, `debts`, with a row for each owner account whose late calls come to more than its credit.
 * @param {ReturnType<typeof selectLateCalls>} late
 */
export function debtsFrom(late) {
  /** @type {RawBuilder<{ ownerAccountId: string, buildingId: string, totalCents: number, creditCents: number, callCount: number, oldestDueDate: string }>} */
  const debts = sql`(
    select *, late_cents - credit_cents as total_cents from (
      select late.*, coalesce(
        (select sum(amount_cents) from payments where ${IS_WAITING} and owner_account_id = late.owner_account_id), 0
      ) as credit_cents
      from ${late
        .select(['calls.ownerAccountId', 'calls.buildingId'])
        .select(({ fn }) => [
          fn.sum('calls.amountCents').as('lateCents'),
          fn.countAll().as('callCount'),
          fn.min('calls.dueDate').as('oldestDueDate'),
        ])
        .groupBy(['calls.ownerAccountId', 'calls.buildingId'])} as late
      offset 0
    ) as owed where late_cents > credit_cents)`;
  return debts.as('debts');
}

/**
 * The last letter about the `debts` row in scope. One written before that debt fell due was about another.
 * @type {RawBuilder<ReachedStep | null>}
 */
export const REACHED = sql`(
  select json_build_object(
    'id', id, 'step', step, 'status', status, 'sentOn', sent_on, 'hasDemand', bool_or(step = 'demand') over ())
  from chase_letters
  where owner_account_id = debts.owner_account_id and status <> 'cancelled'
    and (created_at at time zone ${sql.lit(PARIS)})::date > debts.oldest_due_date
  order by created_at desc limit 1)`;

/** Why the `debts` row in scope is not to be chased. @type {RawBuilder<'plan' | 'dispute' | 'paying' | null>} */
export const OBSTACLE = sql`coalesce(
  (select reason from chase_holds where owner_account_id = debts.owner_account_id order by since, reason limit 1),
  (select 'paying' from calls where owner_account_id = debts.owner_account_id and ${IS_UNPAID} and attempt_id is not null limit 1))`;
