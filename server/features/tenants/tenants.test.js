import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestPortal } from '#test/support/portal.js';
import { AWKWARD_TEXT, readAllPages, tenantFields } from '#test/support/records.js';
import { erasePersonalData, exportPersonalData } from './personalData.js';
import { handOverTenants, previewTenantHandOver } from './sale.js';

// Far from Paris, so that any date read as local time would slip.
process.env.TZ = 'Pacific/Kiritimati';
const t = await startTestPortal({ now: '2027-03-10T12:00:00Z' });
after(() => t.stop());

const pathOf = (owner) => `/lots/${owner.lot.id}/tenants`;
const add = (owner, fields) => owner.ok.post(pathOf(owner), tenantFields(fields));
const list = (owner) => readAllPages(owner, pathOf(owner));

test('a number is accepted as people type it and stored as E.164', async () => {
  const owner = await t.createOwner();
  for (const [typed, stored] of Object.entries({
    '06 12 34 56 78': '+33612345678',
    '06.12.34.56.78': '+33612345678',
    '+33 (0)6 12 34 56 78': '+33612345678',
    '0033 6 12 34 56 78': '+33612345678',
    '0590 27 12 34': '+590590271234',
    '+32 470 12 34 56': '+32470123456',
  })) {
    assert.equal((await add(owner, { phone: typed })).phone, stored, typed);
  }
});

test('a tenant that breaks a rule is refused, field by field, and nothing is saved', async () => {
  const owner = await t.createOwner();
  for (const [fields, errors] of [
    [{ leaseEnd: '2024-08-31' }, { leaseEnd: 'lease_ends_before_start' }],
    [{ phone: ' ', email: null }, { email: 'phone_or_email_required' }],
    [{ phone: '06 12' }, { phone: 'invalid_phone' }],
    [{ email: `${'a'.repeat(198)}@!` }, { email: 'invalid_email' }],
    [
      { firstName: ' ', note: 'x'.repeat(1001) },
      { firstName: 'required', note: 'too_long:1000' },
    ],
    [{ leaseStart: '2027-02-29' }, { leaseStart: 'invalid' }],
  ]) {
    const { status, body } = await owner.post(pathOf(owner), tenantFields(fields));
    assert.deepEqual([status, body.fields], [400, errors]);
  }
  assert.deepEqual(await list(owner), []);
});

test('editing one field keeps the others, exactly as typed', async () => {
  const owner = await t.createOwner();
  const typed = { lastName: AWKWARD_TEXT, note: AWKWARD_TEXT, email: 'Lea@Example.com', leaseEnd: '2027-10-31' };
  const tenant = await add(owner, typed);
  await owner.ok.patch(`/tenants/${tenant.id}`, { phone: '07 81 23 45 67' });
  assert.deepEqual(await list(owner), [{ ...tenant, ...typed, leaseStart: '2024-09-01', phone: '+33781234567' }]);
});

test('an edit is judged together with the fields that it leaves alone', async () => {
  const owner = await t.createOwner();
  const path = `/tenants/${(await add(owner, { email: 'lea@example.com', leaseEnd: '2024-09-01' })).id}`;
  assert.equal((await owner.patch(path, { leaseStart: '2024-09-02' })).status, 400);

  const replies = await Promise.all([owner.patch(path, { phone: null }), owner.patch(path, { email: '' })]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test('a lease is current from its first day to its last, by the Paris calendar', async () => {
  const owner = await t.createOwner();
  const { id } = await add(owner, { leaseStart: '2027-03-11', leaseEnd: '2027-03-12' });
  for (const [instant, status] of [
    ['2027-03-10T22:59:59Z', 'upcoming'],
    ['2027-03-10T23:00:00Z', 'current'],
    ['2027-03-12T22:59:59Z', 'current'],
    ['2027-03-12T23:00:00Z', 'past'],
  ]) {
    t.clock.freeze(instant);
    assert.equal((await owner.ok.get(`/tenants/${id}`)).status, status, instant);
  }
});

test('past tenants come last, on whatever page', async () => {
  const owner = await t.createOwner();
  for (const leaseEnd of ['2025-01-01', null, '2026-01-01', null, null, '2030-01-01']) await add(owner, { leaseEnd });
  assert.deepEqual(
    (await list(owner)).map(({ leaseEnd }) => leaseEnd),
    [null, null, null, '2030-01-01', '2026-01-01', '2025-01-01'],
  );
});

test('a repeated create makes one tenant, and a deleted one is gone', async () => {
  const [owner, other] = [await t.createOwner(), await t.createOwner()];
  const id = randomUUID();
  const [first, second] = await Promise.all([add(owner, { id }), add(owner, { id })]);
  assert.deepEqual(second, first);
  assert.equal((await other.post(pathOf(other), tenantFields({ id }))).status, 409);

  await owner.ok.delete(`/tenants/${id}`);
  assert.deepEqual(await list(owner), []);
  assert.equal((await owner.delete(`/tenants/${id}`)).status, 404);
});

test("a sale passes on the leases that outlast it, without the seller's notes", async () => {
  const [seller, buyer] = [await t.createOwner(), await t.createOwner()];
  const past = await add(seller, { leaseEnd: '2027-02-28' });
  const sitting = await add(seller, { leaseEnd: '2027-03-01', note: 'Pays late' });
  const coming = await add(seller, { leaseStart: '2027-06-01' });
  const sale = { soldId: seller.lot.holdingId, boughtId: buyer.lot.holdingId };

  const preview = await previewTenantHandOver(t.db, [sale.soldId], '2027-03-01');
  assert.deepEqual(
    preview.map(({ id }) => id),
    [sitting.id, coming.id],
  );
  await handOverTenants(t.db, [sale], '2027-03-01');
  assert.deepEqual(await list(seller), [past]);
  assert.deepEqual(
    (await list(buyer)).map(({ id, note, createdBy }) => [id, note, createdBy]),
    [
      [coming.id, null, null],
      [sitting.id, null, null],
    ],
  );
});

test("erasing an owner removes unshared tenants and their own notes, but none of a joint owner's", async () => {
  const [shared, sole] = [await t.createLot(), await t.createLot()];
  const leaver = await t.createOwner({ lots: [shared, sole] });
  const partner = await t.createOwner({ lots: [shared] });
  await add({ ...leaver, lot: sole });
  const rewritten = await add(leaver, { note: "Leaver's", leaseEnd: '2030-01-01' });
  await partner.ok.patch(`/tenants/${rewritten.id}`, { note: "Partner's" });
  const untouched = await add(leaver, { note: "Leaver's" });
  await partner.ok.patch(`/tenants/${untouched.id}`, { note: "Leaver's", firstName: 'Zoé' });
  assert.equal((await exportPersonalData(t.db, leaver.user.id)).tenants.length, 3);

  await erasePersonalData(t.db, t.portal, { userId: leaver.user.id, soleHoldingIds: [sole.holdingId] });
  assert.deepEqual(await list({ ...t.staff, lot: sole }), []);
  assert.deepEqual(
    (await list(partner)).map(({ note }) => note),
    [null, "Partner's"],
  );
});
