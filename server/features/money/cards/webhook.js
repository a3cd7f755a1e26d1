import { Type } from 'typebox';
import { checkCardAccount } from '#server/features/buildings/index.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { asRefusal } from '#server/http/stripeRefusal.js';
import { isWatched } from './accountSweep.js';
import { applyIntent } from './outcomes.js';
import { applyMovement } from './returns.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { StripeGateway } from '#server/gateways/stripe.js' */
/** @import { Intent } from '#server/gateways/stripeEvents.js' */
/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const THIN_EVENT = 'Stripe sent a thin event. Make the webhook endpoint again in Stripe, with snapshot payloads.';

/** @param {StripeGateway} stripe @param {FastifyRequest} request */
function verify(stripe, { body, headers }) {
  try {
    return stripe.readWebhook(/** @type {Buffer} */ (body), String(headers['stripe-signature']));
  } catch {
    throw new ApiError(400, 'invalid_signature', 'The body is not a recent event signed by Stripe.');
  }
}

/**
 * Success and cancellation are final, so their events can be trusted at any age. A decline may have been overtaken by
 * another try in the same sheet.
 * @param {StripeGateway} stripe
 * @param {Intent} reported
 */
async function latestOf(stripe, reported) {
  if (reported.status !== 'waiting' || !reported.attemptId) return reported;
  const current = await stripe.findIntent(reported.id, reported.accountId);
  if (!current) return reported;
  const isTryingAgain = current.status === 'authenticating' || current.status === 'processing';
  return isTryingAgain ? current : { ...current, decline: current.decline ?? reported.decline };
}

/** @param {App} app A scope of its own, since the signature covers the body exactly as it was sent. @param {Portal} portal */
export function webhookRoute(app, portal) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.post(
    '/webhooks/stripe',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Receive a signed event from Stripe', response: { 200: Type.Object({}) } },
    },
    async (request) => {
      const { stripe } = portal;
      if (!stripe) throw notFound('route');
      const { intent, movement, changedAccountId, isThin } = verify(stripe, request);
      if (isThin) {
        portal.log.error(THIN_EVENT);
        throw new ApiError(400, 'thin_event', THIN_EVENT);
      }
      try {
        // The platform may have connected accounts that are none of the portal's business.
        if (intent && (await isWatched(portal.db, intent.accountId)))
          await applyIntent(portal, await latestOf(stripe, intent));
        if (changedAccountId) await checkCardAccount(portal, changedAccountId);
        if (movement) await applyMovement(portal, stripe, movement);
      } catch (error) {
        throw asRefusal(portal, error);
      }
      return {};
    },
  );
}
