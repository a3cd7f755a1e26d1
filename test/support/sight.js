import { sql } from 'kysely';

const LISTS = [
  '/lots',
  '/owner-accounts',
  '/calls',
  '/payments',
  '/documents',
  '/document-requests',
  '/incidents',
  '/meetings',
];

/** All that a co-owner can read, but for their notifications and the lines of their statement. */
export async function allSeenBy(client) {
  const seen = {};
  const read = async (path) => (seen[path] = await client.ok.get(`${path}?limit=200`));
  await Promise.all(LISTS.map(read));
  await Promise.all(seen['/lots'].items.map(({ id }) => read(`/lots/${id}/tenants`)));
  return { ...seen, home: (await client.ok.get('/home')).lots };
}

/** The tables and columns that refer to a table, as `table.column`. */
export async function referencesTo(db, table) {
  const { rows } = await sql`
    select conrelid::regclass::text || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid = ${table}::regclass`.execute(db);
  return rows.map(({ name }) => name).sort();
}
