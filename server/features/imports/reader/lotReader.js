import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import uniq from 'lodash/uniq.js';
import { LOT_LIMITS } from '#domain/buildings.js';
import { isBlank, isSpreadsheetError, textOf } from '#server/tables/cells.js';
import { sharesReader, surfaceReader } from './figures.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { readFloor } from './floors.js';
import { numberReader } from './lotNumbers.js';
import { readLotType } from './lotTypes.js';
import { joinOwnerNames, readEmails, readName } from './people.js';

/**
 * @import { LotType } from '#domain/schemas/lots.js'
 * @import { Cell } from '#server/tables/cells.js'
 * @import { Column } from './columns.js'
 * @import { Finding } from '#server/tables/findings.js'
 */

/**
 * @typedef {object} ImportedLot
 * @property {string} number
 * @property {LotType | null} type
 * @property {number | null} floor
 * @property {number | null} surfaceM2
 * @property {number} shares
 * @property {Record<string, number>} keys
 * @property {string | null} ownerName
 * @property {string[]} emails
 */

const MAX_TYPE_LENGTH = 80;
/** A failed formula cannot pass for an empty cell in these. */
const VITAL_ROLES = ['number', 'shares', 'key'];

/**
 * Reads rows as lots, and keeps what it has to say about them.
 * @param {Column[]} columns
 * @param {Map<string, LotType>} chosenTypes What staff said that an unknown word means.
 */
export function createLotReader(columns, chosenTypes) {
  const byRole = groupBy(columns, 'role');
  const shareColumns = [...byRole.shares, ...(byRole.key ?? [])];
  const shareReaders = new Map(shareColumns.map((column) => [column, sharesReader(column.values)]));
  const readNumber = numberReader(byRole.number[0].values);
  const readSurface = surfaceReader(byRole.surfaceM2?.[0].values ?? []);
  const floorOf = memoize(readFloor);
  const typeOf = memoize(readLotType, (text, descriptions) => [text, ...descriptions].join('\n'));
  /** @type {Map<Column, number>} The denominator that each column of shares first gave. */
  const bases = new Map();
  /** @type {Finding[]} */
  const problems = [];
  /** @type {Finding[]} */
  const warnings = [];

  /**
   * @param {Column} column
   * @param {Cell} cell
   */
  function readShares(column, cell) {
    const { shares, base } = /** @type {ReturnType<typeof sharesReader>} */ (shareReaders.get(column))(cell);
    const usualBase = bases.get(column) ?? base;
    if (base !== null && usualBase !== null) {
      if (base !== usualBase) throw new Unreadable('mixedBases', { base: usualBase });
      bases.set(column, base);
    }
    return shares;
  }

  /**
   * @param {Cell[]} cells
   * @param {number} row
   * @returns {{ lot: ImportedLot, isSound: boolean }}
   */
  function readLot(cells, row) {
    const problemsBefore = problems.length;
    /**
     * @template T
     * @param {Column | undefined} column
     * @param {(cell: Cell) => T} read
     * @param {string} [codeIfBlank]
     * @returns {T | null}
     */
    const take = (column, read, codeIfBlank) => {
      const cell = column ? (cells[column.index] ?? '') : '';
      if (column && isSpreadsheetError(cell)) {
        const isVital = VITAL_ROLES.includes(column.role);
        const details = { row, column: column.heading, value: textOf(cell) };
        (isVital ? problems : warnings).push(finding(isVital ? 'errorCell' : 'emptiedErrorCell', details));
        return null;
      }
      try {
        if (!isBlank(cell)) return read(cell);
        if (codeIfBlank) throw new Unreadable(codeIfBlank);
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        problems.push(finding(error.code, { row, column: column?.heading, value: textOf(cell), params: error.params }));
      }
      return null;
    };
    const namesIn = (/** @type {Column[]} */ some = []) => some.map((column) => take(column, readName) ?? '');
    const shortText = (/** @type {Cell} */ cell) => textOf(cell).slice(0, MAX_TYPE_LENGTH);
    const descriptions = (byRole.description ?? []).map((column) => take(column, shortText) ?? '');

    const readType = (/** @type {Cell} */ cell) => {
      const type = chosenTypes.get(shortText(cell)) ?? typeOf(shortText(cell), descriptions);
      if (!type) throw new Unreadable('unknownType');
      return type;
    };
    const readNumberedFloor = (/** @type {Cell} */ cell) => {
      const floor = floorOf(cell);
      if (floor === null) warnings.push(finding('unnumberedFloor', { row, value: textOf(cell) }));
      return floor;
    };

    const lot = {
      number: take(byRole.number[0], readNumber, 'noNumber') ?? '',
      type: take(byRole.type?.[0], readType) ?? typeOf('', descriptions),
      floor: take(byRole.floor?.[0], readNumberedFloor),
      surfaceM2: take(byRole.surfaceM2?.[0], readSurface),
      shares: take(byRole.shares[0], (cell) => readShares(byRole.shares[0], cell), 'noShares') ?? 0,
      keys: Object.fromEntries(
        (byRole.key ?? []).map((column) => [column.keyName, take(column, (cell) => readShares(column, cell)) ?? 0]),
      ),
      ownerName: joinOwnerNames(namesIn(byRole.ownerName), namesIn(byRole.ownerFirstName)),
      emails: uniq((byRole.email ?? []).flatMap((column) => take(column, readEmails) ?? [])),
    };
    if (lot.ownerName && lot.ownerName.length > LOT_LIMITS.ownerName) {
      problems.push(finding('tooLong', { row, value: lot.ownerName, params: { max: LOT_LIMITS.ownerName } }));
    }
    if (lot.emails.length > LOT_LIMITS.emails) {
      problems.push(finding('tooManyEmails', { row, params: { max: LOT_LIMITS.emails } }));
    }
    return { lot, isSound: problems.length === problemsBefore };
  }

  /**
   * The figure that a totals row gives for a column, if it has one.
   * @param {Cell[]} cells
   * @param {Column} column
   */
  function readTotal(cells, column) {
    try {
      return shareReaders.get(column)?.(cells[column.index] ?? '').shares ?? null;
    } catch (error) {
      if (error instanceof Unreadable) return null;
      throw error;
    }
  }

  return { readLot, readTotal, shareColumns, bases, problems, warnings };
}
