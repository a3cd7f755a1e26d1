import i18next from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '#src/components/basics/Figure';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { formatDate, formatLot, formatMoney, formatNumber, formatShareKey } from '#src/utils/format';
import { wordDebit } from './FigurePlate';
import { CallBadge } from './MoneyBadges';

/** @import { Call } from '#domain/schemas/money/calls' */

/** @param {Call} call */
export const formatLotOf = ({ lotNumber: number, lotType: type }) =>
  number && type ? formatLot({ number, type }) : i18next.t('payments.wholeAccount');

/** @param {Call} call */
export const formatDueOf = ({ debitOn, dueDate, amountCents }) =>
  debitOn
    ? wordDebit(i18next.t, 'detail', { date: debitOn, amountCents })
    : i18next.t('payments.dueOn', { date: formatDate(dueDate) });

/** The top of a call's sheet: how much, by when, for which lot. @param {{ call: Call }} props */
export function CallHeading({ call }) {
  const { t } = useTranslation();
  return (
    <View>
      <Group isInline>
        <Figure text={formatMoney(call.amountCents)} />
        <View>
          <CallBadge call={call} />
        </View>
      </Group>
      <Text variant="strong">
        {call.paidAt ? t('payments.paidOn', { date: formatDate(call.paidAt) }) : formatDueOf(call)}
      </Text>
      <Text variant="detail" color="secondary">{`${formatLotOf(call)} · ${call.buildingName}`}</Text>
    </View>
  );
}

/** How the amount was reached, and the notice that says so. @param {{ call: Call }} props */
export function CallBreakdown({ call }) {
  const { t } = useTranslation();
  return (
    <>
      {call.breakdown.length > 0 && (
        <Section title={t('payments.breakdown.title')}>
          {call.breakdown.map((line, index) => (
            <Row
              key={index}
              title={line.label || formatShareKey(line.key)}
              detail={t('payments.breakdown.share', {
                total: formatMoney(line.totalCents),
                shares: formatNumber(line.shares),
                totalShares: formatNumber(line.totalShares),
              })}
              value={formatMoney(line.amountCents)}
            />
          ))}
        </Section>
      )}
      {call.status !== 'cancelled' && (
        <DownloadButton
          icon={FileText}
          label={t('payments.downloadNotice')}
          path={`/calls/${call.id}/notice`}
          fileName={`${t('payments.noticeFile', { reference: call.reference })}.pdf`}
        />
      )}
    </>
  );
}
