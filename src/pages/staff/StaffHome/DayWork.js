import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Glyph } from '#src/components/basics/Glyph';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { forText, makeStyles, size, space } from '#src/components/theme';
import { formatNumber } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** The most pressing first. Each opens the list that it counts. */
const WORK = /** @type {const} */ ({
  stuckInstalments: () => openPage('StaffBudgets', { view: 'stuck' }),
  paymentFlags: () => openPage('StaffPayments'),
  unansweredThreads: () => openPage('StaffIncidents', { status: 'unanswered' }),
  bankLines: () => openPage('StaffBank'),
  debitRuns: () => openPage('StaffDebitQueue'),
  budgetsNear: () => openPage('StaffBudgets', { view: 'near' }),
  noticesToPost: () => openPage('StaffNotices'),
  lettersToPost: () => openPage('StaffChasePile'),
  buildingsInArrears: () => openPage('StaffArrears'),
  meetingsNear: () => openPage('StaffMeetings', { view: 'near' }),
  expiringPapers: () => openPage('StaffExpiringPapers'),
});

/** @param {{ counts: import('#domain/schemas/staffHome').StaffCounts }} props */
export function DayWork({ counts }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const waiting = /** @type {(keyof typeof WORK)[]} */ (Object.keys(WORK)).filter((name) => counts[name] > 0);
  return (
    <Section title={t('desk.work.title')}>
      {waiting.length === 0 && (
        <Text color="secondary" style={styles.nothing}>
          {t('desk.work.nothing')}
        </Text>
      )}
      {waiting.map((name) => {
        const count = counts[name];
        const label = t(`desk.work.${name}`, { count });
        const isStuck = name === 'stuckInstalments';
        return (
          <Touchable key={name} aria-label={`${formatNumber(count)} ${label}`} onPress={WORK[name]} style={styles.line}>
            <Text variant="figure" color={isStuck ? 'danger' : 'action'} align="right" style={styles.count}>
              {`${formatNumber(count)} `}
            </Text>
            <Text color={isStuck ? 'danger' : 'text'} style={styles.label}>
              {label}
            </Text>
            <Glyph icon={ChevronRight} color="fieldBorder" />
          </Touchable>
        );
      })}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
  count: { minWidth: forText(32) },
  label: { flex: 1 },
  nothing: { paddingVertical: space.m },
}));
