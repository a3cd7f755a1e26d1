import i18next from 'i18next';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { DocumentRow } from '#src/components/documents/DocumentRow';
import { describeExpiry } from '#src/components/filing/words';
import { isNew } from '#src/redux/documents/browsing';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';

/** @param {import('#domain/schemas/documents').Document} document */
export function renderDocument(document) {
  const { audience, expiresOn, publishedAt } = document;
  const lines = [
    [formatPlace(document), audience === 'council' && i18next.t('filing.councilOnly')].filter(Boolean).join(' · '),
    expiresOn && describeExpiry(expiresOn),
    i18next.t('filing.publishedOn', { date: formatDate(publishedAt) }),
  ];
  return (
    <DocumentRow
      document={document}
      detail={lines.filter(Boolean).join('\n')}
      badge={isNew(document) && <StatusBadge tone="info" label={i18next.t('filing.new')} />}
    />
  );
}
