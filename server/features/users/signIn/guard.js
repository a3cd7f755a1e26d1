import { isDatabaseUnavailable } from '#server/db/pool.js';
import { ApiError, replyWithError } from '#server/http/errors.js';
import { assertOwnOrigin, readSessionCookie, setSessionCookie } from './sessionCookie.js';
import { createSessionFinder, findEnding } from './sessions.js';

/** @import { FastifyError, FastifyRequest } from 'fastify' */
/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const WRONG_ROLE = {
  staff: () => new ApiError(403, 'not_staff', 'Only staff may do this.'),
  coowner: () => new ApiError(403, 'not_coowner', 'Only a co-owner may do this.'),
};

const ENDED = {
  deleted: () => new ApiError(401, 'account_deleted', 'This account was deleted at its owner’s request.'),
  removed: () => new ApiError(401, 'staff_removed', 'This account is no longer on the staff.'),
};

/**
 * A request that was let in just before its account's deletion fails on whichever row it finds gone.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {FastifyError} error
 */
async function wasOvertakenByDeletion({ db }, { user, method }, error) {
  const isMissingRow = error instanceof ApiError ? error.status === 404 && method !== 'GET' : !error.validation;
  if (!user || !isMissingRow || isDatabaseUnavailable(error)) return false;
  // The lock waits for a deletion that is under way.
  const findAccount = db.selectFrom('users').select('id').where('id', '=', user.id).forKeyShare();
  return findAccount.executeTakeFirst().then(
    (account) => !account,
    () => false,
  );
}

/**
 * Before any body is read: who is asking, whether their role may, and whether they ask too often.
 * @param {App} app
 * @param {Portal} portal
 * @param {Awaited<ReturnType<typeof import('#server/http/rateLimits.js').createRateLimits>>} limits
 */
export function guardRoutes(app, portal, { limitAccount, limitAddress, limitMail }) {
  const findSession = createSessionFinder(portal);
  app.decorateRequest('user');
  app.setErrorHandler(async (/** @type {FastifyError} */ error, request, reply) => {
    const isDeleted = await wasOvertakenByDeletion(portal, request, error);
    return replyWithError(isDeleted ? ENDED.deleted() : error, request, reply);
  });

  app.addHook('onRequest', async (request, reply) => {
    const { access = 'user', rateLimit, sendsMail } = request.routeOptions.config;
    if (sendsMail) await limitMail(request, reply);
    if (access === 'public') return rateLimit === false ? undefined : limitAddress(request, reply);

    const bearerToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const token = bearerToken ?? readSessionCookie(request);
    const session = token && (await findSession(token));
    if (!session) {
      await limitAddress(request, reply);
      const ending = token ? await findEnding(portal.db, token) : undefined;
      throw ending ? ENDED[ending.reason]() : new ApiError(401, 'signed_out', 'Sign in first.');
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
