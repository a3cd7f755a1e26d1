import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { codeKeysOf, findAccounts, indexAccounts, saveOwnerRecords } from '#server/features/imports/accounts.js';
import { createOffers } from '#server/features/imports/lots/offers.js';
import { blankRecord } from '#server/features/imports/lots/planOwners.js';
import { areAlike } from '#server/features/imports/names.js';
import { emptyPlan } from '#server/features/imports/plan.js';
import { codeKey } from '#server/features/imports/reader/owners/grouping.js';
import { findBalances } from '#server/features/money/index.js';
import { eachInTurns, mapInTurns } from '#server/pace.js';
import { finding } from '#server/tables/findings.js';
import { compareBalances } from './compare.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Account, OwnerRecord } from '#server/features/imports/accounts.js' */
/** @import { Plan, Upload } from '#server/features/imports/plan.js' */
/** @import { BalanceReading, BalanceRow } from '#server/features/imports/reader/reading.js' */
/** @import { Finding } from '#server/tables/findings.js' */

/** @typedef {Pick<Account, 'code' | 'reference' | 'name'> & { account: Account }} Identity An account, or one merged into it. */

const NAMESAKES_NAMED = 5;

/** The firm's books may still keep apart two owners whom the portal has merged. @param {Db} db @param {string} buildingId */
const findMerged = (db, buildingId) =>
  db
    .selectFrom('ownerAccounts')
    .select(['code', 'reference', 'name', 'mergedInto'])
    .where('buildingId', '=', buildingId)
    .where('mergedInto', 'is not', null)
    .execute();

/** @param {Identity} identity */
const tellApart = ({ code, reference, account: { lots } }) =>
  `${code ?? reference} (${lots.map(({ number }) => `lot ${number}`).join(', ')})`;

/**
 * A row is an owner's by their code or payment reference, or else by a name that only they bear. Nothing is guessed.
 * @param {Account[]} accounts
 * @param {Awaited<ReturnType<typeof findMerged>>} merged
 * @returns {Promise<(row: BalanceRow) => Identity | Finding>}
 */
async function ownerFinder(accounts, merged) {
  const byId = keyBy(accounts, 'id');
  /** @type {Identity[]} */
  const present = await mapInTurns(accounts, (account) => ({ ...pick(account, 'code', 'reference', 'name'), account }));
  /** @type {Identity[]} */
  const former = merged.flatMap(({ mergedInto, ...was }) => {
    const account = byId[String(mergedInto)];
    return account ? { ...was, account } : [];
  });
  const [withCode, withFormerCode] = await Promise.all(
    [present, former].map((identities) =>
      indexAccounts(identities, (identity) => [...codeKeysOf(identity), codeKey(identity.reference)]),
    ),
  );
  const named = await indexAccounts(present, ({ name }) => (name ? [ownerNameKey(name)] : []));
  /** @param {string} key */
  const codedAs = (key) => (withCode(key).length > 0 ? withCode(key) : uniqBy(withFormerCode(key), 'account'));
  return ({ row, code, name }) => {
    const details = { row, value: [code, name].filter(Boolean).join(' ') };
    const coded = code ? codedAs(codeKey(code)) : [];
    const found = coded.length > 0 ? coded : name ? named(ownerNameKey(name)) : [];
    if (found.length === 0) return finding('unknownOwner', details);
    if (found.length > 1) {
      const owners = found.slice(0, NAMESAKES_NAMED).map(tellApart).join(' ; ');
      return finding('severalOwners', { ...details, params: { owners } });
    }
    const [identity] = found;
    const isAlike = [identity.name, identity.account.name].some((known) => !name || !known || areAlike(name, known));
    const params = { current: identity.name, code: identity.code ?? identity.reference };
    return (coded.length > 0 ? isAlike : !code || !identity.code)
      ? identity
      : finding('codeDisagrees', { ...details, params });
  };
}

/**
 * A list of balances also has those who sold before the take-over and have not settled. They have no lot to be imported
 * with, so each unknown name is offered as a seller.
 * @param {string[]} accepted
 */
function createSellers(accepted) {
  const offers = createOffers(accepted);
  /** @type {Map<string, { name: string, code: string | null, account: OwnerRecord }>} */
  const added = new Map();
  return {
    /** The same for each row of theirs, if staff have accepted them. @param {BalanceRow} row */
    find({ code, name }) {
      if (!name) return undefined;
      const key = code ? codeKey(code) : ownerNameKey(name);
      if (!offers.isAccepted('addSeller', key, { subject: [code, name].filter(Boolean).join(' ') })) return undefined;
      const people = [{ name, capacity: /** @type {const} */ ('owner'), email: null, phone: null }];
      if (!added.has(key)) added.set(key, { name, code, account: { ...blankRecord(), name, code, people } });
      return added.get(key);
    },
    offers: offers.list,
    records: () => [...added.values()].map(({ account }) => account),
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
  // A bare name that never held a lot is what an undone import left.
  const accounts = (await findAccounts(db, buildingId)).filter(
    ({ lots, code, people }) => code || lots.length + people.length > 0,
  );
  const ownerOf = await ownerFinder(accounts, await findMerged(db, buildingId));
  const sellers = createSellers(options.accept ?? []);
  /** @type {Map<{ name: string, code: string | null, account: OwnerRecord }, BalanceRow[]>} */
  const listed = new Map();
  await eachInTurns(reading.rows, (row) => {
    const known = ownerOf(row);
    const mayHaveSold = options.kind === 'balances' && !('account' in known) && known.code === 'unknownOwner';
    const found = (mayHaveSold && row.cents !== 0 && sellers.find(row)) || known;
    if ('account' in found) (listed.get(found) ?? listed.set(found, []).get(found))?.push(row);
    else if (found.code === 'unknownOwner' && row.cents === 0) warnings.push({ ...found, code: 'unknownButSettled' });
    else problems.push(found);
  });

  const stated = await mapInTurns(listed, ([identity, rows]) => {
    const amounts = rows.flatMap(({ cents }) => cents || []);
    const details = { row: rows.at(-1)?.row, value: identity.name, params: { firstRow: rows[0].row } };
    // Two codes under one name are two owners, of whom the portal knows one.
    const areNamesakes = !identity.code && uniq(rows.flatMap(({ code }) => code ?? [])).length > 1;
    if (areNamesakes) problems.push(finding('namesakesInFile', details));
    else if (amounts.length > 1) {
      if (questions.length === 0) questions.push('balancesPerLot');
      const isRepeated = options.balancesPerLot === false && uniq(amounts).length === 1;
      if (!options.balancesPerLot && !isRepeated) problems.push(finding('repeatedOwner', details));
    }
    return { account: identity.account, cents: options.balancesPerLot ? sum(amounts) : (amounts[0] ?? 0) };
  });
  const statedOf = groupBy(stated, 'account.id');
  const wanted = Object.values(statedOf).map((own) => ({ accounts: [own[0].account], cents: sumBy(own, 'cents') }));

  const { problems: found, ...balances } = await compareBalances(db, upload, { ...reading, wanted });
  if (options.kind === 'balances' && problems.length + reading.problems.length === 0) {
    const absent = accounts.filter((account) => !statedOf[account.id]);
    const theirs = await findBalances(
      db,
      absent.map(({ id }) => id),
      { until: balances.date },
    );
    for (const { id, name } of absent) if (theirs.get(id)) warnings.push(finding('absentOwner', { value: name }));
  }
  const records = sellers.records();
  return {
    ...plan,
    counts: { ...plan.counts, ownersCreated: records.length, entries: balances.differences.length },
    offers: sellers.offers(),
    balances,
    problems: [...found, ...problems],
    writeLots: records.length > 0 ? (trx) => saveOwnerRecords(trx, buildingId, records) : null,
  };
}
