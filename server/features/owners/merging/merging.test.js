import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile, tenantFields } from '#test/support/records.js';
import { referencesTo } from '#test/support/sight.js';
import { COMBINED, REPOINTED, STAYING } from './dependents.js';

const t = await startTestPortal();
after(() => t.stop());
afterEach(() => assertBooksAgree(t.db));
const { dayFromNow, issue, statusOf, enterCard, recordCheque } = moneySteps(t);

const idsOf = (records) => records.map(({ id }) => id);
const pathOf = (lot) => `/owner-accounts/${lot.ownerAccountId}`;
const draftOf = (others) => ({ otherIds: others.map((lot) => lot.ownerAccountId) });
const preview = (kept, ...others) => t.staff.ok.post(`${pathOf(kept)}/merges/preview`, draftOf(others));
const merge = (kept, others, seen) => t.staff.post(`${pathOf(kept)}/merges`, { ...draftOf(others), seen });
const lotIdsOf = async (client) => idsOf((await client.ok.get('/lots')).items);
const accountIdsOf = async (client) => idsOf((await client.ok.get('/owner-accounts')).items);
const byEmail = ({ people }) => Object.fromEntries(people.map(({ email, gains, loses }) => [email, { gains, loses }]));
const describe = (lot, details) =>
  t.db.updateTable('ownerAccounts').set(details).where('id', '=', lot.ownerAccountId).execute();
const receive = (lot, amountCents) =>
  t.staff.post(`${pathOf(lot)}/receipts`, { amountCents, method: 'cheque', date: dayFromNow(0) });

/** One lot for each name, each with an account of its own, in one building. */
async function neighbours(...names) {
  const buildingId = (await t.createBuilding()).id;
  const lots = [];
  for (const ownerName of names) lots.push(await t.createLot({ buildingId, ownerName }));
  return lots;
}

test('every table that refers to an owner account follows a merge, or is declared to stay', async () => {
  assert.deepEqual(await referencesTo(t.db, 'owner_accounts'), [...REPOINTED, ...COMBINED, ...STAYING].sort());
});

test('a merge gives what its summary showed, to those who had the whole of one account', async () => {
  const [flat, cellar] = await neighbours('Paul Témoin', 'TEMOIN Paul');
  const parking = await t.createLot({ sameOwnerAs: cellar });
  const [paul, other] = [await t.createOwner({ lots: [flat] }), await t.createOwner({ lots: [cellar, parking] })];
  const parkingOnly = await t.createOwner({ lots: [parking] });
  await paul.ok.post(`/lots/${flat.id}/tenants`, tenantFields());
  await t.staff.ok.upload(`/documents?lotId=${flat.id}`, pdfFile());
  const call = await issue(flat);
  await receive(cellar, 50_000);

  const stale = await preview(flat, cellar);
  await t.staff.ok.post('/invitations', { email: 'invite@example.com', lotIds: [flat.id] });
  assert.equal((await merge(flat, [cellar], { fingerprint: stale.fingerprint })).body.code, 'summary_changed');
  const summary = await preview(flat, cellar);
  const sight = (lots, count) => ({
    gains: {
      lotNumbers: lots.map((lot) => lot.number),
      tenantCount: count,
      documentCount: count,
      statement: true,
      building: false,
    },
    loses: null,
  });
  assert.deepEqual(byEmail(summary), {
    [paul.user.email]: sight([cellar, parking], 0),
    [other.user.email]: sight([flat], 1),
    'invite@example.com': sight([cellar, parking], 0),
  });
  assert.deepEqual([summary.balanceCents, summary.conflicts], [-5000, []]);

  const seen = { fingerprint: summary.fingerprint };
  assert.deepEqual(
    [(await merge(flat, [cellar], seen)).status, (await merge(flat, [cellar], seen)).status],
    [204, 204],
  );
  for (const person of [paul, other, await t.as('invite@example.com')]) {
    assert.deepEqual(
      [await lotIdsOf(person), await accountIdsOf(person)],
      [idsOf([flat, cellar, parking]), [flat.ownerAccountId]],
    );
  }
  assert.deepEqual([await lotIdsOf(parkingOnly), await accountIdsOf(parkingOnly)], [[parking.id], []]);
  assert.equal(await statusOf(call), 'paid');
  assert.equal((await other.ok.get(`${pathOf(flat)}/entries`)).items.length, 2);
});

test('the kept record has its blanks filled, conflicts are shown, and every earlier account leads to it', async () => {
  const [kept, second, third] = await neighbours('Paul Témoin', 'SCI Témoin', '');
  const address = { lines: ['3 rue des Exemples'], postcode: '75011', city: 'Paris', country: null };
  await describe(kept, { email: 'paul@example.com', addressee: 'Paul', notes: 'Une note' });
  await describe(second, { code: 'T01', email: 'sci@example.com', address, delivery: 'post', notes: 'Une autre' });
  await describe(third, { phone: '+33199001234' });
  const person = { position: 0, name: 'Paul Témoin', capacity: 'owner' };
  await t.db
    .insertInto('ownerPeople')
    .values([
      { ...person, ownerAccountId: kept.ownerAccountId, email: 'paul@example.com' },
      { ...person, ownerAccountId: second.ownerAccountId, name: 'M. TEMOIN Paul', phone: '+33199001234' },
    ])
    .execute();
  await merge(second, [third]);

  assert.deepEqual((await preview(kept, second)).conflicts, [
    { field: 'name', kept: 'Paul Témoin', dropped: ['SCI Témoin'] },
    { field: 'addressee', kept: '', dropped: ['Paul'] },
    { field: 'email', kept: 'paul@example.com', dropped: ['sci@example.com'] },
    { field: 'delivery', kept: 'post', dropped: ['email'] },
  ]);
  await merge(kept, [second]);
  const record = await t.staff.ok.get(pathOf(third));
  assert.deepEqual(
    [record.id, record.code, record.address, record.phone, record.notes, record.lotIds.length],
    [kept.ownerAccountId, 'T01', address, '+33199001234', 'Une note\n\nUne autre', 3],
  );
  assert.deepEqual(record.people, [
    { name: 'Paul Témoin', capacity: 'owner', email: 'paul@example.com', phone: '+33199001234' },
  ]);
  assert.deepEqual((await merge(kept, [await t.createLot()])).body.fields, { otherIds: 'owner_not_in_building' });
  assert.deepEqual((await merge(kept, [kept])).body.fields, { otherIds: 'same_owner' });
});

test("a sale can still be cancelled after its seller's and its buyer's merges", async () => {
  const [sold, sellersOther, buyersOther] = await neighbours('Paul', 'Paul bis', 'Zoé bis');
  const [paul, zoe] = [await t.createOwner({ lots: [sellersOther] }), await t.createOwner({ lots: [buyersOther] })];
  await issue(sold);
  const sale = await t.staff.ok.post(`${pathOf(sold)}/sales`, {
    lotIds: [sold.id],
    saleDate: dayFromNow(0),
    ownerName: 'Zoé',
  });
  await merge(sellersOther, [sold]);
  await merge({ ownerAccountId: sale.buyerId }, [buyersOther]);
  await t.staff.ok.post(`/sales/${sale.id}/cancellation`, {});
  assert.deepEqual(
    [await lotIdsOf(paul), await accountIdsOf(paul)],
    [idsOf([sold, sellersOther]), [sellersOther.ownerAccountId]],
  );
  assert.deepEqual([await lotIdsOf(zoe), await accountIdsOf(zoe)], [[buyersOther.id], [sale.buyerId]]);
});

test('a moved lot takes its history and unpaid calls, and leaves all but those who are to keep it', async () => {
  const [flat, rightLot] = await neighbours('Paul Erreur', 'Léa Vraie');
  const cellar = await t.createLot({ sameOwnerAs: flat });
  const [wrong, right] = [await t.createOwner({ lots: [flat, cellar] }), await t.createOwner({ lots: [rightLot] })];
  const agent = await t.createOwner({ lots: [flat] });
  await t.staff.ok.post('/invitations', { email: 'retire@example.com', lotIds: [flat.id] });
  const thread = await joinThread(wrong, await fileIncident(wrong));
  await recordCheque([await issue(flat)]);
  const debt = await issue(flat, { dueDate: dayFromNow(-90), amountCents: 300 });

  const draft = { ownerAccountId: rightLot.ownerAccountId, keptEmails: [agent.user.email] };
  const summary = await t.staff.ok.post(`/lots/${flat.id}/move/preview`, draft);
  assert.deepEqual(Object.fromEntries(summary.people.map(({ email, gains }) => [email, gains ? 'gains' : 'loses'])), {
    [wrong.user.email]: 'loses',
    'retire@example.com': 'loses',
    [right.user.email]: 'gains',
  });
  assert.deepEqual([idsOf(summary.passing), summary.mayKeep.length], [[debt.id], 3]);
  const move = () => t.staff.ok.post(`/lots/${flat.id}/move`, { ...draft, seen: { fingerprint: summary.fingerprint } });
  const moved = await move();
  assert.deepEqual(
    [moved.holdingId, moved.ownerName, moved.pastOwners, await move()],
    [flat.holdingId, 'Léa Vraie', [], moved],
  );
  await t.drain();

  assert.deepEqual(await Promise.all([wrong, right, agent].map(lotIdsOf)), [
    [cellar.id],
    idsOf([flat, rightLot]),
    [flat.id],
  ]);
  assert.deepEqual(await Promise.all([wrong, right, agent].map(accountIdsOf)), [
    [flat.ownerAccountId],
    [rightLot.ownerAccountId],
    [],
  ]);
  assert.equal((await t.staff.ok.get(pathOf(rightLot))).balanceCents, 300);
  assert.notEqual((await thread.history()).status, 200);
  await assert.rejects(t.as('retire@example.com'), { status: 403 });
  assert.equal((await wrong.ok.get('/notifications')).items[0].kind, 'lotsLost');
});

test('a lot moved to a new owner makes one account, however often it is sent, and waits for a card', async () => {
  const owner = await t.createOwner();
  const sheet = await owner.ok.post(`/calls/${(await issue(owner.lot)).id}/pay`);
  const id = randomUUID();
  const move = () =>
    t.staff.post(`/lots/${owner.lot.id}/move`, { id, ownerName: 'A et B', keptEmails: [owner.user.email] });
  assert.equal((await move()).body.code, 'already_processing');
  await enterCard(sheet);
  const replies = await Promise.all([move(), move()]);
  assert.deepEqual(
    replies.map(({ body }) => body.ownerAccountId),
    [id, id],
  );
  assert.deepEqual((await accountIdsOf(owner)).sort(), [id, owner.lot.ownerAccountId].sort());
});

test('likely duplicates are suggested, never merged, and stay dismissed until another looks like them', async () => {
  const lots = await neighbours('M. Paul Témoin', 'TEMOIN Paul', 'Léa', 'SCI Léa', 'Un', 'Deux', 'Trois', '', '');
  const { buildingId } = lots[0];
  await t.createOwner({ lots: [lots[2], lots[3]] });
  await describe(lots[4], { email: 'notaire@example.com' });
  await t.staff.ok.post('/invitations', { email: 'notaire@example.com', lotIds: [lots[5].id] });
  for (const lot of [lots[5], lots[6], lots[0], lots[1]]) {
    await describe(lot, { phone: lots.indexOf(lot) < 2 ? '+33199001111' : '+33199002222' });
  }
  async function suggested(query = '') {
    const { items } = await t.staff.ok.get(`/buildings/${buildingId}/duplicate-owners${query}`);
    return items.map(({ owners, reasons }) => `${owners.map(({ name }) => name).join(' + ')}: ${reasons}`);
  }
  const rest = ['Deux + Trois: phone', 'Léa + SCI Léa: signIn', 'Un + Deux: email'];
  assert.deepEqual(await suggested(), ['M. Paul Témoin + TEMOIN Paul: name,phone', ...rest]);
  assert.deepEqual(await suggested(`?ownerAccountId=${lots[3].ownerAccountId}`), [rest[1]]);

  const ownerAccountIds = draftOf(lots.slice(0, 2)).otherIds;
  const dismiss = () => t.staff.ok.post(`/buildings/${buildingId}/distinct-owners`, { ownerAccountIds });
  await Promise.all([dismiss(), dismiss()]);
  assert.deepEqual(await suggested(), rest);
  const third = await t.createLot({ buildingId, ownerName: 'Paul Temoin' });
  assert.equal((await suggested()).length, 4);
  await merge(third, [lots[0]]);
  assert.deepEqual(await suggested(), rest);
});

test('two colleagues who merge each way at the same time leave one owner, and a payment meanwhile is kept', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [one, other] = await neighbours('Paul', 'Paul');
    const owner = await t.createOwner({ lots: [other] });
    const [call] = [await issue(other), await issue(one)];
    const sheet = await owner.ok.post(`/calls/${call.id}/pay`);
    const [first, second, cheque] = await Promise.all([
      merge(one, [other]),
      merge(other, [one]),
      receive(one, 100),
      enterCard(sheet),
    ]);
    assert.deepEqual([first.status, second.status].sort(), [204, 404]);
    const { items } = await t.staff.ok.get(`/owner-accounts?buildingId=${one.buildingId}`);
    assert.deepEqual(
      items.map(({ balanceCents }) => balanceCents),
      [cheque.status === 201 ? 44_900 : 45_000],
    );
    assert.equal(await statusOf(call), 'paid');
  }
});

test('a moved lot shows nothing of what its former owner paid, and both get a notice of the calls that follow it', async () => {
  const [flat, rightLot] = await neighbours('Paul Erreur', 'Léa Vraie');
  const cellar = await t.createLot({ sameOwnerAs: flat });
  const [wrong, right] = [await t.createOwner({ lots: [flat, cellar] }), await t.createOwner({ lots: [rightLot] })];
  const paid = await issue(flat);
  const { payment } = (await recordCheque([paid])).body;
  const debt = await issue(flat, { amountCents: 300 });
  await t.drain();
  await t.staff.ok.post(`/lots/${flat.id}/move`, { ownerAccountId: rightLot.ownerAccountId });
  await t.drain();

  for (const path of [`/payments/${payment.id}`, `/calls/${paid.id}`]) {
    assert.deepEqual([(await right.get(path)).status, (await wrong.get(path)).status], [404, 200]);
  }
  assert.deepEqual(
    [(await right.ok.get('/payments')).items, idsOf((await right.ok.get('/calls')).items)],
    [[], [debt.id]],
  );
  const noticesOf = async (lot) =>
    (await t.staff.ok.get(`/notices?ownerAccountId=${lot.ownerAccountId}`)).items.map(({ amountCents }) => amountCents);
  assert.deepEqual([await noticesOf(rightLot), (await noticesOf(flat))[0]], [[300], -300]);
});
