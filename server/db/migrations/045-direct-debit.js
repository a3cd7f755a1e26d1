import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table buildings add column creditor_id text;

    create table mandates (
      id uuid primary key,
      owner_account_id uuid not null references owner_accounts,
      building_id uuid not null references buildings,
      reference text not null,
      -- The only place that holds an owner's IBAN. Null once erased.
      debtor jsonb,
      masked_iban text not null,
      -- As the owner read it.
      creditor jsonb not null,
      locale text not null,
      is_paper boolean not null,
      signed_on date not null,
      -- Its last debit before the portal had it.
      used_before_on date,
      created_by uuid references users on delete set null,
      created_at timestamptz not null,
      ended_at timestamptz,
      ending text check (ending in ('owner', 'staff', 'replaced', 'noLot', 'unused', 'merged', 'rejected', 'erased')),
      is_to_erase boolean not null default false,
      check ((ended_at is null) = (ending is null)),
      unique (building_id, reference)
    );
    create unique index mandates_in_force on mandates (owner_account_id) where ended_at is null;
    create index mandates_of_account on mandates (owner_account_id);
    create index mandates_creator on mandates (created_by);

    -- One file for the bank.
    create table debit_runs (
      id uuid primary key,
      building_id uuid not null references buildings,
      date date not null,
      creditor jsonb not null,
      count integer not null,
      total_cents bigint not null,
      created_by uuid references users on delete set null,
      created_at timestamptz not null,
      cancelled_at timestamptz
    );
    create index debit_runs_of_building on debit_runs (building_id, date);
    create index debit_runs_creator on debit_runs (created_by);

    -- What one notice announced.
    create table debits (
      id uuid primary key,
      owner_account_id uuid not null references owner_accounts,
      building_id uuid not null references buildings,
      mandate_id uuid not null references mandates,
      notice_id uuid not null unique references notices,
      call_ids uuid[] not null,
      date date not null,
      announced_cents bigint not null,
      amount_cents bigint not null,
      status text not null check (status in ('announced', 'running', 'collected', 'rejected', 'dropped')),
      run_id uuid references debit_runs,
      is_first boolean not null default false,
      former_creditor_id text,
      -- Set once collected, and kept through a rejection so that it can be taken back.
      payment_id uuid,
      collected_on date,
      reason text,
      check (amount_cents between 1 and announced_cents),
      check ((run_id is null) = (status in ('announced', 'dropped'))),
      check ((reason is not null) = (status = 'rejected'))
    );
    create index debits_of_account on debits (owner_account_id, date);
    create index debits_of_building on debits (building_id, date);
    create index debits_of_mandate on debits (mandate_id);
    create index debits_of_run on debits (run_id);
    create index debits_to_do on debits (building_id, date) where status in ('announced', 'running');

    -- The date is repeated here, so that Home joins nothing.
    alter table calls
      add column debit_id uuid references debits,
      add column debit_on date,
      drop constraint calls_check,
      add constraint calls_processing_check check (status <> 'processing' or attempt_id is not null or debit_id is not null),
      add constraint calls_debit_check check (
        (debit_id is null) = (debit_on is null)
        and (debit_id is null or (attempt_id is null and status in ('open', 'processing', 'failed'))));
    create index calls_of_debit on calls (debit_id) where debit_id is not null;

    alter table notices add column debit_news jsonb;

    alter table payments
      drop constraint payments_method_check,
      add constraint payments_method_check check (method in ('card', 'transfer', 'cheque', 'debit', 'credit'));
  `.execute(db);
}
