import { isAllowed } from './workspace.js';

/** @import { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify' */
/** @import { User, Workspace } from './workspace.js' */

const RATE_WINDOW_MS = 60_000;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

class Refusal extends Error {
  /** @param {number} status @param {object} body */
  constructor(status, body) {
    super('Refused');
    this.status = status;
    this.body = body;
  }
}

/** A 400, with `errorType` when Rocket.Chat gives one. @param {string} text @param {string} [code] */
export const failure = (text, code) =>
  new Refusal(400, { success: false, ...(code ? { error: `${text} [${code}]`, errorType: code } : { error: text }) });

export const forbidden = () =>
  new Refusal(403, {
    success: false,
    error: 'User does not have the permissions required for this action [error-unauthorized]',
  });

export const tooManyRequests = () => ({
  success: false,
  error: 'Error, too many requests. Please slow down. [error-too-many-requests]',
});

/** @template Item @param {Item[]} items @param {{ count?: string, offset?: string }} query */
export function pageOf(items, { count, offset = '0' }) {
  return items.slice(Number(offset), Number(offset) + Math.min(Number(count) || DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE));
}

/**
 * @typedef {object} Endpoint
 * @property {string} [permission] Without it, the answer is 403.
 * @property {string[]} [required]
 * @property {string[]} [optional] When given, any key in neither list is refused.
 */

/** @param {Endpoint} endpoint @param {Record<string, unknown>} input */
function checkKeys({ required = [], optional }, input) {
  const missing = required.find((key) => input[key] === undefined);
  if (missing) throw failure(`must have required property '${missing}'`, 'invalid-params');
  if (optional && Object.keys(input).some((key) => ![...required, ...optional].includes(key))) {
    throw failure('must NOT have additional properties', 'invalid-params');
  }
}

/**
 * What every REST endpoint shares: CORS, sign-in, the rate limit, permissions and the shapes of errors.
 * @param {FastifyInstance} app
 * @param {Workspace} workspace
 */
export function createRestApi(app, workspace) {
  const { settings, secrets } = workspace;
  /** @type {Map<string, { count: number, resetAt: number }>} */
  const callCounts = new Map();

  /** @param {FastifyRequest} request */
  function authenticate({ headers }) {
    const token = String(headers['x-auth-token']);
    const user = workspace.users.find(({ _id }) => _id === headers['x-user-id']);
    if (user?.tokens.includes(token) || (user?._id === secrets.adminId && token === secrets.accessToken)) return user;
    throw new Refusal(401, { status: 'error', message: 'You must be logged in to do this.' });
  }

  /** Counts by address, the stricter of the two ways in which releases count. @param {FastifyRequest} request @param {FastifyReply} reply */
  function limitRate(request, reply) {
    const key = `${request.ip} ${request.routeOptions.url}`;
    const last = callCounts.get(key);
    const calls = last && last.resetAt > Date.now() ? last : { count: 0, resetAt: Date.now() + RATE_WINDOW_MS };
    calls.count += 1;
    callCounts.set(key, calls);
    const limit = Number(settings.API_Enable_Rate_Limiter_Limit_Calls_Default);
    reply.headers({
      'x-ratelimit-limit': limit,
      'x-ratelimit-remaining': Math.max(limit - calls.count, 0),
      'x-ratelimit-reset': calls.resetAt,
    });
    if (calls.count > limit) throw new Refusal(429, tooManyRequests());
  }

  /** @param {string | undefined} origin */
  const isOriginAllowed = (origin) =>
    settings.API_Enable_CORS &&
    ['*', origin].some((name) =>
      String(settings.API_CORS_Origin)
        .split(',')
        .includes(name ?? ''),
    );

  app.addHook('onSend', async ({ headers: { origin } }, reply) => {
    if (!origin || !isOriginAllowed(origin)) return;
    reply.header('access-control-allow-origin', origin);
    reply.header(
      'access-control-allow-headers',
      'Origin, X-Requested-With, Content-Type, Accept, X-User-Id, X-Auth-Token',
    );
  });

  app.options('/api/v1/*', async ({ headers }, reply) => {
    if (!settings.API_Enable_CORS) return reply.code(405).send('CORS not enabled.');
    return reply.code(isOriginAllowed(headers.origin) ? 200 : 403).send();
  });

  /**
   * @template Input
   * @param {'GET' | 'POST'} method
   * @param {string} name
   * @param {Endpoint} endpoint
   * @param {(user: User, input: Input) => object | void} handle
   */
  return function addEndpoint(method, name, endpoint, handle) {
    app.route({
      method,
      url: `/api/v1/${name}`,
      async handler(request, reply) {
        try {
          const user = authenticate(request);
          if (!isAllowed(workspace, user, 'api-bypass-rate-limit')) limitRate(request, reply);
          const input = Object.assign({}, request.params, method === 'GET' ? request.query : request.body);
          checkKeys(endpoint, input);
          if (endpoint.permission && !isAllowed(workspace, user, endpoint.permission)) throw forbidden();
          return { ...handle(user, /** @type {Input} */ (input)), success: true };
        } catch (error) {
          if (error instanceof Refusal) return reply.code(error.status).send(error.body);
          throw error;
        }
      },
    });
  };
}

/** @typedef {ReturnType<typeof createRestApi>} AddEndpoint */
