import { useTranslation } from 'react-i18next';
import { INCIDENT_CATEGORIES, INCIDENT_URGENCIES } from '#domain/incidents';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { SelectField } from '#src/components/form/SelectField';

/** An incident's category and urgency. @param {{ children?: import('react').ReactNode }} props `children` go between them. */
export function CategoryFields({ children }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        name="category"
        label={t('incidents.form.category')}
        options={INCIDENT_CATEGORIES.map((value) => ({ value, label: t(`incidents.categories.${value}`) }))}
      />
      {children}
      <ChoiceField
        name="urgency"
        label={t('incidents.form.urgency')}
        options={INCIDENT_URGENCIES.map((value) => ({
          value,
          label: t(`incidents.urgencies.${value}`),
          detail: t(`incidents.form.urgencyDetails.${value}`),
        }))}
      />
    </>
  );
}
