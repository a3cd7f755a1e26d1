/** @import { Rules } from './validation.js' */

export const ROLES = /** @type {const} */ (['coowner', 'staff']);
export const LOCALES = /** @type {const} */ (['fr', 'en']);
export const NOTIFICATION_CATEGORIES = /** @type {const} */ (['payments', 'meetings', 'requests', 'incidents']);
export const MAX_NAME_LENGTH = 120;

/** Where the server sends the phone's browser back once the provider has answered. */
export const APP_SIGN_IN_REDIRECT = 'copro://auth';

/** @type {Rules} */
export const profileRules = {
  displayName: { presence: true, length: { maximum: MAX_NAME_LENGTH } },
  phone: { phone: true },
};
