import { useEffect } from 'react';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { selectUser } from '#src/redux/users/session';
import { connectThread } from '#src/utils/chat/chatClient';
import { codeOf, statusOf } from '#src/utils/errors';
import { incidentChanged, incidentsApi } from './incidents';
import { messageQueued, messageRefused, selectWaitingMessages } from './outbox';
import { historyRead, messageHeard, outageChanged } from './threads';

/** @import { Message, Participant } from '#domain/schemas/incidents' */
/** @import { ChatMessage } from '#src/utils/chat/chatRest' */
/** @import { Thunk } from '#src/redux/store' */

/** The portal's answers when this thread takes no message, however long one waits. */
const FINAL_STATUSES = [404, 409];

/** @type {Map<string, { client: ReturnType<typeof connectThread>, holders: number }>} */
const connections = new Map();

/**
 * One token serves every thread. It is never saved: a new run of the app asks for another.
 * @type {{ userId: string | undefined, token: string } | null}
 */
let login = null;

/**
 * Adds to the thread's saved copy, which the portal may not have caught up with.
 * @param {string} incidentId
 * @param {Message[]} messages
 */
const saveOnDevice = (incidentId, messages) =>
  incidentsApi.util.updateQueryData('getMessages', incidentId, ({ pages }) => {
    const savedIds = new Set(pages.flatMap((page) => page.items.map(({ id }) => id)));
    pages[0].items.unshift(...messages.filter(({ id }) => !savedIds.has(id)).reverse());
  });

/** @param {string} incidentId @returns {Thunk<ReturnType<typeof connectThread>>} */
const openConnection = (incidentId) => (dispatch, getState) => {
  const userId = selectUser(getState())?.id;
  const listWaiting = () => selectWaitingMessages(getState()).filter((message) => message.incidentId === incidentId);
  /** @type {Participant[]} */
  let participants = [];
  const strangers = new Set();

  /** @param {{ needsNewToken: boolean }} options */
  async function join({ needsNewToken }) {
    const held = !needsNewToken && login?.userId === userId ? login?.token : undefined;
    if (!held) login = null;
    const request = incidentsApi.endpoints.joinThread.initiate({ id: incidentId, hasToken: !!held }, { track: false });
    const access = await dispatch(request).unwrap();
    const token = String(access.token ?? held);
    login = { userId, token };
    participants = access.participants;
    return { ...access, token };
  }

  /**
   * As on the server, a message counts only if the portal knows its author.
   * @param {ChatMessage} message
   * @returns {Message[]}
   */
  function withAuthor({ chatUserId, ...message }) {
    const author = participants.find((participant) => participant.chatUserId === chatUserId);
    if (author) {
      return [{ ...message, incidentId, authorId: author.userId, authorName: author.name, authorRole: author.role }];
    }
    // They may have joined since this connection began; connecting again names them.
    if (!strangers.has(chatUserId)) client.reconnect();
    strangers.add(chatUserId);
    return [];
  }

  const client = connectThread({
    join,
    nextToSend: () => listWaiting()[0],
    async isClosed() {
      const { data } = await dispatch(incidentsApi.endpoints.rereadIncident.initiate(incidentId, { track: false }));
      if (data?.status !== 'closed') return false;
      dispatch(incidentChanged(data));
      return true;
    },
    onRefused: (id) => dispatch(messageRefused(id)),

    onHistory(history) {
      const messages = history.flatMap(withAuthor);
      dispatch(historyRead({ incidentId, messages }));
      dispatch(saveOnDevice(incidentId, messages));
    },

    onMessage(heard) {
      const [message] = withAuthor(heard);
      if (!message) return;
      dispatch(messageHeard(message));
      dispatch(saveOnDevice(incidentId, [message]));
    },

    onUnreachable(cause) {
      const isFinal = !(cause instanceof Error) && FINAL_STATUSES.includes(statusOf(cause) ?? 0);
      const isExplained = isFinal || codeOf(cause) === 'chat_not_set_up';
      dispatch(outageChanged({ incidentId, outage: isExplained ? String(codeOf(cause)) : 'chat_unavailable' }));
      if (isFinal) for (const { id } of listWaiting()) dispatch(messageRefused(id));
    },
  });
  return client;
};

/** @param {string} incidentId @returns {Thunk<() => void>} Gives the function that lets go. */
const holdConnection = (incidentId) => (dispatch) => {
  const connection = connections.get(incidentId) ?? { client: dispatch(openConnection(incidentId)), holders: 0 };
  connections.set(incidentId, connection);
  connection.holders += 1;
  return () => {
    connection.holders -= 1;
    if (connection.holders > 0) return;
    connection.client.close();
    connections.delete(incidentId);
    dispatch(outageChanged({ incidentId, outage: null }));
  };
};

/**
 * Keeps a thread connected while the network is there. Its page and the outbox share one connection.
 * @param {string} incidentId
 * @param {boolean} [isWanted]
 */
export function useThreadConnection(incidentId, isWanted = true) {
  const dispatch = useAppDispatch();
  const isOn = useIsOnline() && isWanted;
  useEffect(() => (isOn ? dispatch(holdConnection(incidentId)) : undefined), [dispatch, incidentId, isOn]);
}

/**
 * Shows the message at once, and sends it as soon as its thread is connected.
 * @param {{ id: string, incidentId: string, body: string }} message
 * @returns {Thunk}
 */
export const postMessage = (message) => (dispatch) => {
  dispatch(messageQueued(message));
  // After the frame that shows it.
  setTimeout(() => connections.get(message.incidentId)?.client.sendWaiting());
};
