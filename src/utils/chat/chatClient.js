import { retryDelayMs } from '#src/utils/retryDelay';
import { ChatRefusal, readHistory, sendMessage } from './chatRest';
import { listenToRoom } from './chatStream';

/** @import { ChatMessage, RoomAccess } from './chatRest' */

/**
 * @typedef {object} ThreadHost What the client needs from the app.
 * @property {(options: { needsNewToken: boolean }) => Promise<RoomAccess>} join
 * @property {() => { id: string, body: string } | undefined} nextToSend The oldest message still to be sent.
 * @property {() => Promise<boolean>} isClosed Asked before each message, since a room becomes read-only a little later.
 * @property {(messages: ChatMessage[]) => void} onHistory The whole thread, after each connection.
 * @property {(message: ChatMessage) => void} onMessage
 * @property {(id: string) => void} onRefused
 * @property {(cause: unknown) => void} onUnreachable
 */

/** @typedef {{ access?: RoomAccess, isSending?: boolean, stopListening?: () => void }} Attempt It has `access` once live. */

/**
 * Keeps one thread connected until `close()`. Each time it connects, it subscribes, reads the history, then sends what
 * is waiting, so nothing falls between two connections.
 * @param {ThreadHost} host
 */
export function connectThread(host) {
  /** @type {Attempt | null} */
  let attempt = null;
  let failures = 0;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let retryTimer;

  function close() {
    attempt?.stopListening?.();
    attempt = null;
    clearTimeout(retryTimer);
  }

  /** @param {Attempt | null} failed @param {unknown} cause */
  function retry(failed, cause) {
    if (!failed || failed !== attempt) return;
    close();
    const needsNewToken = cause instanceof ChatRefusal && cause.status === 401;
    retryTimer = setTimeout(() => connect(needsNewToken), failures === 0 ? 0 : retryDelayMs(failures - 1));
    failures += 1;
    // A lapsed token or a change of network is mended at once, and is not worth showing.
    if (failures > 1) host.onUnreachable(cause);
  }

  /** One at a time, to keep their order. */
  async function sendWaiting() {
    const current = attempt;
    if (!current?.access || current.isSending) return;
    current.isSending = true;
    try {
      for (let next = host.nextToSend(); next; next = host.nextToSend()) {
        const stored = (await host.isClosed()) ? null : await sendMessage(current.access, next);
        if (current !== attempt) return;
        if (stored) host.onMessage(stored);
        else host.onRefused(next.id);
      }
      failures = 0;
    } catch (error) {
      retry(current, error);
    } finally {
      current.isSending = false;
    }
  }

  /** @param {boolean} needsNewToken */
  async function connect(needsNewToken) {
    /** @type {Attempt} */
    const current = {};
    attempt = current;
    try {
      const access = await host.join({ needsNewToken });
      if (current !== attempt) return;
      /** @type {ChatMessage[]} */
      const heard = [];
      await new Promise((resolve) => {
        current.stopListening = listenToRoom(access, {
          onReady: () => resolve(undefined),
          onMessage: (message) => (current.access ? host.onMessage(message) : heard.push(message)),
          onEnd: (cause) => retry(current, cause),
        });
      });
      const history = await readHistory(access);
      if (current !== attempt) return;
      current.access = access;
      host.onHistory([...history, ...heard]);
      await sendWaiting();
    } catch (error) {
      retry(current, error);
    }
  }

  connect(false);
  return { sendWaiting, close, reconnect: () => retry(attempt, null) };
}
