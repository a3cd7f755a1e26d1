import { createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '#src/redux/api';
import { sessionRefused } from '#src/redux/baseQuery';
import { homeApi } from '#src/redux/home';
import { connectionRestored } from '#src/redux/offline/connection';
import { accountsApi } from './profile';
import { portalDescribed, selectUser, signedIn, userRefreshed } from './session';
import { endSession, revokeSession } from './signOut';

/** What the session does in answer to the server's replies. */
export function createSessionListeners() {
  const { middleware, startListening } = createListenerMiddleware();
  const listen =
    /** @type {import('@reduxjs/toolkit').TypedStartListening<import('#src/redux/store').CoreState, import('#src/redux/store').Dispatch>} */ (
      startListening
    );

  listen({
    actionCreator: sessionRefused,
    effect: ({ payload }, { dispatch }) =>
      dispatch(endSession(payload.code === 'account_deleted' ? 'deleted' : 'expired')),
  });

  listen({
    actionCreator: connectionRestored,
    async effect(_, { dispatch }) {
      dispatch(api.internalActions.onOnline());
      await dispatch(revokeSession());
    },
  });

  listen({
    matcher: accountsApi.endpoints.getConfig.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(portalDescribed(payload.portal)),
  });

  listen({
    matcher: accountsApi.endpoints.updateProfile.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userRefreshed(payload)),
  });

  listen({
    matcher: homeApi.endpoints.getHome.matchFulfilled,
    async effect({ payload: { user, portal } }, { dispatch, getState }) {
      dispatch(portalDescribed(portal));
      const known = selectUser(getState());
      if (!known || known.id === user.id) return void dispatch(userRefreshed(user));
      // Another tab of this browser has signed in as someone else, and the cookie is now theirs.
      await dispatch(endSession('expired'));
      return void dispatch(signedIn(user));
    },
  });

  return middleware;
}
