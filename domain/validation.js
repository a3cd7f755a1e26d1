import validate from 'validate.js';
import { isCalendarDate } from './dates.js';
import { isEmail } from './email.js';
import { MAX_AMOUNT_CENTS } from './money.js';
import { parsePhone } from './phone.js';

/**
 * @typedef {Record<string, any>} Values
 * @typedef {Record<string, string>} FieldErrors An error code by field. A number after a colon is the limit that the
 *   message names, as in `too_long:500`.
 *
 * @typedef {object} FieldRules validate.js constraints. The first that fails is reported.
 * @property {boolean} [presence] `required`
 * @property {{ minimum?: number, maximum?: number }} [length] `too_short:n`, `too_long:n`
 * @property {{ onlyInteger?: boolean, greaterThanOrEqualTo?: number, lessThanOrEqualTo?: number }} [numericality]
 *   `not_a_number`, `not_an_integer`, `too_small:n`, `too_large:n`
 * @property {readonly unknown[]} [inclusion] `not_a_choice`
 * @property {boolean} [email] `invalid_email`
 * @property {boolean} [phone] `invalid_phone`
 * @property {boolean} [calendarDate] `invalid_date`
 * @property {boolean} [cents] `invalid_amount`, `amount_too_large`
 * @property {{ test: (value: any, values: Values) => string | undefined | false }} [custom] Gives its own code, and
 *   runs on empty values too.
 *
 * @typedef {Record<string, FieldRules>} Rules
 */

/**
 * A validator that leaves empty values to `presence`.
 * @param {(value: any) => boolean} isValid
 * @param {string} code
 */
const unlessEmpty = (isValid, code) => (/** @type {unknown} */ value) =>
  validate.isEmpty(value) || isValid(value) ? undefined : code;

Object.assign(validate.validators, {
  email: unlessEmpty(isEmail, 'invalid_email'),
  phone: unlessEmpty((value) => parsePhone(value) !== null, 'invalid_phone'),
  calendarDate: unlessEmpty(isCalendarDate, 'invalid_date'),
  cents(/** @type {any} */ value) {
    if (validate.isEmpty(value)) return undefined;
    if (!Number.isInteger(value) || value <= 0) return 'invalid_amount';
    return value > MAX_AMOUNT_CENTS ? 'amount_too_large' : undefined;
  },
  /** @type {(value: unknown, options: NonNullable<FieldRules['custom']>, field: string, values: Values) => unknown} */
  custom: (value, { test }, _field, values) => test(value, values) || undefined,
});
validate.validators.presence.options = { allowEmpty: false, message: 'required' };
validate.validators.inclusion.options = { message: 'not_a_choice' };
validate.validators.length.options = {
  tooShort: 'too_short:%{count}',
  tooLong: 'too_long:%{count}',
  // An emoji is one character, and surrounding blanks do not help to reach a minimum.
  tokenizer: (/** @type {string | unknown[]} */ value) => (typeof value === 'string' ? [...value.trim()] : value),
};
validate.validators.numericality.options = {
  notValid: 'not_a_number',
  notInteger: 'not_an_integer',
  notGreaterThanOrEqualTo: 'too_small:%{count}',
  notLessThanOrEqualTo: 'too_large:%{count}',
};

/**
 * Runs a form's rules. The app and the server call it with the same ones.
 * @param {Values} values
 * @param {Rules} rules
 * @returns {FieldErrors | undefined}
 */
export function checkFields(values, rules) {
  /** @type {Record<string, string[]> | undefined} */
  const errors = validate(values, rules, { fullMessages: false });
  return errors && Object.fromEntries(Object.entries(errors).map(([field, [code]]) => [field, code]));
}
