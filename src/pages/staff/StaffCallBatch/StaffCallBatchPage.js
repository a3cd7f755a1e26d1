import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../../components/Fact';
import { Plate } from '../../../components/Plate';
import { QueryState } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { useOpenFile } from '../../../components/useOpenFile';
import { useGetCallBatchQuery } from '../../../redux/callBatches';
import { formatDate, formatMoney } from '../../../utils/format';
import { formatBatchLine } from '../../../utils/formatBatchLine';
import { openPage } from '../../../utils/navigation';

/** @param {{ batch: import('../../../../domain/schemas/callBatches').CallBatch }} props */
function BatchDetails({ batch }) {
  const { t } = useTranslation();
  const { openFile, isOpening } = useOpenFile();
  const withdrawnCents = batch.totalCents - batch.paidCents - batch.unpaidCents;
  const print = (/** @type {boolean} */ byPost) => ({
    trailingIcon: Download,
    disabled: isOpening,
    onPress: () =>
      openFile({ path: `/call-batches/${batch.id}/notices?byPost=${byPost}`, fileName: `${batch.label}.pdf` }),
  });

  return (
    <>
      <Plate
        overline={batch.buildingName}
        amount={formatMoney(batch.totalCents)}
        detail={t('callBatches.summary', { count: batch.callCount, date: formatDate(batch.dueDate) })}
      />
      <Section title={t('desk.terms.followUp')}>
        <Fact label={t('callBatches.paid')} value={formatMoney(batch.paidCents)} />
        <Fact label={t('callBatches.unpaid')} value={formatMoney(batch.unpaidCents)} />
        {withdrawnCents > 0 && <Fact label={t('callBatches.withdrawn')} value={formatMoney(withdrawnCents)} />}
        <Row
          icon={List}
          title={t('callBatches.seeCalls')}
          detail={t('callBatches.seeCallsDetail')}
          onPress={() => openPage('StaffCalls', { batchId: batch.id })}
        />
      </Section>
      <Section title={t('callBatches.notices')}>
        <Row
          icon={Mail}
          title={t('callBatches.noticesByPost')}
          detail={t('callBatches.noticesByPostDetail')}
          {...print(true)}
        />
        <Row
          icon={Printer}
          title={t('callBatches.allNotices')}
          detail={t('callBatches.allNoticesDetail')}
          {...print(false)}
        />
      </Section>
      <Section title={t('callBatches.lines')}>
        {batch.lines.map((line, index) => (
          <Fact key={index} label={formatBatchLine(line)} value={formatMoney(line.amountCents)} />
        ))}
        <Fact label={t('callBatches.issuedOn')} value={formatDate(batch.createdAt)} />
        {!!batch.createdByName && <Fact label={t('callBatches.issuedBy')} value={batch.createdByName} />}
      </Section>
    </>
  );
}

/** @param {import('../../../utils/navigation').PageProps<{ batchId: string }>} props */
export default function StaffCallBatchPage({ route }) {
  const { t } = useTranslation();
  const query = useGetCallBatchQuery(route.params.batchId);
  return (
    <Screen title={query.currentData?.label ?? t('desk.terms.call')} onRefresh={query.refetch}>
      <QueryState query={query}>{(batch) => <BatchDetails batch={batch} />}</QueryState>
    </Screen>
  );
}
