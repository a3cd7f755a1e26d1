import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { useFormField } from '#src/components/form/useFormField';
import { OwnerPicker } from '#src/components/owners/OwnerPicker';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';

/**
 * Chooses a new lot's owner, and says who will see the lot. Their ids are kept in the form's `memberIds`.
 * @param {{ buildingId: string }} props
 */
export function ExistingOwnerField({ buildingId }) {
  const { t } = useTranslation();
  const form = useForm();
  const { value, onChange, error } = useFormField('ownerAccountId');
  const users = useGetStaffOwnerQuery(value || skipToken).currentData?.users;
  const members = users?.filter(({ isMember }) => isMember);
  const memberIds = members?.map(({ id }) => id).join();
  useEffect(() => form.change('memberIds', memberIds?.split(',').filter(Boolean)), [form, memberIds]);

  const names = members?.map(({ displayName, email }) => (displayName === email ? email : `${displayName} (${email})`));
  return (
    <>
      <OwnerPicker
        buildingId={buildingId}
        exceptIds={[]}
        value={value}
        error={error}
        onChoose={onChange}
        label={t('staff.terms.owner')}
      />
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
