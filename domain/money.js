/** The most that one call may ask for, which is also the most that Stripe charges at once. */
export const MAX_AMOUNT_CENTS = 99_999_999;

const CURRENCY_SIGN = /^(€|eur)|(€|euros?|eur)$/i;
// "1.234" and "1,234" match none of these: each means 1234 to some people and 1.234 to others.
const AMOUNT_FORMS = [
  /^(?<euros>\d+|\d{1,3}(?:\s\d{3})+)(?:[.,](?<cents>\d{1,2}))?$/,
  /^(?<euros>\d{1,3}(?:\.\d{3})+),(?<cents>\d{1,2})$/,
  /^(?<euros>\d{1,3}(?:,\d{3})+)\.(?<cents>\d{1,2})$/,
];

/**
 * Reads an amount in euros as people type it, such as "1 234,56" or "1234.56 €".
 * @param {string} text
 * @returns {number | null} Cents, or null when the text is no amount or could be read in two ways.
 */
export function parseAmount(text) {
  const figures = text.trim().replace(CURRENCY_SIGN, '').trim();
  const parts = AMOUNT_FORMS.map((form) => form.exec(figures)).find(Boolean)?.groups;
  if (!parts) return null;
  const cents = Number(parts.euros.replace(/\D/g, '') + (parts.cents ?? '').padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** @type {Record<string, Intl.NumberFormat>} */
const moneyFormats = {};

/**
 * @param {number} cents
 * @param {string} locale
 */
export function formatMoney(cents, locale) {
  moneyFormats[locale] ??= new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  return moneyFormats[locale].format(cents / 100);
}
