import truncate from 'lodash/truncate';
import Download from 'lucide-react-native/icons/download';
import List from 'lucide-react-native/icons/list';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { Fact } from '#src/components/basics/Fact';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { AdjustmentPlate } from '#src/components/batches/AdjustmentPlate';
import { useOpenFile } from '#src/components/files/useOpenFile';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetCallBatchQuery } from '#src/redux/money/callBatches';
import { useIsOnline } from '#src/redux/offline/connection';
import { formatDate, formatMoney } from '#src/utils/format';
import { formatBatchLine } from '#src/utils/formatBatchLine';
import { openPage } from '#src/utils/navigation';
import { BatchActions } from './BatchActions';
import { BatchLinks } from './BatchLinks';

/** @typedef {{ batch: import('#domain/schemas/callBatches').CallBatch }} BatchProps */

/** A phone refuses a file name of over 255 bytes. */
const MAX_FILE_SUBJECT_LENGTH = 100;
const NOTICES = [
  { name: 'noticesByPost', icon: Mail, byPost: true },
  { name: 'allNotices', icon: Printer, byPost: false },
];

/** @param {BatchProps} props */
function Notices({ batch }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { openFile } = useOpenFile();
  const subject = truncate(`${batch.buildingName} – ${batch.label}`, { length: MAX_FILE_SUBJECT_LENGTH });
  return (
    <Section title={t('callBatches.notices')}>
      {NOTICES.map(({ name, icon, byPost }) => (
        <Row
          key={name}
          icon={icon}
          title={t(`callBatches.${name}`)}
          detail={t(`callBatches.${name}Detail`)}
          trailingIcon={Download}
          disabled={!isOnline}
          onPress={() =>
            openFile({
              path: `/call-batches/${batch.id}/notices?byPost=${byPost}`,
              fileName: `${subject} – ${t(`callBatches.${name}`)}.pdf`,
            })
          }
        />
      ))}
    </Section>
  );
}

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
        <Fact label={t('callBatches.unpaid')} value={formatMoney(batch.unpaidCents)} />
        {withdrawnCents > 0 && <Fact label={t('callBatches.withdrawn')} value={formatMoney(withdrawnCents)} />}
        <Row
          icon={List}
          title={t('callBatches.seeCalls')}
          detail={t('callBatches.seeCallsDetail')}
          onPress={() => openPage('StaffCalls', { batchId: batch.id })}
        />
      </Section>
      {withdrawnCents < batch.totalCents && <Notices batch={batch} />}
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
