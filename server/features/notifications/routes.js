import { IdParams, NoContent, PageQuery } from '#domain/schemas/common.js';
import { Notification, NotificationPage, PushToken } from '#domain/schemas/notifications.js';
import { removePushToken, savePushToken } from './pushTokens.js';
import { listNotifications, markAllRead, markRead } from './queries.js';

/** @type {import('#server/features/index.js').Routes} */
export function routes(app, { db }) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: 'Your notifications, newest first',
        querystring: PageQuery({}),
        response: { 200: NotificationPage },
      },
    },
    ({ user, query }) => listNotifications(db, user, query),
  );

  app.post(
    '/notifications/:id/read',
    { schema: { summary: 'Mark one notification as read', params: IdParams, response: { 200: Notification } } },
    ({ user, params }) => markRead(db, user, params.id),
  );

  app.post(
    '/notifications/read',
    { schema: { summary: 'Mark all your notifications as read', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await markAllRead(db, user);
      return reply.status(204).send(null);
    },
  );

  app.put(
    '/me/push-tokens',
    {
      schema: {
        summary: 'Send pushes to this device until its session ends',
        body: PushToken,
        response: { 204: NoContent },
      },
    },
    async ({ user, body }, reply) => {
      await savePushToken(db, user, body);
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/me/push-tokens',
    { schema: { summary: 'Stop pushes to this device', response: { 204: NoContent } } },
    async ({ user }, reply) => {
      await removePushToken(db, user);
      return reply.status(204).send(null);
    },
  );
}
