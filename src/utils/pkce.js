import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { getServerUrl } from './device/runtime/server';

/**
 * @typedef {{ provider: string, invitation?: string }} SignInRequest
 * @typedef {{ state: string, verifier: string }} SignInSecrets
 * @typedef {{ code: string, verifier: string }} SignInProof
 */

/**
 * The address that starts a sign-in, and the secrets that only this device can finish it with.
 * @param {SignInRequest} request
 * @param {string} redirect
 */
export async function prepareSignIn({ provider, invitation }, redirect) {
  const secrets = { state: randomUUID(), verifier: randomUUID() + randomUUID() };
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, secrets.verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const challenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  const query = new URLSearchParams({
    provider,
    redirect,
    challenge,
    state: secrets.state,
    ...(invitation && { invitation }),
  });
  return { url: `${getServerUrl()}/auth/start?${query}`, secrets };
}

/**
 * Reads the address that the server sent the browser back to. It throws a problem unless this device asked for it.
 * @param {string} url
 * @param {SignInSecrets | null} secrets
 * @returns {SignInProof}
 */
export function readSignInReturn(url, secrets) {
  const answer = new URL(url).searchParams;
  const code = answer.get('code');
  if (!secrets || answer.get('state') !== secrets.state) throw { code: 'sign_in_failed' };
  if (!code) throw { code: answer.get('error') ?? 'sign_in_failed' };
  return { code, verifier: secrets.verifier };
}
