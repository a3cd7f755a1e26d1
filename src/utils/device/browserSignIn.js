import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_SIGN_IN_REDIRECT } from '#domain/users';
import { prepareSignIn, readSignInReturn } from '#src/utils/pkce';

/** @typedef {import('#src/utils/pkce').SignInProof & { cookie?: boolean }} Proof */

/**
 * Signs in through the system browser. Null when the person closed it.
 * @param {import('#src/utils/pkce').SignInRequest} request
 * @param {{ asksAgain: boolean }} options `asksAgain` keeps iOS from silently reusing the last account.
 * @returns {Promise<Proof | null>}
 */
export async function openSignIn(request, { asksAgain }) {
  const { url, secrets } = await prepareSignIn(request, APP_SIGN_IN_REDIRECT);
  const result = await openAuthSessionAsync(url, APP_SIGN_IN_REDIRECT, { preferEphemeralSession: asksAgain });
  return result.type === 'success' ? readSignInReturn(result.url, secrets) : null;
}

/**
 * A phone stays running while its browser is open, so it never starts up in the middle of a sign-in.
 * @returns {Proof | null}
 */
export const resumeSignIn = () => null;
