import { StyleSheet, View } from 'react-native';
import { radius, space, tones, useColors } from '#src/components/theme';
import { Text } from './Text';

/** @param {{ label: string, tone?: import('#src/components/theme').Tone }} props */
export function StatusBadge({ label, tone = 'neutral' }) {
  const { ink, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[tint] }]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
