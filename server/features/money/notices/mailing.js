import { sql } from 'kysely';
import { outcomeOf, sendMails } from '#server/features/money/letterMails.js';
import { lockedIds } from './make.js';
import { renderNotices, titleOf } from './pdf.js';
import { letterheadsFrom, readKeptNotices } from './printing.js';
import { IS_CANCELLED } from './queries.js';
import { wordMail } from './wording.js';

/** @import { LetterKind } from '#server/features/money/letterMails.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Awaited<ReturnType<typeof readKeptNotices>>[number] & { file: Buffer }} Attached */

/** @type {LetterKind['conclude']} */
const concludeNotices = ({ db }, noticeIds) =>
  sql`
    update notices set status = outcome.status
    from (
      select id, ${outcomeOf('noticeId', sql`concerned.id`)} as status
      from unnest(${lockedIds(noticeIds)}) as concerned (id)
    ) as outcome
    where notices.id = outcome.id and notices.status = 'sending' and outcome.status <> 'sending'`.execute(db);

/** @param {Portal} portal @param {string[]} ids @returns {Promise<Map<string, Attached>>} */
async function attach(portal, ids) {
  const notices = await Promise.all((await readKeptNotices(portal, ids)).map(letterheadsFrom(portal)));
  const files = await renderNotices(notices);
  return new Map(notices.map((notice, index) => [notice.id, { ...notice, file: files[index] }]));
}

/** A cancelled call's notice is not sent. @type {LetterKind} */
export const NOTICES = {
  table: 'notices',
  column: 'noticeId',
  isWanted: () => sql`(${IS_CANCELLED}) = false`,
  conclude: concludeNotices,
  async prepare(portal, ids) {
    const attached = await attach(portal, ids);
    return (noticeIds) => {
      const notices = noticeIds.map((id) => /** @type {Attached} */ (attached.get(id)));
      const attachments = notices.map(({ content, file }) => ({
        filename: `${titleOf(content).replace(/[/\\]/g, '-')}.pdf`,
        content: file,
      }));
      return { ...wordMail(notices), attachments };
    };
  },
};

/** @param {Portal} portal @param {{ ids: string[] }} mails */
export const mailNotices = (portal, { ids }) => sendMails(portal, NOTICES, ids);
