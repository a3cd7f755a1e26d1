export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 256 * 1024 * 1024,
  rows: 20_000,
  /** Leaves room for titles, subtotals and further rows of a lot around the largest list. */
  records: 100_000,
  columns: 200,
};

/** What a spreadsheet's column can stand for. A description only helps to tell the type. */
export const COLUMN_ROLES = /** @type {const} */ ([
  'number',
  'shares',
  'key',
  'type',
  'description',
  'floor',
  'surfaceM2',
  'ownerName',
  'ownerFirstName',
  'email',
  'ignored',
]);

/** @typedef {(typeof COLUMN_ROLES)[number]} ColumnRole */

/** @type {ColumnRole[]} The roles that only one column can have. */
export const SINGLE_COLUMN_ROLES = ['number', 'shares', 'type', 'floor', 'surfaceM2'];

/**
 * A column's name in a spreadsheet: A, B… Z, AA.
 * @param {number} index
 * @returns {string}
 */
export function columnLetter(index) {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}
