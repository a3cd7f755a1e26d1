import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parisDateOf } from '#domain/dates.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const accountsOf = async (client) => (await client.ok.get('/owner-accounts')).items.map(({ lotIds }) => lotIds);
const sell = (lot) =>
  t.staff.ok.post(`/lots/${lot.id}/sales`, { ownerName: 'Zoé Acheteuse', saleDate: parisDateOf(t.clock.now()) });

async function twoLots() {
  const flat = await t.createLot();
  return [flat, await t.createLot({ sameOwnerAs: flat })];
}

test('an account is seen by those given every lot of it, until one is taken back', async () => {
  const [flat, cellar] = await twoLots();
  const owner = await t.createOwner({ lots: [flat] });
  assert.deepEqual(await accountsOf(owner), []);
  await t.staff.ok.post('/invitations', { email: owner.user.email, lotIds: [cellar.id] });
  assert.deepEqual(await accountsOf(owner), [[flat.id, cellar.id]]);
  await t.staff.ok.delete(`/lots/${flat.id}/owners/${owner.user.id}`);
  assert.deepEqual(await accountsOf(owner), []);
});

test('two lots given at the same instant still give the account', async () => {
  for (let round = 0; round < 5; round += 1) {
    const lots = await twoLots();
    const owner = await t.createOwner();
    await Promise.all(lots.map(({ id }) => t.staff.ok.post('/invitations', { email: owner.user.email, lotIds: [id] })));
    assert.equal((await accountsOf(owner)).length, 2);
  }
});

test('a seller keeps their account, and a sale gives it to nobody else', async () => {
  const [flat, cellar] = await twoLots();
  const seller = await t.createOwner({ lots: [flat, cellar] });
  const cellarOnly = await t.createOwner({ lots: [cellar] });
  await sell(flat);
  assert.deepEqual([await accountsOf(seller), await accountsOf(cellarOnly)], [[[cellar.id]], []]);
  await sell(cellar);
  assert.deepEqual([await accountsOf(seller), await accountsOf(cellarOnly)], [[[]], []]);
});
