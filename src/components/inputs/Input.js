import { StyleSheet, TextInput, View } from 'react-native';
import { Glyph } from '#src/components/basics/Glyph';
import { Text } from '#src/components/basics/Text';
import { size, space, useColors } from '#src/components/theme';
import { formatNumber } from '#src/utils/format';
import { Labelled, useControlStyles } from './Labelled';

/** @import { TextInputProps } from 'react-native' */

/** @satisfies {Record<string, TextInputProps>} */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  // The number pads have no minus sign, which a basement floor needs.
  signedInteger: { keyboardType: 'numbers-and-punctuation' },
  decimal: { inputMode: 'decimal' },
  search: { inputMode: 'search', autoCapitalize: 'none', autoCorrect: false },
};

/**
 * @typedef {import('./Labelled').LabelProps & TextInputProps & import('react').RefAttributes<TextInput> & {
 *   kind?: keyof typeof KINDS, icon?: import('#src/components/theme').Icon, suffix?: string, limit?: number,
 * }} InputProps `kind` picks the keypad. `limit` shows a counter, and never cuts what was typed or pasted.
 */

/** @param {InputProps} props */
export function Input({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  kind = 'text',
  icon,
  suffix,
  limit,
  style,
  ...props
}) {
  const colors = useColors();
  const control = useControlStyles();
  const counter = limit ? [props.value?.length ?? 0, limit].map(formatNumber).join(' / ') : undefined;
  return (
    <Labelled {...{ label, isLabelHidden, isOptional, hint, error, counter }}>
      <View style={styles.frame}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.secondary}
          {...KINDS[kind]}
          {...props}
          style={[
            control.box,
            control.text,
            props.multiline && styles.multiline,
            icon && styles.afterIcon,
            !!suffix && styles.beforeSuffix,
            props.readOnly && control.disabled,
            !!error && control.invalid,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Glyph icon={icon} color="secondary" />
          </View>
        )}
        {!!suffix && (
          <Text aria-hidden color="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  // `fieldSizing` has a browser's box grow with its text, as a phone's does.
  multiline: { minHeight: 132, maxHeight: 440, textAlignVertical: 'top', ...{ fieldSizing: 'content' } },
  afterIcon: { paddingLeft: size.target },
  beforeSuffix: { paddingRight: size.control },
  icon: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  suffix: { position: 'absolute', right: space.l, pointerEvents: 'none' },
});
