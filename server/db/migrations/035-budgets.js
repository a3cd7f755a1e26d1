import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table budgets (
      id uuid primary key,
      building_id uuid not null references buildings,
      label text not null,
      lead_days integer not null,
      is_stopped boolean not null default false,
      created_at timestamptz not null,
      unique (building_id, label)
    );
    create index budgets_newest on budgets (created_at, id);

    create table budget_lines (
      budget_id uuid not null references budgets on delete cascade,
      id uuid not null,
      position integer not null,
      label text not null,
      -- Empty for the general key.
      cost_key_id uuid references cost_keys,
      nature text not null,
      amount_cents integer not null check (amount_cents > 0),
      primary key (budget_id, id)
    );
    create index budget_lines_of_key on budget_lines (cost_key_id) where cost_key_id is not null;

    create table instalments (
      id uuid primary key default gen_random_uuid(),
      budget_id uuid not null references budgets on delete cascade,
      due_date date not null,
      -- Pairs of a line's id and cents, for one that counts as called although no batch was issued.
      settled_amounts jsonb,
      -- The code of the refusal that the last try met.
      problem text,
      unique (budget_id, due_date)
    );

    alter table call_batches
      add column instalment_id uuid references instalments on delete set null,
      add column replaces_id uuid unique references call_batches,
      -- Set once none of its calls or credits stands.
      add column cancelled_at timestamptz,
      -- A year's adjustment has the day on which the accounts were approved, and gives credits too.
      add column approved_on date,
      add column credit_cents bigint not null default 0;
    create unique index call_batches_one_per_instalment on call_batches (instalment_id)
      where instalment_id is not null and cancelled_at is null;
    create index call_batches_of_instalment on call_batches (instalment_id) where instalment_id is not null;

    alter table payments add column batch_id uuid references call_batches;
    create index payments_of_batch on payments (batch_id) where batch_id is not null;
  `.execute(db);
}
