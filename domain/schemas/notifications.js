/** @import { Static } from 'typebox' */
import { Type } from 'typebox';
import { NOTIFICATION_KINDS, TARGET_TYPES } from '../notifications.js';

export const Notification = Type.Object({
  id: Type.String({ format: 'uuid' }),
  userId: Type.String({ format: 'uuid' }),
  kind: Type.Enum(NOTIFICATION_KINDS),
  targetType: Type.Enum([...TARGET_TYPES]),
  targetId: Type.String({ format: 'uuid' }),
  title: Type.String(),
  body: Type.String(),
  read: Type.Boolean(),
  createdAt: Type.String({ format: 'date-time' }),
});
/** @typedef {Static<typeof Notification>} Notification */

export const UnreadCount = Type.Object({ unreadCount: Type.Integer() });
/** @typedef {Static<typeof UnreadCount>} UnreadCount */

export const PushToken = Type.Object(
  {
    token: Type.String({ minLength: 1, maxLength: 1024, pattern: '^[!-~]+$' }),
    platform: Type.Enum(['android', 'ios']),
  },
  { additionalProperties: false },
);
/** @typedef {Static<typeof PushToken>} PushToken */
