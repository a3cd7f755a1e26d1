import { failure, pageOf } from './restApi.js';
import { requireUser } from './userEndpoints.js';
import { randomId, ROLES } from './workspace.js';

/** @import { AddEndpoint } from './restApi.js' */
/** @import { Integration, Workspace } from './workspace.js' */

/** @param {Integration} integration */
const describeIntegration = (integration) => ({ ...integration, history: undefined });

/** @param {AddEndpoint} add @param {Workspace} workspace */
export function addAdminEndpoints(add, workspace) {
  const { settings, permissions } = workspace;
  const listPermissions = () => Object.entries(permissions).map(([_id, roles]) => ({ _id, roles }));

  add(
    'GET',
    'settings/:id',
    { permission: 'view-privileged-setting' },
    (_caller, /** @type {{ id: string }} */ { id }) => {
      if (!Object.hasOwn(settings, id)) throw failure('Invalid setting');
      return { _id: id, value: settings[id] };
    },
  );

  add(
    'POST',
    'settings/:id',
    { permission: 'edit-privileged-setting', required: ['value'] },
    (_caller, /** @type {{ id: string, value: string | number | boolean }} */ { id, value }) => {
      if (!Object.hasOwn(settings, id) || typeof value !== typeof settings[id]) throw failure('Invalid setting');
      settings[id] = value;
    },
  );

  add('GET', 'roles.list', {}, () => ({ roles: ROLES.map((_id) => ({ _id })) }));

  add('GET', 'permissions.listAll', {}, () => ({ update: listPermissions(), remove: [] }));

  add(
    'POST',
    'permissions.update',
    { permission: 'access-permissions', required: ['permissions'], optional: [] },
    (_caller, /** @type {{ permissions: { _id: string, roles: string[] }[] }} */ input) => {
      for (const { _id, roles } of input.permissions) {
        if (!Object.hasOwn(permissions, _id)) throw failure('Invalid permission', 'error-invalid-permission');
        if (roles.some((role) => !ROLES.includes(role))) throw failure('Invalid role', 'error-invalid-role');
      }
      for (const { _id, roles } of input.permissions) permissions[_id] = roles;
      return { permissions: listPermissions() };
    },
  );

  const permission = 'manage-outgoing-integrations';

  add('GET', 'integrations.list', { permission }, (_caller, /** @type {{ count?: string }} */ query) => ({
    integrations: pageOf(workspace.integrations, query).map(describeIntegration),
    total: workspace.integrations.length,
  }));

  add(
    'POST',
    'integrations.create',
    {
      permission,
      required: ['type', 'name', 'enabled', 'event', 'channel', 'username', 'urls', 'scriptEnabled'],
      optional: ['token', 'retryFailedCalls', 'retryCount', 'retryDelay', 'runOnEdits'],
    },
    (_caller, /** @type {Omit<Integration, '_id' | 'history'> & { username: string }} */ input) => {
      requireUser(workspace, input);
      const integration = { ...input, _id: randomId(), history: [] };
      workspace.integrations.push(integration);
      return { integration: describeIntegration(integration) };
    },
  );

  add(
    'POST',
    'integrations.remove',
    { permission, required: ['type', 'integrationId'], optional: [] },
    (_caller, /** @type {{ integrationId: string }} */ { integrationId }) => {
      const integration = workspace.integrations.find(({ _id }) => _id === integrationId);
      if (!integration) throw failure('No integration found.');
      workspace.integrations = workspace.integrations.filter((other) => other !== integration);
      return { integration: describeIntegration(integration) };
    },
  );
}
