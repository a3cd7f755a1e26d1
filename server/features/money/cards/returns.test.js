import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { assertBooksAgree } from '#test/support/books.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { stripe } = t.standIns;
const { issue, dayFromNow, statusOf, enterCard, flagsOf, calmStripe } = moneySteps(t);
after(() => t.stop());
afterEach(() => calmStripe().then(() => assertBooksAgree(t.db)));

/** One card payment of 450 € for an older call of 300 € and a later one of 150 €. */
async function pay() {
  const owner = await t.createOwner();
  const calls = [
    await issue(owner.lot, { amountCents: 30_000, dueDate: dayFromNow(-9) }),
    await issue(owner.lot, { amountCents: 15_000, dueDate: dayFromNow(-1) }),
  ];
  const started = await owner.ok.post(`/calls/${calls[0].id}/pay`, { callIds: [calls[1].id] });
  const { id } = await enterCard(started);
  const entries = async () => (await owner.ok.get(`/owner-accounts/${owner.lot.ownerAccountId}/entries`)).items;
  return {
    owner,
    id,
    paymentId: started.paymentId,
    entries,
    async state() {
      await stripe.webhooks.settled();
      return [(await entries())[0].balanceCents, ...(await Promise.all(calls.map(statusOf)))];
    },
    flags: async () => (await flagsOf(id)).map(({ kind, isRecorded }) => [kind, isRecorded]).sort(),
  };
}

test('partial refunds reopen the last call first, and a failed one is received again', async () => {
  const { owner, id, state, entries, flags } = await pay();
  const first = stripe.refund(id, 10_000);
  assert.deepEqual(await state(), [10_000, 'paid', 'overdue']);
  assert.equal((await owner.ok.get('/home')).dueNowCents, 10_000);
  assert.equal((await entries())[0].label, 'Remboursement sur la carte');
  const second = stripe.refund(id, 6000);
  assert.deepEqual(await state(), [16_000, 'overdue', 'overdue']);

  stripe.failRefund(first);
  assert.equal((await state())[0], 6000);
  stripe.failRefund(second);
  assert.deepEqual(await state(), [0, 'paid', 'paid']);
  const titles = (await owner.ok.get('/notifications')).items.map(({ title }) => title);
  assert.equal(titles.filter((title) => title === 'Paiement rétabli').length, 2);

  // Stripe's running total is now lower than the one that staff have dealt with.
  for (const flag of await flagsOf(id)) await t.staff.ok.post(`/staff/payment-flags/${flag.id}/close`);
  stripe.refund(id, 500);
  assert.deepEqual([(await state())[0], await flags()], [500, [['refund', true]]]);
});

test('events that come backwards, twice, and before the payment’s own, end at Stripe’s figure', async () => {
  stripe.webhooks.drop(1);
  const { id, state, entries } = await pay();
  stripe.webhooks.hold();
  stripe.failRefund(stripe.refund(id, 40_000));
  stripe.refund(id, 5000);
  await stripe.webhooks.reorder();
  await state();
  const told = await t.staff.ok.get('/notifications');
  for (const event of stripe.webhooks.sent) await stripe.webhooks.resend(event);
  assert.deepEqual(await t.staff.ok.get('/notifications'), told);
  assert.deepEqual(await state(), [5000, 'paid', 'overdue']);
  assert.deepEqual(
    (await entries()).map(({ amountCents }) => amountCents),
    [5000, -45_000, 15_000, 30_000],
  );
});

test('a reading of Stripe that is overtaken by a failure does not take the money again', async (context) => {
  const { id, state } = await pay();
  const refund = stripe.refund(id, 10_000);
  await state();
  const stale = await t.portal.stripe.findReturns(id, stripe.accountOf({ object: 'payment_intent', id }));
  stripe.failRefund(refund);
  await state();
  context.mock.method(t.portal.stripe, 'findReturns', async () => stale);
  await stripe.webhooks.resend(stripe.webhooks.sent.findLast(({ type }) => type === 'charge.refunded'));
  assert.deepEqual(await state(), [0, 'paid', 'paid']);
});

test('a dispute counts once it is lost, until it is won after all', async () => {
  const { id, state, flags } = await pay();
  const dispute = stripe.dispute(id);
  assert.deepEqual(await state(), [0, 'paid', 'paid']);
  stripe.closeDispute(dispute, 'lost');
  assert.deepEqual(await state(), [45_000, 'overdue', 'overdue']);
  stripe.closeDispute(dispute, 'won');
  assert.deepEqual(await state(), [0, 'paid', 'paid']);
  assert.deepEqual(await flags(), [
    ['dispute', false],
    ['dispute_lost', true],
    ['dispute_won', true],
  ]);
});

test('a payment that staff had reversed is not taken back twice, nor restored behind their back', async () => {
  const { id, paymentId, state, flags } = await pay();
  await t.staff.ok.post(`/payments/${paymentId}/reverse`, { reason: 'Remboursé' });
  const refund = stripe.refund(id);
  assert.deepEqual([(await state())[0], await flags()], [45_000, [['refund', true]]]);
  stripe.failRefund(refund);
  assert.deepEqual([(await state())[0], await flags()], [45_000, [['refund_failed', false]]]);
});

test('if Stripe will not list refunds, staff are told that it is not recorded, until it does', async () => {
  const { id, state, flags } = await pay();
  stripe.faults.fail(403, { times: 100, path: /refunds/ });
  stripe.refund(id);
  while ((await flags()).length === 0) await setTimeout(10);
  assert.deepEqual(await flags(), [['refund', false]]);
  stripe.faults.clear();
  assert.deepEqual([(await state())[0], await flags()], [45_000, [['refund', true]]]);
});
