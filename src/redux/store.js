import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from './api';
import { connectionSlice } from './offline/connection';
import { withoutLostReplies } from './offline/lostAccess';
import { updateOfflineCopy } from './offline/offlineCopy';
import { persistConfig } from './offline/persistence';
import { shareUnsentWork } from './offline/shareUnsentWork';
import { accountSlices } from './slices';
import { sessionEnded, sessionSlice, signedIn } from './users/session';
import { createSessionListeners } from './users/sessionListeners';

/** @import { Reducer, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit' */

/**
 * @typedef {object} CoreState
 * @property {ReturnType<typeof api.reducer>} api
 * @property {ReturnType<typeof connectionSlice.reducer>} connection
 * @property {import('./users/session').SessionState} session
 * @property {import('./offline/offlineCopy').OfflineCopy | null} offlineCopy What of `api` is saved on the device.
 * @property {Record<string, object>} parkedWork By user id, the unsent work of accounts whose session expired.
 *
 * @typedef {CoreState & Record<string, any>} State
 * @typedef {ThunkDispatch<State, unknown, UnknownAction>} Dispatch
 * @typedef {{ dispatch: Dispatch, getState: () => State, subscribe: (listener: () => void) => () => void }} Store
 */
/**
 * @template [Result=void]
 * @typedef {ThunkAction<Result, State, unknown, UnknownAction>} Thunk
 */

const combined = /** @type {Reducer<State, UnknownAction, Partial<State>>} */ (
  combineReducers({
    ...Object.fromEntries(accountSlices.map(({ slice }) => [slice.reducerPath, slice.reducer])),
    api: (/** @type {CoreState['api'] | undefined} */ cache, /** @type {UnknownAction} */ action) =>
      withoutLostReplies(api.reducer(cache, action), action),
    connection: connectionSlice.reducer,
    session: sessionSlice.reducer,
    offlineCopy: (copy = null) => copy,
    parkedWork: (parked = {}) => parked,
  })
);

/** @param {State} state */
const unsentWorkOf = (state) =>
  accountSlices
    .filter(({ countUnsent }) => countUnsent?.(state))
    .map(({ slice }) => [slice.reducerPath, state[slice.reducerPath]]);

/**
 * The store holds one account at a time, so no slice has to know whose data it has.
 * @type {Reducer<State>}
 */
function accountReducer(state, action) {
  if (state && (sessionEnded.match(action) || signedIn.match(action))) {
    const { api: cache, connection, session } = state;
    const parkedWork = { ...state.parkedWork };
    const unsent = unsentWorkOf(state);
    if (action.payload === 'expired' && session.user && unsent.length > 0)
      parkedWork[session.user.id] = Object.fromEntries(unsent);

    const arrivingId = signedIn.match(action) ? action.payload.id : '';
    const { [arrivingId]: returnedWork, ...stillParked } = parkedWork;
    return combined({ ...returnedWork, api: cache, connection, session, parkedWork: stillParked }, action);
  }
  return combined(state, action);
}

/** @type {Reducer<State>} */
function rootReducer(state, action) {
  const next = accountReducer(state, action);
  if (next.offlineCopy && next.api === state?.api) return next;
  const offlineCopy = updateOfflineCopy(next.offlineCopy, next.api);
  return offlineCopy === next.offlineCopy ? next : { ...next, offlineCopy };
}

/** Resolves once what was saved on the device is back in the store. */
export function openStore() {
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // Both checks walk the whole cache on every action, and redux-persist's actions carry functions.
    middleware: (getDefault) =>
      getDefault({ serializableCheck: false, immutableCheck: false })
        .prepend(createSessionListeners())
        .concat(shareUnsentWork, api.middleware),
  });
  return /** @type {Promise<typeof store & Store>} */ (
    new Promise((resolve) => persistStore(store, null, () => resolve(store)))
  );
}

export const useAppDispatch = /** @type {() => Dispatch} */ (useDispatch);
