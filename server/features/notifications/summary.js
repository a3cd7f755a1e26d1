import { sql } from 'kysely';
import { UNREAD_COUNT_LIMIT } from '#domain/notifications.js';

/** @import { Expression, RawBuilder } from 'kysely' */

/**
 * @param {Expression<unknown>} userId
 * @returns {RawBuilder<number>}
 */
export function unreadCountOf(userId) {
  return sql`(
    select count(*)::int from (
      select from notifications
      where notifications.user_id = ${userId} and not notifications.read
      limit ${sql.lit(UNREAD_COUNT_LIMIT)}
    ) as unread
  )`;
}

/**
 * @param {Expression<unknown>} userId
 * @returns {RawBuilder<string[]>}
 */
export function pushTokensOf(userId) {
  return sql`array(select token from push_tokens where push_tokens.user_id = ${userId})`;
}
