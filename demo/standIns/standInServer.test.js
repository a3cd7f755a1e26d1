import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createStandInServer, createWebhookOutbox } from './standInServer.js';

async function startCounter(t, stateDir) {
  const server = createStandInServer({ name: 'counter', initialState: { count: 0 }, portalUrl: '', stateDir });
  server.app.post('/count', async () => ({ count: (server.state.count += 1) }));
  const url = await server.listen();
  t.after(server.stop);
  return { ...server, count: (signal) => fetch(`${url}/count`, { method: 'POST', signal }) };
}

test('a forced failure hits as many requests as asked, and has no effect', async (t) => {
  const { faults, count } = await startCounter(t);
  faults.fail(500, { path: '/other' });
  faults.fail(429, { times: 1, retryAfterSeconds: 7 });
  const refused = await count();
  assert.deepEqual([refused.status, refused.headers.get('retry-after')], [429, '7']);
  assert.deepEqual(await (await count()).json(), { count: 1 });
});

test('a hung request and a server that is down change nothing; a lost reply does', async (t) => {
  const { faults, count, state } = await startCounter(t);
  faults.down();
  await assert.rejects(count());
  faults.up();
  faults.loseReply({ times: 1 });
  await assert.rejects(count());
  faults.hang();
  await assert.rejects(count(AbortSignal.timeout(300)), { name: 'TimeoutError' });
  assert.equal(state.count, 1);
});

test('state is saved before the answer, so it survives a restart with no clean stop', async (t) => {
  const stateDir = await mkdtemp(join(tmpdir(), 'copro-stand-in-'));
  await (await startCounter(t, stateDir)).count();
  assert.equal((await startCounter(t, stateDir)).state.count, 1);
  t.after(() => rm(stateDir, { recursive: true }));
});

test('webhooks can be dropped, reordered and repeated', async () => {
  const received = [];
  const outbox = createWebhookOutbox({ deliver: async (event) => received.push(event) > 0 });
  outbox.drop(1);
  outbox.hold();
  ['a', 'b', 'c'].forEach(outbox.send);
  await outbox.settled();
  assert.deepEqual(received, []);
  await outbox.reorder();
  outbox.repeat();
  outbox.send('d');
  await outbox.settled();
  assert.deepEqual(received, ['c', 'b', 'd', 'd']);
});

test('a refused webhook is tried again, a limited number of times', async () => {
  let attempts = 0;
  const outbox = createWebhookOutbox({ deliver: async () => (attempts += 1) < 0, retryDelaysMs: [1, 1] });
  outbox.send('a');
  await outbox.settled();
  assert.equal(attempts, 3);
});
