import { useTranslation } from 'react-i18next';
import { checkBatch, EMPTY_LINE, toLine } from '#src/components/batches/batchValues';
import { LineFields } from '#src/components/batches/LineFields';
import { PreviewedForm } from '#src/components/batches/PreviewedForm';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { DateField } from '#src/components/form/DateField';
import { TextField } from '#src/components/form/TextField';
import { usePreviewCallBatchMutation } from '#src/redux/money/callBatches';
import { SplitPreview } from './SplitPreview';

/** @param {import('#src/utils/navigation').PageProps<'StaffCallBatchForm'>} props */
export default function StaffCallBatchFormPage({ route }) {
  const { t } = useTranslation();
  const [requestPreview] = usePreviewCallBatchMutation();
  const initialValues = { buildingId: route.params.buildingId ?? '', label: '', dueDate: '', lines: [EMPTY_LINE] };
  const toDraft = (/** @type {typeof initialValues} */ values) => ({ ...values, lines: values.lines.map(toLine) });

  return (
    <PreviewedForm
      title={t('staff.terms.newCall')}
      initialValues={initialValues}
      validate={checkBatch}
      submitLabel={t('callBatches.preview')}
      onPreview={(values) => requestPreview(toDraft(values)).unwrap()}
      renderPreview={(values, preview, step) => <SplitPreview {...step} draft={toDraft(values)} preview={preview} />}
    >
      <BuildingField name="buildingId" label={t('staff.terms.building')} />
      <TextField name="label" label={t('staff.terms.label')} hint={t('callBatches.labelHint')} />
      <DateField name="dueDate" label={t('staff.terms.dueDate')} />
      <LineFields />
    </PreviewedForm>
  );
}
