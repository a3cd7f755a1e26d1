import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

/**
 * A few named values side by side, above a table.
 * @param {{ facts: { label: string, value: string }[] }} props
 */
export function FactBand({ facts }) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      {facts.map(({ label, value }) => (
        <View key={label} style={styles.fact}>
          <Text variant="detail" color="secondary">
            {label}
          </Text>
          <Text variant="strong" selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xxl,
    rowGap: space.m,
    padding: space.l,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  fact: { flexShrink: 1 },
}));
