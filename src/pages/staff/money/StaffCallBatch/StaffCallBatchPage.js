import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { Fact } from '#src/components/basics/Fact';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { AdjustmentPlate } from '#src/components/batches/AdjustmentPlate';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetCallBatchQuery } from '#src/redux/money/callBatches';
import { formatDate, formatMoney } from '#src/utils/format';
import { formatBatchLine } from '#src/utils/formatBatchLine';
import { openPage } from '#src/utils/navigation';
import { BatchActions } from './BatchActions';
import { BatchLinks } from './BatchLinks';
import { BatchNotices } from './BatchNotices';

/** @typedef {{ batch: import('#domain/schemas/money/callBatches').CallBatch }} BatchProps */

/** @param {BatchProps} props */
function BatchDetails({ batch }) {
  const { t } = useTranslation();
  const withdrawnCents = batch.totalCents - batch.paidCents - batch.unpaidCents;

  return (
    <>
      {batch.approvedOn ? (
        <AdjustmentPlate overline={batch.buildingName} adjustment={{ ...batch, approvedOn: batch.approvedOn }} />
      ) : (
        <Plate
          overline={batch.buildingName}
          amount={formatMoney(batch.totalCents)}
          detail={t('callBatches.summary', { count: batch.callCount, date: formatDate(batch.dueDate) })}
        />
      )}
      <BatchLinks batch={batch} />
      <Section title={t('staff.terms.followUp')}>
        <Fact label={t('callBatches.paid')} value={formatMoney(batch.paidCents)} />
        {batch.coveredCents > 0 && <Fact label={t('callBatches.covered')} value={formatMoney(batch.coveredCents)} />}
        <Fact label={t('callBatches.unpaid')} value={formatMoney(batch.unpaidCents - batch.coveredCents)} />
        {withdrawnCents > 0 && <Fact label={t('callBatches.withdrawn')} value={formatMoney(withdrawnCents)} />}
        <Row
          icon={List}
          title={t('callBatches.seeCalls')}
          detail={t('callBatches.seeCallsDetail')}
          onPress={() => openPage('StaffCalls', { batchId: batch.id })}
        />
      </Section>
      <BatchNotices batch={batch} />
      <Section title={t('callBatches.splitLines')}>
        {batch.lines.map((line, index) => (
          <Fact key={index} label={formatBatchLine(line)} value={formatMoney(line.amountCents)} />
        ))}
      </Section>
      <Text variant="detail" color="secondary">
        {t(batch.createdByName ? 'callBatches.issuedOnBy' : 'callBatches.issuedOn', {
          date: formatDate(batch.createdAt),
          name: batch.createdByName,
        })}
      </Text>
      <BatchActions batch={batch} />
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffCallBatch'>} props */
export default function StaffCallBatchPage({ route }) {
  const { t } = useTranslation();
  const query = useGetCallBatchQuery(route.params.batchId);
  return (
    <Screen title={query.currentData?.label ?? t('staff.terms.call')} onRefresh={query.refetch}>
      <QueryState query={query}>{(batch) => <BatchDetails batch={batch} />}</QueryState>
    </Screen>
  );
}
