import formBody from '@fastify/formbody';
import { PLATFORM_ID } from './connect.js';
import { Refusal } from './errors.js';
import { readCancellationReason, readCreation, required } from './intentParameters.js';

/** @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { createAccount, PaymentIntent, Reversal } from './account.js' */
/** @import { createConnect } from './connect.js' */
/** @import { StripeEvent } from './index.js' */
/** @import { Form } from './intentParameters.js' */

/**
 * @typedef {object} ApiState
 * @property {{ secret: string, publishable: string }} keys
 * @property {Record<string, { request: string, status: number, body: unknown }>} replies By idempotency key.
 * @property {Record<string, PaymentIntent>} intents
 * @property {StripeEvent[]} events
 */

/** @param {FastifyRequest} request */
const formOf = (request) => /** @type {Form} */ (request.body ?? {});
/** @param {FastifyRequest} request */
const idOf = (request) => /** @type {{ id: string }} */ (request.params).id;

/** @param {FastifyRequest} request */
const accountOf = (request) => /** @type {string | undefined} */ (request.headers['stripe-account']);

/** @param {() => unknown} act */
function outcomeOf(act) {
  try {
    return { status: 200, body: structuredClone(act()) };
  } catch (error) {
    if (error instanceof Refusal) return { status: error.status, body: structuredClone(error.body) };
    throw error;
  }
}

/**
 * The part of Stripe's API that the portal and the test-card sheet use.
 * @param {FastifyInstance} app
 * @param {ApiState} state
 * @param {ReturnType<typeof createAccount>} account
 * @param {ReturnType<typeof createConnect>} connect
 */
export function addRoutes(app, state, account, connect) {
  app.removeAllContentTypeParsers();
  app.register(formBody);

  /** Replays the first outcome for an idempotency key, failures included. @param {FastifyRequest} request @param {() => unknown} act */
  function once(request, act) {
    const key = request.headers['idempotency-key'];
    if (request.method !== 'POST' || typeof key !== 'string') return outcomeOf(act);
    if (key.length > 255) return new Refusal(400, 'Idempotency keys may be at most 255 characters long.');
    const fingerprint = JSON.stringify([request.url, request.body]);
    const slot = `${accountOf(request) ?? ''}${key}`;
    if (!Object.hasOwn(state.replies, slot)) state.replies[slot] = { request: fingerprint, ...outcomeOf(act) };
    if (state.replies[slot].request === fingerprint) return state.replies[slot];
    return new Refusal(400, 'Keys for idempotent requests can only be used with the same parameters.', {
      type: 'idempotency_error',
    });
  }

  /** @param {keyof ApiState['keys']} keyKind @param {(request: FastifyRequest) => unknown} act */
  const answer = (keyKind, act) => (/** @type {FastifyRequest} */ request, /** @type {FastifyReply} */ reply) => {
    const isAllowed = request.headers.authorization === `Bearer ${state.keys[keyKind]}`;
    const { status, body } = isAllowed
      ? once(request, () => connect.find(accountOf(request) ?? PLATFORM_ID) && act(request))
      : new Refusal(401, 'Invalid API Key provided.');
    return reply.code(status).header('access-control-allow-origin', '*').send(body);
  };

  /** @param {FastifyRequest} request */
  const intentOf = (request) => account.findOn(idOf(request), accountOf(request));

  /** With the publishable key, only the client secret opens an intent. @param {FastifyRequest} request */
  function intentOfCardholder(request) {
    const intent = intentOf(request);
    if (intent.client_secret === required(formOf(request), 'client_secret')) return intent;
    throw new Refusal(400, 'The client_secret provided does not match this PaymentIntent.', { param: 'client_secret' });
  }

  app.post(
    '/v1/payment_intents',
    answer('secret', (request) => {
      connect.expectCards(accountOf(request));
      return account.create(readCreation(formOf(request), connect.isConnected), accountOf(request));
    }),
  );
  /** @param {PaymentIntent | Reversal | StripeEvent} item */
  const homeOf = (item) => ('data' in item ? item.account : account.homeOf(item));
  /** @param {string} url @param {(query: Form) => (PaymentIntent | Reversal | StripeEvent)[]} find The oldest first. */
  const list = (url, find) =>
    app.get(
      url,
      answer('secret', (request) => {
        const query = /** @type {Form} */ (request.query);
        const limit = Math.min(Number(query.limit ?? 10), 100);
        const all = find(query)
          .filter((item) => homeOf(item) === accountOf(request) && item.created >= Number(query['created[gte]'] ?? 0))
          .reverse();
        const rest = all.slice(all.findIndex(({ id }) => id === query.starting_after) + 1);
        return { object: 'list', url, data: rest.slice(0, limit), has_more: rest.length > limit };
      }),
    );
  list('/v1/payment_intents', () => Object.values(state.intents));
  list('/v1/refunds', (query) => account.reversalsOf('refund', query.payment_intent));
  list('/v1/disputes', (query) => account.reversalsOf('dispute', query.payment_intent));
  list('/v1/events', (query) => {
    const types = Object.keys(query)
      .filter((name) => name.startsWith('types['))
      .map((name) => query[name]);
    return state.events.filter(({ type }) => types.length === 0 || types.includes(type));
  });
  app.get(
    '/v1/account',
    answer('secret', (request) => connect.find(accountOf(request) ?? PLATFORM_ID)),
  );
  app.get(
    '/v1/accounts/:id',
    answer('secret', (request) => connect.find(idOf(request))),
  );
  app.get('/v1/payment_intents/:id', answer('secret', intentOf));
  app.post(
    '/v1/payment_intents/:id/cancel',
    answer('secret', (request) => account.cancel(intentOf(request), readCancellationReason(formOf(request)))),
  );
  app.post(
    '/v1/payment_intents/:id/confirm',
    answer('publishable', (request) =>
      account.confirm(intentOfCardholder(request), required(formOf(request), 'payment_method_data[card][number]')),
    ),
  );
  // Not Stripe's: it stands for the bank's 3-D Secure page.
  app.post(
    '/v1/payment_intents/:id/authenticate',
    answer('publishable', (request) =>
      account.authenticate(intentOfCardholder(request), required(formOf(request), 'approved') === 'true'),
    ),
  );
  app.options('/v1/*', (_request, reply) =>
    reply
      .code(204)
      .headers({
        'access-control-allow-origin': '*',
        'access-control-allow-headers': 'authorization, content-type, stripe-account',
      })
      .send(),
  );
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send(new Refusal(404, `Unrecognized request URL (${request.method}: ${request.url}).`).body),
  );
}
