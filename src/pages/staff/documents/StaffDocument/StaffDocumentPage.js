import Replace from 'lucide-react-native/icons/replace';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_FORMATS, filedDocumentRules } from '#domain/documents';
import { audienceBoundTo, filingRules, isFirmHeading } from '#domain/filing/headings';
import { checkFields } from '#domain/validation';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { Note } from '#src/components/basics/Note';
import { Text } from '#src/components/basics/Text';
import { showToast } from '#src/components/basics/Toast';
import { DocumentRow } from '#src/components/documents/DocumentRow';
import { fileRules } from '#src/components/documents/DocumentUploadForm';
import { FilingFields } from '#src/components/filing/FilingFields';
import { FileField } from '#src/components/form/FileField';
import { Form } from '#src/components/form/Form';
import { RecordForm } from '#src/components/form/RecordForm';
import { SwitchField } from '#src/components/form/SwitchField';
import { useSeen } from '#src/components/form/useSeen';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { Sheet } from '#src/components/sheets/Sheet';
import {
  useChangeDocumentMutation,
  useGetFiledDocumentQuery,
  useReplaceFileMutation,
} from '#src/redux/documents/filing';
import { formatPlace } from '#src/utils/formatPlace';
import { useExits } from '#src/utils/navigation';

/** @import { Document } from '#domain/schemas/documents' */

const toValues = (/** @type {Document} */ document) =>
  pick(document, 'title', 'heading', 'audience', 'buildingId', 'lotId', 'datedOn', 'expiresOn', 'isDraft');

/** Leaves out the place that the form does not show. @param {ReturnType<typeof toValues>} values */
function toFields({ buildingId, lotId, expiresOn, ...values }) {
  const audience = audienceBoundTo(values.heading) ?? values.audience;
  return {
    ...values,
    audience,
    expiresOn: expiresOn || null,
    lotId: audience === 'owner' ? lotId : null,
    buildingId: audience === 'owner' || isFirmHeading(values.heading) ? null : buildingId,
  };
}

/** @param {{ document: Document, onClose: () => void }} props */
function ReplaceSheet({ document: { id, revision, fileName }, onClose }) {
  const { t } = useTranslation();
  const [replace] = useReplaceFileMutation();
  const asSeen = useSeen({ revision });
  return (
    <Sheet isOpen title={t('filing.replace.title')} onClose={onClose}>
      <Text>{t('filing.replace.message')}</Text>
      <Fact label={t('filing.replace.current')} value={fileName} />
      <Form
        submitLabel={t('filing.replace.confirm')}
        validate={(/** @type {{ file: import('#src/utils/device/filePicker').PickedFile }} */ values) =>
          checkFields(values, fileRules)
        }
        onSubmit={async ({ file }) => {
          await asSeen((seen) => replace({ id, file, ...seen }).unwrap());
          onClose();
          showToast(t('filing.replace.done'));
        }}
      >
        <FileField
          name="file"
          types={Object.values(DOCUMENT_FORMATS)}
          label={t('documents.upload.file')}
          hint={t('documents.upload.fileHint')}
        />
      </Form>
    </Sheet>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffDocument'>} props */
export default function StaffDocumentPage({ route }) {
  const { t } = useTranslation();
  const { popTo } = useExits();
  const [change] = useChangeDocumentMutation();
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <Screen title={t('filing.edit.title')}>
      <QueryState query={useGetFiledDocumentQuery(route.params.documentId)}>
        {(document) => (
          <Group gap="xl">
            <Group gap="s">
              <DocumentRow document={document} detail={formatPlace(document)} />
              <Button
                isCompact
                variant="secondary"
                icon={Replace}
                label={t('filing.replace.title')}
                onPress={() => setIsReplacing(true)}
              />
            </Group>
            <RecordForm
              record={document}
              toValues={toValues}
              toFields={toFields}
              validate={(values) => checkFields(toFields(values), { ...filedDocumentRules, ...filingRules })}
              submitLabel={t('common.save')}
              onChange={(changes) => change(changes).unwrap()}
              onSaved={() => {
                showToast(t('filing.edit.done'));
                popTo('StaffDocuments', {}, { merge: true });
              }}
            >
              <FilingFields hasBuilding />
              <SwitchField name="isDraft" label={t('filing.draft')} detail={t('filing.deposit.wayHints.draft')} />
              <Note text={t('filing.edit.whoIsTold')} />
            </RecordForm>
            {isReplacing && <ReplaceSheet document={document} onClose={() => setIsReplacing(false)} />}
          </Group>
        )}
      </QueryState>
    </Screen>
  );
}
