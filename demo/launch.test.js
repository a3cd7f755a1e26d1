import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalOf } from '#domain/accounting/calls.js';
import { reservePort } from '#scripts/scratch/ports.js';
import { createClient } from '#test/support/client.js';
import { createTestInstallation } from '#test/support/database.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';
import { startDemo } from './launch.js';
import { seedSampleFirm } from './sampleFirm/index.js';
import { signIn } from './signIn.js';

const clientOf = async ({ url }, email) => createClient(url, await signIn(url, email));

test('the demo starts with the sample firm, and keeps accounts and changes across a restart', async (t) => {
  const { env, remove } = await createTestInstallation();
  const start = async () => startDemo({ env, port: await reservePort(), dataDir: env.COPRO_DATA });
  let demo = await start();
  t.after(async () => {
    await demo.stop();
    await remove();
  });

  const owner = await clientOf(demo, 'owner@example.com');
  const home = await owner.ok.get('/home');
  assert.equal(home.lots.length, 4);
  assert.equal(new Set(home.lots.map(({ buildingId }) => buildingId)).size, 2);
  assert.equal((await signIn(demo.url, 'manager@example.com')).user.role, 'staff');
  await assert.rejects(signIn(demo.url, 'stranger@example.com'), { status: 403, code: 'not_linked' });
  await owner.ok.patch('/me', { displayName: 'Hélène M.' });

  const { port } = new URL(demo.url);
  await assert.rejects(startDemo({ env, port: Number(port), dataDir: env.COPRO_DATA }), /set PORT to another/);
  const byAnotherName = await demo.app.inject({ url: '/app/payments', headers: { host: `localhost:${port}` } });
  assert.equal(byAnotherName.headers.location, `${demo.url}/app/payments`);

  await demo.stop();
  demo = await start();
  const again = await (await clientOf(demo, 'owner@example.com')).ok.get('/home');
  assert.deepEqual([again.user.displayName, again.lots], ['Hélène M.', home.lots]);
});

test('the demo reaches none of a real firm’s services, whatever the environment names', async (t) => {
  const { env, remove } = await createTestInstallation();
  const closedPort = '127.0.0.1:1';
  const firm = {
    S3_ENDPOINT: `http://${closedPort}`,
    S3_BUCKET: 'firm',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
    SMTP_URL: `smtp://${closedPort}`,
    CHAT_URL: `http://${closedPort}`,
    STAFF_EMAILS: 'boss@firm.example',
  };
  const demo = await startDemo({ env: { ...env, ...firm }, port: await reservePort(), dataDir: env.COPRO_DATA });
  t.after(() => demo.stop().then(remove));
  assert.doesNotMatch(JSON.stringify(demo.portal.settings), /127\.0\.0\.1:1\b|boss@/);
});

test('seeding that is cut short leaves nothing, and then runs once', async (t) => {
  const server = await startTestPortal();
  t.after(server.stop);
  await server.db.deleteFrom('users').execute();
  const empty = await dumpTables(server.db);
  const cutShort = () => assert.fail('cut short');
  await assert.rejects(seedSampleFirm({ ...server.portal, storage: { save: cutShort } }), /cut short/);
  assert.deepEqual(await dumpTables(server.db), empty);

  await seedSampleFirm(server.portal);
  const seeded = await dumpTables(server.db);
  assert.equal(seeded.lots.length, 37);
  for (const { lines, totalCents } of await server.db.selectFrom('callBatches').selectAll().execute()) {
    assert.equal(totalOf(lines), totalCents);
  }
  await seedSampleFirm(server.portal);
  assert.deepEqual(await dumpTables(server.db), seeded);
});
