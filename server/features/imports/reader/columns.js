import uniq from 'lodash/uniq.js';
import { LOT_LIMITS } from '#domain/property/buildings.js';
import { BALANCE_ROLES, columnLetter, IMPORT_LIMITS, SINGLE_COLUMN_ROLES } from '#domain/property/imports.js';
import { GENERAL_KEY } from '#domain/shares.js';
import { foldText } from '#domain/words.js';
import { isBlank, startsWithDigit, textOf } from '#server/tables/cells.js';
import { finding } from '#server/tables/findings.js';
import { isGarbled } from '#server/tables/garbled.js';
import { keyNameOf } from './headings.js';
import { readLotType } from './lotTypes.js';
import { capacityNamedBy } from './owners/details.js';
import { namesASeller } from './owners/holders.js';
import { courtesiesOf } from './owners/people.js';
import { RANK } from './vocabulary.js';

/**
 * @import { ColumnRole } from '#domain/property/imports.js'
 * @import { Cell } from '#server/tables/cells.js'
 * @import { Finding } from '#server/tables/findings.js'
 * @import { Meaning } from './vocabulary.js'
 */

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} heading Its letter when it has none.
 * @property {ColumnRole} role
 * @property {number} rank
 * @property {string | null} keyName
 * @property {Cell[]} values Those that are not blank.
 */

/** @type {ColumnRole[]} */
const REQUIRED_ROLES = ['number', 'shares'];
const VALUES_SAMPLED = 50;
const SAMPLE_LENGTH = 80;
const YES_OR_NO = /^(?:oui|non|o|n|x|yes|no|y|true|false|vrai|faux)$/i;

/**
 * @template Value
 * @param {Value[]} values
 * @param {(value: Value) => boolean} test
 */
const mostly = (values, test) => values.filter(test).length > values.length / 2;

/** "Clé" or "Libellé de la clé", as against the heading of one key. */
const namesKeys = (/** @type {string} */ heading) =>
  /^(?:(?:cles?|clefs?|keys?|cost|repartition|grille|charges?|libelle|lib|nom|name|intitule|de|la)(?:[^a-z]+|$))+$/.test(
    foldText(heading),
  );

/**
 * The heading proposes and the values confirm: "Ascenseur" over oui and non is no key, nor "Copropriétaire" over
 * account numbers a name.
 * @param {string} heading
 * @param {Cell[]} values
 * @param {Meaning | null} meaning
 * @returns {Meaning}
 */
function guessRole(heading, values, meaning) {
  const ignored = /** @type {const} */ ({ role: 'ignored', rank: 0 });
  const opening = values.slice(0, VALUES_SAMPLED).map((value) => textOf(value).slice(0, SAMPLE_LENGTH));
  if (!meaning) {
    if (mostly(opening, (text) => text.includes('@'))) return { role: 'email', rank: 0 };
    return mostly(opening, (text) => readLotType(text, []) !== null) ? { role: 'description', rank: 0 } : ignored;
  }
  const { role, rank } = meaning;
  if (role === 'email' && mostly(values, (value) => YES_OR_NO.test(textOf(value)))) return ignored;
  const opensWith = (/** @type {(text: string) => unknown} */ test) => mostly(opening, (text) => Boolean(test(text)));
  const instead = (/** @type {ColumnRole} */ other) => ({ role: other, rank: RANK.guess });
  if (role === 'ownerName' && mostly(values, (value) => /^\p{L}{0,2}[\d -]+$/u.test(textOf(value))))
    return instead('ownerCode');
  if (role === 'ownerCode' && opensWith((text) => /^\D+ \D+$/.test(text))) return { role: 'ownerName', rank: 0 };
  if (role === 'address' && opensWith((text) => text.includes('@'))) return instead('email');
  if (
    role === 'capacity' &&
    values.length > 0 &&
    !opening.some((text) => capacityNamedBy(text) || namesASeller(text))
  ) {
    return opensWith((text) => courtesiesOf(text).length) ? instead('ownerTitle') : ignored;
  }
  if (
    role === 'key' &&
    namesKeys(heading) &&
    opensWith(
      (text) =>
        /^[\d .:–-]*\p{L}{3}/u.test(text) &&
        !/^\d+ ?(?:mill|tant|[èe]me|sur|part|share|out)/i.test(text) &&
        !YES_OR_NO.test(text),
    )
  ) {
    return { role: 'keyName', rank };
  }
  if (rank === RANK.lastResort && !mostly(values, (value) => /\d/.test(textOf(value)))) return ignored;
  if (role === 'key' && rank === RANK.guess && !mostly(values, startsWithDigit)) return ignored;
  return meaning;
}

/**
 * @param {Column} first
 * @param {Column} second
 */
const holdTheSame = (first, second) => first.values.join('\n') === second.values.join('\n');

/**
 * Ignores the columns whose heading misleads, as the other columns show.
 * @param {Column[]} columns
 */
function dropFalseLeads(columns) {
  const filled = (/** @type {ColumnRole[]} */ ...roles) =>
    columns.filter(({ role, values }) => roles.includes(role) && values.length > 0);
  const ignore = (/** @type {Column[]} */ some) => some.forEach((column) => (column.role = 'ignored'));
  // Beside the keys' names, "Code clé" is no key.
  if (filled('keyName').length > 0) ignore(filled('key'));
  // One code for everybody is the building's, or the ledger's 450.
  if (filled('ownerName').some(({ values }) => uniq(values).length > 1)) {
    const isForAll = (/** @type {Column} */ { values, rank }) =>
      uniq(values).length === 1 &&
      (rank === RANK.guess ||
        filled('ownerName').some((names) => uniq(names.values).length > 2 && values.length >= names.values.length));
    ignore(filled('ownerCode').filter(isForAll));
  }
  if (filled('balance').length > 0) {
    const sided = filled('debit', 'credit');
    const areBalances = sided.length > 1 && sided.every(({ rank }) => rank === RANK.certain);
    ignore(areBalances ? filled('balance') : sided);
  }
}

/**
 * Leaves one column to each role that takes one. Rivals for a required role or a balance both keep it, which is then reported.
 * @param {Column[]} columns
 */
function settleRivals(columns) {
  dropFalseLeads(columns);
  for (const role of SINGLE_COLUMN_ROLES) {
    const [winner, ...rivals] = columns
      .filter((column) => column.role === role)
      .sort((a, b) => Math.sign(b.values.length) - Math.sign(a.values.length) || b.rank - a.rank);
    for (const rival of rivals) {
      const isSerious = rival.rank === winner.rank && rival.values.length > 0 && !holdTheSame(rival, winner);
      if (isSerious && [...REQUIRED_ROLES, ...BALANCE_ROLES].includes(role)) continue;
      rival.role = role === 'type' ? 'description' : 'ignored';
    }
  }

  // "Copropriétaire" beside "Nom" and "Prénom" already holds the whole name.
  const names = columns.filter(({ role, values }) => role === 'ownerName' && values.length > 0);
  if (names.some(({ rank }) => rank === RANK.certain) && names.some(({ rank }) => rank < RANK.certain)) {
    for (const column of columns) {
      const isPart = column.role === 'ownerFirstName' || (column.role === 'ownerName' && column.rank < RANK.certain);
      if (isPart) column.role = 'ignored';
    }
  }
}

/**
 * @param {string[]} headings
 * @param {Cell[][]} rows The rows under the header.
 * @param {(heading: string) => Meaning | null} meaningOf
 * @param {ColumnRole[]} [chosenRoles] Staff's corrections, one role a column.
 * @returns {Column[]}
 */
export function understandColumns(headings, rows, meaningOf, chosenRoles) {
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), headings.length);
  const columns = Array.from({ length: Math.min(width, IMPORT_LIMITS.columns) }, (_, index) => {
    const heading = headings[index] ?? '';
    const values = rows.map((row) => row[index] ?? '').filter((cell) => !isBlank(cell) && cell !== heading);
    const { role, rank } = chosenRoles
      ? { role: chosenRoles[index] ?? 'ignored', rank: 0 }
      : guessRole(heading, values, meaningOf(heading));
    return { index, heading: heading || columnLetter(index), role, rank, values, keyName: null };
  });
  if (!chosenRoles) settleRivals(columns);
  return columns.map((column) => ({ ...column, keyName: column.role === 'key' ? keyNameOf(column.heading) : null }));
}

/**
 * What stops these columns from being read at all.
 * @param {Column[]} columns
 * @param {ColumnRole[]} [requiredRoles]
 * @returns {Finding[]}
 */
export function checkColumns(columns, requiredRoles = REQUIRED_ROLES) {
  const garbled = columns.find(({ heading }) => isGarbled(heading));
  if (garbled) return [finding('garbled', { column: garbled.heading, value: garbled.heading })];

  const problems = [];
  const list = (/** @type {Column[]} */ some) => some.map(({ heading }) => heading).join(' | ');
  for (const role of SINGLE_COLUMN_ROLES) {
    const claimants = columns.filter((column) => column.role === role);
    if (claimants.length > 1) problems.push(finding('rivalColumns', { params: { headings: list(claimants) } }));
    if (claimants.length === 0 && requiredRoles.includes(role)) {
      const code = role === 'number' ? 'noNumberColumn' : 'noSharesColumn';
      problems.push(finding(code, { params: { headings: list(columns.slice(0, 20)) } }));
    }
  }

  const keys = columns.filter(({ role }) => role === 'key');
  if (keys.length > LOT_LIMITS.keys) problems.push(finding('tooManyKeys', { params: { max: LOT_LIMITS.keys } }));
  const names = new Set([GENERAL_KEY]);
  for (const { heading, keyName } of keys) {
    const name = foldText(keyName ?? '');
    if (names.has(name)) problems.push(finding('repeatedKey', { column: heading }));
    if (name.length > LOT_LIMITS.keyName) {
      problems.push(finding('keyNameTooLong', { column: heading, params: { max: LOT_LIMITS.keyName } }));
    }
    names.add(name);
  }
  return problems;
}
