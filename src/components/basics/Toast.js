import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space, widths } from '#src/components/theme';
import { describeError } from '#src/utils/errors';
import { Glyph } from './Glyph';
import { Text } from './Text';

/** @typedef {{ message: string, isError: boolean }} Toast */

const SHOWN_FOR_MS = 6000;
const ABOVE_TAB_BAR = 84;

/** @type {Set<(toast: Toast) => void>} */
const hosts = new Set();

/** Confirms in passing that something worked. */
export const showToast = (/** @type {string} */ message) => hosts.forEach((show) => show({ message, isError: false }));

/** Reports a failed action that has no form or sheet of its own to show it in. */
export const showErrorToast = (/** @type {unknown} */ error) =>
  hosts.forEach((show) => show({ message: describeError(error), isError: true }));

export function ToastHost() {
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
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: insets.bottom + ABOVE_TAB_BAR }]}>
      {toast && (
        <View style={[styles.toast, toast.isError && styles.error]}>
          <Glyph icon={toast.isError ? CircleAlert : CircleCheck} color="ground" />
          <Text color="ground" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  host: { position: 'absolute', left: space.page, right: space.page, alignItems: 'center', pointerEvents: 'none' },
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
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
