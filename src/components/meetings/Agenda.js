import { StyleSheet, View } from 'react-native';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { space } from '#src/components/theme';

const DASH = '- ';

/** @param {{ text: string }} props */
function SubPoint({ text }) {
  const hasDash = text.startsWith(DASH);
  return (
    <View style={styles.subPoint}>
      {hasDash && <Text color="secondary">–</Text>}
      <Text selectable style={styles.words}>
        {hasDash ? text.slice(DASH.length) : text}
      </Text>
    </View>
  );
}

/** @param {{ title: string, items: string[] }} props An item's lines after the first are its sub-points. */
export function Agenda({ title, items }) {
  return (
    <Section title={title}>
      <View role="list">
        {items
          .map((item) => item.split('\n'))
          .map(([head, ...subPoints], index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Text variant="strong" color="action" style={styles.number}>
                {index + 1}
              </Text>
              <View style={styles.words}>
                <Text selectable>{head}</Text>
                {subPoints.map((text, line) => (
                  <SubPoint key={line} text={text} />
                ))}
              </View>
            </View>
          ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: space.m, paddingTop: space.m },
  number: { minWidth: space.page, fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
  subPoint: { flexDirection: 'row', gap: space.s, paddingTop: space.xs },
});
