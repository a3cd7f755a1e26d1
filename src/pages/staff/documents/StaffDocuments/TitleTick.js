import { StyleSheet, View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { describeFile } from '#src/components/documents/DocumentRow';
import { describeExpiry, isExpiryNear } from '#src/components/filing/words';
import { TickBox } from '#src/components/inputs/Toggle';
import { space } from '#src/components/theme';

/**
 * A document's title in the table, which ticks its row.
 * @param {{ document: import('#domain/schemas/documents').Document, value: boolean, onChange: (value: boolean) => void }} props
 */
export function TitleTick({ document, value, onChange }) {
  const { title, expiresOn } = document;
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <TickBox value={value} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="detail" color={isExpiryNear(expiresOn) ? 'waiting' : 'secondary'}>
          {expiresOn ? describeExpiry(expiresOn) : describeFile(document)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flexShrink: 1 },
});
