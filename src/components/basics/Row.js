import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { makeStyles, size, space, useIsCramped } from '#src/components/theme';
import { getTextScale } from '#src/utils/device/input/textScale';
import { Glyph } from './Glyph';
import { Text, WordGap } from './Text';
import { Touchable } from './Touchable';

/** @import { ReactNode } from 'react' */
/** @import { Icon } from '#src/components/theme' */

const LEAST_WORDS_WIDTH = 120;
const LARGE_TEXT = 1.5;

/**
 * One line of a list, ended by a hairline.
 * @param {object} props
 * @param {string} props.title
 * @param {string | null} [props.detail]
 * @param {string} [props.value] An amount or a count, on the right.
 * @param {ReactNode} [props.badge] A status, under the value.
 * @param {Icon} [props.icon]
 * @param {ReactNode} [props.leading] In place of the icon: a SmallPlate, say.
 * @param {Icon | null} [props.trailingIcon] What a tap does, when it is not to open a page.
 * @param {ReactNode} [props.actions] Buttons of their own, beside the part that `onPress` covers.
 * @param {ReactNode} [props.footer] A button of its own, on a line under the rest.
 * @param {() => void} [props.onPress]
 * @param {string} [props.spokenLabel] Replaces the row's text for screen readers.
 * @param {boolean} [props.disabled]
 * @param {ReactNode} [props.children] More text under the detail; nothing tappable.
 */
export function Row({
  title,
  detail,
  value,
  badge,
  icon,
  leading,
  trailingIcon = ChevronRight,
  actions,
  footer,
  onPress,
  spokenLabel,
  disabled,
  children,
}) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const line = [styles.content, isCramped && styles.wholeLine];
  const gap = !!spokenLabel && <WordGap />;
  const content = (
    <>
      {!isCramped && (leading ?? (icon && <Glyph icon={icon} color="action" />))}
      <View style={styles.body}>
        {isCramped && leading}
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * getTextScale() }]}>
          {gap}
          <Text variant="strong" color={disabled ? 'secondary' : undefined}>
            {title}
          </Text>
          {gap}
          {!!detail && (
            <Text variant="detail" color="secondary">
              {detail}
            </Text>
          )}
          {gap}
          {children}
        </View>
        {!!(value || badge) && (
          <View style={[styles.figures, getTextScale() >= LARGE_TEXT && styles.figuresInLine]}>
            {gap}
            {!!value && <Text variant="figure">{value}</Text>}
            {gap}
            {!!badge && <View>{badge}</View>}
          </View>
        )}
      </View>
      {onPress && trailingIcon && (
        <Glyph icon={trailingIcon} color={disabled || trailingIcon === ChevronRight ? 'fieldBorder' : 'action'} />
      )}
    </>
  );
  return (
    <View style={[styles.row, ((isCramped && !!actions) || !!footer) && styles.actionsUnder]}>
      {onPress ? (
        <Touchable aria-label={spokenLabel} disabled={disabled} onPress={onPress} style={line}>
          {content}
        </Touchable>
      ) : (
        <View style={line}>{content}</View>
      )}
      {actions}
      {!!footer && <View style={styles.wholeLine}>{footer}</View>}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  wholeLine: { flexBasis: '100%' },
  actionsUnder: { flexWrap: 'wrap', paddingBottom: space.m },
  // The figures drop under the words when large text leaves no room for both.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m, rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  figures: { maxWidth: '100%', alignItems: 'flex-end', gap: space.xs },
  figuresInLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
}));
