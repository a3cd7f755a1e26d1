import { useTranslation } from 'react-i18next';
import { SectionTitle } from '#src/components/basics/Section';
import { showToast } from '#src/components/basics/Toast';
import { RecordForm } from '#src/components/form/RecordForm';
import { TextField } from '#src/components/form/TextField';
import { MailingFields } from '#src/components/owners/MailingFields';
import { checkAgainstSaved } from '#src/components/owners/mailingValues';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetStaffOwnerQuery, useUpdateOwnerMutation } from '#src/redux/buildings/owners';
import { useExits } from '#src/utils/navigation';
import { toOwner, valuesOf } from './ownerValues';
import { PeopleFields } from './PeopleFields';

/** @param {{ owner: import('#domain/schemas/owners/ownerRecord').OwnerRecord }} props */
function OwnerForm({ owner }) {
  const { t } = useTranslation();
  const { goBack } = useExits();
  const [update] = useUpdateOwnerMutation();
  return (
    <RecordForm
      record={owner}
      toValues={valuesOf}
      toFields={toOwner}
      validate={(values) => checkAgainstSaved(toOwner(values), toOwner(valuesOf(owner)))}
      onChange={(changes) => update(changes).unwrap()}
      onSaved={() => {
        showToast(t('common.saved'));
        goBack();
      }}
      submitLabel={t('common.save')}
    >
      <TextField name="name" kind="name" label={t('owners.name')} hint={t('owners.nameHint')} />
      <TextField name="code" kind="code" label={t('owners.code')} hint={t('owners.codeHint')} isOptional />
      <TextField name="email" kind="email" label={t('owners.email')} hint={t('owners.emailHint')} isOptional />
      <TextField name="phone" kind="phone" label={t('owners.phone')} isOptional />
      <SectionTitle title={t('owners.mailing')} />
      <TextField
        name="addressee"
        kind="name"
        label={t('owners.addressee')}
        hint={t('owners.addresseeHint')}
        isOptional
      />
      <MailingFields />
      <PeopleFields />
    </RecordForm>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffOwnerForm'>} props */
export default function StaffOwnerFormPage({ route }) {
  const { t } = useTranslation();
  const query = useGetStaffOwnerQuery(route.params.ownerAccountId);
  return (
    <Screen title={t('owners.edit')} subtitle={query.currentData?.buildingName}>
      <QueryState query={query}>{(owner) => <OwnerForm key={owner.id} owner={owner} />}</QueryState>
    </Screen>
  );
}
