// A list of owners with an amount each: their balances, or the year's adjustment.
import sortBy from 'lodash/sortBy.js';
import { BALANCE_LIST_ROLES, BALANCE_ROLES, IMPORT_LIMITS } from '#domain/property/imports.js';
import { foldText } from '#domain/words.js';
import { isBlank, textOf } from '#server/tables/cells.js';
import { finding, Unreadable } from '#server/tables/findings.js';
import { checkColumns } from './columns.js';
import { joinWithSubheadings } from './header.js';
import { meaningOf as meaningAmongLots } from './headings.js';
import { readBalance } from './owners/balances.js';
import { readCode, readDetail } from './owners/details.js';
import { readName, withTitle } from './owners/people.js';
import { emptyBalanceReading } from './reading.js';
import { isStray } from './rowKinds.js';
import { createNotes, rowReaders } from './rowReader.js';
import { understandTable } from './table.js';
import { meaning, RANK, vocabularyOf } from './vocabulary.js';

/** @import { Column } from './columns.js' */
/** @import { BalanceReading, BalanceRow, Corrections } from './reading.js' */

const OWNER_ROLES = ['ownerCode', 'ownerName'];
const TOTAL =
  /^[^a-z\d]*(?:(?:sous|sub|grand|ss?)[ ./-]*)?(?:total|totaux|totals|cumul|solde general)\b|^(?:somme|sum)$/;
const CODE_THEN_NAME = /^([a-z]{0,3}\d{3,}\w*)[ :–-]+(\p{L}.*)$/iu;

/**
 * With no lots about, a plain "Code" or "Libellé" is the owner's, and a plain "Montant" is their amount.
 * @param {string} heading
 */
function meaningOf(heading) {
  const known = meaningAmongLots(heading);
  if (known && BALANCE_LIST_ROLES.includes(known.role)) return known;
  const { says } = vocabularyOf(heading);
  if (says(/^(?:code|ref|reference|id|identifiant)(?: (?:paiement|virement|payment))?$/)) {
    return meaning('ownerCode', RANK.guess);
  }
  if (says(/^(?:libelle|intitule|designation|tiers|client|(?:nom|name) (?:compte|tiers)|account name)$/)) {
    return meaning('ownerName', RANK.guess);
  }
  if (says(/^(?:(?:montant|solde) )?(?:regul\w*|adjustment|ajustement|apurement)(?: (?:charges|eur\w*))?$/)) {
    return meaning('balance');
  }
  if (says(/^(?:(?:montant|solde) )?(?:rembourser|trop (?:percu|verse)|refund|avoir)(?: eur\w*)?$/)) {
    return meaning('credit');
  }
  if (says(/^(?:(?:montant|solde) )?(?:regler|appeler)(?: eur\w*)?$/)) return meaning('debit');
  if (says(/^(?:montant|amount|ecart|difference)(?: eur\w*)?$/)) return meaning('balance', RANK.guess);
  return meaning('ignored');
}

/** @type {import('#server/tables/header.js').Vocabulary} */
const vocabulary = {
  roleOf(heading) {
    const { role } = meaningOf(heading);
    return role === 'ignored' ? null : role;
  },
  isComplete: (roles) => [OWNER_ROLES, BALANCE_ROLES].every((some) => some.some((role) => roles.has(role))),
  joinBelow: joinWithSubheadings,
};

/** @param {Column[]} columns */
function checkBalanceColumns(columns) {
  const lacks = (/** @type {string[]} */ roles) => !columns.some(({ role }) => roles.includes(role));
  const headings = columns.slice(0, 20).map(({ heading }) => heading);
  const params = { headings: headings.join(' | ') };
  return [
    ...checkColumns(columns, []),
    ...(lacks(OWNER_ROLES) ? [finding('noOwnerColumn', { params })] : []),
    ...(lacks(BALANCE_ROLES) ? [finding('noAmountColumn', { params })] : []),
  ];
}

/** @param {import('./rowReader.js').RowReader} reader */
function readOwner({ one, each }) {
  const code = one('ownerCode', readCode);
  const [firstName] = each('ownerFirstName', readName);
  const [title] = each('ownerTitle', readDetail);
  const name = [firstName, each('ownerName', readName).find(Boolean)].filter(Boolean).join(' ') || null;
  // Ledgers print "450001 TÉMOIN Ana" in one cell.
  const together = code && name ? null : CODE_THEN_NAME.exec(code ?? name ?? '');
  return together ? { code: together[1], name: together[2] } : { code, name: name && withTitle(name, title) };
}

/**
 * @param {import('#server/tables/index.js').Table} table
 * @param {Column[]} columns
 * @param {Corrections} corrections
 */
function readRows({ rows: written, delimiter }, columns, corrections) {
  const notes = createNotes(corrections);
  const { problems, warnings, questions } = notes;
  const readerOf = rowReaders(columns, notes);
  const read = columns.filter(({ role }) => role !== 'ignored');
  /** Two empty columns, or a dash, are how ledgers write zero. One empty column, or "n/a", says nothing. */
  const lacksAmount = (/** @type {import('#server/tables/cells.js').Cell[]} */ cells) =>
    read.some(({ role, index }) => {
      const cell = cells[index] ?? '';
      if (!BALANCE_ROLES.includes(role) || !isBlank(cell)) return false;
      return cell === '' ? role === 'balance' : /[\p{L}?]/u.test(textOf(cell));
    });
  /** @type {BalanceRow[]} */
  const rows = [];
  let sum = 0;
  // A subtotal closes the rows since some earlier total.
  const stops = new Set([0]);

  for (const [index, listRow] of written.entries()) {
    const { number: row, cells, isShifted } = listRow;
    if (rows.length + problems.length > IMPORT_LIMITS.rows) {
      throw new Unreadable('tooManyRows', { max: IMPORT_LIMITS.rows });
    }
    const filled = cells.filter((cell) => !isBlank(cell));
    const isHeaderAgain = read.filter((column) => cells[column.index] === column.heading).length > 1;
    if (filled.length === 0 || isHeaderAgain) continue;
    const skip = () => warnings.push(finding('skippedNote', { row, value: filled.map(textOf).join(' ') }));
    if (isStray(listRow, written[index - 1])) {
      skip();
      continue;
    }
    if (isShifted) {
      problems.push(finding('shiftedRow', { row, params: { delimiter: delimiter ?? '' } }));
      continue;
    }

    const reader = readerOf(listRow);
    const { code, name } = readOwner(reader);
    const cents = readBalance(reader, corrections);
    const isLabel = (/** @type {unknown} */ text) => typeof text === 'string' && TOTAL.test(foldText(text));
    // A company may be called Total: its row has a code.
    const isTotal = filled.some(isLabel) && !(code && /\d{4}/.test(code) && !isLabel(code));
    const addsUp = cents !== null && stops.has(sum - cents);
    if (isTotal || (!code && !name && addsUp)) {
      if (!addsUp && cents !== null && problems.length === 0) {
        const params = { stated: (cents / 100).toFixed(2), sum: (sum / 100).toFixed(2) };
        warnings.push(finding('amountsDiffer', { row, params }));
      }
      stops.add(sum);
    } else if ((code || name) && cents === null && lacksAmount(cells)) {
      warnings.push(finding('noAmount', { row, value: name ?? code ?? '' }));
    } else if (code || name) {
      rows.push({ row, code, name, cents: cents ?? 0 });
      sum += cents ?? 0;
    } else if (cents) problems.push(finding('ownerlessAmount', { row }));
    else skip();
  }
  if (rows.length + problems.length === 0) problems.push(finding('noBalances'));
  return { rows, questions, problems: sortBy(problems, 'row'), warnings };
}

/**
 * What `readBalances` runs in its worker.
 * @param {Uint8Array} bytes
 * @param {Corrections} [corrections]
 * @returns {Promise<BalanceReading>}
 */
export const understandBalances = (bytes, corrections = {}) =>
  understandTable(bytes, corrections, emptyBalanceReading(), {
    vocabulary,
    meaningOf,
    codeIfEmpty: 'noBalances',
    checkColumns: checkBalanceColumns,
    read: (table, columns) => readRows(table, columns, corrections),
  });
