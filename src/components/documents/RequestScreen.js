import { useTranslation } from 'react-i18next';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';

/** @import { DocumentRequest } from '#domain/schemas/documents' */

/**
 * The frame of one document request's page, for its owner and for staff.
 * @param {object} props
 * @param {import('#src/components/page/QueryState').Query<DocumentRequest>} props.query
 * @param {(request: DocumentRequest) => import('react').ReactNode} props.children
 */
export function RequestScreen({ query, children }) {
  const { t } = useTranslation();
  const type = query.currentData?.type;
  return (
    <Screen
      title={t(type ? `documents.kinds.${type}` : 'documents.requests.one')}
      subtitle={type && t('documents.requests.one')}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
