import { sql } from 'kysely';
import { IS_WAITING } from '#server/features/money/ledger/parts.js';
import { IS_UNPAID } from './summary.js';

/**
 * How much of a call a notification must not ask of this person: all of it once it is settled, and otherwise the credit
 * that the account's earlier calls leave over. Only a member is told of credit, and only theirs comes off a card payment.
 * @type {import('#server/features/notifications/index.js').Covered}
 */
export const coveredByCredit = (callId, userId) => sql`(
  select case
    when asked.status = 'paid' then asked.amount_cents
    when credit.cents is null then 0
    when not exists (select from account_members as members
      where members.owner_account_id = asked.owner_account_id and members.user_id = ${userId}) then 0
    else least(asked.amount_cents, greatest(0, credit.cents - (
      select coalesce(sum(case when status = 'processing' then held_cents else amount_cents end), 0) from calls
      where calls.owner_account_id = asked.owner_account_id and ${IS_UNPAID}
        and (status = 'processing' or (due_date, amount_cents, id) < (asked.due_date, asked.amount_cents, asked.id)))))
    end
  from calls as asked, lateral (
    select sum(amount_cents) as cents from payments where payments.owner_account_id = asked.owner_account_id and ${IS_WAITING}
  ) as credit
  where asked.id = ${callId})`;
