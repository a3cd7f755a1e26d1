import { buffer } from 'node:stream/consumers';
import { createLetterOn } from '#server/print/letter.js';

/** @import { NoticeContent } from '#server/db/tables/notices.js' */
/** @import { Letter } from '#server/print/letter.js' */
/** @import { Letterhead } from '#server/print/letterhead.js' */

/** @typedef {{ content: NoticeContent, letterhead: Letterhead, createdAt?: Date }} Printable */

const COLUMNS = /** @type {const} */ ([
  { share: 0.08 },
  { share: 0.37 },
  { share: 0.19, align: 'right' },
  { share: 0.2, align: 'right' },
  { share: 0.16, align: 'right' },
]);

/** @param {NoticeContent} content */
export const titleOf = ({ title, runningHead }) => `${title} – ${runningHead}`;

/** @param {Letter} letter @param {Printable} notice */
export function writeNotice(letter, { content, letterhead }) {
  const { locale, firmName, to, aside, runningHead } = content;
  letter.addPage(content.title, { subject: runningHead, to, aside, locale, letterhead: { ...letterhead, firmName } });
  letter.paragraph(content.subject);
  const columns = COLUMNS.map((column, index) => ({ ...column, title: content.columns[index] }));
  letter.table(columns, content.rows, { isDense: true });
  letter.totals(content.totals);
  if (content.remark) letter.paragraph(content.remark);
  if (content.transfer.amountCents) letter.howToPay(content.transfer);
  for (const mention of content.mentions) letter.smallPrint(mention);
}

/**
 * One file for each.
 * @param {Printable[]} notices
 * @returns {Promise<Buffer[]>}
 */
export async function renderNotices(notices) {
  const files = [];
  for (const notice of notices) {
    const { content, letterhead, createdAt } = notice;
    const letter = createLetterOn(letterhead, { title: titleOf(content), locale: content.locale, createdAt });
    writeNotice(letter, notice);
    files.push(await buffer(letter.finish()));
  }
  return files;
}
