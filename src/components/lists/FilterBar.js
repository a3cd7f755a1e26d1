import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { forText, size, space } from '#src/components/theme';

/**
 * A list's filters: side by side where there is room, and otherwise one under another.
 * @param {{ children: import('react').ReactNode }} props
 */
export function FilterBar({ children }) {
  return (
    <View style={styles.bar}>
      {Children.map(children, (filter) => filter && <View style={styles.filter}>{filter}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.m },
  filter: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: forText(280),
    maxWidth: forText(420),
    minHeight: size.control,
    justifyContent: 'center',
  },
});
