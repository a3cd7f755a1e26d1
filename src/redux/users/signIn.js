import i18next from 'i18next';
import { homeApi } from '#src/redux/home';
import { openSignIn, resumeSignIn } from '#src/utils/device/browserSignIn';
import { clearDownloads } from '#src/utils/device/files';
import { loadToken, saveToken, USES_COOKIE } from '#src/utils/device/keychain';
import { forgetLink } from '#src/utils/device/runtime/links';
import { statusOf } from '#src/utils/errors';
import { accountsApi } from './profile';
import { mayHaveLapsed, selectSession, signedIn } from './session';
import { endSession, revokeSession } from './signOut';

/** @import { Thunk } from '#src/redux/store' */

const getLocale = () => (i18next.language === 'en' ? 'en' : 'fr');

/**
 * @param {import('#domain/schemas/users').NewSession} proof
 * @returns {Thunk<Promise<void>>}
 */
const openSession = (proof) => async (dispatch) => {
  await dispatch(revokeSession());
  // Untracked, so that the token never enters the store.
  const { token, user } = await dispatch(
    accountsApi.endpoints.createSession.initiate(
      { ...proof, locale: getLocale(), cookie: USES_COOKIE },
      { track: false },
    ),
  ).unwrap();
  await saveToken(token);
  // This very sign-in has accepted it, so there is no going back to its page.
  if (proof.invitation) forgetLink();
  dispatch(signedIn(user));
};

/**
 * Rejects with the problem when sign-in fails; `not_linked` is one.
 * @param {import('#src/utils/pkce').SignInRequest} request
 * @param {{ asksAgain: boolean }} options
 * @returns {Thunk<Promise<void>>}
 */
export const signIn = (request, options) => async (dispatch) => {
  const proof = await openSignIn(request, options);
  if (proof) await dispatch(openSession(proof));
};

/**
 * @param {{ email: string, invitation?: string }} request
 * @returns {Thunk<Promise<unknown>>}
 */
export const requestCode = (request) => (dispatch) =>
  dispatch(accountsApi.endpoints.requestCode.initiate({ ...request, locale: getLocale() }, { track: false })).unwrap();

/** @param {{ email: string, code: string, invitation?: string }} proof */
export const signInByCode = (proof) => openSession(proof);

/**
 * The cookie or the keychain can outlive what the app saved.
 * @returns {Thunk<Promise<void>>}
 */
const askWhoIsSignedIn = () => async (dispatch) => {
  const { data, error } = await dispatch(homeApi.endpoints.getHome.initiate(undefined, { subscribe: false }));
  if (data && !statusOf(error)) dispatch(signedIn(data.user));
};

/**
 * Takes off the device an account left unused for a session's lifetime. The device's clock may be wrong, so the
 * account comes back if the server still accepts it.
 * @returns {Thunk<Promise<void>>}
 */
export const endLapsedSession = () => async (dispatch, getState) => {
  if (!mayHaveLapsed(selectSession(getState()), Date.now())) return;
  await dispatch(endSession('expired', { keepsToken: true }));
  await dispatch(askWhoIsSignedIn());
};

/**
 * Works out at start-up who is signed in. A saved account opens at once, with no request.
 * @returns {Thunk<Promise<void>>}
 */
export const startSession = () => async (dispatch, getState) => {
  // Each opening downloads a file anew, so an earlier run's could only outlive the right to read them.
  clearDownloads().catch(() => {});
  const mayHaveSession = await loadToken();
  const proof = await resumeSignIn();
  const { user, isRevocationOwed } = selectSession(getState());
  // Sign-in will need it, unless the cookie proves good: better not to wait for that answer first.
  if (!user && !proof) dispatch(accountsApi.endpoints.getConfig.initiate(undefined, { subscribe: false }));

  if (proof || !mayHaveSession) await dispatch(endSession('expired'));
  if (proof) return dispatch(openSession(proof));
  if (isRevocationOwed) return void dispatch(revokeSession());
  if (!mayHaveSession) return undefined;
  return dispatch(user ? endLapsedSession() : askWhoIsSignedIn());
};
