import { randomBytes } from 'node:crypto';
import { Refusal } from './errors.js';
import { AUTHENTICATION_FAILURE, findTestCard } from './testCards.js';

/** @import { readCreation } from './intentParameters.js' */
/** @import { CardError } from './testCards.js' */

/**
 * @typedef {ReturnType<typeof readCreation> & {
 *   id: string, object: 'payment_intent', client_secret: string, created: number, livemode: false, status: string,
 *   amount_received: number, latest_charge: string | null, cancellation_reason: string | null,
 *   last_payment_error: (CardError & { type: string }) | null, next_action: { type: string } | null,
 * }} PaymentIntent
 * @typedef {{ id: string, object: 'charge', payment_intent: string, amount: number, amount_refunded: number,
 *   currency: string, refunded: boolean, disputed: boolean }} Charge
 * @typedef {{ id: string, object: 'refund' | 'dispute', charge: string, payment_intent: string, amount: number,
 *   currency: string, status: string, created: number }} Reversal
 * @typedef {object} AccountState
 * @property {Record<string, PaymentIntent>} intents
 * @property {Record<string, Charge>} charges The successful ones.
 * @property {Record<string, Reversal>} reversals
 * @property {Record<string, string>} homes The connected account that each direct charge's intent lives on.
 * @property {Record<string, { count: number, cardNumber: string }>} tries By intent.
 */

// Stripe cancels an intent that is confirmed too often, without publishing the number.
const MAX_TRIES = 10;

/** @param {string} prefix */
export const newId = (prefix) => `${prefix}_${randomBytes(12).toString('hex')}`;
export const unixTime = () => Math.floor(Date.now() / 1000);

/**
 * What Stripe does with PaymentIntents, apart from HTTP.
 * @param {AccountState} state
 * @param {(type: string, object: object, accountId?: string) => void} emitOn
 */
export function createAccount({ intents, charges, reversals, tries, homes }, emitOn) {
  /** @param {PaymentIntent | Charge | Reversal} one */
  const homeOf = (one) => homes[one.object === 'payment_intent' ? one.id : one.payment_intent];
  /** @param {string} type @param {PaymentIntent | Charge | Reversal} object */
  const emit = (type, object) => emitOn(type, object, homeOf(object));

  /** An intent is invisible from any account but its own. @param {string} id @param {string | undefined} accountId */
  function findOn(id, accountId) {
    if (Object.hasOwn(intents, id) && homes[id] === accountId) return intents[id];
    throw new Refusal(404, `No such payment_intent: '${id}'`, { code: 'resource_missing', param: 'intent' });
  }
  /** @param {string} id */
  const find = (id) => findOn(id, homes[id]);

  /** @param {PaymentIntent} intent @param {string[]} statuses */
  function expectStatus(intent, statuses) {
    if (statuses.includes(intent.status)) return;
    throw new Refusal(400, `This PaymentIntent has a status of ${intent.status}.`, {
      code: 'payment_intent_unexpected_state',
      payment_intent: intent,
    });
  }

  /** Any change wipes the last error. @param {PaymentIntent} intent @param {string} event @param {Partial<PaymentIntent>} changes */
  function update(intent, event, changes) {
    Object.assign(intent, { last_payment_error: null, next_action: null }, changes);
    emit(`payment_intent.${event}`, intent);
    return intent;
  }

  /** @param {PaymentIntent} intent @param {CardError | undefined} cardError */
  function conclude(intent, cardError) {
    if (cardError) {
      const error = {
        type: cardError === AUTHENTICATION_FAILURE ? 'invalid_request_error' : 'card_error',
        ...cardError,
      };
      update(intent, 'payment_failed', { status: 'requires_payment_method', last_payment_error: error });
      if (tries[intent.id].count >= MAX_TRIES) update(intent, 'canceled', { status: 'canceled' });
      throw new Refusal(402, error.message, { ...error, payment_intent: intent });
    }
    const { amount, currency } = intent;
    const id = newId('ch');
    charges[id] = {
      id,
      object: 'charge',
      payment_intent: intent.id,
      amount,
      amount_refunded: 0,
      currency,
      refunded: false,
      disputed: false,
    };
    return update(intent, 'succeeded', { status: 'succeeded', amount_received: amount, latest_charge: id });
  }

  /** @param {string} intentId */
  function chargeOf(intentId) {
    const intent = find(intentId);
    expectStatus(intent, ['succeeded']);
    return charges[/** @type {string} */ (intent.latest_charge)];
  }

  /** @param {Reversal['object']} object @param {Charge} charge @param {number} amount @param {string} status @returns {Reversal} */
  function reversalOf(object, charge, amount, status) {
    const id = newId(object === 'refund' ? 're' : 'dp');
    reversals[id] = {
      id,
      object,
      charge: charge.id,
      payment_intent: charge.payment_intent,
      amount,
      currency: charge.currency,
      status,
      created: unixTime(),
    };
    return { ...reversals[id] };
  }

  return {
    find,
    findOn,
    homeOf,

    /** @param {Reversal['object']} object @param {string} [intentId] */
    reversalsOf: (object, intentId) =>
      Object.values(reversals).filter((one) => one.object === object && (!intentId || one.payment_intent === intentId)),

    /** @param {ReturnType<typeof readCreation>} parameters @param {string} [accountId] */
    create(parameters, accountId) {
      const id = newId('pi');
      if (accountId) homes[id] = accountId;
      intents[id] = {
        ...parameters,
        id,
        object: 'payment_intent',
        client_secret: newId(`${id}_secret`),
        created: unixTime(),
        livemode: false,
        status: 'requires_payment_method',
        amount_received: 0,
        latest_charge: null,
        cancellation_reason: null,
        last_payment_error: null,
        next_action: null,
      };
      return intents[id];
    },

    /** @param {PaymentIntent} intent @param {string} cardNumber */
    confirm(intent, cardNumber) {
      expectStatus(intent, ['requires_payment_method', 'requires_action']);
      tries[intent.id] = { count: (tries[intent.id]?.count ?? 0) + 1, cardNumber };
      const card = findTestCard(cardNumber);
      if (!card.needsAuthentication) return conclude(intent, card.error);
      return update(intent, 'requires_action', { status: 'requires_action', next_action: { type: 'use_stripe_sdk' } });
    },

    /** The cardholder's answer to 3-D Secure. @param {PaymentIntent} intent @param {boolean} isApproved */
    authenticate(intent, isApproved) {
      expectStatus(intent, ['requires_action']);
      return conclude(intent, isApproved ? findTestCard(tries[intent.id].cardNumber).error : AUTHENTICATION_FAILURE);
    },

    /** @param {PaymentIntent} intent @param {string | null} reason */
    cancel(intent, reason) {
      expectStatus(intent, ['requires_payment_method', 'requires_action']);
      return update(intent, 'canceled', { status: 'canceled', cancellation_reason: reason });
    },

    /** @param {string} intentId @param {number} [amountCents] By default, all that is left. */
    refund(intentId, amountCents) {
      const charge = chargeOf(intentId);
      const left = charge.amount - charge.amount_refunded;
      const amount = amountCents ?? left;
      if (amount <= 0 || amount > left) {
        throw new Refusal(400, 'The refund is greater than the unrefunded amount.', {
          code: 'charge_already_refunded',
        });
      }
      Object.assign(charge, { amount_refunded: charge.amount_refunded + amount, refunded: amount === left });
      const refund = reversalOf('refund', charge, amount, 'succeeded');
      emit('refund.created', refund);
      emit('charge.refunded', charge);
      return refund;
    },

    /** @param {Reversal} refund */
    failRefund(refund) {
      const charge = charges[refund.charge];
      Object.assign(charge, { amount_refunded: charge.amount_refunded - refund.amount, refunded: false });
      emit('refund.failed', Object.assign(reversals[refund.id], { status: 'failed' }));
    },

    /** @param {string} intentId */
    dispute(intentId) {
      const charge = Object.assign(chargeOf(intentId), { disputed: true });
      const dispute = reversalOf('dispute', charge, charge.amount, 'needs_response');
      emit('charge.dispute.created', dispute);
      emit('charge.dispute.funds_withdrawn', dispute);
      return dispute;
    },

    /** @param {Reversal} dispute @param {'won' | 'lost'} status */
    closeDispute: (dispute, status) => emit('charge.dispute.closed', Object.assign(reversals[dispute.id], { status })),
  };
}
