import { isStripeError } from '#server/gateways/stripe.js';
import { ApiError } from './errors.js';

/** @import { Portal } from '#server/portal.js' */

/**
 * Turns Stripe's silence or refusal into an answer that says to try later. Its messages can quote a key, so only their
 * codes are logged.
 * @param {Portal} portal
 * @param {unknown} error
 */
export function asRefusal(portal, error) {
  if (!isStripeError(error)) return error;
  const { type, code, param, statusCode, requestId } = error;
  portal.log.error({ stripe: { type, code, param, statusCode, requestId } }, 'Stripe request failed');
  return new ApiError(503, 'card_service_unavailable', 'Stripe could not be reached, or refused the request.');
}
