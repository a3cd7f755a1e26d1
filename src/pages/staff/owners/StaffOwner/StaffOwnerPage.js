import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '#src/components/basics/Columns';
import { nameOf } from '#src/components/owners/ownerLabels';
import { Sales } from '#src/components/owners/Sales';
import { dataOf, QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { OwnerBalance, OwnerStatement } from './money/OwnerMoney';
import { OwnerAccess } from './OwnerAccess';
import { OwnerChasing } from './OwnerChasing';
import { OwnerDetails } from './OwnerDetails';
import { OwnerDuplicates } from './OwnerDuplicates';
import { OwnerLots } from './OwnerLots';
import { OwnerManage } from './OwnerManage';
import { OwnerMandate } from './OwnerMandate';
import { OwnerNotes } from './OwnerNotes';
import { OwnerOpenItems } from './OwnerOpenItems';
import { OwnerTenants } from './OwnerTenants';

/** @param {import('#src/utils/navigation').PageProps<'StaffOwner'>} props */
export default function StaffOwnerPage({ route, navigation }) {
  const { t } = useTranslation();
  const { ownerAccountId } = route.params;
  const query = useGetStaffOwnerQuery(ownerAccountId);
  const loaded = dataOf(query);

  // A merged account's address leads to the owner that it joined.
  const shownId = loaded?.id ?? ownerAccountId;
  useEffect(() => {
    if (shownId !== ownerAccountId) navigation.setParams({ ownerAccountId: shownId });
  }, [navigation, ownerAccountId, shownId]);

  return (
    <Screen
      title={loaded ? nameOf(loaded) : t('staff.terms.owner')}
      subtitle={loaded?.buildingName}
      isFullWidth
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(owner) => (
          <Columns>
            <>
              <OwnerBalance owner={owner} />
              <OwnerDetails owner={owner} />
              <OwnerLots owner={owner} />
              <OwnerAccess owner={owner} />
              <OwnerTenants owner={owner} />
            </>
            <>
              <OwnerStatement owner={owner} />
              <OwnerMandate ownerAccountId={owner.id} />
              <OwnerChasing owner={owner} />
              <OwnerNotes owner={owner} />
              <OwnerOpenItems owner={owner} />
              <OwnerManage owner={owner} />
              <OwnerDuplicates owner={owner} />
              <Sales ownerAccountId={owner.id} />
            </>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
