import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../../../components/DownloadButton';
import { EmptyState } from '../../../components/EmptyState';
import { PaymentBadge } from '../../../components/MoneyBadges';
import { Plate } from '../../../components/Plate';
import { useRefreshOnReturn } from '../../../components/QueryState';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Table } from '../../../components/Table';
import { TwoLines } from '../../../components/TwoLines';
import { useGetFirmPaymentsInfiniteQuery, useGetPeriodTotalsQuery } from '../../../redux/payments';
import { formatDate, formatMoney, formatShortDate } from '../../../utils/format';
import { openPage } from '../../../utils/navigation';
import { Flags } from './Flags';
import { PeriodFilter, periodOf } from './PeriodFilter';

/** @import { Payment, Period } from '../../../../domain/schemas/payments' */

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
      overline={t('moneyIn.period.total')}
      amount={formatMoney(receivedCents - reversedCents)}
      detail={reversedCents > 0 ? t('moneyIn.period.lessReversed', parts) : undefined}
    />
  );
}

export default function StaffPaymentsPage() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(() => /** @type {Period} */ (periodOf('thisMonth')));
  const { from, to, buildingId } = period;
  const open = (/** @type {Payment} */ payment) => openPage('Receipt', { paymentId: payment.id });
  const placeOf = (/** @type {Payment} */ payment) =>
    `${t('lots.number', { number: payment.lotNumber })} · ${payment.buildingName}`;
  const methodOf = (/** @type {Payment} */ payment) => t(`payments.methods.${payment.method}`);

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
        query={useGetFirmPaymentsInfiniteQuery(period)}
        header={
          <>
            <Flags />
            <PeriodFilter period={period} onChange={setPeriod} />
            <TotalsPlate period={period} />
          </>
        }
        columns={[
          {
            title: t('moneyIn.columns.owner'),
            flex: 3,
            render: (payment) => <TwoLines isName text={payment.ownerName} detail={placeOf(payment)} />,
          },
          {
            title: t('moneyIn.columns.call'),
            flex: 3,
            render: (payment) => <TwoLines text={payment.label} detail={payment.callReference} />,
          },
          {
            title: t('moneyIn.period.receivedOn'),
            flex: 1.6,
            render: (payment) => <TwoLines text={formatShortDate(payment.date)} detail={methodOf(payment)} />,
          },
          {
            title: t('moneyIn.columns.amount'),
            flex: 1.4,
            align: 'right',
            render: (payment) => formatMoney(payment.amountCents),
          },
          { title: t('moneyIn.columns.status'), flex: 1.4, render: (payment) => <PaymentBadge payment={payment} /> },
        ]}
        onPressRow={open}
        renderNarrow={(payment) => (
          <Row
            title={payment.ownerName}
            detail={`${placeOf(payment)}\n${formatDate(payment.date)} · ${methodOf(payment)}`}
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
