import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, space, useColors, useIsCramped } from '#src/components/theme';
import { Glyph } from './Glyph';
import { OnPlateContext, Text } from './Text';
import { Touchable } from './Touchable';

/** @import { ColorName, Icon } from '#src/components/theme' */

/** @satisfies {Record<string, { fill: ColorName, border: ColorName, ink: ColorName }>} */
const LOOKS = {
  primary: { fill: 'action', border: 'action', ink: 'onAction' },
  secondary: { fill: 'clear', border: 'action', ink: 'action' },
  quiet: { fill: 'clear', border: 'clear', ink: 'action' },
  danger: { fill: 'danger', border: 'danger', ink: 'onAction' },
  quietDanger: { fill: 'clear', border: 'clear', ink: 'danger' },
  onPlate: { fill: 'onPlate', border: 'onPlate', ink: 'plate' },
  disabled: { fill: 'surface', border: 'hairline', ink: 'secondary' },
  quietDisabled: { fill: 'clear', border: 'clear', ink: 'fieldBorder' },
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {string} [props.spokenLabel] A fuller name for screen readers; it should contain the label.
 * @param {'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger'} [props.variant]
 * @param {Icon} [props.icon]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores further taps. Unlike `disabled`, it keeps the focus.
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.isCompact] Only as wide as its label, for rows and tables.
 */
export function Button({ label, onPress, spokenLabel, variant = 'primary', icon, isBusy, disabled, isCompact }) {
  const colors = useColors();
  const isOnPlate = useContext(OnPlateContext);
  const isCramped = useIsCramped();
  const usual = LOOKS[isOnPlate ? 'onPlate' : variant];
  const look = disabled ? LOOKS[usual.border === 'clear' ? 'quietDisabled' : 'disabled'] : usual;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      feedback={look.fill === 'clear' ? 'tint' : 'fade'}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCramped && styles.cramped,
        { backgroundColor: colors[look.fill], borderColor: colors[look.border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[look.ink]} />}
      {!isBusy && !isCramped && icon && (
        <Glyph icon={icon} color={look.ink} size={isCompact ? size.smallIcon : size.icon} />
      )}
      <Text variant={isCompact ? 'label' : 'strong'} color={look.ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.page,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  compact: { minHeight: size.target, alignSelf: 'flex-start', paddingHorizontal: space.m },
  cramped: { paddingHorizontal: space.s },
  label: { flexShrink: 1 },
});
