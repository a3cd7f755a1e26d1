import { inParis } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { formatDay } from '#server/texts/dates.js';
import { textsIn } from '#server/texts/index.js';

/** @import { Locale } from '#domain/schemas/users.js' */
/** @import { NotificationsTable } from '#server/db/tables/notifications.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Pick<NotificationsTable, 'kind' | 'params'>} Notice */

/** Parameters that hold a code, which has its words under the parameter's name. */
const CODED_PARAMS = ['type', 'category', 'reason'];

/**
 * @param {Notice} notice
 * @param {Locale} locale
 */
export function writeNotice({ kind, params }, locale) {
  const t = textsIn(locale);
  const { amountCents, dueDate, startsAt, count, status } = params;
  const words = CODED_PARAMS.filter((name) => name in params).map((name) => [
    name,
    t(`notifications.${name}.${params[name]}`),
  ]);
  const replace = {
    ...params,
    ...Object.fromEntries(words),
    amount: amountCents !== undefined && formatMoney(amountCents, locale),
    date: dueDate && formatDay(dueDate, locale),
    moment:
      startsAt &&
      t('notifications.moment', {
        date: formatDay(startsAt, locale),
        time: inParis(startsAt).format(t('notifications.timeFormat')),
      }),
  };
  const options = { count, context: status, replace };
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
