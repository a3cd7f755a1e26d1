import { formatDay } from '#domain/dateFormats.js';
import { namePeriod } from '#domain/names/periods.js';
import { createLetter } from '#server/print/letter.js';
import { textsIn } from '#server/texts/index.js';

/** @import { StoredAnnouncement } from './queries.js' */

/** A hall is in France, whatever language its manager works in. */
const LOCALE = 'fr';
const t = textsIn(LOCALE);

/**
 * A page for each building.
 * @param {import('#server/portal.js').Portal} portal
 * @param {StoredAnnouncement} announcement
 */
export async function printPosters(portal, announcement) {
  const { title, body, buildings, publishedAt, correctedAt } = announcement;
  const letter = await createLetter(portal, { title, locale: LOCALE });
  const date = formatDay(correctedAt ?? publishedAt, LOCALE);
  for (const { name, address } of buildings) {
    letter.addPage(t('print.poster.heading'), { subject: title });
    letter.paragraph(`${name}, ${address}`);
    letter.poster({ title, period: namePeriod(announcement, LOCALE), body });
    letter.paragraph(t(correctedAt ? 'print.poster.corrected' : 'print.poster.published', { date }));
  }
  const fileName = `${t('print.poster.fileName')} - ${title}.pdf`;
  return { body: letter.finish(), fileName, contentType: 'application/pdf' };
}
