import { useTranslation } from 'react-i18next';
import { ADJUSTMENT_NATURES, adjustmentRules, batchLineRules } from '#domain/accounting/callBatches';
import { parisDateOf } from '#domain/dates';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { checkBatch, EMPTY_LINE, toLine } from '#src/components/batches/batchValues';
import { LineFields } from '#src/components/batches/LineFields';
import { PreviewedForm } from '#src/components/batches/PreviewedForm';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { ChoiceField } from '#src/components/form/ChoiceField';
import { DateField } from '#src/components/form/DateField';
import { TextField } from '#src/components/form/TextField';
import { useFormValue } from '#src/components/form/useFormField';
import { usePreviewAdjustmentMutation } from '#src/redux/money/callBatches';
import { openPage } from '#src/utils/navigation';
import { AdjustmentPreview } from './AdjustmentPreview';

/** A phone's number pad has no minus sign, and a sign can be read either way. Neither way is the default. */
const WAYS = ['call', 'giveBack'];
const newLine = () => ({ ...EMPTY_LINE, way: '' });
const lineRules = { ...batchLineRules, way: { presence: true } };

/** @typedef {{ buildingId: string, label: string, approvedOn: string, dueDate: string, lines: ReturnType<typeof newLine>[] }} Values */

/** @param {Values} values */
const toDraft = (values) => ({
  ...values,
  lines: values.lines.map(toLine).map(({ way, amountCents, ...line }) => ({
    ...line,
    amountCents: way === 'call' ? amountCents : -amountCents,
  })),
});

function FromFile() {
  const { t } = useTranslation();
  const buildingId = useFormValue('buildingId');
  if (!buildingId) return null;
  return (
    <Banner message={t('callBatches.adjustment.fromFile')}>
      <Button
        isCompact
        variant="secondary"
        label={t('callBatches.adjustment.import')}
        onPress={() => openPage('StaffImport', { buildingId, kind: 'adjustment' })}
      />
    </Banner>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffAdjustment'>} props */
export default function StaffAdjustmentPage({ route }) {
  const { t } = useTranslation();
  const [requestPreview] = usePreviewAdjustmentMutation();
  const ways = WAYS.map((value) => ({ value, label: t(`callBatches.adjustment.ways.${value}`) }));

  return (
    <PreviewedForm
      title={t('menu.StaffAdjustment')}
      initialValues={{
        buildingId: route.params.buildingId ?? '',
        label: '',
        approvedOn: '',
        dueDate: '',
        lines: [newLine()],
      }}
      validate={(values) => checkBatch(values, adjustmentRules(parisDateOf(new Date())), lineRules)}
      submitLabel={t('callBatches.preview')}
      onPreview={(values) => requestPreview(toDraft(values)).unwrap()}
      renderPreview={(values, preview, step) => (
        <AdjustmentPreview {...step} draft={toDraft(values)} preview={preview} />
      )}
    >
      <BuildingField name="buildingId" label={t('staff.terms.building')} />
      <FromFile />
      <TextField name="label" label={t('staff.terms.label')} hint={t('callBatches.adjustment.labelHint')} />
      <DateField
        name="approvedOn"
        label={t('callBatches.adjustment.approvedOn')}
        hint={t('callBatches.adjustment.approvedOnHint')}
      />
      <DateField name="dueDate" label={t('staff.terms.dueDate')} />
      <LineFields
        title={t('callBatches.adjustment.lines')}
        natures={ADJUSTMENT_NATURES}
        newLine={newLine}
        renderMore={(name, number) => (
          <ChoiceField name={`${name}.way`} label={t('callBatches.adjustment.way', { number })} options={ways} />
        )}
      />
    </PreviewedForm>
  );
}
