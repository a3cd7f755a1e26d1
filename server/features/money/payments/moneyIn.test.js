import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal({ now: '2027-03-29T10:00:00Z' });
const { stripe } = t.standIns;
const {
  ownerWithCalls,
  issue,
  issueBatch,
  enterCard,
  read,
  statusOf,
  intentsOf,
  recordCheque,
  dayFromNow,
  calmStripe,
} = moneySteps(t);
after(() => t.stop());
afterEach(calmStripe);

const refusalOf = ({ status, body }) => [status, body.code];
const receivedBy = async (owner) =>
  (await owner.ok.get('/payments')).items.filter(({ status }) => status === 'succeeded');

test('a cheque pays several calls, keeps who and why for staff only, and is recorded once however often it is sent', async () => {
  const { owner, calls } = await ownerWithCalls([45_000, 1250]);
  const values = { id: randomUUID(), date: dayFromNow(-2), reference: '0012345', note: 'Remis à l’accueil' };
  const replies = await Promise.all([1, 2, 3].map(() => recordCheque(calls, values)));
  assert.deepEqual(
    replies.map(({ status, body }) => [status, body.totalCents]),
    Array(3).fill([201, 46_250]),
  );

  const { recording, date } = replies[0].body.payment;
  assert.deepEqual([recording.by, recording.reason, date], [t.staff.user.displayName, values.note, values.date]);
  assert.deepEqual(await Promise.all(calls.map(statusOf)), ['paid', 'paid']);
  assert.deepEqual(
    (await receivedBy(owner)).map((payment) => payment.recording.reason),
    [null, null],
  );
  assert.deepEqual(refusalOf(await recordCheque(calls)), [409, 'already_paid']);
});

test("a receipt shows an owner only their own part of a cheque that also paid a neighbour's call", async () => {
  const { owner, call, buildingId } = await ownerWithCalls();
  await recordCheque([call, await issue(await t.createLot({ buildingId }))]);
  const receipt = await owner.ok.get(`/payments/${(await read(call)).paymentId}`);
  assert.deepEqual([receipt.lines.length, receipt.totalCents], [1, 45_000]);
});

test('a refused cheque leaves the card sheet working', async () => {
  const { owner, call } = await ownerWithCalls();
  const elsewhere = await issue(await t.createLot());
  const started = await owner.ok.post(`/calls/${call.id}/pay`);
  assert.deepEqual((await recordCheque([call], { date: dayFromNow(1) })).body.fields, { date: 'date_in_future' });
  assert.deepEqual(refusalOf(await recordCheque([call, elsewhere])), [400, 'several_buildings']);
  stripe.faults.fail(429);
  assert.deepEqual(refusalOf(await recordCheque([call])), [503, 'card_service_unavailable']);
  assert.equal((await enterCard(started)).status, 'succeeded');
});

test('a cheque recorded while the card sheet is open cancels the intent, and frees its other calls', async () => {
  const { owner, call, calls } = await ownerWithCalls([45_000, 1250]);
  const started = await owner.ok.post(`/calls/${call.id}/pay`, { callIds: [calls[1].id] });
  assert.equal((await recordCheque([call])).status, 201);
  assert.equal((await enterCard(started)).status, 'canceled');
  assert.deepEqual(await Promise.all(calls.map(statusOf)), ['paid', 'open']);
  assert.deepEqual(
    (await receivedBy(owner)).map((payment) => payment.method),
    ['cheque'],
  );
});

test('a cheque is refused when the card goes through between the look at the intent and its cancellation', async (context) => {
  const { owner, call } = await ownerWithCalls();
  const started = await owner.ok.post(`/calls/${call.id}/pay`);
  const { cancelIntent } = t.portal.stripe;
  stripe.webhooks.drop();
  context.mock.method(t.portal.stripe, 'cancelIntent', (id, accountId) => {
    stripe.confirm(started.clientSecret);
    return cancelIntent(id, accountId);
  });
  assert.deepEqual(refusalOf(await recordCheque([call])), [409, 'already_paid']);
  assert.deepEqual(
    (await receivedBy(owner)).map((payment) => payment.method),
    ['card'],
  );
});

test('reversing makes the calls due again, all of them or one, and only once', async () => {
  const { owner, calls } = await ownerWithCalls([45_000, 1250]);
  const late = await issue(owner.lot, { dueDate: dayFromNow(-10) });
  const { lines } = (await recordCheque([...calls, late])).body;
  const reverse = (call, json) =>
    t.staff.post(`/payments/${lines.find((line) => line.callId === call.id).id}/reverse`, json);
  assert.deepEqual((await reverse(late, { reason: ' ' })).body.fields, { reason: 'required' });

  const { payment } = (await reverse(late, { reason: 'Mal imputé', isThisCallOnly: true })).body;
  assert.deepEqual(
    [payment.status, payment.reversal.by, payment.reversal.reason],
    ['reversed', t.staff.user.displayName, 'Mal imputé'],
  );
  assert.deepEqual(refusalOf(await reverse(late, { reason: 'Encore' })), [409, 'not_reversible']);
  assert.deepEqual(await Promise.all([...calls, late].map(statusOf)), ['paid', 'paid', 'overdue']);

  await reverse(calls[0], { reason: 'Chèque sans provision' });
  assert.deepEqual(await Promise.all(calls.map(statusOf)), ['open', 'open']);
  await enterCard(await owner.ok.post(`/calls/${late.id}/pay`));
  assert.equal(await statusOf(late), 'paid');
});

test('a withdrawn call keeps who and why, leaves the balance, and cannot be paid', async () => {
  const { owner, call } = await ownerWithCalls();
  await owner.ok.post(`/calls/${call.id}/pay`);
  const { status, withdrawal } = await t.staff.ok.post(`/calls/${call.id}/withdraw`, { reason: 'Doublon' });
  assert.deepEqual([status, withdrawal.by, withdrawal.reason], ['cancelled', t.staff.user.displayName, 'Doublon']);
  assert.equal(intentsOf(call)[0].status, 'canceled');
  assert.deepEqual((await owner.ok.get('/balances')).items, []);
  assert.deepEqual(refusalOf(await owner.post(`/calls/${call.id}/pay`)), [409, 'call_withdrawn']);
});

test('withdrawing a batch spares its paid calls, even one whose webhook has not come', async () => {
  const owner = await t.createOwner();
  const { buildingId } = owner.lot;
  const batchId = await issueBatch([owner.lot, await t.createLot({ buildingId }), await t.createLot({ buildingId })]);
  const [call] = (await owner.ok.get('/calls')).items;
  stripe.webhooks.drop();
  await enterCard(await owner.ok.post(`/calls/${call.id}/pay`));

  const withdraw = () => t.staff.post(`/call-batches/${batchId}/withdraw`, { reason: 'Mauvais montant' });
  assert.deepEqual((await withdraw()).body, { withdrawnCount: 2, paidCount: 1, freedCents: 0 });
  assert.equal(await statusOf(call), 'paid');
  assert.deepEqual(refusalOf(await withdraw()), [409, 'nothing_to_withdraw']);
});

test("a cheque that bounces in April stays in March's export and is taken out in April's", async () => {
  const { calls, buildingId } = await ownerWithCalls([123_456, 5]);
  const bounced = (await recordCheque([calls[0]], { date: '2027-03-15', reference: '0012345' })).body.payment;
  await recordCheque([calls[1]], { date: '2027-03-16', method: 'transfer', note: '=1+1' });
  t.clock.set('2027-03-31T22:00:01Z');
  await t.staff.ok.post(`/payments/${bounced.id}/reverse`, { reason: 'Sans provision' });

  async function period(from, to) {
    const query = new URLSearchParams({ from, to, buildingId });
    const rows = parse(await t.staff.ok.get(`/staff/payments/export?${query}`), {
      bom: true,
      delimiter: ';',
      columns: true,
    });
    const columns = ['Date', 'Référence du paiement', 'Encaissé (€)', 'Annulé (€)', 'Note ou motif'];
    return {
      ...(await t.staff.ok.get(`/staff/payments/totals?${query}`)),
      rows: rows.map((row) => columns.map((name) => row[name])),
    };
  }
  assert.deepEqual(await period('2027-03-01', '2027-03-31'), {
    receivedCents: 123_461,
    reversedCents: 0,
    refundedCents: 0,
    rows: [
      ['15/03/2027', 'Réf. 0012345', '1234,56', '', ''],
      ['16/03/2027', '', '0,05', '', "'=1+1"],
    ],
  });
  assert.deepEqual(await period('2027-04-01', '2027-04-30'), {
    receivedCents: 0,
    reversedCents: 123_456,
    refundedCents: 0,
    rows: [['01/04/2027', 'Réf. 0012345', '', '1234,56', 'Sans provision']],
  });
  const backwards = await t.staff.get('/staff/payments/totals?from=2027-04-02&to=2027-04-01');
  assert.deepEqual(backwards.body.fields, { to: 'period_ends_before_start' });
});
