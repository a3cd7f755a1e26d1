import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Row } from '#src/components/basics/Row';
import { Table } from '#src/components/lists/Table';
import { lotsOf, nameOf, openOwner } from '#src/components/owners/ownerLabels';
import { Screen } from '#src/components/page/Screen';
import { useGetBuildingQuery } from '#src/redux/buildings/buildings';
import { useGetOwnersInfiniteQuery } from '#src/redux/buildings/owners';

/** @param {import('#src/utils/navigation').PageProps<'StaffOwners'>} props */
export default function StaffOwnersPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const building = useGetBuildingQuery(buildingId).currentData;
  const owners = useGetOwnersInfiniteQuery({ buildingId });
  return (
    <Screen title={t('menu.StaffOwners')} subtitle={building?.name} isFullWidth scrolls={false}>
      <Table
        query={owners}
        columns={[
          { title: t('staff.terms.owner'), flex: 3, render: nameOf },
          { title: t('owners.code'), render: ({ code }) => code },
          { title: t('staff.terms.lots'), flex: 2, render: lotsOf },
        ]}
        onPressRow={({ id }) => openOwner(id)}
        renderNarrow={(owner) => (
          <Row title={nameOf(owner)} detail={lotsOf(owner)} onPress={() => openOwner(owner.id)} />
        )}
        empty={<EmptyState icon={Users} title={t('owners.empty')} message={t('owners.emptyMessage')} />}
      />
    </Screen>
  );
}
