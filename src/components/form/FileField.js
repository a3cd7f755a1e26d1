import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { pickFile } from '../../utils/filePicker';
import { formatFileSize } from '../../utils/format';
import { Button } from '../Button';
import { Labelled } from '../Labelled';
import { Row } from '../Row';
import { showErrorToast } from '../Toast';
import { useFormField } from './useFormField';

/**
 * Holds a PickedFile, ready for a request's `upload`.
 * @param {import('../Labelled').LabelProps & { name: string, types?: string[] }} props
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
