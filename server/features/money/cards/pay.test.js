import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { APP_EDITION } from '#domain/users.js';
import { exportPersonalData } from '#server/features/money/personalData.js';
import { moneySteps } from '#test/support/money.js';
import { startTestPortal } from '#test/support/portal.js';

const t = await startTestPortal();
const { stripe } = t.standIns;
const { ownerWithCalls, issue, enterCard, read, statusOf, intentsOf, sweepAfter, dayFromNow, calmStripe } =
  moneySteps(t);
after(() => t.stop());
afterEach(calmStripe);

const pay = (owner, call, json) => owner.ok.post(`/calls/${call.id}/pay`, json);
const release = (owner, call, json) => owner.ok.post(`/calls/${call.id}/release`, json);
const refusalOf = ({ status, body }) => [status, body.code];
const history = async (owner) => (await owner.ok.get('/payments')).items;

test('a call is processing from Pay until Stripe reports success, then has a receipt', async () => {
  const { owner, call } = await ownerWithCalls();
  const started = await pay(owner, call);
  assert.equal(await statusOf(call), 'processing');
  const home = await owner.ok.get('/home');
  assert.deepEqual([home.balanceCents, home.processingCents], [0, 45_000]);
  assert.deepEqual(refusalOf(await owner.get(`/payments/${started.paymentId}/receipt`)), [409, 'no_receipt']);

  const intent = await enterCard(started);
  const paid = await owner.ok.get(`/calls/${call.id}`);
  assert.deepEqual([paid.status, paid.paymentRef, paid.paymentId], ['paid', intent.id, started.paymentId]);
  assert.ok(paid.paidAt);
  const [payment] = await history(owner);
  assert.deepEqual(
    [payment.status, payment.amountCents, payment.userId, payment.processorIntentId],
    ['succeeded', 45_000, owner.user.id, intent.id],
  );
  const pdf = await owner.ok.get(`/payments/${payment.id}/receipt`);
  assert.equal(pdf.subarray(0, 5).toString(), '%PDF-');
  assert.deepEqual(refusalOf(await owner.post(`/calls/${call.id}/pay`)), [409, 'already_paid']);
});

test('a tab opened before the upgrade is told to reload, where it could not pay or would leave out credit', async () => {
  const { owner, call } = await ownerWithCalls();
  const oldTab = { 'sec-fetch-site': 'same-origin' };
  const newTab = { ...oldTab, [APP_EDITION.header]: APP_EDITION.value };
  const readAs = (headers) =>
    Promise.all(['/home', '/balances'].map(async (path) => (await owner.request('GET', path, { headers })).status));
  const payAs = (headers) => owner.request('POST', `/calls/${call.id}/pay`, { json: {}, headers });
  assert.deepEqual(await readAs(oldTab), [200, 200]);
  assert.deepEqual(refusalOf(await payAs(oldTab)), [409, 'conflict']);
  assert.equal(await statusOf(call), 'open');

  await t.staff.ok.post(`/owner-accounts/${owner.lot.ownerAccountId}/receipts`, {
    amountCents: 5000,
    method: 'cheque',
  });
  assert.deepEqual(await readAs(oldTab), [409, 409]);
  for (const headers of [newTab, {}]) assert.deepEqual(await readAs(headers), [200, 200]);
  assert.equal((await payAs(newTab)).body.amountCents, 40_000);
  await release(owner, call);
});

for (const wasDeclined of [false, true]) {
  test(`twenty simultaneous Pays on ${wasDeclined ? 'a declined' : 'an open'} call make one intent`, async () => {
    const { owner, call } = await ownerWithCalls();
    if (wasDeclined) await enterCard(await pay(owner, call), TEST_CARDS.declined);

    const replies = await Promise.all(Array.from({ length: 20 }, () => owner.post(`/calls/${call.id}/pay`)));
    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, ...Array(19).fill(409)]);
    assert.deepEqual(
      intentsOf(call).map((intent) => intent.status),
      [...(wasDeclined ? ['canceled'] : []), 'requires_payment_method'],
    );
  });
}

test('after the sheet is closed the call can be paid at once, and the old sheet cannot charge', async () => {
  const { owner, call } = await ownerWithCalls();
  const first = await pay(owner, call);
  assert.equal((await release(owner, call)).status, 'open');
  assert.deepEqual(await history(owner), []);

  const second = await pay(owner, call);
  assert.equal((await release(owner, call, { paymentId: first.paymentId })).status, 'processing');
  assert.equal((await enterCard(first)).status, 'canceled');
  await enterCard(second);
  assert.equal(await statusOf(call), 'paid');
});

test('declined twice then accepted in the same sheet: paid, once', async () => {
  const { owner, call } = await ownerWithCalls();
  const started = await pay(owner, call);
  await enterCard(started, TEST_CARDS.declined);
  assert.deepEqual((await owner.ok.get(`/calls/${call.id}`)).decline, {
    code: 'generic_decline',
    message: 'Your card was declined.',
  });
  await enterCard(started, TEST_CARDS.insufficientFunds);
  const declined = await owner.ok.get(`/calls/${call.id}`);
  assert.deepEqual([declined.status, declined.decline.code], ['failed', 'insufficient_funds']);

  await enterCard(started);
  const paid = await read(call);
  assert.deepEqual([paid.status, paid.decline], ['paid', null]);
  assert.deepEqual(
    (await history(owner)).map((payment) => payment.status),
    ['succeeded'],
  );
});

test('closing the sheet learns a decline or a success that no webhook brought', async () => {
  const { owner, call } = await ownerWithCalls();
  stripe.webhooks.drop();
  await enterCard(await pay(owner, call), TEST_CARDS.insufficientFunds);
  const declined = await release(owner, call);
  assert.deepEqual([declined.status, declined.decline.code], ['failed', 'insufficient_funds']);

  await enterCard(await pay(owner, call));
  assert.equal((await release(owner, call)).status, 'paid');
});

test('Pay on a declined call whose intent has since succeeded charges nothing more', async () => {
  const { owner, call } = await ownerWithCalls();
  const started = await pay(owner, call);
  await enterCard(started, TEST_CARDS.declined);
  stripe.webhooks.drop();
  await enterCard(started);
  assert.deepEqual(refusalOf(await owner.post(`/calls/${call.id}/pay`)), [409, 'already_paid']);
  assert.equal(intentsOf(call).length, 1);
});

test('3-D Secure keeps the call processing until the bank answers', async () => {
  const { owner, call } = await ownerWithCalls();
  const started = await pay(owner, call);
  for (const [isApproved, status] of [
    [false, 'failed'],
    [true, 'paid'],
  ]) {
    await enterCard(started, TEST_CARDS.authenticates);
    assert.notEqual(await statusOf(call), status);
    stripe.authenticate(started.clientSecret, isApproved);
    await stripe.webhooks.settled();
    assert.equal(await statusOf(call), status);
  }
});

test('one payment settles several calls of a building, and goes to its connected account', async () => {
  const payee = { cardPayee: 'connected', stripeAccountId: 'acct_1DemoExample' };
  const { owner, calls, call } = await ownerWithCalls([45_000, 30, 1270], payee);
  const [balance] = (await owner.ok.get('/balances')).items;
  assert.deepEqual([balance.dueCents, balance.payableCents], [46_300, 46_300]);

  const started = await pay(owner, call, { callIds: balance.payableCallIds });
  const intent = await enterCard(started);
  assert.deepEqual(
    [intent.amount, stripe.accountOf(intent), intent.transfer_data],
    [46_300, 'acct_1DemoExample', null],
  );
  assert.deepEqual(await Promise.all(calls.map(statusOf)), ['paid', 'paid', 'paid']);
  const receipt = await owner.ok.get(`/payments/${started.paymentId}`);
  assert.deepEqual([receipt.payment.callId, receipt.lines.length, receipt.totalCents], [call.id, 3, 46_300]);
});

test('what cannot be paid by card is explained, and nothing reaches Stripe', async () => {
  const small = await ownerWithCalls([49]);
  const huge = await ownerWithCalls([99_999_999, 1]);
  const noCards = await ownerWithCalls([45_000], { cardPayee: 'none' });
  const owner = await t.createOwner({ lots: [await t.createLot(), await t.createLot()] });
  const [here, there] = await Promise.all(owner.lots.map((lot) => issue(lot)));
  const intentCount = stripe.intents().length;

  const attempt = async (payer, call, others = []) =>
    refusalOf(await payer.post(`/calls/${call.id}/pay`, { callIds: others.map(({ id }) => id) }));
  assert.deepEqual(await attempt(small.owner, small.call), [409, 'below_card_minimum']);
  assert.deepEqual(await attempt(huge.owner, huge.call, huge.calls), [409, 'above_card_maximum']);
  assert.deepEqual(await attempt(noCards.owner, noCards.call), [409, 'transfer_only']);
  assert.deepEqual(await attempt(owner, here, [there]), [400, 'several_buildings']);
  assert.deepEqual(await attempt(owner, here, [small.call]), [404, 'not_found']);
  assert.equal(stripe.intents().length, intentCount);
  assert.equal(await statusOf(here), 'open');
});

test('a joint owner can neither pay again nor end the payment under way', async () => {
  const { owner, call } = await ownerWithCalls();
  const spouse = await t.createOwner({ lots: owner.lots });
  await pay(owner, call);
  assert.equal((await spouse.ok.get(`/calls/${call.id}`)).canRelease, false);
  assert.deepEqual(refusalOf(await spouse.post(`/calls/${call.id}/pay`)), [409, 'already_processing']);
  assert.deepEqual(refusalOf(await spouse.post(`/calls/${call.id}/release`)), [409, 'paid_by_joint_owner']);
});

test('when no intent can be made the call goes back to overdue, and a lost answer makes no second intent', async () => {
  const owner = await t.createOwner();
  const call = await issue(owner.lot, { dueDate: dayFromNow(-3) });
  stripe.faults.fail(429);
  assert.deepEqual(refusalOf(await owner.post(`/calls/${call.id}/pay`)), [503, 'card_service_unavailable']);
  assert.equal(await statusOf(call), 'overdue');

  stripe.faults.clear();
  stripe.faults.loseReply({ times: 1 });
  await pay(owner, call);
  assert.equal(intentsOf(call).length, 1);
});

test('a call stays processing for as long as Stripe has not confirmed the cancellation', async () => {
  const { owner, call } = await ownerWithCalls();
  await pay(owner, call);
  stripe.faults.fail(429, { path: /cancel/ });
  assert.equal((await owner.post(`/calls/${call.id}/release`)).status, 503);
  await assert.rejects(sweepAfter(31));
  assert.equal(await statusOf(call), 'processing');

  stripe.faults.clear();
  await sweepAfter(1);
  assert.equal(await statusOf(call), 'open');
});

test('the sweep leaves an open sheet alone for 30 minutes', async () => {
  const { owner, call } = await ownerWithCalls();
  await pay(owner, call);
  await sweepAfter(29);
  assert.equal(await statusOf(call), 'processing');
  await sweepAfter(1);
  assert.deepEqual([await statusOf(call), intentsOf(call)[0].status], ['open', 'canceled']);
});

test('a Pay that stalls before it has its intent is swept, and never hands out the secret', async (context) => {
  const { owner, call } = await ownerWithCalls();
  const { createIntent } = t.portal.stripe;
  context.mock.method(t.portal.stripe, 'createIntent', async (order) => {
    await sweepAfter(1);
    return createIntent(order);
  });
  assert.deepEqual(refusalOf(await owner.post(`/calls/${call.id}/pay`)), [409, 'payment_interrupted']);
  assert.deepEqual([await statusOf(call), intentsOf(call)[0].status], ['open', 'canceled']);
});

test('once Stripe is no longer configured, owners pay by transfer and no call stays processing', async (context) => {
  const { owner, call } = await ownerWithCalls();
  await pay(owner, call);
  const gateway = t.portal.stripe;
  context.after(() => (t.portal.stripe = gateway));
  t.portal.stripe = null;

  await sweepAfter(30);
  const { status, acceptsCards, iban } = await read(call);
  assert.deepEqual([status, acceptsCards, iban], ['open', false, 'FR7630006000011234567890189']);
  assert.deepEqual(refusalOf(await owner.post(`/calls/${call.id}/pay`)), [409, 'transfer_only']);
});

test('only the payer reads why a card was declined', async () => {
  const { owner, call } = await ownerWithCalls();
  const spouse = await t.createOwner({ lots: owner.lots });
  const reasonsFor = async (person) =>
    JSON.stringify([
      await person.ok.get(`/calls/${call.id}`),
      await person.ok.get(`/payments/${paymentId}`),
      await person.ok.get(`/payments?lotId=${call.lotId}`),
    ]).match(/insufficient_funds|generic_decline/g) ?? [];
  const started = await pay(owner, call);
  const { paymentId } = started;
  await enterCard(started, TEST_CARDS.insufficientFunds);
  assert.deepEqual([await reasonsFor(spouse), await reasonsFor(t.staff)], [[], []]);
  assert.deepEqual(
    (await exportPersonalData(t.db, spouse.user.id)).payments.map(({ decline }) => decline),
    [null],
  );

  t.clock.advance(1000);
  await enterCard(await pay(spouse, call), TEST_CARDS.declined);
  assert.deepEqual(await reasonsFor(owner), Array(3).fill('insufficient_funds'));
  assert.deepEqual(await reasonsFor(spouse), Array(2).fill('generic_decline'));
});

test('a receipt says whether the card may yet be charged, whether it timed out, and what is still due', async () => {
  const { owner, call, calls } = await ownerWithCalls([45_000, 1250]);
  const spouse = await t.createOwner({ lots: owner.lots });
  async function resultOf({ paymentId }) {
    const { payment, dueCents, hasExpired } = await owner.ok.get(`/payments/${paymentId}`);
    return [payment.status, payment.isUnderWay, dueCents, hasExpired];
  }
  const both = await pay(owner, call, { callIds: [calls[1].id] });
  await enterCard(both, TEST_CARDS.declined);
  assert.deepEqual(await resultOf(both), ['failed', true, 46_250, false]);
  assert.equal((await owner.ok.get('/balances')).items[0].attemptedCents, 46_250);

  const spouses = await pay(spouse, call);
  assert.equal((await release(owner, call, { paymentId: both.paymentId })).status, 'processing');
  await enterCard(spouses);
  assert.deepEqual(await resultOf(both), ['failed', false, 1250, false]);

  const left = await pay(owner, calls[1]);
  await sweepAfter(30);
  assert.deepEqual(await resultOf(left), ['cancelled', false, 1250, true]);
});
