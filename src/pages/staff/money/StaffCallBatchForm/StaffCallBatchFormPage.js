import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { Screen } from '#src/components/page/Screen';
import { usePreviewCallBatchMutation } from '#src/redux/money/callBatches';
import { formatDate, formatMoney } from '#src/utils/format';
import { checkBatch, EMPTY_LINE, toDraft } from './batchValues';
import { LineFields } from './LineFields';
import { SplitPreview } from './SplitPreview';

/** @import { BatchValues } from './batchValues' */

/** @param {import('#src/utils/navigation').PageProps<'StaffCallBatchForm'>} props */
export default function StaffCallBatchFormPage({ route }) {
  const { t } = useTranslation();
  const creation = useCreation((batch) => ({
    summary: `${batch.buildingName} · ${t('conflicts.due', { label: batch.label, amount: formatMoney(batch.totalCents), date: formatDate(batch.dueDate) })}`,
    advice: t('conflicts.advice.call'),
    page: ['StaffCallBatch', { batchId: batch.id }],
  }));
  const [values, setValues] = useState(
    /** @type {BatchValues} */ ({
      buildingId: route.params.buildingId ?? '',
      label: '',
      dueDate: '',
      lines: [EMPTY_LINE],
    }),
  );
  const [requestPreview, { data: preview, reset }] = usePreviewCallBatchMutation();

  if (preview) return <SplitPreview {...creation} draft={toDraft(values)} preview={preview} onEdit={reset} />;

  /** @param {BatchValues} typed */
  async function showPreview(typed) {
    setValues(typed);
    await requestPreview(toDraft(typed)).unwrap();
  }

  return (
    <Screen title={t('staff.terms.newCall')}>
      <Form
        initialValues={values}
        startsUnsaved={values.label !== ''}
        validate={checkBatch}
        onSubmit={showPreview}
        submitLabel={t('callBatches.preview')}
      >
        <BuildingField name="buildingId" label={t('staff.terms.building')} />
        <TextField name="label" label={t('staff.terms.label')} hint={t('callBatches.labelHint')} />
        <DateField name="dueDate" label={t('staff.terms.dueDate')} />
        <LineFields />
      </Form>
    </Screen>
  );
}
