import { createHash, randomBytes } from 'node:crypto';
import { APP_SIGN_IN_REDIRECT } from '#domain/users.js';

/** @import { User } from '#domain/schemas/users.js' */

const MAX_STEPS = 10;

/**
 * Does what a person's browser does: opens the address, answers the demo provider's page and follows the redirects.
 * @param {string} startUrl
 * @param {string} endUrl The address at which the browser hands back to the app.
 * @param {{ email: string, isVerified?: boolean }} person
 * @returns {Promise<URL>} `endUrl` with the query that it was given.
 */
export async function walkSignInPages(startUrl, endUrl, { email, isVerified = true }) {
  /** @type {Map<string, string>} */
  const cookies = new Map();
  let url = new URL(startUrl);
  /** @type {URLSearchParams | undefined} */
  let form;
  for (let step = 0; step < MAX_STEPS; step += 1) {
    if (url.href.startsWith(endUrl)) return url;
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { method: form ? 'POST' : 'GET', body: form, headers, redirect: 'manual' });
    if (response.status >= 400) throw await refusalOf(response);
    await response.arrayBuffer();
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);

    const location = response.headers.get('location');
    if (location) url = new URL(location, url);
    form = location ? undefined : new URLSearchParams({ email, ...(!isVerified && { unverified: 'yes' }) });
  }
  throw new Error(`Sign-in never came back to ${endUrl}.`);
}

/** @param {Response} response */
async function refusalOf(response) {
  const { status, url } = response;
  const { code, message } = /** @type {{ code?: string, message?: string }} */ (
    await response.json().catch(() => ({}))
  );
  return Object.assign(new Error(message ?? `${new URL(url).pathname} answered ${status}.`), { status, code });
}

/**
 * Signs in to a portal that uses the demo provider, through the same HTTP calls as the phone app.
 * An address with no invitation rejects with an error whose `status` is 403 and whose `code` is `not_linked`.
 * @param {string} baseUrl
 * @param {string} email
 * @param {{ isVerified?: boolean, invitation?: string, locale?: 'fr' | 'en' }} [options] `invitation` is a link's token.
 * @returns {Promise<{ token: string, user: User }>}
 */
export async function signIn(baseUrl, email, { isVerified, invitation, locale } = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    provider: 'demo',
    redirect: APP_SIGN_IN_REDIRECT,
    challenge: createHash('sha256').update(verifier).digest('base64url'),
    state: randomBytes(16).toString('base64url'),
    ...(invitation && { invitation }),
  });
  const startUrl = new URL(`/auth/start?${query}`, baseUrl).href;
  const { searchParams: answer } = await walkSignInPages(startUrl, APP_SIGN_IN_REDIRECT, { email, isVerified });
  const error = answer.get('error');
  if (error) throw Object.assign(new Error(`Sign-in failed: ${error}.`), { code: error });

  const response = await fetch(new URL('/auth/session', baseUrl), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code: answer.get('code'), verifier, locale }),
  });
  if (!response.ok) throw await refusalOf(response);
  return /** @type {{ token: string, user: User }} */ (await response.json());
}
