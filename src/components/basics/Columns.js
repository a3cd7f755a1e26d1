import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { forText, space } from '#src/components/theme';

/**
 * Sets its children side by side where there is room, and one under another where there is not.
 * @param {{ children: import('react').ReactNode }} props
 */
export function Columns({ children }) {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxl, rowGap: space.xl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: forText(340), gap: space.xl },
});
