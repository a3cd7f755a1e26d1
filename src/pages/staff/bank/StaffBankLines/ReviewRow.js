import EyeOff from 'lucide-react-native/icons/eye-off';
import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '#src/components/basics/IconButton';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { TickBox } from '#src/components/inputs/Toggle';
import { forText, makeStyles, radius, size, space } from '#src/components/theme';
import { ROW_PROPS } from '#src/utils/device/input/rowKeys';
import { formatMoney, formatShortDate } from '#src/utils/format';
import { describeAllocation, isChoosable, isOwnersMoney, summaryOf, wordingOf } from './lineLabels';

const ONE_LINE_FROM = forText(1024);

/**
 * @param {object} props
 * @param {import('./useReview').Line} props.line
 * @param {import('./useReview').Review} props.review
 * @param {(sheet: 'choose' | 'split') => void} props.onOpen
 */
export function ReviewRow({ line, review, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= ONE_LINE_FROM;
  const { allocation, isTicked, caution, kind } = line;
  const summary = summaryOf(line);
  const { title, detail } = describeAllocation(line, review);
  const canChoose = isChoosable(line);
  const refusal = review.refused.find(({ id }) => id === line.id);
  const warnings = [
    !line.isOwn && line.reason.doubt && t(`bank.doubts.${line.reason.doubt}`),
    caution && t(`bank.cautions.${caution}`, { text: wordingOf({ text: line.twinText }) }),
    refusal && t(`bank.refusals.${refusal.reason}`),
  ];
  const choose = () => onOpen(kind === 'cheques' && !allocation ? 'split' : 'choose');
  const amount = <Text variant="figure">{formatMoney(line.amountCents)}</Text>;
  const proposal = (
    <>
      <Text variant="label" color={canChoose ? 'action' : 'text'}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="detail" color="secondary">
          {detail}
        </Text>
      )}
      {warnings.map(
        (warning) =>
          !!warning && (
            <Text key={warning} variant="detail" color="waiting">
              {warning}
            </Text>
          ),
      )}
    </>
  );

  return (
    <View {...ROW_PROPS} style={[styles.row, isWide && styles.inLine]}>
      <View style={[styles.inLine, isWide && styles.movement]}>
        {allocation || canChoose ? (
          <Touchable
            role="checkbox"
            aria-label={summary}
            aria-checked={isTicked}
            onPress={() => (allocation ? review.tick(line, !isTicked) : choose())}
            style={styles.tick}
          >
            <TickBox value={isTicked} />
          </Touchable>
        ) : (
          <View style={styles.tick} />
        )}
        <View style={styles.wording}>
          <Text variant="detail">{wordingOf(line)}</Text>
          <View style={styles.figures}>
            <Text variant="detail" color="secondary">
              {formatShortDate(line.date)}
            </Text>
            {!isWide && amount}
          </View>
        </View>
        {isWide && amount}
      </View>
      <View style={[styles.inLine, isWide ? styles.target : styles.under]}>
        {canChoose ? (
          <Touchable accessibilityHint={summary} onPress={choose} style={styles.proposal}>
            {proposal}
          </Touchable>
        ) : (
          <View style={styles.proposal}>{proposal}</View>
        )}
        {isOwnersMoney(line) && (
          <IconButton icon={Split} label={t('bank.split.spoken', { summary })} onPress={() => onOpen('split')} />
        )}
        <IconButton
          icon={EyeOff}
          label={t('bank.aside.spoken', { summary })}
          disabled={!review.isOnline}
          onPress={() => review.setAside(line)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  inLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  movement: { flex: 1, paddingRight: space.m },
  target: { flex: 1 },
  under: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingLeft: size.target - space.xs },
  tick: { width: size.target, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  wording: { flex: 1, paddingVertical: space.xs, paddingRight: space.s },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  proposal: {
    flexGrow: 1,
    flexShrink: 1,
    // With large text, the buttons drop under it.
    flexBasis: forText(130),
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
}));
