import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { invitationRules } from '#domain/invitations';
import { checkFields } from '#domain/validation';
import { showToast } from '#src/components/basics/Toast';
import { LotsField } from '#src/components/buildings/LotField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { Screen } from '#src/components/page/Screen';
import { useInvitationCreation } from '#src/components/users/useInvitationCreation';
import { useCreateInvitationMutation } from '#src/redux/users/invitations';
import { useExits } from '#src/utils/navigation';

/** @param {import('#src/utils/navigation').PageProps<'StaffInvitationForm'>} props */
export default function StaffInvitationFormPage({ route }) {
  const { t } = useTranslation();
  const { goBack, popTo } = useExits();
  const { lotId } = route.params;
  const { id, describeSaved } = useInvitationCreation(['StaffInvitations']);
  const [create] = useCreateInvitationMutation();

  const submit = async (/** @type {{ email: string, lotIds: string[] }} */ values) => {
    const { status } = await create({ ...values, id }).unwrap();
    showToast(t(status === 'accepted' ? 'staff.invitations.linked' : 'staff.invitations.created'));
    // Either page shows the new invitation, with its link to copy.
    if (lotId) goBack();
    else popTo('StaffInvitations', {});
  };

  return (
    <Screen title={t('staff.invitations.add')}>
      <Form
        initialValues={{ lotIds: lotId ? [lotId] : [] }}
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
      </Form>
    </Screen>
  );
}
