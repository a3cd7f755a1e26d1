import { Pressable } from 'react-native';
import { makeStyles, size } from '#src/components/theme';
import { pressOnSpace } from '#src/utils/device/input/keyboard';

/** @import { PressableProps, StyleProp, ViewStyle } from 'react-native' */

/**
 * The base of all that can be tapped: large enough for a thumb, and visibly pressed or hovered.
 * @param {Omit<PressableProps, 'style' | 'onPress'> & {
 *   onPress?: () => void, style?: StyleProp<ViewStyle>, feedback?: 'tint' | 'fade',
 * }} props
 */
export function Touchable({ role = 'button', feedback = 'tint', onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      {...(role !== 'button' && role !== 'link' && !props.disabled && pressOnSpace(onPress))}
      {...props}
      style={(/** @type {{ pressed: boolean, hovered?: boolean }} */ { pressed, hovered }) => [
        styles.target,
        style,
        (pressed || hovered) && styles[feedback],
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: size.target, minWidth: size.target },
  tint: { backgroundColor: colors.surface },
  fade: { opacity: 0.9 },
  pressed: { opacity: 0.75 },
}));
