import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @import { Message } from '#domain/schemas/incidents' */

/**
 * What this run of the app has learnt from Rocket.Chat. The copy kept on the device is the `getMessages` query's.
 * @typedef {object} Thread
 * @property {Message[]} messages
 * @property {string | null} outage The error code that says why nothing can be sent.
 * @property {string} typedText Left in the send box when the page was closed.
 */

/** @type {Thread} */
const EMPTY_THREAD = { messages: [], outage: null, typedText: '' };

/** @param {Record<string, Thread>} threads @param {string} incidentId @param {Partial<Thread>} changes */
function change(threads, incidentId, changes) {
  threads[incidentId] = { ...(threads[incidentId] ?? EMPTY_THREAD), ...changes };
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState: /** @type {Record<string, Thread>} */ ({}),
  reducers: {
    historyRead(threads, /** @type {PayloadAction<{ incidentId: string, messages: Message[] }>} */ { payload }) {
      change(threads, payload.incidentId, { messages: payload.messages, outage: null });
    },
    messageHeard(threads, /** @type {PayloadAction<Message>} */ { payload: message }) {
      const others = threads[message.incidentId]?.messages.filter(({ id }) => id !== message.id) ?? [];
      change(threads, message.incidentId, { messages: [...others, message] });
    },
    outageChanged(threads, /** @type {PayloadAction<{ incidentId: string, outage: string | null }>} */ { payload }) {
      change(threads, payload.incidentId, { outage: payload.outage });
    },
    textLeftUnsent(threads, /** @type {PayloadAction<{ incidentId: string, typedText: string }>} */ { payload }) {
      change(threads, payload.incidentId, { typedText: payload.typedText });
    },
  },
});

export const { historyRead, messageHeard, outageChanged, textLeftUnsent } = threadsSlice.actions;

/** @param {Record<string, unknown>} state @param {string} incidentId */
export const selectThread = (state, incidentId) =>
  /** @type {Record<string, Thread>} */ (state.threads)[incidentId] ?? EMPTY_THREAD;
