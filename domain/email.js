const MAX_EMAIL_LENGTH = 254;
// Replaces validate.js's pattern, which backtracks without bound. Every repeated group here starts with its own dot.
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(?:\.[\w!#$%&'*+/=?^`{|}~-]+)*@(?:[\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$/u;

/**
 * The form in which addresses are stored and compared.
 * @param {string} text
 */
export const normalizeEmail = (text) => text.trim().toLowerCase();

/** @param {string} text */
export function isEmail(text) {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email);
}
