import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { parisInstant } from '#domain/dates.js';
import { createCouncilMember, seatOnCouncil } from '#test/support/council.js';
import { createPicture } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { noticesAbout, readAllPages } from '#test/support/records.js';

const t = await startTestPortal({ now: '2027-03-01T10:00:00Z' });
after(() => t.stop());
const { dayFromNow, issue } = moneySteps(t);

const pathOf = ({ lot }, rest) => `/buildings/${lot.buildingId}/${rest}`;
const newMember = async (term) => createCouncilMember(t, (await t.createBuilding()).id, term);
const seatsOf = (owner) => readAllPages(t.staff, pathOf(owner, 'council'));
const titlesFor = async (owner) =>
  (await noticesAbout(owner, owner.lot.buildingId))
    .filter(({ kind }) => kind.startsWith('council'))
    .map(({ title }) => title);
const giveLot = (owner, lot) => t.staff.ok.post('/invitations', { email: owner.user.email, lotIds: [lot.id] });
const sell = (lot) =>
  t.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/sales`, {
    lotIds: [lot.id],
    ownerName: 'Acheteur',
    saleDate: dayFromNow(0),
  });
const cancel = (sale) => t.staff.ok.post(`/sales/${sale.id}/cancellation`, {});

/** Every way of telling must agree: the council's figures, Home's grants and the building's page. */
async function sits(owner) {
  const { status } = await owner.get(pathOf(owner, 'council/figures'));
  const { grants } = await owner.ok.get('/home');
  const { body } = await owner.get(pathOf(owner, 'overview'));
  const isSitting = status === 200;
  assert.ok(isSitting || status === 404);
  assert.equal(
    grants.some((grant) => grant.startsWith(`${owner.lot.buildingId}@`)),
    isSitting,
  );
  assert.equal(Boolean(body.ownSeatEndsOn), isSitting);
  return isSitting;
}

test('a seat starts today for three years, its member is told once, and owners see names alone', async () => {
  const owner = await t.createOwner();
  const { buildingId } = owner.lot;
  const unnamed = await t.createOwner({ lots: [await t.createLot({ buildingId, ownerName: 'SCI du Pont' })] });
  await t.db.updateTable('users').set({ displayName: unnamed.user.email }).where('id', '=', unnamed.user.id).execute();
  await owner.ok.patch('/me', { displayName: 'Zoé Exemple' });
  assert.equal(await sits(owner), false);

  const term = { id: randomUUID(), isChair: true };
  const seat = await seatOnCouncil(t, owner, term);
  assert.deepEqual(await seatOnCouncil(t, owner, term), seat);
  assert.deepEqual([seat.startsOn, seat.endsOn, seat.status], ['2027-03-01', '2030-02-28', 'sitting']);
  assert.deepEqual(await titlesFor(owner), ['Vous présidez le conseil syndical']);
  assert.equal(await sits(owner), true);

  await seatOnCouncil(t, unnamed);
  assert.deepEqual((await owner.ok.get(pathOf(owner, 'overview'))).council, [
    { name: 'Zoé Exemple', isChair: true },
    { name: 'SCI du Pont', isChair: false },
  ]);
  const { items } = await t.staff.ok.get(pathOf(owner, 'council/candidates?q=zoe'));
  assert.deepEqual(
    items.map(({ userId, lotNumbers }) => [userId, lotNumbers]),
    [[owner.user.id, [owner.lot.number]]],
  );
});

test('a seat needs a lot in the building, days that the person has free, and a chair that is', async () => {
  const chair = await newMember({ isChair: true, endsOn: '2027-12-31' });
  const other = await t.createOwner({ lots: [await t.createLot({ buildingId: chair.lot.buildingId })] });
  const refusalOf = async (seat) => {
    const { body } = await t.staff.post(pathOf(chair, 'council'), { userId: other.user.id, ...seat });
    return body.fields ?? body.code;
  };
  assert.deepEqual(await refusalOf({ userId: (await t.createOwner()).user.id }), { userId: 'not_an_owner' });
  assert.deepEqual(await refusalOf({ userId: t.staff.user.id }), { userId: 'not_an_owner' });
  assert.deepEqual(await refusalOf({ endsOn: '2027-02-28' }), { endsOn: 'period_ends_before_start' });
  assert.equal(await refusalOf({ userId: chair.user.id.toUpperCase(), startsOn: '2027-12-31' }), 'already_seated');
  assert.equal(await refusalOf({ isChair: true }), 'chair_taken');
  assert.equal((await seatOnCouncil(t, other, { isChair: true, startsOn: '2028-01-01' })).status, 'upcoming');
});

test('two staff who seat one person at the same time make one seat', async () => {
  const owner = await t.createOwner();
  const replies = await Promise.all(
    [1, 2].map(() => t.staff.post(pathOf(owner, 'council'), { userId: owner.user.id })),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
});

test('a term runs from its first midnight in Paris to its last', async () => {
  const member = await newMember({ startsOn: dayFromNow(1), endsOn: dayFromNow(2) });
  const [start, end] = [dayFromNow(1), dayFromNow(3)].map((day) => parisInstant(day).getTime());
  for (const [instant, expected] of [
    [start - 1, false],
    [start, true],
    [end - 1, true],
    [end, false],
  ]) {
    t.clock.freeze(instant);
    assert.equal(await sits(member), expected);
  }
  t.clock.set(end);
  await t.staff.ok.patch(`/council-seats/${member.seat.id}`, { endsOn: dayFromNow(30) });
  assert.equal(await sits(member), true);
});

test('staff change, end and remove a seat, and the member is told of each once', async () => {
  const member = await newMember();
  const path = `/council-seats/${member.seat.id}`;
  const change = { isChair: true, seen: { isChair: false } };
  await t.staff.ok.patch(path, change);
  await t.staff.ok.patch(path, change);
  assert.equal((await t.staff.patch(path, { endsOn: '2029-01-01', seen: { endsOn: '2028-01-01' } })).status, 409);
  await t.staff.ok.post(`${path}/end`);
  assert.equal((await t.staff.ok.post(`${path}/end`)).endsOn, dayFromNow(0));
  assert.equal(await sits(member), false);
  assert.equal((await t.staff.patch(path, { endsOn: '2029-01-01' })).body.code, 'seat_ended');

  const again = await seatOnCouncil(t, member, { isChair: true });
  assert.deepEqual(
    (await seatsOf(member)).map(({ status }) => status),
    ['sitting', 'ended'],
  );
  await t.staff.ok.delete(`/council-seats/${again.id}`);
  assert.equal(await sits(member), false);
  assert.deepEqual(await titlesFor(member), [
    'Vous siégez au conseil syndical',
    'Votre mandat au conseil syndical a changé',
    'Votre mandat au conseil syndical a pris fin',
    'Vous présidez le conseil syndical',
    'Votre mandat au conseil syndical est annulé',
  ]);
});

const LOSSES = {
  'a sale': ({ lot }) => sell(lot),
  'access removed': ({ lot, user }) => t.staff.ok.delete(`/lots/${lot.id}/owners/${user.id}`),
  'a move': ({ lot }) => t.staff.ok.post(`/lots/${lot.id}/move`, { ownerName: 'Léa Exemple' }),
  'a deleted lot': ({ lot }) => t.staff.ok.delete(`/lots/${lot.id}`),
};
for (const [way, lose] of Object.entries(LOSSES)) {
  test(`a seat ends with the last lot, by ${way}, and another lot does not bring it back`, async () => {
    const member = await newMember();
    await giveLot(member, await t.createLot());
    const second = await t.createLot({ buildingId: member.lot.buildingId });
    await giveLot(member, second);
    await lose(member);
    assert.equal(await sits(member), true);
    await lose({ ...member, lot: second });
    assert.equal(await sits(member), false);
    await giveLot(member, await t.createLot({ buildingId: member.lot.buildingId }));
    assert.equal((await member.get(pathOf(member, 'overview'))).status, 200);
    assert.equal(await sits(member), false);
    assert.equal((await seatsOf(member))[0].status, 'left');
  });
}

test('cancelling any sale that cost the seat restores it, but not over a new chair, and a later sale’s does not', async () => {
  const member = await newMember({ isChair: true });
  const { buildingId } = member.lot;
  const second = await t.createLot({ buildingId });
  await giveLot(member, second);
  const first = await sell(member.lot);
  await sell(second);
  await createCouncilMember(t, buildingId, { isChair: true });

  const later = await t.createLot({ buildingId });
  await giveLot(member, later);
  await cancel(await sell(later));
  assert.equal(await sits(member), false);

  await cancel(first);
  assert.equal(await sits(member), true);
  assert.equal((await seatsOf(member)).find(({ id }) => id === member.seat.id).isChair, false);
});

test('a member sees the budget and the total that staff see, and nothing of who owes it', async () => {
  const member = await newMember();
  const { buildingId } = member.lot;
  const debtor = await t.createLot({ buildingId, ownerName: 'Débiteur Notoire' });
  await issue(debtor, { dueDate: dayFromNow(-5), amountCents: 12_345 });
  await issue(debtor, { dueDate: dayFromNow(5) });
  await issue(await t.createLot(), { dueDate: dayFromNow(-5) });
  const line = { label: 'Eau', key: 'general', nature: 'budget', amountCents: 400_000 };
  const budget = await t.staff.ok.post('/budgets', {
    buildingId,
    label: 'Budget 2028',
    lines: [line],
    instalments: [{ dueDate: '2028-01-01' }],
  });
  assert.deepEqual(await member.ok.get(pathOf(member, 'council/figures')), {
    arrearsCents: 12_345,
    budgets: [
      {
        id: budget.id,
        label: 'Budget 2028',
        totalCents: 400_000,
        calledCents: 0,
        lines: [{ id: budget.lines[0].id, label: 'Eau', amountCents: 400_000 }],
      },
    ],
  });
});

test('a seat is in its member’s export, and is erased with them', async () => {
  const member = await newMember();
  const { councilSeats } = await member.ok.get('/me/data');
  assert.deepEqual(
    councilSeats.map(({ endsOn, status }) => [endsOn, status]),
    [[member.seat.endsOn, 'sitting']],
  );
  await member.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${member.user.id}/complete`);
  assert.deepEqual(await seatsOf(member), []);
});

test('a building’s photo is shrunk and stripped, and a replaced or removed one leaves no file', async () => {
  const owner = await t.createOwner();
  const path = pathOf(owner, 'photo');
  const content = await createPicture({ width: 3000, height: 1500 })
    .withExif({ IFD0: { Artist: 'Claire' } })
    .jpeg()
    .toBuffer();
  const first = await t.staff.ok.upload(path, { name: 'a.jpg', content });
  const { photoUrl } = await t.staff.ok.upload(path, { name: 'a.jpg', content });
  assert.notEqual(photoUrl, first.photoUrl);
  const { width, exif } = await sharp(await owner.ok.get(photoUrl)).metadata();
  assert.deepEqual([width, exif], [1280, undefined]);
  assert.equal((await t.staff.upload(path, { name: 'a.jpg', content: '<svg/>' })).body.code, 'not_a_photo');

  const { fileKey } = await t.db.selectFrom('buildingPhotos').select('fileKey').executeTakeFirstOrThrow();
  await t.staff.ok.delete(path);
  await t.drain();
  assert.equal((await owner.ok.get(pathOf(owner, 'overview'))).photoUrl, null);
  assert.equal((await owner.get(photoUrl)).status, 404);
  await assert.rejects(t.portal.storage.read(fileKey));
});
