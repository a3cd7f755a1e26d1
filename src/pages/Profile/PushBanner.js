import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { showErrorToast } from '#src/components/basics/Toast';
import { usePromptForPushMutation, useSyncPushQuery } from '#src/redux/push';

/** Says why this device gets no push, and offers the way to mend it. Draws nothing when push works. */
export function PushBanner() {
  const { t } = useTranslation();
  const { data: status, isFetching, refetch } = useSyncPushQuery();
  const [prompt] = usePromptForPushMutation();
  if (!status || status === 'on') return null;
  if (status === 'unsupported') return <Banner message={t('notifications.push.unsupported')} />;

  const allow = async () => {
    const { data: wasShown } = await prompt();
    if (!wasShown) await Linking.openSettings().catch(showErrorToast);
  };

  return (
    <Banner
      tone="waiting"
      icon={BellOff}
      title={t(`notifications.push.${status}`)}
      message={t('notifications.push.instead')}
    >
      {status === 'refused' ? (
        <Button isCompact variant="secondary" label={t('notifications.push.allow')} onPress={allow} />
      ) : (
        <Button isCompact variant="secondary" label={t('common.retry')} isBusy={isFetching} onPress={refetch} />
      )}
    </Banner>
  );
}
