import { Type } from 'typebox';
import { IdParams, Instant, NoContent, PageOf, PageQuery, Text } from '#domain/schemas/common.js';
import { Message, ThreadAccess, ThreadReading, ThreadRequest } from '#domain/schemas/incidents.js';
import { requireIncident } from '#server/features/incidents/queries.js';
import { ApiError } from '#server/http/errors.js';
import { joinThread } from './joinThread.js';
import { listMessages, readThread, storeMessage } from './messages.js';
import { isFromChat } from './webhook.js';

/** @import { App } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const ChatWebhook = Type.Object({
  token: Text(1000),
  channel_id: Text(1000),
  message_id: Text(1000),
  user_id: Text(1000),
  timestamp: Instant,
  text: Type.Optional(Text(50_000)),
});

/** @param {App} app @param {Portal} portal */
export function chatRoutes(app, portal) {
  app.post(
    '/incidents/:id/chat',
    {
      schema: {
        summary: "Join an incident's room in Rocket.Chat and get a login token",
        params: IdParams,
        body: ThreadRequest,
        response: { 200: ThreadAccess },
      },
    },
    ({ user, params, body }) => joinThread(portal, user, { incidentId: params.id, hasToken: body.hasToken }),
  );

  app.get(
    '/incidents/:id/messages',
    {
      schema: {
        summary: "The portal's copy of a thread, newest first",
        params: IdParams,
        querystring: PageQuery({}),
        response: { 200: PageOf(Message) },
      },
    },
    async ({ user, params, query }) => {
      await requireIncident(portal.db, user, params.id);
      return listMessages(portal.db, params.id, query);
    },
  );

  app.post(
    '/incidents/:id/read',
    {
      schema: {
        summary: 'Mark your notifications of an incident as read, up to the last message that you saw',
        params: IdParams,
        body: ThreadReading,
        response: { 204: NoContent },
      },
    },
    async ({ user, params, body }, reply) => {
      await portal.db.transaction().execute((trx) => readThread(trx, user, { ...body, incidentId: params.id }));
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/webhooks/chat',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Rocket.Chat reports a message', body: ChatWebhook, response: { 200: Type.Object({}) } },
      async preValidation({ body }) {
        if (!isFromChat(portal, body)) throw new ApiError(401, 'bad_webhook_token', 'The webhook token is wrong.');
      },
    },
    async ({ body, log }) => {
      const { message_id: id, channel_id: roomId, user_id: chatUserId, text = '', timestamp } = body;
      await storeMessage(portal, { id, roomId, chatUserId, body: text, sentAt: new Date(timestamp) }).catch((error) => {
        log.error({ err: error }, 'message not stored');
        // Rocket.Chat tries again after a 503, and never after a 500.
        throw new ApiError(503, 'unavailable', 'The message was not stored. Send it again.');
      });
      // An empty answer counts as a failure, and one with `text` would be posted in the room.
      return {};
    },
  );
}
