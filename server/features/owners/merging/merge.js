import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockOwnerAccount, requireOwnerAccount } from '#server/features/buildings/index.js';
import { mergeMoney, selectAccountsWithFigures } from '#server/features/money/index.js';
import { noteMembers } from '#server/features/owners/sales/members.js';
import { applyChanges, assertAsSummarized, summarize, tellOfChanges } from '#server/features/owners/sight/changes.js';
import { findLots, findPeople, hasWhole, isHeldBy, lockLotsOf } from '#server/features/owners/sight/people.js';
import { ApiError, invalidFields } from '#server/http/errors.js';
import { repointDependents } from './dependents.js';
import { mergeDetails, mergePeople } from './details.js';

/** @import { Merge } from '#domain/schemas/owners/merging.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {import('./details.js').Account} Account */

/**
 * The account that is kept, then the others in the order given. Those that it has already taken in are left out.
 * @param {Db} db
 * @param {{ id: string, buildingId: string }} kept
 * @param {string[]} otherIds
 */
async function findAccounts(db, kept, otherIds) {
  const wanted = uniq(otherIds.map((id) => id.toLowerCase()));
  if (wanted.includes(kept.id)) throw invalidFields({ otherIds: 'same_owner' });
  const ids = [kept.id, ...wanted];
  const found = await db
    .selectFrom('ownerAccounts')
    .selectAll()
    .where('id', '=', anyOf(ids))
    .where('buildingId', '=', kept.buildingId)
    .execute();
  if (found.length < ids.length) throw invalidFields({ otherIds: 'owner_not_in_building' });
  const accounts = found.filter(({ mergedInto }) => mergedInto !== kept.id);
  if (accounts.some(({ mergedInto }) => mergedInto)) {
    throw new ApiError(409, 'already_merged', 'One of these owners has been merged into another.');
  }
  return sortBy(accounts, ({ id }) => ids.indexOf(id));
}

/**
 * Whoever has the whole of one of the accounts gets the whole of the merged one. The others keep their lots.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {Account[]} accounts
 */
async function planMerge(portal, staff, accounts) {
  const { db } = portal;
  const accountIds = accounts.map(({ id }) => id);
  const lots = await findLots(db, accountIds);
  const lotsOf = groupBy(lots, 'ownerAccountId');
  const people = await findPeople(db, { buildingId: accounts[0].buildingId, accountIds });
  const changes = people.flatMap((person) => {
    const wholeCount = accountIds.filter((id) => hasWhole(person, id, lotsOf[id] ?? [])).length;
    if (wholeCount === 0 || wholeCount === accounts.length) return [];
    const isHeld = isHeldBy(person);
    return [{ person, gained: lots.filter((lot) => !isHeld(lot)), lost: [], joins: accountIds[0] }];
  });

  const figures = await selectAccountsWithFigures(portal, staff)
    .where('ownerAccounts.id', '=', anyOf(accountIds))
    .execute();
  const owners = accounts.map(({ id, name, code, reference }) => {
    const lotNumbers = (lotsOf[id] ?? []).map(({ number }) => number);
    return { id, name, code, reference, lotNumbers };
  });
  const { details, conflicts } = mergeDetails(accounts);
  // A payment that comes meanwhile changes nothing of what the merge does.
  const summary = { ...summarize({ owners, conflicts }, changes), balanceCents: sumBy(figures, 'balanceCents') };
  return { details, changes, summary };
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 * @param {string[]} otherIds
 */
export async function previewMerge(portal, staff, id, otherIds) {
  const accounts = await findAccounts(portal.db, await requireOwnerAccount(portal.db, staff, id), otherIds);
  if (accounts.length === 1) throw new ApiError(409, 'already_merged', 'These owners are already merged.');
  return (await planMerge(portal, staff, accounts)).summary;
}

/**
 * @param {Db} trx
 * @param {string[]} accountIds The first is kept.
 */
async function combinePeople(trx, accountIds) {
  const rows = await trx
    .deleteFrom('ownerPeople')
    .where('ownerAccountId', '=', anyOf(accountIds))
    .returningAll()
    .execute();
  const people = mergePeople(sortBy(rows, [({ ownerAccountId }) => accountIds.indexOf(ownerAccountId), 'position']));
  if (people.length === 0) return;
  await trx
    .insertInto('ownerPeople')
    .values(people.map((person, position) => ({ ...person, position, ownerAccountId: accountIds[0] })))
    .execute();
}

/**
 * Makes one owner of several. The others stay as rows, so that their references still lead to it.
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id Of the one that is kept.
 * @param {Merge} merge
 */
export const mergeOwners = (portal, staff, id, { otherIds, seen }) =>
  portal.db.transaction().execute(async (trx) => {
    const kept = await lockOwnerAccount(trx, id);
    const accounts = await findAccounts(trx, kept, otherIds);
    const accountIds = accounts.map((account) => account.id);
    const [intoId, ...fromIds] = accountIds;
    if (fromIds.length === 0) return;
    await lockLotsOf(trx, accountIds);
    const { details, changes, summary } = await planMerge({ ...portal, db: trx }, staff, accounts);
    assertAsSummarized(summary, seen);

    const blank = { addressee: null, address: null, email: null, phone: null, notes: null };
    await trx
      .updateTable('ownerAccounts')
      .set({ ...blank, mergedInto: intoId })
      .where('id', '=', anyOf(fromIds))
      .execute();
    await trx.updateTable('ownerAccounts').set(details).where('id', '=', intoId).execute();
    await combinePeople(trx, accountIds);
    await repointDependents(trx, { fromIds, intoId });
    await sql`
      with moved as (delete from distinct_owners where owner_account_id = any(${fromIds}::uuid[]) returning set_id)
      insert into distinct_owners (set_id, owner_account_id) select set_id, ${intoId}::uuid from moved
      on conflict do nothing`.execute(trx);

    await trx.deleteFrom('accountMembers').where('ownerAccountId', '=', anyOf(fromIds)).execute();
    await applyChanges(trx, portal, changes);
    await trx.updateTable('sales').set({ isNewBuyer: false }).where('buyerId', '=', intoId).execute();
    await noteMembers(trx, sql`owner_account_id = ${intoId} and ${intoId} in (seller_id, buyer_id)`);
    for (const fromId of fromIds) await mergeMoney(trx, portal, { fromId, intoId });
    await tellOfChanges(trx, portal, changes, { buildingId: kept.buildingId });
  });
