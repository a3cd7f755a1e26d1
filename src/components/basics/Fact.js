import { View } from 'react-native';
import { makeStyles, size, space } from '#src/components/theme';
import { Text } from './Text';

/**
 * A named value on one line, which wraps onto two when either is long.
 * @param {{ label: string, value: string, action?: import('react').ReactNode }} props
 */
export function Fact({ label, value, action }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <View style={styles.words}>
        <Text color="secondary" style={styles.text}>
          {label}
        </Text>
        <Text variant="strong" selectable style={styles.text}>
          {value}
        </Text>
      </View>
      {action}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.l,
    paddingVertical: space.m,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
}));
