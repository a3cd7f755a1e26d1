import { View } from 'react-native';
import { makeStyles, radius, space, useIsWide } from '#src/components/theme';
import { Text } from './Text';

/**
 * A few named values side by side, above a table.
 * @param {{ facts: { label: string, value: string }[] }} props
 */
export function FactBand({ facts }) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={[styles.band, isWide && styles.wideBand]}>
      {facts.map(({ label, value }) => (
        <View key={label} style={[styles.fact, !isWide && styles.half]}>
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
    columnGap: space.l,
    rowGap: space.m,
    padding: space.l,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  wideBand: { columnGap: space.xxl },
  fact: { flexShrink: 1 },
  // On a phone, short facts line up in two columns.
  half: { minWidth: '47%' },
}));
