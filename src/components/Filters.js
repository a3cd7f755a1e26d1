import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from './Group';
import { size } from './theme';

/** A list's filters: side by side as far as the width allows. @param {{ children: import('react').ReactNode }} props */
export const Filters = ({ children }) => (
  <Group isInline style={styles.line}>
    {Children.map(children, (child) => child && <View style={styles.filter}>{child}</View>)}
  </Group>
);

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  filter: { flexGrow: 1, flexShrink: 1, flexBasis: 240, minHeight: size.control, justifyContent: 'center' },
});
