import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Button } from '#src/components/basics/Button';
import { Plate } from '#src/components/basics/Plate';
import { Text } from '#src/components/basics/Text';
import { space } from '#src/components/theme';
import { localeChosen, usePortal } from '#src/redux/users/session';
import { BuildingDrawing } from './BuildingDrawing';
import { Scroller } from './Scroller';
import { usePageTiming } from './usePageTiming';

export function LanguageButton() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Button
      variant="quiet"
      icon={Languages}
      label={t('signIn.otherLanguage')}
      onPress={() => dispatch(localeChosen(i18n.language === 'fr' ? 'en' : 'fr'))}
    />
  );
}

/**
 * The frame of the pages seen from outside: the building, the firm's plate, and the choice of language.
 * @param {{ title: string, isCompact?: boolean, children: import('react').ReactNode }} props `isCompact` leaves the
 *   building out, to make room for a keyboard.
 */
export function SignedOutScreen({ title, isCompact, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const firmName = usePortal()?.firmName;
  usePageTiming();
  return (
    <Scroller role="main" contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + space.l }]}>
      <View style={styles.column}>
        <View>
          {!isCompact && <BuildingDrawing />}
          <Plate overline={firmName && t('common.appName')} title={firmName ?? t('common.appName')} />
        </View>
        <Text variant="title" headingLevel={1} align="center" style={styles.title}>
          {title}
        </Text>
        {children}
        <LanguageButton />
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.page },
  column: { width: '100%', maxWidth: 400, alignSelf: 'center', gap: space.l },
  title: { marginTop: space.m },
});
