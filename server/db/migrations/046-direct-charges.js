import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- Where the intent lives. Null is the portal's own account, which also holds the destination charges of 1.0.0.
    alter table card_attempts add column stripe_account_id text;
    create index card_attempts_of_account on card_attempts (stripe_account_id, created_at)
      where stripe_account_id is not null;

    -- Why the connected account takes no card, as Stripe last said.
    alter table buildings add column card_problem text check (card_problem in ('unknown', 'inactive', 'own'));

    -- The accounts that the sweep reads, and how far it has read each one's events, by Stripe's clock.
    create table stripe_accounts (
      id text primary key,
      read_until timestamptz not null default now(),
      last_event_ids text[] not null default '{}',
      read_at timestamptz,
      tried_at timestamptz
    );
    -- From today on: staff may have made up for earlier refunds by hand.
    insert into stripe_accounts (id) values ('platform');
  `.execute(db);
}
