import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { APP_SIGN_IN_REDIRECT } from '#domain/users';
import { prepareSignIn, readSignInReturn } from '#src/utils/pkce';
import { saveSignInSecrets, takeSignInSecrets } from './keychain';

/** @typedef {import('#src/utils/pkce').SignInProof} Proof */

/**
 * Signs in through the system browser. Null when the person closed it.
 * @param {import('#src/utils/pkce').SignInRequest} request
 * @param {{ asksAgain: boolean }} options `asksAgain` keeps iOS from silently reusing the last account.
 * @returns {Promise<Proof | null>}
 */
export async function openSignIn(request, { asksAgain }) {
  const { url, secrets } = await prepareSignIn(request, APP_SIGN_IN_REDIRECT);
  await saveSignInSecrets(secrets);
  const result = await openAuthSessionAsync(url, APP_SIGN_IN_REDIRECT, { preferEphemeralSession: asksAgain }).finally(
    takeSignInSecrets,
  );
  return result.type === 'success' ? readSignInReturn(result.url, secrets) : null;
}

/**
 * Android may kill the app while the browser is open. The browser's return then starts it again.
 * @returns {Promise<Proof | null>}
 */
export async function resumeSignIn() {
  const url = await Linking.getInitialURL();
  if (!url?.startsWith(APP_SIGN_IN_REDIRECT)) return null;
  // Reopened from the recent apps, the app is given the same address again, with nothing left to finish.
  const secrets = await takeSignInSecrets();
  return secrets && readSignInReturn(url, secrets);
}
