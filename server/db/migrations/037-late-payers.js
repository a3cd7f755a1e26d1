import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- One confirmation by a member of staff.
    create table chase_rounds (
      id uuid primary key,
      created_by uuid references users on delete set null,
      created_at timestamptz not null
    );
    create index chase_rounds_creator on chase_rounds (created_by);

    create table chase_letters (
      id uuid primary key default gen_random_uuid(),
      round_id uuid not null references chase_rounds,
      owner_account_id uuid not null references owner_accounts,
      building_id uuid not null references buildings,
      step text not null check (step in ('reminder', 'demand')),
      amount_cents bigint not null check (amount_cents > 0),
      -- All that the letter says, so that it stays as it was sent.
      content jsonb not null,
      status text not null check (status in ('sending', 'emailed', 'toPost', 'posted', 'cancelled')),
      sent_on date,
      created_at timestamptz not null,
      check ((status in ('emailed', 'posted')) = (sent_on is not null))
    );
    create index chase_letters_of_account on chase_letters (owner_account_id, created_at, id);
    create index chase_letters_of_building on chase_letters (building_id, status, created_at, id);
    create index chase_letters_of_round on chase_letters (round_id);

    -- Owners who are not to be chased. A merge may leave one with two rows.
    create table chase_holds (
      owner_account_id uuid not null references owner_accounts on delete cascade,
      reason text not null check (reason in ('plan', 'dispute')),
      since date not null
    );
    create index chase_holds_of_account on chase_holds (owner_account_id);
  `.execute(db);
}
