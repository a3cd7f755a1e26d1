import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingField } from '../../../components/BuildingField';
import { DateField } from '../../../components/form/DateField';
import { Form } from '../../../components/form/Form';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { usePreviewCallBatchMutation } from '../../../redux/callBatches';
import { newId } from '../../../utils/ids';
import { checkBatch, EMPTY_LINE, toDraft } from './batchValues';
import { LineFields } from './LineFields';
import { SplitPreview } from './SplitPreview';

/** @import { BatchValues } from './batchValues' */

/** @param {import('../../../utils/navigation').PageProps<{ buildingId?: string }>} props */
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
    <Screen title={t('desk.terms.newCall')}>
      <Form
        initialValues={values}
        startsUnsaved={values.label !== ''}
        validate={checkBatch}
        onSubmit={showPreview}
        submitLabel={t('callBatches.preview')}
      >
        <BuildingField name="buildingId" label={t('desk.terms.building')} />
        <TextField name="label" label={t('desk.terms.label')} hint={t('callBatches.labelHint')} />
        <DateField name="dueDate" label={t('desk.terms.dueDate')} />
        <LineFields />
      </Form>
    </Screen>
  );
}
