import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Note } from '#src/components/basics/Note';
import { PagedList } from '#src/components/lists/PagedList';
import { DuplicateRow, keyOfDuplicates } from '#src/components/owners/DuplicateRow';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useGetDuplicatesQuery } from '#src/redux/buildings/ownership';

/** @param {import('#src/utils/navigation').PageProps<'StaffDuplicates'>} props */
export default function StaffDuplicatesPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const building = useGetBuildingQuery(buildingId).currentData;
  const query = useGetDuplicatesQuery({ buildingId });
  const { items = [], total = 0 } = query.currentData ?? {};
  return (
    <Screen title={t('ownership.duplicates.title')} subtitle={building?.name} isFullWidth scrolls={false}>
      <PagedList
        query={query}
        keyOf={keyOfDuplicates}
        renderItem={(suggestion) => <DuplicateRow buildingId={buildingId} suggestion={suggestion} />}
        footer={total > items.length && <Note text={t('ownership.duplicates.rest', { count: total - items.length })} />}
        empty={
          <EmptyState
            icon={Users}
            title={t('ownership.duplicates.empty')}
            message={t('ownership.duplicates.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
