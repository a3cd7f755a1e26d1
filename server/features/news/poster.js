import { buffer } from 'node:stream/consumers';
import { formatDay } from '#domain/dateFormats.js';
import { namePeriod } from '#domain/names/periods.js';
import { ApiError } from '#server/http/errors.js';
import { createLetterOn } from '#server/print/letter.js';
import { loadLetterhead } from '#server/print/letterhead.js';
import { textsIn } from '#server/texts/index.js';
import { runInWorker, WorkerLimitError } from '#server/worker.js';

/** @import { StoredAnnouncement } from './queries.js' */

/** A hall is in France, whatever language its manager works in. */
const LOCALE = 'fr';
const t = textsIn(LOCALE);

/**
 * A page for each building.
 * @public The worker calls it by name.
 * @param {import('#server/print/letterhead.js').Letterhead} letterhead
 * @param {StoredAnnouncement} announcement
 */
export async function renderPosters(letterhead, announcement) {
  const { title, body, buildings, publishedAt, correctedAt } = announcement;
  const letter = await createLetterOn(letterhead, { title, locale: LOCALE });
  const date = formatDay(correctedAt ?? publishedAt, LOCALE);
  for (const { name, address } of buildings) {
    letter.addPage(t('print.poster.heading'), { subject: title });
    letter.paragraph(`${name}, ${address}`);
    letter.poster({ title, period: namePeriod(announcement, LOCALE), body });
    letter.paragraph(t(correctedAt ? 'print.poster.corrected' : 'print.poster.published', { date }));
  }
  return buffer(letter.finish());
}

/**
 * @param {import('#server/portal.js').Portal} portal
 * @param {StoredAnnouncement} announcement
 */
export async function printPosters(portal, announcement) {
  const task = { module: import.meta.url, name: 'renderPosters', args: [await loadLetterhead(portal), announcement] };
  const bytes = await runInWorker(task).catch((error) => {
    const isBusy = error instanceof WorkerLimitError && error.limit === 'busy';
    throw isBusy ? new ApiError(429, 'too_fast', 'Too many files are waiting to be made.') : error;
  });
  const fileName = `${t('print.poster.fileName')} - ${announcement.title}.pdf`;
  return { body: Buffer.from(bytes), fileName, contentType: 'application/pdf' };
}
