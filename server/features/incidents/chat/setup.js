import { findLockDownGaps, findWrongSettings } from './lockDown.js';

/** @import { Chat } from '#server/gateways/chat.js' */

/** @typedef {{ publicUrl: string, chat: { webhookToken: string } | null }} WorkspaceSettings */

const WEBHOOK_NAME = 'Copro portal';

/** The default is 10 a minute, and a whole office or building can share one address. */
export const CALLS_PER_MINUTE = 600;

/** @param {WorkspaceSettings} settings */
function describeWebhook({ publicUrl, chat }) {
  if (!chat) throw new Error('Rocket.Chat is not configured.');
  return { name: WEBHOOK_NAME, url: `${publicUrl}/webhooks/chat`, token: chat.webhookToken };
}

/**
 * Puts a new webhook in the place of the portal's earlier ones. Rocket.Chat keeps a copy of every message in a
 * webhook's history, and removing the webhook is what clears it.
 * @param {Chat} chat
 * @param {WorkspaceSettings} settings
 */
export async function replaceWebhook(chat, settings) {
  const earlier = await chat.workspace.findWebhooks(WEBHOOK_NAME);
  await chat.workspace.createWebhook(describeWebhook(settings));
  for (const { _id } of earlier) await chat.workspace.removeWebhook(_id);
}

/**
 * The changes that the workspace still needs.
 * @param {Chat} chat
 * @param {WorkspaceSettings} settings
 * @returns {Promise<{ description: string, apply(): Promise<void> }[]>}
 */
async function planChanges(chat, settings) {
  const { workspace } = chat;
  const [gaps, wrongSettings, webhooks] = await Promise.all([
    findLockDownGaps(chat),
    findWrongSettings(chat, {
      API_Enable_Rate_Limiter_Limit_Calls_Default: CALLS_PER_MINUTE,
      API_CORS_Origin: new URL(settings.publicUrl).origin,
      API_Enable_CORS: true,
    }),
    workspace.findWebhooks(WEBHOOK_NAME),
  ]);

  const changes = [...gaps.settings, ...wrongSettings].map(({ id, value }) => ({
    description: `set ${id} to ${value}`,
    apply: () => workspace.writeSetting(id, value),
  }));
  if (gaps.permissions.length > 0) {
    changes.unshift({
      description: `change who holds ${gaps.permissions.map(({ _id }) => _id).join(', ')}`,
      apply: () => workspace.writePermissions(gaps.permissions),
    });
  }
  const { url, token } = describeWebhook(settings);
  const isWebhookRight = webhooks.some((hook) => hook.enabled && hook.token === token && hook.urls?.join() === url);
  if (!isWebhookRight)
    changes.push({ description: `send messages to ${url}`, apply: () => replaceWebhook(chat, settings) });
  return changes;
}

/**
 * Gives a workspace the lock-down, rate limit, CORS origin and webhook that the portal needs. It changes only what
 * differs, and resolves to a description of each change.
 * @param {Chat} chat
 * @param {WorkspaceSettings} settings
 */
export async function setUpWorkspace(chat, settings) {
  const changes = await planChanges(chat, settings);
  for (const change of changes) await change.apply();
  return changes.map(({ description }) => description);
}

/**
 * Throws a message that says what to mend, unless the workspace answers and is fully set up.
 * @param {Chat} chat
 * @param {WorkspaceSettings} settings
 */
export async function checkWorkspace(chat, settings) {
  await chat.check();
  const changes = await planChanges(chat, settings);
  if (changes.length === 0) return;
  throw new Error(`Run "copro setup-chat", which will ${changes.map(({ description }) => description).join('; ')}.`);
}
