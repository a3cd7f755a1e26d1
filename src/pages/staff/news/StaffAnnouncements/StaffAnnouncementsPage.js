import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { Table } from '#src/components/lists/Table';
import { NewsRow } from '#src/components/news/NewsRow';
import { isOver, placeOf } from '#src/components/news/newsWords';
import { Screen } from '#src/components/page/Screen';
import { useGetNewsInfiniteQuery } from '#src/redux/buildings/news';
import { formatShortDate } from '#src/utils/format';
import { formatPeriod } from '#src/utils/formatPeriod';
import { openPage } from '#src/utils/navigation';

/** @import { Announcement } from '#domain/schemas/building/news' */

const open = (/** @type {Announcement} */ { id }) => openPage('StaffAnnouncement', { announcementId: id });

/** @param {import('#src/utils/navigation').PageProps<'StaffAnnouncements'>} props */
export default function StaffAnnouncementsPage({ route }) {
  const { buildingId } = route.params;
  const { t } = useTranslation();
  const badgeOf = (/** @type {Announcement} */ item) =>
    isOver(item) ? (
      <StatusBadge tone="neutral" label={t('news.over')} />
    ) : (
      <StatusBadge tone="info" label={t('news.staff.onHome')} />
    );
  return (
    <Screen
      title={t('menu.StaffAnnouncements')}
      scrolls={false}
      isFullWidth
      action={
        <Button
          icon={Plus}
          label={t('news.staff.publish')}
          onPress={() => openPage('StaffAnnouncementForm', { buildingId })}
        />
      }
    >
      <Table
        query={useGetNewsInfiniteQuery({ buildingId })}
        columns={[
          { title: t('news.staff.title'), flex: 2, render: ({ title }) => title },
          { title: t('staff.terms.building'), flex: 1.5, render: placeOf },
          { title: t('news.staff.dates'), flex: 1.7, render: formatPeriod },
          { title: t('news.staff.published'), render: ({ publishedAt }) => formatShortDate(publishedAt) },
          { title: t('staff.terms.status'), render: badgeOf },
        ]}
        onPressRow={open}
        renderNarrow={(item) => (
          <NewsRow announcement={item} note={placeOf(item)} badge={badgeOf(item)} onPress={() => open(item)} />
        )}
        header={<BuildingFilterBar addedBy="publishAnnouncement" buildingId={buildingId} />}
        empty={<EmptyState icon={Megaphone} title={t('news.none')} message={t('news.staff.emptyMessage')} />}
      />
    </Screen>
  );
}
