import { useTranslation } from 'react-i18next';
import { profileRules } from '../../../domain/accounts';
import { formatPhone } from '../../../domain/phone';
import { checkFields } from '../../../domain/validation';
import { Form } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { Group } from '../../components/Group';
import { Input } from '../../components/Input';
import { SectionTitle } from '../../components/Section';
import { showToast } from '../../components/Toast';
import { useUpdateProfileMutation } from '../../redux/accounts';
import { useUser } from '../../redux/session';

/** @typedef {{ displayName: string, phone: string }} Details */

export function DetailsForm() {
  const { t } = useTranslation();
  const user = useUser();
  const [updateProfile] = useUpdateProfileMutation();

  const save = async (/** @type {Details} */ { displayName, phone }) => {
    await updateProfile({ displayName, phone: phone.trim() || null }).unwrap();
    showToast(t('common.saved'));
  };

  return (
    <Group gap="l">
      <SectionTitle title={t('profile.details')} />
      <Form
        initialValues={{ displayName: user.displayName, phone: user.phone ? formatPhone(user.phone) : '' }}
        validate={(/** @type {Details} */ values) => checkFields(values, profileRules)}
        onSubmit={save}
        submitLabel={t('common.save')}
      >
        <TextField name="displayName" kind="name" autoComplete="name" label={t('profile.name')} />
        <Input readOnly label={t('profile.email')} value={user.email} hint={t('profile.emailHint')} />
        <TextField name="phone" kind="phone" autoComplete="tel" isOptional label={t('profile.phone')} />
      </Form>
    </Group>
  );
}
