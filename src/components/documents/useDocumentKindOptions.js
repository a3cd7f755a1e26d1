import { useTranslation } from 'react-i18next';
import { DOCUMENT_KINDS } from '#domain/documents';

export function useDocumentKindOptions() {
  const { t } = useTranslation();
  return DOCUMENT_KINDS.map((value) => ({ value, label: t(`documents.kinds.${value}`) }));
}
