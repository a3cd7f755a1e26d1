import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { PUSH_CHANNEL_ID } from '../../domain/notifications';
import { getFcmToken, onFcmToken, PUSH_PLATFORM } from './fcmToken';

/** @import { PushToken } from '../../domain/schemas/notifications' */

/**
 * @typedef {{ status: 'on', device: PushToken } | { status: 'refused' | 'failed' | 'unsupported' }} PushState
 * @typedef {{ notificationId: string, targetType: string, targetId: string }} PushData
 */

/**
 * Gets the device's token, asking for permission if the user was never asked.
 * @param {string} channelName How Android's settings name these notifications.
 * @returns {Promise<PushState>}
 */
export async function connectPush(channelName) {
  try {
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
    const known = await Notifications.getPermissionsAsync();
    const { granted } = known.status === 'undetermined' ? await Notifications.requestPermissionsAsync() : known;
    if (!granted) return { status: 'refused' };
    return { status: 'on', device: { token: await getFcmToken(), platform: PUSH_PLATFORM } };
  } catch {
    return { status: 'failed' };
  }
}

/** Shows the system's prompt again or, once it no longer will, the app's settings. */
export async function askForPush() {
  const { canAskAgain } = await Notifications.getPermissionsAsync();
  await (canAskAgain ? Notifications.requestPermissionsAsync() : Linking.openSettings());
}

/**
 * @param {object} listeners
 * @param {(data: PushData) => void} listeners.onTap Also called at once for the tap that started the app.
 * @param {() => void} listeners.onReceive A push came while the app was in front.
 * @param {(token: string) => void} listeners.onToken
 */
export function listenToPushes({ onTap, onReceive, onToken }) {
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

  const taps = Notifications.addNotificationResponseReceivedListener(takeTap);
  const arrivals = Notifications.addNotificationReceivedListener(onReceive);
  const stopWatchingToken = onFcmToken(onToken);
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
