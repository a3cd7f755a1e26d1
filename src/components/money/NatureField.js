import { useTranslation } from 'react-i18next';
import { NATURES } from '#domain/accounting/calls';
import { ChoiceField } from '#src/components/form/ChoiceField';

/**
 * What a sum is called for.
 * @param {{ name: string, label: string, natures?: readonly string[] }} props
 */
export function NatureField({ natures = NATURES, ...props }) {
  const { t } = useTranslation();
  return (
    <ChoiceField {...props} options={natures.map((value) => ({ value, label: t(`callBatches.natures.${value}`) }))} />
  );
}
