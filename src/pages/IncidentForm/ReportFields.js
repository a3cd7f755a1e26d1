import { useTranslation } from 'react-i18next';
import { INCIDENT_CATEGORIES, INCIDENT_URGENCIES, MAX_DESCRIPTION_LENGTH } from '#domain/incidents';
import { Banner } from '#src/components/basics/Banner';
import { useLotOptions } from '#src/components/buildings/LotSelect';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';

function DangerNotice() {
  const { t } = useTranslation();
  return useFormValue('urgency') === 'urgent' && <Banner tone="waiting" message={t('incidents.inDanger')} />;
}

export function ReportFields() {
  const { t } = useTranslation();
  return (
    <>
      <SelectField name="lotId" label={t('lots.label')} options={useLotOptions()} />
      <SelectField
        name="category"
        label={t('incidents.form.category')}
        options={INCIDENT_CATEGORIES.map((value) => ({ value, label: t(`incidents.categories.${value}`) }))}
      />
      <ChoiceField
        name="urgency"
        label={t('incidents.form.urgency')}
        options={INCIDENT_URGENCIES.map((value) => ({
          value,
          label: t(`incidents.urgencies.${value}`),
          detail: t(`incidents.form.urgencyDetails.${value}`),
        }))}
      />
      <DangerNotice />
      <TextField
        name="description"
        label={t('incidents.form.description')}
        hint={t('incidents.form.descriptionHint')}
        multiline
        limit={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}
