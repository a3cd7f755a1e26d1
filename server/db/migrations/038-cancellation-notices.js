import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`alter table notices add column cancels_ids uuid[] not null default '{}'`.execute(db);
}
