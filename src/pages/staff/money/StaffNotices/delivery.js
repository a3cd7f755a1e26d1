import i18next from 'i18next';
import { formatDate } from '#src/utils/format';

/** @import { Notice } from '#domain/schemas/money/notices' */

/** @type {Record<Notice['status'], import('#src/components/theme').Tone>} */
const TONES = { sending: 'info', emailed: 'success', toPost: 'waiting', posted: 'success', withdrawn: 'neutral' };

/** @param {Notice} notice */
export const badgeOf = ({ status }) => ({ tone: TONES[status], label: i18next.t(`notices.statuses.${status}`) });

/** Where it went, and why it is on the pile. @param {Notice} notice */
export function describeDelivery({ status, mails, postedAt, hasAddress }) {
  const { t } = i18next;
  if (status === 'withdrawn') return '';
  const lines = mails.map((mail) =>
    t(`notices.mails.${mail.status}`, { email: mail.email ?? t('notices.mails.erased') }),
  );
  if (postedAt) lines.push(t('notices.postedOn', { date: formatDate(postedAt) }));
  if (!hasAddress) lines.push(t('notices.noAddress'));
  return lines.join('\n');
}
