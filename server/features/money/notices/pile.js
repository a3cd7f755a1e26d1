import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { ApiError } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { makeNotices } from './make.js';
import { getNotice, OWNER_OF_NOTICE, selectPile } from './queries.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Posting } from '#domain/schemas/money/notices.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope, Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {RawBuilder<unknown>} condition @returns {RawBuilder<number>} */
const countWhere = (condition) => sql`count(*) filter (where ${condition})`;

/** @param {Db} db @param {string | undefined} batchId @param {Scope} inScope */
export const getPile = (db, batchId, inScope) =>
  selectPile(db, batchId, inScope)
    .crossJoinLateral(OWNER_OF_NOTICE)
    .select([
      countWhere(sql`true`).as('count'),
      countWhere(sql`printed_at is not null`).as('printedCount'),
      countWhere(sql`address is null`).as('withoutAddressCount'),
    ])
    .executeTakeFirstOrThrow();

/**
 * Marks as posted what was printed of the pile. With nothing left to mark, it has been done already.
 * @param {Portal} portal
 * @param {Posting} posting
 * @param {Scope} inScope
 */
export const postPile = ({ db, now }, { batchId, seen }, inScope) =>
  db.transaction().execute(async (trx) => {
    const printed = await selectPile(trx, batchId, inScope)
      .select('id')
      .where('printedAt', 'is not', null)
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    assertAsSeen({ printedCount: printed.length }, seen, { wanted: { printedCount: 0 } });
    await trx
      .updateTable('notices')
      .set({ status: 'posted', postedAt: now() })
      .where('id', '=', anyOf(idsOf(printed)))
      .execute();
    return getPile(trx, batchId, inScope);
  });

/**
 * Marks one notice as posted, or puts it back on the pile: it was marked by mistake, or came back undelivered.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {{ id: string, isPosted: boolean }} change
 */
export async function setPosted(portal, staff, { id, isPosted }) {
  const { db } = portal;
  const status = isPosted ? 'posted' : 'toPost';
  await makeNotices(portal, { ids: [id] });
  await db
    .updateTable('notices')
    .set({ status, postedAt: isPosted ? portal.now() : null, printedAt: null })
    .where('id', '=', id)
    .where('status', 'in', isPosted ? ['toPost'] : ['posted'])
    .execute();
  const notice = await getNotice(db, staff, id);
  if (notice.status === 'sending' || notice.status === 'emailed') {
    throw new ApiError(409, 'notice_by_email', 'This notice goes by e-mail.');
  }
  return notice;
}
