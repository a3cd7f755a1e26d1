import { useTranslation } from 'react-i18next';
import { StatusBadge } from '#src/components/basics/StatusBadge';

const TONES = /** @type {const} */ ({
  submitted: 'waiting',
  in_progress: 'info',
  delivered: 'success',
  rejected: 'danger',
});

/** @param {{ request: import('#domain/schemas/documents').DocumentRequest }} props */
export function RequestStatusBadge({ request: { status, staffMessage } }) {
  const { t } = useTranslation();
  const isInWords = status === 'delivered' && !!staffMessage;
  return (
    <StatusBadge
      tone={TONES[status]}
      label={t(isInWords ? 'wordAnswers.status' : `documents.requests.statuses.${status}`)}
    />
  );
}
