// Stripe's objects and events, reduced to what the portal decides on.
import { declineOf } from '#domain/accounting/payments.js';

/** @import Stripe from 'stripe' */

/**
 * @typedef {string | null} AccountId A connected account, or null for the portal's own.
 * @typedef {{ code: string, message: string | null }} Decline
 *
 * @typedef {object} Intent
 * @property {string} id
 * @property {AccountId} accountId
 * @property {'waiting' | 'authenticating' | 'processing' | 'succeeded' | 'cancelled'} status
 * @property {number} receivedCents
 * @property {string} currency
 * @property {Decline | null} decline Why the last try failed. Stripe wipes it on any later change.
 * @property {string | null} attemptId The portal's own id, absent from intents made by other software on the account.
 *
 * @typedef {object} Movement Money going back, or threatened to, after a successful payment.
 * @property {'refund' | 'refund_failed' | 'dispute' | 'dispute_lost' | 'dispute_won'} kind
 * @property {string} id The charge, refund or dispute.
 * @property {AccountId} accountId
 * @property {string} intentId
 * @property {number} amountCents
 *
 * @typedef {object} CardReturn A refund, or a dispute that has been decided.
 * @property {string} id
 * @property {number} amountCents
 * @property {boolean} isDispute
 * @property {boolean} isVoid The money stayed after all.
 *
 * @typedef {object} StripeNews
 * @property {Intent} [intent]
 * @property {Movement} [movement]
 * @property {string} [changedAccountId]
 * @property {boolean} [isThin] A thin event has ids alone.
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

export const MOVEMENT_EVENTS = [
  'charge.refunded',
  'refund.failed',
  'refund.updated',
  'charge.dispute.created',
  'charge.dispute.closed',
];

/** @param {Stripe.PaymentIntent} intent @param {AccountId} accountId @returns {Intent} */
export function readIntent(intent, accountId) {
  const error = intent.last_payment_error;
  return {
    id: intent.id,
    accountId,
    status: STATUSES[intent.status] ?? 'processing',
    receivedCents: intent.amount_received,
    currency: intent.currency,
    decline: error ? declineOf(error) : null,
    attemptId: intent.metadata?.coproAttemptId ?? null,
  };
}

/** @param {Stripe.Refund | Stripe.Dispute} reversal @returns {Movement['kind']} */
function kindOf({ object, status }) {
  if (object === 'refund') return VOID_REFUNDS.includes(String(status)) ? 'refund_failed' : 'refund';
  if (status === 'lost') return 'dispute_lost';
  return VOID_DISPUTES.includes(status) ? 'dispute_won' : 'dispute';
}

/** An open dispute gives none. @param {Stripe.Refund | Stripe.Dispute} reversal @returns {CardReturn[]} */
export function readReturn(reversal) {
  const { id, object, amount: amountCents } = reversal;
  const kind = kindOf(reversal);
  const isVoid = kind === 'refund_failed' || kind === 'dispute_won';
  return kind === 'dispute' ? [] : [{ id, amountCents, isDispute: object === 'dispute', isVoid }];
}

/**
 * @param {Movement['kind']} kind
 * @param {Pick<Stripe.Refund, 'id' | 'payment_intent' | 'amount'>} object
 * @param {AccountId} accountId
 * @returns {StripeNews}
 */
function readMovement(kind, { id, payment_intent: intentId, amount: amountCents }, accountId) {
  return typeof intentId === 'string' ? { movement: { kind, id, accountId, intentId, amountCents } } : {};
}

/** What its latest event would have said. @param {Stripe.Refund | Stripe.Dispute} reversal @param {AccountId} accountId */
export function readReversal(reversal, accountId) {
  const kind = kindOf(reversal);
  return readMovement(kind, kind === 'refund' ? { ...reversal, id: String(reversal.charge) } : reversal, accountId);
}

/** @param {Stripe.Event} event @param {AccountId} accountId @returns {StripeNews} */
export function readEvent({ type, data }, accountId) {
  switch (type) {
    case 'payment_intent.succeeded':
    case 'payment_intent.payment_failed':
    case 'payment_intent.canceled':
      return { intent: readIntent(data.object, accountId) };
    case 'charge.refunded':
      return readMovement('refund', { ...data.object, amount: data.object.amount_refunded }, accountId);
    case 'refund.failed':
      return readMovement('refund_failed', data.object, accountId);
    case 'refund.updated':
      return data.object.status === 'canceled' ? readMovement('refund_failed', data.object, accountId) : {};
    case 'charge.dispute.created':
      return readMovement('dispute', data.object, accountId);
    case 'charge.dispute.closed':
      return readMovement(data.object.status === 'lost' ? 'dispute_lost' : 'dispute_won', data.object, accountId);
    case 'account.updated':
    case 'account.application.deauthorized':
      return accountId ? { changedAccountId: accountId } : {};
    default:
      return {};
  }
}
