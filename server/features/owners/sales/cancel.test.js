import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { assertBooksAgree } from '#test/support/books.js';
import { fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { pdfFile, tenantFields } from '#test/support/records.js';
import { allSeenBy, referencesTo } from '#test/support/sight.js';

const t = await startTestPortal();
after(() => t.stop());
afterEach(() => assertBooksAgree(t.db));
const { dayFromNow, issue, issueBatch, enterCard, recordCheque } = moneySteps(t);

const idsOf = (records) => records.map(({ id }) => id);
const newEmail = () => `${randomUUID()}@example.com`;
const pathOf = ([lot]) => `/owner-accounts/${lot.ownerAccountId}/sales`;
const draftOf = (lots, values) => ({
  lotIds: idsOf(lots),
  saleDate: dayFromNow(0),
  ownerName: 'Zoé Acheteuse',
  ...values,
});
const sell = (lots, values) => t.staff.ok.post(pathOf(lots), draftOf(lots, values));
const cancel = (sale, body = {}) => t.staff.post(`/sales/${sale.id}/cancellation`, body);
const obstaclesTo = async (sale) => (await t.staff.ok.get(`/sales/${sale.id}/cancellation`)).obstacles;
const lotIdsOf = async (client) => idsOf((await client.ok.get('/lots')).items);
const latestNotice = async (client) => (await client.ok.get('/notifications')).items[0];
const invite = (email, lots) => t.staff.ok.post('/invitations', { email, lotIds: idsOf(lots) });
const receive = (lot, amountCents) =>
  t.staff.post(`/owner-accounts/${lot.ownerAccountId}/receipts`, {
    amountCents,
    method: 'cheque',
    date: dayFromNow(0),
  });

async function lotsOfOneOwner(count, values) {
  const lots = [await t.createLot({ ownerName: 'Paul Vendeur', ...values })];
  while (lots.length < count) lots.push(await t.createLot({ sameOwnerAs: lots[0] }));
  return lots;
}

async function allSeenByStaff(lots) {
  const { buildingId } = lots[0];
  const paths = [
    `/owner-accounts?buildingId=${buildingId}`,
    `/calls?buildingId=${buildingId}`,
    ...lots.flatMap(({ id }) => [`/staff/lots/${id}`, `/invitations?lotId=${id}`]),
  ];
  return Promise.all(paths.map((path) => t.staff.ok.get(path)));
}

for (const kind of ['a new owner', 'an owner of the building, whose credit settles a call']) {
  test(`everyone sees again what they saw before a sale to ${kind}`, async () => {
    const lots = await lotsOfOneOwner(3);
    const [flat, cellar, parking] = lots;
    const neighbourLot = await t.createLot({ buildingId: flat.buildingId, ownerName: 'Zoé Voisine' });
    const seller = await t.createOwner({ lots });
    const spouse = await t.createOwner({ lots: [flat] });
    const neighbour = await t.createOwner({ lots: [neighbourLot] });
    const stranger = await t.createOwner();
    await invite(newEmail(), [flat]);
    await invite(newEmail(), [cellar, parking]);
    await recordCheque([await issue(flat, { dueDate: dayFromNow(-60) })]);
    await issue(flat, { dueDate: dayFromNow(-30), amountCents: 100 });
    await issue(flat, { amountCents: 200 });
    await issue(cellar, { amountCents: 400, dueDate: dayFromNow(30) });
    await receive(neighbourLot, 200);
    await seller.ok.post(`/lots/${flat.id}/tenants`, tenantFields({ note: 'Paie en retard' }));
    await seller.ok.post(
      `/lots/${flat.id}/tenants`,
      tenantFields({ leaseStart: '2020-01-01', leaseEnd: '2021-01-01' }),
    );
    await t.staff.ok.upload(`/documents?lotId=${flat.id}`, pdfFile());
    const incident = await fileIncident(seller);
    await (await joinThread(seller, incident)).say('Avant la vente');
    await t.standIns.chat.webhooks.settled();
    await t.drain();

    const people = [seller, spouse, neighbour, stranger];
    const look = async () => [await Promise.all(people.map(allSeenBy)), await allSeenByStaff([...lots, neighbourLot])];
    const before = await look();
    const isNew = kind === 'a new owner';
    const buyer = isNew ? stranger : neighbour;
    const sale = await sell(
      [flat, cellar],
      isNew ? { email: stranger.user.email } : { ownerAccountId: neighbourLot.ownerAccountId },
    );
    await t.drain();
    assert.deepEqual([await lotIdsOf(seller), await lotIdsOf(spouse)], [[parking.id], []]);
    assert.equal((await lotIdsOf(buyer)).length, 3);
    assert.equal((await buyer.ok.get(`/lots/${flat.id}/tenants`)).items[0].note, null);

    const { fingerprint, people: changes } = await t.staff.ok.get(`/sales/${sale.id}/cancellation`);
    const changeOf = ({ user }) => changes.find(({ email }) => email === user.email);
    assert.deepEqual(changeOf(spouse).gains, {
      lotNumbers: [flat.number],
      tenantCount: 2,
      documentCount: 1,
      statement: false,
      building: true,
    });
    assert.deepEqual([changes.length, changeOf(buyer).loses.statement], [5, isNew]);
    assert.equal((await cancel(sale, { seen: { fingerprint } })).status, 200);
    await t.drain();

    assert.deepEqual(await look(), before);
    assert.match(JSON.stringify((await (await joinThread(seller, incident)).history()).body), /Avant la vente/);
    assert.match((await latestNotice(seller)).body, /a annulé la vente des lots/);
    assert.match((await latestNotice(buyer)).body, /ne figurent plus/);
    assert.equal((await latestNotice(spouse)).title, 'Vente annulée');
  });
}

test('calls issued to the buyer go to the seller, withdrawn ones too, and a declined card is no obstacle', async () => {
  const seller = await t.createOwner();
  const email = newEmail();
  const sale = await sell(seller.lots, { email });
  const buyer = await t.as(email);
  const [call, withdrawn] = [await issue(seller.lot), await issue(seller.lot, { amountCents: 7 })];
  await t.staff.ok.post(`/calls/${withdrawn.id}/withdraw`, { reason: 'Erreur' });
  const sheet = await buyer.ok.post(`/calls/${call.id}/pay`);
  assert.deepEqual(await obstaclesTo(sale), ['paying']);
  await enterCard(sheet, '4000000000000002');

  assert.deepEqual(idsOf((await t.staff.ok.get(`/sales/${sale.id}/cancellation`)).returning), [call.id]);
  assert.equal((await cancel(sale)).status, 200);
  assert.equal((await seller.ok.get('/owner-accounts')).items[0].balanceCents, call.amountCents);
  assert.equal((await seller.ok.get(`/calls/${call.id}`)).status, 'open');
  const left = await allSeenBy(buyer);
  assert.deepEqual(
    Object.values(left).flatMap((list) => list.items ?? list),
    [],
  );
  assert.equal((await t.staff.get(`/owner-accounts/${sale.buyerId}`)).status, 404);
});

test('a buyer who has not signed in is written to, and their link is dead', async () => {
  const [lots, email] = [await lotsOfOneOwner(1), newEmail()];
  const sale = await sell(lots, { email });
  await t.drain();
  await cancel(sale);
  await t.drain();
  const mails = t.standIns.mail.messages.filter(({ to }) => to.includes(email));
  assert.deepEqual(
    mails.map(({ subject }) => subject.split(' – ')[0]),
    ['Votre espace copropriétaire', 'Votre invitation est retirée'],
  );
  await assert.rejects(t.as(email), { status: 403 });
});

test('a notice that has not gone out to the buyer never does', async () => {
  const lots = await lotsOfOneOwner(1);
  const sale = await sell(lots);
  const batchId = await issueBatch(lots);
  await t.drain();
  const statuses = async () => (await t.staff.ok.get(`/notices?batchId=${batchId}`)).items.map(({ status }) => status);
  assert.deepEqual(await statuses(), ['toPost']);
  await cancel(sale);
  assert.deepEqual(await statuses(), ['withdrawn']);
});

const BUILT_UPON = {
  paid: async ({ lot }) => recordCheque([await issue(lot)]),
  incidents: (buyer) => fileIncident(buyer),
  requests: (buyer) => buyer.ok.post('/document-requests', { lotId: buyer.lot.id, type: 'statement' }),
  tenants: (buyer, tenant) => buyer.ok.patch(`/tenants/${tenant.id}`, { firstName: 'Autre' }),
  documents: ({ lot }) => t.staff.ok.upload(`/documents?lotId=${lot.id}`, pdfFile()),
  resold: ({ lot }) => t.staff.ok.post(`/lots/${lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Un Tiers' }),
  moved: ({ lot }) => t.staff.ok.post(`/lots/${lot.id}/move`, { ownerName: 'Un Tiers' }),
};

for (const [obstacle, build] of Object.entries(BUILT_UPON)) {
  test(`the refusal says what stands in the way: ${obstacle}`, async () => {
    const seller = await t.createOwner();
    const tenant = await seller.ok.post(`/lots/${seller.lot.id}/tenants`, tenantFields());
    const sale = await sell(seller.lots);
    await build(await t.createOwner({ lots: seller.lots }), tenant);
    const { status, body } = await cancel(sale);
    assert.deepEqual([status, body.code, body.current], [409, 'sale_built_upon', { obstacles: [obstacle] }]);
    assert.deepEqual(await lotIdsOf(seller), []);
  });
}

test('two sales are undone in either order, and an invitation gets back only the lot that came back', async () => {
  const [lots, email] = [await lotsOfOneOwner(2), newEmail()];
  const invitation = await invite(email, lots);
  const readInvitation = async () => (await t.staff.ok.get(`/invitations?email=${email}`)).items[0];
  const [first, second] = [await sell([lots[0]]), await sell([lots[1]])];
  await cancel(first);
  assert.deepEqual(idsOf((await readInvitation()).lots), [lots[0].id]);
  await cancel(second);
  assert.deepEqual(await readInvitation(), invitation);
});

test('a cancellation undoes no revocation, and gives nobody a lot that they never had', async () => {
  const [flat, cellar] = await lotsOfOneOwner(2);
  const email = newEmail();
  const invitation = await invite(email, [flat, cellar]);
  const sale = await sell([flat]);
  await t.staff.ok.post(`/invitations/${invitation.id}/revoke`);
  const cellarOnly = await t.createOwner({ lots: [cellar] });
  await cancel(sale);
  await assert.rejects(t.as(email), { status: 403 });
  assert.deepEqual([await lotIdsOf(cellarOnly), (await cellarOnly.ok.get('/owner-accounts')).items], [[cellar.id], []]);
});

test('a seller who is erased meanwhile leaves no note behind', async () => {
  const seller = await t.createOwner();
  await seller.ok.post(`/lots/${seller.lot.id}/tenants`, tenantFields({ note: 'Paie en retard' }));
  const sale = await sell(seller.lots);
  await seller.ok.post('/me/deletion-request');
  await t.staff.ok.post(`/staff/deletion-requests/${seller.user.id}/complete`);
  assert.equal((await cancel(sale)).status, 200);
  const notes = await t.db.selectFrom('tenants').select('note').where('holdingId', '=', seller.lot.holdingId).execute();
  assert.deepEqual(notes, [{ note: null }]);
});

test('a sale does what its summary showed or is refused, and one sent again after its cancellation sells nothing', async () => {
  const lots = await lotsOfOneOwner(2);
  const seller = await t.createOwner({ lots });
  const neighbourLot = await t.createLot({ buildingId: lots[0].buildingId });
  const [invited, email] = [newEmail(), newEmail()];
  await invite(invited, [neighbourLot]);
  const draft = draftOf(lots, { ownerAccountId: neighbourLot.ownerAccountId, email });
  const preview = () => t.staff.ok.post(`${pathOf(lots)}/preview`, draft);
  const confirm = ({ fingerprint }, id) => t.staff.post(pathOf(lots), { ...draft, id, seen: { fingerprint } });

  const stale = await preview();
  const call = await issue(lots[1]);
  assert.equal((await confirm(stale)).body.code, 'summary_changed');
  const summary = await preview();
  const numbers = lots.map(({ number }) => number);
  assert.deepEqual(idsOf(summary.passing), [call.id]);
  assert.deepEqual(
    Object.fromEntries(summary.people.map((one) => [one.email, [one.gains?.lotNumbers, one.loses?.lotNumbers]])),
    { [seller.user.email]: [undefined, numbers], [invited]: [numbers, undefined], [email]: [numbers, undefined] },
  );

  const id = randomUUID();
  const { body: sale } = await confirm(summary, id);
  const [whole, part] = [await t.as(invited), await t.as(email)];
  assert.deepEqual([(await lotIdsOf(whole)).length, await lotIdsOf(part)], [3, idsOf(lots)]);
  assert.deepEqual((await part.ok.get('/owner-accounts')).items, []);
  assert.deepEqual([(await cancel(sale)).status, (await cancel(sale)).status], [200, 200]);
  assert.notEqual((await confirm(summary, id)).body.cancelledAt, null);
  assert.deepEqual(await lotIdsOf(seller), idsOf(lots));
});

test("a sale takes only the seller's lots, and a buyer of their building", async () => {
  const [lot] = await lotsOfOneOwner(1);
  const other = await t.createLot();
  const refusal = async (values) => (await t.staff.post(pathOf([lot]), draftOf([lot], values))).body;
  assert.equal((await refusal({ lotIds: [lot.id, other.id] })).code, 'lot_not_held');
  assert.deepEqual((await refusal({ ownerAccountId: other.ownerAccountId })).fields, {
    ownerAccountId: 'owner_not_in_building',
  });
  assert.deepEqual((await refusal({ ownerAccountId: lot.ownerAccountId })).fields, { ownerAccountId: 'same_owner' });
  assert.deepEqual((await refusal({ ownerName: ' ' })).fields, { ownerName: 'required' });
});

test('of two colleagues who sell one lot at the same time, one is refused, and a cheque meanwhile is kept', async () => {
  for (let round = 0; round < 4; round += 1) {
    const lots = await lotsOfOneOwner(2);
    await issue(lots[0]);
    const selling = [lots, [lots[0]]].map((some) => t.staff.post(pathOf(lots), draftOf(some)));
    const replies = await Promise.all([...selling, receive(lots[0], 45_000)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 409]);
  }
});

test("a cancellation and the buyer's cheque or incident at the same time: only one goes through", async () => {
  for (let round = 0; round < 6; round += 1) {
    const [lot] = await lotsOfOneOwner(1);
    await issue(lot);
    const sale = await sell([lot]);
    const buyer = await t.createOwner({ lots: [lot] });
    const report = { lotId: lot.id, category: 'leak', urgency: 'normal', description: 'Le plafond goutte.' };
    const acting = round % 2 ? receive({ ownerAccountId: sale.buyerId }, 45_000) : buyer.post('/incidents', report);
    const replies = await Promise.all([cancel(sale), acting]);
    assert.match(replies.map(({ status }) => status).join(), /^(200,404|409,201)$/);
  }
});

test("a cancellation deals with every table that can refer to the buyer's holding", async () => {
  const obstacles = ['chat_rooms', 'document_requests', 'documents', 'incidents'];
  const emptied = ['calls', 'holding_owners', 'invitation_holdings', 'payments', 'tenants'];
  const ofSoldHoldings = ['invitations_set_aside', 'owners_set_aside', 'tenant_notes_set_aside'];
  const known = [...obstacles, ...emptied, ...ofSoldHoldings].map((table) => `${table}.holding_id`);
  assert.deepEqual(
    await referencesTo(t.db, 'holdings'),
    [...known, 'sale_holdings.bought_id', 'sale_holdings.sold_id'].sort(),
  );
});
