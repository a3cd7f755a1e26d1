import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { DateField } from '#src/components/form/DateField';
import { Form } from '#src/components/form/Form';
import { TextField } from '#src/components/form/TextField';
import { Screen } from '#src/components/page/Screen';
import { usePreviewCallBatchMutation } from '#src/redux/money/callBatches';
import { newId } from '#src/utils/ids';
import { checkBatch, EMPTY_LINE, toDraft } from './batchValues';
import { LineFields } from './LineFields';
import { SplitPreview } from './SplitPreview';

/** @import { BatchValues } from './batchValues' */

/** @param {import('#src/utils/navigation').PageProps<'StaffCallBatchForm'>} props */
export default function StaffCallBatchFormPage({ route }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const [values, setValues] = useState(
    /** @type {BatchValues} */ ({
      buildingId: route.params.buildingId ?? '',
      label: '',
      dueDate: '',
      lines: [EMPTY_LINE],
    }),
  );
  const [requestPreview, { data: preview, reset }] = usePreviewCallBatchMutation();

  if (preview) return <SplitPreview id={id} draft={toDraft(values)} preview={preview} onEdit={reset} />;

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
