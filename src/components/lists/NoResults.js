import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';

/**
 * What a staff list shows when a search or a filter leaves nothing.
 * @param {{ message?: string }} props
 */
export function NoResults({ message }) {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('common.noResults')} message={message ?? t('staff.search.widen')} />;
}
