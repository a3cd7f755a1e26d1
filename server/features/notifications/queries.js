import { sql } from 'kysely';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { unreadCountOf } from './summary.js';
import { senderName, writeNotice } from './wording.js';

/** @import { NotificationKind } from '#domain/notifications.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */

const COLUMNS = /** @type {const} */ ([
  'id',
  'userId',
  'kind',
  'targetType',
  'targetId',
  'params',
  'read',
  'createdAt',
  senderName,
]);

/**
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {{ cursor?: string, limit?: number }} page
 */
export async function listNotifications(db, user, page) {
  const own = db.selectFrom('notifications').select(COLUMNS).where('userId', '=', user.id);
  const { items, next } = await paginate(own, page, { by: ['createdAt', 'id'], direction: 'desc' });
  const { unreadCount } = await db
    .selectNoFrom(unreadCountOf(sql.val(user.id)).as('unreadCount'))
    .executeTakeFirstOrThrow();
  return { items: items.map((notice) => ({ ...notice, ...writeNotice(notice, user.locale) })), next, unreadCount };
}

/**
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {string} id
 */
export async function markRead(db, user, id) {
  const notice = await db
    .updateTable('notifications')
    .set({ read: true })
    .where('id', '=', id)
    .where('userId', '=', user.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => notFound('notification'));
  return { ...notice, ...writeNotice(notice, user.locale) };
}

/**
 * @param {Db} db
 * @param {SignedInUser} user
 */
export async function markAllRead(db, user) {
  await db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', user.id)
    .where((eb) => eb.not(eb.ref('read')))
    .execute();
}

/**
 * Marks what the user was told of something that they have on screen. A message later than the last they saw stays unread.
 * @param {Db} db
 * @param {string} userId
 * @param {{ targetId: string, lastMessageAt?: Date | string, kind?: NotificationKind }} seen
 */
export async function markReadAbout(db, userId, { targetId, lastMessageAt, kind }) {
  let unread = db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where((eb) => eb.not(eb.ref('read')))
    .where('targetId', '=', targetId)
    .where(sql`coalesce((params ->> 'sentAt')::timestamptz, '-infinity')`, '<=', lastMessageAt ?? new Date(0));
  if (kind) unread = unread.where('kind', '=', kind);
  await unread.execute();
}

/**
 * For someone who leaves the staff. An owner's notices are those tied to a holding, and stay.
 * @param {Db} trx
 * @param {string} userId
 */
export async function removeStaffNotices(trx, userId) {
  await trx.deleteFrom('notifications').where('userId', '=', userId).where('holdingId', 'is', null).execute();
}
