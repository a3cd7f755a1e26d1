import memoize from 'lodash/memoize.js';
import { textOf } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';
import { sharesReader, surfaceReader } from './figures.js';
import { readFloor } from './floors.js';
import { numberReader } from './lotNumbers.js';
import { readLotType } from './lotTypes.js';

/**
 * @import { LotType } from '#domain/schemas/lots.js'
 * @import { Cell } from '#server/tables/cells.js'
 * @import { Column } from './columns.js'
 * @import { Corrections } from './reading.js'
 * @import { RowReader } from './rowReader.js'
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
 * @property {string[]} emails Those on this lot's own rows, which are all that may be given access to it.
 */

/** @typedef {Omit<ImportedLot, 'ownerName' | 'emails'>} Premises */

const MAX_TYPE_LENGTH = 80;
const shortText = (/** @type {Cell} */ cell) => textOf(cell).slice(0, MAX_TYPE_LENGTH);

/**
 * Reads what rows say about the lots themselves.
 * @param {Column[]} columns
 * @param {Corrections} corrections
 */
export function createLotReader(columns, { types }) {
  const withRole = (/** @type {string} */ wanted) => columns.filter(({ role }) => role === wanted);
  const chosenTypes = new Map(types?.map(({ value, type }) => [value, type]));
  const shareColumns = [...withRole('shares'), ...withRole('key')];
  const shareReaders = new Map(shareColumns.map((column) => [column, sharesReader(column.values)]));
  const readNumber = numberReader(withRole('number')[0].values);
  const readSurface = surfaceReader(withRole('surfaceM2')[0]?.values ?? []);
  const floorOf = memoize(readFloor);
  const typeOf = memoize(readLotType, (text, descriptions) => [text, ...descriptions].join('\n'));
  /** @type {Map<Column, number>} The denominator that each column of shares first gave. */
  const bases = new Map();

  /** @param {Column} column */
  const sharesOf = (column) => (/** @type {Cell} */ cell) => {
    const { shares, base } = /** @type {ReturnType<typeof sharesReader>} */ (shareReaders.get(column))(cell);
    const usualBase = bases.get(column) ?? base;
    if (base !== null && usualBase !== null) {
      if (base !== usualBase) throw new Unreadable('mixedBases', { base: usualBase });
      bases.set(column, base);
    }
    return shares;
  };

  /** @param {Cell} cell */
  function readNumberedFloor(cell) {
    const floor = floorOf(cell);
    if (floor === null) throw new Unreadable('unnumberedFloor');
    return floor;
  }

  /**
   * @param {RowReader} reader
   * @param {(number: string) => boolean} isKnown A further row of a known lot need not repeat its shares.
   * @returns {Premises}
   */
  function readLot({ take, one, each }, isKnown) {
    const descriptions = each('description', shortText).map((text) => text ?? '');
    const readType = (/** @type {Cell} */ cell) => {
      const type = chosenTypes.get(shortText(cell)) ?? typeOf(shortText(cell), descriptions);
      if (!type) throw new Unreadable('unknownType');
      return type;
    };
    const number = one('number', readNumber, 'noNumber') ?? '';
    const [general, ...keys] = shareColumns;
    return {
      number,
      type: one('type', readType) ?? typeOf('', descriptions),
      floor: one('floor', readNumberedFloor),
      surfaceM2: one('surfaceM2', readSurface),
      shares: take(general, sharesOf(general), isKnown(number) ? undefined : 'noShares') ?? 0,
      keys: Object.fromEntries(keys.map((column) => [column.keyName, take(column, sharesOf(column)) ?? 0])),
    };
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

  return { readLot, readTotal, shareColumns, bases };
}
