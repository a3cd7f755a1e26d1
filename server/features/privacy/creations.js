import { sql } from 'kysely';

/** @import { Db } from '#server/db/database.js' */

/**
 * A create leaves a digest of its content, against which a guess could be checked. Called last in an erasure, this
 * removes the user's own, and that of any record which is gone or which this transaction has rewritten.
 * @param {Db} trx
 * @param {string} userId
 */
export async function forgetCreations(trx, userId) {
  // A sale's content includes the buyer's address, which the sale does not keep.
  await trx
    .deleteFrom('creations')
    .where((eb) => eb('userId', '=', userId).or('tableName', '=', 'sales'))
    .execute();
  for (const { tableName } of await trx.selectFrom('creations').select('tableName').distinct().execute()) {
    await sql`
      delete from creations where table_name = ${tableName} and not exists (
        select from ${sql.table(tableName)} as record
        where record.id = creations.id and not record.xmin = pg_current_xact_id()::xid
      )`.execute(trx);
  }
}
