import i18next from 'i18next';
import truncate from 'lodash/truncate';

/** A phone refuses a file name of over 255 bytes. */
const MAX_SUBJECT_LENGTH = 100;

/** @param {{ buildingName: string, label: string }} subject */
export const noticeFileName = ({ buildingName, label }) =>
  `${i18next.t('notices.file')} – ${truncate(`${buildingName} – ${label}`, { length: MAX_SUBJECT_LENGTH })}.pdf`;

/** @param {import('#domain/schemas/money/notices').Notice} notice */
export const labelOfNotice = ({ label, isCancellation }) =>
  isCancellation ? i18next.t('notices.cancellationOf', { label }) : label;

/** @param {import('#domain/schemas/money/notices').Notice} notice */
export const fileOfNotice = (notice) => ({
  path: `/notices/${notice.id}/file`,
  fileName: noticeFileName({ ...notice, label: labelOfNotice(notice) }),
});
