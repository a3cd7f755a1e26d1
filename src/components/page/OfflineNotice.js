import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '#src/components/basics/Banner';
import { useIsOnline } from '#src/redux/offline/connection';

/**
 * The reason to put beside an action that is disabled while offline; draws nothing online.
 * @param {{ message?: string }} props
 */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner tone="waiting" icon={WifiOff} message={message ?? t('offline.actionDisabled')} />
  );
}
