import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { transferReference } from '#domain/calls';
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
import { useMyBalances, useMyCalls } from '#src/redux/money/byLot';
import { formatMoney } from '#src/utils/format';
import { PayButton, PaySheet, TransferDetails } from './PaySheet';
import { useCardPayment } from './useCardPayment';

/** @import { Balance } from '#domain/schemas/calls' */

const MOST_LINES = 12;

/**
 * Whether one of a balance's calls has since been paid or withdrawn. A card payment under way may yet give them back.
 * @param {Balance} balance
 * @param {string | undefined} lotId
 */
function useIsOutdated({ ownerAccountId, payableCallIds }, lotId) {
  const { currentData } = useMyBalances({ lotId }, AS_LOADED);
  const latest = currentData?.items.find((balance) => balance.ownerAccountId === ownerAccountId);
  if (!currentData || latest?.processingCents) return false;
  return payableCallIds.some((id) => !latest?.payableCallIds.includes(id));
}

/**
 * Pays all that is due in one building.
 * @param {object} props
 * @param {Balance} props.balance As it was when tapped, so that what is charged is what is shown even if a new call
 *   arrives.
 * @param {string | undefined} props.lotId
 * @param {(isPaying: boolean) => void} props.onPaying
 * @param {() => void} props.onClose
 */
export function BalanceSheet({ balance, lotId, onPaying, onClose }) {
  const { t } = useTranslation();
  const { payableCallIds: callIds, payableCents } = balance;
  const payment = useCardPayment(callIds, onClose, onPaying);
  const { currentData } = useMyCalls({ lotId, unpaid: true }, AS_LOADED);
  const lines = itemsOf(currentData)
    .filter((call) => callIds.includes(call.id))
    .slice(0, MOST_LINES);
  const isOutdated = useIsOutdated(balance, lotId) && !payment.isBusy;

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
        <Figure text={formatMoney(payableCents)} />
        <Text variant="strong">{t('payments.inOnePayment', { count: callIds.length })}</Text>
      </View>
      <DeclineBanner decline={payment.decline} />
      <ErrorBanner error={payment.error} />
      <PayButton payment={payment} amountCents={payableCents} acceptsCards={balance.acceptsCards} />
      <TransferDetails payee={balance} reference={transferReference(callIds)} />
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
