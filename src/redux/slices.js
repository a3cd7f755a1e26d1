import { draftsSlice, selectDrafts } from './incidents/drafts';
import { outboxSlice, selectOutbox } from './incidents/outbox';
import { threadsSlice } from './incidents/threads';
import { carriedOverSlice } from './money/carriedOver';
import { noticesReadSlice } from './noticesRead';
import { scopeSlice } from './scope';

/**
 * State that belongs to the signed-in account, and goes with it.
 * @typedef {object} AccountSlice
 * @property {{ reducerPath: string, reducer: import('@reduxjs/toolkit').Reducer }} slice
 * @property {boolean} [isSaved] Kept on the device across restarts.
 * @property {(state: any) => number} [countUnsent] Marks work that the server does not have yet. Such a slice outlives
 *   an expired session, for its account alone, and signing out asks first.
 */

/** @type {AccountSlice[]} */
export const accountSlices = [
  { slice: draftsSlice, isSaved: true, countUnsent: (state) => selectDrafts(state).length },
  { slice: outboxSlice, isSaved: true, countUnsent: (state) => selectOutbox(state).length },
  { slice: threadsSlice },
  { slice: carriedOverSlice },
  { slice: noticesReadSlice, isSaved: true },
  { slice: scopeSlice, isSaved: true },
];

/** @param {unknown} state */
export const selectUnsentCount = (state) =>
  accountSlices.reduce((total, { countUnsent }) => total + (countUnsent?.(state) ?? 0), 0);
