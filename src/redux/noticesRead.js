import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/** The ids of the notices read on this device, until the portal knows. */
export const noticesReadSlice = createSlice({
  name: 'noticesRead',
  initialState: /** @type {string[]} */ ([]),
  reducers: {
    noticeRead: (ids, /** @type {PayloadAction<string>} */ { payload: id }) => (ids.includes(id) ? ids : [...ids, id]),
    readingSent: (ids, /** @type {PayloadAction<string>} */ { payload: id }) => ids.filter((other) => other !== id),
  },
});

export const { noticeRead, readingSent } = noticesReadSlice.actions;

/** @param {Record<string, unknown>} state */
export const selectNoticesRead = (state) => /** @type {string[]} */ (state.noticesRead);
