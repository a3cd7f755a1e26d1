import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Row } from '#src/components/basics/Row';
import { showErrorToast } from '#src/components/basics/Toast';
import { Labelled } from '#src/components/inputs/Labelled';
import { pickFile } from '#src/utils/device/filePicker';
import { formatFileSize } from '#src/utils/format';
import { useFormField } from './useFormField';

/**
 * Holds a PickedFile, ready for a request's `upload`.
 * @param {import('#src/components/inputs/Labelled').LabelProps & { name: string, types?: string[] }} props
 */
export function FileField({ name, types, ...labels }) {
  const { t } = useTranslation();
  const { value: file, onChange, onBlur, error } = useFormField(name);
  const pick = async () => {
    const picked = await pickFile(types).catch(showErrorToast);
    if (!picked) return;
    onChange(picked);
    onBlur();
  };
  return (
    <Labelled {...labels} error={error}>
      {!!file && <Row icon={FileText} title={file.name} detail={formatFileSize(file.size)} />}
      <Button
        variant="secondary"
        icon={Paperclip}
        label={t(file ? 'form.changeFile' : 'form.chooseFile')}
        onPress={pick}
      />
    </Labelled>
  );
}
