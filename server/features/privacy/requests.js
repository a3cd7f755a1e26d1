import { sql } from 'kysely';
import { addDays, daysBetween, parisDateOf, parisInstant } from '#domain/dates.js';
import { DELETION_DAYS, deletionDueDate } from '#domain/privacy.js';
import { notify } from '#server/features/notifications/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { IS_SHARED } from './holdings.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Asking again changes nothing: the first deadline stands.
 * @param {Portal} portal
 * @param {string} userId
 */
export function requestDeletion(portal, userId) {
  return portal.db.transaction().execute(async (trx) => {
    const user = await trx
      .selectFrom('users')
      .select('deletionRequestedAt')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('account'));
    const deletionRequestedAt = user.deletionRequestedAt ?? portal.now();
    const dueDate = deletionDueDate(deletionRequestedAt);
    if (!user.deletionRequestedAt) {
      await trx.updateTable('users').set({ deletionRequestedAt }).where('id', '=', userId).execute();
      await notify(trx, portal, {
        kind: 'deletionRequested',
        to: { staff: true },
        exceptUserId: userId,
        targetType: 'deletionRequest',
        targetId: userId,
        params: { dueDate },
        // Asking and withdrawing in turn does not flood staff.
        dedupeKey: `${userId}:${dueDate}`,
      });
    }
    return { deletionRequestedAt, dueDate };
  });
}

/**
 * @param {Db} db
 * @param {string} userId
 */
export async function withdrawDeletionRequest(db, userId) {
  await db.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();
}

/** @param {Db} db */
function selectRequests(db) {
  return db
    .selectFrom('users')
    .select((eb) => ['users.id', eb.ref('deletionRequestedAt').$notNull().as('deletionRequestedAt')])
    .where('deletionRequestedAt', 'is not', null);
}

/** @type {import('kysely').RawBuilder<number>} */
const lotCount = sql`(select count(*)::int from holding_owners where user_id = users.id)`;
/** @type {import('kysely').RawBuilder<number>} */
const sharedLotCount = sql`(select count(*)::int from holding_owners where user_id = users.id and ${IS_SHARED})`;

/**
 * The staff queue, nearest deadline first.
 * @param {Portal} portal
 * @param {{ cursor?: string, limit?: number }} page
 */
export async function listDeletionRequests(portal, page) {
  const query = selectRequests(portal.db).select([
    'email',
    'displayName',
    'role',
    lotCount.as('lotCount'),
    sharedLotCount.as('sharedLotCount'),
  ]);
  const { items, next } = await paginate(query, page, { by: ['deletionRequestedAt', 'id'] });
  const today = parisDateOf(portal.now());
  const withDeadlines = items.map((request) => {
    const dueDate = deletionDueDate(request.deletionRequestedAt);
    return { ...request, dueDate, daysLeft: daysBetween(today, dueDate) };
  });
  return { items: withDeadlines, next };
}

/**
 * @param {Db} db
 * @param {string} date
 */
export async function findDeletionRequestsDueBy(db, date) {
  const requests = await selectRequests(db)
    .where('deletionRequestedAt', '<', parisInstant(addDays(date, 1 - DELETION_DAYS)))
    .execute();
  return requests.map(({ id, deletionRequestedAt }) => ({ id, dueDate: deletionDueDate(deletionRequestedAt) }));
}
