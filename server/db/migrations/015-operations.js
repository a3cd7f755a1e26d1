import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create table installation (
      is_only_row boolean primary key default true check (is_only_row),
      is_demo boolean not null,
      last_backup_at timestamptz
    );
  `.execute(db);
}
