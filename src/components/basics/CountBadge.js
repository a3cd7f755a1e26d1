import { View } from 'react-native';
import { makeStyles, radius, space } from '#src/components/theme';
import { Text } from './Text';

export const MAX_COUNT = 99;

export const shortCount = (/** @type {number} */ count) => (count > MAX_COUNT ? `${MAX_COUNT}+` : String(count));

/**
 * Hidden from screen readers: the control that carries it says the count in its name.
 * @param {{ count: number }} props
 */
export function CountBadge({ count }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" color="onAction" align="center" maxFontSizeMultiplier={1.2}>
        {shortCount(count)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: { minWidth: 18, paddingHorizontal: space.xs, borderRadius: radius.badge, backgroundColor: colors.danger },
}));
