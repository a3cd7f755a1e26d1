import Stripe from 'stripe';
import { declineOf } from '#domain/accounting/payments.js';

// An owner waits on these requests, so two short tries beat the client's three of 80 seconds.
const TIMEOUT_MS = 5000;
const RETRIES = 1;

/**
 * @typedef {object} StripeSettings
 * @property {string} secretKey
 * @property {string} publishableKey
 * @property {string} webhookSecret
 * @property {string | null} apiUrl
 *
 * @typedef {{ code: string, message: string | null }} Decline
 *
 * @typedef {object} Intent A PaymentIntent, reduced to what the portal decides on.
 * @property {string} id
 * @property {'waiting' | 'authenticating' | 'processing' | 'succeeded' | 'cancelled'} status
 * @property {number} receivedCents
 * @property {string} currency
 * @property {Decline | null} decline Why the last try failed. Stripe wipes it on any later change.
 * @property {string | null} attemptId The portal's own id, absent from intents made by other software on the account.
 *
 * @typedef {object} Movement Money going back, or threatened to, after a successful payment.
 * @property {'refund' | 'refund_failed' | 'dispute' | 'dispute_lost' | 'dispute_won'} kind
 * @property {string} id The charge, refund or dispute.
 * @property {string} intentId
 * @property {number} amountCents
 *
 * @typedef {object} CardReturn A refund, or a dispute that has been decided.
 * @property {string} id
 * @property {number} amountCents
 * @property {boolean} isDispute
 * @property {boolean} isVoid The money stayed after all.
 *
 * @typedef {{ intent?: Intent, movement?: Movement, isThin?: boolean }} StripeNews A thin event has ids alone.
 * @typedef {ReturnType<typeof createStripe>} StripeGateway
 */

/** @type {Record<string, Intent['status']>} */
const STATUSES = {
  requires_payment_method: 'waiting',
  requires_confirmation: 'waiting',
  requires_action: 'authenticating',
  succeeded: 'succeeded',
  canceled: 'cancelled',
};

/** A refund that is still pending is on its way to the card. */
const VOID_REFUNDS = ['failed', 'canceled'];
const VOID_DISPUTES = ['won', 'warning_closed', 'prevented'];
const MAX_RETURNS = 1000;

/** @param {Stripe.PaymentIntent} intent @returns {Intent} */
function readIntent(intent) {
  const error = intent.last_payment_error;
  return {
    id: intent.id,
    status: STATUSES[intent.status] ?? 'processing',
    receivedCents: intent.amount_received,
    currency: intent.currency,
    decline: error ? declineOf(error) : null,
    attemptId: intent.metadata?.coproAttemptId ?? null,
  };
}

/**
 * @param {Movement['kind']} kind
 * @param {Stripe.Charge | Stripe.Refund | Stripe.Dispute} object
 * @param {number} amountCents
 * @returns {StripeNews}
 */
function readMovement(kind, { id, payment_intent: intentId }, amountCents) {
  return typeof intentId === 'string' ? { movement: { kind, id, intentId, amountCents } } : {};
}

/** @param {Stripe.Event} event @returns {StripeNews} */
function readEvent({ type, data }) {
  switch (type) {
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled':
      return { intent: readIntent(data.object) };
    case 'charge.refunded':
      return readMovement('refund', data.object, data.object.amount_refunded);
    case 'refund.failed':
      return readMovement('refund_failed', data.object, data.object.amount);
    case 'refund.updated':
      return data.object.status === 'canceled' ? readMovement('refund_failed', data.object, data.object.amount) : {};
    case 'charge.dispute.created':
      return readMovement('dispute', data.object, data.object.amount);
    case 'charge.dispute.closed':
      return readMovement(
        data.object.status === 'lost' ? 'dispute_lost' : 'dispute_won',
        data.object,
        data.object.amount,
      );
    default:
      return {};
  }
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

/** @param {StripeSettings} settings */
export function createStripe({ secretKey, webhookSecret, apiUrl }) {
  const client = new Stripe(secretKey, {
    timeout: TIMEOUT_MS,
    maxNetworkRetries: RETRIES,
    telemetry: false,
    ...(apiUrl ? addressOf(apiUrl) : {}),
  });

  /** Resolves to null if this Stripe account has no such intent. @param {string} id */
  async function findIntent(id) {
    try {
      return readIntent(await client.paymentIntents.retrieve(id));
    } catch (error) {
      if (isStripeError(error) && error.code === 'resource_missing') return null;
      throw error;
    }
  }

  return {
    findIntent,

    /** @param {string} intentId @returns {Promise<CardReturn[]>} */
    async findReturns(intentId) {
      const [filter, all] = [{ payment_intent: intentId, limit: 100 }, { limit: MAX_RETURNS }];
      const refunds = await client.refunds.list(filter).autoPagingToArray(all);
      const disputes = await client.disputes.list(filter).autoPagingToArray(all);
      const decided = disputes.filter(({ status }) => status === 'lost' || VOID_DISPUTES.includes(status));
      return [...refunds, ...decided].map(({ id, object, amount, status }) => ({
        id,
        amountCents: amount,
        isDispute: object === 'dispute',
        isVoid: [...VOID_REFUNDS, ...VOID_DISPUTES].includes(String(status)),
      }));
    },

    /**
     * @param {object} order
     * @param {string} order.attemptId Also the idempotency key, so that a retry makes no second intent.
     * @param {number} order.amountCents
     * @param {string} order.description
     * @param {string | null} order.connectedAccountId Who is paid, if not the firm itself.
     */
    async createIntent({ attemptId, amountCents, description, connectedAccountId }) {
      const intent = await client.paymentIntents.create(
        {
          amount: amountCents,
          currency: 'eur',
          allowed_payment_method_types: ['card'],
          description,
          metadata: { coproAttemptId: attemptId },
          ...(connectedAccountId
            ? { on_behalf_of: connectedAccountId, transfer_data: { destination: connectedAccountId } }
            : {}),
        },
        { idempotencyKey: attemptId },
      );
      return { id: intent.id, clientSecret: /** @type {string} */ (intent.client_secret) };
    },

    /** Resolves to the intent as it then stands: a payment may have gone through first. @param {string} id */
    async cancelIntent(id) {
      try {
        return readIntent(await client.paymentIntents.cancel(id, { cancellation_reason: 'abandoned' }));
      } catch (error) {
        const intent = await findIntent(id);
        if (intent?.status === 'waiting' || intent?.status === 'authenticating') throw error;
        return intent;
      }
    },

    /** Throws unless the body is signed by Stripe and recent. @param {Buffer} rawBody @param {string} signature @returns {StripeNews} */
    readWebhook(rawBody, signature) {
      try {
        return readEvent(client.webhooks.constructEvent(rawBody, signature, webhookSecret));
      } catch {
        // Each of the two readers checks the signature, and refuses the other's kind of event.
        client.parseEventNotification(rawBody, signature, webhookSecret, client.webhooks.DEFAULT_TOLERANCE);
        return { isThin: true };
      }
    },

    async check() {
      try {
        for (const resource of [client.paymentIntents, client.refunds, client.disputes])
          await resource.list({ limit: 1 });
      } catch (cause) {
        const isRefused = isStripeError(cause) && (cause.statusCode === 401 || cause.statusCode === 403);
        throw new Error(
          isRefused
            ? 'Stripe refused STRIPE_SECRET_KEY. Use a secret key that may read and write PaymentIntents, and read refunds and disputes.'
            : `Stripe did not answer at ${apiUrl ?? 'https://api.stripe.com'}. Check the network and STRIPE_API_URL.`,
          { cause },
        );
      }
    },
  };
}
