import { View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { makeStyles, radius, size, space } from '#src/components/theme';
import { chooseWithArrows, tabStop } from '#src/utils/device/input/keyboard';
import { Labelled } from './Labelled';

/**
 * One of a few options, all in view: side by side for filters, or one under another when they come with a detail.
 * @template {string} Value
 * @param {import('./Labelled').LabelProps & {
 *   options: { value: Value, label: string, detail?: string }[], value: Value | null | undefined,
 *   onChange: (value: Value) => void, disabled?: boolean, isFinal?: boolean,
 * }} props `isFinal` is for a choice that closes its sheet: the arrow keys then move without choosing.
 */
export function Choice({ options, value, onChange, disabled, isFinal, ...labels }) {
  const styles = useStyles();
  const isStacked = options.some((option) => option.detail);
  const stop = options.find((option) => option.value === value) ?? options[0];
  return (
    <Labelled {...labels}>
      <View
        role="radiogroup"
        aria-label={labels.label}
        {...chooseWithArrows({ onlyMoves: isFinal })}
        style={[styles.options, !isStacked && styles.inline]}
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isChosen}
              accessibilityHint={option.detail}
              disabled={disabled}
              {...tabStop(option === stop)}
              feedback={isChosen ? 'fade' : 'tint'}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                isStacked ? styles.stacked : styles.chip,
                isChosen && (isStacked ? styles.chosen : styles.chosenChip),
              ]}
            >
              {isStacked && <View style={[styles.dot, isChosen && styles.chosenDot]} />}
              <View style={styles.words}>
                <Text variant={isStacked ? 'strong' : 'label'} color={isChosen && !isStacked ? 'onAction' : 'text'}>
                  {option.label}
                </Text>
                {!!option.detail && (
                  <Text variant="detail" color="secondary">
                    {option.detail}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles((colors) => ({
  options: { gap: space.s },
  inline: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
  },
  chip: { maxWidth: '100%', justifyContent: 'center', paddingHorizontal: space.l, paddingVertical: space.s },
  stacked: { padding: space.m },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionTint },
  chosenChip: { borderColor: colors.action, backgroundColor: colors.action },
  dot: {
    width: size.icon,
    height: size.icon,
    borderRadius: size.icon,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  chosenDot: { borderWidth: 7, borderColor: colors.action },
  words: { flexShrink: 1 },
}));
