import { electronicFormatIBAN, isValidIBAN } from 'ibantools';
import { GENERAL_KEY, hasTooManyDecimals, SHARE_DECIMALS } from '#domain/shares.js';
import { foldText } from '#domain/words.js';
import { CARD_PAYEES, LOT_TYPES } from './lots.js';

/** @import { Rules } from '#domain/validation.js' */

export const LOT_LIMITS = {
  number: 20,
  ownerName: 200,
  shares: 100_000_000,
  surfaceM2: 100_000,
  lowestFloor: -20,
  highestFloor: 100,
  keys: 50,
  keyName: 80,
  emails: 10,
};

/** What a SEPA transfer carries of a name. */
export const MAX_ACCOUNT_HOLDER_LENGTH = 70;
const STRIPE_ACCOUNT = /^acct_\w{1,60}$/;

/**
 * The stored form of an IBAN, however it was spaced.
 * @param {string} text
 */
export const normalizeIban = (text) => electronicFormatIBAN(text.replace(/^\s*iban\s*:?|[\s.]/gi, '')) ?? '';

/**
 * What makes two lot numbers the same lot: "012 b" is "12B", since spreadsheets drop leading zeros on saving.
 * @param {string} number
 */
export const lotNumberKey = (number) =>
  foldText(number)
    .replace(/\s/g, '')
    .replace(/^0+(?=\d)/, '');

/** The manager whom owners see. @type {Rules} */
export const shownManagerRules = {
  managerName: { presence: true, length: { maximum: 120 } },
  managerPhone: { presence: true, phone: true },
};

/** @type {Rules} */
export const buildingRules = {
  name: { presence: true, length: { maximum: 120 } },
  address: { presence: true, length: { maximum: 300 } },
  ...shownManagerRules,
  iban: { custom: { test: (iban) => Boolean(iban?.trim()) && !isValidIBAN(normalizeIban(iban)) && 'invalid_iban' } },
  accountHolder: { length: { maximum: MAX_ACCOUNT_HOLDER_LENGTH } },
  cardPayee: { presence: true, inclusion: CARD_PAYEES },
  stripeAccountId: {
    custom: {
      test(account, { cardPayee }) {
        if (cardPayee !== 'connected') return undefined;
        if (!account?.trim()) return 'required';
        return !STRIPE_ACCOUNT.test(account.trim()) && 'invalid_stripe_account';
      },
    },
  },
};

/** @type {Rules[string]} */
export const sharesRules = {
  presence: true,
  numericality: { greaterThanOrEqualTo: 0, lessThanOrEqualTo: LOT_LIMITS.shares },
  custom: { test: (shares) => hasTooManyDecimals(Number(shares)) && `too_many_decimals:${SHARE_DECIMALS}` },
};

/** @type {Rules[string]} */
export const keyNameRules = {
  presence: true,
  length: { maximum: LOT_LIMITS.keyName },
  custom: { test: (name) => foldText(name?.trim() ?? '') === GENERAL_KEY && 'repeated_key' },
};

/** @type {Rules[string]} */
export const ownerNameRules = { length: { maximum: LOT_LIMITS.ownerName } };

/** @type {Rules} */
export const lotRules = {
  number: { presence: true, length: { maximum: LOT_LIMITS.number } },
  type: { presence: true, inclusion: LOT_TYPES },
  floor: {
    numericality: {
      onlyInteger: true,
      greaterThanOrEqualTo: LOT_LIMITS.lowestFloor,
      lessThanOrEqualTo: LOT_LIMITS.highestFloor,
    },
  },
  surfaceM2: { numericality: { greaterThanOrEqualTo: 0, lessThanOrEqualTo: LOT_LIMITS.surfaceM2 } },
  shares: sharesRules,
  ownerName: ownerNameRules,
};
