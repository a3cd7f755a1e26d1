import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingRow } from '../../../components/BuildingRow';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FilterBar } from '../../../components/FilterBar';
import { NoResults } from '../../../components/NoResults';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { Table } from '../../../components/Table';
import { useGetBuildingsInfiniteQuery } from '../../../redux/buildings';
import { formatNumber } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';

export default function StaffBuildingsPage() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useGetBuildingsInfiniteQuery({ q: text || undefined });

  return (
    <Screen
      title={t('menu.StaffBuildings')}
      isFullWidth
      scrolls={false}
      action={<Button icon={Plus} label={t('desk.buildings.add')} onPress={() => openPage('StaffBuildingForm')} />}
    >
      <Table
        query={query}
        header={
          <FilterBar>
            <SearchInput label={t('desk.buildings.search')} onSearch={setText} />
          </FilterBar>
        }
        columns={[
          { title: t('desk.terms.building'), flex: 3, render: ({ name }) => name },
          { title: t('desk.building.address'), flex: 4, render: ({ address }) => address },
          { title: t('desk.building.manager'), flex: 2, render: ({ managerName }) => managerName },
          {
            title: t('desk.building.cardPayee'),
            flex: 3,
            render: ({ cardPayee }) => t(`desk.building.payees.${cardPayee}`),
          },
          { title: t('desk.terms.lots'), align: 'right', render: ({ lotCount }) => formatNumber(lotCount) },
        ]}
        onPressRow={({ id }) => openPage('StaffBuilding', { buildingId: id })}
        renderNarrow={(building) => <BuildingRow building={building} />}
        empty={
          text ? (
            <NoResults />
          ) : (
            <EmptyState icon={Building} title={t('desk.buildings.empty')} message={t('desk.buildings.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
