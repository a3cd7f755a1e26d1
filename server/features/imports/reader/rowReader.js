import groupBy from 'lodash/groupBy.js';
import { isBlank, isSpreadsheetError, textOf } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';

/**
 * @import { ColumnRole } from '#domain/property/imports.js'
 * @import { Cell } from '#server/tables/cells.js'
 * @import { Finding } from '#server/tables/findings.js'
 * @import { Column } from './columns.js'
 * @import { ListRow } from './keyRows.js'
 * @import { Corrections, Question } from './reading.js'
 */

/** @type {ColumnRole[]} A failed formula cannot pass for an empty cell in these. */
const VITAL_ROLES = ['number', 'shares', 'key', 'ownerName', 'ownerCode', 'balance', 'debit', 'credit'];
/** These leave a detail empty, and let the import go on. */
const WARNINGS = ['emptiedErrorCell', 'unnumberedFloor', 'badPhone', 'unknownCapacity', 'unknownDelivery'];

/** @typedef {ReturnType<typeof createNotes>} Notes */

/**
 * Gathers what there is to tell staff about a file.
 * @param {Corrections} corrections
 */
export function createNotes(corrections) {
  /** @type {Finding[]} */
  const problems = [];
  /** @type {Finding[]} */
  const warnings = [];
  /** @type {Question[]} */
  const questions = [];

  /**
   * Puts a question once. It is a problem until staff have answered.
   * @param {Question} question
   * @param {string} code
   * @param {Parameters<typeof finding>[1]} details
   */
  function ask(question, code, details) {
    if (questions.includes(question)) return;
    questions.push(question);
    if (!corrections[question]) problems.push(finding(code, details));
  }
  return { problems, warnings, questions, ask };
}

/** @typedef {ReturnType<ReturnType<typeof rowReaders>>} RowReader */

/**
 * Gives each row a reader of its cells, which notes what it cannot read and gives null for it.
 * @param {Column[]} columns
 * @param {Notes} notes
 */
export function rowReaders(columns, { problems, warnings, ask }) {
  const byRole = groupBy(columns, 'role');
  const columnsOf = (/** @type {ColumnRole} */ role) => byRole[role] ?? [];

  return (/** @type {ListRow} */ { number: row, cells, origins }) => {
    /**
     * @template T
     * @param {Column | undefined} column
     * @param {(cell: Cell) => T} read
     * @param {string} [codeIfBlank]
     * @returns {T | null}
     */
    function take(column, read, codeIfBlank) {
      if (!column) return null;
      const cell = cells[column.index] ?? '';
      try {
        if (isSpreadsheetError(cell))
          throw new Unreadable(VITAL_ROLES.includes(column.role) ? 'errorCell' : 'emptiedErrorCell');
        if (!isBlank(cell)) return read(cell);
        if (codeIfBlank) throw new Unreadable(codeIfBlank);
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        const { code, params } = error;
        const details = { row: origins?.[column.index] ?? row, column: column.heading, value: textOf(cell), params };
        (WARNINGS.includes(code) ? warnings : problems).push(finding(code, details));
      }
      return null;
    }
    /** @type {<T>(role: ColumnRole, read: (cell: Cell) => T, codeIfBlank?: string) => T | null} */
    const one = (role, read, codeIfBlank) => take(columnsOf(role)[0], read, codeIfBlank);
    /** @type {<T>(role: ColumnRole, read: (cell: Cell) => T) => (T | null)[]} */
    const each = (role, read) => columnsOf(role).map((column) => take(column, read));
    /** @type {Notes['ask']} */
    const askHere = (question, code, details) => ask(question, code, { row, ...details });
    return { row, take, one, each, columnsOf, ask: askHere };
  };
}
