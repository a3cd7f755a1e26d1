import { WebSocketServer } from 'ws';
import { canReadRoom, randomId } from './workspace.js';

/** @import { Server } from 'node:http' */
/** @import { WebSocket } from 'ws' */
/** @import { Message, Room, User, Workspace } from './workspace.js' */

/**
 * @typedef {{ msg: string, id?: string, version?: string, method?: string, name?: string, params?: unknown[] }} Frame
 * @typedef {object} Connection
 * @property {WebSocket} socket
 * @property {boolean} isConnected
 * @property {{ user: User, token: string }} [login]
 * @property {Map<string | undefined, string>} roomIdBySubscription
 * @property {{ name: string | undefined, at: number }[]} recentCalls
 *
 * @typedef {ReturnType<typeof startRealtime>} Realtime
 */

const STREAM = 'stream-room-messages';
const METHOD_LIMIT = { count: 10, windowMs: 10_000 };
const CONNECTION_LIMIT = { count: 600, windowMs: 60_000 };
const SILENCE = { pingAfterMs: 30_000, hangUpAfterMs: 60_000 };
const TOKEN_LIFE_MS = 90 * 24 * 3600_000;

/** @param {string | number} error @param {string} reason */
const ddpError = (error, reason) => ({ isClientSafe: true, error, reason, message: `${reason} [${error}]` });

/** @param {Connection} connection @param {object} frame */
const send = ({ socket }, frame) => socket.send(JSON.stringify(frame));

/** @param {Connection} connection @param {string | undefined} name */
function isOverLimit(connection, name) {
  const at = Date.now();
  connection.recentCalls = [
    ...connection.recentCalls.filter((call) => call.at > at - CONNECTION_LIMIT.windowMs),
    { name, at },
  ];
  const alike = connection.recentCalls.filter((call) => call.name === name && call.at > at - METHOD_LIMIT.windowMs);
  return alike.length > METHOD_LIMIT.count || connection.recentCalls.length > CONNECTION_LIMIT.count;
}

/**
 * Rocket.Chat's DDP endpoint: login, and the stream of a room's messages, which keeps no backlog.
 * @param {Server} server
 * @param {Workspace} workspace
 */
export function startRealtime(server, workspace) {
  /** @type {Set<Connection>} */
  const connections = new Set();

  /** @param {Connection} connection @param {Frame} frame */
  function callMethod(connection, { method, params }) {
    if (isOverLimit(connection, method)) return { error: ddpError('too-many-requests', 'Error, too many requests.') };
    if (method !== 'login') return { error: ddpError(404, `Method '${method}' not found`) };
    const token = /** @type {{ resume?: string } | undefined} */ (params?.[0])?.resume ?? '';
    const user = workspace.users.find(({ tokens }) => tokens.includes(token));
    if (!user) return { error: ddpError(403, "You've been logged out by the server. Please log in again.") };
    connection.login = { user, token };
    return { result: { id: user._id, token, tokenExpires: { $date: Date.now() + TOKEN_LIFE_MS } } };
  }

  /** @param {Connection} connection @param {Frame} frame */
  function subscribe(connection, { id, name, params }) {
    const room = workspace.rooms.find(({ _id }) => _id === params?.[0]);
    const { login } = connection;
    if (isOverLimit(connection, name)) return { msg: 'nosub', id, error: ddpError('too-many-requests', 'Slow down') };
    if (name !== STREAM || !room || !login || !canReadRoom(workspace, login.user, room)) {
      return { msg: 'nosub', id, error: ddpError('not-allowed', 'Not allowed') };
    }
    connection.roomIdBySubscription.set(id, room._id);
    return { msg: 'ready', subs: [id] };
  }

  /** @param {Connection} connection @param {Frame} frame */
  function answer(connection, frame) {
    const { msg, id } = frame;
    if (msg === 'connect') {
      connection.isConnected = frame.version === '1';
      return connection.isConnected ? { msg: 'connected', session: randomId() } : { msg: 'failed', version: '1' };
    }
    if (!connection.isConnected) return { msg: 'error', reason: 'Must connect first', offendingMessage: frame };
    if (msg === 'pong') return undefined;
    if (msg === 'ping') return { msg: 'pong', id };
    if (msg === 'method') return { msg: 'result', id, ...callMethod(connection, frame) };
    if (msg === 'sub') return subscribe(connection, frame);
    if (msg !== 'unsub') return { msg: 'error', reason: 'Bad request', offendingMessage: frame };
    connection.roomIdBySubscription.delete(id);
    return { msg: 'nosub', id };
  }

  new WebSocketServer({ server, path: '/websocket' }).on('connection', (socket) => {
    /** @type {Connection} */
    const connection = { socket, isConnected: false, roomIdBySubscription: new Map(), recentCalls: [] };
    const timers = [
      setTimeout(() => send(connection, { msg: 'ping' }), SILENCE.pingAfterMs),
      setTimeout(() => socket.terminate(), SILENCE.hangUpAfterMs),
    ];
    connections.add(connection);
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      connections.delete(connection);
      timers.forEach(clearTimeout);
    });
    socket.on('message', (data) => {
      for (const timer of timers) timer.refresh();
      try {
        const reply = answer(connection, JSON.parse(String(data)));
        if (reply) send(connection, reply);
      } catch {
        send(connection, { msg: 'error', reason: 'Bad request' });
      }
    });
  });

  return {
    /** @param {Room} room @param {Message} message */
    broadcast(room, message) {
      const date = { $date: Date.parse(message.ts) };
      const fields = { eventName: room._id, args: [{ ...message, ts: date, _updatedAt: date }] };
      for (const connection of connections) {
        const { login, roomIdBySubscription } = connection;
        if (
          login &&
          [...roomIdBySubscription.values()].includes(room._id) &&
          canReadRoom(workspace, login.user, room)
        ) {
          send(connection, { msg: 'changed', collection: STREAM, id: 'id', fields });
        }
      }
    },
    closeRevokedConnections() {
      for (const { login, socket } of connections)
        if (login && !login.user.tokens.includes(login.token)) socket.close();
    },
    listOnlineUsers: () => [...new Set([...connections].flatMap(({ login }) => (login ? [login.user] : [])))],
  };
}
