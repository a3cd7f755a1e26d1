import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitationRules } from '#domain/invitations';
import { checkFields } from '#domain/validation';
import { IconButton } from '#src/components/basics/IconButton';
import { showToast } from '#src/components/basics/Toast';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { Sheet } from '#src/components/sheets/Sheet';
import { useIsOnline } from '#src/redux/offline/connection';
import { useCreateInvitationMutation } from '#src/redux/users/invitations';
import { useInvitationCreation } from './useInvitationCreation';

/** @import { Invitation, NewInvitation } from '#domain/schemas/invitations' */

/** @param {{ invitation: Invitation, onDone: () => void }} props */
function AddressForm({ invitation: { id: replaces, email, role, lotIds }, onDone }) {
  const { t } = useTranslation();
  const { id, describeSaved } = useInvitationCreation();
  const [create] = useCreateInvitationMutation();

  const submit = async (/** @type {NewInvitation} */ values) => {
    const { status } = await create({ ...values, id, replaces }).unwrap();
    showToast(t(status === 'accepted' ? 'staff.invitations.linked' : 'staff.invitations.created'));
    onDone();
  };

  return (
    <Form
      initialValues={{ email, role, lotIds }}
      validate={(values) => checkFields(values, invitationRules)}
      onSubmit={submit}
      describeSaved={describeSaved}
      submitLabel={t('staff.invitations.submit')}
    >
      <TextField
        name="email"
        kind="email"
        autoFocus
        label={t('staff.invitations.email')}
        hint={t('staff.invitations.correctHint')}
      />
    </Form>
  );
}

/** @param {{ invitation: Invitation }} props */
export function CorrectAddressButton({ invitation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('staff.invitations.correctSpoken', { email: invitation.email })}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet isOpen title={t('staff.invitations.correct')} onClose={close}>
          <AddressForm invitation={invitation} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
