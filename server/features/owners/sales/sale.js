import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import max from 'lodash/max.js';
import { parisDateOf } from '#domain/dates.js';
import { normalizeEmail } from '#domain/email.js';
import { receiverRules, saleRules } from '#domain/property/sales.js';
import { anyOf } from '#server/db/anyOf.js';
import { insertOwnerAccounts, lockOwnerAccount, requireOwnerAccount } from '#server/features/buildings/index.js';
import {
  followLots,
  lockPassingCalls,
  openNoticesOfCalls,
  passToHolders,
  previewCallHandOver,
  withoutOpenAttempts,
} from '#server/features/money/index.js';
import { applyChanges, assertAsSummarized, summarize, tellOfChanges } from '#server/features/owners/sight/changes.js';
import {
  findLots,
  findPeople,
  hasWhole,
  isHeldBy,
  lockLotsOf,
  newcomer,
} from '#server/features/owners/sight/people.js';
import { findReceiver } from '#server/features/owners/sight/receiver.js';
import { digestTenants, handOverTenants, previewTenantHandOver } from '#server/features/tenants/index.js';
import { findUsersByEmail, inviteOwners, setInvitationsAside } from '#server/features/users/index.js';
import { idTaken, isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { noteMembers } from './members.js';
import { getSale } from './queries.js';

/** @import { NewSale, SaleDraft } from '#domain/schemas/owners/sales.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ id: string, buildingId: string, name: string }} Seller */
/** @typedef {Awaited<ReturnType<typeof planSale>>} Plan */

/**
 * @param {Db} db
 * @param {string[]} holdingIds
 * @param {string} saleDate
 */
export const previewHandOver = async (db, holdingIds, saleDate) => ({
  ...(await previewCallHandOver(db, holdingIds, saleDate)),
  tenants: await previewTenantHandOver(db, holdingIds, saleDate),
});

/**
 * @param {Db} db
 * @param {Portal} portal
 * @param {Seller} seller
 * @param {SaleDraft & { id: string }} draft
 */
async function planSale(db, portal, seller, draft) {
  const { saleDate } = draft;
  const buyer = await findReceiver(db, seller, draft, randomUUID());
  const accountIds = [seller.id, buyer.id];
  const lots = await findLots(db, accountIds);
  const lotIds = new Set(draft.lotIds.map((id) => id.toLowerCase()));
  const sold = lots.filter(({ id, ownerAccountId }) => ownerAccountId === seller.id && lotIds.has(id));
  if (sold.length < lotIds.size)
    throw new ApiError(409, 'lot_not_held', "One of the lots is not, or no longer, the seller's.");
  const ownedSince = max(sold.map(({ startedOn }) => startedOn)) ?? null;
  assertValid(draft, { ...saleRules({ today: parisDateOf(portal.now()), ownedSince }), ...receiverRules(draft) });

  const email = normalizeEmail(draft.email ?? '');
  const users = await findUsersByEmail(db, [email]);
  if (users.some(({ role }) => role === 'staff')) {
    throw new ApiError(409, 'already_staff', "This address is a staff member's.");
  }
  const alsoUserIds = users.map(({ id }) => id);
  const people = await findPeople(db, { buildingId: seller.buildingId, accountIds, alsoUserIds });
  const isInvited = (/** @type {(typeof people)[number]} */ person) =>
    person.userId ? alsoUserIds.includes(person.userId) : person.email === email && users.length === 0;
  if (email && !people.some(isInvited)) people.push(newcomer(email));

  const soldIds = sold.map(({ holdingId }) => holdingId);
  const { isProcessing, ...handOver } = await previewHandOver(db, soldIds, saleDate);
  const tenantCounts = countBy(handOver.tenants, 'holdingId');
  // A sale's id is also that of the first holding which it starts.
  const bought = sold.map((lot, index) => ({
    ...lot,
    holdingId: index === 0 ? draft.id : randomUUID(),
    tenantCount: tenantCounts[lot.holdingId] ?? 0,
    documentCount: 0,
  }));
  const buyersOwn = lots.filter(({ ownerAccountId }) => ownerAccountId === buyer.id);
  const changes = people.map((person) => {
    const isBuyer = hasWhole(person, buyer.id, lots);
    return {
      person,
      gained: isBuyer || isInvited(person) ? bought : [],
      lost: sold.filter(isHeldBy(person)),
      joins: !isBuyer && isInvited(person) && buyersOwn.every(isHeldBy(person)) && buyer.id,
    };
  });
  const facts = {
    sellerName: seller.name,
    buyerName: buyer.name,
    lotNumbers: sold.map(({ number }) => number),
    soldIds,
  };
  const summary = { ...summarize({ ...facts, saleDate, ...handOver }, changes), isProcessing };
  return { buyer, email, soldIds, bought, changes, isInvited, summary };
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} sellerId
 * @param {SaleDraft} draft
 */
export async function previewSale(portal, staff, sellerId, draft) {
  const seller = await requireOwnerAccount(portal.db, staff, sellerId);
  return (await planSale(portal.db, portal, seller, { ...draft, id: randomUUID() })).summary;
}

/**
 * Ends the seller's holdings and starts the buyer's. All that is not handed over stays on the old holdings, which then
 * have no owner.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, staffId: string, seller: Seller, saleDate: string }} sale
 * @param {Plan} plan
 */
async function writeSale(trx, portal, { id, staffId, seller, saleDate }, plan) {
  const { buyer, email, soldIds, bought, changes, isInvited, summary } = plan;
  const boughtIds = bought.map(({ holdingId }) => holdingId);
  const pairs = soldIds.map((soldId, index) => ({ soldId, boughtId: boughtIds[index] }));
  if (buyer.isNew) await insertOwnerAccounts(trx, seller.buildingId, [{ id: buyer.id, name: buyer.name }]);
  await trx.updateTable('holdings').set({ endedOn: saleDate }).where('id', '=', anyOf(soldIds)).execute();
  await trx
    .insertInto('holdings')
    .values(bought.map((lot) => ({ id: lot.holdingId, lotId: lot.id, ownerAccountId: buyer.id, startedOn: saleDate })))
    .execute();
  await handOverTenants(trx, pairs, saleDate);

  const tenantsDigest = await digestTenants(trx, boughtIds);
  const sides = { sellerId: seller.id, buyerId: buyer.id, isNewBuyer: buyer.isNew };
  await trx
    .insertInto('sales')
    .values({ id, ...sides, saleDate, tenantsDigest, recordedAt: portal.now() })
    .execute();
  await trx
    .insertInto('saleHoldings')
    .values(pairs.map((pair) => ({ saleId: id, ...pair })))
    .execute();
  await noteMembers(trx, sql`sales.id = ${id}`);
  await trx
    .insertInto('ownersSetAside')
    .columns(['holdingId', 'userId'])
    .expression(trx.selectFrom('holdingOwners').select(['holdingId', 'userId']).where('holdingId', '=', anyOf(soldIds)))
    .execute();
  await setInvitationsAside(trx, soldIds);

  // The invitation comes first, since it passes over whoever has the lots already. Its e-mail tells the buyer.
  if (email) await inviteOwners(trx, portal, { createdBy: staffId, invitations: [{ email, holdingIds: boughtIds }] });
  const rest = changes.map((change) => (isInvited(change.person) ? { ...change, gained: [] } : change));
  await applyChanges(trx, portal, rest);
  const gains = rest.filter(({ gained }) => gained.length > 0);
  await tellOfChanges(trx, portal, gains, { buildingId: seller.buildingId });
  const passingIds = summary.passing.map((call) => call.id);
  await passToHolders(trx, portal, passingIds);
  await openNoticesOfCalls(trx, portal, passingIds);
  await followLots(trx, portal, { fromId: seller.id, intoId: buyer.id });
}

/**
 * @param {Portal} portal
 * @param {string} staffId
 * @param {Omit<NewSale, 'seen'> & { id: string, seen?: { fingerprint?: string } }} sale
 * @param {object} route
 * @param {object} route.path What the address names.
 * @param {(trx: Db) => Promise<object>} route.read
 * @param {(trx: Db) => Promise<string>} route.findSellerId
 */
export async function recordSale(portal, staffId, { id, seen, ...draft }, { path, read, findSellerId }) {
  const { saleDate } = draft;
  const content = { ...draft, ...path, email: normalizeEmail(draft.email ?? ''), lotIds: draft.lotIds.toSorted() };
  /** @type {{ seller: Seller, plan: Plan } | undefined} */
  let toWrite;

  /** @param {Db} trx */
  async function lock(trx) {
    toWrite = undefined;
    if (await isAlreadyCreated(trx, { table: 'sales', id, userId: staffId, content, read: () => read(trx) })) return [];
    if (await trx.selectFrom('holdings').select('id').where('id', '=', id).executeTakeFirst()) throw idTaken();
    const seller = await lockOwnerAccount(trx, await findSellerId(trx));
    await lockLotsOf(trx, [seller.id, draft.ownerAccountId ?? seller.id]);
    const plan = await planSale(trx, portal, seller, { ...draft, id });
    const passing = await lockPassingCalls(trx, plan.soldIds, saleDate);
    assertAsSummarized(plan.summary, seen);
    toWrite = { seller, plan };
    return passing;
  }

  // A sheet that the seller left open after a decline could otherwise still pay the buyer's call.
  await withoutOpenAttempts(portal, lock, async (trx) => {
    if (toWrite) await writeSale(trx, portal, { id, staffId, seller: toWrite.seller, saleDate }, toWrite.plan);
  });
}

/**
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} sellerId
 * @param {NewSale} sale
 */
export async function sellLots(portal, staffId, sellerId, { id = randomUUID(), ...sale }) {
  const route = {
    path: { sellerId },
    read: (/** @type {Db} */ db) => getSale(db, id),
    findSellerId: async () => sellerId,
  };
  await recordSale(portal, staffId, { id, ...sale }, route);
  return route.read(portal.db);
}
