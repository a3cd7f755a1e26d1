import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  // Tells a create that is sent again from one that was corrected, however its record was edited since.
  // No foreign key to users: it would lock the author before the holding, and a deletion does the reverse.
  await sql`
    create table creations (
      table_name text not null,
      id uuid not null,
      user_id uuid not null,
      digest text not null,
      primary key (table_name, id)
    )`.execute(db);
  await sql`alter table document_requests add column revision integer not null default 0`.execute(db);
}
