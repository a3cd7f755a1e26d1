import { useEffect } from 'react';
import { AppState } from 'react-native';
import { sendPerformanceLog } from '#src/redux/performance';
import { useAppDispatch } from '#src/redux/store';
import { onUncaughtError } from '#src/utils/device/diagnostics';
import { navigationRef } from '#src/utils/navigation';
import { recordError, recordPageRequested } from '#src/utils/performanceLog';

const SEND_EVERY_MS = 60_000;

/** Sends the performance log every minute, when the app is put away, and on a crash. */
export default function PerformanceReporter() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const send = () => dispatch(sendPerformanceLog());
    const timer = setInterval(send, SEND_EVERY_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'background' && send());
    // The only event that comes before the next page is drawn.
    const stopTiming = navigationRef.addListener('__unsafe_action__', recordPageRequested);
    const stopCatching = onUncaughtError(async (error, isFatal) => {
      recordError(error);
      if (isFatal) await send();
    });
    return () => {
      clearInterval(timer);
      foreground?.remove();
      stopTiming();
      stopCatching();
    };
  }, [dispatch]);

  return null;
}
