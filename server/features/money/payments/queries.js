import { sql } from 'kysely';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { callReference, isUnpaid, totalOf } from '#domain/accounting/calls.js';
import { isAttemptExpired } from '#domain/accounting/payments.js';
import { anyOf } from '#server/db/anyOf.js';
import { isOfLot } from '#server/features/buildings/index.js';
import { staffActionFor, staffName } from '#server/features/money/calls/queries.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { moneyVisibleTo } from '#server/features/money/visibility.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { PaymentQuery } from '#domain/schemas/money/payments.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** Money that arrived, even if it has been reversed since. */
const WAS_RECEIVED = /** @type {RawBuilder<boolean>} */ (
  sql`payments.status in ('succeeded', 'reversed') and payments.method <> 'credit'`
);
const IN_ORDER = ['payments.date', 'payments.createdAt', 'payments.id'];

/** @param {Db} db */
const selectDetails = (db) =>
  db
    .selectFrom('payments')
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'payments.ownerAccountId')
    .leftJoin('calls', 'calls.id', 'payments.callId')
    .leftJoin('holdings', 'holdings.id', 'payments.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'payments.buildingId')
    .leftJoin('cardAttempts', 'cardAttempts.id', 'payments.groupId')
    .selectAll('payments')
    .select(['cardAttempts.status as attemptStatus', 'cardAttempts.checkedAt'])
    .select(['calls.status as callStatus', 'calls.ownerAccountId as callAccountId', 'calls.amountCents as callCents'])
    .select([
      staffName('payments.recordedBy').as('recordedByName'),
      staffName('payments.reversedBy').as('reversedByName'),
    ])
    .select(['calls.label', 'holdings.lotId', 'ownerAccounts.name as ownerName', 'lots.number as lotNumber'])
    .select(['buildings.name as buildingName', 'buildings.address as buildingAddress']);

/** @param {SignedInUser} user @param {InferResult<ReturnType<typeof selectDetails>>[number]} row */
function toPayment(user, row) {
  const isCard = row.method === 'card';
  return {
    ...row,
    processorIntentId: isCard ? row.reference : null,
    decline: row.userId === user.id ? row.decline : null,
    isUnderWay: row.attemptStatus === 'open',
    callReference: row.callId && callReference(row.callId),
    isSurplus: row.status === 'succeeded' && !row.callId && !row.refundId,
    isRefunded: row.refundId !== null,
    recording: staffActionFor(user, { at: isCard ? null : row.createdAt, by: row.recordedByName, reason: row.note }),
    reversal: staffActionFor(user, { at: row.reversedAt, by: row.reversedByName, reason: row.reversalReason }),
  };
}

/**
 * Staff see the money that arrived. An owner also sees what is pending or was declined, but not sheets closed unused.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {PaymentQuery} filters
 */
export async function listPayments({ db }, user, filters) {
  const { lotId, buildingId, from, to } = filters;
  let query = db.selectFrom('payments').select('id').where(moneyVisibleTo(user, 'payments'));
  query =
    user.role === 'staff'
      ? query.where(WAS_RECEIVED)
      : query.where('status', '<>', sql.lit('cancelled')).where('method', '<>', 'credit');
  if (lotId) query = query.where(isOfLot('payments.holdingId', lotId));
  if (buildingId) query = query.where('buildingId', '=', buildingId);
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);

  const { items, next } = await paginate(query, filters, { by: IN_ORDER, direction: 'desc' });
  const rows = await selectDetails(db)
    .where('payments.id', '=', anyOf(idsOf(items)))
    .orderBy(sql`array_position(${idsOf(items)}::uuid[], payments.id)`)
    .execute();
  return { items: rows.map((row) => toPayment(user, row)), next };
}

/** @param {Portal} portal @param {SignedInUser} user @param {string} id */
export async function findReceipt({ db }, user, id) {
  const rows = await selectDetails(db)
    .where('payments.groupId', '=', db.selectFrom('payments').select('groupId').where('id', '=', id))
    .where(moneyVisibleTo(user, 'payments'))
    .orderBy('lots.position')
    .orderBy('calls.dueDate')
    .execute();
  const lines = rows.map((row) => toPayment(user, row));
  const payment = lines.find((line) => line.id === id.toLowerCase());
  if (!payment) throw notFound('payment');
  const totalCents = totalOf(lines.filter((line) => line.status === payment.status));
  // A call that a sale has passed on is the buyer's to pay.
  const owed = lines.filter(
    (line) => line.callStatus && isUnpaid(line.callStatus) && line.callAccountId === line.ownerAccountId,
  );
  const dueCents = sumBy(uniqBy(owed, 'callId'), (line) => line.callCents ?? 0);
  const { attemptStatus, createdAt, checkedAt } = payment;
  const hasExpired = attemptStatus === 'cancelled' && !!checkedAt && isAttemptExpired(createdAt, checkedAt);
  return { payment, lines, totalCents, dueCents, hasExpired, buildingAddress: payment.buildingAddress };
}
