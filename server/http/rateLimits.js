import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ApiError } from './errors.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */
/** @import { App } from './fastify.js' */

/**
 * Requests allowed in each window, by each server process. An address gets what a whole building needs to sign in at
 * once (four requests a person); past sign-in, only the account counts.
 */
export const RATE_LIMITS = { windowMs: 10_000, perAccount: 300, perAddress: 600 };
/** Requests that send an e-mail get an address's allowance once in this many windows: an hour. */
const MAIL_WINDOWS = 360;

const CALLERS_REMEMBERED = 100_000;

/**
 * By how many minutes the clock has been moved since the process began. Counts are kept apart by it: a window opened
 * by a clock that ran ahead would not close until that date came round again.
 */
const clockShift = () => Math.round((Date.now() - performance.timeOrigin - performance.now()) / 60_000);

/**
 * @param {App} app
 * @param {typeof RATE_LIMITS} limits
 */
export async function createRateLimits(app, { windowMs, perAccount, perAddress }) {
  await app.register(rateLimit, { global: false, timeWindow: windowMs, cache: CALLERS_REMEMBERED });

  /**
   * @param {number} max
   * @param {(request: FastifyRequest) => string} callerOf
   */
  function createLimit(max, callerOf, timeWindow = windowMs) {
    const count = app.createRateLimit({
      max,
      timeWindow,
      keyGenerator: (request) => `${clockShift()} ${callerOf(request)}`,
    });
    return async (/** @type {FastifyRequest} */ request, /** @type {FastifyReply} */ reply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply.header('retry-after', usage.ttlInSeconds);
      throw new ApiError(429, 'too_fast', `Too many requests. Try again in ${usage.ttlInSeconds} s.`);
    };
  }

  return {
    limitAccount: createLimit(perAccount, (request) => request.user.id),
    limitAddress: createLimit(perAddress, (request) => normalizeIP(request.ip)),
    limitMail: createLimit(perAddress, (request) => normalizeIP(request.ip), MAIL_WINDOWS * windowMs),
  };
}
