import { lotNumberKey } from '#domain/property/buildings.js';
import { IMPORT_LIMITS } from '#domain/property/imports.js';
import { textOf } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { createLotReader } from './lotReader.js';
import { isSeller, readHolder } from './owners/holders.js';
import { kindOfRepeat } from './owners/jointRows.js';
import { isStray, kindOfRow } from './rowKinds.js';
import { rowReaders } from './rowReader.js';
import { createTotals } from './totals.js';

/**
 * @import { Column } from './columns.js'
 * @import { ListRow } from './keyRows.js'
 * @import { Premises } from './lotReader.js'
 * @import { Holder } from './owners/holders.js'
 * @import { Corrections } from './reading.js'
 * @import { Notes, RowReader } from './rowReader.js'
 */

/**
 * @typedef {object} ListedLot
 * @property {number} row
 * @property {Premises} lot
 * @property {Holder[]} holders What its own row, and the further ones, say about its owners.
 * @property {Holder[]} [heading] The owners named on rows of their own just above it; none after a total.
 */

/** Keeps a reading small, whatever the file. */
const MAX_FINDINGS = 50_000;
const MAX_OWNER_ROWS = 50;

/**
 * Reads the rows under the header as lots, and checks them against the totals that the file itself states.
 * @param {{ rows: ListRow[], columns: Column[], delimiter: string | null }} list
 * @param {Notes} notes
 * @param {Corrections} corrections
 */
export function readLotRows({ rows, columns, delimiter }, notes, corrections) {
  const { problems, warnings, questions } = notes;
  const readerOf = rowReaders(columns, notes);
  const lotReader = createLotReader(columns, corrections);
  const totals = createTotals(lotReader);
  /** @type {ListedLot[]} */
  const listed = [];
  /** @type {Map<string, ListedLot>} */
  const byNumber = new Map();
  /** @type {Holder[]} */
  const sellers = [];
  const totalWarnings = [];
  let lotCount = 0;
  /** @type {ListedLot | undefined} The lot that a row about an owner alone would continue. */
  let open;
  /** @type {Holder[] | undefined} */
  let heading;

  /**
   * @param {Holder[]} holders
   * @param {Holder} holder
   */
  function addHolder(holders, holder) {
    if (holders.length < MAX_OWNER_ROWS) holders.push(holder);
    else problems.push(finding('tooManyOwners', { row: holder.row, params: { max: MAX_OWNER_ROWS } }));
  }

  /**
   * @param {ListedLot} first
   * @param {Premises} lot
   * @param {Holder} holder
   */
  function takeRepeat(first, lot, holder) {
    const kind = kindOfRepeat(first, lot, holder);
    const details = { row: holder.row, value: lot.number, params: { firstRow: first.row } };
    if (kind === 'perhapsJoint' && !questions.includes('jointRows')) questions.push('jointRows');
    if (kind === 'repeated') problems.push(finding('repeatedLot', details));
    else if (kind === 'perhapsJoint' && !corrections.jointRows) problems.push(finding('jointOrRepeated', details));
    else addHolder(first.holders, holder);
    if (kind === 'likelyJoint')
      warnings.push(
        finding('takenAsJoint', { ...details, value: holder.names.join(' / '), params: { number: lot.number } }),
      );
  }

  /** @param {RowReader} reader */
  function takeLot(reader) {
    const isKnown = (/** @type {string} */ number) => byNumber.has(lotNumberKey(number));
    const problemsBefore = problems.length;
    const lot = lotReader.readLot(reader, isKnown);
    const holder = readHolder(reader, corrections);
    // An open question holds back the import, but not the lot from the preview.
    const isSound = problems.slice(problemsBefore).every(({ code }) => code === 'balanceSign');
    const first = byNumber.get(lotNumberKey(lot.number));
    open = first ?? { row: reader.row, lot, holders: [holder], heading };
    heading = undefined;
    if (first) return takeRepeat(first, lot, holder);
    if (lot.number) byNumber.set(lotNumberKey(lot.number), open);
    if (!isSound) return;
    listed.push(open);
    totals.add(lot);
  }

  /**
   * Under a lot that has an owner, such a row names another. Otherwise it heads the lots that follow.
   * @param {RowReader} reader
   * @param {boolean} isBareName
   */
  function takeOwner(reader, isBareName) {
    const holder = readHolder(reader, corrections);
    if (isSeller(reader)) return void sellers.push(holder);
    const lot = open?.holders[0].names.length || holder.names.length === 0 ? open : undefined;
    addHolder(lot?.holders ?? (heading ??= []), holder);
    if (lot && isBareName) {
      warnings.push(
        finding('takenAsJoint', {
          row: reader.row,
          value: holder.names.join(' / '),
          params: { number: lot.lot.number },
        }),
      );
    }
  }

  for (const [index, listRow] of rows.entries()) {
    if (problems.length + warnings.length > MAX_FINDINGS) throw new Unreadable('tooManyFindings');
    const { number: row, cells, isShifted } = listRow;
    const kind = isStray(listRow, rows[index - 1]) ? 'note' : kindOfRow(cells, columns);
    if (kind === 'blank') continue;
    // A name alone, set apart from the lot above, is more likely a title than one of its owners.
    const isApart = kind === 'name' && open?.holders[0].names.length && rows[index - 1].number < row - 1;
    if (kind === 'note' || isApart) {
      warnings.push(finding('skippedRow', { row, value: cells.map(textOf).filter(Boolean).join(' ') }));
      open = undefined;
      continue;
    }
    if (kind === 'total' || kind === 'figures') {
      const mismatches = totals.mismatchesIn(cells, row);
      if (kind === 'total' || mismatches.length === 0 || problems.length > 0) {
        totalWarnings.push(...mismatches);
        totals.close();
        [open, heading] = [undefined, []];
        if (kind === 'figures') warnings.push(finding('takenAsTotal', { row }));
        continue;
      }
    }

    const isOwner = kind === 'name' || kind === 'owner';
    if (!isOwner) lotCount += 1;
    if (isShifted) problems.push(finding('shiftedRow', { row, params: { delimiter: delimiter ?? '' } }));
    else if (isOwner) takeOwner(readerOf(listRow), kind === 'name');
    else takeLot(readerOf(listRow));
    if (byNumber.size + sellers.length > IMPORT_LIMITS.rows)
      throw new Unreadable('tooManyRows', { max: IMPORT_LIMITS.rows });
  }

  if (lotCount === 0) problems.push(finding('noLots'));
  for (const { row, names, emails } of heading ?? [])
    warnings.push(finding('skippedRow', { row, value: [...names, ...emails].join(' ') }));
  // Rows with problems are missing from the sums, which would make every total look wrong.
  if (problems.length === 0) warnings.push(...totalWarnings, ...totals.baseMismatches());
  return { listed, sellers, totals: totals.list() };
}
