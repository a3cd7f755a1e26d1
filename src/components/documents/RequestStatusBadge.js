import { useTranslation } from 'react-i18next';
import { StatusBadge } from '#src/components/basics/StatusBadge';

const TONES = /** @type {const} */ ({
  submitted: 'waiting',
  in_progress: 'info',
  delivered: 'success',
  rejected: 'danger',
});

/** @param {{ status: import('#domain/documents').RequestStatus }} props */
export function RequestStatusBadge({ status }) {
  const { t } = useTranslation();
  return <StatusBadge tone={TONES[status]} label={t(`documents.requests.statuses.${status}`)} />;
}
