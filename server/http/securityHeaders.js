import helmet from '@fastify/helmet';

/** @import { Settings } from '#server/settings.js' */
/** @import { App } from './fastify.js' */

const STRIPE_SCRIPTS = ['https://js.stripe.com', 'https://*.js.stripe.com'];

/** @param {Settings} settings */
function contentPolicy({ stripe, chat }) {
  const chatOrigin = chat && new URL(chat.url).origin;
  const stripeScripts = stripe ? STRIPE_SCRIPTS : [];
  return {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'", ...stripeScripts],
    // React Native for the web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    manifestSrc: ["'self'"],
    workerSrc: ["'self'"],
    connectSrc: [
      "'self'",
      'blob:',
      'data:',
      ...(stripe ? [new URL(stripe.apiUrl ?? 'https://api.stripe.com').origin] : []),
      ...(chatOrigin ? [chatOrigin, chatOrigin.replace(/^http/, 'ws')] : []),
    ],
    frameSrc: stripe ? [...stripeScripts, 'https://hooks.stripe.com'] : ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  };
}

/**
 * The full set, for what a browser shows as a page.
 * @param {App} app
 * @param {Settings} settings
 */
export const protectPages = (app, settings) =>
  app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings) } });

const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/**
 * The few that matter for data, which is never cached, framed or taken for a page.
 * @param {App} app
 */
export const protectApi = (app) =>
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
