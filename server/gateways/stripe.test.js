import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startStripeStandIn, TEST_CARDS } from '#demo/standIns/stripe/index.js';
import { createStripe } from './stripe.js';

const standIn = await startStripeStandIn({ portalUrl: 'http://portal.invalid' });
standIn.webhooks.drop();
after(() => standIn.stop());

const settings = { secretKey: standIn.env.STRIPE_SECRET_KEY, webhookSecret: 'whsec_unused', apiUrl: standIn.url };
const stripe = createStripe(settings);
const order = (values) => ({
  attemptId: randomUUID(),
  amountCents: 45_000,
  description: 'Charges',
  accountId: null,
  ...values,
});

test('an attempt gives one intent, and cannot be reused for another amount', async () => {
  const first = order();
  assert.deepEqual(await stripe.createIntent(first), await stripe.createIntent(first));
  await assert.rejects(stripe.createIntent({ ...first, amountCents: 100 }), { type: 'StripeIdempotencyError' });
});

test('the stand-in refuses what Stripe refuses', async () => {
  standIn.setAccount('acct_1DemoClosed', 'disconnected');
  await assert.rejects(stripe.createIntent(order({ amountCents: 49 })), { code: 'amount_too_small' });
  await assert.rejects(stripe.createIntent(order({ amountCents: 100_000_000 })), { code: 'amount_too_large' });
  await assert.rejects(stripe.createIntent(order({ accountId: 'acct_1DemoClosed' })), { code: 'account_invalid' });
});

test('cancelling wipes a decline, and gives the real status of an intent that is past cancelling', async () => {
  const declined = await stripe.createIntent(order());
  standIn.confirm(declined.clientSecret, TEST_CARDS.insufficientFunds);
  assert.equal((await stripe.findIntent(declined.id)).decline.code, 'insufficient_funds');
  const { status, decline } = await stripe.cancelIntent(declined.id);
  assert.deepEqual([status, decline], ['cancelled', null]);

  const paid = await stripe.createIntent(order());
  standIn.confirm(paid.clientSecret);
  assert.equal((await stripe.cancelIntent(paid.id)).status, 'succeeded');
  assert.equal(await stripe.findIntent('pi_unknown'), null);
});

test('a direct charge is invisible from the platform and from any other account', async () => {
  const { id } = await stripe.createIntent(order({ accountId: 'acct_1DemoA' }));
  for (const accountId of [null, 'acct_1DemoB']) assert.equal(await stripe.cancelIntent(id, accountId), null);
  assert.equal((await stripe.findIntent(id, 'acct_1DemoA')).status, 'waiting');
});

test('the publishable key confirms an intent only with its client secret', async () => {
  const { id, clientSecret } = await stripe.createIntent(order());
  const confirm = (secret) =>
    fetch(`${standIn.url}/v1/payment_intents/${id}/confirm`, {
      method: 'POST',
      headers: { authorization: `Bearer ${standIn.env.STRIPE_PUBLISHABLE_KEY}` },
      body: new URLSearchParams({ client_secret: secret, 'payment_method_data[card][number]': TEST_CARDS.succeeds }),
    });
  assert.deepEqual([(await confirm(`${id}_secret_wrong`)).status, (await confirm(clientSecret)).status], [400, 200]);
});

test('the check says what to mend', async () => {
  await stripe.check();
  await assert.rejects(createStripe({ ...settings, secretKey: 'sk_test_wrong' }).check(), /STRIPE_SECRET_KEY/);
  standIn.faults.fail(429, { times: 1 });
  await assert.rejects(stripe.check(), /did not answer/);
});
