import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { accountsOfMember, selectOwnerAccounts } from '#server/features/buildings/index.js';
import { IS_UNPAID } from '#server/features/money/calls/summary.js';
import { unpaidVisibleTo } from '#server/features/money/visibility.js';
import { IS_WAITING } from './parts.js';

/** @import { Expression, RawBuilder, SqlBool } from 'kysely' */
/** @import { Standing } from '#domain/schemas/money/calls.js' */

/**
 * Where owner accounts stand: a subquery, in its parentheses, with a row for each that has an unpaid call or credit. Its
 * columns are `owner_account_id` and those of the `Standing` schema.
 * @param {object} scope
 * @param {Expression<SqlBool>} scope.calls Which calls count.
 * @param {Expression<unknown>} scope.accountIds An array: the accounts whose credit counts.
 * @param {Expression<unknown>} scope.today
 * @returns {RawBuilder<Standing & { ownerAccountId: string }>}
 */
export const selectStandings = ({ calls, accountIds, today }) => sql`(
  select *, greatest(fallen_cents - credit_cents, 0) as due_now_cents
  from (
    select
      owner_account_id,
      sum(payable)::bigint as due_cents,
      sum(processing)::bigint as processing_cents,
      coalesce(sum(payable) filter (where due_date <= ${today}), 0)::bigint as fallen_cents,
      greatest(sum(credit), 0)::bigint as credit_cents,
      min(due_date) filter (where payable > 0) as next_due_date,
      coalesce(json_agg(json_build_object(
        'id', id, 'lotId', (select lot_id from holdings where holdings.id = holding_id), 'dueDate', due_date,
        'amountCents', payable + processing, 'isProcessing', payable = 0, 'debitOn', debit_on
      ) order by due_date, id) filter (where id is not null), '[]') as calls
    from (
      select owner_account_id, id, holding_id, due_date, debit_on,
        case when status = 'processing' then 0 else amount_cents end as payable,
        case when status = 'processing' then amount_cents - held_cents else 0 end as processing,
        case when status = 'processing' then -held_cents else 0 end as credit
      from calls where ${IS_UNPAID} and ${calls}
      union all
      select owner_account_id, null, null, null, null, 0, 0, amount_cents
      from payments where ${IS_WAITING} and owner_account_id = any(${accountIds})
    ) as sums
    group by owner_account_id
  ) as totals)`;

/**
 * The same for a co-owner: the calls that they see, and the credit of the accounts of which they are a member.
 * @param {Omit<import('#server/features/buildings/index.js').Reader, 'role'>} owner
 * @param {Expression<unknown>} today
 * @param {Expression<SqlBool>} [only] Narrows the calls.
 */
export const selectOwnStandings = (owner, today, only = sql`true`) =>
  selectStandings({
    calls: sql`${unpaidVisibleTo({ ...owner, role: 'coowner' })} and ${only}`,
    accountIds: owner.accountIds ?? accountsOfMember(owner.id),
    today,
  });

/**
 * The sum of an account's entries, later calls included.
 * @param {Expression<unknown>} accountId
 * @returns {RawBuilder<number>}
 */
const balanceOf = (accountId) =>
  sql`(select coalesce(sum(amount_cents), 0)::bigint from account_entries where owner_account_id = ${accountId})`;

/**
 * A subquery, in its parentheses, that gives one row: the `AccountFigures` of one account.
 * @param {Expression<unknown>} accountId
 * @param {string} today
 * @returns {RawBuilder<import('#domain/schemas/owners/owners.js').AccountFigures>}
 */
const figuresOfAccount = (accountId, today) => sql`(
  select ${balanceOf(accountId)} as balance_cents, coalesce(max(due_now_cents), 0) as due_now_cents,
    coalesce(max(credit_cents), 0) as credit_cents
  from ${selectStandings({
    calls: sql`calls.owner_account_id = ${accountId}`,
    accountIds: sql`array[${accountId}]`,
    today: sql`${today}::date`,
  })} as standing)`;

/**
 * The owner accounts that this user may see, with their figures of today.
 * @param {import('#server/portal.js').Portal} portal
 * @param {import('#server/features/buildings/index.js').Viewer} user
 */
export const selectAccountsWithFigures = ({ db, now }, user) =>
  selectOwnerAccounts(db, user)
    .crossJoinLateral(figuresOfAccount(sql`owner_accounts.id`, parisDateOf(now())).as('figures'))
    .selectAll('figures');
