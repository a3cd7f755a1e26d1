import { createSlice } from '@reduxjs/toolkit';

/**
 * The method and date of the last payment entered, which the next one starts from.
 * @typedef {{ method?: 'transfer' | 'cheque', date?: string, enteredOn?: string }} CarriedOver
 */

export const carriedOverSlice = createSlice({
  name: 'carriedOver',
  initialState: /** @type {CarriedOver} */ ({}),
  reducers: {
    carryOver: (_last, /** @type {import('@reduxjs/toolkit').PayloadAction<CarriedOver>} */ { payload }) => payload,
  },
});

export const { carryOver } = carriedOverSlice.actions;

/** @param {Record<string, unknown>} state */
export const selectCarriedOver = (state) => /** @type {CarriedOver} */ (state.carriedOver);
