import { sql } from 'kysely';
import { callReference, findReferences, statusOn } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { isListedFor, isNotArchived, isOfLot } from '#server/features/buildings/index.js';
import { moneyVisibleTo } from '#server/features/money/visibility.js';
import { callIdsOfGroup } from '#server/features/notifications/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { findHoldingsNamed, holdingsMatchingIn } from './owners.js';
import { idsOf } from './status.js';
import { IS_UNPAID } from './summary.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { CallQuery } from '#domain/schemas/money/calls.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Who did something, when and why. The name and the reason are the firm's own records.
 * @param {SignedInUser} user
 * @param {{ at: Date | null, by: string | null, reason: string | null }} action
 */
export const staffActionFor = (user, { at, by, reason }) =>
  at && (user.role === 'staff' ? { at, by, reason } : { at, by: null, reason: null });

/** @param {string} column @returns {RawBuilder<string | null>} */
export const staffName = (column) => sql`(select display_name from users where id = ${sql.ref(column)})`;

/** Whose card a call's decline is about: nobody else may read its reason. @type {RawBuilder<string | null>} */
export const DECLINED_PAYER = sql`case when calls.decline is not null then (
  select declined.user_id from payments as declined
  where declined.call_id = calls.id and declined.status = 'failed'
  order by declined.created_at desc limit 1) end`;

/** @param {Db} db @param {SignedInUser} user */
const selectVisible = (db, user) => db.selectFrom('calls').where(moneyVisibleTo(user, 'calls'));

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string[]} ids Of calls that the user may see. They come back in this order.
 */
export async function describeCalls(portal, user, ids) {
  const rows = await portal.db
    .selectFrom('calls')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'calls.ownerAccountId')
    .leftJoin('holdings', 'holdings.id', 'calls.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'calls.buildingId')
    .leftJoin('cardAttempts', 'cardAttempts.id', 'calls.attemptId')
    // The last money that went to the call. One that a credit note settled has none.
    .leftJoinLateral(
      (eb) =>
        eb
          .selectFrom('payments')
          .select(['id', 'reference'])
          .whereRef('callId', '=', 'calls.id')
          .where('status', '=', 'succeeded')
          .where('method', '<>', 'credit')
          .where(moneyVisibleTo(user, 'payments'))
          .orderBy('createdAt', 'desc')
          .limit(1)
          .as('payments'),
      (join) => join.onTrue(),
    )
    .selectAll('calls')
    .select(staffName('calls.withdrawnBy').as('withdrawnByName'))
    .select(DECLINED_PAYER.as('declinedPayerId'))
    .select(['holdings.lotId', 'ownerAccounts.name as ownerName', 'lots.number as lotNumber', 'lots.type as lotType'])
    .select('ownerAccounts.reference as ownerReference')
    .select(['buildings.name as buildingName', 'buildings.iban', 'buildings.accountHolder', 'buildings.cardPayee'])
    .select('buildings.cardProblem')
    .select(['payments.id as paymentId', 'payments.reference as paymentRef', 'cardAttempts.userId as payerId'])
    .where('calls.id', '=', anyOf(ids))
    .orderBy(sql`array_position(${ids}::uuid[], calls.id)`)
    .execute();

  const today = parisDateOf(portal.now());
  return rows.map((row) => ({
    ...row,
    currency: /** @type {const} */ ('EUR'),
    status: statusOn(row, today),
    reference: callReference(row.id),
    breakdown: row.breakdown ?? [],
    acceptsCards: acceptsCards(portal, row),
    decline: row.declinedPayerId === user.id ? row.decline : null,
    canRelease: row.payerId === user.id,
    withdrawal: staffActionFor(user, { at: row.withdrawnAt, by: row.withdrawnByName, reason: row.withdrawalReason }),
  }));
}

/** @param {Portal} portal @param {{ cardPayee: string, cardProblem: string | null }} building */
export const acceptsCards = (portal, { cardPayee, cardProblem }) =>
  portal.stripe !== null && cardPayee !== 'none' && !cardProblem;

/** @param {Portal} portal @param {SignedInUser} user @param {string} id */
export async function findCall(portal, user, id) {
  const call = await selectVisible(portal.db, user).select('id').where('id', '=', id).executeTakeFirst();
  if (!call) throw notFound('call');
  return (await describeCalls(portal, user, [call.id]))[0];
}

/** @param {RawBuilder<unknown>} holdingIds @returns {RawBuilder<boolean>} */
const isOfHoldings = (holdingIds) => sql`calls.holding_id = any(${holdingIds})`;

/** @param {SignedInUser} user @param {string} groupId @returns {RawBuilder<boolean>} */
export const isOfGroup = (user, groupId) => sql`calls.id = any(${callIdsOfGroup(user.id, groupId)})`;

/**
 * References come first, since a bank statement's wording holds other words too. Null when the name is too common.
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {CallQuery & { search: string }} filters
 * @returns {Promise<RawBuilder<boolean> | null>}
 */
async function matchSearch(db, user, { search, buildingId, batchId }) {
  const references = findReferences(search);
  if (references.length > 0) return sql`right(calls.id::text, 8) = any(${references}::text[])`;
  if (buildingId || batchId) {
    const building = buildingId
      ? sql.val(buildingId)
      : sql`(select building_id from call_batches where id = ${batchId})`;
    return isOfHoldings(holdingsMatchingIn(building, search));
  }
  const holdingIds = await findHoldingsNamed(db, user, search);
  // The subquery hides how many there are, lest the planner walk every call by date in the hope of early matches.
  return holdingIds && isOfHoldings(sql`array(select unnest(${holdingIds}::uuid[]))`);
}

/**
 * Calls due on the same day come in the order of a building's lots, or for an owner the largest first. The whole firm's
 * list keeps to the order of its index.
 * @param {SignedInUser} user
 * @param {CallQuery} filters
 * @returns {Parameters<typeof paginate>[2]}
 */
function orderOf(user, { unpaid, buildingId, batchId }) {
  const position = sql`coalesce((select position from holdings join lots on lots.id = lot_id where holdings.id = calls.holding_id), 0)`;
  const rank = user.role === 'coowner' ? sql`(-calls.amount_cents)` : (buildingId || batchId) && position;
  const sameDay = rank ? [unpaid ? rank : sql`(-${rank})`] : [];
  return { by: ['dueDate', ...sameDay, 'id'], direction: unpaid ? 'asc' : 'desc' };
}

/**
 * The page is chosen on the calls alone and described afterwards, so that a long history is never joined.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {CallQuery} filters
 */
export async function listCalls(portal, user, filters) {
  const { unpaid, lotId, buildingId, batchId, groupId, ownerOf } = filters;
  const search = filters.search?.trim();
  let query = selectVisible(portal.db, user).select('id');
  if (unpaid) query = query.where(IS_UNPAID);
  if (lotId) query = query.where(isOfLot('calls.holdingId', lotId));
  if (buildingId) query = query.where('buildingId', '=', buildingId);
  if (batchId) query = query.where('batchId', '=', batchId);
  if (groupId) query = query.where(isOfGroup(user, groupId));
  if (ownerOf) query = query.where('ownerAccountId', '=', ownerOf);
  if (!(lotId || buildingId || batchId || ownerOf || search))
    query = query.where(isListedFor(user, 'calls.buildingId'));
  if (search) {
    const matches = await matchSearch(portal.db, user, { ...filters, search });
    if (!matches) return { items: [], next: null, isTooBroad: true };
    query = query.where(matches);
  }

  const { items, next } = await paginate(query, filters, orderOf(user, filters));
  return { items: await describeCalls(portal, user, idsOf(items)), next };
}

/**
 * Calls as `notify()` takes them. The caller says which.
 * @param {Db} db
 */
export const selectDues = (db) =>
  db.selectFrom('calls').select(['id as callId', 'ownerAccountId', 'holdingId', 'buildingId', 'amountCents']);

/**
 * The calls to remind their owners of. One being paid by card, or that will be debited, is left out.
 * @param {Db} db
 * @param {{ dueDate: CalendarDate, issuedBefore: Date }} which
 */
export const selectUnpaidDues = (db, { dueDate, issuedBefore }) =>
  selectDues(db)
    .where(IS_UNPAID)
    .where('status', '<>', 'processing')
    .where('debitId', 'is', null)
    .where('dueDate', '=', dueDate)
    .where('createdAt', '<', issuedBefore)
    .where(isNotArchived('calls.buildingId'));
