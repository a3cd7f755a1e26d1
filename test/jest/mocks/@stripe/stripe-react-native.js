import { device } from '#test/jest/device.js';

export const PaymentSheetError = { Failed: 'Failed', Canceled: 'Canceled', Timeout: 'Timeout' };

let publishableKey;
let stripeAccountId;
let setup;

export const initStripe = async (params) => void ({ publishableKey, stripeAccountId } = params);
export const handleURLCallback = async () => false;

export async function initPaymentSheet(params) {
  const isValid =
    publishableKey && params.merchantDisplayName && /^pi_\w+_secret_\w+$/.test(params.paymentIntentClientSecret);
  setup = isValid ? params : undefined;
  return isValid ? {} : { error: { code: PaymentSheetError.Failed, message: 'Invalid PaymentSheet configuration.' } };
}

/** `device.inPaymentSheet(clientSecret, stripeAccountId)` is what the person does, and gives the error code that ends the sheet, if any. */
export async function presentPaymentSheet() {
  const code = setup
    ? await device.inPaymentSheet(setup.paymentIntentClientSecret, stripeAccountId)
    : PaymentSheetError.Failed;
  return code ? { error: { code, message: 'The payment flow did not complete.' } } : {};
}
