import i18next from 'i18next';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_FORMATS, documentRules, MAX_DOCUMENT_BYTES } from '#domain/documents';
import { checkFields } from '#domain/validation';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { FileField } from '#src/components/form/FileField';
import { Form } from '#src/components/form/Form';
import { SelectField } from '#src/components/form/SelectField';
import { TextField } from '#src/components/form/TextField';
import { useCreation } from '#src/components/form/useCreation';
import { formatFileSize } from '#src/utils/format';
import { useDocumentKindOptions } from './useDocumentKindOptions';

/** @import { Rules } from '#domain/validation' */
/** @import { DocumentUpload } from '#src/redux/documents/documents' */

const FILE_TYPES = Object.values(DOCUMENT_FORMATS);

/** @type {Rules} */
export const fileRules = {
  file: { presence: true, custom: { test: (file) => file?.size > MAX_DOCUMENT_BYTES && 'document_too_large' } },
};

/** @param {import('#domain/schemas/documents').DocumentFile} document */
export const describeDocument = ({ title, kind, fileName, sizeBytes }) =>
  `${title} · ${i18next.t(`documents.kinds.${kind}`)} · ${fileName} (${formatFileSize(sizeBytes)})`;

/**
 * Picks a file, names it and sends it with its progress, wherever it is going.
 * @param {object} props
 * @param {Partial<DocumentUpload>} props.initialValues
 * @param {string} props.submitLabel
 * @param {(upload: DocumentUpload) => Promise<unknown>} props.onSubmit
 * @param {import('#src/components/form/useCreation').SavedWords} props.wordsForSaved
 */
export function DocumentUploadForm({ initialValues, submitLabel, onSubmit, wordsForSaved }) {
  const { t } = useTranslation();
  const kindOptions = useDocumentKindOptions();
  const { id, describeSaved } = useCreation(wordsForSaved);
  const [progress, setProgress] = useState(/** @type {number | null} */ (null));

  const send = (/** @type {DocumentUpload} */ values) => {
    setProgress(0);
    return onSubmit({ ...values, id, onProgress: setProgress }).finally(() => setProgress(null));
  };

  return (
    <Form
      initialValues={initialValues}
      validate={(values) => checkFields(values, { ...documentRules, ...fileRules })}
      onSubmit={send}
      describeSaved={describeSaved}
      submitLabel={submitLabel}
      submitIcon={Upload}
    >
      <FileField
        name="file"
        types={FILE_TYPES}
        label={t('documents.upload.file')}
        hint={t('documents.upload.fileHint')}
      />
      <TextField name="title" isOptional label={t('documents.upload.title')} hint={t('documents.upload.titleHint')} />
      <SelectField name="kind" label={t('documents.kind')} options={kindOptions} />
      {progress !== null && <ProgressBar label={t('documents.upload.sending')} fraction={progress} />}
    </Form>
  );
}
