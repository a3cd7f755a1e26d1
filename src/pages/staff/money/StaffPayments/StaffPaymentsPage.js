import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#src/components/basics/EmptyState';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { ownerOf } from '#src/components/buildings/LotRow';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { Table } from '#src/components/lists/Table';
import { TwoLines } from '#src/components/lists/TwoLines';
import { PaymentBadge } from '#src/components/money/MoneyBadges';
import { moneyColumns } from '#src/components/money/moneyColumns';
import { useRefreshOnReturn } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { useGetFirmPaymentsInfiniteQuery, useGetPeriodTotalsQuery } from '#src/redux/money/payments';
import { formatDate, formatMoney, formatShortDate } from '#src/utils/format';
import { formatPlace } from '#src/utils/formatPlace';
import { openPage } from '#src/utils/navigation';
import { Flags } from './Flags';
import { PeriodFilter, periodOf } from './PeriodFilter';

/** @import { Payment, Period } from '#domain/schemas/payments' */

/** @param {{ period: Period }} props */
function TotalsPlate({ period }) {
  const { t } = useTranslation();
  const query = useGetPeriodTotalsQuery(period);
  useRefreshOnReturn(query);
  if (!query.currentData) return null;
  const { receivedCents, reversedCents } = query.currentData;
  const parts = { received: formatMoney(receivedCents), reversed: formatMoney(reversedCents) };
  return (
    <Plate
      overline={t('moneyIn.period.total', { from: formatShortDate(period.from), to: formatShortDate(period.to) })}
      amount={formatMoney(receivedCents - reversedCents)}
      detail={reversedCents > 0 ? t('moneyIn.period.lessReversed', parts) : undefined}
    />
  );
}

/** @param {import('#src/utils/navigation').PageProps<'StaffPayments'>} props */
export default function StaffPaymentsPage({ route }) {
  const { t } = useTranslation();
  const { buildingId } = route.params;
  const [{ from, to }, setDates] = useState(() => periodOf('thisMonth'));
  const period = { from, to, buildingId };
  const query = useGetFirmPaymentsInfiniteQuery(period);
  const open = (/** @type {Payment} */ payment) => openPage('Receipt', { paymentId: payment.id });
  // The bank names a bounced cheque by its number.
  const methodOf = (/** @type {Payment} */ { method, reference }) =>
    [t(`payments.methods.${method}`), method !== 'card' && reference].filter(Boolean).join(' · ');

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
        columns={moneyColumns(t, {
          referenceOf: (/** @type {Payment} */ payment) => payment.callReference,
          date: {
            title: t('moneyIn.period.receivedOn'),
            flex: 2.2,
            render: (payment) => <TwoLines text={formatShortDate(payment.date)} detail={methodOf(payment)} />,
          },
          renderStatus: (payment) => <PaymentBadge payment={payment} />,
        })}
        onPressRow={open}
        renderNarrow={(payment) => (
          <Row
            title={ownerOf(payment)}
            detail={`${formatPlace(payment)}\n${formatDate(payment.date)} · ${methodOf(payment)}`}
            value={formatMoney(payment.amountCents)}
            badge={<PaymentBadge payment={payment} />}
            onPress={() => open(payment)}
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
    </Screen>
  );
}
