import { Type } from 'typebox';
import { NOTIFICATION_KINDS, TARGET_TYPES } from '#domain/notifications.js';
import { Id, Instant, OneOf, PageOf } from './common.js';

/** @import { Static } from 'typebox' */

export const Notification = Type.Object({
  id: Id,
  userId: Id,
  kind: OneOf(NOTIFICATION_KINDS),
  targetType: OneOf(TARGET_TYPES),
  targetId: Id,
  title: Type.String(),
  body: Type.String(),
  read: Type.Boolean(),
  createdAt: Instant,
});
/** @typedef {Static<typeof Notification>} Notification */

export const NotificationPage = Type.Object({ ...PageOf(Notification).properties, unreadCount: Type.Integer() });
/** @typedef {Static<typeof NotificationPage>} NotificationPage */

export const PushToken = Type.Object({
  token: Type.String({ maxLength: 1024, pattern: '^[!-~]+$' }),
  platform: Type.Optional(OneOf(['android', 'ios'])),
});
/** @typedef {Static<typeof PushToken>} PushToken */
