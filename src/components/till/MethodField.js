import { useTranslation } from 'react-i18next';
import { RECORDED_METHODS } from '#domain/accounting/payments';
import { ChoiceField } from '#src/components/form/ChoiceField';

export function MethodField() {
  const { t } = useTranslation();
  const options = RECORDED_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }));
  return <ChoiceField name="method" label={t('staff.terms.method')} options={options} />;
}
