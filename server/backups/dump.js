import { sql } from 'kysely';
import { listFileKeys, listTables } from '#server/db/catalog.js';
import { LOCAL_TABLES } from './format.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { DumpPart, JobsPart, SequencesPart } from './format.js' */

const ROWS_PER_PART = 2000;

/**
 * @template Row
 * @param {Db} trx
 * @param {RawBuilder<Row>} query
 * @returns {AsyncGenerator<Row[]>}
 */
async function* readInParts(trx, query) {
  await sql`declare dump no scroll cursor for ${query}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_PART)} from dump`.execute(trx);
    if (rows.length === 0) break;
    yield /** @type {Row[]} */ (rows);
  }
  await sql`close dump`.execute(trx);
}

/**
 * @param {Db} trx
 * @returns {AsyncGenerator<DumpPart>}
 */
async function* readParts(trx) {
  for (const table of await listTables(trx)) {
    if (LOCAL_TABLES.includes(table.name)) continue;
    const columns = table.columns.map(({ name }) => name);
    const texts = columns.map((name) => sql`${sql.id(name)}::text`);
    /** @type {RawBuilder<{ cells: (string | null)[] }>} */
    const query = sql`select json_build_array(${sql.join(texts)}) as cells from ${sql.id(table.name)}`;
    for await (const rows of readInParts(trx, query)) {
      yield { table: table.name, columns, rows: rows.map(({ cells }) => cells) };
    }
  }

  /** @type {RawBuilder<SequencesPart['sequences'][number]>} */
  const sequences = sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`;
  yield { sequences: (await sequences.execute(trx)).rows };

  // Scheduled rounds have no data, and come again by themselves.
  /** @type {RawBuilder<JobsPart['jobs'][number]>} */
  const unfinishedJobs = sql`
    select name, data, retry_limit, start_after from pgboss.job
    where state not in ('completed', 'cancelled') and data is not null and name !~ '^__pgboss__'`;
  for await (const jobs of readInParts(trx, unfinishedJobs)) yield { jobs };
}

/**
 * Writes every row and unfinished job as they stood at one instant.
 * @param {Db} db
 * @param {import('node:fs/promises').FileHandle} file
 */
export const dumpDatabase = (db, file) =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (trx) => {
      /** @type {RawBuilder<{ migration: string, isDemo: boolean }>} */
      const origin = sql`
        select max(name) as migration, coalesce((select is_demo from installation), false) as is_demo
        from kysely_migration`;
      const [{ migration, isDemo }] = (await origin.execute(trx)).rows;
      let rows = 0;
      for await (const part of readParts(trx)) {
        if ('rows' in part) rows += part.rows.length;
        await file.appendFile(`${JSON.stringify(part)}\n`);
      }
      return { migration, isDemo, rows, fileKeys: await listFileKeys(trx) };
    });
