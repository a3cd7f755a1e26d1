import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../redux/connection';
import { Button } from './Button';
import { useOpenFile } from './useOpenFile';

export function DownloadDataButton() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openFile, isOpening } = useOpenFile();
  return (
    <Button
      variant="secondary"
      icon={Download}
      label={t('privacy.download')}
      disabled={!isOnline}
      isBusy={isOpening}
      onPress={() => openFile({ path: '/me/data', fileName: t('privacy.fileName') })}
    />
  );
}
