import { StyleSheet, View } from 'react-native';
import { radius, space } from '#src/components/theme';
import { tooltipProps } from '#src/utils/device/input/pointer';
import { CountBadge } from './CountBadge';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {import('#src/components/theme').Icon} props.icon
 * @param {string} props.label The spoken name and the tooltip, which should mention the count if there is one.
 * @param {() => void} props.onPress
 * @param {import('#src/components/theme').ColorName} [props.color]
 * @param {number} [props.count]
 * @param {boolean} [props.disabled]
 */
export function IconButton({ icon, label, onPress, color = 'action', count = 0, disabled }) {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button} {...tooltipProps(label)}>
      <Glyph icon={icon} color={disabled ? 'fieldBorder' : color} size={space.xl} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  count: { position: 'absolute', top: 2, right: 0 },
});
