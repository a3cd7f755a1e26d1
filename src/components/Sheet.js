import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { OnPlateContext, Text } from './Text';
import { makeStyles, radius, size, space, useIsWide, widths } from './theme';

/**
 * A bottom sheet on a phone and a dialog at a desk. Focus stays inside it; Escape, Back or a tap outside closes it.
 * @param {{ isOpen: boolean, title: string, onClose: () => void, children: import('react').ReactNode }} props
 */
export function Sheet({ isOpen, title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  if (!isOpen) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centred]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isWide && styles.dialog,
            { marginTop: insets.top + space.xl, paddingBottom: insets.bottom },
          ]}
        >
          <OnPlateContext value={false}>
            <View style={styles.header}>
              <Text variant="heading" headingLevel={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} color="secondary" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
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
