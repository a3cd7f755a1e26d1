import { nullOn } from './chatApi.js';

/** @import { ChatApi } from './chatApi.js' */

/**
 * @typedef {string | number | boolean} SettingValue
 * @typedef {{ _id: string, roles: string[] }} Permission
 * @typedef {{ _id: string, type: string, name: string, enabled: boolean, urls?: string[], token?: string }} Integration
 */

/**
 * The administration of a Rocket.Chat workspace: settings, permissions and webhooks.
 * @param {ChatApi} api
 */
export function createChatWorkspace(api) {
  async function readOwnAccount() {
    return /** @type {{ username: string, roles: string[] }} */ (await api.get('me'));
  }

  return {
    readOwnAccount,

    /** @param {string} id */
    async readSetting(id) {
      return /** @type {{ value: SettingValue }} */ (await api.get(`settings/${id}`)).value;
    },

    /** @param {string} id @param {SettingValue} value */
    async writeSetting(id, value) {
      await api.post(`settings/${id}`, { value });
    },

    async readPermissions() {
      return /** @type {{ update: Permission[] }} */ (await api.get('permissions.listAll')).update;
    },

    /** Replaces the roles of each permission given. @param {Permission[]} permissions */
    async writePermissions(permissions) {
      // Default permissions name roles that exist only under some licences, and one unknown role fails the whole update.
      const { roles: known } = /** @type {{ roles: { _id: string }[] }} */ (await api.get('roles.list'));
      await api.post('permissions.update', {
        permissions: permissions.map(({ _id, roles }) => ({
          _id,
          roles: roles.filter((role) => known.some((candidate) => candidate._id === role)),
        })),
      });
    },

    /** @param {string} name */
    async findWebhooks(name) {
      const { integrations } = /** @type {{ integrations: Integration[] }} */ (
        await api.get('integrations.list', { count: '100' })
      );
      return integrations.filter((integration) => integration.type === 'webhook-outgoing' && integration.name === name);
    },

    /** Has every message of every private room posted to `url`. @param {{ name: string, url: string, token: string }} webhook */
    async createWebhook({ name, url, token }) {
      await api.post('integrations.create', {
        type: 'webhook-outgoing',
        name,
        enabled: true,
        event: 'sendMessage',
        channel: 'all_private_groups',
        username: (await readOwnAccount()).username,
        urls: [url],
        token,
        scriptEnabled: false,
        retryFailedCalls: true,
        retryCount: 4,
        retryDelay: 'powers-of-ten',
      });
    },

    /** Also removes the webhook's history, which holds a copy of every message. @param {string} integrationId */
    async removeWebhook(integrationId) {
      await api
        .post('integrations.remove', { type: 'webhook-outgoing', integrationId })
        .catch(nullOn('No integration found.', 'error-invalid-integration'));
    },
  };
}
