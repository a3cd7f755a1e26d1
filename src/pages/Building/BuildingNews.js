import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Note } from '#src/components/basics/Note';
import { Section } from '#src/components/basics/Section';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { itemsOf } from '#src/components/lists/PagedList';
import { NewsRow } from '#src/components/news/NewsRow';
import { isOver } from '#src/components/news/newsWords';
import { PendingState, useRefreshOnReturn } from '#src/components/page/QueryState';
import { formatDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @param {{ query: ReturnType<typeof import('#src/redux/buildings/news').useNewsOf> }} props */
export function BuildingNews({ query }) {
  const { t } = useTranslation();
  useRefreshOnReturn(query);
  const news = itemsOf(query.currentData);
  return (
    <Section title={t('news.title')}>
      {!query.currentData && <PendingState query={query} />}
      {query.currentData && news.length === 0 && <Note text={t('news.none')} />}
      {news.map((item) => (
        <NewsRow
          key={item.id}
          announcement={item}
          note={!item.startsOn && !item.endsOn && t('news.publishedOn', { date: formatDate(item.publishedAt) })}
          badge={!!item.endsOn && isOver(item) && <StatusBadge tone="neutral" label={t('news.over')} />}
          onPress={() => openPage('Announcement', { announcementId: item.id })}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t('news.older')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
