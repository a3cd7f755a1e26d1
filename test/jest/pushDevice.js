import { device } from './device.js';

/**
 * The pretend phone's side of push. A check sets `fcmToken` from the FCM stand-in; without one, getting a token fails
 * as it does on a phone with no Google services. `launchTap` is the tapped notification that starts the app.
 */
export const pushDevice = () =>
  (device.push ??= { permission: 'unasked', fcmToken: null, isRegistered: false, channels: [], launchTap: null });

export function requireFcmToken() {
  const { fcmToken } = pushDevice();
  if (!fcmToken) throw new Error('SERVICE_NOT_AVAILABLE');
  return fcmToken;
}
