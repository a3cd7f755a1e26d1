import { useTranslation } from 'react-i18next';
import { Row } from '#src/components/basics/Row';
import { formatDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { RequestStatusBadge } from './RequestStatusBadge';

/** @param {{ request: import('#domain/schemas/documents').DocumentRequest, onPress: () => void }} props */
export function RequestRow({ request, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      title={t(`documents.kinds.${request.type}`)}
      detail={`${formatPlace(request)}\n${formatDate(request.createdAt)}`}
      badge={<RequestStatusBadge request={request} />}
      onPress={onPress}
    />
  );
}
