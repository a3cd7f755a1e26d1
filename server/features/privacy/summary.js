/** @import { Db } from '#server/db/database.js' */

/** @param {Db} db */
export async function countDeletionRequests(db) {
  const { count } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('deletionRequestedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return Number(count);
}
