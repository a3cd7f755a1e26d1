/**
 * @typedef {{ code: string, decline_code?: string, message: string }} CardError
 * @typedef {{ needsAuthentication?: boolean, error?: CardError }} TestCard
 */

const DECLINED = { code: 'card_declined', decline_code: 'generic_decline', message: 'Your card was declined.' };

/** @type {Record<string, TestCard>} */
const OUTCOMES = {
  4242424242424242: {},
  4000000000000002: { error: DECLINED },
  4000000000009995: {
    error: { code: 'card_declined', decline_code: 'insufficient_funds', message: 'Your card has insufficient funds.' },
  },
  4000000000003220: { needsAuthentication: true },
  4000008400001629: { needsAuthentication: true, error: DECLINED },
};

export const TEST_CARDS = {
  succeeds: '4242424242424242',
  declined: '4000000000000002',
  insufficientFunds: '4000000000009995',
  authenticates: '4000000000003220',
  authenticatesThenDeclined: '4000008400001629',
};

export const AUTHENTICATION_FAILURE = {
  code: 'payment_intent_authentication_failure',
  message: 'We are unable to authenticate your payment method. Please choose a different payment method and try again.',
};

/** As in Stripe's test mode, any other number is declined. @param {string} number @returns {TestCard} */
export function findTestCard(number) {
  const error = {
    code: 'card_declined',
    decline_code: 'test_mode_live_card',
    message: 'Your card was declined. Your request was in test mode, but used a non test card.',
  };
  return Object.hasOwn(OUTCOMES, number) ? OUTCOMES[number] : { error };
}
