import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { notFound } from './errors.js';
import { protectPages } from './securityHeaders.js';

/** @import { Settings } from '#server/settings.js' */
/** @import { App } from './fastify.js' */

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));
/** The build names these files after their content. */
const HASHED_FILES = '/app/assets/';

/**
 * Serves the web build. Register it under /app.
 * @param {App} app
 * @param {{ settings: Settings }} options
 */
export async function serveWebApp(app, { settings }) {
  await protectPages(app, settings);
  await app.register(staticFiles, {
    root: WEB_APP_DIRECTORY,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });
  app.addHook('onSend', async (request, reply) => {
    const isImmutable = reply.statusCode < 400 && request.url.startsWith(HASHED_FILES);
    reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    // A policy means nothing on these, and would be a hundredth of a first visit.
    if (isImmutable) reply.raw.removeHeader('content-security-policy');
    if (request.url === '/app/root-worker.js') reply.header('service-worker-allowed', '/');
  });

  // Any other address is one of the app's pages, unless it names a file.
  app.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || extname(request.url.split('?')[0])) throw notFound('file');
    return reply.sendFile('index.html');
  });
}
