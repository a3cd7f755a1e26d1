import i18next from 'i18next';

/**
 * How every request fails: the server's `{code, fields}` and status, or `offline` or `timeout` with no status.
 * A write that was cut off on its way is `unanswered` rather than `offline`, since it may have been carried out.
 * A 409 may bring the record that was already `saved`, or the `current` value of what has changed since it was seen.
 * @typedef {{ code: string, status?: number, fields?: Record<string, string>, saved?: any, current?: object }} Problem
 */

/** @type {Record<number, string>} */
const CODE_BY_STATUS = { 400: 'invalid', 404: 'not_found', 409: 'conflict', 413: 'too_large', 429: 'too_fast' };

const asProblem = (/** @type {unknown} */ error) => /** @type {Partial<Problem>} */ (error ?? {});

export const codeOf = (/** @type {unknown} */ error) => asProblem(error).code;
export const statusOf = (/** @type {unknown} */ error) => asProblem(error).status;
export const fieldErrorsOf = (/** @type {unknown} */ error) => asProblem(error).fields;
export const savedOf = (/** @type {unknown} */ error) => asProblem(error).saved;
export const currentOf = (/** @type {unknown} */ error) => asProblem(error).current;
export const isConnectionError = (/** @type {unknown} */ error) =>
  ['offline', 'timeout', 'unanswered'].includes(codeOf(error) ?? '');

/**
 * A failure in the user's language. A newer server's unknown code falls back on its status.
 * @param {unknown} error
 */
export const describeError = (error) =>
  i18next.t([`errors.${codeOf(error)}`, `errors.${CODE_BY_STATUS[statusOf(error) ?? 0]}`, 'errors.unknown']);

/** @param {string} fieldError A code, with its limit after a colon if it has one: `too_long:500`. */
export function describeFieldError(fieldError) {
  const [code, limit] = String(fieldError).split(':');
  const values = { limit: limit && Number(limit).toLocaleString(i18next.language) };
  return i18next.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], values);
}
