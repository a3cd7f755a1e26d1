import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { SESSION_IDLE_MS, SESSION_RENEWAL_MS } from '#domain/users';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Locale, PortalFacts, User } from '#domain/schemas/users' */

/**
 * @typedef {'signedOut' | 'expired' | 'deleted' | 'removed'} EndReason
 *
 * @typedef {object} SessionState
 * @property {User | null} user
 * @property {PortalFacts | null} portal
 * @property {Locale | null} locale The account's language, or the one chosen on Sign-in.
 * @property {EndReason | null} endReason Why nobody is signed in.
 * @property {boolean} isRevocationOwed True from a sign-out until the server has heard of it.
 * @property {number} usedAt When the server last accepted the session, by this device's clock.
 * @property {string[]} grants The account's rights, as Home last listed them.
 * @property {string | null} expiredUserId Whose session expired, until somebody signs in.
 */

/** @type {SessionState} */
const initialState = {
  user: null,
  portal: null,
  locale: null,
  endReason: null,
  isRevocationOwed: false,
  usedAt: 0,
  grants: [],
  expiredUserId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(session, /** @type {PayloadAction<User>} */ { payload: user }) {
      return { ...session, user, locale: user.locale, endReason: null, isRevocationOwed: false, expiredUserId: null };
    },
    userRefreshed(session, /** @type {PayloadAction<User>} */ { payload: user }) {
      if (session.user?.id !== user.id) return session;
      return JSON.stringify(session.user) === JSON.stringify(user)
        ? session
        : { ...session, user, locale: user.locale };
    },
    sessionEnded(session, /** @type {PayloadAction<EndReason>} */ { payload: endReason }) {
      const expiredUserId = endReason === 'expired' ? (session.user?.id ?? null) : null;
      return {
        ...initialState,
        portal: session.portal,
        endReason,
        isRevocationOwed: endReason === 'signedOut',
        expiredUserId,
      };
    },
    sessionUsed(session, /** @type {PayloadAction<number>} */ { payload: now }) {
      return Math.abs(now - session.usedAt) < SESSION_RENEWAL_MS ? session : { ...session, usedAt: now };
    },
    grantsListed(session, /** @type {PayloadAction<string[]>} */ { payload: grants }) {
      return String(session.grants) === String(grants) ? session : { ...session, grants };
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

export const {
  signedIn,
  userRefreshed,
  sessionEnded,
  sessionUsed,
  grantsListed,
  sessionRevoked,
  portalDescribed,
  localeChosen,
} = sessionSlice.actions;
export const { selectSession, selectUser, selectPortal, selectLocale } = sessionSlice.selectors;

/**
 * Whether the server may have let the session expire. It errs early, since the server's own count can be behind.
 * @param {SessionState} session
 * @param {number} now
 */
export const mayHaveLapsed = ({ user, usedAt }, now) =>
  !!user && now - usedAt > SESSION_IDLE_MS[user.role] - SESSION_RENEWAL_MS;

/** The signed-in user. Pages that need one are unmounted before it goes. */
export const useUser = () => /** @type {User} */ (useSelector(selectUser));

/** What this installation offers; null until the server has first answered. */
export const usePortal = () => useSelector(selectPortal);
