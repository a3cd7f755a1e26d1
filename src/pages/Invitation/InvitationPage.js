import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import { useAcceptInvitationMutation } from '../../redux/accounts';
import { useIsOnline } from '../../redux/connection';
import { useUser } from '../../redux/session';
import { openPage } from '../../utils/navigation';

/**
 * An invitation's link, opened by someone already signed in. It asks first, since the link may be meant for someone else.
 * @param {import('../../utils/navigation').PageProps<{ token: string }>} props
 */
export default function InvitationPage({ route }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const isOnline = useIsOnline();
  const [acceptInvitation, { isLoading, error }] = useAcceptInvitationMutation();

  const accept = async () => {
    if ((await acceptInvitation(route.params.token)).error) return;
    showToast(t('invitationLink.accepted'));
    openPage('Home');
  };

  return (
    <Screen title={t('invitationLink.title')}>
      <EmptyState
        icon={MailOpen}
        title={t('invitationLink.heading')}
        message={t('invitationLink.message', { email })}
      />
      <ErrorBanner error={error} />
      <OfflineNotice />
      <Button label={t('invitationLink.accept')} isBusy={isLoading} disabled={!isOnline} onPress={accept} />
    </Screen>
  );
}
