import { randomBytes } from 'node:crypto';

/**
 * @typedef {{ _id: string, username: string, name: string, email: string, roles: string[], tokens: string[] }} User
 * @typedef {{ _id: string, name: string, t: 'p' | 'c', ownerId: string, memberIds: string[], ro?: boolean, _updatedAt: string }} Room
 * @typedef {{ _id: string, username: string, name: string }} Author
 * @typedef {{ _id: string, rid: string, msg?: string, ts: string, t?: string, u: Author, _updatedAt: string }} Message
 * @typedef {object} Integration
 * @property {string} _id
 * @property {string} type
 * @property {string} name
 * @property {boolean} enabled
 * @property {string} event
 * @property {string} channel
 * @property {string[]} urls
 * @property {string} [token]
 * @property {boolean} [retryFailedCalls]
 * @property {object[]} history Every payload sent, text included.
 *
 * @typedef {ReturnType<typeof createWorkspace>} Workspace
 */

export const ROLES = ['admin', 'owner', 'moderator', 'user', 'bot', 'app', 'guest'];

const MEMBER_PERMISSIONS = [
  'view-outside-room',
  'view-d-room',
  'view-c-room',
  'view-p-room',
  'view-history',
  'preview-c-room',
  'create-d',
  'create-c',
  'create-p',
  'create-team',
  'start-discussion',
  'start-discussion-other-user',
  'create-personal-access-tokens',
  'delete-own-message',
  'leave-p',
  'mention-all',
];

const ADMIN_PERMISSIONS = [
  'access-permissions',
  'create-user',
  'delete-user',
  'edit-privileged-setting',
  'logout-other-user',
  'manage-outgoing-integrations',
  'user-generate-access-token',
  'view-privileged-setting',
];

export const randomId = () => randomBytes(12).toString('hex');

/** A workspace as it comes: one administrator, #general, and nothing locked. */
export function createWorkspace() {
  /** @type {User} */
  const admin = {
    _id: randomId(),
    username: 'portal',
    name: 'Portal',
    email: 'portal@example.com',
    roles: ['admin'],
    tokens: [],
  };
  /** @type {Room} */
  const general = {
    _id: 'GENERAL',
    name: 'general',
    t: 'c',
    ownerId: admin._id,
    memberIds: [admin._id],
    _updatedAt: new Date().toISOString(),
  };
  return {
    secrets: { adminId: admin._id, accessToken: randomId(), tokenSecret: randomId(), webhookToken: randomId() },
    users: [admin],
    rooms: [general],
    messages: /** @type {Message[]} */ ([]),
    integrations: /** @type {Integration[]} */ ([]),
    /** A Starter licence allows 50. */
    seatLimit: /** @type {number | null} */ (null),
    /** @type {Record<string, string[]>} */
    permissions: {
      ...Object.fromEntries(MEMBER_PERMISSIONS.map((id) => [id, ['admin', 'user']])),
      ...Object.fromEntries(ADMIN_PERMISSIONS.map((id) => [id, ['admin']])),
      'api-bypass-rate-limit': ['admin', 'bot', 'app'],
      'add-user-to-joined-room': ['admin', 'owner', 'moderator'],
      'delete-p': ['admin', 'owner'],
      'edit-room': ['admin', 'owner', 'moderator'],
      'post-readonly': ['admin', 'owner', 'moderator'],
      'add-user-to-any-p-room': [],
      'kick-user-from-any-p-room': [],
    },
    /** @type {Record<string, string | number | boolean>} */
    settings: {
      API_CORS_Origin: '*',
      API_Embed: true,
      API_Enable_CORS: false,
      API_Enable_Rate_Limiter_Limit_Calls_Default: 10,
      Accounts_AllowEmailChange: true,
      Accounts_AllowPasswordChange: true,
      Accounts_AllowRealNameChange: true,
      Accounts_AllowUserProfileChange: true,
      Accounts_AllowUsernameChange: true,
      Accounts_PasswordReset: true,
      Accounts_RegistrationForm: 'Public',
      FileUpload_Enabled: true,
      Message_AllowDeleting: true,
      Message_AllowEditing: true,
      Message_ErasureType: 'Delete',
      Message_MaxAllowedSize: 5000,
      Presence_broadcast_disabled: false,
    },
  };
}

/** @param {Workspace} workspace @param {User} user @param {string} permission @param {Room} [room] */
export function isAllowed(workspace, user, permission, room) {
  const roles = room?.ownerId === user._id ? [...user.roles, 'owner'] : user.roles;
  return workspace.permissions[permission].some((role) => roles.includes(role));
}

/** @param {Workspace} workspace @param {User} user @param {Room} room */
export function canReadRoom(workspace, user, room) {
  return isAllowed(workspace, user, `view-${room.t}-room`) && (room.t === 'c' || room.memberIds.includes(user._id));
}
