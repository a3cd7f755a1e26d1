/** A refusal, in the shape that Stripe's API gives it. */
export class Refusal extends Error {
  /**
   * @param {number} status
   * @param {string} message
   * @param {Record<string, unknown>} [details] `code`, `param`, or a `type` other than an invalid request.
   */
  constructor(status, message, details = {}) {
    super(message);
    this.status = status;
    this.body = { error: { type: 'invalid_request_error', message, ...details } };
  }
}

/** @param {string} param @param {string} code @param {string} message */
export const badParameter = (param, code, message) => new Refusal(400, message, { code, param });

/** The body of a failure forced by a test. @param {number} status */
export function forcedFailure(status) {
  return status === 429
    ? new Refusal(status, 'Request rate limit exceeded.', { code: 'rate_limit' }).body
    : new Refusal(status, 'An unknown error occurred.', { type: 'api_error' }).body;
}
