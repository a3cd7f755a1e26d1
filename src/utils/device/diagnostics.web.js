import Constants from 'expo-constants';

/**
 * react-native-device-info answers "unknown" for each of these in a browser.
 * @type {typeof import('./diagnostics').describeDevice}
 */
export const describeDevice = () => ({
  platform: 'web',
  appVersion: Constants.expoConfig?.version ?? '',
  systemVersion: '',
  model: '',
});

/** @type {typeof import('./diagnostics').onUncaughtError} */
export function onUncaughtError(listener) {
  const listening = new AbortController();
  window.addEventListener('error', ({ error }) => error && listener(error), { signal: listening.signal });
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason), { signal: listening.signal });
  return () => listening.abort();
}
