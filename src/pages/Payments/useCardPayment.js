import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AS_LOADED } from '#src/redux/api';
import { callsApi, MONEY_TAGS, useGetBalancesQuery, useLazyGetCallQuery } from '#src/redux/money/calls';
import { paymentsApi, useReleaseCallMutation, useStartPaymentMutation } from '#src/redux/money/payments';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { codeOf, isConnectionError } from '#src/utils/errors';
import { openPage } from '#src/utils/navigation';

/** @import { StartedPayment } from '#domain/schemas/money/payments' */

/** @typedef {'completed' | 'closed' | 'broken'} Ending How the card sheet ended. */
/** @typedef {ReturnType<typeof useCardPayment>} CardPayment */

const RETRY_MS = 3000;

/** A refusal that describes a passing state is shown only while that state lasts. @param {unknown} error */
function useWhileTrue(error) {
  const isOnline = useIsOnline();
  const balances = useGetBalancesQuery({}, AS_LOADED).data?.items;
  if (isConnectionError(error)) return isOnline ? undefined : error;
  if (codeOf(error) !== 'already_processing') return error;
  return balances?.some((balance) => balance.attemptedCents > 0) ? error : undefined;
}

/**
 * One card payment, from Pay to its result. Whatever the card sheet says, and whatever else pays the same calls, the
 * result shown is the server's word on this attempt.
 * @param {string[]} callIds
 * @param {() => void} onLeave Called before the receipt opens.
 * @param {(isPaying: boolean) => void} onPaying Told when a payment starts, and when it is over.
 */
export function useCardPayment(callIds, onLeave, onPaying) {
  const [callId] = callIds;
  const dispatch = useAppDispatch();
  const [requestStart] = useStartPaymentMutation();
  const [requestRelease] = useReleaseCallMutation();
  const [readCall] = useLazyGetCallQuery();
  const [readReceipt, { currentData: lastReceipt }] = paymentsApi.endpoints.getReceipt.useLazyQuery();
  const [started, setStarted] = useState(/** @type {StartedPayment | null} */ (null));
  const [unfinished, setUnfinished] = useState(/** @type {{ paymentId: string, isBroken: boolean } | null} */ (null));
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(/** @type {unknown} */ (undefined));
  // The sheet may report its end after the user has closed it.
  const lastEnded = useRef(started);

  const isPaying = isBusy || !!started;
  useEffect(() => {
    onPaying(isPaying);
    return () => onPaying(false);
  }, [isPaying, onPaying]);

  /** @param {() => Promise<unknown>} step */
  async function run(step) {
    setIsBusy(true);
    setError(undefined);
    await step().catch(setError);
    setIsBusy(false);
  }

  /** @param {string} paymentId */
  function showReceipt(paymentId) {
    onLeave();
    openPage('Receipt', { paymentId });
  }

  /** Asks that the attempt be closed, then what became of it. Either may fail: it is asked again. @param {string} paymentId */
  async function settle(paymentId) {
    await requestRelease({ id: callId, paymentId });
    await readReceipt(paymentId);
  }

  /** @param {string} paymentId */
  async function complete(paymentId) {
    // After an earlier decline in the same sheet, the call would read "declined" until the webhook came.
    const { data: call } = await readCall(callId);
    if (call?.status === 'failed') await requestRelease({ id: callId, paymentId });
    else dispatch(callsApi.util.invalidateTags(MONEY_TAGS));
    showReceipt(paymentId);
  }

  const isOurs = !!unfinished && lastReceipt?.payment.id === unfinished.paymentId;
  const receipt = isOurs && !lastReceipt.payment.isUnderWay ? lastReceipt : undefined;
  const isCharged = receipt?.payment.status === 'succeeded' || receipt?.payment.status === 'reversed';
  const isChecking = !!unfinished && !receipt && !isBusy;

  const askAgain = useEffectEvent(() => unfinished && settle(unfinished.paymentId));
  useEffect(() => {
    if (!isChecking) return;
    const timer = setInterval(() => askAgain(), RETRY_MS);
    return () => clearInterval(timer);
  }, [isChecking]);
  const showCharge = useEffectEvent(() => unfinished && showReceipt(unfinished.paymentId));
  useEffect(() => void (isCharged && showCharge()), [isCharged]);

  return {
    started,
    isBusy,
    /** The sheet has ended, and nobody can say yet whether the card was charged. */
    isChecking,
    uncharged: unfinished && receipt && !isCharged ? { receipt, isBroken: unfinished.isBroken } : undefined,
    decline: receipt?.payment.decline,
    error: useWhileTrue(error),

    /** @param {number} amountCents As shown. The server refuses to charge any other. */
    start: (amountCents) =>
      run(async () => {
        setUnfinished(null);
        const reply = await requestStart({ callIds, amountCents });
        if (reply.error) throw isConnectionError(reply.error) ? { code: 'payment_not_started' } : reply.error;
        setStarted(reply.data);
      }),

    /** @param {Ending} ending */
    async end(ending) {
      if (!started || lastEnded.current === started) return;
      lastEnded.current = started;
      const { paymentId } = started;
      setStarted(null);
      if (ending !== 'completed') setUnfinished({ paymentId, isBroken: ending === 'broken' });
      await run(() => (ending === 'completed' ? complete(paymentId) : settle(paymentId)));
    },

    /** Gives up an attempt left open by a closed app or a lost answer. */
    abandon: () => run(() => requestRelease({ id: callId }).unwrap()),
  };
}
