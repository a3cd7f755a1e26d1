import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { useFormField } from '#src/components/form/useFormField';
import { itemsOf } from '#src/components/lists/PagedList';
import { OwnerPicker } from '#src/components/owners/OwnerPicker';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { useGetInvitationsInfiniteQuery } from '#src/redux/users/invitations';

/**
 * Those who have every lot of an owner, or are invited to them. Undefined until both are known.
 * @param {string | undefined} ownerAccountId
 */
function useWholeAccess(ownerAccountId) {
  const owner = useGetStaffOwnerQuery(ownerAccountId || skipToken).currentData;
  const pending = useGetInvitationsInfiniteQuery(
    ownerAccountId ? { ownerAccountId, status: 'pending', limit: 200 } : skipToken,
  ).currentData;
  return useMemo(
    () =>
      owner &&
      pending && {
        members: owner.users.filter(({ isMember }) => isMember),
        invitations: itemsOf(pending).filter(({ lotIds }) => owner.lotIds.every((id) => lotIds.includes(id))),
      },
    [owner, pending],
  );
}

/**
 * Chooses a new lot's owner, and says who will see the lot. Their ids are kept in the form's `seen`.
 * @param {{ buildingId: string }} props
 */
export function ExistingOwnerField({ buildingId }) {
  const { t } = useTranslation();
  const form = useForm();
  const { value, onChange, error } = useFormField('ownerAccountId');
  const access = useWholeAccess(value);
  useEffect(() => {
    // Until they are shown, nobody was seen.
    const [memberIds, invitationIds] = [access?.members ?? [], access?.invitations ?? []].map((list) =>
      list.map(({ id }) => id),
    );
    form.change('seen', { memberIds, invitationIds });
  }, [form, access]);

  const names = access && [
    ...access.members.map(({ displayName, email }) => (displayName === email ? email : `${displayName} (${email})`)),
    ...access.invitations.map(({ email }) => t('owners.newLot.invited', { email })),
  ];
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
