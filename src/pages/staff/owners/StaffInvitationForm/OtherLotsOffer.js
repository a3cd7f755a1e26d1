import { skipToken } from '@reduxjs/toolkit/query';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { useFormField } from '#src/components/form/useFormField';
import { nameOf } from '#src/components/owners/ownerLabels';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';

/** Says what is missed when the last lot chosen comes without its owner's others, and offers them. */
export function OtherLotsOffer() {
  const { t } = useTranslation();
  const { value: lotIds, onChange } = useFormField('lotIds');
  const lot = useGetStaffLotQuery(lotIds.at(-1) ?? skipToken).currentData;
  const owner = useGetStaffOwnerQuery(lot?.ownerAccountId ?? skipToken).currentData;
  const numbers = owner?.lotNumbers.filter((_, index) => !lotIds.includes(owner.lotIds[index])) ?? [];
  if (!owner || numbers.length === 0) return null;
  const count = numbers.length;
  return (
    <Banner message={t('owners.otherLots', { name: nameOf(owner), count, numbers: numbers.join(', ') })}>
      <Button
        isCompact
        variant="secondary"
        label={t('owners.addOtherLots', { count })}
        onPress={() => onChange(union(lotIds, owner.lotIds))}
      />
    </Banner>
  );
}
