import { useTranslation } from 'react-i18next';
import { isPayable, isUnpaid } from '../../../domain/calls';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CallBreakdown, CallHeading } from '../../components/CallDetails';
import { DeclineBanner } from '../../components/DeclineBanner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PendingState } from '../../components/QueryState';
import { useGetCallQuery } from '../../redux/calls';
import { statusOf } from '../../utils/errors';
import { openPage } from '../../utils/navigation';
import { PayButton, PaySheet, TransferDetails } from './PaySheet';
import { useCardPayment } from './useCardPayment';

/** @import { Call } from '../../../domain/schemas/calls' */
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

/**
 * @param {object} props
 * @param {string} props.callId
 * @param {Call} [props.known] The list's copy, shown until a fresh one comes, and offline.
 * @param {() => void} props.onClose
 */
export function CallSheet({ callId, known, onClose }) {
  const { t } = useTranslation();
  const query = useGetCallQuery(callId);
  const payment = useCardPayment([callId], onClose);
  const call = statusOf(query.error) === 404 ? undefined : (query.currentData ?? known);
  const paymentId = call?.paymentId;

  function openReceipt() {
    onClose();
    openPage('Receipt', { paymentId: paymentId ?? undefined });
  }

  return (
    <PaySheet title={call?.label ?? t('payments.call')} payment={payment} onClose={onClose}>
      {call ? (
        <>
          <CallHeading call={call} />
          <DeclineBanner decline={call.decline} />
          {call.status === 'processing' && !payment.isBusy && !query.isFetching && (
            <ProcessingBanner call={call} payment={payment} />
          )}
          {call.status === 'cancelled' && <Banner tone="neutral" message={t('payments.withdrawn')} />}
          <ErrorBanner error={payment.error} />
          {isUnpaid(call.status) && (
            <PayButton
              payment={payment}
              amountCents={call.amountCents}
              acceptsCards={call.acceptsCards}
              isBlocked={!isPayable(call.status)}
            />
          )}
          {!!paymentId && <Button label={t('payments.seeReceipt')} onPress={openReceipt} />}
          {isPayable(call.status) && <TransferDetails payee={call} reference={call.reference} />}
          <CallBreakdown call={call} />
        </>
      ) : (
        <PendingState query={query} />
      )}
    </PaySheet>
  );
}
