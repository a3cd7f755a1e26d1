import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openBackupBucket } from '#server/backups/bucket.js';
import { backUpNightly, backupsFolderOf, NIGHTLY_BACKUPS_KEPT } from '#server/backups/nightly.js';
import { checkBackup } from '#server/backups/read.js';
import { listFileKeys } from '#server/db/catalog.js';
import { readDataSettings } from '#server/settings.js';
import { createTestBucket } from '#test/support/bucket.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';

const DAY_MS = 86_400_000;
const t = await startTestPortal({ env: { FCM_SERVICE_ACCOUNT: undefined } });
after(() => t.stop());
const { portal } = t;
const lot = await t.createLot();
await t.staff.ok.upload(`/documents?lotId=${lot.id}`, pdfFile());

test('staff are told what is off, and of a job that keeps failing until it succeeds', async (context) => {
  const readStatus = () => t.staff.ok.get('/staff/status');
  assert.deepEqual((await readStatus()).services, { stripe: true, chat: true, push: false, mail: true });

  const send = context.mock.method(portal.mail, 'send', () => Promise.reject(new Error('550 zoe@example.com refused')));
  await t.staff.ok.post('/invitations', { email: 'zoe@example.com', lotIds: [lot.id] });
  for (let attempt = 0; attempt < 3; attempt += 1) await t.drain();
  const [{ name, lastError }] = (await readStatus()).failingJobs;
  assert.deepEqual([name, lastError], ['invitations.mail', '550 [e-mail] refused']);

  send.mock.restore();
  await t.drain();
  assert.deepEqual((await readStatus()).failingJobs, []);
});

test('the sweep removes only old files of its own that no row refers to', async () => {
  async function sweep() {
    await portal.jobs.run('storage.sweep');
    await t.drain();
    const keys = [];
    for await (const { key } of portal.storage.list()) keys.push(key);
    return keys.sort();
  }
  const setCreation = (ms) =>
    t.db
      .updateTable('installation')
      .set({ createdAt: new Date(ms) })
      .execute();
  const referenced = await listFileKeys(t.db);
  const { key: orphan } = await portal.storage.save(Buffer.from('cut short'));
  const all = [...referenced, orphan].sort();

  await setCreation(Date.now() - DAY_MS);
  assert.deepEqual(await sweep(), all, 'a young file stays');
  t.clock.advance(2 * DAY_MS);
  await setCreation(Date.now() + DAY_MS);
  assert.deepEqual(await sweep(), all, 'a file older than the database stays');
  await setCreation(Date.now() - DAY_MS);
  assert.deepEqual(await sweep(), referenced);
});

test('one backup is made each night, the last 14 are kept, and a failure removes none', async () => {
  const production = { ...portal, settings: { ...portal.settings, isDemo: false } };
  const list = async () => (await readdir(backupsFolderOf(portal.settings.dataDir))).sort();
  const runAt = (instant, overrides) => backUpNightly({ ...production, now: () => new Date(instant), ...overrides });

  for (let day = 10; day <= 25; day += 1) await runAt(`2027-06-${day}T03:10:00+02:00`);
  const kept = await list();
  assert.equal(kept.length, NIGHTLY_BACKUPS_KEPT);
  assert.deepEqual([kept[0], kept.at(-1)], ['nightly-2027-06-12.tar.gz', 'nightly-2027-06-25.tar.gz']);

  const storage = { ...portal.storage, read: () => Promise.reject(new Error('unreadable')) };
  await runAt('2027-06-25T15:10:00+02:00', { storage });
  await runAt('2027-06-26T02:10:00+02:00', { storage });
  await assert.rejects(runAt('2027-06-26T03:10:00+02:00', { storage }), /unreadable/);
  assert.deepEqual(await list(), kept);

  await runAt('2027-06-26T04:10:00+02:00');
  assert.deepEqual(await list(), [...kept.slice(1), 'nightly-2027-06-26.tar.gz']);
});

test('with NIGHTLY_BACKUPS off, none is made', async () => {
  const settings = { ...portal.settings, isDemo: false, wantsNightlyBackups: false };
  await backUpNightly({ ...portal, settings, now: () => new Date('2027-06-27T04:10:00+02:00') });
  assert.ok(!(await readdir(backupsFolderOf(settings.dataDir))).includes('nightly-2027-06-27.tar.gz'));
});

test(
  'on PostgreSQL, the night’s backup reaches its bucket whole, also after an outage, and 14 are kept there',
  { skip: !process.env.TEST_S3_ENDPOINT && 'needs an S3 server' },
  async () => {
    const { s3: backupS3 } = readDataSettings((await createTestBucket()).env);
    const { createBucketStore } = await import('#server/gateways/storage/bucket.js');
    const [bucket, store] = [await openBackupBucket(backupS3), createBucketStore(backupS3)];
    const runOn = (day, s3 = backupS3) =>
      backUpNightly({
        ...portal,
        settings: { ...portal.settings, isDemo: false, backupS3: s3 },
        now: () => new Date(`2027-07-${day}T03:10:00+02:00`),
      });
    await bucket.check();
    await store.put('notes.txt', [Buffer.from('not ours')]);
    for (let day = 10; day <= 23; day += 1) await store.put(`nightly-2027-07-${day}.tar.gz`, [Buffer.from('old')]);
    // Large enough to go in several parts.
    await t.staff.ok.upload(`/documents?lotId=${lot.id}`, pdfFile('plans.pdf', randomBytes(9e6).toString('base64')));

    const refused = { ...backupS3, secretAccessKey: 'wrong' };
    await assert.rejects((await openBackupBucket(refused)).check(), /BACKUP_S3_/);
    await assert.rejects(runOn(24, refused));
    assert.ok((await readdir(backupsFolderOf(portal.settings.dataDir))).includes('nightly-2027-07-24.tar.gz'));
    await runOn(24);

    const names = await bucket.listNames();
    assert.equal(names.length, NIGHTLY_BACKUPS_KEPT + 1);
    assert.deepEqual(
      [names[0], ...names.slice(-2)],
      ['nightly-2027-07-11.tar.gz', 'nightly-2027-07-24.tar.gz', 'notes.txt'],
    );
    const copy = join(portal.settings.dataDir, 'copy.tar.gz');
    await writeFile(copy, await store.get('nightly-2027-07-24.tar.gz'));
    assert.equal((await checkBackup(copy)).summary.files, 2);
  },
);
