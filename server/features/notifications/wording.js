import { sql } from 'kysely';
import { formatDay, formatTime } from '#domain/dateFormats.js';
import { formatMoney } from '#domain/money.js';
import { namePeriod } from '#domain/names/periods.js';
import { textsIn } from '#server/texts/index.js';

/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { NotificationsTable } from '#server/db/tables/notifications.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Pick<NotificationsTable, 'kind' | 'params'> & { senderName?: string | null }} Notice */

/** To select with a notice. Looked up each time, so that it goes with the sender's account. */
export const senderName = /** @type {import('kysely').RawBuilder<string | null>} */ (
  sql`(select display_name from users as senders where senders.id = notifications.sender_id)`
).as('senderName');

/** Parameters that hold a code, which has its words under the parameter's name. */
const CODED_PARAMS = ['rejection', 'type', 'category', 'reason'];

/**
 * @param {Notice} notice
 * @param {Locale} locale
 */
export function writeNotice({ kind, params, senderName: sender }, locale) {
  const t = textsIn(locale);
  const { amountCents, dueDate, startsAt, formerStartsAt, publishedAt, buildingName, lotNumber, count, status } =
    params;
  const coveredCents = Number(params.coveredCents ?? 0);
  const leftCents = (amountCents ?? 0) - coveredCents;
  const cover = coveredCents > 0 ? (leftCents > 0 ? 'partlyCovered' : 'covered') : undefined;
  const momentOf = (/** @type {string} */ instant) =>
    t('notifications.moment', {
      date: formatDay(instant, locale),
      time: formatTime(instant, locale),
    });
  const place = lotNumber ? t('notifications.place', { replace: params }) : buildingName;
  const words = CODED_PARAMS.filter((name) => name in params).map((name) => [
    name,
    t(`notifications.${name}.${params[name]}`),
  ]);
  const replace = {
    ...params,
    ...Object.fromEntries(words),
    amount: amountCents !== undefined && formatMoney(amountCents, locale),
    covered: coveredCents && formatMoney(coveredCents, locale),
    left: coveredCents && formatMoney(leftCents, locale),
    date: dueDate && formatDay(dueDate, locale),
    moment: startsAt && momentOf(startsAt),
    publicationMoment: publishedAt && momentOf(publishedAt),
    formerMoment: formerStartsAt && momentOf(formerStartsAt),
    period: namePeriod(params, locale),
    gist: [buildingName, namePeriod(params, locale), params.summary].filter(Boolean).join(' · '),
    origin: [place, sender].filter(Boolean).join(' · '),
  };
  const options = { count, context: status ?? cover, replace };
  return { title: t(`notifications.${kind}.title`, options), body: t(`notifications.${kind}.body`, options) };
}

/**
 * @param {Notice & { id: string }} notice
 * @param {Locale} locale
 * @param {Portal['settings']} settings
 */
export function writeMail(notice, locale, { firmName, publicUrl }) {
  const t = textsIn(locale);
  const replace = {
    ...writeNotice(notice, locale),
    firmName,
    link: `${publicUrl}/app/notifications?open=${notice.id}`,
  };
  return { subject: t('notifications.mail.subject', { replace }), text: t('notifications.mail.text', { replace }) };
}
