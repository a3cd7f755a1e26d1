import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createSession } from '#server/features/users/signIn/sessions.js';
import { startTestPortal } from '#test/support/portal.js';
import { MAX_BODY_BYTES } from './input.js';

const t = await startTestPortal({ rateLimits: { windowMs: 600_000, perAccount: 60, perAddress: 60 } });
after(() => t.stop());

test('a list is read whole, page by page, and a damaged cursor is a 400', async () => {
  const { id: buildingId } = await t.createBuilding();
  const lots = [];
  for (let count = 0; count < 5; count += 1) lots.push(await t.createLot({ buildingId, position: 1 }));

  const seen = [];
  let cursor = '';
  do {
    const page = await t.staff.ok.get(`/lots?limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  assert.deepEqual(seen, lots.map(({ id }) => id).sort());

  for (const damaged of [
    'x',
    Buffer.from('k=a&k=b&k=c').toString('base64url'),
    Buffer.from('k=%00&k=1&k=1').toString('base64url'),
  ]) {
    assert.deepEqual((await t.staff.get(`/lots?cursor=${damaged}`)).body.fields, { cursor: 'invalid' });
  }
});

test('bad input gets the error shape, naming its cause', async () => {
  const patch = (body) => t.staff.request('PATCH', '/me', { body, headers: { 'content-type': 'application/json' } });
  const outcomes = [
    [await patch('{"locale":'), 400, /JSON/],
    [await patch('{"locale":"de"}'), 400, /locale/],
    [await patch('{"displayName":7}'), 400, /displayName must be string/],
    [await patch('{"displayName":"a\\u0000"}'), 400, /NUL/],
    [await patch(`{"displayName":"${'a'.repeat(MAX_BODY_BYTES)}"}`), 413, /too large/],
    [await t.staff.get('/lots/12'), 400, /id/],
    [await t.staff.get('/lots/%E0'), 400, /url/],
    [await t.staff.get('/nowhere'), 404, /route/],
  ];
  for (const [{ status, body }, expectedStatus, cause] of outcomes) {
    assert.equal(status, expectedStatus, body.message);
    assert.equal(typeof body.code, 'string');
    assert.match(body.message, cause);
  }
});

test('a write that collides with a deletion can be tried again, and is no fault of the server', async (context) => {
  const owner = await t.createOwner();
  // What the database says when the account was deleted after the request's session was read.
  context.mock.method(t.portal.db, 'transaction', () => ({
    execute: () => createSession(t.db, randomUUID(), new Date()),
  }));
  const { status, body } = await owner.post('/me/deletion-request');
  assert.deepEqual([status, body.code], [503, 'unavailable']);
});

test('data is never cached, and pages run only their own scripts', async () => {
  assert.equal((await t.staff.get('/me')).headers.get('cache-control'), 'no-store');
  assert.equal((await t.nobody.get('/')).headers.get('location'), '/app/');
  const policy = (await t.nobody.get('/app/')).headers.get('content-security-policy');
  assert.match(policy, /script-src 'self' https:\/\/js\.stripe\.com https:\/\/\*\.js\.stripe\.com;/);
  assert.match(policy, /frame-ancestors 'none'/);
});

test('one account or address asking too fast does not lock out the neighbours', async () => {
  const [hasty, neighbour] = [await t.createOwner(), await t.createOwner()];
  const flood = (client, path) => Promise.all(Array.from({ length: 61 }, () => client.get(path)));

  const refusals = (await flood(hasty, '/me')).filter(({ status }) => status === 429);
  assert.equal(refusals.length, 1);
  assert.ok(Number(refusals[0].headers.get('retry-after')) > 0);
  assert.ok((await flood(t.nobody, '/config')).some(({ body }) => body.code === 'too_fast'));
  const disguised = await t.nobody.request('GET', '/config', { headers: { 'x-forwarded-for': '192.0.2.1' } });
  assert.equal(disguised.status, 429);
  assert.equal((await neighbour.get('/me')).status, 200);
});

test('behind the proxy named in the settings, each visitor has their own limit and cannot claim another', async (context) => {
  const rateLimits = { windowMs: 600_000, perAccount: 10, perAddress: 10 };
  const proxied = await startTestPortal({ env: { TRUST_PROXY: 'loopback' }, rateLimits });
  context.after(() => proxied.stop());
  const ask = async (chain) =>
    (await proxied.nobody.request('GET', '/config', { headers: { 'x-forwarded-for': chain } })).status;

  for (let count = 0; count < 10; count += 1) assert.equal(await ask('192.0.2.1'), 200);
  assert.deepEqual(
    [await ask('192.0.2.1'), await ask('192.0.2.9, 192.0.2.1'), await ask('192.0.2.2')],
    [429, 429, 200],
  );
});
