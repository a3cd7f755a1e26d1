import { ApiError } from './errors.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

/** A 409 that says what the server has, so that the person can be shown it. */
export class Conflict extends ApiError {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{ saved?: object, current?: object }} state `saved` is what the route would have answered.
   */
  constructor(code, message, state) {
    super(409, code, message);
    this.state = state;
  }
}

/**
 * Leaves any other error to the next handler.
 * @param {unknown} error
 * @param {FastifyRequest} request
 * @param {FastifyReply} reply
 */
export function replyWithConflict(error, request, reply) {
  if (!(error instanceof Conflict)) throw error;
  const { code, message, state } = error;
  // Through the route's own schema, which drops the columns that the API does not show.
  const [success] = Object.keys(request.routeOptions.schema?.response ?? {});
  const saved = state.saved && JSON.parse(String(reply.serializeInput({ ...state.saved }, success)));
  return reply.status(409).send({ code, message, saved, current: state.current });
}
