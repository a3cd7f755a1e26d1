import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '#src/utils/device/clipboard';
import { IconButton } from './IconButton';
import { showErrorToast, showToast } from './Toast';

/**
 * It turns into a tick as well as raising a toast, since a sheet would hide the toast.
 * @param {{ label: string, text: string }} props
 */
export function CopyButton({ label, text }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState('');
  const copy = () =>
    copyText(text).then(() => {
      setCopied(text);
      showToast(t('common.copied'));
    }, showErrorToast);
  return (
    <IconButton
      icon={copied === text ? Check : Copy}
      color={copied === text ? 'success' : 'action'}
      label={label}
      onPress={copy}
    />
  );
}
