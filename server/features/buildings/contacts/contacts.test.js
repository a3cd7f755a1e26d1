import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { pickEmergencyContact } from '#domain/property/contacts.js';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, contactFields, readAllPages } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
beforeEach(() => t.db.deleteFrom('contacts').execute());

const add = (fields) => t.staff.ok.post('/contacts', contactFields(fields));

test("an owner gets the firm's numbers and those of their own buildings, in the order added", async () => {
  const owner = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  const first = await add({ buildingId: owner.lots[1].buildingId, label: AWKWARD_TEXT, hours: AWKWARD_TEXT });
  await add({ buildingId: (await t.createBuilding()).id });
  const rest = [await add(), await add({ buildingId: owner.lots[0].buildingId })];

  assert.deepEqual(await readAllPages(owner, '/contacts'), [first, ...rest]);
  assert.deepEqual([first.label, first.hours], [AWKWARD_TEXT, AWKWARD_TEXT]);
  assert.deepEqual(await readAllPages(t.staff, `/contacts?buildingId=${owner.lots[0].buildingId}`), rest);
});

test('short numbers are kept as digits, and others as E.164', async () => {
  for (const [typed, phone, displayPhone] of [
    ['18', '18', '18'],
    ['112', '112', '112'],
    ['39 39', '3939', '3939'],
    ['116 117', '116117', '116117'],
    ['01.99.00.12.34', '+33199001234', '01 99 00 12 34'],
    ['0 800 47 33 33', '+33800473333', '0 800 47 33 33'],
  ]) {
    const contact = await add({ phone: typed });
    assert.deepEqual([contact.phone, contact.displayPhone], [phone, displayPhone]);
  }
  for (const phone of ['7', '42', '06 12 34', '*21*0612345678#', '18;ext=1']) {
    const { body } = await t.staff.post('/contacts', contactFields({ phone }));
    assert.deepEqual(body.fields, { phone: 'invalid_phone' }, phone);
  }
});

test('staff edit one field, move a contact to all buildings, and remove it', async () => {
  const contact = await add({ buildingId: (await t.createBuilding()).id, phone: '3939', hours: '8 h – 12 h' });
  const path = `/contacts/${contact.id}`;
  assert.deepEqual(await t.staff.ok.patch(path, { label: 'Loge' }), { ...contact, label: 'Loge' });
  assert.equal((await t.staff.patch(path, { buildingId: randomUUID() })).status, 404);
  assert.equal((await t.staff.ok.patch(path, { buildingId: null })).buildingName, null);

  await t.staff.ok.delete(path);
  assert.equal((await t.staff.delete(path)).status, 404);
});

test('a repeated create makes one contact', async () => {
  const id = randomUUID();
  await Promise.all([add({ id }), add({ id })]);
  assert.equal((await readAllPages(t.staff, '/contacts')).length, 1);
});

test("the emergency number is the building's, else the firm's, and never a public service", async () => {
  const { id: buildingId } = await t.createBuilding();
  const pick = async () => pickEmergencyContact((await t.staff.ok.get('/contacts')).items, buildingId);
  await add({ category: 'emergency', buildingId: (await t.createBuilding()).id });
  await add({ category: 'manager', buildingId });
  for (const phone of ['18', '112']) await add({ category: 'emergency', phone, buildingId });
  assert.equal(await pick(), null);

  for (const better of [{}, { buildingId }]) {
    const contact = await add({ category: 'emergency', ...better });
    assert.deepEqual(await pick(), contact);
  }
});
