import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';

/**
 * Every change to a building's lots, owners or money starts by taking this lock, so that they come one at a time and
 * cannot deadlock.
 * @param {import('#server/db/database.js').Db} trx
 * @param {string[] | import('kysely').Expression<unknown>} ids A list, or a subquery.
 */
export const lockBuildings = (trx, ids) =>
  trx
    .selectFrom('buildings')
    .select('id')
    .where(sql`id`, '=', Array.isArray(ids) ? anyOf(ids) : sql`any(array${ids})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
