import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { Touchable } from './Touchable';

const MAX_COUNT = 99;

/**
 * @param {object} props
 * @param {import('./theme').Icon} props.icon
 * @param {string} props.label The spoken name, which should mention the count if there is one.
 * @param {() => void} props.onPress
 * @param {import('./theme').ColorName} [props.color]
 * @param {number} [props.count]
 * @param {boolean} [props.disabled]
 */
export function IconButton({ icon, label, onPress, color = 'action', count = 0, disabled }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Glyph icon={icon} color={disabled ? 'fieldBorder' : color} size={space.xl} />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="caption" color="onAction" align="center" maxFontSizeMultiplier={1.2}>
            {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  count: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.danger,
  },
}));
