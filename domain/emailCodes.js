/** @import { Rules } from './validation.js' */

export const CODE_DIGITS = 8;
export const CODE_MINUTES = 15;

/**
 * A code is mailed in two groups, and comes back with whatever was typed or copied around them.
 * @param {string} text
 */
export const digitsOf = (text) => text.replace(/\D/g, '');

/** @type {Rules} */
export const codeRequestRules = { email: { presence: true, email: true } };

/** @type {Rules} */
export const codeRules = {
  code: { custom: { test: (code) => digitsOf(code ?? '').length !== CODE_DIGITS && `not_a_code:${CODE_DIGITS}` } },
};
