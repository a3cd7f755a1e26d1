import { failure, pageOf } from './restApi.js';
import { isAllowed, randomId } from './workspace.js';

/** @import { AddEndpoint } from './restApi.js' */
/** @import { Realtime } from './realtime.js' */
/** @import { User, Workspace } from './workspace.js' */

/**
 * @typedef {{ userId?: string, username?: string }} UserQuery
 * @typedef {Pick<User, 'name' | 'email' | 'username'> & { password: string, roles?: string[], joinDefaultChannels?: boolean }} NewUser
 */

const MAX_TOKENS_PER_USER = 50;
const PASSWORD_POLICY = [/^.{14,}$/, /[a-z]/, /[A-Z]/, /\d/, /[^A-Za-z\d]/, /^(?!.*(.)\1{3})/];

/** @param {User} user */
export const describeUser = ({ _id, username, name }) => ({ _id, username, name });

/** @param {Workspace} workspace @param {UserQuery} query */
const findUser = (workspace, { userId, username }) =>
  workspace.users.find((user) => user._id === userId || user.username === username);

/** @param {Workspace} workspace @param {UserQuery} query */
export function requireUser(workspace, query) {
  const user = findUser(workspace, query);
  if (user) return user;
  throw failure('The required "userId" or "username" param provided does not match any users', 'error-invalid-user');
}

/** @param {AddEndpoint} add @param {Workspace} workspace @param {Realtime} realtime */
export function addUserEndpoints(add, workspace, realtime) {
  const { settings } = workspace;

  /** @param {User} user @param {string[]} tokens */
  function keepTokens(user, tokens) {
    user.tokens = tokens;
    realtime.closeRevokedConnections();
  }

  add('GET', 'me', {}, (user) => ({ ...describeUser(user), roles: user.roles }));

  add(
    'POST',
    'users.create',
    {
      required: ['name', 'email', 'password', 'username'],
      optional: ['roles', 'joinDefaultChannels', 'sendWelcomeEmail', 'verified', 'requirePasswordChange'],
    },
    (
      caller,
      /** @type {NewUser} */ { name, email, username, password, roles = ['user'], joinDefaultChannels = true },
    ) => {
      if (!isAllowed(workspace, caller, 'create-user'))
        throw failure('Adding user is not allowed', 'error-action-not-allowed');
      if (!/^[\w.-]+$/.test(username)) throw failure('Not a valid username', 'error-input-is-not-a-valid-field');
      if (!PASSWORD_POLICY.every((rule) => rule.test(password))) {
        throw failure("Password does not meet the server's policy", 'error-password-policy-not-met');
      }
      if (workspace.users.some((user) => user.username === username || user.email === email)) {
        throw failure(`${username} is already in use :(`, 'error-field-unavailable');
      }
      if (workspace.seatLimit && workspace.users.length >= workspace.seatLimit) {
        throw failure('The maximum number of users has been reached.', 'error-license-user-limit-reached');
      }
      const user = { _id: randomId(), name, email, username, roles, tokens: [] };
      workspace.users.push(user);
      if (joinDefaultChannels) workspace.rooms[0].memberIds.push(user._id);
      return { user: describeUser(user) };
    },
  );

  add('GET', 'users.info', {}, (_caller, /** @type {UserQuery} */ query) => {
    const user = findUser(workspace, query);
    if (!user) throw failure('User not found.');
    return { user: describeUser(user) };
  });

  add('GET', 'users.list', { permission: 'view-d-room' }, (_caller, /** @type {{ count?: string }} */ query) => ({
    users: pageOf(workspace.users, query).map(describeUser),
    total: workspace.users.length,
  }));

  add('GET', 'users.presence', {}, () => ({
    users: settings.Presence_broadcast_disabled ? [] : realtime.listOnlineUsers().map(describeUser),
    full: true,
  }));

  add(
    'POST',
    'users.createToken',
    { required: ['secret'] },
    (caller, /** @type {UserQuery & { secret: string }} */ input) => {
      const user = requireUser(workspace, input);
      const isEntitled = user === caller || isAllowed(workspace, caller, 'user-generate-access-token');
      if (input.secret !== workspace.secrets.tokenSecret || !isEntitled)
        throw failure('Not authorized', 'error-not-authorized');
      const authToken = randomId();
      keepTokens(user, [...user.tokens, authToken].slice(-MAX_TOKENS_PER_USER));
      return { data: { userId: user._id, authToken } };
    },
  );

  add('POST', 'users.logout', { permission: 'logout-other-user' }, (_caller, /** @type {UserQuery} */ query) => {
    keepTokens(requireUser(workspace, query), []);
  });

  add(
    'POST',
    'users.delete',
    { permission: 'delete-user' },
    (_caller, /** @type {UserQuery & { confirmRelinquish?: boolean }} */ input) => {
      const user = requireUser(workspace, input);
      if (!input.confirmRelinquish && workspace.rooms.some((room) => room.ownerId === user._id)) {
        throw failure('The user is the last owner of a room', 'user-last-owner');
      }
      workspace.users = workspace.users.filter((other) => other !== user);
      for (const room of workspace.rooms) room.memberIds = room.memberIds.filter((id) => id !== user._id);
      if (settings.Message_ErasureType === 'Delete') {
        workspace.messages = workspace.messages.filter((message) => message.u._id !== user._id);
      }
      keepTokens(user, []);
    },
  );
}
