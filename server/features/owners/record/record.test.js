import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { parisDateOf } from '#domain/dates.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
after(() => t.stop());

const LYON = { lines: ['Bâtiment B', '4 quai des Exemples'], postcode: '69002', city: 'Lyon', country: null };
const NOTES = 'Ne répond que le matin.';

const pathOf = (lot) => `/owner-accounts/${lot.ownerAccountId}`;
const patch = (client, lot, json) => client.request('PATCH', pathOf(lot), { json });
const sell = (lot) =>
  t.staff.ok.post(`/lots/${lot.id}/sales`, { ownerName: 'Zoé Acheteuse', saleDate: parisDateOf(t.clock.now()) });
const itemsOf = async (path) => (await t.staff.ok.get(path)).items;

async function twoLots() {
  const flat = await t.createLot();
  return [flat, await t.createLot({ sameOwnerAs: flat })];
}

test('a record is stored tidied, and a member reads it without what is for staff', async () => {
  const owner = await t.createOwner();
  await t.staff.ok.patch(pathOf(owner.lot), {
    name: ' Indivision Garnier ',
    code: 'G 12',
    addressee: 'Lucie Garnier',
    address: {
      lines: [' Bâtiment  B', '', '4 quai des Exemples'],
      postcode: '69 002',
      city: 'Lyon',
      country: 'FRANCE',
    },
    email: ' Lucie@Example.com',
    phone: '01.99.00.43.21',
    delivery: 'post',
    notes: NOTES,
    people: [{ name: 'Marc Garnier', capacity: 'joint', email: '', phone: '+33 1 99 00 43 22' }],
  });
  const { notes, lots, users, changes, ...shared } = await t.staff.ok.get(pathOf(owner.lot));
  assert.deepEqual([notes, lots.length, users.length, changes.length], [NOTES, 1, 1, 1]);
  assert.deepEqual(shared, {
    ...shared,
    name: 'Indivision Garnier',
    address: LYON,
    email: 'lucie@example.com',
    phone: '+33199004321',
    people: [{ name: 'Marc Garnier', capacity: 'joint', email: null, phone: '+33199004322' }],
  });
  assert.deepEqual(await owner.ok.get(pathOf(owner.lot)), shared);

  const replies = [
    await patch(owner, owner.lot, { delivery: 'email' }),
    await patch(owner, owner.lot, { seen: { notes: 'a guess' } }),
    await patch(owner, owner.lot, { seen: { notes: NOTES } }),
    await owner.get('/owner-accounts'),
  ];
  assert.deepEqual(
    replies.map(({ status, body }) => [status, JSON.stringify(body).includes(NOTES)]),
    [
      [200, false],
      [200, false],
      [200, false],
      [200, false],
    ],
  );
});

test('an owner changes their address and post or e-mail, nothing else, and staff see who did and when', async () => {
  const owner = await t.createOwner();
  for (const field of ['name', 'code', 'addressee', 'email', 'phone', 'notes']) {
    assert.equal((await patch(owner, owner.lot, { [field]: 'x' })).status, 403, field);
  }
  assert.equal((await patch(owner, owner.lot, { people: [] })).status, 403);

  const before = { address: null, delivery: 'email' };
  const wanted = { address: LYON, delivery: 'post' };
  const sentAt = t.clock.now();
  const send = () => owner.ok.patch(pathOf(owner.lot), { ...wanted, seen: before });
  await send();
  // As after a lost reply.
  await send();
  const { changes } = await t.staff.ok.get(pathOf(owner.lot));
  assert.deepEqual(changes, [
    { ...changes[0], changedByName: owner.user.displayName, isByStaff: false, before, after: wanted },
  ]);
  assert.ok(new Date(changes[0].changedAt) >= sentAt);

  const late = await patch(t.staff, owner.lot, { address: { ...LYON, city: 'Paris' }, seen: { address: null } });
  assert.deepEqual([late.status, late.body.current], [409, { address: LYON }]);
});

test('a record that could not be written to is refused, field by field', async () => {
  const lot = await t.createLot();
  const person = { name: 'Paul', capacity: 'owner', email: null, phone: null };
  await t.staff.ok.patch(pathOf(await t.createLot({ buildingId: lot.buildingId })), { code: 'AB1' });
  for (const [changes, fields] of [
    [{ delivery: 'post' }, { lines: 'address_needed_for_post' }],
    [{ address: { ...LYON, postcode: '6900', city: ' ' } }, { postcode: 'invalid_postcode', city: 'required' }],
    [{ address: { ...LYON, lines: [...'abcde'] } }, { lines: 'too_many_lines:4' }],
    [
      { email: 'paul', phone: '12' },
      { email: 'invalid_email', phone: 'invalid_phone' },
    ],
    [{ people: [person, { ...person, name: '' }] }, { person2_name: 'required' }],
    [{ code: 'ab1' }, { code: 'owner_code_taken' }],
  ]) {
    assert.deepEqual((await patch(t.staff, lot, changes)).body.fields, fields);
  }
  await t.staff.ok.patch(pathOf(lot), { delivery: 'post', address: { ...LYON, postcode: null, country: 'Irlande' } });
  assert.deepEqual((await patch(t.staff, lot, { address: null })).body.fields, { lines: 'address_needed_for_post' });
});

test('staff see past lots, who has which, and what is open or waiting', async () => {
  const [flat, cellar] = await twoLots();
  const owner = await t.createOwner({ email: 'a.owner@example.com', lots: [flat, cellar] });
  const partial = await t.createOwner({ email: 'b.partial@example.com', lots: [cellar] });
  for (const client of [owner, await t.createOwner()]) {
    const lotId = client.lot.id;
    await client.ok.post('/document-requests', { lotId, type: 'statement', note: '' });
    await client.ok.post('/incidents', { lotId, category: 'leak', urgency: 'normal', description: 'Une fuite ici.' });
    await t.staff.ok.post('/invitations', { email: `${lotId}@example.com`, lotIds: [lotId] });
  }
  for (const list of ['document-requests?open=true&', 'incidents?', 'invitations?status=pending&']) {
    const items = await itemsOf(`/${list}ownerAccountId=${flat.ownerAccountId}`);
    assert.deepEqual(
      items.map((item) => item.lotId ?? item.lotIds[0]),
      [flat.id],
    );
  }

  await sell(flat);
  const { lots, users } = await t.staff.ok.get(pathOf(flat));
  assert.deepEqual(
    lots.map(({ id, soldOn }) => [id, soldOn]),
    [
      [cellar.id, null],
      [flat.id, parisDateOf(t.clock.now())],
    ],
  );
  assert.deepEqual(
    users.map(({ id, isMember, lotNumbers }) => [id, isMember, lotNumbers]),
    [
      [owner.user.id, true, [cellar.number]],
      [partial.user.id, false, [cellar.number]],
    ],
  );
});

test('removing access takes every lot and the account, from a seller too', async () => {
  const lots = await twoLots();
  const [owner, seller] = [await t.createOwner({ lots }), await t.createOwner()];
  const spouse = await t.createOwner({ lots });
  await sell(seller.lot);
  for (const client of [owner, seller]) {
    const path = `${pathOf(client.lot)}/users/${client.user.id}`;
    await client.ok.get(pathOf(client.lot));
    await t.staff.ok.delete(path);
    assert.equal((await client.get(pathOf(client.lot))).status, 404);
    assert.deepEqual((await client.ok.get('/lots')).items, []);
    assert.equal((await t.staff.delete(path)).status, 404);
  }
  assert.equal((await spouse.ok.get(pathOf(spouse.lot))).lotIds.length, 2);
});

test('a lot added to an owner goes to the members and invitations that staff saw, and to nobody else', async () => {
  const [flat, cellar] = await twoLots();
  const [owner, partial] = [await t.createOwner({ lots: [flat, cellar] }), await t.createOwner({ lots: [cellar] })];
  const lot = { id: randomUUID(), number: 'P1', type: 'parking', shares: 5, ownerAccountId: flat.ownerAccountId };
  const add = (values) => t.staff.post(`/buildings/${flat.buildingId}/lots`, { ...lot, ...values });

  const { ownerAccountId: elsewhere } = await t.createLot();
  assert.deepEqual((await add({ ownerAccountId: elsewhere })).body.fields, { ownerAccountId: 'not_a_choice' });
  assert.deepEqual((await add({ ownerName: 'Un autre' })).body.fields, { ownerName: 'owner_given_twice' });
  const invite = (email, lots) => t.staff.ok.post('/invitations', { email, lotIds: lots.map(({ id }) => id) });
  const invitationIds = [(await invite('late.whole@example.com', [flat, cellar])).id];
  await invite('late.partial@example.com', [flat]);
  const memberIds = [owner.user.id];
  assert.deepEqual((await add({ seen: { memberIds: [], invitationIds: [] } })).body.current, {
    memberIds,
    invitationIds,
  });

  assert.equal((await add({ seen: { memberIds, invitationIds } })).body.ownerName, 'M. et Mme Exemple');
  for (const member of [owner, await t.as('late.whole@example.com')]) {
    assert.deepEqual((await member.ok.get(pathOf(flat))).lotIds, [flat.id, cellar.id, lot.id]);
  }
  assert.equal((await (await t.as('late.partial@example.com')).get(`/lots/${lot.id}`)).status, 404);
  assert.deepEqual(
    [(await owner.get(`/lots/${lot.id}`)).status, (await partial.get(`/lots/${lot.id}`)).status],
    [200, 404],
  );
});

test('the address of a merged account leads to the owner that it joined', async () => {
  const owner = await t.createOwner();
  let mergedInto = owner.lot.ownerAccountId;
  for (const name of ['Merged once', 'Merged twice']) {
    const values = { buildingId: owner.lot.buildingId, name, mergedInto };
    mergedInto = (await t.db.insertInto('ownerAccounts').values(values).returning('id').executeTakeFirst()).id;
    for (const client of [t.staff, owner]) {
      assert.equal((await client.ok.get(`/owner-accounts/${mergedInto}`)).id, owner.lot.ownerAccountId);
    }
    assert.equal((await (await t.createOwner()).get(`/owner-accounts/${mergedInto}`)).status, 404);
  }
});

test('export gives the record; erasure takes the sign-in’s details and leaves the legal list', async () => {
  const [email, phone] = ['erased.owner@example.com', '+33199007777'];
  const [alone, shared] = [await t.createLot({ ownerName: 'Odile Effacée' }), await t.createLot()];
  const owner = await t.createOwner({ email, lots: [alone, shared] });
  await t.createOwner({ lots: [shared] });
  await owner.ok.patch('/me', { phone });
  const spouse = { name: 'Jean Restant', capacity: 'owner', email: 'jean@example.com', phone: '+33199008888' };
  const herself = { name: 'Odile Effacée', capacity: 'owner', email, phone: null };
  await t.staff.ok.patch(pathOf(alone), { email, phone, notes: NOTES });
  await t.staff.ok.patch(pathOf(shared), { phone, people: [herself, spouse], notes: 'Un échéancier.' });
  await owner.ok.patch(pathOf(alone), { address: LYON });

  const { ownerAccounts, ownerAccountChanges } = await owner.ok.get('/me/data');
  assert.deepEqual(ownerAccounts.find(({ id }) => id === alone.ownerAccountId).address, LYON);
  assert.deepEqual(ownerAccountChanges[0].after, { address: LYON });
  assert.doesNotMatch(JSON.stringify(ownerAccounts), /matin|échéancier/);

  await owner.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${owner.user.id}/complete`);
  const stored = JSON.stringify(await dumpTables(t.db));
  assert.deepEqual([stored.includes(email), stored.includes(phone)], [false, false]);
  const [first, second] = [await t.staff.ok.get(pathOf(alone)), await t.staff.ok.get(pathOf(shared))];
  assert.deepEqual([first.name, first.address, first.notes, first.users], ['Odile Effacée', LYON, null, []]);
  assert.deepEqual(
    first.changes.map((change) => [change.changedByName, change.after]),
    [[null, { address: LYON }]],
  );
  assert.deepEqual([second.people, second.notes], [[{ ...herself, email: null }, spouse], 'Un échéancier.']);
});
