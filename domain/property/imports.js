export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 256 * 1024 * 1024,
  rows: 20_000,
  /** Leaves room for titles, subtotals and further rows of a lot around the largest list. */
  records: 100_000,
  columns: 200,
};

/** A file lists lots, owners' balances at a date, or what the year's accounts leave each owner to pay or to be credited. */
export const IMPORT_KINDS = /** @type {const} */ (['lots', 'balances', 'adjustment']);

/** What an import of lots does only if staff say so. */
export const OFFER_KINDS = /** @type {const} */ (['dropLot', 'dropKey', 'respell', 'revoke', 'addSeller']);

/** What can have been built on an import, which then stays. */
export const UNDO_OBSTACLES = /** @type {const} */ ([
  'laterImport',
  'money',
  'owners',
  'records',
  'edits',
  'forgotten',
]);

/** What a spreadsheet's column can stand for. A description only helps to tell the type. */
export const COLUMN_ROLES = /** @type {const} */ ([
  'number',
  'shares',
  'key',
  'keyName',
  'type',
  'description',
  'floor',
  'surfaceM2',
  'ownerCode',
  'ownerTitle',
  'ownerName',
  'ownerFirstName',
  'accountName',
  'capacity',
  'email',
  'phone',
  'address',
  'postcode',
  'city',
  'country',
  'delivery',
  'balance',
  'balanceSide',
  'debit',
  'credit',
  'ignored',
]);

/** @typedef {(typeof COLUMN_ROLES)[number]} ColumnRole */

/** @type {ColumnRole[]} A `debit` is owed, a `credit` is not, and a `balance` says which by a sign or its `balanceSide`. */
export const BALANCE_ROLES = ['balance', 'debit', 'credit'];

/** @type {ColumnRole[]} What a column can stand for in a list of balances. */
export const BALANCE_LIST_ROLES = [
  'ownerCode',
  'ownerTitle',
  'ownerName',
  'ownerFirstName',
  ...BALANCE_ROLES,
  'balanceSide',
  'ignored',
];

/** @type {ColumnRole[]} The roles that only one column can have. */
export const SINGLE_COLUMN_ROLES = [
  'accountName',
  'number',
  'shares',
  'type',
  'floor',
  'surfaceM2',
  'keyName',
  'ownerCode',
  'capacity',
  'postcode',
  'city',
  'country',
  'delivery',
  'balanceSide',
  ...BALANCE_ROLES,
];

/**
 * A column's name in a spreadsheet: A, B… Z, AA.
 * @param {number} index
 * @returns {string}
 */
export function columnLetter(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}
