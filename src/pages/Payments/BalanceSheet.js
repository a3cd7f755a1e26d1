import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { totalOf } from '#domain/accounting/calls';
import { MAX_CALLS_PER_PAYMENT } from '#domain/accounting/payments';
import { chargeFor } from '#domain/accounting/standing';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { Figure } from '#src/components/basics/Figure';
import { Row } from '#src/components/basics/Row';
import { Section } from '#src/components/basics/Section';
import { Text } from '#src/components/basics/Text';
import { itemsOf } from '#src/components/lists/PagedList';
import { formatLotOf } from '#src/components/money/CallDetails';
import { DeclineBanner } from '#src/components/money/DeclineBanner';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { AS_LOADED } from '#src/redux/api';
import { useMyCalls } from '#src/redux/money/byLot';
import { formatMoney } from '#src/utils/format';
import { CreditTaken, PayButton, PaySheet } from './PaySheet';
import { TransferDetails } from './TransferDetails';
import { useCardPayment } from './useCardPayment';

/** @import { Balance } from '#domain/schemas/money/calls' */

/** @typedef {{ account: Balance, calls: Balance['calls'] }} Bill Calls of one account, to be paid together. */

const MOST_LINES = 12;

/**
 * Pays several calls at once.
 * @param {object} props
 * @param {Bill} props.bill As it was when tapped, so that a call that arrives meanwhile is not slipped in.
 * @param {Balance[]} props.balances As they are now.
 * @param {string | undefined} props.lotId
 * @param {(isPaying: boolean) => void} props.onPaying
 * @param {() => void} props.onClose
 */
export function BalanceSheet({ bill, balances, lotId, onPaying, onClose }) {
  const { t } = useTranslation();
  const calls = bill.calls.slice(0, MAX_CALLS_PER_PAYMENT);
  const callIds = calls.map(({ id }) => id);
  const latest = balances.find(({ ownerAccountId }) => ownerAccountId === bill.account.ownerAccountId);
  const balance = latest ?? bill.account;
  const unpaid = latest?.calls.filter(({ id }) => callIds.includes(id)) ?? [];
  // A card payment under way holds the credit, and gives it back if it fails.
  const isUnderWay = unpaid.some(({ isProcessing }) => isProcessing);
  const amountCents = chargeFor(calls, (isUnderWay ? bill.account : balance).creditCents);
  const payment = useCardPayment(callIds, onClose, onPaying);
  const { currentData } = useMyCalls({ lotId, unpaid: true }, AS_LOADED);
  const lines = itemsOf(currentData)
    .filter((call) => callIds.includes(call.id))
    .slice(0, MOST_LINES);
  const isOutdated = unpaid.length < calls.length && !payment.isBusy;

  if (isOutdated) {
    return (
      <PaySheet title={balance.buildingName} payment={payment} onClose={onClose}>
        <Banner tone="waiting" message={t('payments.totalChanged')} />
        <Button label={t('payments.seeNewTotal')} onPress={onClose} />
      </PaySheet>
    );
  }

  return (
    <PaySheet title={balance.buildingName} payment={payment} onClose={onClose}>
      <View>
        <Figure text={formatMoney(amountCents)} />
        <Text variant="strong">{t('payments.inOnePayment', { count: callIds.length })}</Text>
      </View>
      <CreditTaken calledCents={totalOf(calls)} amountCents={amountCents} />
      <DeclineBanner decline={payment.decline} />
      <ErrorBanner error={payment.error} />
      <PayButton payment={payment} amountCents={amountCents} acceptsCards={balance.acceptsCards} />
      <TransferDetails amountCents={amountCents} payee={balance} reference={balance.reference} />
      {lines.length > 0 && (
        <Section title={t('payments.callsCovered')}>
          {lines.map((call) => (
            <Row key={call.id} title={formatLotOf(call)} detail={call.label} value={formatMoney(call.amountCents)} />
          ))}
          {lines.length < callIds.length && (
            <Row title={t('payments.andOthers', { count: callIds.length - lines.length })} />
          )}
        </Section>
      )}
    </PaySheet>
  );
}
