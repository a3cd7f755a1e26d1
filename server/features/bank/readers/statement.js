// What every reader gives, and the rules that they share.
import { isValidIBAN } from 'ibantools';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import { isCalendarDate } from '#domain/dates.js';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { tidyCell } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';

/** @import { Finding } from '#server/tables/findings.js' */

export const STATEMENT_LIMITS = {
  fileBytes: IMPORT_LIMITS.fileBytes,
  lines: 20_000,
  accounts: 500,
  nesting: 32,
  /** Longer wordings are cut. */
  textLength: 500,
  /** Only the first are reported. */
  problems: 50,
  /** Keeps an amount within a 32-bit column, and any sum of them exact. */
  amountCents: 2_000_000_000,
};

/**
 * @typedef {object} Line
 * @property {import('#domain/dates.js').CalendarDate} date When the bank booked it.
 * @property {number} amountCents Money in is positive. Never zero.
 * @property {string} text
 * @property {string | null} payerName Of money in, or of the debtor whose direct debit came back.
 * @property {string | null} payerIban
 * @property {string | null} endToEndId
 * @property {string | null} mandateReference
 * @property {string | null} returnReason ISO's code, such as AM04.
 */

/**
 * @typedef {object} Account
 * @property {string | null} iban
 * @property {string | null} accountNumber The national number, as the file writes it.
 * @property {string} [bankCode] Where the format guarantees it.
 * @property {number | null} openingCents
 * @property {number | null} closingCents
 * @property {Line[]} lines In the file's order.
 */

/** @typedef {'dateOrder' | 'sign' | 'dateColumn' | 'amountColumn'} QuestionId */
/** @typedef {Partial<Record<QuestionId, string>>} Answers Each is the `value` of one of its question's choices. */

/**
 * @typedef {object} Question
 * @property {QuestionId} id
 * @property {string} example From the file.
 * @property {{ value: string, example: string }[]} choices With what each makes of the example, or a column's content.
 */

/** @typedef {{ accounts: Account[], questions: Question[], problems: Finding[] }} Content */

const REASON_CODE = /\b(?:AC|AG|AM|BE|FF|MD|MS|RC|RR|SL)\d\d\b/;
const RETURNED = /\b(?:rej|impay|retour)/i;
const MANDATE = /\b(?:RUM|MDT|MANDAT)\b ?[:/]? ?([A-Z\d][\w-]{4,34})/i;
const END_TO_END = /(?:\/EID|\bE2E|\bEND ?TO ?END(?: ?ID)?)\b ?[:/]? ?([A-Z\d][\w-]{3,34})/i;

/** @param {string | null | undefined} text */
const tidy = (text) =>
  String(tidyCell((text ?? '').slice(0, 4 * STATEMENT_LIMITS.textLength)))
    .slice(0, STATEMENT_LIMITS.textLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();

/** @param {string | null | undefined} text */
function given(text) {
  const value = tidy(text);
  return /^(?:not ?provided|non ?fourni|[.\-/]*)$/i.test(value) ? null : value;
}

/**
 * @param {string} date
 * @param {number} amountCents
 * @param {(string | null | undefined)[]} wordings One that another already holds is left out.
 * @param {Partial<Record<Exclude<keyof Line, 'date' | 'amountCents' | 'text'>, string | null>>} [details]
 * @returns {Line}
 */
export function lineOf(date, amountCents, wordings, details = {}) {
  const parts = uniq(compact(wordings.slice(0, IMPORT_LIMITS.columns).map(given)));
  const isRepeated = (/** @type {string} */ part) =>
    parts.some((other) => other.endsWith(` ${part}`) || (other !== part && other.startsWith(part)));
  const text = tidy(parts.filter((part) => !isRepeated(part)).join(' '));
  const iban = given(details.payerIban)?.replaceAll(' ', '').toUpperCase();
  const isReturn = amountCents < 0 && RETURNED.test(text);
  return {
    date,
    amountCents,
    text,
    payerName: given(details.payerName),
    payerIban: iban && isValidIBAN(iban) ? iban : null,
    endToEndId: given(details.endToEndId) ?? given(END_TO_END.exec(text)?.[1]),
    mandateReference: given(details.mandateReference) ?? (isReturn ? given(MANDATE.exec(text)?.[1]) : null),
    returnReason: given(details.returnReason) ?? (isReturn ? given(REASON_CODE.exec(text)?.[0]) : null),
  };
}

/** @param {Partial<Account>} [known] @returns {Account} */
export const accountOf = (known) => ({
  iban: null,
  accountNumber: null,
  openingCents: null,
  closingCents: null,
  lines: [],
  ...known,
});

/** @param {string} digits Starts with YYYYMMDD or YYYY-MM-DD. */
export function readCompactDate(digits) {
  const date = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(digits)?.slice(1).join('-');
  if (!date || !isCalendarDate(date)) throw new Unreadable('badDate');
  return date;
}

/** @param {number} cents */
export function withinLimit(cents) {
  if (!(Math.abs(cents) <= STATEMENT_LIMITS.amountCents)) throw new Unreadable('amountTooLarge');
  return cents;
}

/** @param {string | undefined} currency A file that names none is in euros. */
export function assertEuros(currency) {
  if (currency && !/^(?:eur|euros?|€)$/i.test(currency))
    throw new Unreadable('notEuros', { currency: currency.slice(0, 12) });
}

/** Counts a file's lines and gathers its problems, so that one bad value does not hide the next. */
export class Tally {
  /** @type {Finding[]} */
  problems = [];
  #lines = 0;

  countLine() {
    this.#lines += 1;
    if (this.#lines > STATEMENT_LIMITS.lines) throw new Unreadable('tooManyLines', { max: STATEMENT_LIMITS.lines });
  }

  /** @param {Parameters<typeof finding>} details */
  report(...details) {
    if (this.problems.length < STATEMENT_LIMITS.problems) this.problems.push(finding(...details));
  }

  /**
   * @template Value
   * @param {{ row?: number, column?: string, value?: string }} place
   * @param {() => Value} read
   * @returns {Value | null} Null once the problem is reported.
   */
  attempt(place, read) {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      this.report(error.code, { ...place, params: error.params });
      return null;
    }
  }
}
