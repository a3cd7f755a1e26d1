import { createStandInServer } from '#demo/standIns/standInServer.js';
import { addAdminEndpoints } from './adminEndpoints.js';
import { startRealtime } from './realtime.js';
import { createRestApi, tooManyRequests } from './restApi.js';
import { addRoomEndpoints } from './roomEndpoints.js';
import { addUserEndpoints } from './userEndpoints.js';
import { createOutgoingWebhooks } from './webhooks.js';
import { createWorkspace } from './workspace.js';

/** @import { StandInOptions } from '#demo/standIns/standInServer.js' */

/**
 * A Rocket.Chat workspace over REST and WebSocket. It starts as open as a new real one: `setUpWorkspace` locks it down.
 * @param {StandInOptions} options
 */
export async function startChatStandIn(options) {
  const server = createStandInServer({
    ...options,
    name: 'chat',
    initialState: createWorkspace(),
    errorBody: (status) => (status === 429 ? tooManyRequests() : { success: false, error: 'Internal server error' }),
  });
  const workspace = server.state;
  const restart = () => void (workspace.settings.Presence_broadcast_disabled = false);
  restart();
  const realtime = startRealtime(server.app.server, workspace);
  const webhooks = createOutgoingWebhooks(workspace, {
    getSiteUrl: () => url,
    postAnswer: (room, msg) => void rooms.post(room, workspace.users[0], { msg }),
  });

  const addEndpoint = createRestApi(server.app, workspace);
  addUserEndpoints(addEndpoint, workspace, realtime);
  addAdminEndpoints(addEndpoint, workspace);
  const rooms = addRoomEndpoints(addEndpoint, workspace, (room, message) => {
    realtime.broadcast(room, message);
    webhooks.trigger(room, message);
  });

  /** @type {string} */
  const url = await server.listen();
  const { adminId, accessToken, tokenSecret, webhookToken } = workspace.secrets;
  server.save();

  return {
    url,
    env: {
      CHAT_URL: url,
      CHAT_USER_ID: adminId,
      CHAT_TOKEN: accessToken,
      CHAT_TOKEN_SECRET: tokenSecret,
      CHAT_WEBHOOK_TOKEN: webhookToken,
    },
    faults: server.faults,
    webhooks: webhooks.outbox,
    /** Everything that the chat server knows, as plain data. Changing it stands for an administrator's action. */
    workspace,
    /** What Rocket.Chat does to its settings each time it starts. */
    restart,
    async stop() {
      await webhooks.outbox.stop();
      await server.stop();
    },
  };
}
