import { useTranslation } from 'react-i18next';
import { formatPhone } from '#domain/phone';
import { profileRules } from '#domain/users';
import { checkFields } from '#domain/validation';
import { Group } from '#src/components/basics/Group';
import { SectionTitle } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { Input } from '#src/components/inputs/Input';
import { useUpdateProfileMutation } from '#src/redux/users/profile';
import { useUser } from '#src/redux/users/session';

/** @typedef {{ displayName: string, phone: string }} Details */

export function DetailsForm() {
  const { t } = useTranslation();
  const user = useUser();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <Group gap="l">
      <SectionTitle title={t('profile.details')} />
      <RecordForm
        record={user}
        toValues={({ displayName, phone }) => ({ displayName, phone: phone ? formatPhone(phone) : '' })}
        toFields={({ displayName, phone }) => ({ displayName, phone: phone.trim() || null })}
        validate={(/** @type {Details} */ values) => checkFields(values, profileRules)}
        onChange={({ id: _id, ...changes }) => updateProfile(changes).unwrap()}
        onSaved={() => showToast(t('common.saved'))}
        submitLabel={t('common.save')}
      >
        <TextField name="displayName" kind="name" autoComplete="name" label={t('profile.name')} />
        <Input readOnly label={t('profile.email')} value={user.email} hint={t('profile.emailHint')} />
        <TextField name="phone" kind="phone" autoComplete="tel" isOptional label={t('profile.phone')} />
      </RecordForm>
    </Group>
  );
}
