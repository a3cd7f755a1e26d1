import formBody from '@fastify/formbody';
import { Refusal } from './errors.js';
import { readCancellationReason, readCreation, required } from './intentParameters.js';

/** @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { createAccount } from './account.js' */
/** @import { Form } from './intentParameters.js' */

/**
 * @typedef {object} ApiState
 * @property {{ secret: string, publishable: string }} keys
 * @property {Record<string, { request: string, status: number, body: unknown }>} replies By idempotency key.
 * @property {Record<string, { id: string }>} intents
 * @property {string[]} closedAccounts Connected accounts that Stripe does not know.
 */

/** @param {FastifyRequest} request */
const formOf = (request) => /** @type {Form} */ (request.body ?? {});
/** @param {FastifyRequest} request */
const idOf = (request) => /** @type {{ id: string }} */ (request.params).id;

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
 */
export function addRoutes(app, state, account) {
  app.removeAllContentTypeParsers();
  app.register(formBody);

  /** Replays the first outcome for an idempotency key, failures included. @param {FastifyRequest} request @param {() => unknown} act */
  function once(request, act) {
    const key = request.headers['idempotency-key'];
    if (request.method !== 'POST' || typeof key !== 'string') return outcomeOf(act);
    if (key.length > 255) return new Refusal(400, 'Idempotency keys may be at most 255 characters long.');
    const fingerprint = JSON.stringify([request.url, request.body]);
    if (!Object.hasOwn(state.replies, key)) state.replies[key] = { request: fingerprint, ...outcomeOf(act) };
    if (state.replies[key].request === fingerprint) return state.replies[key];
    return new Refusal(400, 'Keys for idempotent requests can only be used with the same parameters.', {
      type: 'idempotency_error',
    });
  }

  /** @param {keyof ApiState['keys']} keyKind @param {(request: FastifyRequest) => unknown} act */
  const answer = (keyKind, act) => (/** @type {FastifyRequest} */ request, /** @type {FastifyReply} */ reply) => {
    const isAllowed = request.headers.authorization === `Bearer ${state.keys[keyKind]}`;
    const { status, body } = isAllowed
      ? once(request, () => act(request))
      : new Refusal(401, 'Invalid API Key provided.');
    return reply.code(status).header('access-control-allow-origin', '*').send(body);
  };

  /** With the publishable key, only the client secret opens an intent. @param {FastifyRequest} request */
  function intentOfCardholder(request) {
    const intent = account.find(idOf(request));
    if (intent.client_secret === required(formOf(request), 'client_secret')) return intent;
    throw new Refusal(400, 'The client_secret provided does not match this PaymentIntent.', { param: 'client_secret' });
  }

  /** @param {string} id */
  const isConnected = (id) => /^acct_\w+$/.test(id) && !state.closedAccounts.includes(id);

  app.post(
    '/v1/payment_intents',
    answer('secret', (request) => account.create(readCreation(formOf(request), isConnected))),
  );
  /** @param {string} url @param {(query: Form) => { id: string }[]} find The oldest first. */
  const list = (url, find) =>
    app.get(
      url,
      answer('secret', (request) => {
        const query = /** @type {Form} */ (request.query);
        const limit = Math.min(Number(query.limit ?? 10), 100);
        const all = find(query).reverse();
        const rest = all.slice(all.findIndex(({ id }) => id === query.starting_after) + 1);
        return { object: 'list', url, data: rest.slice(0, limit), has_more: rest.length > limit };
      }),
    );
  list('/v1/payment_intents', () => Object.values(state.intents));
  list('/v1/refunds', (query) => account.reversalsOf('refund', query.payment_intent));
  list('/v1/disputes', (query) => account.reversalsOf('dispute', query.payment_intent));
  app.get(
    '/v1/payment_intents/:id',
    answer('secret', (request) => account.find(idOf(request))),
  );
  app.post(
    '/v1/payment_intents/:id/cancel',
    answer('secret', (request) => account.cancel(account.find(idOf(request)), readCancellationReason(formOf(request)))),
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
      .headers({ 'access-control-allow-origin': '*', 'access-control-allow-headers': 'authorization, content-type' })
      .send(),
  );
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send(new Refusal(404, `Unrecognized request URL (${request.method}: ${request.url}).`).body),
  );
}
