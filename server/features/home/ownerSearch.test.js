import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { parisDateOf } from '#domain/dates.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const search = (q) => t.staff.ok.get(`/staff/search?${new URLSearchParams({ q })}`);
const edit = (lot, changes) => t.staff.ok.patch(`/owner-accounts/${lot.ownerAccountId}`, changes);

async function assertFinds(lot, texts) {
  for (const q of texts) {
    assert.deepEqual([q, (await search(q)).owners.map(({ id }) => id)], [q, lot ? [lot.ownerAccountId] : []]);
  }
}

test('an owner of two lots is found once, by anything on their record', async () => {
  const flat = await t.createLot({ ownerName: 'LEFÈVRE Sophie', number: '71' });
  await t.createLot({ sameOwnerAs: flat });
  await t.createLot({ ownerName: 'M. Martin', buildingId: flat.buildingId });
  const { reference } = await edit(flat, {
    code: '450-LEF',
    addressee: 'Maître Quillet',
    email: 'chez.nous@example.com',
    phone: '01 99 00 11 22',
    people: [{ name: 'Yvonne Prat', capacity: 'usufructuary', email: 'mamie@example.org', phone: '+32 470 12 34 56' }],
  });
  await assertFinds(flat, [
    ...['lefevre', 'M. Lefèvre', 'M.Lefèvre', 'Madame Sophie LEF', 'M. et Mme Lefèvre', 'Mme Prat', 'quillet'],
    ...['Chez.Nous@Example.com', 'chez.nous', 'mamie@', '450-lef', reference],
    reference.toLowerCase().replace(/.{4}/g, '$& '),
    ...['0199001122', '01.99.00.11.22', '01-99-00-11-22', '+33 (0)1 99 00 11 22', '0033199001122', '33199001122'],
    '0032 470 123 456',
  ]);
  await assertFinds(null, ['M. Prat Martin', '0199001123', 'nous@example.com', '450', 'example']);
  assert.equal((await search('M. Lefèvre')).lots.length, 2);

  for (const q of ['Mme Lefèvre', '450-LEF', '71']) {
    const { items } = await t.staff.ok.get(
      `/owner-accounts?${new URLSearchParams({ buildingId: flat.buildingId, q })}`,
    );
    assert.deepEqual([q, items.map(({ id }) => id)], [q, [flat.ownerAccountId]]);
  }
});

test('an owner is found by whoever is invited or signed in, and a seller still is', async () => {
  const flat = await t.createLot({ ownerName: 'SCI Vendeuse' });
  const cellar = await t.createLot({ sameOwnerAs: flat });
  const seller = await t.createOwner({ email: 'gerante@example.com', lots: [flat, cellar] });
  const partial = await t.createOwner({ lots: [cellar] });
  await seller.ok.patch('/me', { displayName: 'Aude Zéphyr', phone: '01 99 00 33 44' });
  await partial.ok.patch('/me', { displayName: 'Basile Caviste' });
  const invite = (email) => t.staff.ok.post('/invitations', { email, lotIds: [flat.id] });
  await invite('attendu@example.com');
  await t.staff.ok.post(`/invitations/${(await invite('erreur@example.com')).id}/revoke`);
  await assertFinds(flat, ['attendu@example.com', 'caviste']);
  await assertFinds(null, ['erreur@example.com']);

  for (const { id } of [flat, cellar]) {
    await t.staff.ok.post(`/lots/${id}/sales`, { ownerName: 'Zoé Acheteuse', saleDate: parisDateOf(t.clock.now()) });
  }
  await assertFinds(flat, ['vendeuse', 'gerante@example.com', 'Mme Zéphyr', '+33199003344']);
});

test('the name, code and reference of a merged account lead to the owner that it joined', async () => {
  const lot = await t.createLot();
  const { reference } = await t.db
    .insertInto('ownerAccounts')
    .values({ buildingId: lot.buildingId, name: 'Doublon', code: 'D7', mergedInto: lot.ownerAccountId })
    .returning('reference')
    .executeTakeFirst();
  await assertFinds(lot, ['doublon', 'd7', reference]);
});
