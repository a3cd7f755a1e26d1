import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings, restoreSeats } from '#server/features/buildings/index.js';
import {
  findCallsToReturn,
  followLots,
  lockCallsOf,
  openCancellations,
  returnCalls,
  withoutOpenAttempts,
} from '#server/features/money/index.js';
import { applyChanges, assertAsSummarized, summarize, tellOfChanges } from '#server/features/owners/sight/changes.js';
import { findLots, findPeople, isHeldBy, lockLotsOf, newcomer } from '#server/features/owners/sight/people.js';
import { returnTenants } from '#server/features/tenants/index.js';
import { dropInvitationsOf, findInvitationsSetAside, restoreInvitations } from '#server/features/users/index.js';
import { ApiError, Conflict } from '#server/http/errors.js';
import { findObstacles } from './obstacles.js';
import { getSale } from './queries.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Change } from '#server/features/owners/sight/changes.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Awaited<ReturnType<typeof getSale>>} Sale */
/** @typedef {Awaited<ReturnType<typeof findPairs>>} Pairs */

/** A holding that ended on this day is nobody's on any due date. */
const BEFORE_ALL = '0001-01-01';

/** @param {Db} db @param {string} saleId */
function findPairs(db, saleId) {
  /** @param {string} table @returns {RawBuilder<number>} */
  const countOf = (table) => sql`(select count(*) from ${sql.table(table)} where holding_id = sold_id)`;
  return db
    .selectFrom('saleHoldings')
    .innerJoin('holdings', 'holdings.id', 'boughtId')
    .select(['soldId', 'holdings.id as boughtId'])
    .select([countOf('tenants').as('tenantCount'), countOf('documents').as('documentCount')])
    .where('saleId', '=', saleId)
    .orderBy('soldId')
    .execute();
}

/**
 * @param {Db} db
 * @param {Sale} sale
 * @param {Pairs} pairs
 * @returns {Promise<Change[]>}
 */
async function planChanges(db, { id, buildingId, sellerId, buyerId }, pairs) {
  const soldIds = pairs.map(({ soldId }) => soldId);
  const owners = await db.selectFrom('ownersSetAside').selectAll().where('holdingId', '=', anyOf(soldIds)).execute();
  const invitations = await findInvitationsSetAside(db, soldIds);
  const members = await db.selectFrom('saleMembers').selectAll().where('saleId', '=', id).execute();
  const alsoUserIds = [...owners, ...invitations].flatMap(({ userId }) => userId ?? []);
  const people = await findPeople(db, { buildingId, accountIds: [sellerId, buyerId], alsoUserIds });
  for (const email of uniq(invitations.filter(({ userId }) => !userId).map((invitation) => invitation.email))) {
    if (!people.some((person) => !person.userId && person.email === email)) people.push(newcomer(email));
  }

  const lots = await findLots(db, [buyerId]);
  const pairOf = new Map(pairs.map((pair) => [pair.boughtId, pair]));
  const bought = lots.filter(({ holdingId }) => pairOf.has(holdingId));
  const restored = bought.map((lot) => {
    const { soldId, tenantCount, documentCount } = /** @type {Pairs[number]} */ (pairOf.get(lot.holdingId));
    return { ...lot, holdingId: soldId, tenantCount: tenantCount + lot.tenantCount, documentCount };
  });
  const hasOtherLots = lots.length > bought.length || sellerId === buyerId;

  return people.map((person) => {
    const isMember = (/** @type {string} */ accountId) => person.accountIds.includes(accountId);
    const wasMember = (/** @type {string} */ side) =>
      members.some((member) => member.side === side && member.userId === person.userId);
    const ownIds = [
      ...owners.filter(({ userId }) => userId === person.userId),
      ...invitations.filter(({ userId, email }) => userId === person.userId && (userId || email === person.email)),
    ].map(({ holdingId }) => holdingId);
    const gained =
      isMember(sellerId) && wasMember('seller')
        ? restored
        : restored.filter(isHeldBy({ ...person, holdingIds: ownIds }));
    const leaves = [
      // Given since what the seller had left, they would otherwise see the statement of lots that are not theirs.
      ...(isMember(sellerId) && gained.length < restored.length ? [sellerId] : []),
      ...(isMember(buyerId) && !hasOtherLots && !wasMember('buyer') ? [buyerId] : []),
    ];
    return { person, gained, lost: bought.filter(isHeldBy(person)), leaves };
  });
}

/** @param {Db} db @param {Sale} sale */
async function planCancellation(db, sale) {
  const pairs = await findPairs(db, sale.id);
  const boughtIds = pairs.map(({ boughtId }) => boughtId);
  const obstacles = await findObstacles(db, sale, boughtIds);
  const changes = obstacles.length > 0 ? [] : await planChanges(db, sale, pairs);
  const returning = obstacles.length > 0 ? [] : await findCallsToReturn(db, boughtIds);
  return { pairs, boughtIds, changes, summary: summarize({ obstacles, returning }, changes) };
}

/** @param {Db} db @param {string} id */
export async function previewCancellation(db, id) {
  const sale = await getSale(db, id);
  if (sale.cancelledAt) throw new ApiError(409, 'sale_cancelled', 'This sale is already cancelled.');
  return { sale, ...(await planCancellation(db, sale)).summary };
}

/**
 * An account that the sale made stays for the entries that it has, but leads only to itself and is in no list.
 * @param {Db} trx
 * @param {string} id
 */
const voidIfUnused = (trx, id) =>
  sql`
    update owner_accounts set merged_into = id
    where id = ${id} and not exists (select from holdings where owner_account_id = ${id})
      and not exists (select from calls where owner_account_id = ${id} and status <> 'cancelled')`.execute(trx);

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Sale} sale
 * @param {Awaited<ReturnType<typeof planCancellation>>} plan
 */
async function writeCancellation(trx, portal, sale, { pairs, boughtIds, changes, summary }) {
  const soldIds = pairs.map(({ soldId }) => soldId);
  await trx.updateTable('holdings').set({ endedOn: BEFORE_ALL }).where('id', '=', anyOf(boughtIds)).execute();
  await trx.updateTable('holdings').set({ endedOn: null }).where('id', '=', anyOf(soldIds)).execute();
  await returnTenants(trx, pairs);
  await returnCalls(trx, portal, pairs);
  const callIds = summary.returning.map((call) => call.id);
  await openCancellations(trx, portal, { callIds, formerAccountId: sale.buyerId });

  await restoreInvitations(trx, soldIds);
  const rest = changes.map((change) => (change.person.userId ? change : { ...change, gained: [] }));
  await applyChanges(trx, portal, rest);
  await restoreSeats(trx, sale.buildingId, soldIds);
  const invited = changes.filter(({ person, lost }) => !person.userId && lost.length > 0);
  await dropInvitationsOf(
    trx,
    portal,
    boughtIds,
    invited.map(({ person }) => person.email),
  );

  await trx.deleteFrom('holdings').where('id', '=', anyOf(boughtIds)).execute();
  await trx.deleteFrom('ownersSetAside').where('holdingId', '=', anyOf(soldIds)).execute();
  await trx.deleteFrom('saleMembers').where('saleId', '=', sale.id).execute();
  await trx.updateTable('sales').set({ cancelledAt: portal.now() }).where('id', '=', sale.id).execute();
  await followLots(trx, portal, { fromId: sale.buyerId, intoId: sale.sellerId, undoesSaleOf: sale.recordedAt });
  if (sale.isNewBuyer) await voidIfUnused(trx, sale.buyerId);
  await tellOfChanges(trx, portal, changes, { buildingId: sale.buildingId, status: 'saleCancelled' });
}

/**
 * Gives the seller their holdings back, and deletes the buyer's. Cancelling a second time does nothing.
 * @param {Portal} portal
 * @param {string} id
 * @param {{ fingerprint?: string } | undefined} seen
 */
export async function cancelSale(portal, id, seen) {
  /** @type {{ sale: Sale, plan: Awaited<ReturnType<typeof planCancellation>> } | undefined} */
  let toWrite;

  /** @param {Db} trx */
  async function lock(trx) {
    toWrite = undefined;
    await lockBuildings(trx, [(await getSale(trx, id)).buildingId]);
    const sale = await getSale(trx, id);
    if (sale.cancelledAt) return [];
    await lockLotsOf(trx, [sale.sellerId, sale.buyerId]);
    const plan = await planCancellation(trx, sale);
    const { obstacles } = plan.summary;
    if (obstacles.length > 0) {
      throw new Conflict('sale_built_upon', `This stands in the way: ${obstacles.join(', ')}.`, {
        current: { obstacles },
      });
    }
    assertAsSummarized(plan.summary, seen);
    toWrite = { sale, plan };
    return lockCallsOf(trx, plan.boughtIds);
  }

  await withoutOpenAttempts(portal, lock, async (trx) => {
    if (toWrite) await writeCancellation(trx, portal, toWrite.sale, toWrite.plan);
  });
  return getSale(portal.db, id);
}
