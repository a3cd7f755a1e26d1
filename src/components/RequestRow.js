import { useTranslation } from 'react-i18next';
import { formatDate } from '../utils/format';
import { formatPlace } from '../utils/formatPlace';
import { RequestStatusBadge } from './RequestStatusBadge';
import { Row } from './Row';

/** @param {{ request: import('../../domain/schemas/documents').DocumentRequest, onPress: () => void }} props */
export function RequestRow({ request, onPress }) {
  const { t } = useTranslation();
  return (
    <Row
      title={t(`documents.kinds.${request.type}`)}
      detail={`${formatPlace(request)}\n${formatDate(request.createdAt)}`}
      badge={<RequestStatusBadge status={request.status} />}
      onPress={onPress}
    />
  );
}
