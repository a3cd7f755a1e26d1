import { APP_SIGN_IN_REDIRECT } from '#domain/users.js';
import { createSecret, hashSecret } from '#server/features/users/secrets.js';
import { getUser } from '#server/features/users/users.js';
import { ApiError, invalidFields } from '#server/http/errors.js';
import { admit } from './admit.js';
import { redeemEmailCode } from './emailCodes.js';
import { keepProviderToken } from './providerTokens.js';
import { createSession } from './sessions.js';

/** @import { NewSession, SignInStart } from '#domain/schemas/users.js' */
/** @import { Portal } from '#server/portal.js' */

/** Time to create an account at the provider, and confirm its e-mail. */
export const PROVIDER_TIME_MS = 60 * 60_000;
export const CODE_TIME_MS = 2 * 60_000;
/** The standard's word, then Apple's. */
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

/** @param {Portal} portal */
const webRedirect = ({ settings }) => `${settings.publicUrl}/app/auth`;

/** @type {(portal: Portal, delayMs: number) => Date} */
const after = ({ now }, delayMs) => new Date(now().getTime() + delayMs);

/** @type {(address: string, query: Record<string, string>) => string} */
const withQuery = (address, query) => `${address}?${new URLSearchParams(query)}`;

/**
 * Step 1: remembers the app's challenge.
 * @param {Portal} portal
 * @param {import('typebox').Static<typeof SignInStart>} start
 * @returns {Promise<string>} Where the browser goes next.
 */
export async function beginSignIn(portal, { provider, redirect, challenge, state: appState, invitation }) {
  if (![APP_SIGN_IN_REDIRECT, webRedirect(portal)].includes(redirect))
    throw invalidFields({ redirect: 'not_a_choice' });
  if (!portal.openId.providers.some(({ id }) => id === provider)) throw invalidFields({ provider: 'not_a_choice' });

  const state = createSecret();
  const flow = await portal.openId.begin(provider, state).catch((error) => {
    portal.log.error({ err: error, provider }, 'sign-in provider unreachable');
  });
  if (!flow) return withQuery(redirect, { error: 'provider_failed', state: appState });

  await portal.db
    .insertInto('signIns')
    .values({
      stateHash: hashSecret(state),
      provider,
      checks: flow.checks,
      appRedirect: redirect,
      appState,
      appChallenge: challenge,
      invitationToken: invitation,
      expiresAt: after(portal, PROVIDER_TIME_MS),
    })
    .execute();
  return flow.url;
}

/**
 * Step 2: checks the provider's answer, and sends the app a single-use code rather than a session token.
 * @param {Portal} portal
 * @param {URLSearchParams} answer
 * @returns {Promise<string>} Where the browser goes next.
 */
export async function finishSignIn(portal, answer) {
  const stateHash = hashSecret(answer.get('state') ?? '');
  const signIn = await portal.db
    .updateTable('signIns')
    .set({ isAnswered: true })
    .where('stateHash', '=', stateHash)
    .where('isAnswered', '=', false)
    .where('expiresAt', '>', portal.now())
    .returningAll()
    .executeTakeFirst();
  if (!signIn) return withQuery(webRedirect(portal), { error: 'sign_in_expired' });

  const { provider, appRedirect, appState: state } = signIn;
  if (CANCELLED.includes(answer.get('error') ?? '')) return withQuery(appRedirect, { error: 'access_denied', state });
  const identity = await portal.openId.finish(provider, answer, signIn.checks).catch((error) => {
    // The error's other properties can hold the provider's claims about the person.
    portal.log.warn({ provider, reason: error.message }, 'sign-in failed at the provider');
  });
  if (!identity) return withQuery(appRedirect, { error: 'provider_failed', state });

  const code = createSecret();
  await portal.db.transaction().execute(async (trx) => {
    const account = await admit(trx, portal, identity, signIn.invitationToken);
    const token = identity.tokenToRevoke;
    if (account && token) await keepProviderToken(trx, { userId: account.userId, provider, token });
    await trx
      .updateTable('signIns')
      .set({ ...account, codeHash: hashSecret(code), expiresAt: after(portal, CODE_TIME_MS) })
      .where('stateHash', '=', stateHash)
      .execute();
  });
  return withQuery(appRedirect, { code, state });
}

/**
 * @param {Portal} portal
 * @param {NewSession} request
 */
async function redeemProviderCode({ db, now }, { code, verifier }) {
  if (!verifier) throw invalidFields({ verifier: 'required' });
  const signIn = await db
    .deleteFrom('signIns')
    .where('codeHash', '=', hashSecret(code))
    .returningAll()
    .executeTakeFirst();
  if (!signIn || signIn.expiresAt < now() || signIn.appChallenge !== hashSecret(verifier)) {
    throw new ApiError(400, 'sign_in_expired', 'This sign-in code is wrong, used or expired.');
  }
  return signIn;
}

/**
 * Step 3: trades the code and the app's verifier for a session. A code sent by e-mail comes with its address instead.
 * @param {Portal} portal
 * @param {NewSession} request
 */
export async function redeemCode(portal, request) {
  const { db, now } = portal;
  const { email, locale } = request;
  const account = await (email ? redeemEmailCode(portal, { ...request, email }) : redeemProviderCode(portal, request));
  if (!account?.userId) throw new ApiError(403, 'not_linked', 'Account not yet linked; contact your manager.');
  const { userId, isNewUser } = account;

  if (isNewUser && locale) await db.updateTable('users').set({ locale }).where('id', '=', userId).execute();
  const token = await createSession(db, userId, now(), { isByCode: Boolean(email) });
  return { token, user: await getUser(db, userId) };
}

/** @param {Portal} portal */
export async function forgetExpiredSignIns({ db, now }) {
  await db.deleteFrom('signIns').where('expiresAt', '<', now()).execute();
}
