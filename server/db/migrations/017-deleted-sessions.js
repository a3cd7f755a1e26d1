import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  // Lets a deleted account's devices be told so. A row names nobody.
  await sql`
    create table deleted_sessions (
      token_hash text primary key,
      deleted_at timestamptz not null
    )`.execute(db);
}
