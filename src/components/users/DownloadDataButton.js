import { useTranslation } from 'react-i18next';
import { DownloadButton } from '#src/components/files/DownloadButton';

export function DownloadDataButton() {
  const { t } = useTranslation();
  return <DownloadButton label={t('privacy.download')} path="/me/data" fileName={t('privacy.fileName')} />;
}
