import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from './database.js' */

/**
 * What keeps rows from being deleted. It is read from the foreign keys, so that no new table can be forgotten: one that
 * should go with the row says `on delete cascade` or `on delete set null`.
 * @param {Db} db
 * @param {string} table As in SQL.
 * @param {string[]} ids
 * @param {string[]} [except] The tables that the caller empties itself.
 * @returns {Promise<{ id: string, referrer: string }[]>} Each row that is referred to, once for each referring table.
 */
export async function findReferrers(db, table, ids, except = []) {
  if (ids.length === 0) return [];
  /** @type {RawBuilder<{ relname: string, attname: string }>} */
  const foreignKeys = sql`
    select relname, attname from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = to_regclass(${table}) and confdeltype in ('a', 'r')
      and relname <> all(${except}::text[])
    order by relname, attname`;
  const selects = (await foreignKeys.execute(db)).rows.map(
    ({ relname, attname }) => sql`
      select given.id, ${sql.lit(relname)} as referrer from given,
        lateral (select from ${sql.id(relname)} where ${sql.id(attname)} = given.id limit 1) as found`,
  );
  if (selects.length === 0) return [];
  /** @type {RawBuilder<{ id: string, referrer: string }>} */
  const query = sql`with given as (select unnest(${ids}::uuid[]) as id) ${sql.join(selects, sql` union `)}`;
  return (await query.execute(db)).rows;
}
