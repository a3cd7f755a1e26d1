import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { api } from '#src/redux/api';
import { accountsApi } from '#src/redux/users/profile';
import { endLapsedSession } from '#src/redux/users/signIn';
import { getServerUrl } from '#src/utils/device/runtime/server';
import { connectionLost, selectIsOnline } from './connection';

const FIRST_PROBE_MS = 2000;
const LONGEST_PROBE_MS = 20_000;

/**
 * Follows the network and the foreground. While offline it asks the portal's /health, less and less often.
 * @param {import('#src/redux/store').Store} store
 * @returns {() => void} Stops watching.
 */
export function watchConnection({ dispatch, getState, subscribe }) {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  const isOnline = () => selectIsOnline(getState());
  const probe = () => isOnline() || dispatch(accountsApi.endpoints.checkHealth.initiate(undefined, { track: false }));

  const keepProbing = (/** @type {number} */ delay) => {
    timer = setTimeout(() => {
      keepProbing(Math.min(delay * 1.5, LONGEST_PROBE_MS));
      probe();
    }, delay);
  };
  const stopProbing = () => {
    clearTimeout(timer);
    timer = undefined;
  };
  const unsubscribe = subscribe(() => {
    if (isOnline()) stopProbing();
    else if (timer === undefined) keepProbing(FIRST_PROBE_MS);
  });

  // NetInfo would poll a Google address. The app's own requests say more, and cost nothing while all is well.
  NetInfo.configure({ reachabilityUrl: `${getServerUrl()}/health`, reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? dispatch(connectionLost()) : probe(),
  );

  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return void dispatch(api.internalActions.onFocusLost());
    dispatch(endLapsedSession());
    dispatch(api.internalActions.onFocus());
    return void probe();
  });

  return () => {
    unsubscribe();
    stopProbing();
    stopNetInfo();
    foreground?.remove();
  };
}
