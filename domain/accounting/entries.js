import { MAX_CALL_LABEL_LENGTH } from './calls.js';
import { recordedPaymentRules } from './payments.js';

/** @import { Rules } from '#domain/validation.js' */

export const ENTRY_KINDS = /** @type {const} */ ([
  'call',
  'withdrawal',
  'handOver',
  'receipt',
  'reversal',
  'refund',
  'refundReversal',
]);

/** The owner reads it on their statement. @type {Rules[string]} */
const reason = { presence: true, length: { maximum: MAX_CALL_LABEL_LENGTH } };
/** @type {Rules[string]} */
const amountCents = { presence: true, cents: true };

/** @param {string} today @returns {Rules} */
export const receiptRules = (today) => ({ amountCents, ...recordedPaymentRules(today) });

/** @param {string} today @returns {Rules} */
export const creditNoteRules = (today) => ({ amountCents, reason, date: recordedPaymentRules(today).date });

/** @param {string} today @returns {Rules} */
export const refundRules = (today) => ({ ...creditNoteRules(today), method: recordedPaymentRules(today).method });

/** @type {Rules} */
export const feeRules = { amountCents, reason, dueDate: { presence: true, calendarDate: true } };

/** In whose favour a balance stands. @param {number} cents */
export const sideOf = (cents) => /** @type {const} */ (['credit', 'settled', 'owed'])[Math.sign(cents) + 1];

/** @type {Rules} */
export const notaryStatementRules = { date: { presence: true, calendarDate: true } };
