import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH, reasonRules } from '#domain/accounting/calls';
import { checkFields } from '#domain/validation';
import { Text } from '#src/components/basics/Text';
import { checkBatch, toLine, toLineValues } from '#src/components/batches/batchValues';
import { LineFields } from '#src/components/batches/LineFields';
import { PreviewedForm } from '#src/components/batches/PreviewedForm';
import { DateField } from '#src/components/form/DateField';
import { TextField } from '#src/components/form/TextField';
import { PendingState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetCallBatchQuery, usePreviewCorrectionMutation } from '#src/redux/money/callBatches';
import { CorrectionPreview } from './CorrectionPreview';

/** @param {{ batch: import('#domain/schemas/money/callBatches').CallBatch }} props */
function CorrectionForm({ batch }) {
  const { t } = useTranslation();
  const [requestPreview] = usePreviewCorrectionMutation();
  const { buildingId, label, dueDate } = batch;
  const lines = batch.lines.map((line) =>
    toLineValues({ ...line, label: line.label ?? '', nature: line.nature ?? 'other' }),
  );
  const initialValues = { buildingId, label, dueDate, lines, reason: '' };
  const toDraft = (/** @type {typeof initialValues} */ values) => ({ ...values, lines: values.lines.map(toLine) });

  return (
    <PreviewedForm
      title={t('callBatches.correction.title')}
      subtitle={batch.buildingName}
      initialValues={initialValues}
      validate={(values) => ({ ...checkBatch(values), ...checkFields(values, reasonRules) })}
      submitLabel={t('callBatches.correction.preview')}
      onPreview={(values) => requestPreview({ batchId: batch.id, ...toDraft(values) }).unwrap()}
      renderPreview={(values, preview, step) => (
        <CorrectionPreview {...step} batch={batch} draft={toDraft(values)} preview={preview} />
      )}
    >
      <Text color="secondary">{t('callBatches.correction.intro')}</Text>
      <TextField name="label" label={t('staff.terms.label')} />
      <DateField name="dueDate" label={t('staff.terms.dueDate')} />
      <LineFields />
      <TextField name="reason" label={t('moneyIn.reason')} hint={t('moneyIn.staffOnly')} limit={MAX_REASON_LENGTH} />
    </PreviewedForm>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffBatchCorrection'>} props */
export default function StaffBatchCorrectionPage({ route }) {
  const { t } = useTranslation();
  const query = useGetCallBatchQuery(route.params.batchId);
  if (query.currentData) return <CorrectionForm batch={query.currentData} />;
  return (
    <Screen title={t('callBatches.correction.title')}>
      <PendingState query={query} />
    </Screen>
  );
}
