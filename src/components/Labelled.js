import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OWN_TEXT_SCALE } from '../utils/textScale';
import { Text } from './Text';
import { makeStyles, radius, size, space, typography } from './theme';

/**
 * @typedef {object} LabelProps
 * @property {string} label Shown above the control, and its spoken name.
 * @property {boolean} [isLabelHidden]
 * @property {boolean} [isOptional]
 * @property {string} [hint]
 * @property {string} [error]
 */

/**
 * The label, hint and error around a control.
 * @param {LabelProps & { counter?: string, children: import('react').ReactNode }} props
 */
export function Labelled({ label, isLabelHidden, isOptional, hint, error, counter, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.line}>
          <Text variant="label" style={styles.words}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="detail" color="secondary">
              {t('common.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      )}
      {!!(hint || counter) && (
        <View style={styles.line}>
          <Text variant="detail" color="secondary" style={styles.words}>
            {hint}
          </Text>
          {!!counter && (
            <Text variant="detail" color="secondary" style={styles.counter}>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  field: { gap: 6 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.m },
  words: { flexShrink: 1 },
  counter: { flexShrink: 0 },
}));

/** The box that text inputs, selectors and date inputs share. */
export const useControlStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.m,
    paddingVertical: space.m,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  disabled: { borderColor: colors.hairline },
  text: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize * OWN_TEXT_SCALE,
    color: colors.text,
  },
}));
