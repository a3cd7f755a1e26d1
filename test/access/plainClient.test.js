// The API as a client that knows only the data model's names uses it: the fewest fields, and no help from the app.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createPhoto, fileIncident } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { ownerWithCalls, dayFromNow } = moneySteps(t);

test('a request with no body works whatever content type its client adds', async () => {
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const { owner, call } = await ownerWithCalls();
    for (const path of [`/calls/${call.id}/pay`, `/calls/${call.id}/release`, '/me/deletion-request']) {
      await owner.ok.request('POST', path, { headers: { 'content-type': type } });
    }
    await owner.ok.request('DELETE', '/auth/session', { headers: { 'content-type': type } });
  }
});

test('a push token needs no platform', async () => {
  const owner = await t.createOwner();
  await owner.ok.put('/me/push-tokens', { token: 'device-1' });
  assert.deepEqual((await owner.ok.get('/me')).pushTokens, ['device-1']);
});

test('a call in another currency is refused, not issued in euros', async () => {
  const call = { lotId: (await t.createLot()).id, label: 'Charges', amountCents: 100, dueDate: dayFromNow(9) };
  assert.deepEqual((await t.staff.post('/calls', { ...call, currency: 'USD' })).body.fields, {
    currency: 'not_a_choice',
  });
  await t.staff.ok.post('/calls', { ...call, currency: 'EUR' });
});

test("a photo's id may come in its form, and the last photo can be sent again", async () => {
  const owner = await t.createOwner();
  const path = `/incidents/${(await fileIncident(owner)).id}/photos`;
  const photo = await createPhoto();
  assert.deepEqual((await owner.upload(path, photo, { id: '12' })).body.fields, { id: 'invalid' });
  for (const count of [1, 2, 3]) {
    const id = randomUUID();
    await owner.ok.upload(path, photo, { id });
    assert.equal((await owner.ok.upload(path, photo, { id })).photoUrls.length, count);
  }
  assert.equal((await owner.upload(path, photo)).body.code, 'too_many_photos');
});

test('a refusal says what would have been accepted', async () => {
  const owner = await t.createOwner();
  const tenant = { firstName: 'Léa', lastName: 'Exemple', email: 'lea@example.com' };
  for (const [{ status, body }, advice] of [
    [await owner.post('/document-requests', { lotId: owner.lot.id, type: 'x' }), /type must be one of statement, min/],
    [await owner.post('/document-requests', { lotId: '12', type: 'rules' }), /lotId must be a UUID/],
    [await owner.post(`/lots/${owner.lot.id}/tenants`, { ...tenant, leaseStart: '01/09/2024' }), /YYYY-MM-DD/],
    [await t.staff.upload('/documents', pdfFile(), { lotId: owner.lot.id }), /query string/],
    [
      await t.staff.upload(`/documents?buildingId=${owner.lot.buildingId}`, pdfFile(), { lotId: owner.lot.id }),
      /query string/,
    ],
    [await owner.request('POST', '/incidents', { body: new URLSearchParams({ lotId: owner.lot.id }) }), /JSON/],
  ]) {
    assert.equal(status, 400);
    assert.match(body.message, advice);
  }
});
