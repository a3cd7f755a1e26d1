import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { BuildingFilterBar } from '../../../components/BuildingFilterBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { StatusBadge } from '../../../components/StatusBadge';
import { Table } from '../../../components/Table';
import { useGetCallBatchesInfiniteQuery } from '../../../redux/callBatches';
import { formatDate, formatMoney, formatShortDate } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';

/** @import { CallBatch } from '../../../../domain/schemas/callBatches' */

/** @param {CallBatch} batch */
const openBatch = ({ id }) => openPage('StaffCallBatch', { batchId: id });

/** @param {{ batch: CallBatch }} props */
function Progress({ batch: { paidCents, unpaidCents } }) {
  const { t } = useTranslation();
  if (unpaidCents > 0)
    return <StatusBadge tone="waiting" label={t('callBatches.unpaidAmount', { amount: formatMoney(unpaidCents) })} />;
  if (paidCents > 0) return <StatusBadge tone="success" label={t('callBatches.settled')} />;
  return <StatusBadge tone="neutral" label={t('callBatches.withdrawn')} />;
}

/** @param {import('../../../utils/navigation').PageProps<{ buildingId?: string }>} props */
export default function StaffCallBatchesPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const query = useGetCallBatchesInfiniteQuery({ buildingId });

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffCallBatches')}
      action={
        <>
          <Button variant="secondary" label={t('desk.terms.lotCall')} onPress={() => openPage('StaffCallForm')} />
          <Button
            icon={Plus}
            label={t('desk.terms.newCall')}
            onPress={() => openPage('StaffCallBatchForm', { buildingId })}
          />
        </>
      }
    >
      <Table
        query={query}
        header={<BuildingFilterBar buildingId={buildingId} />}
        empty={
          <EmptyState icon={ReceiptEuro} title={t('callBatches.emptyTitle')} message={t('callBatches.emptyMessage')} />
        }
        onPressRow={openBatch}
        columns={[
          { title: t('desk.terms.label'), flex: 2, render: (batch) => batch.label },
          { title: t('desk.terms.building'), flex: 2, render: (batch) => batch.buildingName },
          { title: t('desk.terms.dueDate'), render: (batch) => formatShortDate(batch.dueDate) },
          { title: t('desk.terms.total'), align: 'right', render: (batch) => formatMoney(batch.totalCents) },
          {
            title: t('desk.terms.followUp'),
            flex: 1.5,
            align: 'right',
            render: (batch) => <Progress batch={batch} />,
          },
        ]}
        renderNarrow={(batch) => (
          <Row
            title={batch.label}
            detail={`${batch.buildingName}\n${t('desk.terms.dueOn', { date: formatDate(batch.dueDate) })}`}
            value={formatMoney(batch.totalCents)}
            badge={<Progress batch={batch} />}
            onPress={() => openBatch(batch)}
          />
        )}
      />
    </Screen>
  );
}
