import { Platform } from 'react-native';
import { device, emit, listen } from '#test/jest/device.js';
import { pushDevice, requireFcmToken } from '#test/jest/pushDevice.js';

const APNS_TOKEN = 'a1'.repeat(32);
const isIos = Platform.OS === 'ios';

export const AndroidImportance = { HIGH: 6 };

/** What the module makes of a message sent through FCM. */
function toNotification({ data, apns }) {
  const request = isIos
    ? { content: { data: apns.payload.body ?? null }, trigger: { type: 'push', payload: { ...data, ...apns.payload } } }
    : { content: { data: { ...data, 'google.ttl': 2419200 } }, trigger: { type: 'push' } };
  return { request };
}

export async function setNotificationChannelAsync(id) {
  if (!isIos) pushDevice().channels.push(id);
}

export async function getPermissionsAsync() {
  const { permission } = pushDevice();
  const status = permission === 'unasked' ? (isIos ? 'undetermined' : 'denied') : permission;
  return { status, granted: status === 'granted', canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  const push = pushDevice();
  if (push.permission === 'unasked' && (isIos || push.channels.length > 0)) {
    push.permission = device.refused.has('notifications') ? 'denied' : 'granted';
  }
  return getPermissionsAsync();
}

export async function getDevicePushTokenAsync() {
  const data = isIos ? APNS_TOKEN : requireFcmToken();
  pushDevice().isRegistered = true;
  if (!isIos) emit('push:token', data);
  return { type: Platform.OS, data };
}

export async function unregisterForNotificationsAsync() {
  pushDevice().isRegistered = false;
}

export async function dismissAllNotificationsAsync() {}

export function setNotificationHandler(handler) {
  pushDevice().handler = handler;
}

export const addPushTokenListener = (listener) => ({
  remove: listen('push:token', (data) => listener({ type: Platform.OS, data })),
});

export const addNotificationReceivedListener = (listener) => ({
  remove: listen('push:received', (message) => listener(toNotification(message))),
});

export const addNotificationResponseReceivedListener = (listener) => ({
  remove: listen('push:tapped', (message) => listener({ notification: toNotification(message) })),
});

export function getLastNotificationResponse() {
  const { launchTap } = pushDevice();
  return launchTap && { notification: toNotification(launchTap) };
}

export function clearLastNotificationResponse() {
  pushDevice().launchTap = null;
}
