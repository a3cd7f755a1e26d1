import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { runInWorker } from '#server/worker.js';
import { lockedIds } from './make.js';
import { renderNotices, titleOf } from './pdf.js';
import { letterheadsFrom, readKeptNotices } from './printing.js';
import { IS_CANCELLED } from './queries.js';
import { wordMail } from './wording.js';

/** @import { MailStatus } from '#domain/schemas/money/notices.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Awaited<ReturnType<typeof readKeptNotices>>[number] & { file: Uint8Array }} Attached */

const MAILS_AT_ONCE = 4;
/** Starting a worker costs more than this many files. */
const MOST_WITHOUT_WORKER = 4;
const WORKER_LIMITS = { seconds: 300 };
/** Longer than the gateway waits for a mail server. */
const CUT_SHORT_AFTER_MS = 30 * 60_000;
/** Within the day for which a job is retried. */
const GIVE_UP_AFTER_MS = 20 * 60 * 60_000;

/**
 * A notice has gone once one address took it, and goes on the pile once none can.
 * @param {Db} db
 * @param {string[]} noticeIds
 */
const concludeNotices = (db, noticeIds) =>
  sql`
    update notices set status = outcome.status
    from (
      select id, (
        select case when bool_or(status = 'sent') then 'emailed'
          when bool_or(status in ('waiting', 'sending')) then 'sending' else 'toPost' end
        from notice_mails where notice_id = concerned.id) as status
      from unnest(${lockedIds(noticeIds)}) as concerned (id)
    ) as outcome
    where notices.id = outcome.id and notices.status = 'sending' and outcome.status <> 'sending'`.execute(db);

/** @param {Portal} portal @param {string[]} ids @returns {Promise<Map<string, Attached>>} */
async function attach(portal, ids) {
  const notices = await Promise.all((await readKeptNotices(portal, ids)).map(letterheadsFrom(portal)));
  const module = new URL('./pdf.js', import.meta.url).href;
  const files =
    notices.length > MOST_WITHOUT_WORKER
      ? await runInWorker({ module, name: 'renderNotices', args: [notices] }, WORKER_LIMITS)
      : await renderNotices(notices);
  return new Map(notices.map((notice, index) => [notice.id, { ...notice, file: files[index] }]));
}

/**
 * Sends one person their notices. The rows are taken first, so that neither a second run nor a restart sends them again.
 * @param {Portal} portal
 * @param {string[]} mailIds
 * @param {Map<string, Attached>} attached
 */
async function sendOne({ db, mail, now }, mailIds, attached) {
  const taken = await db
    .updateTable('noticeMails')
    .set({ status: 'sending', triedAt: now() })
    .where('id', '=', anyOf(mailIds))
    .where('status', '=', 'waiting')
    .where('email', 'is not', null)
    .where(sql`(select ${IS_CANCELLED} from notices where notices.id = notice_mails.notice_id)`, '=', false)
    .returning(['id', 'noticeId', 'email'])
    .execute();
  if (taken.length === 0) return;
  const notices = taken.map(({ noticeId }) => /** @type {Attached} */ (attached.get(noticeId)));
  const attachments = notices.map(({ content, file }) => ({
    filename: `${titleOf(content).replace(/[/\\]/g, '-')}.pdf`,
    content: Buffer.from(file),
  }));
  /** @type {MailStatus} */
  let status = 'waiting';
  try {
    const message = { id: idsOf(taken).sort()[0], to: String(taken[0].email), ...wordMail(notices), attachments };
    const outcome = await mail?.send(message);
    status = outcome ? /** @type {const} */ ({ sent: 'sent', addressRefused: 'refused' })[outcome] : 'failed';
  } finally {
    await db
      .updateTable('noticeMails')
      .set({ status })
      .where('id', '=', anyOf(idsOf(taken)))
      .execute();
  }
  await concludeNotices(db, idsOf(notices));
}

/**
 * Throws if the mail server put any off, and the retry sends only those. A cancelled call's notice is not sent.
 * @param {Portal} portal
 * @param {{ ids: string[] }} mails
 */
export async function mailNotices(portal, { ids }) {
  const waiting = await portal.db
    .selectFrom('noticeMails')
    .innerJoin('notices', 'notices.id', 'noticeMails.noticeId')
    .select(['noticeMails.id', 'noticeId', 'email'])
    .where('noticeMails.id', '=', anyOf(ids))
    .where('noticeMails.status', '=', 'waiting')
    .where(IS_CANCELLED, '=', false)
    .execute();
  if (waiting.length === 0) return;
  const attached = await attach(portal, uniq(waiting.map(({ noticeId }) => noticeId)));
  const failures = [];
  for (const wave of chunk(Object.values(groupBy(waiting, 'email')), MAILS_AT_ONCE)) {
    const outcomes = await Promise.allSettled(wave.map((mails) => sendOne(portal, idsOf(mails), attached)));
    failures.push(...outcomes.flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : [])));
  }
  if (failures.length > 0) throw failures[0];
}

/**
 * Gives up on e-mails that were put off for too long, and on those of which a crash hid the outcome: their notices
 * go on the pile, rather than twice or not at all.
 * @param {Portal} portal
 */
export async function sweepMails({ db, now }) {
  const ago = (/** @type {number} */ ms) => new Date(now().getTime() - ms);
  const sending = db.selectFrom('notices').select('id').where('status', '=', sql.lit('sending'));
  await sql`
    update notice_mails set status = 'failed' from notices
    where notices.id = notice_id and notice_mails.status in ('waiting', 'sending') and case notice_mails.status
      when 'sending' then tried_at < ${ago(CUT_SHORT_AFTER_MS)}
      else email is null or created_at < ${ago(GIVE_UP_AFTER_MS)} end`.execute(db);
  await concludeNotices(db, idsOf(await sending.execute()));
}
