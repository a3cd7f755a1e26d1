import { sql } from 'kysely';
import { selectVisibleNotices } from './queries.js';

/** @import { Db } from '#server/db/database.js' */

/**
 * A notice is the owner's, and stays. The address to which it went goes with the sign-in.
 * @param {Db} trx
 * @param {string} userId
 */
export const eraseNoticeAddress = (trx, userId) =>
  sql`update notice_mails set email = null where email = (select lower(email) from users where id = ${userId})`.execute(
    trx,
  );

/** @param {Db} db @param {string} userId */
export const exportNotices = (db, userId) =>
  selectVisibleNotices(db, { id: userId, role: 'coowner' })
    .select(['id', 'ownerAccountId', 'label', 'dueDate', 'amountCents', 'createdAt', 'status', 'content'])
    .orderBy('createdAt')
    .execute();
