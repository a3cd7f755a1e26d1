import { APP_EDITION } from '#domain/users.js';
import { ApiError } from './errors.js';

/**
 * Whether the request comes from a page of the portal that was opened before an upgrade to this edition.
 * @param {import('fastify').FastifyRequest} request
 */
export const isOutdatedTab = ({ headers }) =>
  headers['sec-fetch-site'] === 'same-origin' && headers[APP_EDITION.header] !== APP_EDITION.value;

/** For what such a page would get wrong. Every release words this code as "refresh the page". */
export const reloadFirst = () => new ApiError(409, 'conflict', 'The portal has been upgraded. Reload the page.');

/** The first edition does not take credit off what it says is due. @param {{ creditCents: number }[]} accounts */
export function assertNoCredit(accounts) {
  if (accounts.some(({ creditCents }) => creditCents > 0)) throw reloadFirst();
}
