import { Platform } from 'react-native';
import { listen } from '#test/jest/device.js';
import { pushDevice, requireFcmToken } from '#test/jest/pushDevice.js';

if (Platform.OS !== 'ios') throw new Error('This module is linked for iOS only.');

export const getMessaging = () => ({});

export async function getToken() {
  if (!pushDevice().isRegistered)
    throw new Error('You must be registered for remote messages before calling getToken.');
  return requireFcmToken();
}

export const onTokenRefresh = (_messaging, listener) => listen('push:token', listener);
