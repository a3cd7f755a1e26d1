import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, useColors, useIsCramped } from '#src/components/theme';
import { Glyph } from './Glyph';
import { Text } from './Text';

const ICONS = { neutral: Info, info: Info, success: CircleCheck, waiting: TriangleAlert, danger: CircleAlert };

/**
 * A message in the flow of a page. A `danger` one is announced as soon as it appears.
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.title]
 * @param {import('#src/components/theme').Tone} [props.tone]
 * @param {import('#src/components/theme').Icon} [props.icon]
 * @param {import('react').ReactNode} [props.children] A compact button, typically.
 */
export function Banner({ message, title, tone = 'info', icon = ICONS[tone], children }) {
  const { ink, tint } = tones[tone];
  const isCramped = useIsCramped();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColors()[tint] }]}
    >
      {!isCramped && <Glyph icon={icon} color={ink} />}
      <View style={styles.body}>
        <View style={styles.words}>
          {!!title && (
            <Text variant="strong" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="detail">{message}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.m, padding: space.m, borderRadius: radius.control },
  body: { flex: 1, gap: space.s },
  words: { gap: space.xs },
});
