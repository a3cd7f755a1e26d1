import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { PORT_RANGE, reservePort } from './ports.js';
import { LOOPBACK } from './programs.js';

const only = (port) => ({ from: port, to: port + 1 });

async function listenOn(t, port) {
  const server = createServer().listen(port, LOOPBACK);
  t.after(() => server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('a reserved port can be listened on', async (t) => {
  const port = await reservePort();
  assert.equal(await listenOn(t, port), port);
  assert.ok(port >= PORT_RANGE.from && port < PORT_RANGE.to);
});

test('a reserved port is given to nobody else, even while nothing listens on it', async () => {
  const range = only(await reservePort());
  await assert.rejects(reservePort(range), /No port is free/);
  const script = `import('${new URL('ports.js', import.meta.url)}').then((m) => m.reservePort(${JSON.stringify(range)}))`;
  await assert.rejects(promisify(execFile)(process.execPath, ['-e', script]), /No port is free/);
});

test('a port that another program listens on is passed over', async (t) => {
  await assert.rejects(reservePort(only(await listenOn(t, 0))), /No port is free/);
});
