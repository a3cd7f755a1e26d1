import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { BuildingRow } from '#src/components/buildings/BuildingRow';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingsInfiniteQuery } from '#src/redux/buildings/buildings';
import { formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

export default function StaffBuildingsPage() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useGetBuildingsInfiniteQuery({ q: text || undefined });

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
          <FilterBar>
            <SearchInput addedBy="createBuilding" label={t('staff.buildings.search')} onSearch={setText} />
          </FilterBar>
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
              title={t('staff.buildings.empty')}
              message={t('staff.buildings.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
