import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from './database.js' */

/** @typedef {{ name: string, columns: { name: string, type: string }[] }} TableShape */

/**
 * The portal's tables, read from the database itself so that no new table or column can be forgotten.
 * Computed columns are left out.
 * @param {Db} db
 */
export async function listTables(db) {
  /** @type {RawBuilder<TableShape>} */
  const query = sql`
    select relname as name,
      json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = to_regnamespace('public') and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`;
  return (await query.execute(db)).rows;
}

/**
 * The key of every stored file that a row refers to, which is any column whose name ends in `file_key`.
 * @param {Db} db
 */
export async function listFileKeys(db) {
  const selects = (await listTables(db)).flatMap((table) =>
    table.columns
      .filter(({ name }) => name.endsWith('file_key'))
      .map(
        ({ name }) => sql`select ${sql.id(name)} as key from ${sql.id(table.name)} where ${sql.id(name)} is not null`,
      ),
  );
  /** @type {RawBuilder<{ key: string }>} */
  const query = sql`${sql.join(selects, sql` union `)} order by key`;
  return (await query.execute(db)).rows.map(({ key }) => key);
}
