import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { assertBooksAgree } from '#test/support/books.js';
import { dumpTables } from '#test/support/tables.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { contactFields, meetingFields, pdfFile, tenantFields } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { issue, dayFromNow } = moneySteps(t);

const idsAt = async (client, path) => (await client.ok.get(path)).items.map(({ id }) => id);
const accountsOf = ({ buildingId }, client = t.staff) => idsAt(client, `/owner-accounts?buildingId=${buildingId}`);

async function assertRefused(path, history) {
  assert.deepEqual((await t.staff.ok.get(`${path}/removal-preview`)).history, history);
  const { status, body } = await t.staff.delete(path);
  assert.deepEqual([status, body.code, body.current], [409, 'has_history', { history }]);
}

test('a deleted lot leaves its people and invitations, and its account goes with the last one', async () => {
  const flat = await t.createLot();
  const cellar = await t.createLot({ sameOwnerAs: flat });
  const [owner, spouse] = [await t.createOwner({ lots: [flat, cellar] }), await t.createOwner({ lots: [flat] })];
  const invite = (email, ...lots) => t.staff.ok.post('/invitations', { email, lotIds: lots.map(({ id }) => id) });
  const [both, one] = [await invite('both@example.com', flat, cellar), await invite('one@example.com', cellar)];
  const preview = await t.staff.ok.get(`/lots/${cellar.id}/removal-preview`);
  assert.deepEqual(preview, { history: [], lotCount: 1, personCount: 1 });
  assert.deepEqual(await accountsOf(flat, spouse), []);

  await t.staff.ok.delete(`/lots/${cellar.id}`);
  await t.drain();
  assert.deepEqual(await idsAt(owner, '/lots'), [flat.id]);
  assert.deepEqual(await accountsOf(flat, spouse), [flat.ownerAccountId]);
  const { items } = await t.staff.ok.get('/invitations?limit=200');
  const lotsOf = (invitation) => items.find(({ id }) => id === invitation.id)?.lots.map(({ id }) => id);
  assert.deepEqual([lotsOf(both), lotsOf(one)], [[flat.id], undefined]);
  assert.equal((await t.staff.delete(`/lots/${cellar.id}`)).status, 404);

  const { buildingId, ownerAccountId: mergedInto } = flat;
  await t.db.insertInto('ownerAccounts').values({ buildingId, name: 'Doublon', mergedInto }).execute();
  await t.staff.ok.delete(`/lots/${flat.id}`);
  assert.deepEqual([(await owner.ok.get('/home')).lots, await accountsOf(flat)], [[], []]);
});

test('each kind of history is named, and keeps the lot and its building', async () => {
  for (const [kind, happen] of Object.entries({
    calls: (lot) => issue(lot),
    tenants: (lot, owner) => owner.ok.post(`/lots/${lot.id}/tenants`, tenantFields()),
    requests: (lot, owner) => owner.ok.post('/document-requests', { lotId: lot.id, type: 'statement' }),
    documents: (lot) => t.staff.ok.upload(`/documents?lotId=${lot.id}`, pdfFile()),
    sales: (lot) => t.staff.ok.post(`/lots/${lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Zoé Exemple' }),
  })) {
    const owner = await t.createOwner();
    await happen(owner.lot, owner);
    await assertRefused(`/lots/${owner.lot.id}`, [kind]);
    await assertRefused(`/buildings/${owner.lot.buildingId}`, [kind]);
  }
  const lot = await t.createLot();
  await t.staff.ok.post('/meetings', meetingFields(t, lot.buildingId));
  await assertRefused(`/buildings/${lot.buildingId}`, ['meetings']);
  await t.staff.ok.delete(`/lots/${lot.id}`);
});

test('a table that the check has never heard of is history too', async (context) => {
  const lot = await t.createLot();
  await sql`create table meters (lot_id uuid references lots)`.execute(t.db);
  context.after(() => sql`drop table meters`.execute(t.db));
  await sql`insert into meters values (${lot.id})`.execute(t.db);
  await assertRefused(`/lots/${lot.id}`, ['other']);
});

test('an account that has money outlives its last lot, and keeps the building', async () => {
  const lot = await t.createLot();
  await t.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/receipts`, {
    amountCents: 5000,
    method: 'cheque',
    date: dayFromNow(0),
  });
  await t.staff.ok.delete(`/lots/${lot.id}`);
  assert.deepEqual(await accountsOf(lot), [lot.ownerAccountId]);
  await assertRefused(`/buildings/${lot.buildingId}`, ['payments']);
  await assertBooksAgree(t.db);
});

test('a deleted building leaves no trace, unless it has gained lots since it was seen', async () => {
  const lot = await t.createLot({ keys: { Eau: 1 } });
  const { buildingId } = lot;
  const path = `/buildings/${buildingId}`;
  const owner = await t.createOwner({ lots: [lot] });
  await t.staff.ok.post('/contacts', contactFields({ buildingId }));
  await t.staff.ok.patch(path, { cardPayee: 'none' });
  await t.drain();
  assert.deepEqual((await t.staff.delete(`${path}?seenLotCount=0`)).body.current, { lotCount: 1 });

  await t.staff.ok.delete(`${path}?seenLotCount=1`);
  const stored = JSON.stringify(await dumpTables(t.db));
  assert.deepEqual(
    [buildingId, lot.id, lot.holdingId, lot.ownerAccountId].filter((id) => stored.includes(id)),
    [],
  );
  assert.deepEqual(await idsAt(owner, '/lots'), []);
});

test('a tenant added during the deletion either keeps the lot or is refused', async () => {
  for (let round = 0; round < 5; round += 1) {
    const owner = await t.createOwner();
    const path = `/lots/${owner.lot.id}`;
    const replies = await Promise.all([t.staff.delete(path), owner.post(`${path}/tenants`, tenantFields())]);
    assert.match(replies.map(({ status }) => status).join(), /^(204,404|409,201)$/);
  }
});
