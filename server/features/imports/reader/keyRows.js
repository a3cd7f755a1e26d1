import maxBy from 'lodash/maxBy.js';
import { LOT_LIMITS, lotNumberKey } from '#domain/property/buildings.js';
import { foldText, wordsOf } from '#domain/words.js';
import { isBlank, textOf } from '#server/tables/cells.js';
import { Unreadable } from '#server/tables/findings.js';
import { keyNameOf, meaningOf } from './headings.js';
import { kindOfRow } from './rowKinds.js';

/** @import { Table } from '#server/tables/index.js' */
/** @import { Column } from './columns.js' */

/** @typedef {Table['rows'][number] & { origins?: Record<number, number> }} ListRow `origins`: each moved cell's row. */

const MAX_LABEL_LENGTH = 200;
const MAX_ROWS_OF_A_LOT = 50;

const bare = (/** @type {import('#server/tables/cells.js').Cell} */ cell) => wordsOf(textOf(cell)).join(' ');

/**
 * Rewrites a list that has a row for each lot and key as the usual one, which has a column for each key.
 * @param {ListRow[]} rows
 * @param {Column[]} columns
 * @returns {{ rows: ListRow[], columns: Column[] }}
 */
export function spreadKeyRows(rows, columns) {
  const [names, shares, numbers] = ['keyName', 'shares', 'number'].map((role) =>
    columns.find((column) => column.role === role),
  );
  if (!names || !shares || !numbers) return { rows, columns };
  const others = columns.filter((column) => column !== names && column !== shares);
  const compared = others.filter((column) => column.role !== 'ignored' && column !== numbers);
  const labelOf = (/** @type {ListRow} */ { cells }) =>
    textOf(cells[names.index] ?? '')
      .slice(0, MAX_LABEL_LENGTH)
      .replace(/^\d+ ?[-–:.]? (?=\p{L})/u, '');
  const listed = rows
    .map((row) => ({ row, kind: kindOfRow(row.cells, columns), label: labelOf(row) }))
    .filter(({ kind }) => kind !== 'blank');

  /** @type {Map<string, Column>} */
  const keys = new Map();
  for (const { kind, label } of listed) {
    if (kind !== 'lot' || isBlank(label) || keys.has(foldText(label))) continue;
    if (keys.size > LOT_LIMITS.keys) throw new Unreadable('tooManyKeys', { max: LOT_LIMITS.keys });
    const meaning = meaningOf(label);
    const rank = meaning?.role === 'shares' ? meaning.rank : -1;
    const index = columns.length + keys.size;
    keys.set(foldText(label), { index, heading: label, role: 'key', rank, keyName: keyNameOf(label), values: [] });
  }
  const general = maxBy([...keys.values()], 'rank');
  if (!general || general.rank < 0)
    throw new Unreadable('noGeneralKey', { keys: [...keys.values()].map(({ heading }) => heading).join(' | ') });
  Object.assign(general, { role: 'shares', keyName: null });

  /** @type {ListRow[]} */
  const spread = [];
  /** @type {Map<string, ListRow[]>} */
  const rowsOfLot = new Map();
  let lastNumber = '';
  for (const { row, kind, label } of listed) {
    const key = kind === 'lot' && isBlank(label) ? general : keys.get(foldText(label));
    const written = lotNumberKey(textOf(row.cells[numbers.index] ?? ''));
    const number = kind === 'lot' ? written || lastNumber : '';
    lastNumber = number;
    const siblings = number ? (rowsOfLot.get(number) ?? []) : [];
    const agrees = (/** @type {ListRow} */ { cells }) =>
      compared.every(
        ({ index }) =>
          isBlank(row.cells[index] ?? '') || !cells[index] || bare(cells[index]) === bare(row.cells[index]),
      );
    let target = key && !row.isShifted && siblings.findLast((other) => !other.origins?.[key.index] && agrees(other));
    if (!target) {
      target = { ...row, cells: Array(columns.length + keys.size).fill('') };
      spread.push(target);
      rowsOfLot.set(number, [...siblings.slice(-MAX_ROWS_OF_A_LOT), target]);
    }
    for (const { index } of others) if (target.cells[index] === '') target.cells[index] = row.cells[index] ?? '';
    if (!key) continue;
    const figure = row.cells[shares.index] ?? '';
    target.cells[key.index] = figure;
    target.origins = { ...target.origins, [key.index]: row.number };
    key.values.push(figure);
  }
  return { rows: spread, columns: [...others, ...keys.values()] };
}
