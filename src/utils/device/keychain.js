import * as Keychain from 'react-native-keychain';

const OPTIONS = { service: 'copro.session' };

/** @type {string | null} */
let token = null;

/** Reads the token into memory at start-up, and tells whether there may be a session to resume. */
export async function loadToken() {
  // A keychain that cannot be read is a signed-out phone.
  const saved = await Keychain.getGenericPassword(OPTIONS).catch(() => /** @type {const} */ (false));
  token = saved ? saved.password : null;
  return token !== null;
}

/** @param {string | null} value */
export async function saveToken(value) {
  token = value;
  if (!value) return;
  await Keychain.setGenericPassword('session', value, {
    ...OPTIONS,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function forgetToken() {
  token = null;
  await Keychain.resetGenericPassword(OPTIONS);
}

/** @returns {Record<string, string>} */
export const getAuthHeaders = () => (token ? { authorization: `Bearer ${token}` } : {});
