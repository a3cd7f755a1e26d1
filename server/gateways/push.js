import { importPKCS8, SignJWT } from 'jose';
import { PUSH_CHANNEL_ID } from '#domain/notifications.js';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
export const TIMEOUT_MS = 10_000;
const QUOTA_PAUSE_SECONDS = 60;
// FCM and APNs take 4,096 bytes in all. Even escaped, these leave room for the rest.
const TITLE_BYTES = 300;
const BODY_BYTES = 1200;

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {{ notificationId: string, targetType: string, targetId: string }} data
 *
 * @typedef {{ message?: string, status?: string,
 *   details?: { errorCode?: string, fieldViolations?: { field: string }[] }[] }} GoogleError
 */

/**
 * @template Body
 * @typedef {{ response: Response, body: Body | null }} Answer
 */

/** `deadToken`: forget the token. `refused`: a retry cannot help. `unavailable`: retry later. */
export class PushError extends Error {
  /**
   * @param {'deadToken' | 'refused' | 'unavailable'} reason
   * @param {string} message
   * @param {number} [retryAfterSeconds]
   */
  constructor(reason, message, retryAfterSeconds) {
    super(message);
    this.name = 'PushError';
    this.reason = reason;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/**
 * Firebase Cloud Messaging, HTTP v1. Google's own libraries cannot be pointed at another host.
 * @param {{ apiUrl: string, serviceAccount: { project_id: string, client_email: string,
 *   private_key: string, token_uri: string } }} settings
 */
export function createPush({ serviceAccount, apiUrl }) {
  const sendUrl = new URL(`/v1/projects/${serviceAccount.project_id}/messages:send`, apiUrl);
  /** @type {Promise<string> | null} */
  let accessToken = null;
  let renewAt = 0;

  async function requestAccessToken() {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(await importPKCS8(serviceAccount.private_key, 'RS256'));
    /** @type {Answer<{ access_token: string, expires_in: number, error?: string }>} */
    const { response, body } = await post(serviceAccount.token_uri, {
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    });
    if (isTemporary(response) || (response.ok && !body?.access_token)) throw unavailable(response);
    if (!response.ok || !body) {
      throw new PushError(
        'refused',
        `Google refused the key in FCM_SERVICE_ACCOUNT (${body?.error ?? response.status}). Check that it is not revoked and that this server's clock is right.`,
      );
    }
    renewAt = performance.now() + (body.expires_in - 60) * 1000;
    return body.access_token;
  }

  function getAccessToken() {
    if (accessToken && performance.now() < renewAt) return accessToken;
    renewAt = Infinity;
    accessToken = requestAccessToken().catch((error) => {
      accessToken = null;
      throw error;
    });
    return accessToken;
  }

  /** @param {object} request */
  async function submit(request) {
    /** @type {Answer<{ error?: GoogleError }>} */
    const { response, body } = await post(sendUrl, {
      headers: { authorization: `Bearer ${await getAccessToken()}`, 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    if (response.ok) return;

    const { status, details = [] } = body?.error ?? {};
    const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
    const blamesToken = details.some((detail) =>
      detail.fieldViolations?.some(({ field }) => field === 'message.token'),
    );
    if (errorCode === 'UNREGISTERED' || blamesToken)
      throw new PushError('deadToken', 'FCM no longer knows this device.');
    const isAccessTokenStale = response.status === 401 && !errorCode;
    if (isAccessTokenStale) accessToken = null;
    if (isAccessTokenStale || isTemporary(response)) throw unavailable(response);
    throw new PushError(
      'refused',
      `FCM refused the message (${errorCode ?? status ?? response.status}). Check that the Cloud Messaging API is on, that FCM_SERVICE_ACCOUNT and the app belong to one Firebase project, and that it has an APNs key.`,
    );
  }

  return {
    /**
     * @param {string} token
     * @param {PushMessage} message
     * @throws {PushError}
     */
    send: (token, message) => submit({ message: { token, ...toFcmMessage(message) } }),
    /** Has FCM judge a message without sending it. */
    check: () => submit({ validate_only: true, message: { topic: 'check', notification: { title: 'Check' } } }),
  };
}

/** @param {PushMessage} message */
function toFcmMessage({ title, body, data }) {
  return {
    notification: { title: cutToBytes(title, TITLE_BYTES), body: cutToBytes(body, BODY_BYTES) },
    data,
    // With the tag and the collapse id, a push repeated after a lost reply replaces the first.
    android: { priority: 'high', notification: { channel_id: PUSH_CHANNEL_ID, tag: data.notificationId } },
    apns: {
      headers: { 'apns-collapse-id': data.notificationId },
      // On iOS, expo-notifications takes its data from a top-level `body` alone.
      payload: { aps: { sound: 'default' }, body: data },
    },
  };
}

/**
 * @param {string} text
 * @param {number} limit
 */
function cutToBytes(text, limit) {
  const printable = text.replace(/\p{Cc}/gu, ' ');
  const { read } = new TextEncoder().encodeInto(printable, new Uint8Array(limit));
  return read < printable.length ? `${printable.slice(0, read)}…` : printable;
}

/**
 * @template Body
 * @param {string | URL} url
 * @param {RequestInit} request
 * @returns {Promise<Answer<Body>>}
 */
async function post(url, request) {
  const response = await fetch(url, { method: 'POST', signal: AbortSignal.timeout(TIMEOUT_MS), ...request }).catch(
    (error) => {
      throw new PushError('unavailable', `${new URL(url).host} did not answer: ${error.cause?.code ?? error.message}`);
    },
  );
  // A gateway in front of Google may answer in HTML.
  return { response, body: /** @type {Body | null} */ (await response.json().catch(() => null)) };
}

/** @param {Response} response */
function isTemporary({ status }) {
  return status === 429 || status >= 500;
}

/** @param {Response} response */
function unavailable({ status, headers }) {
  const retryAfter = headers.get('retry-after') ?? '';
  const askedSeconds = Number(retryAfter) || Math.ceil((Date.parse(retryAfter) - Date.now()) / 1000);
  const usualSeconds = status === 429 ? QUOTA_PAUSE_SECONDS : undefined;
  return new PushError('unavailable', `FCM answered ${status}.`, askedSeconds > 0 ? askedSeconds : usualSeconds);
}
