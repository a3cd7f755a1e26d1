import { StyleSheet, View } from 'react-native';
import { tooltipProps } from '../utils/pointer';
import { CountBadge } from './CountBadge';
import { Glyph } from './Glyph';
import { radius, space } from './theme';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {import('./theme').Icon} props.icon
 * @param {string} props.label The spoken name and the tooltip, which should mention the count if there is one.
 * @param {() => void} props.onPress
 * @param {import('./theme').ColorName} [props.color]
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
