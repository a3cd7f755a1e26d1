import {
  handleURLCallback,
  initPaymentSheet,
  initStripe,
  PaymentSheetError,
  presentPaymentSheet,
} from '@stripe/stripe-react-native';
import { Linking } from 'react-native';

/** @import { Decline } from '#domain/schemas/money/calls' */

/**
 * @typedef {object} CardSheetOptions
 * @property {string} publishableKey
 * @property {string} clientSecret
 * @property {string | null} stripeAccountId The connected account that the intent lives on.
 * @property {string} merchantName
 * @property {string} locale
 * @property {{ action: string, ground: string, text: string, danger: string }} colors
 * @property {unknown} host The view that receives the card fields, where they are part of the page.
 *
 * @typedef {object} CardOutcome None of these proves anything about the money: only the server's word does.
 * @property {'completed' | 'closed' | 'declined'} status After `declined`, the sheet takes another card.
 * @property {Decline} [decline]
 *
 * @typedef {{ confirm: () => Promise<CardOutcome>, dispose: () => void }} CardSheet
 */

const URL_SCHEME = 'copro';

/** Stripe's PaymentSheet covers the app, with its own button, and shows declines itself. @type {boolean} */
export const HAS_OWN_BUTTON = true;

/** @param {CardSheetOptions} options @returns {Promise<CardSheet>} */
export async function prepareCardSheet({ publishableKey, clientSecret, stripeAccountId, merchantName }) {
  await initStripe({ publishableKey, stripeAccountId: stripeAccountId ?? undefined, urlScheme: URL_SCHEME });
  const prepared = await initPaymentSheet({
    merchantDisplayName: merchantName,
    paymentIntentClientSecret: clientSecret,
    returnURL: `${URL_SCHEME}://stripe-redirect`,
    defaultBillingDetails: { address: { country: 'FR' } },
  });
  if (prepared.error) throw prepared.error;
  // Lets the bank's 3-D Secure page close itself.
  const links = Linking.addEventListener('url', ({ url }) => handleURLCallback(url));

  return {
    async confirm() {
      const { error } = await presentPaymentSheet();
      if (!error) return { status: 'completed' };
      if (error.code === PaymentSheetError.Canceled) return { status: 'closed' };
      throw error;
    },
    dispose: () => links.remove(),
  };
}
