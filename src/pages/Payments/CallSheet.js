import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPayable, isUnpaid } from '#domain/accounting/calls';
import { chargeFor } from '#domain/accounting/standing';
import { Banner } from '#src/components/basics/Banner';
import { Button } from '#src/components/basics/Button';
import { CallBreakdown, CallHeading } from '#src/components/money/CallDetails';
import { DeclineBanner } from '#src/components/money/DeclineBanner';
import { ErrorBanner } from '#src/components/page/ErrorBanner';
import { dataOf, PendingState, StaleNotice } from '#src/components/page/QueryState';
import { useGetBalancesQuery, useGetCallQuery } from '#src/redux/money/calls';
import { useListedMeanwhile } from '#src/redux/offline/listed';
import { openPage } from '#src/utils/navigation';
import { CreditTaken, PayButton, PaySheet } from './PaySheet';
import { TransferDetails } from './TransferDetails';
import { useCardPayment } from './useCardPayment';

/** @import { Call } from '#domain/schemas/money/calls' */
/** @import { CardPayment } from './useCardPayment' */

/** @param {{ call: Call, payment: CardPayment }} props */
function ProcessingBanner({ call, payment }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="waiting"
      message={t(call.canRelease ? 'payments.processing.yours' : 'payments.processing.jointOwners')}
    >
      {call.canRelease && (
        <Button isCompact variant="secondary" label={t('payments.processing.abandon')} onPress={payment.abandon} />
      )}
    </Banner>
  );
}

/** @param {{ callId: string, onPaying: (isPaying: boolean) => void, onClose: () => void }} props */
export function CallSheet({ callId, onPaying, onClose }) {
  const { t } = useTranslation();
  const query = useListedMeanwhile(useGetCallQuery(callId), 'getMyCalls', callId);
  const payment = useCardPayment([callId], onClose, onPaying);
  const call = dataOf(query);
  const paymentId = call?.paymentId;
  const isOwnToPay = !!call && isUnpaid(call.status) && !call.debitOn;
  const balancesQuery = useGetBalancesQuery({});
  const balance = balancesQuery.data?.items.find(({ ownerAccountId }) => ownerAccountId === call?.ownerAccountId);
  const underWay = balance?.calls.find(({ id, isProcessing }) => id === callId && isProcessing);
  const amountCents = underWay?.amountCents ?? chargeFor(call ? [call] : [], balance?.creditCents ?? 0);

  // A link's tab may be left before its code has come. The sheet must not then cover another tab.
  const isFocused = useIsFocused();
  const [wasInView, setWasInView] = useState(isFocused);
  if (isFocused && !wasInView) setWasInView(true);
  if (!wasInView) return null;

  function openReceipt() {
    onClose();
    if (paymentId) openPage('Receipt', { paymentId });
  }

  return (
    <PaySheet title={call?.label ?? t('payments.call')} payment={payment} onClose={onClose}>
      {call && !(isUnpaid(call.status) && balancesQuery.isLoading) ? (
        <>
          <StaleNotice query={query} />
          <CallHeading call={call} />
          {!call.canRelease && <DeclineBanner decline={call.decline} />}
          {!!call.debitOn && <Banner message={t('payments.debitExplained')} />}
          {((call.status === 'processing' && isOwnToPay) || call.canRelease) &&
            !payment.isBusy &&
            !payment.isChecking &&
            !query.isFetching && <ProcessingBanner call={call} payment={payment} />}
          {call.status === 'cancelled' && <Banner tone="neutral" message={t('payments.withdrawn')} />}
          <ErrorBanner error={payment.error} />
          {isOwnToPay && <CreditTaken calledCents={call.amountCents} amountCents={amountCents} />}
          {isOwnToPay && (
            <PayButton
              payment={payment}
              amountCents={amountCents}
              acceptsCards={call.acceptsCards}
              isBlocked={!isPayable(call.status)}
            />
          )}
          {!!paymentId && <Button label={t('payments.seeReceipt')} onPress={openReceipt} />}
          {isOwnToPay && isPayable(call.status) && !call.canRelease && (
            <TransferDetails amountCents={amountCents} payee={call} reference={call.ownerReference} />
          )}
          <CallBreakdown call={call} />
        </>
      ) : (
        <PendingState query={query} />
      )}
    </PaySheet>
  );
}
