import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { useFormValue } from '#src/components/form/useFormField';
import { OwnerField } from '#src/components/owners/OwnerField';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';

/**
 * Chooses a new lot's owner, and says who will see the lot. Their ids are kept in the form's `memberIds`.
 * @param {{ buildingId: string }} props
 */
export function ExistingOwnerField({ buildingId }) {
  const { t } = useTranslation();
  const form = useForm();
  const users = useGetStaffOwnerQuery(useFormValue('ownerAccountId') || skipToken).currentData?.users;
  const members = users?.filter(({ isMember }) => isMember);
  const memberIds = members?.map(({ id }) => id).join();
  useEffect(() => form.change('memberIds', memberIds?.split(',').filter(Boolean)), [form, memberIds]);

  const names = members?.map(({ displayName, email }) => (displayName === email ? email : `${displayName} (${email})`));
  return (
    <>
      <OwnerField name="ownerAccountId" buildingId={buildingId} label={t('staff.terms.owner')} />
      {names && (
        <Banner
          message={
            names.length > 0
              ? t('owners.newLot.gainedBy', { count: names.length, names: names.join(', ') })
              : t('owners.newLot.gainedByNobody')
          }
        />
      )}
    </>
  );
}
