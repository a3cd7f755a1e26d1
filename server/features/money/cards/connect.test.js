import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import Stripe from 'stripe';
import { checkCards } from '#server/cli/checkCards.js';
import { listCardPayees } from '#server/features/buildings/cardAccounts.js';
import { createStripe } from '#server/gateways/stripe.js';
import { assertBooksAgree, compareWithStripe } from '#test/support/books.js';
import { buildingFields } from '#test/support/copro.js';
import { startFromFirstRelease } from '#test/support/firstRelease.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';
import { sweepCards } from './sweep.js';

const t = await startTestPortal();
const { stripe } = t.standIns;
const { ownerWithCalls, enterCard, read, statusOf, flagsOf, calmStripe } = moneySteps(t);
after(() => t.stop());
afterEach(() => calmStripe().then(() => assertBooksAgree(t.db)));

const connected = () => ({ cardPayee: 'connected', stripeAccountId: `acct_1Demo${randomUUID().slice(0, 8)}` });
const OWN = { cardPayee: 'firm', stripeAccountId: null };
const save = (values) => t.staff.post('/buildings', buildingFields(values));
const alertsOf = async () => (await t.staff.ok.get('/staff/home')).cardAlerts.map(({ kind, count }) => [kind, count]);
const doctor = () => checkCards(t.portal.settings.stripe, listCardPayees(t.db));

async function sweep(minutes = 16) {
  t.clock.advance(minutes * 60_000);
  await sweepCards(t.portal);
}

async function startPayment(payee = connected()) {
  const made = await ownerWithCalls([45_000], payee);
  return { ...made, ...payee, started: await made.owner.ok.post(`/calls/${made.call.id}/pay`) };
}

function post(event, secret) {
  const payload = JSON.stringify(event);
  const headers = { 'stripe-signature': Stripe.webhooks.generateTestHeaderString({ payload, secret }) };
  return t.nobody.request('POST', '/webhooks/stripe', { body: payload, headers });
}

test('one building gets the portal’s own account, and those that shared it before are alerted', async () => {
  const other = await t.createBuilding(connected());
  const replies = await Promise.all([save(OWN), save(OWN), t.staff.patch(`/buildings/${other.id}`, OWN)]);
  assert.deepEqual(
    replies.filter(({ status }) => status >= 400).map(({ body }) => body.fields),
    [{ cardPayee: 'stripe_account_taken' }, { cardPayee: 'stripe_account_taken' }],
  );
  assert.deepEqual(await alertsOf(), []);
  await doctor();

  const { id } = await t.createBuilding(OWN);
  assert.deepEqual(await alertsOf(), [['shared', 2]]);
  await assert.rejects(doctor(), /2 buildings share .*article 18/);
  assert.equal((await t.staff.ok.patch(`/buildings/${id}`, { name: 'Les Pins' })).cardAlert, 'shared');
  await t.staff.ok.patch(`/buildings/${id}`, connected());
  assert.deepEqual(await alertsOf(), []);
});

test('a connected account is checked when it is saved, and only then', async () => {
  const [pending, working] = [connected(), connected()];
  stripe.setAccount(pending.stripeAccountId, 'pending');
  for (const [stripeAccountId, code] of [
    ['acct_1Dmeo', 'stripe_account_unknown'],
    [pending.stripeAccountId, 'stripe_account_inactive'],
    ['acct_1Platform', 'stripe_account_own'],
  ]) {
    assert.deepEqual((await save({ ...working, stripeAccountId })).body.fields, { stripeAccountId: code });
  }
  const { id } = (await save(working)).body;
  stripe.faults.fail(403, { times: 1, path: /accounts/ });
  assert.deepEqual((await save(connected())).body.fields, { stripeAccountId: 'stripe_key_refused' });
  stripe.faults.fail(429);
  assert.equal((await t.staff.patch(`/buildings/${id}`, connected())).body.code, 'card_service_unavailable');
  await t.staff.ok.patch(`/buildings/${id}`, { ...working, name: 'Les Ifs' });
});

test('an attempt stays with the account that it began on, for a cancellation, a refund and a dispute', async () => {
  const [paid, closed] = [await startPayment(), await startPayment()];
  for (const { buildingId } of [paid, closed]) await t.staff.ok.patch(`/buildings/${buildingId}`, connected());
  assert.equal(paid.started.stripeAccountId, paid.stripeAccountId);

  await closed.owner.ok.post(`/calls/${closed.call.id}/release`);
  assert.equal(stripe.confirm(closed.started.clientSecret).status, 'canceled');

  const intent = await enterCard(paid.started);
  assert.deepEqual([stripe.accountOf(intent), await statusOf(paid.call)], [paid.stripeAccountId, 'paid']);
  stripe.refund(intent.id, 5000);
  stripe.closeDispute(stripe.dispute(intent.id), 'lost');
  await stripe.webhooks.settled();
  assert.deepEqual([await statusOf(paid.call), await compareWithStripe(t.db, stripe)], ['open', []]);
});

test('an event counts only with its endpoint’s secret, the key’s mode and the attempt’s account', async () => {
  const [{ call, started }, other] = [await startPayment(), await startPayment()];
  const { STRIPE_WEBHOOK_SECRET: platform, STRIPE_CONNECT_WEBHOOK_SECRET: connect } = stripe.env;
  stripe.webhooks.drop();
  await enterCard(started);
  const event = stripe.webhooks.sent.at(-1);
  for (const [changes, secret, status] of [
    [{}, platform, 400],
    [{ account: undefined }, connect, 400],
    [{ account: undefined }, platform, 200],
    [{ account: other.stripeAccountId }, connect, 200],
    [{ livemode: true }, connect, 200],
  ]) {
    assert.equal((await post({ ...event, ...changes }, secret)).status, status);
    assert.equal(await statusOf(call), 'processing');
  }
  await post(event, connect);
  assert.equal(await statusOf(call), 'paid');
});

test('without the Connect secret, the sweep records payments and refunds, and staff are told', async (context) => {
  const { settings, stripe: gateway } = t.portal;
  const before = settings.stripe;
  context.after(() => Object.assign(t.portal, { stripe: gateway }) && (settings.stripe = before));
  settings.stripe = { ...before, connectWebhookSecret: null };
  t.portal.stripe = createStripe(settings.stripe);

  const { call, started } = await startPayment();
  stripe.webhooks.drop();
  const { id } = await enterCard(started);
  assert.equal((await post(stripe.webhooks.sent.at(-1), before.connectWebhookSecret)).status, 400);
  await sweep(1);
  assert.equal(await statusOf(call), 'paid');
  stripe.refund(id);
  await sweep();
  assert.equal(await statusOf(call), 'open');
  assert.equal((await alertsOf())[0][0], 'noSecret');
  await assert.rejects(doctor(), /STRIPE_CONNECT_WEBHOOK_SECRET/);
});

test('an account that stops working is told to staff once, and owners are sent to a transfer', async () => {
  const payee = connected();
  const { owner, call, buildingId } = await ownerWithCalls([45_000], payee);
  const told = async () =>
    (await t.staff.ok.get('/notifications')).items.filter((one) => one.targetId === buildingId).map(({ kind }) => kind);

  stripe.webhooks.drop(1);
  stripe.setAccount(payee.stripeAccountId, 'disconnected');
  const { status, body } = await owner.post(`/calls/${call.id}/pay`);
  assert.deepEqual([status, body.code, await statusOf(call)], [409, 'transfer_only', 'open']);
  await sweep();
  assert.deepEqual([await told(), await alertsOf()], [['cardsStopped'], [['unknown', 1]]]);
  assert.equal((await owner.ok.get('/balances')).items[0].acceptsCards, false);
  await assert.rejects(doctor(), new RegExp(`${payee.stripeAccountId} does not exist`));

  stripe.setAccount(payee.stripeAccountId, 'active');
  await stripe.webhooks.settled();
  assert.deepEqual([(await read(call)).acceptsCards, await told()], [true, ['cardsResumed', 'cardsStopped']]);

  stripe.webhooks.drop(1);
  stripe.setAccount(payee.stripeAccountId, 'inactive');
  await sweep();
  assert.equal((await read(call)).acceptsCards, false);
  await t.staff.ok.patch(`/buildings/${buildingId}`, connected());
  assert.deepEqual([(await read(call)).acceptsCards, await alertsOf()], [true, []]);
});

test('the sweep finds lost refunds and disputes on every account, and reads none twice', async (context) => {
  const payments = [await startPayment(OWN), await startPayment()];
  const intents = [await enterCard(payments[0].started), await enterCard(payments[1].started)];
  await t.staff.ok.patch(`/buildings/${payments[1].buildingId}`, { cardPayee: 'none' });
  stripe.webhooks.drop();
  const refunds = intents.map(({ id }) => stripe.refund(id, 10_000));
  stripe.faults.fail(429, { path: /refunds/ });
  await assert.rejects(sweep(), { code: 'card_service_unavailable' });
  stripe.faults.clear();
  await sweep();
  assert.deepEqual(await compareWithStripe(t.db, stripe), []);

  refunds.forEach(stripe.failRefund);
  const disputes = intents.map(({ id }) => stripe.dispute(id));
  await sweep();
  assert.deepEqual(await Promise.all(payments.map(({ call }) => statusOf(call))), ['paid', 'paid']);
  assert.deepEqual((await flagsOf(intents[1].id)).map(({ kind }) => kind).sort(), ['dispute', 'refund_failed']);

  const reads = context.mock.method(t.portal.stripe, 'findReturns');
  await sweep();
  assert.equal(reads.mock.callCount(), 0);

  // The server was off for longer than Stripe lists events.
  disputes.forEach((dispute) => stripe.closeDispute(dispute, 'lost'));
  stripe.forgetEvents();
  await sweep(40 * 24 * 60);
  assert.deepEqual(await compareWithStripe(t.db, stripe), []);
});

test('destination charges that 1.0.0 left open are paid, refunded or cancelled on the platform', async (context) => {
  const payee = connected();
  const old = await startFromFirstRelease(context, async ({ db, buildingId, user, holding, call, insert }) => {
    await db.updateTable('buildings').set(payee).where('id', '=', buildingId).execute();
    const payer = await user('payer@example.com');
    const lot = await holding('Martin', [payer]);
    const [createdAt, amountCents] = [new Date(), 45_000];
    const open = async () => {
      const attempt = { id: randomUUID(), userId: payer.id, amountCents, createdAt };
      await insert('cardAttempts', { ...attempt, checkedAt: createdAt });
      const { id } = await call(lot, { amountCents, status: 'processing', attemptId: attempt.id });
      const part = { groupId: attempt.id, callId: id, holdingId: lot.holdingId, buildingId, date: '2026-10-05' };
      await insert('payments', { ...attempt, ...part, method: 'card', status: 'pending' });
      return { id, attemptId: attempt.id };
    };
    return [await open(), await open()];
  });
  const standIn = old.standIns.stripe;
  const steps = moneySteps(old);
  // The stand-in starts with the portal, so it is given 1.0.0's requests only now.
  const { hostname: host, port } = new URL(standIn.url);
  const client = new Stripe(standIn.env.STRIPE_SECRET_KEY, { host, port, protocol: 'http' });
  const intents = [];
  for (const { attemptId } of old.written) {
    const intent = await client.paymentIntents.create({
      ...{ amount: 45_000, currency: 'eur', metadata: { coproAttemptId: attemptId } },
      ...{ on_behalf_of: payee.stripeAccountId, transfer_data: { destination: payee.stripeAccountId } },
    });
    await old.db.updateTable('cardAttempts').set({ intentId: intent.id }).where('id', '=', attemptId).execute();
    intents.push(intent);
  }

  await steps.enterCard({ clientSecret: intents[0].client_secret });
  await steps.sweepAfter(31);
  assert.deepEqual(await Promise.all(old.written.map(steps.statusOf)), ['paid', 'overdue']);
  assert.equal(standIn.confirm(intents[1].client_secret).status, 'canceled');
  standIn.refund(intents[0].id);
  await standIn.webhooks.settled();
  assert.equal(await steps.statusOf(old.written[0]), 'overdue');
  await assertBooksAgree(old.db);
});
