import { senderName, writeNotice } from './wording.js';

/** @import { Db } from '#server/db/database.js' */

// There is nothing to erase here: a user's notices and tokens, and the notices that quote them,
// go with the account by foreign key.

/**
 * @param {Db} db
 * @param {string} userId
 */
export async function exportPersonalData(db, userId) {
  const notices = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .select(['kind', 'params', 'read', 'createdAt', 'locale', senderName])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const pushTokens = await db
    .selectFrom('pushTokens')
    .select(['token', 'platform'])
    .where('userId', '=', userId)
    .execute();
  return {
    notifications: notices.map(({ read, createdAt, locale, ...notice }) => ({
      ...writeNotice(notice, locale),
      read,
      createdAt,
    })),
    pushTokens,
  };
}
