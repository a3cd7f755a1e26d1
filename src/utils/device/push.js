import * as Notifications from 'expo-notifications';
import { PUSH_CHANNEL_ID } from '#domain/notifications';
import { getFcmToken, onFcmToken, PUSH_PLATFORM } from './fcmToken';

/** @import { PushToken } from '#domain/schemas/notifications' */

/**
 * @typedef {{ status: 'on', device: PushToken } | { status: 'refused' | 'failed' | 'unsupported' }} PushState
 * @typedef {{ notificationId: string, targetType: string, targetId: string }} PushData
 */

/** @returns {Promise<PushState>} */
export async function readPushState() {
  try {
    if ((await Notifications.getPermissionsAsync()).status !== 'granted') return { status: 'refused' };
    return { status: 'on', device: { token: await getFcmToken(), platform: PUSH_PLATFORM } };
  } catch {
    return { status: 'failed' };
  }
}

/**
 * Shows the system's permission prompt, if it is needed and the system still allows one.
 * @param {string} channelName How Android's settings name these notifications.
 * @returns {Promise<boolean>} Whether it was shown.
 */
export async function promptForPush(channelName) {
  // Android shows its prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  // Not by `status`: on Android it is "denied" before the user was ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain) return false;
  await Notifications.requestPermissionsAsync();
  return true;
}

/**
 * @param {object} listeners
 * @param {(data: PushData) => void} listeners.onTap Also called at once for the tap that started the app.
 * @param {() => void} listeners.onReceive A push came while the app was in front.
 * @param {() => void} listeners.onNewToken
 */
export function listenToPushes({ onTap, onReceive, onNewToken }) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  /** @param {Notifications.NotificationResponse | null} response */
  function takeTap(response) {
    if (!response) return;
    // Otherwise the next sign-in would open the same item again.
    Notifications.clearLastNotificationResponse();
    const { content, trigger } = response.notification.request;
    const iosPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
    const data = { ...iosPayload, ...content.data };
    if (data.notificationId) onTap(/** @type {PushData} */ (data));
  }

  let lastToken = '';
  const taps = Notifications.addNotificationResponseReceivedListener(takeTap);
  const arrivals = Notifications.addNotificationReceivedListener(onReceive);
  const stopWatchingToken = onFcmToken((token) => {
    if (token === lastToken) return;
    lastToken = token;
    onNewToken();
  });
  takeTap(Notifications.getLastNotificationResponse());
  return () => {
    taps.remove();
    arrivals.remove();
    stopWatchingToken();
  };
}

/** At sign-out: clears what is on show, and stops pushes at the device in case the server cannot be told. */
export async function forgetPushToken() {
  await Promise.allSettled([
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}
