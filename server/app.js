import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { features } from './features/index.js';
import { guardRoutes } from './features/users/signIn/guard.js';
import { notFound, replyWithError } from './http/errors.js';
import { checkInput, MAX_BODY_BYTES } from './http/input.js';
import { describeApi } from './http/openApi.js';
import { createRateLimits, RATE_LIMITS } from './http/rateLimits.js';
import { RequestLog } from './http/requestLog.js';
import { serializerCompiler } from './http/schemaCompilers.js';
import { protectApi } from './http/securityHeaders.js';
import { discardUnreadUploads } from './http/unreadUploads.js';
import { serveWebApp } from './http/webApp.js';

/** @import { App } from './http/fastify.js' */
/** @import { Portal } from './portal.js' */

/** Long enough for a 50 MB upload on a slow line. */
export const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SMALLEST_COMPRESSED_BYTES = 16 * 1024;

/**
 * The HTTP server, not yet listening.
 * @param {Portal} portal
 * @param {{ rateLimits?: typeof RATE_LIMITS }} [options]
 */
export async function buildApp(portal, { rateLimits = RATE_LIMITS } = {}) {
  /** @type {App} */
  const app = Fastify({
    loggerInstance: /** @type {import('fastify').FastifyBaseLogger} */ (portal.log),
    logController: new RequestLog(),
    trustProxy: portal.settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  discardUnreadUploads(app);
  app.setNotFoundHandler(() => Promise.reject(notFound('route')));

  app.get('/', (_request, reply) => reply.redirect('/app/'));
  await app.register(serveWebApp, { prefix: '/app', settings: portal.settings });

  await app.register(async (/** @type {App} */ api) => {
    await api.register(cookie);
    await api.register(multipart);
    await api.register(compress, {
      encodings: ['gzip'],
      threshold: SMALLEST_COMPRESSED_BYTES,
      globalDecompression: false,
    });
    protectApi(api);
    guardRoutes(api, portal, await createRateLimits(api, rateLimits));
    checkInput(api);
    api.setSerializerCompiler(serializerCompiler);
    await describeApi(api);
    // Each set of routes has a scope of its own, so that a body parser which it adds reaches no other.
    for (const routes of features.flatMap((feature) => feature.routes ?? [])) {
      await api.register(async (/** @type {App} */ scope) => routes(scope, portal));
    }
  });
  return app;
}
