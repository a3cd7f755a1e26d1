import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { IconButton } from '#src/components/basics/IconButton';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { StatusBadge } from '#src/components/basics/StatusBadge';
import { ownerOf } from '#src/components/buildings/LotRow';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { openOwner } from '#src/components/owners/ownerLabels';
import { useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { ReverseRefundSheet } from '#src/components/till/ReverseRefundSheet';
import { movementOf } from '#src/components/till/tillLabels';
import { useGetPeriodTotalsQuery } from '#src/redux/money/payments';
import { useGetJournalInfiniteQuery } from '#src/redux/money/till';
import { formatDate, formatMoney, formatShortDate } from '#src/utils/format';
import { openPage } from '#src/utils/navigation';
import { Flags } from './Flags';
import { PeriodFilter, periodOf } from './PeriodFilter';

/** @import { Movement, Period } from '#domain/schemas/money/payments' */

/** @param {{ period: Period }} props */
function TotalsPlate({ period }) {
  const { t } = useTranslation();
  const query = useGetPeriodTotalsQuery(period);
  useRefreshOnReturn(query);
  if (!query.currentData) return null;
  const { receivedCents, ...less } = query.currentData;
  const deductions = Object.entries(less).filter(([, cents]) => cents !== 0);
  const parts = [['receivedCents', receivedCents], ...deductions].map(([name, cents]) =>
    t(`till.journal.${name}`, { amount: formatMoney(Number(cents)) }),
  );
  return (
    <Plate
      overline={t('moneyIn.period.total', { from: formatShortDate(period.from), to: formatShortDate(period.to) })}
      amount={formatMoney(receivedCents - less.reversedCents - less.refundedCents)}
      detail={deductions.length > 0 ? parts.join(' · ') : undefined}
    />
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffPayments'>} props */
export default function StaffPaymentsPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const [{ from, to }, setDates] = useState(() => periodOf('thisMonth'));
  const period = { from, to, buildingId };
  const query = useGetJournalInfiniteQuery(period);
  const [refund, setRefund] = useState(/** @type {Movement | null} */ (null));
  /** @param {Movement} movement */
  function open(movement) {
    const { paymentId, kind, isReversed, ownerAccountId } = movement;
    if (paymentId) openPage('Receipt', { paymentId });
    else if (kind === 'refund' && !isReversed) setRefund(movement);
    else openOwner(ownerAccountId);
  }
  const ownerButtonOf = (/** @type {Movement} */ row) => (
    <IconButton
      icon={UserRound}
      label={t('desk.ownerOf', { name: ownerOf(row) })}
      onPress={() => openOwner(row.ownerAccountId)}
    />
  );
  const placeOf = (/** @type {Movement} */ { buildingName, ownerCode }) =>
    [buildingName, ownerCode].filter(Boolean).join(' · ');
  const badgeOf = (/** @type {Movement} */ { isReversed }) =>
    isReversed ? <StatusBadge tone="neutral" label={t('till.journal.reversed')} /> : null;

  return (
    <Screen
      isFullWidth
      scrolls={false}
      title={t('menu.StaffPayments')}
      action={
        <DownloadButton
          variant="primary"
          label={t('moneyIn.export')}
          path={`/staff/payments/export?${new URLSearchParams({ from, to, ...(buildingId && { buildingId }) })}`}
          fileName={`${t('moneyIn.period.file', { from, to })}.csv`}
        />
      }
    >
      <Table
        query={query}
        header={
          <>
            {query.data && <Flags />}
            <PeriodFilter period={period} onChange={setDates} />
            <TotalsPlate period={period} />
          </>
        }
        columns={[
          {
            title: t('staff.terms.owner'),
            flex: 3,
            render: (row) => <TwoLines isName text={ownerOf(row)} detail={placeOf(row)} />,
          },
          {
            title: t('till.journal.movement'),
            flex: 3,
            render: (row) => <TwoLines text={movementOf(row)} detail={row.by ?? undefined} />,
          },
          { title: t('till.journal.date'), flex: 1.3, render: ({ date }) => formatShortDate(date) },
          {
            title: t('staff.terms.amount'),
            flex: 1.5,
            align: 'right',
            render: ({ amountCents }) => formatMoney(amountCents),
          },
          { title: t('staff.terms.status'), flex: 1.5, render: badgeOf },
        ]}
        onPressRow={open}
        actionsWidth={48}
        renderActions={ownerButtonOf}
        renderNarrow={(row) => (
          <Row
            title={ownerOf(row)}
            detail={`${placeOf(row)}\n${formatDate(row.date)} · ${movementOf(row)}`}
            value={formatMoney(row.amountCents)}
            badge={badgeOf(row)}
            actions={ownerButtonOf(row)}
            onPress={() => open(row)}
          />
        )}
        empty={
          <EmptyState
            icon={ReceiptEuro}
            title={t('moneyIn.empty.period.title')}
            message={t('moneyIn.empty.period.message')}
          />
        }
      />
      {refund && <ReverseRefundSheet refund={refund} onClose={() => setRefund(null)} />}
    </Screen>
  );
}
