import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Glyph } from '#src/components/basics/Glyph';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { makeStyles, radius, size, space } from '#src/components/theme';

/** The box alone, for a control that lays out its own line. @param {{ value: boolean, disabled?: boolean }} props */
export function TickBox({ value, disabled }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, value && styles.on, disabled && styles.disabled]}>
      {value && <Glyph icon={Check} color="onAction" size={size.smallIcon} />}
    </View>
  );
}

/**
 * A yes or no on a line that is tappable from end to end: a switch for a setting, a tick box for a selection.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.detail]
 * @param {boolean} props.value
 * @param {(value: boolean) => void} props.onChange
 * @param {'switch' | 'checkbox'} [props.role]
 * @param {boolean} [props.disabled]
 */
export function Toggle({ label, detail, value, onChange, role = 'switch', disabled }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      {role === 'checkbox' && <TickBox value={value} disabled={disabled} />}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {!!detail && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
      </View>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  words: { flex: 1, gap: 2 },
  box: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    borderRadius: radius.badge,
  },
  track: { width: 50, padding: 3, borderWidth: 2, borderColor: colors.fieldBorder, borderRadius: space.l },
  on: { borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.fieldBorder },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAction },
  disabled: { opacity: 0.5 },
}));
