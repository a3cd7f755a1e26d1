import { View } from 'react-native';
import { makeStyles, radius, size, space } from '#src/components/theme';
import { Figure } from './Figure';
import { OnPlateContext, Text } from './Text';

/**
 * The enamel street plate: one a page, holding what the page is about. Text and buttons inside turn white.
 * @param {object} props
 * @param {string} [props.overline]
 * @param {string} [props.title]
 * @param {string} [props.amount] A figure, set larger than a title.
 * @param {string} [props.detail]
 * @param {boolean} [props.isEmergency]
 * @param {import('react').ReactNode} [props.children]
 */
export function Plate({ overline, title, amount, detail, isEmergency, children }) {
  const styles = useStyles();
  return (
    <OnPlateContext value>
      <View style={[styles.plate, isEmergency && styles.emergency]}>
        <View style={styles.line}>
          <View style={styles.lettering}>
            {!!overline && (
              <Text variant="overline" align="center">
                {overline}
              </Text>
            )}
            {!!amount && <Figure text={amount} align="center" />}
            {!!title && (
              <Text variant="title" align="center">
                {title}
              </Text>
            )}
            {!!detail && <Text align="center">{detail}</Text>}
          </View>
          {children}
        </View>
      </View>
    </OnPlateContext>
  );
}

/**
 * A house-number plate, for a lot number or a day in a list.
 * @param {{ text: string, caption?: string, isMuted?: boolean }} props
 */
export function SmallPlate({ text, caption, isMuted }) {
  const styles = useStyles();
  const color = isMuted ? 'secondary' : 'onPlate';
  return (
    <View style={[styles.smallPlate, isMuted && styles.muted]}>
      <View style={[styles.smallLine, isMuted && styles.mutedLine]}>
        <Text variant="figure" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
        {!!caption && (
          <Text variant="caption" color={color} maxFontSizeMultiplier={1.5} style={styles.smallCaption}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

/**
 * The firm's name, at the head of the sidebar.
 * @param {{ name: string, caption: string }} props
 */
export function FirmPlate({ name, caption }) {
  const styles = useStyles();
  return (
    <View style={styles.firmPlate}>
      <View style={[styles.smallLine, styles.firmLine]}>
        <Text variant="overline" color="onPlate" align="center">
          {caption}
        </Text>
        <Text variant="heading" color="onPlate" align="center">
          {name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  plate: { padding: 6, borderRadius: radius.plate, backgroundColor: colors.plate },
  emergency: { backgroundColor: colors.emergencyPlate },
  line: {
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.page,
    borderWidth: 1.5,
    borderColor: colors.onPlate,
    borderRadius: radius.control,
  },
  lettering: { gap: space.xs },
  smallPlate: {
    minWidth: size.control,
    maxWidth: 112,
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.plate,
  },
  smallLine: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.onPlate,
    borderRadius: radius.badge,
  },
  firmPlate: { padding: space.xs, borderRadius: radius.control, backgroundColor: colors.plate },
  firmLine: { padding: space.s },
  smallCaption: { marginTop: -space.xs, marginBottom: 2 },
  muted: { backgroundColor: colors.surface },
  mutedLine: { borderColor: colors.fieldBorder },
}));
