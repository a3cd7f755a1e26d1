import { sql } from 'kysely';
import { parisDateOf } from '#domain/dates.js';
import { REACHES_OWNER } from './queries.js';

/** @import { Portal } from '#server/portal.js' */

/**
 * @typedef {object} Cancellation
 * @property {string[]} callIds Cancelled, or no longer their account's.
 * @property {string} [formerAccountId] The account that they were taken from, if they are now another's.
 * @property {string} [creditsOfBatchId] An adjustment whose credits were taken back.
 */

/**
 * Its invitations go with its last lot, so only its earlier notices still know its addresses.
 * @param {string} [accountId]
 */
const hasNothingLeft = (accountId) => sql`exists (
  select from owner_accounts as former where id = ${accountId ?? null}::uuid and delivery <> 'post' and email is null
    and not exists (select from holdings where owner_account_id = former.id and ended_on is null)
    and not exists (select from calls where owner_account_id = former.id))`;

/**
 * The drafts that cancel what accounts were told of. Each asks for what is due by the date of what it cancels.
 * @param {Portal} portal
 * @param {Cancellation} cancellation
 */
export const draftCancellations = ({ now }, { callIds, formerAccountId, creditsOfBatchId }) => sql`
  select owner_account_id, null::uuid, 'cancellation', string_agg(distinct label, ', '),
    greatest(max(due_date), ${parisDateOf(now())}::date), array_remove(array_agg(call_id), null), -sum(cents),
    array_agg(distinct notice_id),
    case when bool_or(status in ('toPost', 'posted')) then '{}'
      when ${hasNothingLeft(formerAccountId)} then (
        select coalesce(array_agg(distinct email), '{}') from notice_mails
        where notice_id = any(array_agg(cancelled.notice_id)) and email is not null) end
  from (
    select told.*, called.id, called.amount_cents, called.label, called.due_date
    from calls as called cross join lateral (
      select id, owner_account_id, status from notices
      where owner_account_id = coalesce(${formerAccountId ?? null}::uuid, called.owner_account_id)
        and (called.status = 'cancelled' or owner_account_id <> called.owner_account_id)
        and called.id = any(call_ids) and kind <> 'cancellation' and ${REACHES_OWNER}
      order by created_at desc limit 1
    ) as told
    where called.id = any(${callIds}::uuid[])
    union all
    select id, owner_account_id, status, null, amount_cents, label, due_date from notices
    where batch_id = ${creditsOfBatchId ?? null}::uuid and amount_cents < 0 and ${REACHES_OWNER}
  ) as cancelled (notice_id, owner_account_id, status, call_id, cents, label, due_date)
  group by owner_account_id`;
