import { createSlice } from '@reduxjs/toolkit';
import { historyRead, messageHeard } from './threads';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

/**
 * A message that Rocket.Chat has not confirmed. It keeps its id through every retry, so it is never stored twice.
 * @typedef {{ id: string, incidentId: string, body: string, isRefused: boolean }} Outgoing
 */

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: /** @type {Outgoing[]} */ ([]),
  reducers: {
    messageQueued: (outbox, /** @type {PayloadAction<Omit<Outgoing, 'isRefused'>>} */ { payload: message }) => [
      ...outbox.filter(({ id }) => id !== message.id),
      { ...message, isRefused: false },
    ],
    messageRefused: (outbox, /** @type {PayloadAction<string>} */ { payload: id }) =>
      outbox.map((message) => (message.id === id ? { ...message, isRefused: true } : message)),
    messageDiscarded: (outbox, /** @type {PayloadAction<string>} */ { payload: id }) =>
      outbox.filter((message) => message.id !== id),
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageHeard, (outbox, { payload }) => outbox.filter(({ id }) => id !== payload.id))
      .addCase(historyRead, (outbox, { payload }) =>
        outbox.filter(({ id }) => !payload.messages.some((message) => message.id === id)),
      ),
});

export const { messageQueued, messageRefused, messageDiscarded } = outboxSlice.actions;

/** @param {Record<string, unknown>} state */
export const selectOutbox = (state) => /** @type {Outgoing[]} */ (state.outbox);

/** @param {Record<string, unknown>} state */
export const selectWaitingMessages = (state) => selectOutbox(state).filter(({ isRefused }) => !isRefused);
