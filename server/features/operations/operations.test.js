import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { backUpNightly, backupsFolderOf, NIGHTLY_BACKUPS_KEPT } from '#server/backups/nightly.js';
import { listFileKeys } from '#server/db/catalog.js';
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
  const production = {
    ...portal,
    database: { isEmbedded: true },
    settings: { ...portal.settings, isDemo: false },
  };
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
