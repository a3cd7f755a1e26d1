import i18next from 'i18next';
import * as dates from '#domain/dateFormats';
import { formatMoney as formatMoneyIn } from '#domain/money';
import { formatSharesIn, GENERAL_KEY } from '#domain/shares';
import { unbroken } from './unbroken';

// Everything here is in the current language, and in Paris time. Callers redraw on a change of language through `useTranslation`.

const KILOBYTE = 1024;

const language = () => (i18next.language === 'en' ? 'en' : 'fr');

/** The narrow space that French puts between thousands all but vanishes in the app's typeface. */
export const widenGaps = (/** @type {string} */ figures) => figures.replaceAll('\u202f', '\u00a0');

export { unbroken };

/** @typedef {dates.When} When */

/** @param {When} when @param {string} pattern In moment's notation. */
export const formatWhen = (when, pattern) => dates.formatWhen(when, pattern, language());

/** 5 janvier 2027 */
export const formatDate = (/** @type {When} */ when) => dates.formatDay(when, language());

/** 05/01/2027, for tables */
export const formatShortDate = (/** @type {When} */ when) =>
  formatWhen(when, dates.DATE_PATTERNS[language()].shortDate);

/** 18 h 30 */
export const formatTime = (/** @type {When} */ when) => dates.formatTime(when, language());

/** 5 janvier 2027 à 18 h 30 */
export const formatDateTime = (/** @type {When} */ when) =>
  i18next.t('common.dateAtTime', { date: formatDate(when), time: formatTime(when) });

/** 1 234,56 € */
export const formatMoney = (/** @type {number} */ cents) => widenGaps(formatMoneyIn(cents, language()));

/** With as many decimals as shares can have, the finest figure shown. */
export const formatNumber = (/** @type {number} */ number) => widenGaps(formatSharesIn(number, language()));

/** @param {number} bytes */
export function formatFileSize(bytes) {
  const kilobytes = Math.max(1, Math.round(bytes / KILOBYTE));
  if (kilobytes < KILOBYTE) return i18next.t('common.kilobytes', { size: formatNumber(kilobytes) });
  return i18next.t('common.megabytes', { size: formatNumber(Math.round((kilobytes / KILOBYTE) * 10) / 10) });
}

/** Lot 12 · Appartement */
export const formatLot = (/** @type {{ number: string, type: string }} */ { number, type }) =>
  `${i18next.t('lots.number', { number })} · ${i18next.t(`lots.types.${type}`)}`;

/** Lot 12 · Appartement · Les Tilleuls */
export const formatLotInBuilding = (/** @type {{ number: string, type: string, building: { name: string } }} */ lot) =>
  `${formatLot(lot)} · ${lot.building.name}`;

/** Rez-de-chaussée, 3e étage, 1er sous-sol */
export function formatFloor(/** @type {number} */ floor) {
  if (floor === 0) return i18next.t('lots.groundFloor');
  return i18next.t(floor > 0 ? 'lots.upperFloor' : 'lots.basement', { count: Math.abs(floor), ordinal: true });
}

/** Charges générales, or a key as the firm named it: Ascenseur */
export const formatShareKey = (/** @type {string} */ key) =>
  key === GENERAL_KEY ? i18next.t('lots.generalKey') : key.replace(/^./u, (first) => first.toUpperCase());

/** In a sentence that the server wrote, no line ends between a day and its month, or between "lot" and its number. */
export const keepNumbersAttached = (/** @type {string} */ text) =>
  text.replace(/\b\d{1,2}(er)? (?=[^\s\d]+ \d{4})|\blot (?=\d)/g, unbroken);
