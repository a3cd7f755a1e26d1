export const TIMEOUT_MS = 8000;

/**
 * @typedef {object} ChatSettings
 * @property {string} url
 * @property {string} userId The administrator account through which the portal acts.
 * @property {string} token That account's personal access token.
 * @property {string} tokenSecret The workspace's CREATE_TOKENS_FOR_USERS_SECRET.
 * @property {string} webhookToken
 */

/** Rocket.Chat refused a call, or gave no answer (`status` 0, `code` 'unreachable'). */
export class ChatError extends Error {
  /**
   * @param {string} endpoint
   * @param {{ status: number, code: string, retryAfterSeconds?: number, cause?: unknown }} failure
   */
  constructor(endpoint, { status, code, retryAfterSeconds, cause }) {
    super(`Rocket.Chat ${endpoint}: ${code}${status ? ` (HTTP ${status})` : ''}`, { cause });
    this.name = 'ChatError';
    this.status = status;
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * For `.catch()`: turns the named refusals into null and lets any other failure through.
 * @param {string[]} codes
 */
export function nullOn(...codes) {
  return (/** @type {unknown} */ error) => {
    if (error instanceof ChatError && codes.includes(error.code)) return null;
    throw error;
  };
}

/** @param {string} endpoint @param {Response} response */
async function readRefusal(endpoint, response) {
  // A proxy in front of the workspace answers in HTML.
  const body = /** @type {{ errorType?: string, error?: string, message?: string }} */ (
    await response.json().catch(() => ({}))
  );
  const resetAt = Number(response.headers.get('x-ratelimit-reset'));
  return new ChatError(endpoint, {
    status: response.status,
    code: body.errorType ?? body.error ?? body.message ?? response.statusText,
    retryAfterSeconds: response.status === 429 && resetAt ? Math.ceil((resetAt - Date.now()) / 1000) : undefined,
  });
}

/**
 * Rocket.Chat's REST API, called as the portal's own account.
 * @param {ChatSettings} settings
 */
export function createChatApi({ url, userId, token }) {
  const baseUrl = `${url}/api/v1`;

  /**
   * @template Reply
   * @param {string} endpoint
   * @param {{ query?: Record<string, string>, body?: object }} input
   * @returns {Promise<Reply>}
   */
  async function call(endpoint, { query, body }) {
    try {
      const response = await fetch(`${baseUrl}/${endpoint}${query ? `?${new URLSearchParams(query)}` : ''}`, {
        method: body ? 'POST' : 'GET',
        headers: { 'x-user-id': userId, 'x-auth-token': token, ...(body && { 'content-type': 'application/json' }) },
        body: body && JSON.stringify(body),
        // The token is in a custom header, which fetch would carry to wherever a redirect points.
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw await readRefusal(endpoint, response);
      return /** @type {Reply} */ (await response.json());
    } catch (cause) {
      throw cause instanceof ChatError ? cause : new ChatError(endpoint, { status: 0, code: 'unreachable', cause });
    }
  }

  return {
    /** @template Reply @param {string} endpoint @param {Record<string, string>} [query] @returns {Promise<Reply>} */
    get: (endpoint, query) => call(endpoint, { query }),
    /** @template Reply @param {string} endpoint @param {object} body @returns {Promise<Reply>} */
    post: (endpoint, body) => call(endpoint, { body }),
  };
}

/** @typedef {ReturnType<typeof createChatApi>} ChatApi */
