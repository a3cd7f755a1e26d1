import { sql } from 'kysely';

/** @param {import('kysely').Kysely<unknown>} db */
export async function up(db) {
  await sql`
    create index users_deletion_queue on users (deletion_requested_at, id) where deletion_requested_at is not null
  `.execute(db);

  // Proof that a request was met, and what a restore must delete again. The id is random and
  // leads to nobody once the account is gone.
  await sql`
    create table completed_deletions (
      user_id uuid primary key,
      requested_at timestamptz not null,
      completed_at timestamptz not null
    )`.execute(db);
}
