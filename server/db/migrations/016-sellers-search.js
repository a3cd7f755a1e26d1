import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  // A seller may still owe money, so the search for calls covers past holdings too.
  await sql`
    drop index holdings_search;
    create index holdings_search on holdings using gin (search_words(owner_name)) with (fastupdate = off);
  `.execute(db);
}
