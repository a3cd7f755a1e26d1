import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '#src/components/basics/Button';
import { Screen } from '#src/components/page/Screen';
import { LanguageButton } from '#src/components/page/SignedOutScreen';
import { PrivacyPolicy } from './PrivacyPolicy';

/**
 * The policy for someone with no account, at the address that the app stores list.
 * @param {{ onBack: () => void }} props
 */
export default function PublicPrivacyPage({ onBack }) {
  const { t } = useTranslation();

  return (
    <View role="main" style={{ flex: 1 }}>
      <Screen
        title={t('signIn.privacy')}
        action={<Button variant="secondary" label={t('emailSignIn.back')} onPress={onBack} />}
      >
        <LanguageButton />
        <PrivacyPolicy />
      </Screen>
    </View>
  );
}
