import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- One press of Pay, and the Stripe intent made for it. While it is open, the intent may still be charged.
    create table card_attempts (
      id uuid primary key,
      user_id uuid references users on delete set null,
      amount_cents integer not null check (amount_cents > 0),
      intent_id text unique,
      status text not null default 'open' check (status in ('open', 'succeeded', 'cancelled')),
      created_at timestamptz not null,
      checked_at timestamptz not null
    );
    create index card_attempts_open on card_attempts (checked_at) where status = 'open';
    create index card_attempts_by_user on card_attempts (user_id) where user_id is not null;

    create table calls (
      id uuid primary key default gen_random_uuid(),
      holding_id uuid not null references holdings,
      building_id uuid not null references buildings,
      batch_id uuid references call_batches,
      label text not null,
      amount_cents integer not null check (amount_cents > 0),
      due_date date not null,
      breakdown jsonb,
      status text not null default 'open' check (status in ('open', 'processing', 'paid', 'failed', 'cancelled')),
      -- The open attempt. Until it is closed, no other payment may start or be recorded.
      attempt_id uuid references card_attempts,
      decline jsonb,
      paid_at timestamptz,
      -- Empty in a batch, which names its own author.
      issued_by uuid references users on delete set null,
      created_at timestamptz not null,
      withdrawn_at timestamptz,
      withdrawn_by uuid references users on delete set null,
      withdrawal_reason text,
      check (status <> 'processing' or attempt_id is not null),
      check ((status = 'paid') = (paid_at is not null)),
      check ((status = 'cancelled') = (withdrawn_at is not null))
    );
    create index calls_by_date on calls (due_date, id);
    create index calls_of_holding on calls (holding_id, due_date, id);
    create index calls_of_building on calls (building_id, due_date, id);
    create index calls_of_batch on calls (batch_id, due_date, id) where batch_id is not null;
    create index calls_by_reference on calls (right(id::text, 8));
    create index calls_unpaid_by_date on calls (due_date, id) where status in ('open', 'processing', 'failed');
    create index calls_unpaid_of_holding on calls (holding_id) include (status, amount_cents, due_date)
      where status in ('open', 'processing', 'failed');
    create index calls_unpaid_of_building on calls (building_id, due_date, id) include (amount_cents)
      where status in ('open', 'processing', 'failed');
    create index calls_of_attempt on calls (attempt_id) where attempt_id is not null;
    create index calls_by_issuer on calls (issued_by) where issued_by is not null;
    create index calls_by_withdrawer on calls (withdrawn_by) where withdrawn_by is not null;

    -- One row for each call that a card attempt, transfer or cheque covers.
    create table payments (
      id uuid primary key default gen_random_uuid(),
      -- Shared by the rows of one transfer or cheque; for a card, the attempt's id.
      group_id uuid not null,
      call_id uuid not null references calls,
      holding_id uuid not null references holdings,
      building_id uuid not null references buildings,
      user_id uuid references users on delete set null,
      amount_cents integer not null check (amount_cents > 0),
      method text not null check (method in ('card', 'transfer', 'cheque')),
      status text not null check (status in ('pending', 'succeeded', 'failed', 'cancelled', 'reversed')),
      is_surplus boolean not null default false,
      -- The day on which the money arrived, or until then was asked for.
      date date not null,
      -- Stripe's intent, a cheque's number or a transfer's wording.
      reference text,
      decline jsonb,
      created_at timestamptz not null,
      recorded_by uuid references users on delete set null,
      note text,
      reversed_at timestamptz,
      reversed_by uuid references users on delete set null,
      reversal_reason text,
      unique (group_id, call_id),
      check ((status = 'reversed') = (reversed_at is not null))
    );
    create unique index payments_settling_call on payments (call_id) where status = 'succeeded' and not is_surplus;
    create index payments_surplus on payments (call_id) where is_surplus;
    create index payments_by_date on payments (date, created_at, id);
    create index payments_of_holding on payments (holding_id, date, created_at, id);
    create index payments_of_building on payments (building_id, date, created_at, id);
    create index payments_reversed on payments (reversed_at) where reversed_at is not null;
    create index payments_by_user on payments (user_id) where user_id is not null;
    create index payments_by_recorder on payments (recorded_by) where recorded_by is not null;
    create index payments_by_reverser on payments (reversed_by) where reversed_by is not null;

    create table payment_flags (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      -- The charge, refund, dispute or intent at Stripe. A repeated event finds its flag by it.
      stripe_id text not null,
      intent_id text not null,
      payment_id uuid references payments,
      amount_cents integer not null,
      raised_at timestamptz not null,
      closed_at timestamptz,
      closed_by uuid references users on delete set null,
      unique (kind, stripe_id)
    );
    create index payment_flags_closer on payment_flags (closed_by) where closed_by is not null;
    create index payment_flags_open on payment_flags (raised_at, id) where closed_at is null;
  `.execute(db);
}
