import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { startDemo } from '#demo/launch.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { checkBackup } from '#server/backups/read.js';
import { restoreBackup } from '#server/backups/restore.js';
import { backUpTo, makeBackup, saveBackup } from '#server/backups/write.js';
import { connectDatabase } from '#server/db/database.js';
import { createStorage } from '#server/gateways/storage.js';
import { createLog } from '#server/log.js';
import { readDataSettings } from '#server/settings.js';
import { runCopro } from '#test/support/copro.js';
import { createTestInstallation } from '#test/support/database.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, contactFields, pdfFile } from '#test/support/records.js';
import { readContents } from './contents.js';

const log = createLog({ logLevel: 'silent' });
const scratch = await mkdtemp(join(tmpdir(), 'copro-backups-'));
const source = await createTestInstallation();
const t = await startTestPortal({ env: source.env });
after(async () => {
  await t.stop();
  await Promise.all([source.remove(), rm(scratch, { recursive: true })]);
});

const owner = await t.createOwner();
await t.createBuilding({ name: AWKWARD_TEXT, address: 'NULL', iban: null });
await t.staff.ok.post('/contacts', contactFields());
const publish = (words) => t.staff.ok.upload(`/documents?lotId=${owner.lot.id}`, pdfFile(undefined, words));
await publish('first');

async function backUp(name) {
  await backUpTo(t.portal, join(scratch, name));
  return join(scratch, name);
}

async function createTarget(context) {
  const { env, remove } = await createTestInstallation();
  context.after(remove);
  const settings = readDataSettings(env);
  async function inspect(work) {
    const { db, close } = await connectDatabase({ ...settings, log });
    return work({ db, storage: createStorage(settings) }).finally(close);
  }
  return { env, inspect, restore: (path, options) => restoreBackup(path, settings, { log, ...options }) };
}

const listJobs = async ({ db }) => (await sql`select name, data from pgboss.job order by 1, 2`.execute(db)).rows;

test('the commands back up a running server and restore identical rows, files and jobs', async (context) => {
  const path = join(scratch, 'running.tar.gz');
  const backup = await runCopro(['backup', path], source.env);
  assert.equal(backup.code, 0, backup.stderr);
  assert.equal((await stat(path)).mode & 0o777, 0o600);
  assert.ok((await t.staff.ok.get('/staff/status')).lastBackupAt);

  const target = await createTarget(context);
  const restore = await runCopro(['restore', path], target.env);
  assert.equal(restore.code, 0, restore.stderr);
  assert.deepEqual(await target.inspect(readContents), await readContents(t.portal));
  assert.notDeepEqual(await listJobs(t), []);
  assert.deepEqual(await target.inspect(listJobs), await listJobs(t));

  const restored = await startTestPortal({ env: target.env });
  try {
    const [{ id }] = (await restored.staff.ok.get(`/documents?lotId=${owner.lot.id}`)).items;
    assert.deepEqual(await restored.staff.ok.get(`/documents/${id}/file`), pdfFile(undefined, 'first').content);
    // Its position comes from a sequence, which must go on where it was.
    await restored.staff.ok.post('/contacts', contactFields());
  } finally {
    await restored.stop();
  }
});

test('the whole sample firm moves from the embedded database to the one under test', async (context) => {
  const demo = await startDemo({ port: await reservePort(), dataDir: join(scratch, 'demo') });
  context.after(demo.stop);
  await demo.portal.jobs.stop();
  await backUpTo(demo.portal, join(scratch, 'demo.tar.gz'));

  const target = await createTarget(context);
  const { summary } = await target.restore(join(scratch, 'demo.tar.gz'));
  assert.ok(summary.rows > 500 && summary.files > 5);
  assert.deepEqual(await target.inspect(readContents), await readContents(demo.portal));
});

test('a restore is refused while a server runs', async () => {
  const { code, stderr } = await runCopro(['restore', await backUp('busy')], source.env);
  assert.equal(code, 1);
  assert.match(stderr, /Another copro process/);
});

test('a file withdrawn during a backup is still in it, and is removed afterwards', async () => {
  const { id } = await publish('withdrawn');
  const { files } = await readContents(t.portal);
  const storage = {
    ...t.portal.storage,
    async *list() {
      await t.staff.ok.delete(`/documents/${id}`);
      await t.drain();
      yield* t.portal.storage.list();
    },
  };
  const summary = await backUpTo({ ...t.portal, storage }, join(scratch, 'withdrawn'));
  assert.deepEqual([summary.files, summary.missingFiles], [Object.keys(files).length, []]);

  await t.drain();
  const reads = await Promise.allSettled(
    Object.keys(files).map(async (key) => buffer(await t.portal.storage.read(key))),
  );
  assert.equal(reads.filter(({ status }) => status === 'rejected').length, 1);
});

test('a backup that fails leaves the earlier one as it was', async () => {
  const path = await backUp('kept');
  const before = await readFile(path);
  const storage = { ...t.portal.storage, read: () => Promise.reject(new Error('unreadable')) };
  await assert.rejects(backUpTo({ ...t.portal, storage }, path), /unreadable/);
  await assert.rejects(
    makeBackup(t.portal, (content) => saveBackup(content, '/no/such/folder')),
    { code: 'ENOENT' },
  );
  assert.deepEqual(await readFile(path), before);
  assert.deepEqual(
    (await readdir(scratch)).filter((name) => name.startsWith('kept')),
    ['kept'],
  );
});

test('a damaged, foreign or newer archive is refused, and a restore that fails changes nothing', async (context) => {
  const path = await backUp('whole');
  const target = await createTarget(context);
  await target.restore(path);
  const before = await target.inspect(readContents);

  const whole = await readFile(path);
  const edited = (from, to) => gzipSync(Buffer.from(gunzipSync(whole).toString('latin1').replace(from, to), 'latin1'));
  const overwritten = Buffer.from(whole).fill(0xff, whole.length >> 1, (whole.length >> 1) + 32);
  const wrongChecksum = Buffer.from(whole);
  wrongChecksum[whole.length - 6] ^= 1;
  for (const [content, problem] of [
    [Buffer.alloc(0), /damaged/],
    [Buffer.from('Lot;Tantièmes'), /damaged/],
    [whole.subarray(0, whole.length >> 1), /damaged/],
    [whole.subarray(0, -4), /damaged/],
    [overwritten, /damaged/],
    [wrongChecksum, /damaged/],
    [edited('"version": 1', '"version": 2'), /newer release/],
    [edited('"isDemo": true,', '"isDemo":false,'), /cannot replace/],
    [edited(owner.lot.buildingId, '00000000-0000-0000-0000-000000000000'), /foreign key/],
  ]) {
    await writeFile(join(scratch, 'bad'), content);
    await assert.rejects(target.restore(join(scratch, 'bad')), problem);
  }
  assert.deepEqual(await target.inspect(readContents), before);
});

test('a restore keeps what it replaces, and lists the deletions completed since', async (context) => {
  const leaver = await t.createOwner();
  const older = await backUp('older');
  await leaver.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${leaver.user.id}/complete`);
  const target = await createTarget(context);
  await target.restore(await backUp('newer'));
  const newerContents = await target.inspect(readContents);

  const { stdout } = await runCopro(['restore', older], target.env);
  assert.match(stdout, new RegExp(`${leaver.user.id} +deleted`));
  const queued = ({ db }) => db.selectFrom('users').select('id').where('deletionRequestedAt', 'is not', null).execute();
  assert.deepEqual(await target.inspect(queued), [{ id: leaver.user.id }]);

  await target.restore(/kept in (.+)/.exec(stdout)[1]);
  assert.deepEqual(await target.inspect(readContents), newerContents);
});

test('a table added beside the portal’s does not stop a restore, which names it', async (context) => {
  await sql`create table notes (id serial, body text)`.execute(t.db);
  await sql`insert into notes (body) values ('kept by an operator')`.execute(t.db);
  const path = await backUp('foreign.tar.gz').finally(() => sql`drop table notes`.execute(t.db));

  const target = await createTarget(context);
  const { code, stdout, stderr } = await runCopro(['restore', path], target.env);
  assert.equal(code, 0, stderr);
  assert.match(stdout, /The table notes is not the portal’s/);
  const countLots = async ({ db }) => (await db.selectFrom('lots').select('id').execute()).length;
  assert.equal(await target.inspect(countLots), await countLots(t));
});

test('a database that holds something else is not replaced', async (context) => {
  const target = await createTarget(context);
  await target.inspect(({ db }) => sql`create table payroll (n int)`.execute(db));
  await assert.rejects(target.restore(await backUp('foreign')), /another program’s tables/);
});

test('an embedded database that no longer opens is set aside on request', async () => {
  const env = { COPRO_DATA: join(scratch, 'damaged') };
  const path = await backUp('rescue');
  await restoreBackup(path, readDataSettings(env), { log });
  await writeFile(join(env.COPRO_DATA, 'database/global/pg_control'), 'ruined');

  assert.match((await runCopro(['restore', path], env)).stderr, /restore --damaged/);
  const { code, stdout } = await runCopro(['restore', '--damaged', path], env);
  assert.equal(code, 0);
  assert.ok(existsSync(join(/kept in (.+)/.exec(stdout)[1], 'database/PG_VERSION')));
});

test('a file lost earlier is reported, and the rest is still saved', async () => {
  await publish('second');
  const [lost] = Object.keys((await readContents(t.portal)).files);
  await t.portal.storage.remove(lost);
  const { code, stderr } = await runCopro(['backup', join(scratch, 'partial')], source.env);
  assert.equal(code, 1);
  assert.match(stderr, /lacks 1 files/);
  assert.deepEqual((await checkBackup(join(scratch, 'partial'))).summary.missingFiles, [lost]);
});
