import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    -- Where and how an owner's notices go: each change, with the fields that it touched.
    create table owner_changes (
      id uuid primary key default gen_random_uuid(),
      owner_account_id uuid not null references owner_accounts on delete cascade,
      changed_at timestamptz not null,
      changed_by uuid references users on delete set null,
      is_by_staff boolean not null,
      before jsonb not null,
      after jsonb not null
    );
    create index owner_changes_of_account on owner_changes (owner_account_id, changed_at);
    create index owner_changes_by_user on owner_changes (changed_by);
    create index owner_changes_from_email on owner_changes ((before ->> 'email'));
    create index owner_changes_to_email on owner_changes ((after ->> 'email'));

    create index owner_accounts_by_code on owner_accounts (lower(code)) where code is not null;
    create index owner_accounts_by_email on owner_accounts (email text_pattern_ops) where email is not null;
    create index owner_accounts_by_phone on owner_accounts (phone) where phone is not null;
    create index owner_accounts_addressee_search on owner_accounts using gin (search_words(addressee))
      with (fastupdate = off) where addressee is not null;
    create index owner_people_by_email on owner_people (email text_pattern_ops) where email is not null;
    create index owner_people_by_phone on owner_people (phone) where phone is not null;
    create index owner_people_search on owner_people using gin (search_words(name)) with (fastupdate = off);
    create index users_by_phone on users (phone) where phone is not null;
  `.execute(db);
}
