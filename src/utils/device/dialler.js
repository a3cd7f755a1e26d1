import { Linking } from 'react-native';

/**
 * Opens the dialler with the number filled in. It rejects on a device that cannot call.
 * @param {string} phone E.164, or a short number.
 */
export const dial = (phone) => Linking.openURL(`tel:${phone}`).catch(() => Promise.reject({ code: 'cannot_dial' }));

/**
 * Opens a new e-mail to this address. It rejects on a device with no mail app.
 * @param {string} email
 */
export const writeTo = (email) =>
  Linking.openURL(`mailto:${email}`).catch(() => Promise.reject({ code: 'cannot_write' }));
