import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import memoize from 'lodash/memoize.js';
import { anyOf } from '#server/db/anyOf.js';
import { getBatch } from '#server/features/money/batches/batches.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { moneyVisibleTo } from '#server/features/money/visibility.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { createLetter } from '#server/print/letter.js';
import { loadLetterhead } from '#server/print/letterhead.js';
import { textsIn } from '#server/texts/index.js';
import { lockedIds, makeCallNotices, makeNotices } from './make.js';
import { NOTICES_AT_ONCE } from './open.js';
import { renderNotices, titleOf, writeNotice } from './pdf.js';
import { IS_CANCELLED, selectInPrintOrder, selectPile, selectVisibleNotices } from './queries.js';

/** @import { NoticeContent } from '#server/db/tables/notices.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

const contentType = 'application/pdf';

/**
 * Gives notices the letterhead that they were sent on, reading each version once.
 * @param {Portal} portal
 */
export function letterheadsFrom(portal) {
  const load = memoize((/** @type {number} */ version) => loadLetterhead(portal, version));
  /** @type {<Kept extends { content: NoticeContent }>(notice: Kept) => Promise<Kept & import('./pdf.js').Printable>} */
  const withLetterhead = async (notice) => ({ ...notice, letterhead: await load(notice.content.letterheadVersion) });
  return withLetterhead;
}

/**
 * In the order of `ids`.
 * @param {Portal} portal
 * @param {string[]} ids
 * @param {{ forPost?: boolean }} [options]
 */
export async function readKeptNotices(portal, ids, { forPost } = {}) {
  await makeNotices(portal, { ids, forPost });
  return portal.db
    .selectFrom('notices')
    .select(['id', 'label', 'createdAt'])
    .select(/** @type {import('kysely').RawBuilder<NoticeContent>} */ (sql`content`).as('content'))
    .where('id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
}

/** @param {Portal} portal @param {{ content: NoticeContent, createdAt?: Date }} notice */
async function printOne(portal, notice) {
  const [file] = await renderNotices([await letterheadsFrom(portal)(notice)]);
  return { body: file, fileName: `${titleOf(notice.content)}.pdf`, contentType };
}

/**
 * The pages are written while the file is sent.
 * @param {Portal} portal
 * @param {object} run
 * @param {string} run.title
 * @param {string[]} run.ids
 * @param {(ids: string[]) => Promise<{ content: NoticeContent }[]>} run.read
 * @param {() => Promise<unknown>} [run.onWritten]
 */
async function printMany(portal, { title, ids, read, onWritten }) {
  if (ids.length === 0) throw new ApiError(409, 'no_notices', 'There is no notice to print.');
  const letter = await createLetter(portal, { title, locale: 'fr' });
  const withLetterhead = letterheadsFrom(portal);
  async function* readAll() {
    for (const some of chunk(ids, NOTICES_AT_ONCE)) yield* await read(some);
    await onWritten?.();
  }
  const body = letter.finish(readAll(), async (notice) => writeNotice(letter, await withLetterhead(notice)));
  return { body, fileName: `${title}.pdf`, contentType };
}

/** @param {Portal} portal @param {SignedInUser} user @param {string} id */
export async function printNotice(portal, user, id) {
  await selectVisibleNotices(portal.db, user)
    .select('notices.id')
    .where('notices.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('notice'));
  const [notice] = await readKeptNotices(portal, [id]);
  return printOne(portal, notice);
}

/** @param {Portal} portal @param {SignedInUser} user @param {string} callId */
export async function printCallNotice(portal, user, callId) {
  const call = await portal.db
    .selectFrom('calls')
    .select(['id', 'ownerAccountId'])
    .where('id', '=', callId)
    .where(moneyVisibleTo(user, 'calls'))
    .executeTakeFirstOrThrow(() => notFound('call'));
  const kept = await selectVisibleNotices(portal.db, user)
    .select('notices.id')
    .where('ownerAccountId', '=', call.ownerAccountId)
    .where('kind', '<>', 'cancellation')
    .where(sql`${call.id}::uuid`, '=', sql`any(call_ids)`)
    .orderBy('notices.createdAt', 'desc')
    .executeTakeFirst();
  if (kept) return printNotice(portal, user, kept.id);
  const [content] = await makeCallNotices(portal, user, { ids: [call.id], locale: user.locale });
  return printOne(portal, { content });
}

/**
 * A batch that was issued before notices were kept has one for each call, in French.
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {{ title: string, batchId: string, byPost?: boolean }} which
 */
async function printCallsOfBatch(portal, staff, { title, batchId, byPost }) {
  const calls = await portal.db
    .selectFrom('calls')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'calls.ownerAccountId')
    .leftJoin('holdings', 'holdings.id', 'calls.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .select('calls.id')
    .where('batchId', '=', batchId)
    .where('status', '<>', 'cancelled')
    .$if(Boolean(byPost), (all) =>
      all.where(sql`exists (select from holding_owners where holding_id = holdings.id)`, '=', false),
    )
    .orderBy('ownerAccounts.name')
    .orderBy('lots.position')
    .execute();
  /** @param {string[]} ids */
  const read = async (ids) =>
    (await makeCallNotices(portal, staff, { ids, locale: 'fr' })).map((content) => ({ content }));
  return printMany(portal, { title, ids: idsOf(calls), read });
}

/**
 * Without those whose calls were all cancelled.
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {{ batchId: string, byPost?: boolean }} which
 */
export async function printBatchNotices(portal, staff, { batchId, byPost }) {
  const { label } = await getBatch(portal.db, batchId);
  const title = textsIn('fr')('notices.titleOfAll', { replace: { label } });
  const notices = await selectInPrintOrder(portal.db.selectFrom('notices').where('batchId', '=', batchId))
    .select(['status', IS_CANCELLED.as('isCancelled')])
    .execute();
  if (notices.length === 0) return printCallsOfBatch(portal, staff, { title, batchId, byPost });
  const wanted = notices.filter(
    ({ status, isCancelled }) => !isCancelled && (!byPost || status === 'toPost' || status === 'posted'),
  );
  return printMany(portal, {
    title,
    ids: idsOf(wanted),
    read: (ids) => readKeptNotices(portal, ids, { forPost: byPost }),
  });
}

/**
 * Notes what it printed, so that a notice that joins the pile afterwards is not marked as posted with it.
 * @param {Portal} portal
 * @param {string | undefined} batchId
 * @param {Scope} inScope
 */
export async function printPile(portal, batchId, inScope) {
  const ids = idsOf(await selectInPrintOrder(selectPile(portal.db, batchId, inScope)).execute());
  return printMany(portal, {
    title: textsIn('fr')('notices.titleOfPile'),
    ids,
    read: (some) => readKeptNotices(portal, some, { forPost: true }),
    onWritten: () =>
      sql`update notices set printed_at = ${portal.now()} where id = any(${lockedIds(ids)})`.execute(portal.db),
  });
}
