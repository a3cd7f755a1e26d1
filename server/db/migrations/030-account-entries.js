import { sql } from 'kysely';
import { OperatorError } from '#server/operatorError.js';

/** @typedef {import('kysely').Kysely<unknown>} AnyDb */

/** @param {AnyDb} db */
const attachToAccounts = (db) =>
  sql`
    alter table payments
      add column owner_account_id uuid,
      -- The entry by which this part of the money was paid back.
      add column refund_id uuid,
      alter column call_id drop not null,
      alter column holding_id drop not null,
      drop constraint payments_group_id_call_id_key,
      drop constraint payments_method_check,
      add constraint payments_method_check check (method in ('card', 'transfer', 'cheque', 'credit'));
    update payments set owner_account_id = holdings.owner_account_id from holdings where holdings.id = holding_id;

    alter table calls
      add column owner_account_id uuid,
      add column kind text not null default 'call' check (kind in ('call', 'opening', 'adjustment', 'fee')),
      add column nature text not null default 'other'
        check (nature in ('budget', 'works', 'worksFund', 'advance', 'other')),
      -- The credit that the open attempt counts on.
      add column held_cents integer not null default 0 check (held_cents >= 0),
      -- A call with no holding is about the whole account.
      alter column holding_id drop not null;
    -- A seller's card may have paid a call after the sale passed it on. The call then stays with its money.
    update calls set owner_account_id = coalesce(
      (select owner_account_id from payments where call_id = calls.id and status = 'succeeded' and not is_surplus),
      (select owner_account_id from holdings where id = calls.holding_id));

    alter table calls alter column owner_account_id set not null,
      add foreign key (owner_account_id) references owner_accounts;
    alter table payments alter column owner_account_id set not null,
      add foreign key (owner_account_id) references owner_accounts;
  `.execute(db);

/** @param {AnyDb} db */
const writeEntries = (db) =>
  sql`
    -- What an owner owes is positive, and their credit negative.
    create table account_entries (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      owner_account_id uuid not null,
      date date not null,
      kind text not null check (kind in ('call', 'withdrawal', 'handOver', 'receipt', 'reversal', 'refund')),
      amount_cents bigint not null check (amount_cents <> 0),
      -- A call's label, a cheque's number, or the reason of a credit note or a refund.
      label text not null,
      method text,
      call_id uuid,
      group_id uuid,
      created_at timestamptz not null
    );

    insert into account_entries (owner_account_id, date, kind, amount_cents, label, method, call_id, group_id, created_at)
    select * from (
      select owner_account_id, due_date, 'call', amount_cents, label, null, id, null::uuid, created_at from calls
      union all
      select owner_account_id, greatest(due_date, (withdrawn_at at time zone 'Europe/Paris')::date), 'withdrawal',
        -amount_cents, label, null, id, null, withdrawn_at
      from calls where status = 'cancelled'
      union all
      select owner_account_id, date, 'receipt', -sum(amount_cents),
        coalesce(case when method <> 'card' then reference end, ''), method, null, group_id, created_at
      from payments where status in ('succeeded', 'reversed')
      group by owner_account_id, group_id, date, method, reference, created_at
      union all
      select owner_account_id, (reversed_at at time zone 'Europe/Paris')::date, 'reversal', sum(amount_cents),
        coalesce(case when method <> 'card' then reference end, ''), method, null, group_id, reversed_at
      from payments where status = 'reversed' group by owner_account_id, group_id, method, reference, reversed_at
    ) as history order by created_at;

    alter table account_entries add foreign key (owner_account_id) references owner_accounts,
      add foreign key (call_id) references calls;
    create index account_entries_in_order on account_entries (owner_account_id, date, position) include (amount_cents);

    create function refuse_entry_change() returns trigger language plpgsql as $$
      begin raise exception 'An entry is corrected by a further entry, never changed or deleted.'; end $$;
    create trigger entries_stand before delete or update of amount_cents, date, kind on account_entries
      for each row execute function refuse_entry_change();
  `.execute(db);

/** Before entries, an owner's balance was their unpaid calls less their surplus. @param {AnyDb} db */
async function assertSameBalances(db) {
  /** @type {import('kysely').RawBuilder<{ name: string, difference: number }>} */
  const differences = sql`
    select name, sum(cents) as difference from (
      select owner_account_id, amount_cents as cents from account_entries
      union all select owner_account_id, -amount_cents from calls where status in ('open', 'processing', 'failed')
      union all select owner_account_id, amount_cents from payments where is_surplus and status = 'succeeded'
    ) as sides join owner_accounts on owner_accounts.id = owner_account_id
    group by owner_accounts.id having sum(cents) <> 0 order by name limit 10`;
  const { rows } = await differences.execute(db);
  if (rows.length === 0) return;
  const owners = rows.map(({ name, difference }) => `“${name}” by ${difference} cents`).join(', ');
  throw new OperatorError(
    `The upgrade stopped and changed nothing, because it would alter the balance of ${owners}. ` +
      'Their paid calls and their payments disagree: the earlier release still opens this data.',
  );
}

/** @param {AnyDb} db */
export async function up(db) {
  await attachToAccounts(db);
  await writeEntries(db);
  await assertSameBalances(db);
  await sql`
    update payments set call_id = null, holding_id = null where is_surplus and status = 'succeeded';
    alter table payments drop column is_surplus, add check (call_id is null or refund_id is null);

    create index payments_of_group on payments (group_id);
    create index payments_of_call on payments (call_id) where call_id is not null;
    create index payments_of_account on payments (owner_account_id, date, created_at, id);
    create index payments_waiting on payments (owner_account_id) include (amount_cents)
      where status = 'succeeded' and call_id is null and refund_id is null;
    create index calls_of_account on calls (owner_account_id, due_date, id);
    create index calls_unpaid_of_account on calls (owner_account_id)
      where status in ('open', 'processing', 'failed');
  `.execute(db);
}
