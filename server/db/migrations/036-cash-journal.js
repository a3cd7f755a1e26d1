import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table account_entries
      drop constraint account_entries_kind_check,
      -- A refund's reversal has that refund's id as its group.
      add constraint account_entries_kind_check
        check (kind in ('call', 'withdrawal', 'handOver', 'receipt', 'reversal', 'refund', 'refundReversal')),
      -- Who recorded or reversed a refund, and why. Calls and payments keep their own.
      add column recorded_by uuid references users on delete set null,
      add column note text;
    create index account_entries_recorder on account_entries (recorded_by) where recorded_by is not null;
    create unique index account_entries_refund_reversal on account_entries (group_id) where kind = 'refundReversal';
    create index account_entries_cash on account_entries (date, position) include (kind, amount_cents)
      where method <> 'credit';
    create index payments_of_refund on payments (refund_id) where refund_id is not null;

    -- The refunds and closed disputes that Stripe has reported for a card payment.
    create table card_returns (
      stripe_id text primary key,
      attempt_id uuid not null references card_attempts,
      amount_cents integer not null,
      is_dispute boolean not null,
      -- A refund that failed or a dispute that was won: the money stayed, for good.
      is_void boolean not null
    );
    create index card_returns_of_attempt on card_returns (attempt_id);

    alter table payment_flags add column is_recorded boolean not null default false;
  `.execute(db);
}
