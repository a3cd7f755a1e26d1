import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
after(() => t.stop());

const BUILDING = {
  name: ' Résidence des Lilas ',
  address: '3 rue des Lilas, 75019 Paris',
  managerName: 'Claire Exemple',
  managerPhone: '01 99 00 12 34',
  iban: 'fr76 3000 6000 0112 3456 7890 189',
  cardPayee: 'none',
};
const OTHER_IBAN = 'FR1420041010050500013M02606';
const addBuilding = (values) => t.staff.ok.post('/buildings', { ...BUILDING, ...values });

test('a building is stored as banks and phones write it, once for one id', async () => {
  const id = randomUUID();
  const [building, again] = await Promise.all([addBuilding({ id }), addBuilding({ id })]);
  assert.deepEqual(again, building);
  assert.deepEqual(
    [building.name, building.iban, building.managerPhone],
    ['Résidence des Lilas', 'FR7630006000011234567890189', '+33199001234'],
  );
});

test('a wrong IBAN, or a payee left unsaid, is refused under its field', async () => {
  for (const [values, fields] of [
    [{ iban: 'FR76 3000 6000 0112 3456 7890 188' }, { iban: 'invalid_iban' }],
    [{ accountHolder: 'A'.repeat(71) }, { accountHolder: 'too_long:70' }],
    [{ cardPayee: undefined }, { cardPayee: 'required' }],
    [{ cardPayee: 'connected' }, { stripeAccountId: 'required' }],
    [{ cardPayee: 'connected', stripeAccountId: 'sk_test_1' }, { stripeAccountId: 'invalid_stripe_account' }],
  ]) {
    const { status, body } = await t.staff.post('/buildings', { ...BUILDING, ...values });
    assert.deepEqual([status, body.fields], [400, fields]);
  }
});

test('a change of payee, and only that, is recorded and told to all staff', async () => {
  await t.staff.ok.post('/invitations', { email: 'colleague@example.com', role: 'staff' });
  const colleague = await t.as('colleague@example.com');
  const { id } = await addBuilding();
  const edit = (changes) => t.staff.ok.patch(`/buildings/${id}`, changes);

  assert.deepEqual((await edit({ name: 'Les Lilas', iban: BUILDING.iban })).payeeChanges, []);
  await edit({ iban: OTHER_IBAN });
  await edit({ accountHolder: ' SDC  Les Lilas\n' });
  const { payeeChanges, name } = await edit({ cardPayee: 'connected', stripeAccountId: 'acct_1Demo123' });

  assert.equal(name, 'Les Lilas');
  assert.deepEqual(payeeChanges[0].after, {
    iban: OTHER_IBAN,
    accountHolder: 'SDC Les Lilas',
    cardPayee: 'connected',
    stripeAccountId: 'acct_1Demo123',
  });
  assert.equal(payeeChanges[1].before.accountHolder, null);
  assert.equal(payeeChanges[2].before.iban, 'FR7630006000011234567890189');
  assert.equal(payeeChanges[1].changedByName, t.staff.user.displayName);
  for (const member of [t.staff, colleague]) {
    const { items } = await member.ok.get('/notifications');
    assert.equal(items.filter(({ kind, targetId }) => kind === 'payeeChanged' && targetId === id).length, 3);
  }
});

test('buildings are listed by name whatever the accents, a page at a time', async () => {
  const names = ['Domaine', 'Élysée', 'épinettes', 'Fontaine'];
  for (const name of names.toReversed()) await addBuilding({ name, address: 'quai du Classement' });
  const first = await t.staff.ok.get('/buildings?q=classem&limit=3');
  const second = await t.staff.ok.get(`/buildings?q=classem&limit=3&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    names,
  );
});

test("lots keep their order, share their keys' spelling and add up in the building", async () => {
  const { id } = await addBuilding();
  const add = (lot) => t.staff.ok.post(`/buildings/${id}/lots`, { type: 'apartment', ...lot });
  await add({ number: '10', shares: 600, keys: [{ name: 'Ascenseur', shares: 70 }], ownerName: 'Hélène Exemple' });
  const lot = await add({ number: '2', shares: 300, floor: 1, keys: [{ name: 'ascenseur', shares: 30 }] });
  const edited = await t.staff.ok.patch(`/lots/${lot.id}`, { shares: 400 });

  assert.deepEqual(edited, { ...lot, shares: 400 });
  const { lotCount, totalShares, keys } = await t.staff.ok.get(`/buildings/${id}`);
  assert.deepEqual(
    [lotCount, totalShares, keys],
    [2, 1000, [{ id: keys[0].id, name: 'Ascenseur', totalShares: 100, lotCount: 2 }]],
  );
  const numbersFor = async (q) => (await t.staff.ok.get(`/buildings/${id}/lots?q=${q}`)).items.map((row) => row.number);
  assert.deepEqual(
    [await numbersFor(''), await numbersFor('helene'), await numbersFor('02')],
    [['10', '2'], ['10'], ['2']],
  );
});

test('a lot number is given once in a building, however it is spelled and however fast', async () => {
  const { id } = await addBuilding();
  const replies = await Promise.all(
    ['12B', '12 b', '012b'].map((number) =>
      t.staff.post(`/buildings/${id}/lots`, { number, type: 'cellar', shares: 1 }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409]);
});

test('a key cannot take the name of another, nor of the general one', async () => {
  const { id } = await t.createLot();
  for (const names of [['Eau', 'eau '], ['Général']]) {
    const { body } = await t.staff.patch(`/lots/${id}`, { keys: names.map((name) => ({ name, shares: 1 })) });
    assert.deepEqual(body.fields, { keys: 'repeated_key' });
  }
});

test('unlinking takes the lot from one owner and leaves it to the other', async () => {
  const lot = await t.createLot();
  const accessOf = async () => (await t.staff.ok.get(`/staff/lots/${lot.id}`)).access;
  assert.equal(await accessOf(), 'none');
  await t.staff.ok.post('/invitations', { email: 'later@example.com', lotIds: [lot.id] });
  assert.equal(await accessOf(), 'invited');
  const [leaving, staying] = [await t.createOwner({ lots: [lot] }), await t.createOwner({ lots: [lot] })];

  await t.staff.ok.delete(`/lots/${lot.id}/owners/${leaving.user.id}`);

  assert.equal((await leaving.get(`/lots/${lot.id}`)).status, 404);
  assert.deepEqual((await staying.ok.get(`/lots/${lot.id}`)).ownerIds, [staying.user.id]);
  assert.equal(await accessOf(), 'linked');
});

test('a second building of the same name and address is pointed out, and refused if asked', async () => {
  const first = await addBuilding({ name: 'Les Érables', address: '8, rue du Parc' });
  const twin = { ...BUILDING, name: 'LES ERABLES', address: '8 rue du parc' };
  const { status, body } = await t.staff.post('/buildings', { ...twin, refuseTwin: true });
  assert.deepEqual([status, body.code, body.current], [409, 'building_exists', { twinId: first.id }]);

  const neighbour = { ...twin, id: randomUUID(), address: '8 bis rue du Parc', refuseTwin: true };
  assert.deepEqual([(await addBuilding(neighbour)).twinId, (await addBuilding(neighbour)).twinId], [null, null]);
  assert.equal((await addBuilding(twin)).twinId, first.id);
});
