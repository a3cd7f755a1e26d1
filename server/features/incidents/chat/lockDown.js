/** @import { Chat } from '#server/gateways/chat.js' */
/** @import { Permission, SettingValue } from '#server/gateways/chatWorkspace.js' */

/**
 * All that the `user` role keeps. Naming what stays also covers the permissions that later versions add.
 * Without `view-d-room`, the list of users is refused whatever the settings.
 */
const USER_PERMISSIONS = ['view-p-room', 'view-history'];

/** No role has it by default, and taking a seller out of a room needs it. */
const KICK_PERMISSION = 'kick-user-from-any-p-room';
/** Rocket.Chat sets this one back each time it starts. */
const PRESENCE_SETTING = 'Presence_broadcast_disabled';

/**
 * A chat token is a full login. These settings keep its holder from finding other people, from turning it into an
 * account of their own and from rewriting a thread.
 * @type {Record<string, SettingValue>}
 */
const LOCKED_SETTINGS = {
  [PRESENCE_SETTING]: true,
  Accounts_RegistrationForm: 'Disabled',
  Accounts_PasswordReset: false,
  Accounts_AllowUserProfileChange: false,
  Accounts_AllowUsernameChange: false,
  Accounts_AllowRealNameChange: false,
  Accounts_AllowEmailChange: false,
  Accounts_AllowPasswordChange: false,
  Message_AllowEditing: false,
  Message_AllowDeleting: false,
  Message_ErasureType: 'Delete',
  FileUpload_Enabled: false,
  // Link previews would have the chat server fetch any address that someone types.
  API_Embed: false,
};

/**
 * The settings among `wanted` that have another value in the workspace.
 * @param {Chat} chat
 * @param {Record<string, SettingValue>} wanted
 */
export async function findWrongSettings(chat, wanted) {
  const entries = Object.entries(wanted);
  const values = await Promise.all(entries.map(([id]) => chat.workspace.readSetting(id)));
  return entries.filter(([, value], index) => values[index] !== value).map(([id, value]) => ({ id, value }));
}

/** @param {Permission} permission @returns {Permission[]} */
function correctPermission({ _id, roles }) {
  const isTooWide = roles.includes('user') && !USER_PERMISSIONS.includes(_id);
  const isTooNarrow = _id === KICK_PERMISSION && !roles.includes('admin');
  if (!isTooWide && !isTooNarrow) return [];
  return [{ _id, roles: [...roles.filter((role) => role !== 'user'), ...(isTooNarrow ? ['admin'] : [])] }];
}

/**
 * What must change for the workspace to be locked down; both lists are empty when it is.
 * @param {Chat} chat
 */
export async function findLockDownGaps(chat) {
  const [permissions, settings] = await Promise.all([
    chat.workspace.readPermissions(),
    findWrongSettings(chat, LOCKED_SETTINGS),
  ]);
  return { permissions: permissions.flatMap(correctPermission), settings };
}

/**
 * Whether the workspace is locked down, once what a restart undoes has been put back. It asks each time, since an
 * administrator or an upgrade can undo the rest.
 * @param {Chat} chat
 */
export async function confirmLockDown(chat) {
  const { permissions, settings } = await findLockDownGaps(chat);
  if (permissions.length > 0 || settings.some(({ id }) => id !== PRESENCE_SETTING)) return false;
  for (const { id, value } of settings) await chat.workspace.writeSetting(id, value);
  return true;
}
