import { sql } from 'kysely';
import { callReference, findReferences, statusOn, totalOf } from '#domain/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { MAX_CALLS_PER_PAYMENT } from '#domain/payments.js';
import { anyOf } from '#server/db/anyOf.js';
import { holdingVisibleTo, isOfLot, OWNER_NAME } from '#server/features/buildings/index.js';
import { callIdsOfGroup } from '#server/features/notifications/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { findHoldingsNamed, holdingsMatchingIn, holdingsOfSameOwner } from './owners.js';
import { idsOf } from './status.js';
import { BALANCE_COLUMNS, IS_UNPAID } from './summary.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { BalanceQuery, CallQuery } from '#domain/schemas/calls.js' */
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
  where declined.holding_id = calls.holding_id and declined.call_id = calls.id and declined.status = 'failed'
  order by declined.created_at desc limit 1) end`;

/** @param {Db} db @param {SignedInUser} user */
const selectVisible = (db, user) => db.selectFrom('calls').where(holdingVisibleTo(user, 'calls.holdingId'));

/**
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {string[]} ids Of calls that the user may see. They come back in this order.
 */
async function describeCalls(portal, user, ids) {
  const rows = await portal.db
    .selectFrom('calls')
    .innerJoin('holdings', 'holdings.id', 'calls.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'calls.buildingId')
    .leftJoin('cardAttempts', 'cardAttempts.id', 'calls.attemptId')
    .leftJoin('payments', (join) =>
      join
        .onRef('payments.callId', '=', 'calls.id')
        .onRef('payments.holdingId', '=', 'calls.holdingId')
        .on('payments.status', '=', sql.lit('succeeded'))
        .on('payments.isSurplus', '=', sql.lit(false)),
    )
    .selectAll('calls')
    .select(staffName('calls.withdrawnBy').as('withdrawnByName'))
    .select(DECLINED_PAYER.as('declinedPayerId'))
    .select(['holdings.lotId', OWNER_NAME.as('ownerName'), 'lots.number as lotNumber', 'lots.type as lotType'])
    .select(['buildings.name as buildingName', 'buildings.iban', 'buildings.cardPayee'])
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

/** @param {Portal} portal @param {{ cardPayee: string }} building */
export const acceptsCards = (portal, { cardPayee }) => portal.stripe !== null && cardPayee !== 'none';

/** @param {Portal} portal @param {SignedInUser} user @param {string} id */
export async function findCall(portal, user, id) {
  const call = await selectVisible(portal.db, user).select('id').where('id', '=', id).executeTakeFirst();
  if (!call) throw notFound('call');
  return (await describeCalls(portal, user, [call.id]))[0];
}

/** @param {RawBuilder<unknown>} holdingIds @returns {RawBuilder<boolean>} */
const isOfHoldings = (holdingIds) => sql`calls.holding_id = any(${holdingIds})`;

/** @param {SignedInUser} user @param {string} groupId @returns {RawBuilder<boolean>} */
const isOfGroup = (user, groupId) => sql`calls.id = any(${callIdsOfGroup(user.id, groupId)})`;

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
  const position = sql`(select position from holdings join lots on lots.id = lot_id where holdings.id = calls.holding_id)`;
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
  if (ownerOf) query = query.where(isOfHoldings(holdingsOfSameOwner(ownerOf)));
  if (search) {
    const matches = await matchSearch(portal.db, user, { ...filters, search });
    if (!matches) return { items: [], next: null, isTooBroad: true };
    query = query.where(matches);
  }

  const { items, next } = await paginate(query, filters, orderOf(user, filters));
  return { items: await describeCalls(portal, user, idsOf(items)), next };
}

/**
 * What an owner has left to pay in each building.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {BalanceQuery} filters
 */
export async function listBalances(portal, user, { lotId, groupId }) {
  /** @type {RawBuilder<{ buildingId: string, buildingName: string, iban: string | null, cardPayee: string, dueCents: number, processingCents: number, attemptedCents: number, nextDueDate: string | null, payable: { id: string, amountCents: number }[] | null }>} */
  const query = sql`
    select balances.*, buildings.name as building_name, buildings.iban, buildings.card_payee
    from (
      select calls.building_id, ${BALANCE_COLUMNS},
        coalesce(sum(calls.amount_cents) filter (where calls.attempt_id is not null), 0) as attempted_cents,
        json_agg(json_build_object('id', calls.id, 'amountCents', calls.amount_cents) order by calls.due_date, calls.id)
          filter (where calls.status <> 'processing') as payable
      from calls
      where ${holdingVisibleTo(user, 'calls.holdingId')} and ${IS_UNPAID}
        and ${lotId ? isOfLot('calls.holdingId', lotId) : sql.lit(true)}
        and ${groupId ? isOfGroup(user, groupId) : sql.lit(true)}
      group by calls.building_id
    ) as balances
    join buildings on buildings.id = balances.building_id
    order by balances.next_due_date, buildings.name`;
  const { rows } = await query.execute(portal.db);

  const items = rows.map((row) => {
    const payable = (row.payable ?? []).slice(0, MAX_CALLS_PER_PAYMENT);
    return {
      ...row,
      acceptsCards: acceptsCards(portal, row),
      payableCallIds: payable.map((call) => call.id),
      payableCents: totalOf(payable),
    };
  });
  return { items, next: null };
}

/**
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {{ callId: string } | { batchId: string }} target
 */
export async function findCallsForNotices(db, user, target) {
  const calls = await selectVisible(db, user)
    .select(['id', 'label', 'dueDate', 'amountCents', 'breakdown', 'status', 'holdingId', 'createdAt'])
    .where((eb) => ('callId' in target ? eb('id', '=', target.callId) : eb('batchId', '=', target.batchId)))
    .execute();
  return calls.map((call) => ({ ...call, breakdown: call.breakdown ?? [], reference: callReference(call.id) }));
}

/**
 * Calls as `notify()` takes them. The caller says which.
 * @param {Db} db
 */
export const selectDues = (db) => db.selectFrom('calls').select(['id as callId', 'holdingId', 'amountCents']);

/**
 * The calls to remind their owners of. One being paid by card is left out.
 * @param {Db} db
 * @param {{ dueDate: CalendarDate, issuedBefore: Date }} which
 */
export const selectUnpaidDues = (db, { dueDate, issuedBefore }) =>
  selectDues(db)
    .where(IS_UNPAID)
    .where('status', '<>', 'processing')
    .where('dueDate', '=', dueDate)
    .where('createdAt', '<', issuedBefore);
