import { SESSION_IDLE_MS } from '#domain/users.js';
import { ApiError } from '#server/http/errors.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { Settings } from '#server/settings.js' */

const COOKIE_NAME = 'copro_session';

/**
 * @param {Settings} settings
 * @returns {import('@fastify/cookie').CookieSerializeOptions}
 */
const cookieOptions = ({ publicUrl }) => ({
  path: '/',
  httpOnly: true,
  sameSite: 'lax',
  secure: publicUrl.startsWith('https:'),
});

/** @param {FastifyRequest} request */
export const readSessionCookie = (request) => request.cookies[COOKIE_NAME];

/**
 * @param {FastifyReply} reply
 * @param {Settings} settings
 * @param {string} token
 */
export const setSessionCookie = (reply, settings, token) =>
  reply.setCookie(COOKIE_NAME, token, { ...cookieOptions(settings), maxAge: SESSION_IDLE_MS.coowner / 1000 });

/**
 * @param {FastifyReply} reply
 * @param {Settings} settings
 */
export const clearSessionCookie = (reply, settings) => reply.clearCookie(COOKIE_NAME, cookieOptions(settings));

/**
 * A browser sends its cookie whichever site asks, so a write must come from the portal's own pages.
 * @param {FastifyRequest} request
 * @param {Settings} settings
 */
export function assertOwnOrigin({ method, headers }, { publicUrl }) {
  // Some browsers leave Origin out. No page can forge Sec-Fetch-Site.
  const isOwn =
    headers.origin === undefined
      ? headers['sec-fetch-site'] === 'same-origin'
      : headers.origin === new URL(publicUrl).origin;
  if (method === 'GET' || method === 'HEAD' || isOwn) return;
  throw new ApiError(403, 'wrong_origin', `Open the portal at ${publicUrl}.`);
}
