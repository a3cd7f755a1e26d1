import assert from 'node:assert/strict';
import { sql } from 'kysely';

const UNPAID = sql`status in ('open', 'processing', 'failed')`;

/** Each gives the rows that break one rule of the accounts. */
const RULES = {
  'the balance is the unpaid calls less the credit': sql`
    select owner_account_id, sum(cents) from (
      select owner_account_id, amount_cents as cents from account_entries
      union all select owner_account_id, -amount_cents from calls where ${UNPAID}
      union all select owner_account_id, amount_cents from payments
        where status = 'succeeded' and call_id is null and refund_id is null
    ) as sides group by 1 having sum(cents) <> 0`,
  'a paid call is covered once and exactly, and no other holds money': sql`
    select id, status from calls
    where case when status = 'paid' then amount_cents else 0 end
      <> (select coalesce(sum(amount_cents), 0) from payments where call_id = calls.id and status = 'succeeded')`,
  'money pays the calls of its own account': sql`
    select payments.id from payments join calls on calls.id = call_id
    where payments.status = 'succeeded' and payments.owner_account_id <> calls.owner_account_id`,
  'the parts of a payment add up to its entry': sql`
    select group_id from (
      select group_id, amount_cents as cents from account_entries where kind = 'receipt'
      union all select group_id, amount_cents from payments where status in ('succeeded', 'reversed')
        and group_id not in (select id from account_entries where kind = 'refund')
    ) as sides group by 1 having sum(cents) <> 0`,
  'a refund is covered exactly': sql`
    select id from account_entries as refund where kind = 'refund'
      and amount_cents + coalesce((select amount_cents from account_entries where kind = 'refundReversal' and group_id = refund.id), 0)
        <> (select coalesce(sum(amount_cents), 0) from payments where refund_id = refund.id)`,
  'an unpaid call is with the owner of its lot on its due date': sql`
    select calls.id from calls join holdings on holdings.id = holding_id
    where ${UNPAID} and (holdings.owner_account_id <> calls.owner_account_id or due_date >= ended_on or due_date < started_on)`,
  'credit is held only by an open attempt or a running debit': sql`
    select id from calls where held_cents > 0 and attempt_id is null and (debit_id is null or status <> 'processing')`,
  'a call waits only for a debit of its own account that is still to come': sql`
    select calls.id from calls join debits on debits.id = debit_id
    where debits.owner_account_id <> calls.owner_account_id
      or debits.status <> case calls.status when 'processing' then 'running' else 'announced' end`,
  'the accounts hold what the bank collected': sql`
    select owner_account_id from (
      select owner_account_id, amount_cents as cents from account_entries where method = 'debit'
      union all select owner_account_id, amount_cents from debits where status = 'collected'
    ) as sides group by 1 having sum(cents) <> 0`,
};

/** By rule, the rows that break it. */
export async function auditBooks(db) {
  const broken = {};
  for (const [rule, query] of Object.entries(RULES))
    broken[rule] = (await query.execute(db)).rows.map((row) => JSON.stringify(row));
  return broken;
}

/** Fails if a cent was made, lost or used twice anywhere in the database. */
export async function assertBooksAgree(db) {
  for (const [rule, rows] of Object.entries(await auditBooks(db))) assert.deepEqual(rows, [], rule);
}

/** What Stripe still holds of a card payment. */
export function keptAtStripe(stripe, intentId) {
  const charge = stripe.charges().find((each) => each.payment_intent === intentId);
  const lost = stripe.disputes().filter((each) => each.payment_intent === intentId && each.status === 'lost');
  return charge
    ? Math.max(0, charge.amount - charge.amount_refunded - lost.reduce((sum, { amount }) => sum + amount, 0))
    : 0;
}

/** The card payments of which the accounts hold another amount than Stripe does. */
export async function compareWithStripe(db, stripe) {
  const { rows } = await sql`
    select intent_id, coalesce(-sum(account_entries.amount_cents), 0)::bigint as cents
    from card_attempts left join account_entries on group_id = card_attempts.id group by intent_id`.execute(db);
  const recorded = new Map(rows.map(({ intentId, cents }) => [intentId, cents]));
  return [...new Set([...recorded.keys(), ...stripe.charges().map((charge) => charge.payment_intent)])]
    .filter((id) => (recorded.get(id) ?? 0) !== keptAtStripe(stripe, id))
    .map((id) => `${id}: ${recorded.get(id)} cents here and ${keptAtStripe(stripe, id)} at Stripe`);
}
