import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { MAX_REASON_LENGTH } from './calls.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Rules } from '#domain/validation.js' */

export const PAYMENT_STATUSES = /** @type {const} */ (['pending', 'succeeded', 'failed', 'cancelled', 'reversed']);
export const RECORDED_METHODS = /** @type {const} */ (['transfer', 'cheque']);
/** A `credit` settles calls as money does, though none came: a credit note, an opening credit or an adjustment. */
export const PAYMENT_METHODS = /** @type {const} */ (['card', ...RECORDED_METHODS, 'debit', 'credit']);

/** What staff are asked to look at. */
export const FLAG_KINDS = /** @type {const} */ ([
  'refund',
  'refund_failed',
  'dispute',
  'dispute_lost',
  'dispute_won',
  // Money for a call that was already paid or withdrawn.
  'surplus',
  // Money that matches no payment, or not its amount.
  'unmatched',
  // An attempt given up although Stripe could not confirm that it was cancelled.
  'unverified',
]);

/**
 * @typedef {(typeof PAYMENT_STATUSES)[number]} PaymentStatus
 * @typedef {(typeof PAYMENT_METHODS)[number]} PaymentMethod
 * @typedef {(typeof FLAG_KINDS)[number]} FlagKind
 */

/** The least that Stripe charges in euros. */
export const MIN_CARD_CENTS = 50;
export const MAX_CALLS_PER_PAYMENT = 500;
const MAX_PAYMENT_REFERENCE_LENGTH = 140;
/** A bank's wording adds its own words to the 140 characters that the payer wrote. */
export const MAX_WORDING_LENGTH = 400;
/** How long a card sheet may stay open before its attempt is given up. */
export const ATTEMPT_MINUTES = 30;

/** @param {Date} startedAt @param {Date} now */
export const isAttemptExpired = (startedAt, now) => now.getTime() - startedAt.getTime() >= ATTEMPT_MINUTES * 60_000;

/**
 * Why an amount cannot go to Stripe, as an error code.
 * @param {{ acceptsCards: boolean, amountCents: number }} payment
 */
export function cardRefusal({ acceptsCards, amountCents }) {
  if (!acceptsCards) return 'transfer_only';
  if (amountCents < MIN_CARD_CENTS) return 'below_card_minimum';
  return amountCents > MAX_AMOUNT_CENTS ? 'above_card_maximum' : null;
}

/** @param {{ type: string, code?: string, decline_code?: string, message?: string }} error From Stripe. */
export const declineOf = (error) => ({
  code: error.decline_code ?? error.code ?? error.type,
  message: error.message ?? null,
});

/** @param {string} today @returns {Rules[string]} */
export const pastDateRules = (today) => ({
  presence: true,
  calendarDate: true,
  custom: { test: (date) => date > today && 'date_in_future' },
});

/** A transfer or cheque, as staff record it. @param {CalendarDate} today @returns {Rules} */
export const recordedPaymentRules = (today) => ({
  method: { presence: true, inclusion: RECORDED_METHODS },
  date: pastDateRules(today),
  reference: { length: { maximum: MAX_PAYMENT_REFERENCE_LENGTH } },
  note: { length: { maximum: MAX_REASON_LENGTH } },
});

/** @type {Rules} */
export const periodRules = {
  from: { presence: true, calendarDate: true },
  to: {
    presence: true,
    calendarDate: true,
    custom: { test: (to, { from }) => to < from && 'period_ends_before_start' },
  },
};
