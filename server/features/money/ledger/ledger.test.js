import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { TEST_CARDS } from '#demo/standIns/stripe/testCards.js';
import { figureOn } from '#domain/accounting/standing.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { read, enterCard } = moneySteps(t);
after(() => t.stop());
afterEach(() => assertBooksAgree(t.db));

const day = (days) => addDays(parisDateOf(t.clock.now()), days);
const issue = (lot, amountCents, days = -1) =>
  t.staff.ok.post('/calls', { lotId: lot.id, label: 'Charges', amountCents, dueDate: day(days) });
const post = (lot, action, json) => t.staff.ok.post(`/owner-accounts/${lot.ownerAccountId}/${action}`, json);
const receive = (lot, amountCents, more) => post(lot, 'receipts', { amountCents, method: 'cheque', ...more });
const bounce = ({ payment }) => t.staff.ok.post(`/payments/${payment.id}/reverse`, { reason: 'Sans provision' });
const statuses = async (...calls) => (await Promise.all(calls.map((call) => read(call)))).map(({ status }) => status);
const sell = (lot, days = 0) =>
  t.staff.ok.post(`/lots/${lot.id}/sales`, { ownerName: 'Acheteur', saleDate: day(days) });

/** The balance, what is due now and the credit. */
async function figures({ buildingId, ownerAccountId }, client = t.staff) {
  const { items } = await client.ok.get(`/owner-accounts?buildingId=${buildingId}`);
  const { balanceCents, dueNowCents, creditCents } = items.find(({ id }) => id === ownerAccountId);
  return [balanceCents, dueNowCents, creditCents];
}

async function statement({ ownerAccountId }, client = t.staff) {
  const { items } = await client.ok.get(`/owner-accounts/${ownerAccountId}/entries`);
  return items.reverse().map(({ label, amountCents, balanceCents }) => [label, amountCents, balanceCents]);
}

test('300 € against 770,64 € leaves the call unpaid and 470,64 € due, which then settles it', async () => {
  const owner = await t.createOwner();
  const { lot } = owner;
  const call = await issue(lot, 77_064);
  assert.deepEqual(await post(lot, 'receipts/preview', { amountCents: 30_000 }), {
    settled: [],
    creditCents: 30_000,
    dueNowCents: 47_064,
    sameAmountOn: null,
  });
  await receive(lot, 30_000, { reference: '4100231' });
  assert.deepEqual([await statuses(call), await figures(lot, owner)], [['overdue'], [47_064, 47_064, 30_000]]);
  assert.equal((await owner.ok.get('/home')).dueNowCents, 47_064);

  const preview = await post(lot, 'receipts/preview', { amountCents: 47_064 });
  assert.deepEqual([preview.settled.map(({ id }) => id), preview.creditCents], [[call.id], 0]);
  await receive(lot, 47_064, { method: 'transfer' });
  assert.deepEqual([await statuses(call), await figures(lot)], [['paid'], [0, 0, 0]]);
  assert.deepEqual(await statement(lot, owner), [
    ['Charges', 77_064, 77_064],
    ['Chèque 4100231', -30_000, 47_064],
    ['Virement', -47_064, 0],
  ]);
});

test('the preview warns of a standing receipt of the same amount, but not of last month’s', async () => {
  const lot = await t.createLot();
  const warningFor = async (amountCents) => (await post(lot, 'receipts/preview', { amountCents })).sameAmountOn;
  await receive(lot, 100, { date: day(-30) });
  await receive(lot, 200, { date: day(-3) });
  await bounce(await receive(lot, 300));
  assert.deepEqual(await Promise.all([100, 200, 300, 400].map(warningFor)), [null, day(-3), null, null]);
});

test('a credit of 230,10 € settles the next call of 200 € and leaves 30,10 €, which alone can be refunded', async () => {
  const lot = await t.createLot();
  await post(lot, 'credit-notes', { amountCents: 23_010, reason: 'Trop-perçu d’eau' });
  assert.equal((await issue(lot, 20_000, 30)).status, 'paid');
  assert.deepEqual(await figures(lot), [-3010, 0, 3010]);

  const refund = { method: 'transfer', reason: 'À sa demande' };
  const path = `/owner-accounts/${lot.ownerAccountId}/refunds`;
  assert.equal((await t.staff.post(path, { ...refund, amountCents: 3011 })).body.code, 'not_enough_credit');
  assert.equal((await t.staff.post(path, { ...refund, amountCents: 10, reason: ' ' })).body.fields.reason, 'required');
  await t.staff.ok.post(path, { ...refund, amountCents: 3000 });
  assert.deepEqual(await figures(lot), [-10, 0, 10]);
  const { items } = await t.staff.ok.get(`/payments?buildingId=${lot.buildingId}`);
  assert.deepEqual(items, [], 'a credit note is not money received');
});

test('later calls are not due now', async () => {
  const owner = await t.createOwner();
  await Promise.all([
    issue(owner.lot, 99_198, 0),
    issue(owner.lot, 500, 20),
    issue(owner.lot, 700, 20),
    issue(owner.lot, 9, 90),
  ]);
  const { dueNowCents, balanceCents, accounts } = await owner.ok.get('/home');
  assert.deepEqual([dueNowCents, balanceCents], [99_198, 100_407]);
  const { parts, date } = figureOn([{ ...accounts[0], calls: accounts[0].calls.slice(1) }], day(0));
  assert.deepEqual([date, parts[0].amountCents], [day(20), 1200]);
});

test('a bounced cheque reopens exactly what it had settled, and frees the other money on those calls', async () => {
  const lot = await t.createLot();
  const calls = [await issue(lot, 77_064, -9), await issue(lot, 10_000, -5), await issue(lot, 5000, 10)];
  const first = await receive(lot, 30_000);
  await receive(lot, 57_064);
  const named = await receive(lot, 5000, { callIds: [calls[2].id] });
  assert.deepEqual(await statuses(...calls), ['paid', 'paid', 'paid']);

  await bounce(first);
  assert.deepEqual(
    [await statuses(...calls), await figures(lot)],
    [
      ['overdue', 'paid', 'paid'],
      [30_000, 30_000, 47_064],
    ],
  );
  await bounce(named);
  assert.deepEqual(await statuses(...calls), ['overdue', 'paid', 'open']);
});

test('a cheque that bounces after it was refunded is asked for again', async () => {
  const owner = await t.createOwner();
  const cheque = await receive(owner.lot, 10_000);
  await post(owner.lot, 'refunds', { amountCents: 6000, method: 'transfer', reason: 'Doublon' });
  await bounce(cheque);
  assert.deepEqual(await figures(owner.lot), [6000, 6000, 0]);
  const [call] = (await owner.ok.get('/calls')).items;
  assert.deepEqual([call.amountCents, call.lotId], [6000, null]);
  const { items: told } = await owner.ok.get('/notifications');
  assert.deepEqual(
    told.map(({ kind, targetType }) => [kind, targetType]),
    [['paymentReversed', 'payment']],
  );
});

test('a card takes the total less credit, and holds that credit meanwhile', async () => {
  const owner = await t.createOwner();
  const { lot } = owner;
  const call = await issue(lot, 77_064);
  await receive(lot, 30_000);
  const stale = await owner.post(`/calls/${call.id}/pay`, { seen: { amountCents: 77_064 } });
  assert.deepEqual([stale.status, stale.body.current], [409, { amountCents: 47_064 }]);
  const started = await owner.ok.post(`/calls/${call.id}/pay`, { seen: { amountCents: 47_064 } });

  const badge = await issue(lot, 1500);
  assert.deepEqual([badge.status, await figures(lot)], ['overdue', [48_564, 1500, 0]]);
  await enterCard(started, TEST_CARDS.succeeds);
  assert.deepEqual(
    [await statuses(call, badge), await figures(lot)],
    [
      ['paid', 'overdue'],
      [1500, 1500, 0],
    ],
  );
  assert.equal((await owner.ok.get(`/payments/${started.paymentId}`)).totalCents, 47_064);
});

test('a seller keeps their statement and receipts and can pay; the buyer sees none of it', async () => {
  const flat = await t.createLot();
  const cellar = await t.createLot({ sameOwnerAs: flat });
  const seller = await t.createOwner({ lots: [flat, cellar] });
  const paid = [await issue(flat, 40_000, -30), await issue(cellar, 2000, -30)];
  const { payment } = await t.staff.ok.post('/payments', { callIds: paid.map(({ id }) => id), method: 'cheque' });
  const [debt, later] = [await issue(flat, 182_716, -10), await issue(flat, 40_000, 30)];
  const sold = await sell(flat);
  await sell(cellar);
  const buyer = await t.createOwner({ lots: [flat] });
  const reissued = await issue(flat, 100, -1);

  assert.equal((await seller.ok.get(`/payments/${payment.id}`)).totalCents, 42_000);
  assert.equal((await seller.ok.get('/home')).dueNowCents, 182_816);
  const idsFor = async (client) => (await client.ok.get('/calls?unpaid=true')).items.map(({ id }) => id);
  assert.deepEqual([await idsFor(seller), await idsFor(buyer)], [[debt.id, reissued.id], [later.id]]);
  assert.deepEqual(await statement(sold, buyer), [['Reprise avec le lot : Charges', 40_000, 40_000]]);
  assert.equal((await buyer.get(`/owner-accounts/${flat.ownerAccountId}/entries`)).status, 404);

  await enterCard(await seller.ok.post(`/calls/${debt.id}/pay`, { callIds: [reissued.id] }), TEST_CARDS.succeeds);
  assert.deepEqual(await figures(flat, seller), [0, 0, 0]);
});

test('a call that the seller paid ahead goes to the buyer if the cheque bounces', async () => {
  const lot = await t.createLot();
  await issue(lot, 40_000, 30);
  const cheque = await receive(lot, 40_000);
  const sold = await sell(lot);
  await bounce(cheque);
  assert.deepEqual(
    [await figures(lot), await figures(sold)],
    [
      [0, 0, 0],
      [40_000, 0, 0],
    ],
  );
});

test('someone with one lot of two sees its calls, and neither the credit nor what the whole account owes', async () => {
  const flat = await t.createLot();
  const spouse = await t.createOwner({ lots: [await t.createLot({ sameOwnerAs: flat })] });
  await issue(flat, 90_000, -9);
  const call = await issue(spouse.lot, 50_000);
  await post(flat, 'fees', { amountCents: 4000, reason: 'État daté' });
  await receive(flat, 30_000);

  const { accounts, dueNowCents } = await spouse.ok.get('/home');
  assert.deepEqual([dueNowCents, accounts[0].creditCents], [50_000, 0]);
  assert.deepEqual([(await spouse.ok.get('/calls')).items.length, (await spouse.ok.get('/payments')).items], [1, []]);
  assert.equal((await spouse.get(`/owner-accounts/${flat.ownerAccountId}/entries`)).status, 404);
  assert.equal((await spouse.ok.post(`/calls/${call.id}/pay`)).amountCents, 50_000);
});

test('a receipt sent twice is recorded once, and a corrected one is refused', async () => {
  const lot = await t.createLot();
  const id = crypto.randomUUID();
  await Promise.all([receive(lot, 900, { id }), receive(lot, 900, { id })]);
  const path = `/owner-accounts/${lot.ownerAccountId}/receipts`;
  const { status, body } = await t.staff.post(path, { id, amountCents: 90, method: 'cheque' });
  assert.deepEqual([status, body.saved.totalCents, await figures(lot)], [409, 900, [-900, 0, 900]]);
});

test('the database refuses to change or delete an entry', async () => {
  await issue(await t.createLot(), 100);
  const refusal = /never changed or deleted/;
  await assert.rejects(t.db.updateTable('accountEntries').set({ amountCents: 1 }).execute(), refusal);
  await assert.rejects(t.db.deleteFrom('accountEntries').execute(), refusal);
});
