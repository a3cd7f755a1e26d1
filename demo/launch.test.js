import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createClient } from '../test/support/client.js';
import { createTestInstallation } from '../test/support/database.js';
import { startTestPortal } from '../test/support/portal.js';
import { dumpTables } from '../test/support/tables.js';
import { startDemo } from './launch.js';
import { seedSampleFirm } from './sampleFirm/index.js';
import { signIn } from './signIn.js';

const clientOf = async ({ url }, email) => createClient(url, await signIn(url, email));

test('the demo starts with the sample firm, and keeps accounts and changes across a restart', async (t) => {
  const { env, remove } = await createTestInstallation();
  const start = () => startDemo({ env, port: 0, dataDir: env.COPRO_DATA });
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
  await seedSampleFirm(server.portal);
  assert.deepEqual(await dumpTables(server.db), seeded);
});
