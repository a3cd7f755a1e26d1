import Stripe from 'stripe';
import { MOVEMENT_EVENTS, readEvent, readIntent, readReturn, readReversal } from './stripeEvents.js';

/** @import { CardProblem } from '#domain/schemas/buildings.js' */
/** @import { AccountId, CardReturn, StripeNews } from './stripeEvents.js' */

// An owner waits on these requests, so two short tries beat the client's three of 80 seconds.
export const TIMEOUT_MS = 5000;
const RETRIES = 1;
/** How long before it is decided a dispute may have been opened. */
const DISPUTE_SECONDS = 120 * 86_400;

/**
 * @typedef {object} StripeSettings
 * @property {string} secretKey
 * @property {string} publishableKey
 * @property {string} webhookSecret
 * @property {string | null} connectWebhookSecret
 * @property {string | null} apiUrl
 *
 * @typedef {ReturnType<typeof createStripe>} StripeGateway
 */

/** Makes a request as a connected account, where a direct charge lives. @param {AccountId} accountId */
const on = (accountId) => (accountId ? { stripeAccount: accountId } : {});

/** @param {Date} date */
const secondsOf = (date) => Math.floor(date.getTime() / 1000);

/** Stripe lists the newest first. @template Item @param {AsyncIterable<Item>} list */
async function oldestFirst(list) {
  const items = [];
  for await (const item of list) items.push(item);
  return items.reverse();
}

/** @param {string} apiUrl */
function addressOf(apiUrl) {
  const { hostname, port, protocol } = new URL(apiUrl);
  const isPlain = protocol === 'http:';
  return /** @type {const} */ ({
    host: hostname,
    port: port || (isPlain ? 80 : 443),
    protocol: isPlain ? 'http' : 'https',
  });
}

/** Whether Stripe refused a request or could not be reached, as opposed to a fault of the portal. @param {unknown} error */
export const isStripeError = (error) => error instanceof Stripe.errors.StripeError;

/** Stripe refused what was asked, and would again. @param {unknown} error */
export const isAboutRequest = (error) => isStripeError(error) && [400, 403, 404].includes(Number(error.statusCode));

/**
 * The account does not exist, or is no longer connected to the platform. Stripe does not promise a code with that 403.
 * @param {unknown} error
 */
export const isUnknownAccount = (error) =>
  isStripeError(error) &&
  (error.code === 'account_invalid' || error.message.includes('does not have access to account'));

/** @param {unknown} error */
export const isKeyRefused = (error) => isStripeError(error) && [401, 403].includes(Number(error.statusCode));

/** @param {unknown} error */
const isMissing = (error) => isUnknownAccount(error) || (isStripeError(error) && error.code === 'resource_missing');

/** @param {StripeSettings} settings */
export function createStripe({ secretKey, webhookSecret, connectWebhookSecret, apiUrl }) {
  const isLive = secretKey.includes('_live_');
  /** @type {string | undefined} */
  let ownId;
  const client = new Stripe(secretKey, {
    timeout: TIMEOUT_MS,
    maxNetworkRetries: RETRIES,
    telemetry: false,
    ...(apiUrl ? addressOf(apiUrl) : {}),
  });

  /** Resolves to null if that account has no such intent, or is out of reach. @param {string} id @param {AccountId} accountId */
  async function findIntent(id, accountId) {
    try {
      return readIntent(await client.paymentIntents.retrieve(id, {}, on(accountId)), accountId);
    } catch (error) {
      if (isMissing(error)) return null;
      throw error;
    }
  }

  /** @param {AccountId} accountId @param {Stripe.RefundListParams} refundFilter @param {Stripe.DisputeListParams} disputeFilter */
  const listReversals = async (accountId, refundFilter, disputeFilter) => [
    ...(await oldestFirst(client.refunds.list({ ...refundFilter, limit: 100 }, on(accountId)))),
    ...(await oldestFirst(client.disputes.list({ ...disputeFilter, limit: 100 }, on(accountId)))),
  ];

  return {
    findIntent,

    /** @param {string} intentId @param {AccountId} accountId @returns {Promise<CardReturn[]>} */
    async findReturns(intentId, accountId) {
      const filter = { payment_intent: intentId };
      return (await listReversals(accountId, filter, filter)).flatMap(readReturn);
    },

    /** The oldest first, of the last 30 days at most. @param {AccountId} accountId @param {Date} since */
    async listMovementEvents(accountId, since) {
      const filter = { types: MOVEMENT_EVENTS, created: { gte: secondsOf(since) }, limit: 100 };
      return (await oldestFirst(client.events.list(filter, on(accountId)))).map((event) => ({
        id: event.id,
        createdAt: new Date(event.created * 1000),
        movement: readEvent(event, accountId).movement,
      }));
    },

    /** For a time whose events Stripe no longer lists. @param {AccountId} accountId @param {Date} since */
    async listMovements(accountId, since) {
      const gte = secondsOf(since);
      const reversals = await listReversals(
        accountId,
        { created: { gte } },
        { created: { gte: gte - DISPUTE_SECONDS } },
      );
      return reversals.flatMap((reversal) => readReversal(reversal, accountId).movement ?? []);
    },

    /** Why a direct charge cannot be made on a connected account. @param {string} id @returns {Promise<CardProblem | null>} */
    async findAccountProblem(id) {
      ownId ??= (await client.accounts.retrieveCurrent()).id;
      if (id === ownId) return 'own';
      try {
        const account = await client.accounts.retrieve(id);
        return account.charges_enabled && account.capabilities?.card_payments === 'active' ? null : 'inactive';
      } catch (error) {
        if (isMissing(error)) return 'unknown';
        throw error;
      }
    },

    /**
     * @param {object} order
     * @param {string} order.attemptId Also the idempotency key, so that a retry makes no second intent.
     * @param {number} order.amountCents
     * @param {string} order.description
     * @param {AccountId} order.accountId Who is paid, and bears the fees, refunds and chargebacks.
     */
    async createIntent({ attemptId, amountCents, description, accountId }) {
      const intent = await client.paymentIntents.create(
        {
          amount: amountCents,
          currency: 'eur',
          allowed_payment_method_types: ['card'],
          description,
          metadata: { coproAttemptId: attemptId },
        },
        { idempotencyKey: attemptId, ...on(accountId) },
      );
      return { id: intent.id, clientSecret: /** @type {string} */ (intent.client_secret) };
    },

    /** Resolves to the intent as it then stands: a payment may have gone through first. @param {string} id @param {AccountId} accountId */
    async cancelIntent(id, accountId) {
      try {
        return readIntent(
          await client.paymentIntents.cancel(id, { cancellation_reason: 'abandoned' }, on(accountId)),
          accountId,
        );
      } catch (error) {
        const intent = await findIntent(id, accountId);
        if (intent?.status === 'waiting' || intent?.status === 'authenticating') throw error;
        return intent;
      }
    },

    /**
     * Throws unless the body is recent, and signed with the secret of the endpoint that such an event goes to.
     * @param {Buffer} rawBody
     * @param {string} signature
     * @returns {StripeNews}
     */
    readWebhook(rawBody, signature) {
      const { account, context, object } = JSON.parse(String(rawBody));
      const isThin = object === 'v2.core.event';
      const secret = (isThin ? context : account) ? connectWebhookSecret : webhookSecret;
      if (!secret) throw new Error('STRIPE_CONNECT_WEBHOOK_SECRET is not set.');
      if (isThin) {
        client.parseEventNotification(rawBody, signature, secret, client.webhooks.DEFAULT_TOLERANCE);
        return { isThin };
      }
      const event = client.webhooks.constructEvent(rawBody, signature, secret);
      // A live Connect endpoint also receives the connected accounts' test events.
      return event.livemode === isLive ? readEvent(event, event.account || null) : {};
    },

    async check() {
      try {
        for (const resource of [client.paymentIntents, client.refunds, client.disputes, client.events])
          await resource.list({ limit: 1 });
      } catch (cause) {
        throw new Error(
          isKeyRefused(cause)
            ? 'Stripe refused STRIPE_SECRET_KEY. Use a secret key that may read and write PaymentIntents, and read refunds, disputes and events.'
            : `Stripe did not answer at ${apiUrl ?? 'https://api.stripe.com'}. Check the network and STRIPE_API_URL.`,
          { cause },
        );
      }
    },
  };
}
