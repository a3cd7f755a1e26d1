import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '#src/components/basics/IconButton';
import { OnPlateContext, Text } from '#src/components/basics/Text';
import { Scroller } from '#src/components/page/Scroller';
import { makeStyles, radius, size, space, useIsWide, widths } from '#src/components/theme';
import { focusTitle, rememberFocus } from '#src/utils/device/input/focus';
import { CloseGuardsContext, useCloseGuards } from './closeGuards';

const IsInSheetContext = createContext(false);

export const useIsInSheet = () => useContext(IsInSheetContext);

/**
 * A bottom sheet on a phone and a dialog at a desk. Focus stays inside it; Escape, Back or a tap outside closes it.
 * @param {{ isOpen: boolean, title: string, onClose: () => void, children: import('react').ReactNode }} props
 */
export function Sheet({ isOpen, title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { guards, tryClosing } = useCloseGuards();
  // Noted while drawing, since a field inside takes the focus before any effect runs.
  const returnFocus = useMemo(() => (isOpen ? rememberFocus() : undefined), [isOpen]);
  useEffect(() => returnFocus, [returnFocus]);
  const titleRef = useRef(null);
  // A new title means new content, which has taken away the control that had the focus.
  useEffect(() => focusTitle(titleRef.current), [title]);

  const dismiss = () => tryClosing(onClose);
  // A browser's Back, a link or a push changes the page, and the sheet would stay over the next one.
  const navigation = useContext(NavigationContext);
  const leaveWithPage = useEffectEvent(dismiss);
  useEffect(() => (isOpen ? navigation?.addListener('blur', () => leaveWithPage()) : undefined), [isOpen, navigation]);
  if (!isOpen) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={dismiss}
          style={[
            styles.sheet,
            isWide && styles.dialog,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
          ]}
        >
          <OnPlateContext value={false}>
            <View style={styles.header}>
              <Text ref={titleRef} variant="heading" headingLevel={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} color="secondary" label={t('common.close')} onPress={dismiss} />
            </View>
            <Scroller contentContainerStyle={styles.content}>
              <IsInSheetContext value>
                <CloseGuardsContext value={guards}>{children}</CloseGuardsContext>
              </IsInSheetContext>
            </Scroller>
          </OnPlateContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: widths.sheet,
    flexShrink: 1,
    borderTopLeftRadius: radius.plate,
    borderTopRightRadius: radius.plate,
    borderTopWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  dialog: { marginBottom: space.xl, borderRadius: radius.plate, borderWidth: size.hairline },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.page },
  title: { flex: 1, paddingVertical: space.s },
  content: { gap: space.l, padding: space.page, paddingTop: space.xs },
}));
