import { createSlice } from '@reduxjs/toolkit';

/** @typedef {'mine' | 'all'} Scope */

/** Whose work the staff's Home and queues show. */
export const scopeSlice = createSlice({
  name: 'scope',
  initialState: /** @type {Scope} */ ('mine'),
  reducers: {
    scopeChosen: (_scope, /** @type {import('@reduxjs/toolkit').PayloadAction<Scope>} */ { payload }) => payload,
  },
});

export const { scopeChosen } = scopeSlice.actions;

/** @param {Record<string, unknown>} state */
export const selectScope = (state) => /** @type {Scope} */ (state.scope);
