import { getDevicePushTokenAsync } from 'expo-notifications';

/** @type {'android' | 'ios'} */
export const PUSH_PLATFORM = 'ios';

// On demand, because a build made without a Firebase project has no app for it to attach to.
const loadMessaging = () => import('@react-native-firebase/messaging');

/** expo-notifications yields an APNs token here, which FCM does not take. Firebase trades it for one that it does. */
export async function getFcmToken() {
  await getDevicePushTokenAsync();
  const { getMessaging, getToken } = await loadMessaging();
  return getToken(getMessaging());
}

/** @param {(token: string) => void} listener */
export function onFcmToken(listener) {
  const subscribed = loadMessaging()
    .then(({ getMessaging, onTokenRefresh }) => onTokenRefresh(getMessaging(), listener))
    // `getFcmToken()` fails for the same cause, and Profile shows that.
    .catch(() => undefined);
  return () => void subscribed.then((unsubscribe) => unsubscribe?.());
}
