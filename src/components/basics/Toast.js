import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, widths } from '#src/components/theme';
import { describeError, statusOf } from '#src/utils/errors';
import { navigationRef } from '#src/utils/navigation';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** @typedef {{ message: string, isError?: boolean, stays?: boolean }} Toast */

const SHOWN_FOR_MS = 6000;
const ABOVE_TAB_BAR = 84;

/** @type {Set<(toast: Toast) => void>} */
const hosts = new Set();

/** Confirms in passing that something worked. */
export const showToast = (/** @type {string} */ message) => hosts.forEach((show) => show({ message }));

/** Reports a failed action that has no form or sheet to show it in. A refusal stays until it or its page is closed. */
export const showErrorToast = (/** @type {unknown} */ error) =>
  hosts.forEach((show) => show({ message: describeError(error), isError: true, stays: statusOf(error) === 409 }));

export function ToastHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(/** @type {Toast | null} */ (null));

  useEffect(() => {
    hosts.add(setToast);
    return () => void hosts.delete(setToast);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.stays) return navigationRef.addListener('state', () => setToast(null));
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <View style={[styles.toast, toast.isError && styles.error, !toast.stays && styles.passing]}>
          <Glyph icon={toast.isError ? CircleAlert : CircleCheck} color="ground" />
          <Text color="ground" style={styles.message}>
            {toast.message}
          </Text>
          {toast.stays && (
            <IconButton icon={X} color="ground" label={t('conflicts.closeMessage')} onPress={() => setToast(null)} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: { position: 'absolute', left: space.page, right: space.page, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: widths.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  passing: { pointerEvents: 'none' },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
