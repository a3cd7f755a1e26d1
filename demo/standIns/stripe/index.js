import Stripe from 'stripe';
import { createStandInServer, createWebhookOutbox } from '#demo/standIns/standInServer.js';
import { createAccount, newId, unixTime } from './account.js';
import { createConnect } from './connect.js';
import { forcedFailure, Refusal } from './errors.js';
import { addRoutes } from './routes.js';
import { TEST_CARDS } from './testCards.js';

/** @import { StandInOptions } from '#demo/standIns/standInServer.js' */
/** @import { AccountState, PaymentIntent } from './account.js' */
/** @import { Standing } from './connect.js' */
/** @import { ApiState } from './routes.js' */

/** @typedef {{ id: string, type: string, created: number, account?: string, data: { object: object } }} StripeEvent */

export { TEST_CARDS };

const RETRY_DELAYS_MS = [200, 1000, 5000];

/** A Stripe platform in test mode: connected accounts, PaymentIntents, test cards, refunds, disputes and signed webhooks. @param {StandInOptions} options */
export async function startStripeStandIn(options) {
  /** @type {AccountState & Omit<ApiState, 'intents'> & { webhookSecret: string, connectSecret: string, standings: Record<string, Standing> }} */
  const initialState = {
    keys: { secret: newId('sk_test'), publishable: newId('pk_test') },
    webhookSecret: newId('whsec'),
    connectSecret: newId('whsec'),
    intents: {},
    homes: {},
    charges: {},
    reversals: {},
    tries: {},
    replies: {},
    events: [],
    standings: {},
  };
  const server = createStandInServer({ ...options, name: 'stripe', initialState, errorBody: forcedFailure });
  const { state } = server;

  const webhooks = createWebhookOutbox({
    retryDelaysMs: RETRY_DELAYS_MS,
    /** @param {StripeEvent} event @param {AbortSignal} signal */
    async deliver(event, signal) {
      const payload = JSON.stringify(event, null, 2);
      const secret = event.account ? state.connectSecret : state.webhookSecret;
      const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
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

  /** @param {string} type @param {object} object @param {string} [accountId] */
  function emit(type, object, accountId) {
    const envelope = { object: 'event', api_version: Stripe.API_VERSION, created: unixTime(), livemode: false };
    const event = {
      ...envelope,
      id: newId('evt'),
      account: accountId,
      type,
      data: { object: structuredClone(object) },
    };
    state.events.push(event);
    webhooks.send(event);
  }
  const account = createAccount(state, emit);
  const connect = createConnect(state.standings);
  addRoutes(server.app, state, account, connect);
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
      STRIPE_CONNECT_WEBHOOK_SECRET: state.connectSecret,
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
    /** The connected account that an intent lives on, if any. */
    accountOf: account.homeOf,
    /** @param {string} accountId @param {Standing} standing */
    setAccount(accountId, standing) {
      state.standings[accountId] = standing;
      if (standing !== 'disconnected') emit('account.updated', connect.find(accountId), accountId);
      else emit('account.application.deauthorized', { id: 'ca_portal', object: 'application' }, accountId);
    },
    /** As after 30 days. */
    forgetEvents: () => void state.events.splice(0),
    async stop() {
      await webhooks.stop();
      await server.stop();
    },
  };
}
