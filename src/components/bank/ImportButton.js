import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { useIsOnline } from '#src/redux/offline/connection';

/** @param {{ upload: import('./useStatementImport').Upload, isCompact?: boolean }} props */
export function ImportButton({ upload, isCompact }) {
  const { t } = useTranslation();
  return (
    <Button
      icon={FileUp}
      variant={isCompact ? 'quiet' : 'primary'}
      isCompact={isCompact}
      label={t('bank.import')}
      isBusy={upload.isLoading}
      disabled={!useIsOnline()}
      onPress={upload.chooseFile}
    />
  );
}
