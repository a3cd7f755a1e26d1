import { isSEPACountry, isValidBIC, isValidIBAN } from 'ibantools';
import moment from 'moment-timezone/moment-timezone.js';
import { addDays, DATE_FORMAT } from '#domain/dates.js';
import { MAX_ACCOUNT_HOLDER_LENGTH, normalizeIban } from '#domain/property/buildings.js';
import { isInEea } from './transferQr.js';

/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Rules } from '#domain/validation.js' */

/** An owner is told the amount and the date at least this long before. */
export const NOTICE_DAYS = 14;
/** A file is made no earlier than this before its date, and a debit left out of any file is given up this long after. */
export const FILE_DAYS = 14;
const UNUSED_MONTHS = 36;

export const DEBIT_STATUSES = /** @type {const} */ (['announced', 'running', 'collected', 'rejected', 'dropped']);
export const MANDATE_ENDINGS = /** @type {const} */ ([
  'owner',
  'staff',
  'replaced',
  'noLot',
  'unused',
  'merged',
  'rejected',
  'erased',
]);

/** ISO 20022's codes, the commonest first. `MS03` also stands for any that is not here. */
export const REJECTION_CODES = /** @type {const} */ ([
  'AM04',
  'MD06',
  'MS02',
  'AC04',
  'AC01',
  'AC06',
  'AG01',
  'MD01',
  'MD02',
  'MD07',
  'SL01',
  'AM05',
  'BE05',
  'RC01',
  'FF01',
  'RR04',
  'MS03',
]);
/** @typedef {(typeof REJECTION_CODES)[number]} RejectionCode */

/** No later debit could succeed, or be lawful, so the mandate ends. @param {RejectionCode} code */
export const endsMandate = (code) => ['AC01', 'AC04', 'AG01', 'MD01', 'MD07'].includes(code);

/** The due date, unless that would leave the owner too little notice. @param {CalendarDate} dueDate @param {CalendarDate} today */
export function debitDateFor(dueDate, today) {
  const earliest = addDays(today, NOTICE_DAYS);
  return dueDate > earliest ? dueDate : earliest;
}

/** The first day on which a mandate is void. @param {CalendarDate} lastUsedOn */
export const lapseDateOf = (lastUsedOn) => moment.utc(lastUsedOn).add(UNUSED_MONTHS, 'months').format(DATE_FORMAT);

/** @param {string} iban */
export const maskIban = (iban) => `${iban.slice(0, 2)}•• •••• ${iban.slice(-4)}`;

/** A creditor id, a BIC or a country code, as it is stored. @param {string | null | undefined} text */
export const normalizeCode = (text) => (text ?? '').replace(/\s/g, '').toUpperCase();

/** ISO 7064 MOD 97-10, without the three characters that the creditor may choose. @param {string} id */
function isCreditorId(id) {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{4,31}$/.test(id) || !isSEPACountry(id.slice(0, 2))) return false;
  if (id.startsWith('FR') && id.length !== 13) return false;
  const digits = [...id.slice(7), ...id.slice(0, 4)].map((character) => parseInt(character, 36)).join('');
  return [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % 97, 0) === 1;
}

/** @type {Rules} */
export const creditorRules = {
  creditorId: {
    custom: { test: (id) => !!normalizeCode(id) && !isCreditorId(normalizeCode(id)) && 'invalid_creditor_id' },
  },
};

/** Outside the European Economic Area, banks also want the BIC and the holder's address. @param {string} [text] */
export function needsAddress(text = '') {
  const iban = normalizeIban(text);
  return isSEPACountry(iban.slice(0, 2)) && !isInEea(iban);
}

/** @param {string} text */
function checkIban(text) {
  const iban = normalizeIban(text ?? '');
  if (!isValidIBAN(iban)) return 'invalid_iban';
  return !isSEPACountry(iban.slice(0, 2)) && 'iban_outside_sepa';
}

/** Jersey, Guernsey and the Isle of Man have British IBANs. @param {string} bic @param {string} iban */
const isBicOf = (bic, iban) =>
  isValidBIC(bic) && bic.slice(4, 6).replace(/JE|GG|IM/, 'GB') === normalizeIban(iban).slice(0, 2);

/** @param {(value: string, iban: string) => string | false} check @returns {Rules[string]} */
const abroad = (check) => ({
  custom: { test: (value, { iban }) => needsAddress(iban) && (value?.trim() ? check(value, iban) : 'required') },
});

/** A bank file carries Latin letters only. @param {string} text */
const checkLatin = (text) => !/[a-z]/i.test((text ?? '').normalize('NFD')) && 'latin_letters';

/** @type {Rules} */
const mandateRules = {
  debtorName: { presence: true, length: { maximum: MAX_ACCOUNT_HOLDER_LENGTH }, custom: { test: checkLatin } },
  iban: { presence: true, custom: { test: checkIban } },
  bic: abroad((bic, iban) => !isBicOf(normalizeCode(bic), iban) && 'invalid_bic'),
  street: { length: { maximum: 70 }, ...abroad(checkLatin) },
  city: { length: { maximum: 35 }, ...abroad(checkLatin) },
  country: abroad((country) => !/^[A-Z]{2}$/.test(normalizeCode(country)) && 'invalid_country_code'),
};

/** @type {Rules} */
export const signedMandateRules = {
  ...mandateRules,
  isAccepted: { custom: { test: (isAccepted) => !isAccepted && 'mandate_not_accepted' } },
};

/** One signed before the portal came keeps its reference, and the day of its last debit. @param {CalendarDate} today @returns {Rules} */
export const paperMandateRules = (today) => ({
  ...mandateRules,
  signedOn: {
    presence: true,
    calendarDate: true,
    custom: {
      test: (date, { lastUsedOn }) =>
        date > today ? 'date_in_future' : !!date && lapseDateOf(lastUsedOn || date) <= today && 'mandate_lapsed',
    },
  },
  lastUsedOn: {
    calendarDate: true,
    custom: {
      test: (date, { signedOn }) => !!date && (date > today ? 'date_in_future' : date < signedOn && 'before_signature'),
    },
  },
  reference: {
    length: { maximum: 35 },
    custom: {
      test: (text) =>
        !!text?.trim() && /[^A-Za-z\d/?:().,'+ -]|^\/|\/\/|\/$/.test(text.trim()) && 'invalid_mandate_reference',
    },
  },
});

/** @type {Rules} */
export const rejectionRules = { reason: { presence: true, inclusion: REJECTION_CODES } };
