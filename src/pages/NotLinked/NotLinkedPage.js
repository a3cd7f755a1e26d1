import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { Text } from '#src/components/basics/Text';
import { SignedOutScreen } from '#src/components/page/SignedOutScreen';
import { FirmContact } from '#src/components/users/FirmContact';

/** @param {{ onUseAnotherAccount: () => void }} props */
export default function NotLinkedPage({ onUseAnotherAccount }) {
  const { t } = useTranslation();
  return (
    <SignedOutScreen title={t('notLinked.title')}>
      <Text role="alert" variant="strong" align="center">
        {t('errors.not_linked')}
      </Text>
      <Text color="secondary" align="center">
        {t('notLinked.help')}
      </Text>
      <Button variant="secondary" label={t('notLinked.otherAccount')} onPress={onUseAnotherAccount} />
      <FirmContact />
    </SignedOutScreen>
  );
}
