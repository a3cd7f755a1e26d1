import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { fileIncident, joinThread } from '#test/support/incidents.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { tenantFields } from '#test/support/records.js';

const t = await startTestPortal();
after(() => t.stop());
const { dayFromNow, issue, enterCard } = moneySteps(t);

const sell = (lot, values) =>
  t.staff.post(`/lots/${lot.id}/sales`, { saleDate: dayFromNow(0), ownerName: 'Zoé Acheteuse', ...values });
const idsOf = (records) => records.map(({ id }) => id);

test('what the preview announces is what passes, and older debts stay in the arrears under the seller', async () => {
  const lot = await t.createLot({ ownerName: 'Paul Vendeur' });
  const seller = await t.createOwner({ lots: [lot] });
  const saleDate = dayFromNow(-10);
  const debt = await issue(lot, { dueDate: dayFromNow(-11), amountCents: 100 });
  const passing = [await issue(lot, { dueDate: saleDate, amountCents: 200 }), await issue(lot, { amountCents: 400 })];
  const sitting = await seller.ok.post(`/lots/${lot.id}/tenants`, tenantFields());
  await seller.ok.post(`/lots/${lot.id}/tenants`, tenantFields({ leaseEnd: dayFromNow(-11) }));

  const preview = await t.staff.ok.get(`/lots/${lot.id}/sale-preview?saleDate=${saleDate}`);
  assert.deepEqual(
    [idsOf(preview.passing), preview.passingCents, idsOf(preview.staying), idsOf(preview.tenants)],
    [idsOf(passing), 600, [debt.id], [sitting.id]],
  );

  const { body: sold } = await sell(lot, { saleDate, email: ' Zoe@Example.com' });
  assert.deepEqual(
    [sold.ownerName, sold.ownedSince, sold.access, sold.pastOwners.map(({ ownerName }) => ownerName)],
    ['Zoé Acheteuse', saleDate, 'invited', ['Paul Vendeur']],
  );
  const buyer = await t.as('zoe@example.com');
  assert.deepEqual(idsOf((await buyer.ok.get('/calls')).items).sort(), idsOf(passing).sort());
  assert.deepEqual(idsOf((await buyer.ok.get(`/lots/${lot.id}/tenants`)).items), [sitting.id]);
  assert.match(JSON.stringify(await t.staff.ok.get(`/staff/arrears?buildingId=${lot.buildingId}`)), /Paul Vendeur/);
});

test("the seller keeps their other lots, and loses this one's invitations and chat rooms", async () => {
  const [lot, kept] = [await t.createLot(), await t.createLot()];
  const seller = await t.createOwner({ lots: [lot, kept] });
  const invitation = await t.staff.ok.post('/invitations', { email: 'conjoint@example.com', lotIds: [lot.id] });
  const thread = await joinThread(seller, await fileIncident(seller));
  assert.equal((await thread.history()).status, 200);

  await sell(lot);
  await t.drain();

  assert.deepEqual(idsOf((await seller.ok.get('/lots')).items), [kept.id]);
  assert.notEqual((await thread.history()).status, 200);
  const { items } = await t.staff.ok.get('/invitations?email=conjoint');
  assert.deepEqual([items[0].id, items[0].status], [invitation.id, 'revoked']);
});

test('a sale waits for a card payment, and changes nothing meanwhile', async () => {
  const seller = await t.createOwner();
  const sheet = await seller.ok.post(`/calls/${(await issue(seller.lot)).id}/pay`);

  const refusal = await sell(seller.lot);
  assert.deepEqual([refusal.status, refusal.body.code], [409, 'already_processing']);
  assert.equal((await seller.get(`/lots/${seller.lot.id}`)).status, 200);

  await enterCard(sheet);
  assert.equal((await sell(seller.lot)).status, 201);
});

test('a double click sells once', async () => {
  const [lot, id] = [await t.createLot(), randomUUID()];
  const replies = await Promise.all([sell(lot, { id }), sell(lot, { id })]);
  assert.deepEqual(
    replies.map(({ status, body }) => [status, body.pastOwners.length]),
    [
      [201, 1],
      [201, 1],
    ],
  );
  assert.equal((await sell(await t.createLot(), { id })).status, 409);
});

test('a call issued during a sale ends up with the buyer or is refused', async () => {
  const lot = await t.createLot();
  const call = { lotId: lot.id, label: 'Charges', amountCents: 100, dueDate: dayFromNow(5) };
  const issuing = Array.from({ length: 8 }, () => t.staff.post('/calls', call));
  await sell(lot, { email: 'course@example.com' });
  const issued = (await Promise.all(issuing)).filter(({ status }) => status === 201);
  const buyer = await t.as('course@example.com');
  assert.equal((await buyer.ok.get('/calls')).items.length, issued.length);
});

test('a sale is dated neither ahead nor before the last one', async () => {
  const lot = await t.createLot();
  await sell(lot, { saleDate: dayFromNow(-3) });
  assert.deepEqual((await sell(lot, { saleDate: dayFromNow(1) })).body.fields, { saleDate: 'sale_in_future' });
  assert.deepEqual((await sell(lot, { saleDate: dayFromNow(-4) })).body.fields, { saleDate: 'sale_before_purchase' });
});
