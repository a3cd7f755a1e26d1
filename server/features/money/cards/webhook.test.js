import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import Stripe from 'stripe';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { dumpTables } from '#test/support/tables.js';

const t = await startTestPortal();
const { stripe } = t.standIns;
const { ownerWithCalls, enterCard, read, statusOf, intentsOf, sweepAfter, flagsOf, recordCheque, calmStripe } =
  moneySteps(t);
after(() => t.stop());
afterEach(calmStripe);

async function startPayment() {
  const { owner, call } = await ownerWithCalls([45_000], { cardPayee: 'firm' });
  return { owner, call, started: await owner.ok.post(`/calls/${call.id}/pay`) };
}

const successOf = (intent, changes) => ({
  type: 'payment_intent.succeeded',
  livemode: false,
  data: { object: { ...intent, status: 'succeeded', amount_received: intent.amount, ...changes } },
});

function post(event, { secret = stripe.env.STRIPE_WEBHOOK_SECRET, timestamp, alter = (text) => text } = {}) {
  const payload = JSON.stringify(event);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
  const headers = { 'content-type': 'application/json', 'stripe-signature': signature };
  return t.nobody.request('POST', '/webhooks/stripe', { body: alter(payload), headers });
}

const summaryOf = async (intentId) => (await flagsOf(intentId)).map((flag) => [flag.kind, flag.amountCents]);

test('a forged, altered, stale or unsigned event changes nothing', async () => {
  const { call } = await startPayment();
  const event = successOf(intentsOf(call)[0]);
  const replies = [
    await post(event, { secret: 'whsec_guessed' }),
    await post(event, { alter: (text) => `${text} ` }),
    await post(event, { timestamp: Math.floor(Date.now() / 1000) - 600 }),
    await t.nobody.post('/webhooks/stripe', event),
    await t.nobody.post('/webhooks/stripe'),
  ];
  assert.deepEqual(
    replies.map((reply) => reply.status),
    [400, 400, 400, 400, 400],
  );
  assert.equal(await statusOf(call), 'processing');
});

test('the sweep makes up for a lost success and a lost decline', async () => {
  const [paid, declined] = [await startPayment(), await startPayment()];
  stripe.webhooks.drop();
  await enterCard(paid.started);
  await enterCard(declined.started, TEST_CARDS.insufficientFunds);
  assert.equal(await statusOf(paid.call), 'processing');

  t.clock.advance(60_000);
  await t.portal.jobs.enqueue(t.db, 'payments.sweep', {});
  await t.drain();
  assert.equal(await statusOf(paid.call), 'paid');
  await sweepAfter(30);
  assert.equal((await declined.owner.ok.get(`/calls/${declined.call.id}`)).decline.code, 'insufficient_funds');
});

test('declines heard in the wrong order leave the last reason, and none undoes a success', async () => {
  const { owner, call, started } = await startPayment();
  stripe.webhooks.hold();
  await enterCard(started, TEST_CARDS.declined);
  await enterCard(started, TEST_CARDS.insufficientFunds);
  await stripe.webhooks.reorder();
  assert.equal((await owner.ok.get(`/calls/${call.id}`)).decline.code, 'insufficient_funds');

  stripe.webhooks.hold();
  await enterCard(started, TEST_CARDS.declined);
  await enterCard(started);
  await stripe.webhooks.reorder();
  assert.equal(await statusOf(call), 'paid');
});

test("an earlier attempt's late decline leaves the current attempt alone", async () => {
  const { owner, call, started } = await startPayment();
  stripe.webhooks.hold();
  await enterCard(started, TEST_CARDS.declined);
  await owner.ok.post(`/calls/${call.id}/release`);
  await owner.ok.post(`/calls/${call.id}/pay`);
  await stripe.webhooks.release();
  assert.equal(await statusOf(call), 'processing');
});

test('every event heard again changes nothing, even after a reversal', async () => {
  const { started } = await startPayment();
  await enterCard(started, TEST_CARDS.declined);
  const intent = await enterCard(started);
  await t.staff.ok.post(`/payments/${started.paymentId}/reverse`, { reason: 'Remboursé' });
  stripe.refund(intent.id);
  await stripe.webhooks.settled();
  await t.staff.ok.post(`/staff/payment-flags/${(await flagsOf(intent.id))[0].id}/close`);

  const before = await dumpTables(t.db);
  for (const event of stripe.webhooks.sent.toReversed()) await stripe.webhooks.resend(event);
  assert.deepEqual(await dumpTables(t.db), before);
});

test('refunds and disputes are flagged to staff, once each', async () => {
  const { call, started } = await startPayment();
  const intent = await enterCard(started);
  stripe.webhooks.hold();
  stripe.refund(intent.id, 10_000);
  const refund = stripe.refund(intent.id, 5000);
  await stripe.webhooks.reorder();
  assert.deepEqual(await summaryOf(intent.id), [['refund', 15_000]]);

  stripe.failRefund(refund);
  stripe.closeDispute(stripe.dispute(intent.id), 'lost');
  await stripe.webhooks.settled();
  assert.deepEqual((await summaryOf(intent.id)).sort(), [
    ['dispute', 45_000],
    ['dispute_lost', 45_000],
    ['refund', 10_000],
    ['refund_failed', 5000],
  ]);
  assert.equal(await statusOf(call), 'open');
  const { lines } = await t.staff.ok.get(`/payments/${started.paymentId}`);
  const notices = (await t.staff.ok.get('/notifications')).items.filter(({ targetId }) =>
    lines.some(({ id }) => id === targetId),
  );
  assert.equal(notices.length, 4);
});

test('money for a call already settled is recorded and flagged, and pays it if the cheque bounces', async (context) => {
  const { owner, call, started } = await startPayment();
  // As with the key of another Stripe account, which cannot cancel the intent.
  context.mock.method(t.portal.stripe, 'findIntent', async () => null, { times: 1 });
  const cheque = (await recordCheque([call])).body.payment;
  const intent = await enterCard(started);

  assert.deepEqual((await summaryOf(intent.id)).sort(), [
    ['surplus', 45_000],
    ['unverified', 45_000],
  ]);
  assert.equal((await owner.ok.get(`/payments/${started.paymentId}`)).payment.isSurplus, true);
  assert.equal((await read(call)).paymentId, cheque.id);

  await t.staff.ok.post(`/payments/${cheque.id}/reverse`, { reason: 'Chèque sans provision' });
  const { status, paymentId } = await read(call);
  assert.deepEqual([status, paymentId], ['paid', started.paymentId]);
});

test('a success for another amount, or for an attempt that the database has lost, is flagged and pays nothing', async () => {
  const { call } = await startPayment();
  const [intent] = intentsOf(call);
  await post(successOf(intent, { amount_received: 100 }));
  assert.deepEqual([await statusOf(call), await summaryOf(intent.id)], ['open', [['unmatched', 100]]]);

  await post(successOf(intent, { id: 'pi_lost' }));
  assert.deepEqual(await summaryOf('pi_lost'), [['unmatched', 45_000]]);
});

test('payments that other software takes on the same Stripe account are ignored', async () => {
  const reply = await post(successOf({ id: 'pi_shop', amount: 900, currency: 'eur', metadata: {} }));
  assert.deepEqual([reply.status, await summaryOf('pi_shop')], [200, []]);
});

test('a thin event is named as such if it is well signed, and as forged if not', async () => {
  const thin = { id: 'evt_1', object: 'v2.core.event', type: 'v1.payment_intent.succeeded' };
  const replies = [await post(thin), await post(thin, { secret: 'whsec_guessed' })];
  assert.deepEqual(
    replies.map(({ status, body }) => [status, body.code]),
    [
      [400, 'thin_event'],
      [400, 'invalid_signature'],
    ],
  );
});
