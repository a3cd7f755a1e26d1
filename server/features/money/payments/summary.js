import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/** @param {Db} db @param {Scope} inScope */
export async function countOpenFlags(db, inScope) {
  const { count } = await db
    .selectFrom('paymentFlags')
    .leftJoin('payments', 'payments.id', 'paymentFlags.paymentId')
    .select(/** @type {import('kysely').RawBuilder<number>} */ (sql`count(*)`).as('count'))
    .where('closedAt', 'is', null)
    .where(inScope('payments.buildingId'))
    .executeTakeFirstOrThrow();
  return count;
}
