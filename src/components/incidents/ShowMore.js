import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';

/**
 * Under a list that is one part of a page, and so cannot load more as it scrolls.
 * @param {{ query: { hasNextPage: boolean, isFetchingNextPage: boolean, fetchNextPage: () => unknown } }} props
 */
export function ShowMore({ query }) {
  const { t } = useTranslation();
  return (
    query.hasNextPage && (
      <Button
        variant="quiet"
        label={t('incidents.showMore')}
        isBusy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    )
  );
}
