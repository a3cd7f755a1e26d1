import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */

/** @param {Db} db */
export async function countOpenFlags(db) {
  const { count } = await db
    .selectFrom('paymentFlags')
    .select(/** @type {import('kysely').RawBuilder<number>} */ (sql`count(*)`).as('count'))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}
