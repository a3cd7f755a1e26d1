// Apart from contacts.js, so that listing contacts does not load the phone-number metadata.
import { parsePhone } from '#domain/phone.js';
import { CONTACT_CATEGORIES } from './contacts.js';

/** @import { Rules } from '#domain/validation.js' */

/** The French short numbers: 15, 17 and 18, 11x and 19x, 10xx, 3xxx, 116xxx and 118xxx. */
const SHORT_NUMBER = /^(1[578]|1[19]\d|10\d\d|3\d{3}|11[68]\d{3})$/;

/**
 * @param {string} text
 * @returns {string | null} E.164 or, for a short number, which has no such form, its digits.
 */
export function parseContactPhone(text) {
  const digits = text.replace(/[\s.-]/g, '');
  return SHORT_NUMBER.test(digits) ? digits : parsePhone(text);
}

/** @type {Rules} */
export const contactRules = {
  category: { presence: true, inclusion: CONTACT_CATEGORIES },
  label: { presence: true, length: { maximum: 100 } },
  phone: {
    presence: true,
    custom: { test: (phone) => Boolean(phone) && parseContactPhone(phone) === null && 'invalid_phone' },
  },
  hours: { length: { maximum: 200 } },
};
