import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '#demo/signIn.js';
import { reservePorts } from '#scripts/scratch/ports.js';
import { startScratchPostgres } from '#scripts/scratch/postgres.js';
import { waitFor } from '#scripts/scratch/programs.js';
import { startBalancer } from '#test/support/balancer.js';
import { createTestBucket } from '#test/support/bucket.js';
import { createClient } from '#test/support/client.js';
import { buildingFields, prepareServices, serve, STAFF_EMAIL } from '#test/support/copro.js';
import { createTestInstallation } from '#test/support/database.js';
import { pdfFile } from '#test/support/records.js';

const skip = !process.env.TEST_DATABASE_URL && 'needs PostgreSQL: npm run test:postgres';

test('two processes on one database', { skip }, async (t) => {
  const postgres = await startScratchPostgres();
  const { url, env, standIns } = await prepareServices();
  const folder = await createTestInstallation();
  const ports = await reservePorts(2);
  const balancer = await startBalancer(Number(env.PORT), ports);
  const shared = { ...env, ...folder.env, ...(await createTestBucket()).env, DATABASE_URL: postgres.url };
  // Both migrate the empty database at the same moment.
  const starting = ports.map((port) => serve({ ...shared, PORT: String(port) }));
  t.after(async () => {
    for (const { value } of await Promise.allSettled(starting)) await value?.stop('SIGKILL');
    await Promise.all([balancer.stop(), standIns.stop(), postgres.stop(), folder.remove()]);
  });
  await Promise.all(starting);

  const session = await signIn(url, STAFF_EMAIL);
  const [first, second] = ports.map((port) => createClient(`http://127.0.0.1:${port}`, session));

  await t.test('a sign-in begun on one ends on the other', () => {
    const portOf = (path) => balancer.requests.find((request) => request.path.startsWith(path)).port;
    assert.notEqual(portOf('/auth/start'), portOf('/auth/callback'));
    assert.equal(session.user.role, 'staff');
  });

  await t.test('the first staff member is invited once', async () => {
    assert.equal((await second.ok.get('/invitations')).items.length, 1);
  });

  await t.test('a file sent to one is served by the other', async () => {
    const building = await first.ok.post('/buildings', buildingFields());
    const { id } = await first.ok.upload(`/documents?buildingId=${building.id}`, pdfFile());
    assert.deepEqual(await second.ok.get(`/documents/${id}/file`), pdfFile().content);
  });

  await t.test('while PostgreSQL is down they say so, and they carry on when it is back', async () => {
    await postgres.restart(async () => {
      for (const path of ['/health', '/me']) {
        const { status, body } = await first.get(path);
        assert.deepEqual([status, body.code], [503, 'unavailable']);
      }
    });
    for (const client of [first, second]) await waitFor('health', () => client.ok.get('/health'));
    await second.ok.get('/me');
  });
});
