import { api } from '#src/redux/api';
import { clearDownloads } from '#src/utils/device/files';
import { forgetToken } from '#src/utils/device/keychain';
import { statusOf } from '#src/utils/errors';
import { accountsApi } from './profile';
import { selectSession, selectUser, sessionEnded, sessionRevoked } from './session';

/** @import { EndReason } from './session' */
/** @import { Thunk } from '#src/redux/store' */

/** @typedef {(ending: { reason: EndReason, userId: string, state: any }) => unknown} CleanUp */

/** @type {Set<CleanUp>} */
const cleanUps = new Set([clearDownloads]);

/**
 * Adds a step to the teardown that sign-out and expiry share. It is given the state as it was just before.
 * @param {CleanUp} cleanUp
 * @returns {() => void} Removes the step.
 */
export function onSessionEnd(cleanUp) {
  cleanUps.add(cleanUp);
  return () => void cleanUps.delete(cleanUp);
}

/** @type {Promise<void> | undefined} */
let revocation;

/**
 * Tells the server of a sign-out, if it has not heard yet. The token is kept only until then, and for nothing else.
 * @returns {Thunk<Promise<void> | undefined>}
 */
export const revokeSession = () => (dispatch, getState) => {
  if (!selectSession(getState()).isRevocationOwed) return undefined;
  const revoke = async () => {
    const { error } = await dispatch(accountsApi.endpoints.deleteSession.initiate(undefined, { track: false }));
    if (error && statusOf(error) !== 401) return;
    await forgetToken();
    dispatch(sessionRevoked());
  };
  revocation ??= revoke().finally(() => (revocation = undefined));
  return revocation;
};

/**
 * Takes the account off the device at once, without waiting for the network. A second call does nothing.
 * @param {EndReason} reason
 * @param {{ keepsToken?: boolean }} [options] `keepsToken` leaves the server the last word on the session.
 * @returns {Thunk<Promise<void>>}
 */
export const endSession =
  (reason, { keepsToken } = {}) =>
  async (dispatch, getState) => {
    const state = getState();
    const user = selectUser(state);
    if (!user) return;

    const steps = [...cleanUps].map(async (cleanUp) => cleanUp({ reason, userId: user.id, state }));
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      ...steps,
      reason === 'signedOut' ? dispatch(revokeSession()) : keepsToken || forgetToken(),
    ]);
  };
