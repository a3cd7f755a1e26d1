import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '#src/components/basics/Toast';
import { BuildingField } from '#src/components/buildings/BuildingField';
import { LotField } from '#src/components/buildings/LotField';
import { describeDocument, DocumentUploadForm } from '#src/components/documents/DocumentUploadForm';
import { Choice } from '#src/components/inputs/Choice';
import { Screen } from '#src/components/page/Screen';
import { usePublishDocumentMutation } from '#src/redux/documents/documents';
import { formatPlace } from '#src/utils/formatPlace';
import { useExits } from '#src/utils/navigation';

/** Who gets the document, by the field that names them. */
const AUDIENCES = /** @type {const} */ (['buildingId', 'lotId']);

/** @param {import('#src/utils/navigation').PageProps<'StaffDocumentForm'>} props */
export default function StaffDocumentFormPage({ route }) {
  const { buildingId, lotId } = route.params;
  const { t } = useTranslation();
  const { popTo } = useExits();
  const [audience, setAudience] = useState(AUDIENCES[lotId ? 1 : 0]);
  const [publish] = usePublishDocumentMutation();

  return (
    <Screen title={t('documents.publish.title')}>
      <DocumentUploadForm
        initialValues={{ buildingId, lotId, kind: 'other' }}
        rules={{ [audience]: { presence: true } }}
        submitLabel={t('documents.publish.submit')}
        wordsForSaved={(document) => ({
          summary: `${describeDocument(document)}\n${formatPlace(document)}`,
          advice: t('conflicts.advice.document'),
          page: ['StaffDocuments', { buildingId: document.buildingId, lotId: document.lotId ?? undefined }],
        })}
        onSubmit={async (upload) => {
          await publish({ ...upload, buildingId: undefined, lotId: undefined, [audience]: upload[audience] }).unwrap();
          showToast(t('documents.publish.done'));
          popTo('StaffDocuments', {}, { merge: true });
        }}
      >
        <Choice
          label={t('documents.publish.audience')}
          options={AUDIENCES.map((value) => ({
            value,
            label: t(`documents.publish.audiences.${value}`),
            detail: t(`documents.publish.audienceHints.${value}`),
          }))}
          value={audience}
          onChange={setAudience}
        />
        {audience === 'lotId' ? <LotField name="lotId" /> : <BuildingField name="buildingId" />}
      </DocumentUploadForm>
    </Screen>
  );
}
