import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '#src/components/basics/Glyph';
import { Text } from '#src/components/basics/Text';
import { ToastHost } from '#src/components/basics/Toast';
import { makeStyles, size, space } from '#src/components/theme';
import { useIsOnline } from '#src/redux/offline/connection';
import { usePortal, useUser } from '#src/redux/users/session';

function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSignedIn = !!useUser();
  return (
    <View role="status" aria-live="polite">
      {!isOnline && (
        <View style={styles.offline}>
          <Glyph icon={WifiOff} color="waiting" size={size.smallIcon} />
          <Text variant="label" color="waiting">
            {t('offline.banner')}
          </Text>
          {isSignedIn && (
            <Text variant="detail" color="waiting" maxFontSizeMultiplier={1.2}>
              {t('offline.bannerDetail')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function DemoMark() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!usePortal()?.isDemo) return null;
  return (
    <Text variant="caption" color="action" align="center" maxFontSizeMultiplier={1.3} style={styles.demo}>
      {t('demo.mark')}
    </Text>
  );
}

/**
 * What surrounds every page: the notch, the keyboard, the demo mark, the Offline banner and toasts.
 * @param {{ children: import('react').ReactNode }} props
 */
export function AppFrame({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <DemoMark />
        <OfflineBanner />
        <View style={styles.fill}>{children}</View>
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  demo: { paddingVertical: 3, backgroundColor: colors.actionTint },
  offline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.s,
    padding: space.s,
    backgroundColor: colors.waitingTint,
  },
}));
