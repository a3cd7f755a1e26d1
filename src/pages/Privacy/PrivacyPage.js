import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { DownloadDataButton } from '#src/components/users/DownloadDataButton';
import { openPage } from '#src/utils/navigation';
import { PrivacyPolicy } from './PrivacyPolicy';

export default function PrivacyPage() {
  const { t } = useTranslation();

  return (
    <Screen title={t('privacy.title')} subtitle={t('signIn.privacy')}>
      <PrivacyPolicy>
        <OfflineNotice />
        <DownloadDataButton />
        <Button variant="quietDanger" label={t('profile.deletion')} onPress={() => openPage('DataDeletion')} />
      </PrivacyPolicy>
    </Screen>
  );
}
