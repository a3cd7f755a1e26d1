import { Platform } from 'react-native';
import { getModel, getSystemVersion, getVersion } from 'react-native-device-info';
import { DEVICE_FACT_CHARACTERS, MAX_DEVICE_FACT_LENGTH } from '#domain/performance';

const LONGEST_CRASH_DELAY_MS = 2000;

const plain = (/** @type {string} */ fact) =>
  fact.replace(new RegExp(`[^${DEVICE_FACT_CHARACTERS}]`, 'g'), '').slice(0, MAX_DEVICE_FACT_LENGTH);

/**
 * What many phones share, and nothing that names this one.
 * @returns {import('#domain/schemas/performance').Device}
 */
export const describeDevice = () => ({
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: plain(getVersion()),
  systemVersion: plain(getSystemVersion()),
  model: plain(getModel()),
});

/**
 * Hears of errors that nothing caught. A fatal one gives the listener a moment before it ends the app.
 * @param {(error: unknown, isFatal?: boolean) => Promise<unknown>} listener
 * @returns {() => void} Stops listening.
 */
export function onUncaughtError(listener) {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const reported = Promise.allSettled([listener(error, isFatal)]);
    if (isFatal) await Promise.race([reported, new Promise((resolve) => setTimeout(resolve, LONGEST_CRASH_DELAY_MS))]);
    usualHandler(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
