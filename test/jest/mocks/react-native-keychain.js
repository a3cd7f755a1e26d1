import { device } from '#test/jest/device.js';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};

export async function setGenericPassword(username, password, { service } = {}) {
  device.keychain.set(service, { username, password });
  return { service };
}

export const getGenericPassword = async ({ service } = {}) => device.keychain.get(service) ?? false;
export const resetGenericPassword = async ({ service } = {}) => device.keychain.delete(service);
export const getAllGenericPasswordServices = async () => [...device.keychain.keys()];
