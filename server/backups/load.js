import { sql } from 'kysely';
import { listTables } from '#server/db/catalog.js';
import { migrate } from '#server/db/migrate.js';
import { LOCAL_TABLES } from './format.js';
import { readBackup } from './read.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { TableShape } from '#server/db/catalog.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { JobQueue } from '#server/db/jobQueue.js' */
/** @import { Storage } from '#server/gateways/storage.js' */
/** @import { RowsPart } from './format.js' */

/**
 * Lets tables be filled in any order.
 * @param {Db} trx
 * @returns {Promise<() => Promise<void>>} puts the foreign keys back, which checks every row against them
 */
async function liftForeignKeys(trx) {
  /** @type {RawBuilder<{ lift: string, putBack: string }>} */
  const query = sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as put_back
    from pg_constraint where contype = 'f' and connamespace = to_regnamespace('public')`;
  const { rows: keys } = await query.execute(trx);
  for (const { lift } of keys) await sql.raw(lift).execute(trx);
  return async () => {
    for (const { putBack } of keys) await sql.raw(putBack).execute(trx);
  };
}

/**
 * Names and types come from the schema, never from the archive.
 * @param {Db} trx
 * @param {TableShape} table
 * @param {RowsPart} part
 */
async function insertRows(trx, table, part) {
  if (table.columns.map(({ name }) => name).join() !== part.columns.join()) {
    throw new Error(`The backup’s table ${part.table} does not match this release’s.`);
  }
  const names = table.columns.map(({ name }) => sql.id(name));
  const values = table.columns.map(({ type }, index) => sql`(cells->>${sql.lit(index)})::${sql.raw(type)}`);
  await sql`
    insert into ${sql.id(table.name)} (${sql.join(names)}) overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${JSON.stringify(part.rows)}::jsonb) as cells`.execute(trx);
}

/**
 * Replaces the schema and every row and job with a backup's, then migrates them to this release. Files are only added,
 * so rolling the transaction back undoes all that matters.
 * @param {Db} trx a connection on which a transaction has begun
 * @param {{ path: string, migration: string, storage: Storage, queue: JobQueue }} options
 * @returns {Promise<string[]>} The tables left out, which someone had added to the portal's database.
 */
export async function loadBackup(trx, { path, migration, storage, queue }) {
  await sql`drop schema public cascade; create schema public; delete from pgboss.job; delete from pgboss.archive`.execute(
    trx,
  );
  await migrate(trx, { target: migration, isInTransaction: true });
  const putForeignKeysBack = await liftForeignKeys(trx);
  const tables = (await listTables(trx)).filter(({ name }) => !LOCAL_TABLES.includes(name));
  // Some migrations add a first row.
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(trx);

  /** @type {Set<string>} */
  const foreignTables = new Set();
  for await (const item of readBackup(path)) {
    if ('key' in item) await storage.save(item.content, item.key);
    if (!('part' in item)) continue;
    const { part } = item;
    if ('rows' in part) {
      const table = tables.find(({ name }) => name === part.table);
      if (table) await insertRows(trx, table, part);
      else foreignTables.add(part.table);
    } else if ('jobs' in part) await queue.insert(trx, part.jobs);
    else {
      await sql`
        select setval(to_regclass(quote_ident(name)), value)
        from json_to_recordset(${JSON.stringify(part.sequences)}) as sequence (name text, value bigint)`.execute(trx);
    }
  }

  await putForeignKeysBack();
  await migrate(trx, { isInTransaction: true });
  await sql`analyze ${sql.join((await listTables(trx)).map(({ name }) => sql.id(name)))}`.execute(trx);
  return [...foreignTables];
}
