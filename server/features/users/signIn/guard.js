import { ApiError } from '#server/http/errors.js';
import { assertOwnOrigin, readSessionCookie, setSessionCookie } from './sessionCookie.js';
import { createSessionFinder, isOfDeletedAccount } from './sessions.js';

/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const WRONG_ROLE = {
  staff: () => new ApiError(403, 'not_staff', 'Only staff may do this.'),
  coowner: () => new ApiError(403, 'not_coowner', 'Only a co-owner may do this.'),
};

/**
 * Before any body is read: who is asking, whether their role may, and whether they ask too often.
 * @param {App} app
 * @param {Portal} portal
 * @param {Awaited<ReturnType<typeof import('#server/http/rateLimits.js').createRateLimits>>} limits
 */
export function guardRoutes(app, portal, { limitAccount, limitAddress }) {
  const findSession = createSessionFinder(portal);
  app.decorateRequest('user');

  app.addHook('onRequest', async (request, reply) => {
    const { access = 'user', rateLimit } = request.routeOptions.config;
    if (access === 'public') return rateLimit === false ? undefined : limitAddress(request, reply);

    const bearerToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const token = bearerToken ?? readSessionCookie(request);
    const session = token && (await findSession(token));
    if (!session) {
      await limitAddress(request, reply);
      if (token && (await isOfDeletedAccount(portal.db, token)))
        throw new ApiError(401, 'account_deleted', 'This account was deleted at its owner’s request.');
      throw new ApiError(401, 'signed_out', 'Sign in first.');
    }
    request.user = session.user;
    await limitAccount(request, reply);

    if (!bearerToken) {
      assertOwnOrigin(request, portal.settings);
      if (session.isRenewed) setSessionCookie(reply, portal.settings, token);
    }
    if (access !== 'user' && access !== request.user.role) throw WRONG_ROLE[access]();
  });
}
