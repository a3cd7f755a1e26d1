import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    alter table buildings add column account_holder text;
    update payee_changes set before = before || '{"accountHolder": null}', after = after || '{"accountHolder": null}';

    -- A change adds a version, so that a letter keeps the one that it was sent on.
    create table letterheads (
      version integer primary key,
      address text not null,
      licence text not null,
      logo_file_key text
    );
  `.execute(db);
}
