import { addPushTokenListener, getDevicePushTokenAsync } from 'expo-notifications';

/** @type {'android' | 'ios'} */
export const PUSH_PLATFORM = 'android';

/** @returns {Promise<string>} */
export async function getFcmToken() {
  return (await getDevicePushTokenAsync()).data;
}

/**
 * Also fires after each `getFcmToken()`, with the same token.
 * @param {(token: string) => void} listener
 */
export function onFcmToken(listener) {
  const subscription = addPushTokenListener(({ data }) => listener(data));
  return () => subscription.remove();
}
