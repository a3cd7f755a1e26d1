/** @import { Rules } from './validation.js' */

export const ROLES = /** @type {const} */ (['coowner', 'staff']);
export const LOCALES = /** @type {const} */ (['fr', 'en']);
export const NOTIFICATION_CATEGORIES = /** @type {const} */ (['payments', 'meetings', 'requests', 'incidents', 'news']);
export const MAX_NAME_LENGTH = 120;

const DAY_MS = 86_400_000;
/** How long a session lasts unused. */
export const SESSION_IDLE_MS = { coowner: 365 * DAY_MS, staff: 14 * DAY_MS };
/** Its use is noted no more often than this, so that reads do not become writes. */
export const SESSION_RENEWAL_MS = 3_600_000;

/** Sent with the app's requests. Raise it when an earlier app would show a wrong balance, or could not pay. */
export const APP_EDITION = { header: 'x-copro-app', value: '2' };

/** Where the server sends the phone's browser back once the provider has answered. */
export const APP_SIGN_IN_REDIRECT = 'copro://auth';

/** @type {Rules} */
export const profileRules = {
  displayName: { presence: true, length: { maximum: MAX_NAME_LENGTH } },
  phone: { phone: true },
};
