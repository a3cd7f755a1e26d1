import { View } from 'react-native';
import { space } from '#src/components/theme';

/**
 * Spaces its children evenly: down the page, or along a line that wraps when it runs out of room.
 * @param {import('react-native').ViewProps & { gap?: keyof typeof space, isInline?: boolean }} props
 */
export function Group({ gap = 'm', isInline, style, ...props }) {
  return (
    <View
      {...props}
      style={[{ gap: space[gap] }, isInline && { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }, style]}
    />
  );
}
