import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { lotsOf, nameOf, openOwner } from '#src/components/owners/ownerLabels';
import { OwnerPlate } from '#src/components/owners/OwnerPlate';
import { QueryState } from '#src/components/page/QueryState';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';

/** Money is the owner's, not the lot's, so the plate says when it covers others. @param {{ ownerAccountId: string }} props */
export function LotOwner({ ownerAccountId }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useGetStaffOwnerQuery(ownerAccountId)}>
      {(owner) => (
        <OwnerPlate
          owner={owner}
          title={nameOf(owner)}
          note={owner.lotNumbers.length > 1 && t('desk.lot.wholeAccount', { lots: lotsOf(owner) })}
        >
          <Button label={t('owners.open')} onPress={() => openOwner(ownerAccountId)} />
        </OwnerPlate>
      )}
    </QueryState>
  );
}
