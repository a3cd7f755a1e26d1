import { createListenerMiddleware } from '@reduxjs/toolkit';
import { api } from '#src/redux/api';
import { sessionRefused } from '#src/redux/baseQuery';
import { homeApi } from '#src/redux/home';
import { connectionRestored } from '#src/redux/offline/connection';
import { accessLost, isNewlyMissing } from '#src/redux/offline/lostAccess';
import { clearDownloads } from '#src/utils/device/files';
import { forgetLink } from '#src/utils/device/runtime/links';
import { accountsApi } from './profile';
import {
  grantsListed,
  portalDescribed,
  selectSession,
  selectUser,
  sessionUsed,
  signedIn,
  userRefreshed,
} from './session';
import { endSession, revokeSession } from './signOut';

/** @type {Record<string, import('./session').EndReason>} */
const END_REASONS = { account_deleted: 'deleted', staff_removed: 'removed' };

/** What the session does in answer to the server's replies. */
export function createSessionListeners() {
  const { middleware, startListening } = createListenerMiddleware();
  const listen =
    /** @type {import('@reduxjs/toolkit').TypedStartListening<import('#src/redux/store').CoreState, import('#src/redux/store').Dispatch>} */ (
      startListening
    );

  listen({
    actionCreator: sessionRefused,
    effect: ({ payload }, { dispatch }) => dispatch(endSession(END_REASONS[payload.code] ?? 'expired')),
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
    actionCreator: signedIn,
    effect({ payload: user }, { dispatch, getOriginalState }) {
      const { expiredUserId } = selectSession(getOriginalState());
      if (expiredUserId && expiredUserId !== user.id) forgetLink();
      dispatch(sessionUsed(Date.now()));
    },
  });

  listen({
    matcher: homeApi.endpoints.getHome.matchFulfilled,
    async effect({ payload: { user, portal, grants } }, { dispatch, getState }) {
      dispatch(portalDescribed(portal));
      const known = selectUser(getState());
      if (known && known.id !== user.id) {
        // Another tab of this browser has signed in as someone else, and the cookie is now theirs.
        await dispatch(endSession('expired'));
        return void dispatch(signedIn(user));
      }
      const kept = new Set(grants);
      const hasLostAccess = selectSession(getState()).grants.some((grant) => !kept.has(grant));
      if (hasLostAccess) dispatch(accessLost());
      dispatch(grantsListed(grants));
      dispatch(userRefreshed(user));
      return void dispatch(sessionUsed(Date.now()));
    },
  });

  listen({
    actionCreator: accessLost,
    async effect(_, { dispatch }) {
      // Asks again for everything in use, as after a spell offline.
      dispatch(api.internalActions.onOnline());
      await clearDownloads();
    },
  });

  // A record that has gone may be the first sign of a lost right.
  listen({
    predicate: (action, _state, before) => isNewlyMissing(action, before.api),
    async effect(_, { dispatch }) {
      dispatch(api.util.invalidateTags(['Home']));
      await clearDownloads();
    },
  });

  return middleware;
}
