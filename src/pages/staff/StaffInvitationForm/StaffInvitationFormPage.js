import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invitationRules } from '../../../../domain/invitations';
import { checkFields } from '../../../../domain/validation';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { LotsField } from '../../../components/LotField';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useCreateInvitationMutation } from '../../../redux/invitations';
import { newId } from '../../../utils/ids';
import { useExits } from '../../../utils/navigation';

/** @param {import('../../../utils/navigation').PageProps<{ lotId?: string }>} props */
export default function StaffInvitationFormPage({ route }) {
  const { t } = useTranslation();
  const { goBack, popTo } = useExits();
  const { lotId } = route.params;
  const [id] = useState(newId);
  const [create] = useCreateInvitationMutation();

  const submit = async (/** @type {{ email: string, lotIds: string[] }} */ values) => {
    const { status } = await create({ ...values, id }).unwrap();
    showToast(t(status === 'accepted' ? 'desk.invitations.linked' : 'desk.invitations.created'));
    // Either page shows the new invitation, with its link to copy.
    if (lotId) goBack();
    else popTo('StaffInvitations', {});
  };

  return (
    <Screen title={t('desk.invitations.add')}>
      <Form
        initialValues={{ lotIds: lotId ? [lotId] : [] }}
        validate={(values) => checkFields(values, invitationRules)}
        onSubmit={submit}
        submitLabel={t('desk.invitations.submit')}
        submitIcon={Send}
      >
        <TextField
          name="email"
          kind="email"
          label={t('desk.invitations.email')}
          hint={t('desk.invitations.emailHint')}
        />
        <LotsField name="lotIds" label={t('desk.terms.lots')} />
      </Form>
    </Screen>
  );
}
