import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */
/** @import { CompletedDeletionsTable } from '#server/db/tables/privacy.js' */

/**
 * To be read from the data that a restore is about to replace.
 * @param {Db} db
 */
export function listCompletedDeletions(db) {
  return db.selectFrom('completedDeletions').selectAll().orderBy('completedAt').execute();
}

/**
 * After a restore, puts the deleted accounts that the backup brought back into the staff queue,
 * with their first deadline. The record is carried over too, for the sake of a later restore.
 * @param {Db} db The restored data.
 * @param {CompletedDeletionsTable[]} deletions From `listCompletedDeletions`.
 * @returns {Promise<CompletedDeletionsTable[]>} Those to complete again.
 */
export async function reopenDeletions(db, deletions) {
  /** @type {import('kysely').RawBuilder<CompletedDeletionsTable>} */
  const reopen = sql`
    with deletions as (
      select * from unnest(
        ${deletions.map((deletion) => deletion.userId)}::uuid[],
        ${deletions.map((deletion) => deletion.requestedAt.toISOString())}::timestamptz[],
        ${deletions.map((deletion) => deletion.completedAt.toISOString())}::timestamptz[]
      ) as deletion (user_id, requested_at, completed_at)
    ), carried_over as (
      insert into completed_deletions (user_id, requested_at, completed_at)
      select * from deletions on conflict do nothing
    )
    update users set deletion_requested_at = deletions.requested_at
    from deletions where users.id = deletions.user_id
    returning deletions.*`;
  return (await reopen.execute(db)).rows;
}
