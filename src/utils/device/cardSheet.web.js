/** @import { CardSheet, CardSheetOptions } from './cardSheet' */
import { declineOf } from '#domain/accounting/payments';

/** The Payment Element is only the card fields: the page around it has the button. */
export const HAS_OWN_BUTTON = false;

/** @param {CardSheetOptions} options @returns {Promise<CardSheet>} */
export async function prepareCardSheet({ publishableKey, clientSecret, stripeAccountId, locale, colors, host }) {
  // Stripe's script is fetched at the first Pay, and not for someone who only reads their balance.
  const { loadStripe } = await import('@stripe/stripe-js/pure');
  const stripe = await loadStripe(publishableKey, {
    locale: locale === 'en' ? 'en' : 'fr',
    ...(stripeAccountId && { stripeAccount: stripeAccountId }),
  });
  if (!stripe) throw new Error('Stripe.js did not load.');

  const variables = {
    colorPrimary: colors.action,
    colorBackground: colors.ground,
    colorText: colors.text,
    colorDanger: colors.danger,
  };
  const elements = stripe.elements({ clientSecret, appearance: { variables } });
  const fields = elements.create('payment');
  await new Promise((resolve, reject) => {
    fields.on('ready', resolve).on('loaderror', ({ error }) => reject(error));
    fields.mount(/** @type {HTMLElement} */ (host));
  });

  return {
    async confirm() {
      const confirmParams = { return_url: window.location.href };
      const { error } = await stripe.confirmPayment({ elements, confirmParams, redirect: 'if_required' });
      if (!error) return { status: 'completed' };
      // The intent was cancelled or paid from elsewhere, and only the server can say which.
      if (error.code === 'payment_intent_unexpected_state') return { status: 'closed' };
      // The fields show what is missing, and nothing was sent.
      if (error.type === 'validation_error') return { status: 'declined' };
      if (error.type === 'card_error' || error.code === 'payment_intent_authentication_failure')
        return { status: 'declined', decline: declineOf(error) };
      // After a lost answer or a fault at Stripe, the card may have been charged.
      throw error;
    },
    dispose: () => fields.destroy(),
  };
}
