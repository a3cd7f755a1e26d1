import sum from 'lodash/sum.js';
import uniq from 'lodash/uniq.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { codeKeysOf, findAccounts, indexAccounts } from '#server/features/imports/accounts.js';
import { areAlike } from '#server/features/imports/names.js';
import { emptyPlan } from '#server/features/imports/plan.js';
import { codeKey } from '#server/features/imports/reader/owners/grouping.js';
import { findBalances } from '#server/features/money/index.js';
import { finding } from '#server/tables/findings.js';
import { compareBalances } from './compare.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Account } from '#server/features/imports/accounts.js' */
/** @import { Plan, Upload } from '#server/features/imports/plan.js' */
/** @import { BalanceReading, BalanceRow } from '#server/features/imports/reader/reading.js' */
/** @import { Finding } from '#server/tables/findings.js' */

const NAMESAKES_NAMED = 5;

/** @param {Account} account */
const tellApart = ({ code, reference, lots }) =>
  `${code ?? reference} (${lots.map(({ number }) => `lot ${number}`).join(', ')})`;

/**
 * A row is an owner's by their code or payment reference, or else by a name that only they bear. Nothing is guessed.
 * @param {Account[]} accounts
 * @returns {(row: BalanceRow) => Account | Finding}
 */
function ownerFinder(accounts) {
  const withCode = indexAccounts(accounts, (account) => [...codeKeysOf(account), codeKey(account.reference)]);
  const named = indexAccounts(accounts, ({ name }) => (name ? [ownerNameKey(name)] : []));
  return ({ row, code, name }) => {
    const details = { row, value: [code, name].filter(Boolean).join(' ') };
    const coded = code ? withCode(codeKey(code)) : [];
    const found = coded.length > 0 ? coded : name ? named(ownerNameKey(name)) : [];
    if (found.length === 0) return finding('unknownOwner', details);
    if (found.length > 1) {
      const owners = found.slice(0, NAMESAKES_NAMED).map(tellApart).join(' ; ');
      return finding('severalOwners', { ...details, params: { owners } });
    }
    const [account] = found;
    const agrees = coded.length > 0 ? !name || !account.name || areAlike(name, account.name) : !code || !account.code;
    const params = { current: account.name, code: account.code ?? account.reference };
    return agrees ? account : finding('codeDisagrees', { ...details, params });
  };
}

/**
 * Works out what importing a list of balances, or of adjustments, would post.
 * @param {Db} db
 * @param {Upload & { today: string }} upload
 * @param {BalanceReading} reading
 * @returns {Promise<Plan>}
 */
export async function planBalanceImport(db, upload, reading) {
  const { buildingId, options } = upload;
  const plan = emptyPlan();
  const { problems, warnings, questions } = plan;
  // An account that never held a lot is what an undone import left.
  const accounts = (await findAccounts(db, buildingId)).filter(({ lots }) => lots.length > 0);
  const ownerOf = ownerFinder(accounts);
  /** @type {Map<Account, BalanceRow[]>} */
  const listed = new Map();
  for (const row of reading.rows) {
    const found = ownerOf(row);
    if ('id' in found) (listed.get(found) ?? listed.set(found, []).get(found))?.push(row);
    else if (found.code === 'unknownOwner' && row.cents === 0) warnings.push({ ...found, code: 'unknownButSettled' });
    else problems.push(found);
  }

  const wanted = [...listed].map(([account, rows]) => {
    const amounts = rows.flatMap(({ cents }) => cents || []);
    const details = { row: rows.at(-1)?.row, value: account.name, params: { firstRow: rows[0].row } };
    // Two codes under one name are two owners, of whom the portal knows one.
    const areNamesakes = !account.code && uniq(rows.flatMap(({ code }) => code ?? [])).length > 1;
    if (areNamesakes) problems.push(finding('namesakesInFile', details));
    else if (amounts.length > 1) {
      if (questions.length === 0) questions.push('balancesPerLot');
      const isRepeated = options.balancesPerLot === false && uniq(amounts).length === 1;
      if (!options.balancesPerLot && !isRepeated) problems.push(finding('repeatedOwner', details));
    }
    return { accounts: [account], cents: options.balancesPerLot ? sum(amounts) : (amounts[0] ?? 0) };
  });

  const { problems: found, ...balances } = await compareBalances(db, upload, { ...reading, wanted });
  if (options.kind === 'balances' && problems.length + reading.problems.length === 0) {
    const absent = accounts.filter((account) => !listed.has(account));
    const theirs = await findBalances(
      db,
      absent.map(({ id }) => id),
      { until: balances.date },
    );
    for (const { id, name } of absent) if (theirs.get(id)) warnings.push(finding('absentOwner', { value: name }));
  }
  const counts = { ...plan.counts, entries: balances.differences.length };
  return { ...plan, counts, balances, problems: [...found, ...problems] };
}
