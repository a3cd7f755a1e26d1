import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_FORMATS, MAX_DOCUMENT_BYTES } from '#domain/documents';
import { Button } from '#src/components/basics/Button';
import { IconButton } from '#src/components/basics/IconButton';
import { ProgressBar } from '#src/components/basics/ProgressBar';
import { Row } from '#src/components/basics/Row';
import { showErrorToast } from '#src/components/basics/Toast';
import { useFormField } from '#src/components/form/useFormField';
import { Labelled } from '#src/components/inputs/Labelled';
import { useSendAnnouncementFileMutation } from '#src/redux/buildings/news';
import { pickFile } from '#src/utils/device/filePicker';
import { describeError, describeFieldError, fieldErrorsOf } from '#src/utils/errors';
import { formatFileSize } from '#src/utils/format';

/** @import { AnnouncementFile } from '#domain/schemas/building/news' */

/** The field's value while its file is on its way, so that the form does not go without it. */
export const SENDING = 'sending';

/**
 * Sends a file as soon as it is picked, and holds its id.
 * @param {{ saved?: AnnouncementFile | null }} props
 */
export function AttachmentField({ saved }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField('fileId', (id) => id && t('news.staff.otherFile'));
  const [send] = useSendAnnouncementFileMutation();
  const [sent, setSent] = useState(/** @type {AnnouncementFile | null} */ (null));
  const [progress, setProgress] = useState(0);
  const [problem, setProblem] = useState('');
  const isSending = value === SENDING;
  const file = [sent, saved].find((known) => known && known.id === value);

  async function pick() {
    const picked = await pickFile(Object.values(DOCUMENT_FORMATS)).catch(showErrorToast);
    if (!picked) return;
    const isTooLarge = (picked.size ?? 0) > MAX_DOCUMENT_BYTES;
    setProblem(isTooLarge ? describeFieldError('document_too_large') : '');
    if (isTooLarge) return;
    setProgress(0);
    onChange(SENDING);
    const { data, error: failure } = await send({ file: picked, onProgress: setProgress });
    onChange(data?.id ?? value);
    if (data) return setSent(data);
    const code = fieldErrorsOf(failure)?.file;
    setProblem(code ? describeFieldError(code) : describeError(failure));
  }

  return (
    <Labelled isOptional label={t('news.staff.file')} hint={t('news.staff.fileHint')} error={problem || error}>
      {isSending && <ProgressBar label={t('news.staff.sending')} fraction={progress} />}
      {!!value && !isSending && (
        <Row
          icon={FileText}
          title={file?.fileName ?? t('news.staff.otherFile')}
          detail={file && formatFileSize(file.sizeBytes)}
          actions={
            <IconButton icon={X} color="secondary" label={t('news.staff.removeFile')} onPress={() => onChange(null)} />
          }
        />
      )}
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t(value ? 'form.changeFile' : 'form.chooseFile')}
        isBusy={isSending}
        onPress={pick}
      />
    </Labelled>
  );
}
