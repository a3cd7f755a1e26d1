import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs, { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { endProcess, waitFor } from '#scripts/scratch/programs.js';
import { connectDatabase } from '#server/db/database.js';
import { withConnection } from '#server/db/pool.js';
import { createLog } from '#server/log.js';
import { copyEmbedded, emptyTemplate } from '#test/support/templates.js';
import { FolderInUseError, lockFolder } from './folderLock.js';
import { tidyUp, UPKEEP_INTERVAL_MS } from './upkeep.js';

const log = createLog({ logLevel: 'silent' });
const scratch = await mkdtemp(join(tmpdir(), 'copro-guards-'));
after(() => rm(scratch, { recursive: true }));

async function openFresh(t) {
  const dataDir = await mkdtemp(join(scratch, 'data-'));
  await copyEmbedded(emptyTemplate(), dataDir);
  const database = await connectDatabase({ dataDir, log });
  t.after(() => database.close());
  return database;
}

/** A process that commits numbered rows for ever, and prints each number once it is committed. */
function spawnWriter(dataDir, { fullAfter = Infinity } = {}) {
  const program = `
    import fs, { writeSync } from 'node:fs';
    import { connectDatabase } from '${new URL('../database.js', import.meta.url)}';
    const log = { fatal: ({ reason }) => writeSync(1, reason) };
    const client = await (await connectDatabase({ dataDir: process.argv[1], log })).pool.connect();
    await client.query('create table written (n int)');
    for (let n = 1; ; n += 1) {
      await client.query('insert into written values ($1)', [n]);
      writeSync(1, n + '\\n');
      if (n === ${fullAfter}) fs.writeSync = () => { throw Object.assign(new Error(), { code: 'ENOSPC' }); };
    }`;
  return spawn(process.execPath, ['--input-type=module', '-e', program, dataDir], { stdio: ['ignore', 'pipe', 2] });
}

test('in a data folder that others may enter, the database and the lock are closed to them', async (t) => {
  const dataDir = join(scratch, 'shared');
  await mkdir(dataDir, { mode: 0o755 });
  t.after((await connectDatabase({ dataDir, log })).close);
  for (const name of ['database', 'lock']) assert.equal((await stat(join(dataDir, name))).mode & 0o077, 0, name);
});

test('a second process is refused, and after kill -9 the folder opens by itself with every commit', async (t) => {
  const dataDir = join(scratch, 'killed');
  await copyEmbedded(emptyTemplate(), dataDir);
  const writer = spawnWriter(dataDir);
  t.after(() => endProcess(writer, 'SIGKILL'));
  let printed = '';
  writer.stdout.on('data', (chunk) => (printed += chunk));
  await waitFor('fifty commits', () => printed.includes('\n50\n'));

  await assert.rejects(connectDatabase({ dataDir, log }), /Another copro process is using the data folder/);
  writer.kill('SIGKILL');
  await once(writer, 'close');

  const { db, close } = await connectDatabase({ dataDir, log });
  t.after(close);
  const acknowledged = printed.trim().split('\n').length;
  const { rows } = await sql`select count(*) from written where n <= ${acknowledged}`.execute(db);
  assert.equal(rows[0].count, acknowledged);
});

test('on a full disk the process ends rather than acknowledge a commit, and the folder opens again', async (t) => {
  const dataDir = join(scratch, 'full');
  await copyEmbedded(emptyTemplate(), dataDir);
  const writer = spawnWriter(dataDir, { fullAfter: 3 });
  t.after(() => endProcess(writer, 'SIGKILL'));
  assert.match(await text(writer.stdout), /^1\n2\n3\ncould not write .* No space left on device$/);

  const { db, close } = await connectDatabase({ dataDir, log });
  t.after(close);
  assert.deepEqual((await sql`select count(*) from written`.execute(db)).rows, [{ count: 3 }]);
});

test('of many who ask for the lock at once, never two get it, however long the path', async () => {
  const dataDir = join(scratch, 'é'.repeat(100));
  for (let round = 0; round < 10; round += 1) {
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => lockFolder(dataDir)));
    const locks = results.flatMap(({ value }) => value ?? []);
    assert.ok(locks.length <= 1);
    await locks[0]?.release();
  }
  const lock = await lockFolder(dataDir);
  await assert.rejects(lockFolder(dataDir), FolderInUseError);
  await lock.release();
  assert.deepEqual(await readdir(join(dataDir, 'lock')), []);
});

test('a kill during the first start leaves a folder that opens', async (t) => {
  const dataDir = join(scratch, 'first-start');
  await mkdir(dataDir);
  const writer = spawnWriter(dataDir);
  t.after(() => endProcess(writer, 'SIGKILL'));
  await waitFor('the first files', () => existsSync(join(dataDir, 'database.unfinished/base')));
  await endProcess(writer, 'SIGKILL');

  const { db, close } = await connectDatabase({ dataDir, log });
  t.after(close);
  assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
  assert.deepEqual((await readdir(dataDir)).sort(), ['database', 'lock']);
});

test('a commit is synced to the disk before it is acknowledged, and a read syncs nothing', async (t) => {
  const { db } = await openFresh(t);
  await sql`create table written (n int)`.execute(db);
  const fsync = t.mock.method(fs, 'fsyncSync');

  await sql`select * from written`.execute(db);
  assert.equal(fsync.mock.callCount(), 0);
  await sql`insert into written values (1)`.execute(db);
  assert.equal(fsync.mock.callCount(), 1);
});

test('upkeep stops a table that is rewritten again and again from growing', async (t) => {
  const { db } = await openFresh(t);
  await sql`create table churned as select n, repeat('x', 200) as filler from generate_series(1, 2000) n`.execute(db);
  const readSize = async () => (await sql`select pg_relation_size('churned') as size`.execute(db)).rows[0].size;
  const firstSize = await readSize();
  for (let round = 0; round < 8; round += 1) {
    await sql`update churned set n = n + 1`.execute(db);
    await tidyUp(db);
  }
  assert.ok((await readSize()) < 3 * firstSize);
  const { rows } = await sql`select from pg_stats where tablename = 'churned'`.execute(db);
  assert.equal(rows.length, 2);
});

test('upkeep runs by itself and ends with a checkpoint', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { db } = await openFresh(t);
  const readCheckpoint = async () => (await sql`select redo_lsn from pg_control_checkpoint()`.execute(db)).rows[0];
  await sql`create table written (n int)`.execute(db);
  const before = await readCheckpoint();
  t.mock.timers.tick(UPKEEP_INTERVAL_MS);
  await waitFor('a checkpoint', async () => (await readCheckpoint()).redoLsn !== before.redoLsn, 20_000);
});

test('queries that fail at the same time each get their own error, and the connection survives', async (t) => {
  const { db, pool } = await openFresh(t);
  const results = await Promise.allSettled(
    Array.from({ length: 10 }).flatMap(() => [
      sql`select 1 / ${0}::int`.execute(db),
      sql`select from absent where ${true}`.execute(db),
      withConnection(pool, (client) => client.query('begin; select 1 / 0; commit')),
      sql`select 1 / ${1}::int`.execute(db),
    ]),
  );
  assert.deepEqual(
    results.map(({ reason }) => reason?.code),
    Array.from({ length: 10 }).flatMap(() => ['22012', '42P01', '22012', undefined]),
  );
});
