import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { FilterBar } from '#src/components/lists/FilterBar';
import { NoResults } from '#src/components/lists/NoResults';
import { SearchInput } from '#src/components/lists/SearchInput';
import { Table } from '#src/components/lists/Table';
import { lotsOf, nameOf, openOwner } from '#src/components/owners/ownerLabels';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useGetOwnersInfiniteQuery } from '#src/redux/buildings/owners';
import { formatMoney } from '#src/utils/format';
import { DuplicatesNotice } from './DuplicatesNotice';

/** @param {{ dueNowCents: number }} owner */
const dueOf = ({ dueNowCents }) => (dueNowCents > 0 ? formatMoney(dueNowCents) : '');

/** @param {import('#src/utils/navigation').PageProps<'StaffOwners'>} props */
export default function StaffOwnersPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const building = useGetBuildingQuery(buildingId).currentData;
  const [text, setText] = useState('');
  const owners = useGetOwnersInfiniteQuery({ buildingId, q: text || undefined });
  return (
    <Screen title={t('menu.StaffOwners')} subtitle={building?.name} isFullWidth scrolls={false}>
      <Table
        query={owners}
        header={
          <>
            <DuplicatesNotice buildingId={buildingId} />
            <FilterBar>
              <SearchInput label={t('owners.search')} onSearch={setText} />
            </FilterBar>
          </>
        }
        columns={[
          { title: t('staff.terms.owner'), flex: 3, render: nameOf },
          { title: t('owners.code'), render: ({ code }) => code },
          { title: t('staff.terms.lots'), flex: 2, render: lotsOf },
          { title: t('owners.dueNow'), flex: 1.5, align: 'right', render: dueOf },
        ]}
        onPressRow={({ id }) => openOwner(id)}
        renderNarrow={(owner) => (
          <Row title={nameOf(owner)} detail={lotsOf(owner)} value={dueOf(owner)} onPress={() => openOwner(owner.id)} />
        )}
        empty={
          text ? (
            <NoResults />
          ) : (
            <EmptyState icon={Users} title={t('owners.empty')} message={t('owners.emptyMessage')} />
          )
        }
      />
    </Screen>
  );
}
