// Which building each of a file's accounts is.
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import { isSameAccount } from '#server/features/bank/readers/index.js';
import { ApiError, Conflict } from '#server/http/errors.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Account } from '#server/features/bank/readers/index.js' */

/** @typedef {{ id: string, name: string, iban: string | null }} Building */

const numberOf = (/** @type {Account} */ { iban, accountNumber }) => iban ?? accountNumber;

/**
 * @param {Db} db
 * @param {Account[]} accounts
 */
async function findHolders(db, accounts) {
  const buildings = await db
    .selectFrom('buildings')
    .select(['id', 'name', 'iban', 'archivedAt'])
    .where('iban', 'is not', null)
    .orderBy('name')
    .execute();
  const found = [];
  for (const account of accounts) {
    const holders = buildings.filter(({ iban }) => iban && isSameAccount(account, iban));
    const current = holders.filter(({ archivedAt }) => !archivedAt);
    found.push({ account, all: holders, holders: current.length > 0 ? current : holders });
    await letRequestsIn();
  }
  return found;
}

/**
 * @param {Db} db
 * @param {Account[]} accounts
 * @param {Building} [chosen] Must be one of them, unless that cannot be checked.
 */
export async function placeAccounts(db, accounts, chosen) {
  const places = (await findHolders(db, accounts)).map(({ account, all, holders }) => {
    const number = numberOf(account);
    const isChosen = all.some(({ id }) => id === chosen?.id);
    const isTakenOnTrust = accounts.length === 1 && (!number || (!chosen?.iban && holders.length === 0));
    /** @type {Building | undefined} */
    const building = isChosen || isTakenOnTrust ? chosen : holders.length === 1 ? holders[0] : undefined;
    const named = { number: number ?? '?', buildingId: holders[0]?.id ?? null, buildingName: holders[0]?.name ?? null };
    return { account, building, named, holderCount: holders.length };
  });
  const placed = places.flatMap(({ building, ...place }) => (building ? { ...place, building } : []));

  if (chosen && !placed.some(({ building }) => building.id === chosen.id)) {
    const named = places.map((place) => place.named);
    const whose = named.map(
      ({ number, buildingName }) => `${number} (${buildingName ?? 'no building has this account'})`,
    );
    const message = `This statement is not that of “${chosen.name}”. It is of account ${whose.join(', ')}.`;
    throw new Conflict('statement_other_account', message, { current: { accounts: named } });
  }
  if (placed.length === 0) {
    const unknown = places.filter(({ account, holderCount }) => numberOf(account) && holderCount === 0);
    if (unknown.length < places.length) {
      throw new ApiError(
        409,
        'statement_needs_building',
        'The file does not tell which building it is for. Choose one.',
      );
    }
    const message = `No building has account ${unknown.map(({ named }) => named.number).join(', ')}.`;
    throw new Conflict('statement_other_account', message, {
      current: { accounts: unknown.map(({ named }) => named) },
    });
  }
  return {
    statements: Object.values(groupBy(placed, 'building.id')).map((own) => ({
      building: own[0].building,
      lines: own.flatMap(({ account }) => account.lines),
    })),
    others: places.filter(({ building }) => building?.id !== chosen?.id).map(({ named }) => named),
    skipped: places.filter(({ building }) => !building).map(({ named }) => named.number),
  };
}
