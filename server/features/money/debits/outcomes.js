// What the bank did with a debit. Each function takes the building's lock, and does nothing the second time.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';
import { endsMandate, REJECTION_CODES } from '#domain/accounting/debits.js';
import { parisDateOf } from '#domain/dates.js';
import { REJECTION_NAMES } from '#domain/names/debits.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { idsOf } from '#server/features/money/calls/status.js';
import { receive } from '#server/features/money/ledger/receive.js';
import { findUnpaidCalls, settleAccounts } from '#server/features/money/ledger/settle.js';
import { reverseParts } from '#server/features/money/ledger/takeBack.js';
import { openNoticesOfCalls } from '#server/features/money/notices/open.js';
import { notify } from '#server/features/notifications/index.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { textsIn } from '#server/texts/index.js';
import { announceUpcoming } from './drop.js';
import { endMandate, reviveMandate } from './endings.js';
import { mailAbout } from './mail.js';
import { releaseCalls, reserveCalls } from './reserve.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {Awaited<ReturnType<typeof lockDebits>>[number]} LockedDebit */

/** Those that have been in a file. @param {Db} trx @param {string[]} ids */
async function lockDebits(trx, ids) {
  const debits = trx.selectFrom('debits').where('debits.id', '=', anyOf(ids));
  await lockBuildings(trx, debits.select('buildingId').distinct());
  return debits
    .innerJoin('debitRuns', 'debitRuns.id', 'debits.runId')
    .innerJoin('mandates', 'mandates.id', 'debits.mandateId')
    .select([
      'debits.id',
      'debits.ownerAccountId',
      'debits.buildingId',
      'mandateId',
      'callIds',
      'amountCents',
      'status',
    ])
    .select(['paymentId', 'collectedOn', 'reason', 'debitRuns.date', 'mandates.reference'])
    .execute();
}

/** With those of their calls that are unpaid, still the account's, and in no other payment. @param {Db} trx @param {LockedDebit[]} debits */
async function withFreeCalls(trx, debits) {
  const accountIds = debits.map(({ ownerAccountId }) => ownerAccountId);
  const unpaid = groupBy(await findUnpaidCalls(trx, accountIds), 'ownerAccountId');
  return debits.map((debit) => ({
    ...debit,
    calls: (unpaid[debit.ownerAccountId] ?? []).filter(
      ({ id, attemptId, debitId }) => debit.callIds.includes(id) && !attemptId && (debitId ?? debit.id) === debit.id,
    ),
  }));
}

/**
 * The money goes to its own calls before any credit does, so that a rejection reopens those.
 * @param {Awaited<ReturnType<typeof withFreeCalls>>[number]} debit
 */
function partsOf({ ownerAccountId, amountCents, calls }) {
  /** @type {import('#server/features/money/ledger/receive.js').Arrival['parts']} */
  const parts = [];
  let left = amountCents;
  for (const call of calls) {
    const cents = Math.min(left, call.amountCents - call.heldCents);
    if (cents > 0) parts.push({ ownerAccountId, callId: call.id, amountCents: cents });
    left -= cents;
  }
  return left > 0 ? [...parts, { ownerAccountId, amountCents: left }] : parts;
}

/** @param {Db} trx @param {Portal} portal @param {LockedDebit[]} debits @param {{ date: string, staffId: string }} receipt */
async function collect(trx, portal, debits, { date, staffId }) {
  for (const [buildingId, own] of Object.entries(groupBy(await withFreeCalls(trx, debits), 'buildingId'))) {
    const arrivals = own.map((debit) => ({ id: randomUUID(), reference: debit.reference, parts: partsOf(debit) }));
    await releaseCalls(trx, idsOf(own));
    await receive(trx, portal, { buildingId, method: 'debit', date, recordedBy: staffId, arrivals });
    await sql`
      update debits set status = 'collected', reason = null, collected_on = ${date}, payment_id = paid.payment_id
      from unnest(${idsOf(own)}::uuid[], ${idsOf(arrivals)}::uuid[]) as paid (id, payment_id)
      where debits.id = paid.id`.execute(trx);
  }
}

/** @param {Db} trx @param {LockedDebit[]} debits */
async function runAgain(trx, debits) {
  await trx
    .updateTable('debits')
    .set({ status: 'running', reason: null, paymentId: null, collectedOn: null })
    .where('id', '=', anyOf(idsOf(debits)))
    .execute();
  await reserveCalls(trx, await withFreeCalls(trx, debits));
}

/** @param {Db} trx @param {LockedDebit[]} debits */
async function findPartIds(trx, debits) {
  const paymentIds = debits.flatMap(({ paymentId }) => paymentId ?? []);
  const groups = trx.selectFrom('payments').select('groupId').where('id', '=', anyOf(paymentIds));
  return idsOf(await trx.selectFrom('payments').select('id').where('groupId', 'in', groups).execute());
}

/**
 * Records a receipt for each of these debits that is running.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ debitIds: string[], date: string, staffId: string }} confirmation With the day on which the money came.
 * @returns {Promise<string[]>} Those that it confirmed.
 */
export async function confirmDebits(trx, portal, { debitIds, ...receipt }) {
  const running = (await lockDebits(trx, debitIds)).filter(({ status }) => status === 'running');
  await collect(trx, portal, running, receipt);
  return idsOf(running);
}

/**
 * Takes back a confirmation: the debits are under way again, and their owners have nothing to do.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ debitIds: string[], staffId: string }} undoing
 */
export async function unconfirmDebits(trx, portal, { debitIds, staffId }) {
  const collected = (await lockDebits(trx, debitIds)).filter(({ status }) => status === 'collected');
  const reason = textsIn('fr')('debits.unconfirmed');
  await reverseParts(trx, portal, await findPartIds(trx, collected), { reversedBy: staffId, reason, label: reason });
  await runAgain(trx, collected);
}

/**
 * A new notice of its calls reaches those who read only the post. The reason is for the account's members alone.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {LockedDebit} debit
 * @param {'rejected' | 'restored'} event
 */
async function tell(
  trx,
  portal,
  { id, ownerAccountId, buildingId, mandateId, callIds, date, amountCents, reason },
  event,
) {
  const calls = await trx
    .selectFrom('calls')
    .select('id')
    .where('id', '=', anyOf(callIds))
    .where('ownerAccountId', '=', ownerAccountId)
    .where('status', '<>', 'cancelled')
    .execute();
  const news = { event, date, amountCents, reason };
  const mailedTo = await openNoticesOfCalls(trx, portal, idsOf(calls), { news, asksToPay: true });
  if (calls.length === 0) await mailAbout(trx, portal, { event, mandateId, debitId: id });
  /** @type {RawBuilder<null>} */
  const none = sql`null::uuid`;
  const dues = trx
    .selectFrom('debits')
    .select(['ownerAccountId', 'buildingId', 'amountCents', none.as('callId'), none.as('holdingId')])
    .where('id', '=', id);
  await notify(trx, portal, {
    kind: 'debitRejected',
    to: { dues },
    targetType: 'balance',
    targetId: buildingId,
    params: { dueDate: date, rejection: reason ?? 'MS03', ...(event === 'restored' && { status: event }) },
    mailedTo,
  });
}

/** @param {Db} trx @param {string} id */
async function lockDebit(trx, id) {
  const [debit] = await lockDebits(trx, [id]);
  if (debit) return debit;
  if (!(await trx.selectFrom('debits').select('id').where('id', '=', id).executeTakeFirst())) throw notFound('debit');
  throw new ApiError(409, 'debit_not_sent', 'This debit is in no file.');
}

/**
 * Reverses that one receipt, if there is one yet, and tells the owner why. Its calls are not debited again.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ debitId: string, reason?: string | null, date?: string, staffId: string }} rejection A reason that is no
 *   known ISO code becomes `MS03`.
 * @returns {Promise<boolean>} False if it was rejected already.
 */
export async function rejectDebit(trx, portal, { debitId, reason: given, date, staffId }) {
  const debit = await lockDebit(trx, debitId);
  if (debit.status === 'rejected') return false;
  const reason = REJECTION_CODES.find((code) => code === given?.toUpperCase()) ?? 'MS03';
  await trx.updateTable('debits').set({ status: 'rejected', reason }).where('id', '=', debitId).execute();
  await releaseCalls(trx, [debitId]);
  const day = date ?? parisDateOf(portal.now());
  await reverseParts(trx, portal, await findPartIds(trx, [debit]), {
    reversedBy: staffId,
    reason,
    label: `${upperFirst(REJECTION_NAMES.fr[reason])} (${reason})`,
    date: debit.collectedOn && debit.collectedOn > day ? debit.collectedOn : day,
  });
  await settleAccounts(trx, portal, [debit.ownerAccountId]);
  if (endsMandate(reason)) await endMandate(trx, portal, debit.mandateId, 'rejected');
  await tell(trx, portal, { ...debit, reason }, 'rejected');
  return true;
}

/**
 * Takes back a rejection that was a mistake, with the end of the mandate if it caused one.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ debitId: string, staffId: string }} undoing
 */
export async function unrejectDebit(trx, portal, { debitId, staffId }) {
  const debit = await lockDebit(trx, debitId);
  if (!debit.reason) return;
  if (debit.collectedOn) await collect(trx, portal, [debit], { date: parisDateOf(portal.now()), staffId });
  else await runAgain(trx, [debit]);
  await tell(trx, portal, debit, 'restored');
  if (!endsMandate(debit.reason)) return;
  await reviveMandate(trx, portal, debit.ownerAccountId, { ending: 'rejected', mandateId: debit.mandateId });
  await announceUpcoming(trx, portal, debit.ownerAccountId);
}
