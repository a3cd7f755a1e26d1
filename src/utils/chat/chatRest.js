import { oneForEach } from '#src/utils/oneForEach';

/**
 * @typedef {{ url: string, roomId: string, chatUserId: string, token: string }} RoomAccess
 * @typedef {{ id: string, chatUserId: string, body: string, sentAt: string }} ChatMessage
 * @typedef {{ _id: string, msg: string, ts: string | { $date: number }, t?: string, u: { _id: string } }} WireMessage
 */

const TIMEOUT_MS = 15_000;
const HISTORY_PAGE_SIZE = 100;

/** Rocket.Chat answered no. A refused login has status 401, over REST and WebSocket alike. */
export class ChatRefusal extends Error {
  /** @param {number} status */
  constructor(status) {
    super(`Rocket.Chat answered ${status}`);
    this.status = status;
  }
}

/**
 * What people wrote, without entries such as "joined the room".
 * @param {WireMessage[]} entries
 * @returns {ChatMessage[]}
 */
export const toMessages = (entries) =>
  entries
    .filter((entry) => !entry.t && entry.msg)
    .map(({ _id, u, msg, ts }) => ({
      id: _id,
      chatUserId: u._id,
      body: msg,
      sentAt: new Date(typeof ts === 'string' ? ts : ts.$date).toISOString(),
    }));

/** @param {RoomAccess} access @param {string} endpoint @param {object} [body] */
async function call({ url, chatUserId, token }, endpoint, body) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${url}/api/v1/${endpoint}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'X-User-Id': chatUserId, 'X-Auth-Token': token, ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: timeout.signal,
    });
    if (!response.ok) throw new ChatRefusal(response.status);
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}

/** The whole thread, oldest first. @param {RoomAccess} access */
export async function readHistory(access) {
  /** @type {WireMessage[]} */
  const entries = [];
  for (let offset = 0; entries.length === offset; offset += HISTORY_PAGE_SIZE) {
    const page = await call(
      access,
      `groups.history?roomId=${access.roomId}&count=${HISTORY_PAGE_SIZE}&offset=${offset}`,
    );
    entries.push(...page.messages);
  }
  // A message that arrives between two pages pushes another onto the next page again.
  return oneForEach(toMessages(entries), ({ id }) => id).reverse();
}

/** @param {unknown} error */
function nullIfRejected(error) {
  if (error instanceof ChatRefusal && [400, 403].includes(error.status)) return null;
  throw error;
}

/**
 * Resolves to the stored message, or to null if Rocket.Chat will not take it. Throws when it is worth trying again.
 * @param {RoomAccess} access
 * @param {{ id: string, body: string }} message
 */
export async function sendMessage(access, { id, body }) {
  const reply =
    (await call(access, 'chat.sendMessage', { message: { _id: id, rid: access.roomId, msg: body } }).catch(
      nullIfRejected,
    )) ??
    // An id that is already stored gets an error too.
    (await call(access, `chat.getMessage?msgId=${id}`).catch(nullIfRejected));
  return reply?.message ? toMessages([reply.message])[0] : null;
}
