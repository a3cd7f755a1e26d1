import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '#src/components/basics/Banner';
import { Fact } from '#src/components/basics/Fact';
import { Plate } from '#src/components/basics/Plate';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { DownloadButton } from '#src/components/files/DownloadButton';
import { DeclineBanner } from '#src/components/money/DeclineBanner';
import { labelOf } from '#src/components/money/labelOf';
import { PaymentBadge, shownStatusOf } from '#src/components/money/MoneyBadges';
import { UnchargedBanner } from '#src/components/money/UnchargedBanner';
import { QueryState } from '#src/components/page/QueryState';
import { Screen } from '#src/components/page/Screen';
import { paymentsApi, useGetReceiptQuery } from '#src/redux/money/payments';
import { useUser } from '#src/redux/users/session';
import { formatDate, formatMoney } from '#src/utils/format';
import { ReverseButton } from './ReverseButton';

/** @import { Receipt } from '#domain/schemas/money/payments' */

const POLL_MS = 1500;

/** @param {{ receipt: Receipt }} props */
function StatusBanner({ receipt }) {
  const { t } = useTranslation();
  const { status, method, isUnderWay, decline, isSurplus, reversal } = receipt.payment;
  if (isUnderWay)
    return (
      <Banner tone="waiting" message={t(status === 'failed' ? 'payments.checking' : 'payments.receipt.pending')} />
    );
  if (status === 'failed' || status === 'cancelled') {
    return (
      <>
        <UnchargedBanner receipt={receipt} />
        {receipt.dueCents > 0 && <DeclineBanner decline={decline} />}
      </>
    );
  }
  if (reversal)
    return (
      <Banner
        tone="neutral"
        message={t(method === 'credit' ? 'till.creditNote.reversed' : 'payments.receipt.reversed', {
          date: formatDate(reversal.at),
        })}
      />
    );
  return isSurplus ? <Banner tone="waiting" message={t('payments.receipt.surplus')} /> : null;
}

/** @param {{ receipt: Receipt, isStaff: boolean }} props */
function ReceiptContent({ receipt, isStaff }) {
  const { t } = useTranslation();
  const { payment, lines, totalCents } = receipt;
  const { recording, reversal } = payment;
  const facts = {
    building: payment.buildingName,
    owner: payment.ownerName,
    method: t(`payments.methods.${payment.method}`),
    // A card's is Stripe's id, which says nothing to a co-owner. The PDF has it.
    reference: (isStaff || payment.method !== 'card') && payment.reference,
    recordedBy: recording?.by && t('moneyIn.byOn', { name: recording.by, date: formatDate(recording.at) }),
    note: recording?.reason,
    reversedBy: reversal?.by,
    reversalReason: reversal?.reason,
  };

  return (
    <>
      <Plate
        overline={t(
          `${payment.method === 'credit' ? 'till.creditNote' : 'payments.receipt'}.headings.${shownStatusOf(payment)}`,
        )}
        amount={formatMoney(totalCents)}
        detail={formatDate(payment.date)}
      />
      <StatusBanner receipt={receipt} />
      <View>
        {Object.entries(facts).map(
          ([name, value]) => !!value && <Fact key={name} label={t(`payments.receipt.facts.${name}`)} value={value} />,
        )}
      </View>
      <Section title={t('payments.callsCovered')}>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={labelOf(line)}
            detail={[line.lotNumber && t('lots.number', { number: line.lotNumber }), line.callReference]
              .filter(Boolean)
              .join(' · ')}
            value={formatMoney(line.amountCents)}
            badge={<PaymentBadge payment={line} />}
          />
        ))}
      </Section>
    </>
  );
}

/** @param {import('#src/utils/navigation').PageProps<'Receipt'>} props */
export default function ReceiptPage({ route }) {
  const { t } = useTranslation();
  const { paymentId } = route.params;
  const isStaff = useUser()?.role === 'staff';
  const query = useGetReceiptQuery(paymentId);
  const payment = query.currentData?.payment;
  paymentsApi.endpoints.getReceipt.useQuerySubscription(paymentId, {
    skip: !payment?.isUnderWay,
    pollingInterval: POLL_MS,
    skipPollingIfUnfocused: true,
  });
  const isCreditNote = payment?.method === 'credit';
  const stands = payment?.status === 'succeeded';
  const hasReceipt = stands && !isCreditNote;

  return (
    <Screen
      title={
        isCreditNote
          ? t('payments.methods.credit')
          : t(hasReceipt ? 'payments.receipt.title' : 'payments.receipt.payment')
      }
      onRefresh={query.refetch}
      action={
        hasReceipt && (
          <DownloadButton
            variant="primary"
            label={t('payments.receipt.download')}
            path={`/payments/${paymentId}/receipt`}
            fileName={`${t('payments.receipt.file', { date: payment.date })}.pdf`}
          />
        )
      }
    >
      <QueryState query={query}>
        {(receipt) => (
          <>
            <ReceiptContent receipt={receipt} isStaff={isStaff} />
            {isStaff && stands && receipt.payment.method !== 'debit' && <ReverseButton receipt={receipt} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
