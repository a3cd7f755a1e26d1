import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { totalOf } from '#domain/accounting/calls.js';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { issue, issueBatch, dayFromNow, statusOf } = moneySteps(t);
after(() => t.stop());
afterEach(() => assertBooksAgree(t.db));

const pathOf = (lot, action = '') => `/owner-accounts/${lot.ownerAccountId}${action}`;
const receive = (lot, amountCents, more) =>
  t.staff.ok.post(pathOf(lot, '/receipts'), { amountCents, method: 'cheque', ...more });
const refund = (lot, amountCents) =>
  t.staff.ok.post(pathOf(lot, '/refunds'), { amountCents, method: 'transfer', reason: 'Trop-perçu' });
const reason = { reason: 'Erreur' };

async function journalOf({ buildingId }) {
  const query = new URLSearchParams({ from: dayFromNow(-9), to: dayFromNow(0), buildingId });
  const file = await t.staff.ok.get(`/staff/payments/export?${query}`);
  return {
    items: (await t.staff.ok.get(`/staff/journal?${query}`)).items.reverse(),
    totals: await t.staff.ok.get(`/staff/payments/totals?${query}`),
    rows: parse(file, { bom: true, delimiter: ';', columns: true }),
  };
}

test('the journal, its totals and its file have one row for each movement of money, and none for credit', async () => {
  const lot = await t.createLot();
  await t.staff.ok.patch(pathOf(lot), { code: 'C0042' });
  const calls = [await issue(lot, { amountCents: 100, label: 'Eau' }), await issue(lot, { amountCents: 200 })];
  await t.staff.ok.post(pathOf(lot, '/credit-notes'), { amountCents: 50, reason: 'Geste' });
  const { payment } = await receive(lot, 1000, { reference: '007' });
  const mistake = await refund(lot, 300);
  await t.staff.ok.post(`/refunds/${mistake.id}/reverse`, reason);
  await refund(lot, 400);
  await t.staff.ok.post(`/payments/${payment.id}/reverse`, reason);

  const { items, totals, rows } = await journalOf(lot);
  assert.deepEqual(
    items.map(({ kind, amountCents, isReversed }) => [kind, amountCents, isReversed]),
    [
      ['receipt', 1000, true],
      ['refund', -300, true],
      ['refundReversal', 300, false],
      ['refund', -400, false],
      ['reversal', -1000, false],
    ],
  );
  assert.deepEqual(totals, { receivedCents: 1000, reversedCents: 1000, refundedCents: 400 });
  const amounts = ['Encaissé (€)', 'Annulé (€)', 'Remboursé (€)', 'Remboursement annulé (€)'];
  assert.deepEqual(
    rows.map((row) => [row['Code copropriétaire'], row['Saisi par'], amounts.map((name) => row[name]).join('|')]),
    ['10,00|||', '||3,00|', '|||3,00', '||4,00|', '|10,00||'].map((cells) => [
      'C0042',
      t.staff.user.displayName,
      cells,
    ]),
  );
  assert.deepEqual(rows[0]['Référence de l’appel'].split(', ').sort(), calls.map((call) => call.reference).sort());
  assert.equal((await t.staff.ok.get(pathOf(lot))).balanceCents, totalOf(calls) - 50 + 400);
});

test('a refund that is taken back is credit again, once, even after its cheque has bounced', async () => {
  const lot = await t.createLot();
  await receive(lot, 300);
  const cheque = await receive(lot, 700);
  const { id } = await refund(lot, 1000);
  await t.staff.ok.post(`/payments/${cheque.payment.id}/reverse`, reason);
  const entry = await t.staff.ok.post(`/refunds/${id}/reverse`, reason);
  assert.deepEqual([entry.label, entry.balanceCents], ['Remboursement annulé : Trop-perçu', -300]);
  const { dueNowCents, creditCents } = await t.staff.ok.get(pathOf(lot));
  assert.deepEqual([dueNowCents, creditCents], [0, 300]);
  assert.equal((await t.staff.post(`/refunds/${id}/reverse`, reason)).body.code, 'refund_reversed');
});

test('a reversal’s preview names what other credit would not settle again, and changes nothing', async () => {
  const owner = await t.createOwner();
  const calls = [await issue(owner.lot, { amountCents: 100 }), await issue(owner.lot, { amountCents: 900 })];
  const { payment } = await receive(owner.lot, 1000);
  await receive(owner.lot, 150);
  const told = await owner.ok.get('/notifications');
  const { reopened } = await t.staff.ok.post(`/payments/${payment.id}/reverse/preview`, {});
  assert.deepEqual(
    reopened.map(({ id }) => id),
    [calls[1].id],
  );
  assert.deepEqual([await statusOf(calls[1]), await owner.ok.get('/notifications')], ['paid', told]);
});

test('of two colleagues who enter the same thing at the same time, one is refused with the new balance', async () => {
  const lot = await t.createLot();
  const call = await issue(lot, { amountCents: 500 });
  const json = { amountCents: 500, method: 'cheque', callIds: [call.id], seen: { balanceCents: 500 } };
  const ids = [randomUUID(), randomUUID()];
  const send = (id) => t.staff.post(pathOf(lot, '/receipts'), { ...json, id });
  const replies = await Promise.all(ids.map(send));
  const refused = replies.findIndex(({ status }) => status === 409);
  assert.deepEqual(
    [replies[refused].body.code, replies[refused].body.current],
    ['account_changed', { balanceCents: 0 }],
  );
  assert.equal((await send(ids[1 - refused])).status, 201, 'a lost reply is no conflict');
  for (const action of ['/credit-notes', '/fees', '/refunds']) {
    assert.equal((await t.staff.post(pathOf(lot, action), { ...json, ...reason })).body.code, 'account_changed');
  }
});

test('a batch counts as covered the credit that no older call is waiting for', async () => {
  const first = await t.createLot();
  const { buildingId } = first;
  const [second, third] = [await t.createLot({ buildingId }), await t.createLot({ buildingId })];
  await issue(second, { amountCents: 5000, dueDate: dayFromNow(-1) });
  const id = await issueBatch([first, second, third]);
  await receive(first, 3000);
  await receive(second, 4000);
  await t.staff.ok.post(pathOf(third, '/credit-notes'), { amountCents: 12_000, ...reason });
  const { paidCents, unpaidCents, coveredCents } = await t.staff.ok.get(`/call-batches/${id}`);
  assert.deepEqual([paidCents, unpaidCents, coveredCents], [10_000, 20_000, 3000]);
});
