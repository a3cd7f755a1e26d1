import { useEffect, useRef, useState } from 'react';
import { callsApi, MONEY_TAGS, useLazyGetCallQuery } from '#src/redux/money/calls';
import { useReleaseCallMutation, useStartPaymentMutation } from '#src/redux/money/payments';
import { useAppDispatch } from '#src/redux/store';
import { openPage } from '#src/utils/navigation';

/** @import { Decline } from '#domain/schemas/calls' */
/** @import { StartedPayment } from '#domain/schemas/payments' */

/** @typedef {'completed' | 'closed' | 'broken'} Ending How the card sheet ended. */
/** @typedef {ReturnType<typeof useCardPayment>} CardPayment */

/**
 * One card payment, from Pay to the receipt. Whatever the card sheet says, the outcome shown is the server's.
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
  const [started, setStarted] = useState(/** @type {StartedPayment | null} */ (null));
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState(/** @type {{ error?: unknown, decline?: Decline | null }} */ ({}));
  // The sheet may report its end after the user has closed it.
  const lastEnded = useRef(started);

  const isPaying = isBusy || !!started;
  useEffect(() => {
    onPaying(isPaying);
    return () => onPaying(false);
  }, [isPaying, onPaying]);

  /** @param {() => Promise<typeof result>} step */
  async function run(step) {
    setIsBusy(true);
    setResult({});
    setResult(await step().catch((error) => ({ error })));
    setIsBusy(false);
  }

  /** @param {string} paymentId */
  function showReceipt(paymentId) {
    onLeave();
    openPage('Receipt', { paymentId });
  }

  /** @param {string} [paymentId] */
  async function release(paymentId) {
    const call = await requestRelease({ id: callId, paymentId }).unwrap();
    if (call.paymentId) showReceipt(call.paymentId);
    return { decline: call.decline };
  }

  /** @param {string} paymentId */
  async function complete(paymentId) {
    // After an earlier decline in the same sheet, the receipt would say "declined" until the webhook came.
    const { data: call } = await readCall(callId);
    if (call?.status === 'failed') await requestRelease({ id: callId, paymentId });
    else dispatch(callsApi.util.invalidateTags(MONEY_TAGS));
    showReceipt(paymentId);
    return {};
  }

  return {
    started,
    isBusy,
    ...result,

    start: () =>
      run(async () => {
        setStarted(await requestStart(callIds).unwrap());
        return {};
      }),

    /** @param {Ending} ending */
    async end(ending) {
      if (!started || lastEnded.current === started) return;
      lastEnded.current = started;
      setStarted(null);
      await run(async () => {
        if (ending === 'completed') return complete(started.paymentId);
        const released = await release(started.paymentId);
        return ending === 'broken' && !released.decline ? { error: { code: 'card_sheet_failed' } } : released;
      });
    },

    /** Gives up an attempt left open by a closed app or a lost answer. */
    abandon: () => run(release),
  };
}
