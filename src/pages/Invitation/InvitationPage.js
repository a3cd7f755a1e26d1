import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { showToast } from '#src/components/basics/Toast';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { OfflineNotice } from '#src/components/page/OfflineNotice';
import { Screen } from '#src/components/page/Screen';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAcceptInvitationMutation } from '#src/redux/users/profile';
import { useUser } from '#src/redux/users/session';
import { openPage } from '#src/utils/navigation';

/**
 * An invitation's link, opened by someone already signed in. It asks first, since the link may be meant for someone else.
 * @param {import('#src/utils/navigation').PageProps<'Invitation'>} props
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
