import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { makeStyles, radius, size, space, typography, useIsCramped } from '#src/components/theme';
import { OWN_TEXT_SCALE } from '#src/utils/device/input/textScale';

/**
 * @typedef {object} LabelProps
 * @property {string} label Shown above the control, and its spoken name.
 * @property {boolean} [isLabelHidden]
 * @property {boolean} [isOptional]
 * @property {string} [hint]
 * @property {string} [error]
 */

/** The fields of the enclosing form. */
export const FieldsContext = createContext(
  /** @type {Set<import('#src/utils/device/input/formKeys').Field> | null} */ (null),
);

/**
 * The label, hint and error around a control.
 * @param {LabelProps & { counter?: string, children: import('react').ReactNode }} props
 */
export function Labelled({ label, isLabelHidden, isOptional, hint, error, counter, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const line = [styles.line, useIsCramped() && styles.wrapped];
  const fields = useContext(FieldsContext);
  const view = useRef(null);
  const errorText = useRef(null);
  useEffect(() => {
    const field = { view, errorText };
    fields?.add(field);
    return () => void fields?.delete(field);
  }, [fields]);

  return (
    <View ref={view} style={styles.field}>
      {!isLabelHidden && (
        <View style={line}>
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
        <Text ref={errorText} role="alert" aria-live="polite" variant="label" color="danger">
          {error}
        </Text>
      )}
      {!!(hint || counter) && (
        <View style={line}>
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
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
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
