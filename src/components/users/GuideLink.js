import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Row } from '#src/components/basics/Row';
import { showErrorToast } from '#src/components/basics/Toast';
import { getServerUrl } from '#src/utils/device/runtime/server';

/** Opens the owner's guide beside the app, so that its steps can be followed while it is read. */
export function GuideLink() {
  const { t } = useTranslation();
  return (
    <Row
      icon={BookOpen}
      trailingIcon={ExternalLink}
      title={t('guide.title')}
      detail={t('guide.detail')}
      onPress={() => Linking.openURL(`${getServerUrl()}/app/guide.html`).catch(showErrorToast)}
    />
  );
}
