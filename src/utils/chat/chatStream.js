import { ChatRefusal, toMessages } from './chatRest';

/** @import { ChatMessage, RoomAccess } from './chatRest' */

const STREAM = 'stream-room-messages';

/** A phone that loses its signal gets no close event, so silence is the only sign. */
const PING_AFTER_MS = 20_000;
const GIVE_UP_AFTER_MS = 30_000;

/**
 * Listens to a room over Rocket.Chat's WebSocket protocol (DDP). `onEnd` is called once, unless the caller stops first.
 * @param {RoomAccess} access
 * @param {{ onReady(): void, onMessage(message: ChatMessage): void, onEnd(cause: Error): void }} listener
 * @returns {() => void} Stops listening.
 */
export function listenToRoom({ url, token, roomId }, { onReady, onMessage, onEnd }) {
  const socket = new WebSocket(`${url.replace(/^http/, 'ws')}/websocket`);
  /** @param {object} frame */
  const send = (frame) => socket.readyState === WebSocket.OPEN && socket.send(JSON.stringify(frame));
  /** @type {ReturnType<typeof setTimeout>[]} */
  let timers = [];

  function stop() {
    timers.forEach(clearTimeout);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.onerror = () => {};
    socket.close();
  }

  /** @param {Error} cause */
  function end(cause) {
    stop();
    onEnd(cause);
  }

  function restartTimers() {
    timers.forEach(clearTimeout);
    timers = [
      setTimeout(() => send({ msg: 'ping' }), PING_AFTER_MS),
      setTimeout(() => end(new Error('Rocket.Chat is silent')), GIVE_UP_AFTER_MS),
    ];
  }

  socket.onopen = () => send({ msg: 'connect', version: '1', support: ['1'] });
  socket.onclose = socket.onerror = () => end(new Error('The connection to Rocket.Chat ended'));
  socket.onmessage = ({ data }) => {
    restartTimers();
    const frame = JSON.parse(data);
    switch (frame.msg) {
      case 'ping':
        return send({ msg: 'pong', id: frame.id });
      case 'connected':
        return send({ msg: 'method', id: 'login', method: 'login', params: [{ resume: token }] });
      case 'result':
        return frame.error
          ? end(new ChatRefusal(401))
          : send({ msg: 'sub', id: 'room', name: STREAM, params: [roomId, false] });
      case 'ready':
        return onReady();
      case 'changed':
        return frame.collection === STREAM && toMessages(frame.fields.args.slice(0, 1)).forEach(onMessage);
      case 'failed':
      case 'nosub':
        return end(new ChatRefusal(403));
      default:
        return undefined;
    }
  };
  restartTimers();
  return stop;
}
