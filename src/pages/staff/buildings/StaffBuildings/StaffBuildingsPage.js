import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { BuildingRow } from '#src/components/buildings/BuildingRow';
import { PageLinks } from '#src/components/desk/PageLinks';
import { Choice } from '#src/components/inputs/Choice';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { useWhenAdded } from '#src/components/lists/useWhenAdded';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingsInfiniteQuery } from '#src/redux/buildings/buildings';
import { formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

export default function StaffBuildingsPage() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [shown, setShown] = useState('managed');
  const archived = shown === 'archived';
  const query = useGetBuildingsInfiniteQuery({ q: text || undefined, archived });
  useWhenAdded('createBuilding', () => setShown('managed'));

  return (
    <Screen
      title={t('menu.StaffBuildings')}
      isFullWidth
      scrolls={false}
      action={<Button icon={Plus} label={t('staff.buildings.add')} onPress={() => openPage('StaffBuildingForm')} />}
    >
      <Table
        query={query}
        header={
          <>
            <PageLinks
              title={t('desk.links.allBuildings')}
              pages={['StaffDocuments', 'StaffAnnouncements', 'StaffInvitations', 'StaffContacts']}
            />
            <FilterBar>
              <SearchInput addedBy="createBuilding" label={t('staff.buildings.search')} onSearch={setText} />
              <Choice
                label={t('removals.archive.filter')}
                isLabelHidden
                options={['managed', 'archived'].map((value) => ({ value, label: t(`removals.archive.${value}`) }))}
                value={shown}
                onChange={setShown}
              />
            </FilterBar>
          </>
        }
        columns={[
          { title: t('staff.terms.building'), flex: 3, render: ({ name }) => name },
          { title: t('staff.building.address'), flex: 4, render: ({ address }) => address },
          { title: t('staff.building.manager'), flex: 2, render: ({ managerName }) => managerName },
          {
            title: t('staff.building.cardPayee'),
            flex: 3,
            render: ({ cardPayee }) => t(`staff.building.payees.${cardPayee}`),
          },
          { title: t('staff.terms.lots'), align: 'right', render: ({ lotCount }) => formatNumber(lotCount) },
        ]}
        onPressRow={({ id }) => openPage('StaffBuilding', { buildingId: id })}
        renderNarrow={(building) => <BuildingRow building={building} />}
        empty={
          text ? (
            <NoResults />
          ) : (
            <EmptyState
              icon={Building}
              title={t(archived ? 'removals.archive.none' : 'staff.buildings.empty')}
              message={t(archived ? 'removals.archive.noneMessage' : 'staff.buildings.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
