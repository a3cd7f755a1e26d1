import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Locale, PortalFacts, User } from '#domain/schemas/users' */

/**
 * @typedef {'signedOut' | 'expired' | 'deleted'} EndReason
 *
 * @typedef {object} SessionState
 * @property {User | null} user
 * @property {PortalFacts | null} portal
 * @property {Locale | null} locale The last language chosen on this device.
 * @property {EndReason | null} endReason Why nobody is signed in.
 * @property {boolean} isRevocationOwed True from a sign-out until the server has heard of it.
 */

/** @type {SessionState} */
const initialState = { user: null, portal: null, locale: null, endReason: null, isRevocationOwed: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(session, /** @type {PayloadAction<User>} */ { payload: user }) {
      return { ...session, user, locale: user.locale, endReason: null, isRevocationOwed: false };
    },
    userRefreshed(session, /** @type {PayloadAction<User>} */ { payload: user }) {
      if (session.user?.id !== user.id) return session;
      return JSON.stringify(session.user) === JSON.stringify(user)
        ? session
        : { ...session, user, locale: user.locale };
    },
    sessionEnded(session, /** @type {PayloadAction<EndReason>} */ { payload: endReason }) {
      return { ...session, user: null, endReason, isRevocationOwed: endReason === 'signedOut' };
    },
    sessionRevoked: (session) => ({ ...session, isRevocationOwed: false }),
    portalDescribed(session, /** @type {PayloadAction<PortalFacts>} */ { payload: portal }) {
      return JSON.stringify(session.portal) === JSON.stringify(portal) ? session : { ...session, portal };
    },
    localeChosen: (session, /** @type {PayloadAction<Locale>} */ { payload: locale }) => ({ ...session, locale }),
  },
  selectors: {
    selectSession: (session) => session,
    selectUser: (session) => session.user,
    selectPortal: (session) => session.portal,
    selectLocale: (session) => session.locale,
  },
});

export const { signedIn, userRefreshed, sessionEnded, sessionRevoked, portalDescribed, localeChosen } =
  sessionSlice.actions;
export const { selectSession, selectUser, selectPortal, selectLocale } = sessionSlice.selectors;

/** The signed-in user. Pages that need one are unmounted before it goes. */
export const useUser = () => /** @type {User} */ (useSelector(selectUser));

/** What this installation offers; null until the server has first answered. */
export const usePortal = () => useSelector(selectPortal);
