import memoize from 'lodash/memoize.js';
import { ownerNameKey } from '#domain/property/owners.js';
import { codeKeysOf, indexAccounts } from '#server/features/imports/accounts.js';
import { areAlike } from '#server/features/imports/names.js';
import { codeKey } from '#server/features/imports/reader/owners/grouping.js';
import { eachInTurns, mapInTurns } from '#server/pace.js';
import { finding } from '#server/tables/findings.js';

/** @import { Account } from '#server/features/imports/accounts.js' */
/** @import { ImportedOwner } from '#server/features/imports/reader/reading.js' */
/** @import { Finding } from '#server/tables/findings.js' */
/** @import { Building } from './building.js' */
/** @import { Offers } from './offers.js' */
/** @import { LotRow } from './planLots.js' */

/**
 * An owner of the file, and what they are in the building.
 * @typedef {object} Match
 * @property {ImportedOwner} owner
 * @property {string | null} code Null too when it is another owner's.
 * @property {Account[]} accounts Theirs, the one that takes the code, the new lots and the balance first.
 * @property {LotRow[]} rows Those of the file's lots that are theirs, or new.
 * @property {Set<string>} respelled The accounts that take the file's spelling.
 */

/**
 * Finds the file's owners among the building's: by code, then by the lots that they hold. A name only confirms either.
 * A lot that the building has never changes hands: an old file may still list the seller.
 * @param {ImportedOwner[]} owners
 * @param {LotRow[]} rows
 * @param {Building} building
 * @param {Offers} offers
 */
export async function matchOwners(owners, rows, { accounts, knownEmailsOf }, offers) {
  /** @type {Finding[]} */
  const warnings = [];
  const rowOf = new Map(rows.map((row) => [row.lot.number, row]));
  const rowsOf = (/** @type {ImportedOwner} */ owner) => owner.lotNumbers.flatMap((number) => rowOf.get(number) ?? []);
  /** @type {Map<string | undefined, ImportedOwner>} */
  const listedOwnerOf = new Map();
  await eachInTurns(owners, (owner) => rowsOf(owner).forEach(({ current }) => listedOwnerOf.set(current?.id, owner)));
  const spellingsOf = memoize(
    (/** @type {ImportedOwner} */ owner) => new Set([owner.name, ...rowsOf(owner).map(({ lot }) => lot.ownerName)]),
  );
  const withId = await indexAccounts(accounts, ({ id }) => [id]);
  const withCode = await indexAccounts(accounts, codeKeysOf);
  const named = await indexAccounts(accounts, ({ name, lots }) =>
    name && lots.length > 0 ? [ownerNameKey(name)] : [],
  );
  const sellersOf = await indexAccounts(accounts, ({ lots }) => lots.flatMap(({ id, isSold }) => (isSold ? id : [])));
  const departed = await indexAccounts(accounts, ({ name, lots }) =>
    name && lots.every(({ isSold }) => isSold) ? [ownerNameKey(name)] : [],
  );
  /** @type {Map<Account, Match>} */
  const claims = new Map();

  /** @param {Match} match @param {Account} account */
  function claim(match, account) {
    if (claims.has(account)) return;
    claims.set(account, match);
    if (account.code && !match.accounts[0]?.code) match.accounts.unshift(account);
    else match.accounts.push(account);
  }

  /** @param {Match} match @param {Account} account */
  function offerSpelling({ owner, respelled }, account) {
    const isAllTheirs = account.lots.every(({ id, isSold }) => isSold || (listedOwnerOf.get(id) ?? owner) === owner);
    if (!owner.name || !account.name || !isAllTheirs || spellingsOf(owner).has(account.name)) return;
    const lotNumbers = account.lots.flatMap(({ number, isSold }) => (isSold ? [] : number));
    const details = { subject: account.name, instead: owner.name, lotNumbers };
    if (offers.isAccepted('respell', account.id, details)) respelled.add(account.id);
  }

  /** @param {ImportedOwner} owner @returns {Match} */
  function matchByCode(owner) {
    /** @type {Match} */
    const match = { owner, code: owner.code, accounts: [], rows: [], respelled: new Set() };
    const coded = owner.code ? withCode(codeKey(owner.code)) : [];
    if (coded.length === 0) return match;
    const account = coded.find(({ code }) => code === owner.code) ?? coded[0];
    if (!claims.has(account) && (!owner.name || !account.name || areAlike(owner.name, account.name))) {
      claim(match, account);
      offerSpelling(match, account);
      return match;
    }
    const params = { code: owner.code ?? '', current: account.name };
    warnings.push(finding('codeLeftOut', { row: rowsOf(owner)[0]?.row, value: owner.name ?? '', params }));
    return { ...match, code: null };
  }

  /**
   * @param {Match} match
   * @param {LotRow} row
   * @param {Account} account The one that holds the lot.
   * @returns {string | null} Why the lot is not this owner's, if it is not.
   */
  function objection(match, { lot, current }, account) {
    const { owner } = match;
    if (claims.get(account) === match) return null;
    const keys = [owner.name, lot.ownerName].flatMap((name) => (name ? ownerNameKey(name) : []));
    const isNamed = (/** @type {Account} */ { name }) => keys.includes(ownerNameKey(name));
    const hasOwnCode = Boolean(match.accounts[0]?.code);
    const isAnothers = Boolean(owner.code) && (claims.has(account) || (hasOwnCode && Boolean(account.code)));
    if (keys.length === 0) {
      const known = knownEmailsOf(current?.holdingId);
      const isNewcomer = known.length > 0 && lot.emails.some((email) => !known.includes(email));
      return isAnothers || isNewcomer || current?.startedOn ? 'unnamedOwner' : null;
    }
    if (isNamed(account)) {
      if (isAnothers) return 'otherAccount';
      if (!claims.has(account)) offerSpelling(match, account);
      return null;
    }
    if (isAnothers || claims.has(account) || sellersOf(current?.id ?? '').some(isNamed)) return 'ownerChanged';
    if (!account.name) return null;
    if (areAlike(owner.name ?? '', account.name)) offerSpelling(match, account);
    return match.respelled.has(account.id) ? null : 'ownerChanged';
  }

  const matches = await mapInTurns(owners, matchByCode);
  await eachInTurns(matches, (match) => {
    const { owner } = match;
    for (const row of rowsOf(owner)) {
      const [account] = row.current ? withId(row.current.ownerAccountId) : [];
      const code = account && objection(match, row, account);
      if (!code) {
        match.rows.push(row);
        if (account) claim(match, account);
      } else if (code !== 'unnamedOwner' || row.lot.emails.length > 0) {
        const params = { number: row.lot.number, current: account.name };
        warnings.push(finding(code, { row: row.row, value: row.lot.ownerName ?? '', params }));
      }
    }
    if (owner.lotNumbers.length === 0 && match.accounts.length === 0) {
      const seller = departed(ownerNameKey(owner.name ?? '')).find(
        (account) => !claims.has(account) && !(account.code && owner.code),
      );
      if (seller) claim(match, seller);
    }
    // A lot with no owner yet has an account with no name, which must not be preferred to the owner's own.
    const isBlank = (/** @type {Account} */ { name, code }) => Number(!name && !code);
    match.accounts.sort((first, second) => isBlank(first) - isBlank(second));
  });

  await eachInTurns(matches, ({ owner, accounts: own, rows: ownRows }) => {
    const isNew = own.length === 0 && ownRows.some(({ current }) => !current);
    if (isNew && owner.name && !owner.code && named(ownerNameKey(owner.name)).some((other) => !claims.has(other))) {
      warnings.push(finding('newNamesake', { row: ownRows[0].row, value: owner.name }));
    }
  });
  return { matches, warnings };
}
