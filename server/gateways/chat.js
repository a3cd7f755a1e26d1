import { randomBytes } from 'node:crypto';
import { ChatError, createChatApi, nullOn } from './chatApi.js';
import { createChatWorkspace } from './chatWorkspace.js';

/** @import { ChatSettings } from './chatApi.js' */

export { ChatError };

/**
 * @typedef {{ id: string, roomId: string, chatUserId: string, body: string, sentAt: Date }} ChatMessage
 * @typedef {{ _id: string, rid: string, msg?: string, ts: string, t?: string, u: { _id: string } }} WireMessage
 */

const HISTORY_PAGE_SIZE = 100;
const ROOM_MISSING = 'error-room-not-found';
const USER_MISSING = 'error-invalid-user';
const READ_ONLY_UNCHANGED = 'The private group read only setting is the same as what it would be changed to.';

/** Nobody ever types it. Its shape meets the default password policy: every class of character, no long repeats. */
function createPassword() {
  return ['Aa1', ...[...randomBytes(24)].map((byte) => byte.toString(16))].join('-');
}

/**
 * The portal's side of Rocket.Chat. Users and rooms are known by a name that the portal chooses, and every call can be
 * repeated, so work cut off halfway is finished by doing it again.
 * @param {ChatSettings} settings
 */
export function createChat(settings) {
  const api = createChatApi(settings);
  const workspace = createChatWorkspace(api);

  /** @param {string} username @returns {Promise<string | undefined>} */
  async function findUser(username) {
    const reply = await api.get('users.info', { username }).catch(nullOn('User not found.', USER_MISSING));
    return /** @type {{ user: { _id: string } } | null} */ (reply)?.user._id;
  }

  /** @param {string} username */
  async function createUser(username) {
    const reply = await api.post('users.create', {
      username,
      name: username,
      email: `${username}@chat.invalid`,
      password: createPassword(),
      roles: ['user'],
      joinDefaultChannels: false,
      sendWelcomeEmail: false,
    });
    return /** @type {{ user: { _id: string } }} */ (reply).user._id;
  }

  /** @param {string} roomName @returns {Promise<string | undefined>} */
  async function findRoom(roomName) {
    const reply = await api.get('groups.info', { roomName }).catch(nullOn(ROOM_MISSING));
    return /** @type {{ group: { _id: string } } | null} */ (reply)?.group._id;
  }

  /** @param {string} name */
  async function createRoom(name) {
    return /** @type {{ group: { _id: string } }} */ (await api.post('groups.create', { name })).group._id;
  }

  /**
   * @param {string} name
   * @param {(name: string) => Promise<string | undefined>} find
   * @param {(name: string) => Promise<string>} create
   */
  async function findOrCreate(name, find, create) {
    try {
      return (await find(name)) ?? (await create(name));
    } catch (error) {
      // Someone else may have made it in between.
      const id = error instanceof ChatError && error.status === 400 && (await find(name));
      if (!id) throw error;
      return id;
    }
  }

  /** @param {string} userId */
  async function createToken(userId) {
    const reply = await api.post('users.createToken', { userId, secret: settings.tokenSecret });
    return /** @type {{ data: { authToken: string } }} */ (reply).data.authToken;
  }

  return {
    workspace,
    createToken,

    /** Resolves to the chat user's id. @param {string} username */
    ensureUser: (username) => findOrCreate(username, findUser, createUser),

    /** Resolves to the id of a private room, which the portal's account owns. @param {string} name */
    ensureRoom: (name) => findOrCreate(name, findRoom, createRoom),

    /** @param {string} roomId @param {string} userId */
    async addMember(roomId, userId) {
      await api.post('groups.invite', { roomId, userId });
    },

    /** @param {string} roomId @param {string} userId */
    async removeMember(roomId, userId) {
      await api
        .post('groups.kick', { roomId, userId })
        .catch(nullOn('error-user-not-in-room', ROOM_MISSING, USER_MISSING));
    },

    /** @param {string} roomId @param {boolean} readOnly */
    async setReadOnly(roomId, readOnly) {
      const reply = await api.get('groups.info', { roomId }).catch(nullOn(ROOM_MISSING));
      const room = /** @type {{ group: { ro?: boolean } } | null} */ (reply)?.group;
      if (!room || Boolean(room.ro) === readOnly) return;
      await api.post('groups.setReadOnly', { roomId, readOnly }).catch(nullOn(READ_ONLY_UNCHANGED));
    },

    /** @param {string} username */
    async revokeTokens(username) {
      const userId = await findUser(username);
      if (userId) await api.post('users.logout', { userId });
    },

    /** Their messages go with them. @param {string} username */
    async deleteUser(username) {
      const userId = await findUser(username);
      if (userId) await api.post('users.delete', { userId, confirmRelinquish: true });
    },

    /** @param {string} name */
    async deleteRoom(name) {
      const roomId = await findRoom(name);
      if (roomId) await api.post('groups.delete', { roomId });
    },

    /** @param {Date} since */
    async listRoomsChangedSince(since) {
      const reply = await api.get('rooms.get', { updatedSince: since.toISOString() });
      const rooms = /** @type {{ update: { _id: string, _updatedAt: string }[] }} */ (reply).update;
      return rooms.map((room) => ({ id: room._id, changedAt: new Date(room._updatedAt) }));
    },

    /**
     * What people wrote in a room, oldest first. A message can appear twice if another arrives meanwhile.
     * @param {string} roomId
     * @param {Date} since
     * @returns {Promise<ChatMessage[]>}
     */
    async readMessagesSince(roomId, since) {
      /** @type {WireMessage[]} */
      const entries = [];
      const query = { roomId, oldest: since.toISOString(), count: String(HISTORY_PAGE_SIZE) };
      for (let offset = 0; entries.length === offset; offset += HISTORY_PAGE_SIZE) {
        const reply = await api.get('groups.history', { ...query, offset: String(offset) }).catch(nullOn(ROOM_MISSING));
        const page = /** @type {{ messages: WireMessage[] } | null} */ (reply);
        entries.push(...(page?.messages ?? []));
      }
      return entries
        .filter((entry) => !entry.t)
        .map(({ _id, rid, u, msg, ts }) => ({
          id: _id,
          roomId: rid,
          chatUserId: u._id,
          body: msg ?? '',
          sentAt: new Date(ts),
        }))
        .reverse();
    },

    /** Throws a message that says what to mend. */
    async check() {
      const account = await workspace.readOwnAccount().catch((/** @type {ChatError} */ error) => {
        const advice =
          error.status === 401 ? 'CHAT_USER_ID and CHAT_TOKEN' : 'CHAT_URL, and that Rocket.Chat is running';
        throw new Error(`${error.message}. Check ${advice}.`, { cause: error });
      });
      if (!account.roles.includes('admin')) throw new Error('The account in CHAT_USER_ID needs the admin role.');
      await createToken(settings.userId).catch((/** @type {ChatError} */ error) => {
        const advice = "CHAT_TOKEN_SECRET must equal the workspace's CREATE_TOKENS_FOR_USERS_SECRET";
        throw new Error(`${error.message}. ${advice}.`, { cause: error });
      });
    },
  };
}

/** @typedef {ReturnType<typeof createChat>} Chat */
