import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { findReferrers } from '#server/db/referrers.js';
import { admitMembers, lockLot, requireBuilding } from '#server/features/buildings/index.js';
import { withdrawNotices } from '#server/features/notifications/index.js';
import { forgetInvitationsTo } from '#server/features/users/index.js';
import { Conflict } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { findHistoryOfBuilding, findHistoryOfLots, idsIn } from './history.js';

/** @import { Db } from '#server/db/database.js' */

/** @param {string[]} history */
function assertNone(history) {
  if (history.length === 0) return;
  throw new Conflict('has_history', `It cannot be deleted, because it has: ${history.join(', ')}.`, {
    current: { history },
  });
}

/**
 * Deletes those of these owner accounts that have no lot, past or present, and nothing else to their name.
 * @param {Db} trx
 * @param {string[]} ids
 */
export async function deleteEmptyAccounts(trx, ids) {
  const accounts = await trx
    .selectFrom('ownerAccounts')
    .select(['id', 'mergedInto'])
    .where((eb) => eb.or([eb('id', '=', anyOf(ids)), eb('mergedInto', '=', anyOf(ids))]))
    .orderBy('id')
    .forUpdate()
    .execute();
  // An account stays or goes with those that were merged into it.
  const survivorOf = new Map(accounts.map(({ id, mergedInto }) => [id, mergedInto ?? id]));
  const allIds = [...survivorOf.keys()];
  const references = await findReferrers(trx, 'owner_accounts', allIds, ['owner_accounts']);
  const kept = new Set(references.map(({ id }) => survivorOf.get(id)));
  const emptyIds = allIds.filter((id) => !kept.has(survivorOf.get(id)));
  await trx.deleteFrom('ownerAccounts').where('id', '=', anyOf(emptyIds)).execute();
}

/**
 * Whoever lacked only a lot that is gone now has the whole account, unless that would show them a lot that it sold.
 * @param {Db} trx
 * @param {string[]} accountIds
 */
async function admitRemainingOwners(trx, accountIds) {
  const holdings = trx.selectFrom('holdings').select('ownerAccountId').where('ownerAccountId', '=', anyOf(accountIds));
  const candidates = await holdings
    .innerJoin('holdingOwners', 'holdingId', 'holdings.id')
    .select('userId')
    .where('ownerAccountId', 'not in', holdings.where('endedOn', 'is not', null))
    .execute();
  await admitMembers(trx, candidates);
}

/**
 * Deletes lots with the access and the invitations to them, and the owner accounts left with nothing. It refuses if one
 * has history. The caller holds the building's lock.
 * @param {Db} trx
 * @param {string[]} lotIds
 */
export async function deleteLots(trx, lotIds) {
  // Whoever is filing something on one of them finishes first, and what they filed is history.
  const holdings = await trx
    .selectFrom('holdings')
    .select(['id', 'ownerAccountId'])
    .where('lotId', '=', anyOf(lotIds))
    .orderBy('id')
    .forUpdate()
    .execute();
  assertNone(uniq([...(await findHistoryOfLots(trx, lotIds)).values()].flat()));

  const holdingIds = holdings.map(({ id }) => id);
  await forgetInvitationsTo(trx, holdingIds);
  await trx.deleteFrom('holdingOwners').where('holdingId', '=', anyOf(holdingIds)).execute();
  await trx.deleteFrom('holdings').where('id', '=', anyOf(holdingIds)).execute();
  await trx.deleteFrom('lots').where('id', '=', anyOf(lotIds)).execute();

  const accountIds = uniq(holdings.map(({ ownerAccountId }) => ownerAccountId));
  await deleteEmptyAccounts(trx, accountIds);
  await admitRemainingOwners(trx, accountIds);
}

/**
 * @param {Db} trx
 * @param {string} id
 */
export async function deleteLot(trx, id) {
  await lockLot(trx, id);
  await deleteLots(trx, [id]);
}

/**
 * @param {Db} trx
 * @param {string} id
 * @param {{ lotCount?: number }} seen
 */
export async function deleteBuilding(trx, id, seen) {
  // Stronger than the usual lock: it also waits for a meeting or a document that is being added.
  await trx.selectFrom('buildings').select('id').where('id', '=', id).forUpdate().execute();
  await requireBuilding(trx, id);
  assertNone(await findHistoryOfBuilding(trx, id));
  const lotIds = await idsIn(trx, 'lots', id);
  assertAsSeen({ lotCount: lotIds.length }, seen);

  await deleteLots(trx, lotIds);
  for (const table of /** @type {const} */ (['ownerAccounts', 'contacts', 'payeeChanges'])) {
    await trx.deleteFrom(table).where('buildingId', '=', id).execute();
  }
  await withdrawNotices(trx, { targetType: 'building', targetId: id });
  await trx.deleteFrom('buildings').where('id', '=', id).execute();
}
