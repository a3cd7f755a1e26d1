import { LogController } from 'fastify';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

const SLOW_MS = 1000;

/** One line a request, by route: the address itself can hold a sign-in code or a searched name. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  /**
   * @override
   * @param {Error | null | undefined} _error
   * @param {FastifyRequest} request
   * @param {FastifyReply} reply
   */
  requestCompleted(_error, request, { statusCode: status, elapsedTime }) {
    const level = status >= 400 || elapsedTime > SLOW_MS ? 'info' : 'debug';
    const { method, routeOptions } = request;
    request.log[level]({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'request');
  }
}
