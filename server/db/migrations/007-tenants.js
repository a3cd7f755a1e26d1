import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table tenants (
      id uuid primary key,
      holding_id uuid not null references holdings,
      first_name text not null,
      last_name text not null,
      phone text,
      email text,
      lease_start date not null,
      lease_end date,
      note text,
      -- Joint owners share a tenant, but a note is erased with whoever wrote it.
      note_author_id uuid references users on delete set null,
      created_by uuid references users on delete set null,
      check (lease_end >= lease_start),
      check (phone is not null or email is not null)
    );
    create index tenants_of_holding on tenants (holding_id);
    create index tenants_by_creator on tenants (created_by);
    create index tenants_by_note_author on tenants (note_author_id);
  `.execute(db);
}
