import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { reservePort } from '#scripts/scratch/ports.js';
import { createLog } from '#server/log.js';
import { readDataSettings } from '#server/settings.js';
import { createTestInstallation } from '#test/support/database.js';
import { listTables } from './catalog.js';
import { connectDatabase, openDatabase } from './database.js';
import { migrate } from './migrate.js';
import { MAX_PREPARED_STATEMENTS } from './pool.js';

const installation = await createTestInstallation();
after(() => installation.remove());
const options = { ...readDataSettings(installation.env), log: createLog({ logLevel: 'silent' }), isDemo: false };

async function withDatabase(work) {
  const { db, close } = await openDatabase(options);
  return work(db).finally(close);
}

test('dates stay text and large numbers become numbers', () =>
  withDatabase(async (db) => {
    const { rows } = await sql`
      select '2027-03-28'::date as due_date, array['2027-10-31'::date] as dates, sum(9000000000::bigint) as total,
        array[9000000000] as totals, '{"lift_a": 1}'::jsonb as keys`.execute(db);
    assert.deepEqual(rows, [
      { dueDate: '2027-03-28', dates: ['2027-10-31'], total: 9e9, totals: [9e9], keys: { lift_a: 1 } },
    ]);
  }));

test('a select is prepared once, and only so many are', () =>
  withDatabase((db) =>
    db.connection().execute(async (connection) => {
      const listPrepared = async () =>
        (await sql`select statement from pg_prepared_statements`.execute(connection)).rows;
      for (const n of [1, 2, 3]) await sql`select ${n}::int as repeated`.execute(connection);
      assert.equal((await listPrepared()).filter(({ statement }) => statement.includes('repeated')).length, 1);

      for (let n = 0; n < MAX_PREPARED_STATEMENTS + 10; n += 1) {
        const { rows } = await sql`select ${1}::int + ${sql.lit(n)} as sum`.execute(connection);
        assert.equal(rows[0].sum, n + 1);
      }
      assert.ok((await listPrepared()).length <= MAX_PREPARED_STATEMENTS);
    }),
  ));

const FOREIGN_DATA = {
  'another program’s tables': (db) => sql`create table invoices (id integer)`.execute(db),
  async 'a real firm’s data'(db) {
    await migrate(db, { target: '015-operations' });
    await db.insertInto('installation').values({ isDemo: false }).execute();
  },
};
for (const [content, fill] of Object.entries(FOREIGN_DATA)) {
  test(`the demo refuses ${content}, and migrates nothing`, async (t) => {
    const { env, remove } = await createTestInstallation();
    t.after(remove);
    const settings = { ...options, ...readDataSettings(env) };
    async function shapeAfter(change) {
      const { db, close } = await connectDatabase(settings);
      await change?.(db);
      const { rows } = await sql`select indexdef from pg_indexes where schemaname = 'public' order by 1`.execute(db);
      return listTables(db)
        .then((tables) => [tables, rows])
        .finally(close);
    }
    const shape = await shapeAfter(async (db) => {
      await sql`drop schema public cascade; create schema public`.execute(db);
      await fill(db);
    });
    await assert.rejects(openDatabase({ ...settings, isDemo: true }), new RegExp(content));
    assert.deepEqual(await shapeAfter(), shape);
  });
}

test('a server that cannot be reached is named, without its password', async () => {
  const port = await reservePort();
  const databaseUrl = `postgres://copro:hunter2@127.0.0.1:${port}/copro`;
  await assert.rejects(openDatabase({ ...options, databaseUrl }), /^(?!.*hunter2).*Check DATABASE_URL/);
});

test('a database from a newer release is refused', async () => {
  await withDatabase((db) => sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(db));
  await assert.rejects(openDatabase(options), /newer release/);
});
