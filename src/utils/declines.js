import i18next from 'i18next';

/** @import { Decline } from '#domain/schemas/money/calls' */

/** Stripe's codes that call for the same advice. Those it asks merchants not to reveal read as a plain decline. */
const CODES_BY_REASON = {
  declined: [
    'card_declined',
    'generic_decline',
    'fraudulent',
    'lost_card',
    'stolen_card',
    'pickup_card',
    'merchant_blacklist',
  ],
  callBank: [
    'do_not_honor',
    'call_issuer',
    'transaction_not_allowed',
    'not_permitted',
    'restricted_card',
    'invalid_account',
  ],
  insufficientFunds: ['insufficient_funds'],
  limit: ['card_velocity_exceeded', 'withdrawal_count_limit_exceeded', 'invalid_amount'],
  expired: ['expired_card'],
  details: [
    'incorrect_cvc',
    'invalid_cvc',
    'incorrect_number',
    'invalid_number',
    'invalid_expiry_month',
    'invalid_expiry_year',
  ],
  unsupported: ['card_not_supported', 'currency_not_supported'],
  authentication: ['authentication_required', 'payment_intent_authentication_failure'],
  tryLater: ['processing_error', 'issuer_not_available', 'try_again_later', 'reenter_transaction'],
  testMode: ['test_mode_live_card'],
};

/** In the user's language, or in Stripe's own words for a code that has no translation. @param {Decline} decline */
export function describeDecline({ code, message }) {
  const reason = Object.entries(CODES_BY_REASON).find(([, codes]) => codes.includes(code))?.[0];
  return !reason && message ? message : i18next.t(`payments.declines.${reason ?? 'declined'}`);
}
