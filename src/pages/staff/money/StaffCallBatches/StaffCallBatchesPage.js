import Plus from 'lucide-react-native/icons/plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Group } from '#src/components/basics/Group';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { BuildingFilterBar } from '#src/components/buildings/BuildingFilterBar';
import { Table } from '#src/components/lists/Table';
import { Screen } from '#src/components/page/Screen';
import { useGetCallBatchesInfiniteQuery } from '#src/redux/money/callBatches';
import { formatDate, formatMoney, formatShortDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';

/** @import { CallBatch } from '#domain/schemas/money/callBatches' */

const RELATED_PAGES = /** @type {const} */ (['StaffBudgets', 'StaffAdjustment']);

/** An adjustment's credits count against its calls. @param {CallBatch} batch */
const netOf = ({ totalCents, creditCents }) => formatMoney(totalCents - creditCents);

/** @param {CallBatch} batch */
const openBatch = ({ id }) => openPage('StaffCallBatch', { batchId: id });

/** @param {{ batch: CallBatch }} props */
function Progress({ batch: { totalCents, paidCents, unpaidCents, coveredCents, cancelledAt, replacedById } }) {
  const { t } = useTranslation();
  if (cancelledAt) return <StatusBadge label={t(replacedById ? 'callBatches.corrected' : 'callBatches.withdrawn')} />;
  if (unpaidCents > 0)
    return (
      <StatusBadge
        tone="waiting"
        label={t('callBatches.unpaidAmount', { amount: formatMoney(unpaidCents - coveredCents) })}
      />
    );
  if (paidCents === totalCents) return <StatusBadge tone="success" label={t('callBatches.settled')} />;
  if (paidCents > 0)
    return <StatusBadge tone="neutral" label={t('callBatches.withdrawnBut', { amount: formatMoney(paidCents) })} />;
  return <StatusBadge tone="neutral" label={t('callBatches.withdrawn')} />;
}

/** @param {import('#src/utils/navigation').PageProps<'StaffCallBatches'>} props */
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
          <Button variant="secondary" label={t('staff.terms.lotCall')} onPress={() => openPage('StaffCallForm')} />
          <Button
            icon={Plus}
            label={t('staff.terms.newCall')}
            onPress={() => openPage('StaffCallBatchForm', { buildingId })}
          />
        </>
      }
    >
      <Table
        query={query}
        header={
          <>
            <BuildingFilterBar addedBy="issueCallBatch" buildingId={buildingId} />
            <Group isInline gap="s">
              {RELATED_PAGES.map((page) => (
                <Button
                  key={page}
                  isCompact
                  variant="secondary"
                  label={t(`menu.${page}`)}
                  onPress={() => openPage(page, { buildingId })}
                />
              ))}
            </Group>
          </>
        }
        empty={
          <EmptyState icon={ReceiptEuro} title={t('callBatches.emptyTitle')} message={t('callBatches.emptyMessage')} />
        }
        onPressRow={openBatch}
        columns={[
          { title: t('staff.terms.label'), flex: 2, render: (batch) => batch.label },
          { title: t('staff.terms.building'), flex: 2, render: (batch) => batch.buildingName },
          { title: t('staff.terms.dueDate'), render: (batch) => formatShortDate(batch.dueDate) },
          { title: t('staff.terms.total'), align: 'right', render: netOf },
          {
            title: t('staff.terms.followUp'),
            flex: 1.5,
            align: 'right',
            render: (batch) => <Progress batch={batch} />,
          },
        ]}
        renderNarrow={(batch) => (
          <Row
            title={batch.label}
            detail={`${batch.buildingName}\n${t('staff.terms.dueOn', { date: formatDate(batch.dueDate) })}`}
            value={netOf(batch)}
            badge={<Progress batch={batch} />}
            onPress={() => openBatch(batch)}
          />
        )}
      />
    </Screen>
  );
}
