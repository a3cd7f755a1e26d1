import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pick from 'lodash/pick.js';
import { completeDeletion } from '#server/features/privacy/personalData.js';
import { createPhoto, fileIncident, newIncident } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { contactFields, meetingFields, pdfFile, tenantFields } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { staff } = t;

const dueDate = '2030-01-01';
const SALE = { saleDate: '2026-01-01', ownerName: 'Zoé Exemple' };
const BUILDING = {
  name: 'Les Lilas',
  address: '1 rue des Lilas',
  managerName: 'Anne',
  managerPhone: '01 99 00 12 34',
  cardPayee: 'none',
};

const ask = (owner) => owner.ok.post('/document-requests', { lotId: owner.lot.id, type: 'minutes' });
const refusalOf = ({ status, body }) => [status, body.code, body.current];

/** For each create: who sends what where, and a correction of it. */
const CREATES = {
  tenant: (owner) => [owner, `/lots/${owner.lot.id}/tenants`, tenantFields(), { firstName: 'Zoé' }],
  building: () => [staff, '/buildings', BUILDING, { address: '2 rue des Lilas' }],
  lot: ({ lot }) => [
    staff,
    `/buildings/${lot.buildingId}/lots`,
    { number: 'Z9', type: 'cellar', shares: 10 },
    { shares: 1 },
  ],
  sale: ({ lot }) => [
    staff,
    `/lots/${lot.id}/sales`,
    { ...SALE, email: 'faute@example.com' },
    { email: 'zoe@example.com' },
  ],
  invitation: ({ lot }) => [
    staff,
    '/invitations',
    { email: 'leo@exemple.fr', lotIds: [lot.id] },
    { email: 'lea@exemple.fr' },
  ],
  async payment({ lot }) {
    const { id } = await moneySteps(t).issue(lot);
    return [staff, '/payments', { callIds: [id], method: 'transfer' }, { method: 'cheque' }];
  },
  meeting: ({ lot }) => [staff, '/meetings', meetingFields(t, lot.buildingId), { location: 'Mairie' }],
  request: (owner) => [owner, '/document-requests', { lotId: owner.lot.id, type: 'minutes' }, { note: 'De 2025' }],
  incident: (owner) => [owner, '/incidents', newIncident(owner), { urgency: 'urgent' }],
  contact: () => [staff, '/contacts', contactFields(), { label: 'Loge' }],
  call: ({ lot }) => [staff, '/calls', { lotId: lot.id, label: 'Clé', amountCents: 900, dueDate }, { amountCents: 90 }],
  batch: ({ lot: { buildingId } }) => [
    staff,
    '/call-batches',
    { buildingId, label: 'Toiture', dueDate, lines: [{ label: 'Toiture', key: 'general', amountCents: 9_000_000 }] },
    { lines: [{ label: 'Toiture', key: 'general', amountCents: 900_000 }] },
  ],
};

for (const [name, arrange] of Object.entries(CREATES)) {
  test(`a new ${name} sent again is the first one, and is refused if it was corrected`, async () => {
    const [client, path, fields, correction] = await arrange(await t.createOwner());
    const id = randomUUID();
    const first = await client.ok.post(path, { ...fields, id });
    const reordered = Object.fromEntries(Object.entries(fields).reverse());
    assert.deepEqual(await client.ok.post(path, { id: id.toUpperCase(), ...reordered }), first);
    const { status, body } = await client.post(path, { ...fields, ...correction, id });
    assert.deepEqual([status, body.code, body.saved], [409, 'already_saved', first]);
  });
}

test("an upload's bytes and destination are its content", async () => {
  const [{ lot }, other] = [await t.createOwner(), await t.createOwner()];
  const id = randomUUID();
  const first = await staff.ok.upload(`/documents?id=${id}&lotId=${lot.id}`, pdfFile());
  assert.deepEqual(await staff.ok.upload(`/documents?id=${id}&lotId=${lot.id}`, pdfFile()), first);
  for (const [to, file] of [
    [`lotId=${lot.id}`, pdfFile(undefined, 'simple')],
    [`lotId=${other.lot.id}`, pdfFile()],
    [`buildingId=${lot.buildingId}`, pdfFile()],
  ]) {
    const { status, body } = await staff.upload(`/documents?id=${id}&${to}`, file);
    assert.deepEqual([status, body.saved], [409, first]);
  }
});

test("a photo's id stands for one picture", async () => {
  const owner = await t.createOwner();
  const path = `/incidents/${(await fileIncident(owner)).id}/photos?id=${randomUUID()}`;
  const first = await owner.ok.upload(path, await createPhoto());
  assert.deepEqual(await owner.ok.upload(path, await createPhoto()), first);
  const { status, body } = await owner.upload(path, await createPhoto({ background: 'red' }));
  assert.deepEqual([status, body.saved], [409, first]);
});

test('a create is compared with what was first sent, not with the record as edited since', async () => {
  const owner = await t.createOwner();
  const [path, tenant] = [`/lots/${owner.lot.id}/tenants`, tenantFields({ id: randomUUID() })];
  await owner.ok.post(path, tenant);
  const edited = await owner.ok.patch(`/tenants/${tenant.id}`, { firstName: 'Zoé' });
  assert.deepEqual(await owner.ok.post(path, { ...tenant, note: null, email: '' }), edited);
  assert.equal((await owner.post(path, { ...tenant, firstName: 'Zoé' })).body.code, 'already_saved');

  const other = await t.createOwner();
  const { body } = await other.post(`/lots/${other.lot.id}/tenants`, tenant);
  assert.deepEqual([body.code, body.saved], ['id_taken', undefined]);
});

test('a record made by 1.0.0, which kept no content, is still returned to its creator alone', async () => {
  const [owner, other] = [await t.createOwner(), await t.createOwner()];
  const tenant = tenantFields({ id: randomUUID() });
  const first = await owner.ok.post(`/lots/${owner.lot.id}/tenants`, tenant);
  await t.db.deleteFrom('creations').where('id', '=', tenant.id).execute();
  assert.deepEqual(await owner.ok.post(`/lots/${owner.lot.id}/tenants`, tenant), first);
  assert.equal((await other.post(`/lots/${other.lot.id}/tenants`, tenant)).body.code, 'id_taken');
});

test("an erasure leaves no digest of the person's content, and keeps the others", async () => {
  const owner = await t.createOwner();
  const jointOwner = await t.createOwner({ lots: [owner.lot] });
  const path = `/lots/${owner.lot.id}/tenants`;
  const [own, annotated, untouched] = [
    await owner.ok.post(path, tenantFields()),
    await jointOwner.ok.post(path, tenantFields()),
    await jointOwner.ok.post(path, tenantFields()),
  ].map(({ id }) => id);
  await owner.ok.patch(`/tenants/${annotated}`, { note: 'Mon neveu' });
  const { id: gone } = await staff.ok.post('/contacts', contactFields());
  await staff.ok.delete(`/contacts/${gone}`);

  await owner.ok.post('/me/deletion-request');
  await completeDeletion(t.portal, owner.user.id);
  const kept = await t.db
    .selectFrom('creations')
    .select('id')
    .where('id', 'in', [own, annotated, untouched, gone])
    .execute();
  assert.deepEqual(kept, [{ id: untouched }]);
});

/** For each edit: who edits which record, two changes of one field, and a change of another. */
const EDITS = {
  profile: (owner) => [owner, '/me', { phone: '06 12 34 56 78' }, { phone: '06 99 99 99 99' }, { displayName: 'Zoé' }],
  async tenant(owner) {
    const { id } = await owner.ok.post(`/lots/${owner.lot.id}/tenants`, tenantFields());
    return [owner, `/tenants/${id}`, { leaseEnd: '2030-01-01' }, { leaseEnd: '2031-01-01' }, { firstName: 'Zoé' }];
  },
  building: ({ lot }) => [staff, `/buildings/${lot.buildingId}`, { name: 'Un' }, { name: 'Deux' }, { address: 'Ici' }],
  lot({ lot }) {
    const [mine, theirs] = ['Ascenseur', 'Chauffage'].map((name) => ({ keys: [{ name, shares: 10 }] }));
    return [staff, `/lots/${lot.id}`, mine, theirs, { floor: 7 }, `/staff/lots/${lot.id}`];
  },
  async meeting({ lot }) {
    const { id } = await staff.ok.post('/meetings', meetingFields(t, lot.buildingId));
    const [mine, theirs] = ['2040-01-01', '2040-02-01'].map((day) => ({ startsAt: `${day}T18:00:00+01:00` }));
    return [staff, `/meetings/${id}`, mine, theirs, { agenda: ['Toiture'] }];
  },
  async request(owner) {
    const { id } = await ask(owner);
    return [owner, `/document-requests/${id}`, { note: 'Un' }, { note: 'Deux' }, { type: 'other' }];
  },
  async contact() {
    const { id } = await staff.ok.post('/contacts', contactFields());
    return [staff, `/contacts/${id}`, { phone: '01 99 00 00 01' }, { phone: '18' }, { label: 'Loge' }];
  },
};

for (const [name, arrange] of Object.entries(EDITS)) {
  test(`an edit of a ${name} is refused only where it would undo a change that was not seen`, async () => {
    const [client, path, mine, theirs, unrelated, readPath = path] = await arrange(await t.createOwner());
    const before = await client.ok.get(readPath);
    const asSeen = (changes) => ({ ...changes, seen: pick(before, Object.keys(changes)) });

    const saved = await client.ok.patch(path, asSeen(mine));
    const current = pick(saved, Object.keys(mine));
    await client.ok.patch(path, asSeen(mine));
    const { status, body } = await client.patch(path, asSeen(theirs));
    assert.deepEqual([status, body.code, body.current], [409, 'changed_meanwhile', current]);
    assert.deepEqual(pick(await client.ok.patch(path, asSeen(unrelated)), Object.keys(mine)), current);
    assert.notDeepEqual(pick(await client.ok.patch(path, { ...theirs, seen: current }), Object.keys(mine)), current);
  });
}

test('of two colleagues who record the same sale, one is refused', async () => {
  const { id } = await t.createLot();
  const sale = { ...SALE, seen: pick(await staff.ok.get(`/staff/lots/${id}`), 'holdingId') };
  const replies = await Promise.all([1, 2].map(() => staff.post(`/lots/${id}/sales`, { ...sale, id: randomUUID() })));
  assert.deepEqual(replies.map(({ body }) => body.code).sort(), ['lot_sold_meanwhile', undefined]);
  assert.equal((await staff.ok.get(`/staff/lots/${id}`)).pastOwners.length, 1);
});

test('no answer goes to a request that was edited since it was read, and each can be sent again', async () => {
  const owner = await t.createOwner();
  const [path, otherPath] = [await ask(owner), await ask(owner)].map(({ id }) => `/document-requests/${id}`);
  await owner.ok.patch(path, { note: 'Plutôt celui de 2024' });
  for (const reply of [
    await staff.post(`${path}/take`, { seen: { revision: 0 } }),
    await staff.post(`${path}/reject`, { message: 'Non', seen: { revision: 0 } }),
    await staff.upload(`${path}/deliver?seenRevision=0`, pdfFile()),
  ]) {
    assert.deepEqual(refusalOf(reply), [409, 'request_edited', { revision: 1 }]);
  }

  const delivery = `deliver?seenRevision=1&id=${randomUUID()}`;
  for (const send of [
    () => staff.ok.post(`${path}/take`, { seen: { revision: 1 } }),
    () => staff.ok.upload(`${path}/${delivery}`, pdfFile()),
    () => staff.ok.post(`${otherPath}/reject`, { message: 'Non', seen: { revision: 0 } }),
  ]) {
    assert.deepEqual(await send(), await send());
  }
  const { body } = await staff.upload(`${path}/${delivery}`, pdfFile('Autre.pdf', 'other'));
  assert.deepEqual(body.saved, await staff.ok.get(path));
  const late = await staff.post(`${otherPath}/reject`, { message: 'Jamais', seen: { revision: 0 } });
  assert.equal(late.body.code, 'request_moved_on');
});

test('a stale page does not reopen the incident that its owner closed', async () => {
  const owner = await t.createOwner();
  const path = `/incidents/${(await fileIncident(owner)).id}`;
  const resolve = () => staff.ok.patch(path, { status: 'resolved', seen: { status: 'open' } });
  assert.deepEqual(await resolve(), await resolve());
  await owner.ok.patch(path, { status: 'closed', seen: { status: 'resolved' } });
  const reply = await staff.patch(path, { status: 'in_progress', seen: { status: 'resolved' } });
  assert.deepEqual(refusalOf(reply), [409, 'incident_moved', { status: 'closed' }]);
});

test('a meeting keeps its first attachment, and is not cancelled once it has been moved', async () => {
  const { id, revision } = await staff.ok.post('/meetings', meetingFields(t, (await t.createBuilding()).id));
  const attachment = `/meetings/${id}/documents?id=${randomUUID()}`;
  const first = await staff.ok.upload(attachment, pdfFile());
  assert.deepEqual((await staff.upload(attachment, pdfFile(undefined, 'other'))).body.saved, first);

  await staff.ok.patch(`/meetings/${id}`, { startsAt: '2040-01-01T18:00:00Z' });
  const reply = await staff.post(`/meetings/${id}/cancel`, { seen: { revision } });
  assert.deepEqual(refusalOf(reply), [409, 'meeting_changed', { revision: revision + 1 }]);
});
