import Stripe from 'stripe';
import { createStandInServer, createWebhookOutbox } from '#demo/standIns/standInServer.js';
import { createAccount, newId, unixTime } from './account.js';
import { forcedFailure, Refusal } from './errors.js';
import { addRoutes } from './routes.js';
import { TEST_CARDS } from './testCards.js';

/** @import { StandInOptions } from '#demo/standIns/standInServer.js' */
/** @import { AccountState, PaymentIntent } from './account.js' */
/** @import { ApiState } from './routes.js' */

/** @typedef {{ id: string, type: string, data: { object: object } }} StripeEvent */

export { TEST_CARDS };

const RETRY_DELAYS_MS = [200, 1000, 5000];

/** A Stripe account in test mode: PaymentIntents, test cards, refunds, disputes and signed webhooks. @param {StandInOptions} options */
export async function startStripeStandIn(options) {
  /** @type {AccountState & Omit<ApiState, 'intents'> & { webhookSecret: string }} */
  const initialState = {
    keys: { secret: newId('sk_test'), publishable: newId('pk_test') },
    webhookSecret: newId('whsec'),
    intents: {},
    charges: {},
    reversals: {},
    tries: {},
    replies: {},
    closedAccounts: [],
  };
  const server = createStandInServer({ ...options, name: 'stripe', initialState, errorBody: forcedFailure });
  const { state } = server;

  const webhooks = createWebhookOutbox({
    retryDelaysMs: RETRY_DELAYS_MS,
    /** @param {StripeEvent} event @param {AbortSignal} signal */
    async deliver(event, signal) {
      const payload = JSON.stringify(event, null, 2);
      const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: state.webhookSecret });
      const response = await fetch(`${options.portalUrl}/webhooks/stripe`, {
        method: 'POST',
        headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
        body: payload,
        redirect: 'manual',
        signal,
      });
      await response.arrayBuffer();
      return response.ok;
    },
  });

  const account = createAccount(state, (type, object) => {
    const envelope = { object: 'event', api_version: Stripe.API_VERSION, created: unixTime(), livemode: false };
    webhooks.send({ ...envelope, id: newId('evt'), type, data: { object: structuredClone(object) } });
  });
  addRoutes(server.app, state, account);
  const url = await server.listen();

  /**
   * Acts as the cardholder, who sees a refusal in the sheet rather than as an exception.
   * @param {string} clientSecret
   * @param {(intent: PaymentIntent) => unknown} act
   */
  function asCardholder(clientSecret, act) {
    const intent = account.find(clientSecret.split('_secret_')[0]);
    try {
      act(intent);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
    server.save();
    return structuredClone(intent);
  }

  return {
    url,
    env: {
      STRIPE_API_URL: url,
      STRIPE_SECRET_KEY: state.keys.secret,
      STRIPE_PUBLISHABLE_KEY: state.keys.publishable,
      STRIPE_WEBHOOK_SECRET: state.webhookSecret,
    },
    faults: server.faults,
    webhooks,
    intents: () => Object.values(state.intents),
    /** The money taken. */
    charges: () => Object.values(state.charges),
    disputes: () => account.reversalsOf('dispute'),
    /** Enters a card in the sheet, and gives the intent as it then stands. @param {string} clientSecret */
    confirm: (clientSecret, cardNumber = TEST_CARDS.succeeds) =>
      asCardholder(clientSecret, (intent) => account.confirm(intent, cardNumber)),
    /** Answers 3-D Secure. @param {string} clientSecret */
    authenticate: (clientSecret, isApproved = true) =>
      asCardholder(clientSecret, (intent) => account.authenticate(intent, isApproved)),
    refund: account.refund,
    failRefund: account.failRefund,
    dispute: account.dispute,
    closeDispute: account.closeDispute,
    /** From now on, Stripe knows no such connected account. @param {string} accountId */
    closeAccount: (accountId) => void state.closedAccounts.push(accountId),
    async stop() {
      await webhooks.stop();
      await server.stop();
    },
  };
}
