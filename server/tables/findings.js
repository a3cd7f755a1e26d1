/**
 * Something to tell staff about a file. A problem stops the import and a warning does not.
 * @typedef {object} Finding
 * @property {string} code Names its text in server/texts/tables.js, or in the texts of the subject that found it.
 * @property {number | null} row As a spreadsheet numbers it; null when the whole file is meant.
 * @property {string | null} column
 * @property {string | null} value
 * @property {Record<string, string | number>} params
 */

const MAX_QUOTED_LENGTH = 80;

/**
 * @param {string} code
 * @param {{ row?: number, column?: string, value?: string | number, params?: Finding['params'] }} [details]
 * @returns {Finding}
 */
export function finding(code, { row, column, value, params = {} } = {}) {
  return {
    code,
    row: row ?? null,
    column: column ?? null,
    value: value === undefined ? null : String(value).slice(0, MAX_QUOTED_LENGTH),
    params,
  };
}

/** Thrown for a file, or a cell, that cannot be read with certainty. */
export class Unreadable extends Error {
  /**
   * @param {string} code
   * @param {Finding['params']} [params]
   */
  constructor(code, params = {}) {
    super(code);
    this.code = code;
    this.params = params;
  }
}
