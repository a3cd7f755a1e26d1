import { failure, forbidden, pageOf } from './restApi.js';
import { describeUser, requireUser } from './userEndpoints.js';
import { canReadRoom, isAllowed, randomId } from './workspace.js';

/** @import { AddEndpoint } from './restApi.js' */
/** @import { Message, Room, User, Workspace } from './workspace.js' */

/**
 * @typedef {{ roomId?: string, roomName?: string }} RoomQuery
 * @typedef {RoomQuery & { userId: string }} MemberQuery
 * @typedef {RoomQuery & { latest?: string, oldest?: string, inclusive?: string, count?: string, offset?: string }} HistoryQuery
 * @typedef {{ message: { _id?: string, rid: string, msg?: string, ts?: string } }} NewMessage
 */

const MAX_CLOCK_SKEW_MS = 60_000;

/** @param {Room} room */
const describeRoom = ({ _id, name, t, ro = false, _updatedAt }) => ({ _id, name, t, ro, _updatedAt });

/**
 * @param {AddEndpoint} add
 * @param {Workspace} workspace
 * @param {(room: Room, message: Message) => void} announce Called with each new message.
 */
export function addRoomEndpoints(add, workspace, announce) {
  /** A room that the caller may not read is reported as missing. @param {User} caller @param {RoomQuery} query */
  function requireGroup(caller, { roomId, roomName }) {
    const room = workspace.rooms.find(({ _id, name }) => _id === roomId || name === roomName);
    if (room?.t === 'p' && canReadRoom(workspace, caller, room)) return room;
    throw failure(
      'The required "roomId" or "roomName" param provided does not match any group',
      'error-room-not-found',
    );
  }

  /** @param {Room} room @param {User} author @param {{ _id?: string, msg?: string, t?: string }} content */
  function post(room, author, { _id = randomId(), ...content }) {
    // A real server is too slow to give a room two messages in one millisecond.
    const ts = new Date(Math.max(Date.now(), Date.parse(room._updatedAt) + 1)).toISOString();
    const message = { _id, rid: room._id, ...content, ts, u: describeUser(author), _updatedAt: ts };
    workspace.messages.push(message);
    room._updatedAt = ts;
    announce(room, message);
    return message;
  }

  add(
    'POST',
    'groups.create',
    { permission: 'create-p', required: ['name'], optional: ['members', 'readOnly', 'excludeSelf'] },
    (caller, /** @type {{ name: string, members?: string[] }} */ { name, members = [] }) => {
      if (!/^[\w.-]+$/.test(name)) throw failure(`${name} is not a valid room name.`, 'error-invalid-room-name');
      if (workspace.rooms.some((room) => room.name === name)) {
        throw failure(`A channel with name '${name}' exists`, 'error-duplicate-channel-name');
      }
      const memberIds = [caller._id, ...members.map((username) => requireUser(workspace, { username })._id)];
      /** @type {Room} */
      const room = {
        _id: randomId(),
        name,
        t: 'p',
        ownerId: caller._id,
        memberIds,
        _updatedAt: new Date().toISOString(),
      };
      workspace.rooms.push(room);
      return { group: describeRoom(room) };
    },
  );

  add('GET', 'groups.info', {}, (caller, /** @type {RoomQuery} */ query) => ({
    group: describeRoom(requireGroup(caller, query)),
  }));

  add('POST', 'groups.invite', { required: ['roomId', 'userId'] }, (caller, /** @type {MemberQuery} */ input) => {
    const room = requireGroup(caller, input);
    if (!isAllowed(workspace, caller, 'add-user-to-joined-room', room))
      throw failure('Not allowed', 'error-not-allowed');
    const user = requireUser(workspace, input);
    if (!room.memberIds.includes(user._id)) {
      room.memberIds.push(user._id);
      post(room, caller, { t: 'au', msg: user.username });
    }
    return { group: describeRoom(room) };
  });

  add('POST', 'groups.kick', { required: ['roomId', 'userId'] }, (caller, /** @type {MemberQuery} */ input) => {
    const room = requireGroup(caller, input);
    if (!isAllowed(workspace, caller, 'kick-user-from-any-p-room')) throw failure('Not allowed', 'error-not-allowed');
    const user = requireUser(workspace, input);
    if (!room.memberIds.includes(user._id)) throw failure('User is not in this room', 'error-user-not-in-room');
    room.memberIds = room.memberIds.filter((id) => id !== user._id);
    post(room, caller, { t: 'ru', msg: user.username });
  });

  add(
    'POST',
    'groups.setReadOnly',
    { required: ['roomId', 'readOnly'] },
    (caller, /** @type {RoomQuery & { readOnly: boolean }} */ input) => {
      const room = requireGroup(caller, input);
      if (Boolean(room.ro) === input.readOnly) {
        throw failure('The private group read only setting is the same as what it would be changed to.');
      }
      if (!isAllowed(workspace, caller, 'edit-room', room)) throw failure('Not allowed', 'error-action-not-allowed');
      room.ro = input.readOnly;
      post(room, caller, { t: room.ro ? 'room-set-read-only' : 'room-removed-read-only', msg: '' });
      return { group: describeRoom(room) };
    },
  );

  add('POST', 'groups.delete', {}, (caller, /** @type {RoomQuery} */ query) => {
    const room = requireGroup(caller, query);
    if (!isAllowed(workspace, caller, 'delete-p', room)) throw failure('Not allowed', 'error-not-allowed');
    workspace.rooms = workspace.rooms.filter((other) => other !== room);
    workspace.messages = workspace.messages.filter((message) => message.rid !== room._id);
  });

  add('GET', 'groups.history', {}, (caller, /** @type {HistoryQuery} */ query) => {
    const room = requireGroup(caller, query);
    const margin = query.inclusive === 'true' ? 1 : 0;
    const after = query.oldest ? Date.parse(query.oldest) - margin : -Infinity;
    const before = query.latest ? Date.parse(query.latest) + margin : Infinity;
    const messages = workspace.messages.filter(
      ({ rid, ts }) => rid === room._id && Date.parse(ts) > after && Date.parse(ts) < before,
    );
    return { messages: pageOf(messages.reverse(), query) };
  });

  add('GET', 'channels.history', { permission: 'view-c-room' }, (_caller, /** @type {HistoryQuery} */ query) => {
    const room = workspace.rooms.find(({ _id, t }) => _id === query.roomId && t === 'c');
    if (!room) throw failure('The required "roomId" param does not match any channel', 'error-room-not-found');
    return { messages: pageOf(workspace.messages.filter(({ rid }) => rid === room._id).reverse(), query) };
  });

  add('GET', 'rooms.get', {}, (caller, /** @type {{ updatedSince?: string }} */ { updatedSince = '' }) => ({
    update: workspace.rooms
      .filter((room) => room.memberIds.includes(caller._id) && room._updatedAt > updatedSince)
      .map(describeRoom),
    remove: [],
  }));

  add('POST', 'chat.sendMessage', { required: ['message'] }, (caller, /** @type {NewMessage} */ { message }) => {
    const { _id, rid, msg, ts } = message;
    const room = workspace.rooms.find((candidate) => candidate._id === rid);
    if (!room) throw failure('error-invalid-room');
    if (!canReadRoom(workspace, caller, room)) throw failure('error-not-allowed');
    if (room.ro && !isAllowed(workspace, caller, 'post-readonly', room)) {
      throw failure("You can't send messages because the room is readonly.");
    }
    if (ts && Math.abs(Date.parse(ts) - Date.now()) > MAX_CLOCK_SKEW_MS) {
      throw failure('Message timestamp is out of sync', 'error-message-ts-out-of-sync');
    }
    if (msg && msg.length > Number(workspace.settings.Message_MaxAllowedSize)) {
      throw failure('Message size exceeds Message_MaxAllowedSize', 'error-message-size-exceeded');
    }
    // A repeated id stores nothing, and the answer does not say that the first one arrived.
    if (workspace.messages.some((other) => other._id === _id)) throw failure('Cannot read properties of undefined');
    return { message: post(room, caller, { _id, msg }) };
  });

  add('GET', 'chat.getMessage', { required: ['msgId'] }, (caller, /** @type {{ msgId: string }} */ { msgId }) => {
    const message = workspace.messages.find(({ _id }) => _id === msgId);
    const room = workspace.rooms.find(({ _id }) => _id === message?.rid);
    if (!room) throw failure('Message not found');
    if (!canReadRoom(workspace, caller, room)) throw forbidden();
    return { message };
  });

  return { post };
}
