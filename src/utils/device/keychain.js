import * as Keychain from 'react-native-keychain';

const SESSION = 'copro.session';
const SIGN_IN = 'copro.signIn';

/** A keychain that cannot be read is an empty one. @param {string} service */
async function read(service) {
  const saved = await Keychain.getGenericPassword({ service }).catch(() => /** @type {const} */ (false));
  return saved ? saved.password : null;
}

/** @param {string} service @param {string} secret */
const keep = (service, secret) =>
  Keychain.setGenericPassword('session', secret, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

/** The token comes in the reply, and not in a cookie. */
export const USES_COOKIE = /** @type {boolean} */ (false);

/** @type {string | null} */
let token = null;

/** Reads the token into memory at start-up, and tells whether there may be a session to resume. */
export async function loadToken() {
  token = await read(SESSION);
  return token !== null;
}

/** @param {string | null} value */
export async function saveToken(value) {
  token = value;
  if (value) await keep(SESSION, value);
}

export async function forgetToken() {
  token = null;
  await Keychain.resetGenericPassword({ service: SESSION });
}

/** @param {import('#src/utils/pkce').SignInSecrets} secrets */
export const saveSignInSecrets = (secrets) => keep(SIGN_IN, JSON.stringify(secrets));

/**
 * Gives them once.
 * @returns {Promise<import('#src/utils/pkce').SignInSecrets | null>}
 */
export async function takeSignInSecrets() {
  const saved = await read(SIGN_IN);
  await Keychain.resetGenericPassword({ service: SIGN_IN });
  return saved ? JSON.parse(saved) : null;
}

/** @returns {Record<string, string>} */
export const getAuthHeaders = () => (token ? { authorization: `Bearer ${token}` } : {});
