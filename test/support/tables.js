import { sql } from 'kysely';

/** Every row of the portal's tables as text, by table. */
export async function dumpTables(db) {
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(
    db,
  );
  const dumps = tables.map(
    ({ tablename }) =>
      sql`select ${tablename}::text as name, array(select t::text from ${sql.id(tablename)} t order by 1) as rows`,
  );
  const { rows } = await sql.join(dumps, sql` union all `).execute(db);
  return Object.fromEntries(rows.map((table) => [table.name, table.rows]));
}
