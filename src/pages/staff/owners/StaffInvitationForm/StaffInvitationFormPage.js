import { skipToken } from '@reduxjs/toolkit/query';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitationRules } from '#domain/invitations';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { LotsField } from '#src/components/buildings/LotField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { PendingState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useInvitationCreation } from '#src/components/users/useInvitationCreation';
import { useGetStaffLotQuery } from '#src/redux/buildings/buildings';
import { useGetStaffOwnerQuery } from '#src/redux/buildings/owners';
import { useCreateInvitationMutation } from '#src/redux/users/invitations';
import { useExits } from '#src/utils/navigation';
import { OtherLotsOffer } from './OtherLotsOffer';

/** @param {{ owner?: import('#domain/schemas/owners/ownerRecord').StaffOwner }} props Whose lots are offered, all of them. */
function InvitationForm({ owner }) {
  const { t } = useTranslation();
  const { goBack, popTo } = useExits();
  const { id, describeSaved } = useInvitationCreation(['StaffInvitations']);
  const [create] = useCreateInvitationMutation();

  const isSignedIn = owner?.users.some(({ email }) => email === owner.email);
  // A refresh must not bring back a lot that was taken off, nor change the address.
  const [initialValues] = useState({ email: (!isSignedIn && owner?.email) || '', lotIds: owner?.lotIds ?? [] });

  const submit = async (/** @type {{ email: string, lotIds: string[] }} */ values) => {
    const { status } = await create({ ...values, id }).unwrap();
    showToast(t(status === 'accepted' ? 'staff.invitations.linked' : 'staff.invitations.created'));
    // Either page shows the new invitation, with its link to copy.
    if (owner) goBack();
    else popTo('StaffInvitations', {});
  };

  return (
    <Form
      initialValues={initialValues}
      validate={(values) => checkFields(values, invitationRules)}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t('staff.invitations.submit')}
      submitIcon={Send}
    >
      <TextField
        name="email"
        kind="email"
        label={t('staff.invitations.email')}
        hint={t('staff.invitations.emailHint')}
      />
      <LotsField name="lotIds" label={t('staff.terms.lots')} />
      <OtherLotsOffer />
    </Form>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffInvitationForm'>} props */
export default function StaffInvitationFormPage({ route }) {
  const { t } = useTranslation();
  const { lotId, ownerAccountId } = route.params;
  const lot = useGetStaffLotQuery(lotId ?? skipToken);
  const owner = useGetStaffOwnerQuery(ownerAccountId ?? lot.currentData?.ownerAccountId ?? skipToken);
  const isWaiting = !!(lotId ?? ownerAccountId) && !owner.currentData;
  return (
    <Screen title={t('staff.invitations.add')}>
      {isWaiting ? (
        <PendingState query={owner.isUninitialized ? lot : owner} />
      ) : (
        <InvitationForm key={owner.currentData?.id} owner={owner.currentData} />
      )}
    </Screen>
  );
}
