import { sql } from 'kysely';

/** Gives, by table, the result of `summary`: an aggregate over the table's rows, named `t`. */
async function summariseTables(db, summary) {
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(
    db,
  );
  const selects = tables.map(
    ({ tablename }) => sql`select ${sql.lit(tablename)} as name, ${summary} as summary from ${sql.id(tablename)} t`,
  );
  const { rows } = await sql.join(selects, sql` union all `).execute(db);
  return Object.fromEntries(rows.map((table) => [table.name, table.summary]));
}

/** Every row of the portal's tables as text, by table. */
export const dumpTables = (db) => summariseTables(db, sql`coalesce(json_agg(t::text order by t::text), '[]')`);

/**
 * By table, a mark that any committed insert, update or delete changes, without reading the rows: `xmin` is the
 * transaction that wrote a row, and only rises.
 */
export const markTables = (db) => summariseTables(db, sql`concat(count(*), ' ', sum(t.xmin::text::bigint))`);
