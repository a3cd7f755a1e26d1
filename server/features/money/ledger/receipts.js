import { randomUUID } from 'node:crypto';
import difference from 'lodash/difference.js';
import { totalOf } from '#domain/accounting/calls.js';
import { receiptRules } from '#domain/accounting/entries.js';
import { recordedPaymentRules } from '#domain/accounting/payments.js';
import { callsSettledBy } from '#domain/accounting/settlement.js';
import { figureOn } from '#domain/accounting/standing.js';
import { addDays, parisDateOf } from '#domain/dates.js';
import { lockOwnerAccount, requireOwnerAccount } from '#server/features/buildings/index.js';
import { describeCalls } from '#server/features/money/calls/queries.js';
import { assertOneBuilding, assertUnsettled, idsOf, lockVisibleCalls } from '#server/features/money/calls/status.js';
import { withoutOpenAttempts } from '#server/features/money/cards/attempts.js';
import { findReceipt } from '#server/features/money/payments/queries.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid, notFound } from '#server/http/errors.js';
import { lockAsSeen } from './lockAsSeen.js';
import { findWaitingParts } from './parts.js';
import { receive } from './receive.js';
import { findUnpaidCalls, freeCreditOf } from './settle.js';

/** @import { NewReceipt, ReceiptDraft } from '#domain/schemas/money/entries.js' */
/** @import { RecordedPayment } from '#domain/schemas/money/payments.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { LockedCall } from '#server/features/money/calls/status.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {Omit<RecordedPayment, 'callIds'> & { callIds?: string[], ownerAccountId?: string, seen?: NewReceipt['seen'] }} values
 * @param {(trx: Db, named: LockedCall[]) => Promise<{ buildingId: string, parts: import('./receive.js').Arrival['parts'] }>} divide
 */
async function record(portal, staff, { id = randomUUID(), callIds = [], seen, ...values }, divide) {
  const { method, reference, note, date = parisDateOf(portal.now()) } = values;
  let isRepeat = false;

  /** @param {Db} trx */
  async function lock(trx) {
    const content = { ...values, callIds: callIds.toSorted() };
    const read = () => findReceipt({ ...portal, db: trx }, staff, id);
    const creation = { id, userId: staff.id, content, read };
    isRepeat = await isAlreadyCreated(trx, { table: 'payments', creatorColumn: 'recordedBy', ...creation });
    if (isRepeat) return [];
    if (values.ownerAccountId && seen) await lockAsSeen(trx, values.ownerAccountId, seen);
    const named = await lockVisibleCalls(trx, staff, callIds);
    assertOneBuilding(named);
    assertUnsettled(named);
    // Refuses what it must before any card sheet is cancelled.
    await divide(trx, named);
    return named;
  }

  await withoutOpenAttempts(portal, lock, async (trx, named) => {
    if (isRepeat) return;
    const { buildingId, parts } = await divide(trx, named);
    const arrivals = [{ id, reference, note, parts }];
    await receive(trx, portal, { buildingId, method, date, recordedBy: staff.id, arrivals, namedIds: idsOf(named) });
  });
  return findReceipt(portal, staff, id);
}

/** @param {LockedCall} call */
const partFor = ({ id, ownerAccountId, amountCents }) => ({ callId: id, ownerAccountId, amountCents });

/**
 * Records a transfer or cheque for the total of these calls, which may be several owners'.
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {RecordedPayment} values
 */
export function recordPayment(portal, staff, values) {
  const today = parisDateOf(portal.now());
  assertValid({ date: today, ...values }, recordedPaymentRules(today));
  return record(portal, staff, values, async (_trx, calls) => ({
    buildingId: calls[0].buildingId,
    parts: calls.map(partFor),
  }));
}

/**
 * Records any amount on an owner's account.
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {string} ownerAccountId
 * @param {NewReceipt} receipt
 */
export function recordReceipt(portal, staff, ownerAccountId, receipt) {
  const today = parisDateOf(portal.now());
  assertValid({ date: today, ...receipt }, receiptRules(today));
  const values = { ...receipt, ownerAccountId };
  return record(portal, staff, values, async (trx, named) => {
    const account = await lockOwnerAccount(trx, ownerAccountId);
    if (named.some((call) => call.ownerAccountId !== account.id)) throw notFound('call of this owner');
    // This money goes to the named calls before any earlier credit does, so that a bounce reopens those.
    const parts = callsSettledBy(receipt.amountCents, named, idsOf(named)).map(partFor);
    const amountCents = receipt.amountCents - totalOf(parts);
    const rest = amountCents > 0 ? [{ ownerAccountId: account.id, amountCents }] : [];
    return { buildingId: account.buildingId, parts: [...parts, ...rest] };
  });
}

/** Short of a month, so that a standing order raises no doubt. */
const SAME_AMOUNT_DAYS = 20;

/**
 * A colleague, or a bank statement, may have recorded this money already.
 * @param {Portal} portal
 * @param {string} accountId
 * @param {number} amountCents
 */
async function findSameAmount({ db, now }, accountId, amountCents) {
  const receipt = await db
    .selectFrom('accountEntries')
    .select('date')
    .where('ownerAccountId', '=', accountId)
    .where('date', '>=', addDays(parisDateOf(now()), -SAME_AMOUNT_DAYS))
    .where('kind', '=', 'receipt')
    .where('amountCents', '=', -amountCents)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('payments')
          .select('id')
          .whereRef('groupId', '=', 'accountEntries.groupId')
          .where('status', '=', 'succeeded'),
      ),
    )
    .orderBy('date', 'desc')
    .executeTakeFirst();
  return receipt?.date ?? null;
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {string} accountId
 * @param {ReceiptDraft} draft
 */
export async function previewReceipt(portal, staff, accountId, { amountCents, callIds = [] }) {
  const { db } = portal;
  assertValid({ amountCents }, { amountCents: receiptRules('').amountCents });
  await requireOwnerAccount(db, staff, accountId);
  const named = callIds.map((id) => id.toLowerCase());
  // Recording cancels any card sheet that is open on a named call.
  const unpaid = (await findUnpaidCalls(db, [accountId])).map((call) =>
    call.attemptId && named.includes(call.id) ? { ...call, status: 'open', attemptId: null, heldCents: 0 } : call,
  );
  const cents = amountCents + freeCreditOf(await findWaitingParts(db, [accountId]), unpaid);
  const settled = callsSettledBy(cents, unpaid, named);
  const creditCents = cents - totalOf(settled);
  // As on the owner's page for staff, a call counts until its debit has gone to the bank.
  const calls = difference(unpaid, settled).map((call) => ({
    ...call,
    lotId: null,
    debitOn: null,
    isProcessing: call.status === 'processing',
  }));
  const figure = figureOn([{ calls, creditCents }], parisDateOf(portal.now()));
  const dueNowCents = figure.kind === 'due' ? figure.amountCents : 0;
  const sameAmountOn = await findSameAmount(portal, accountId, amountCents);
  return { settled: await describeCalls(portal, staff, idsOf(settled)), creditCents, dueNowCents, sameAmountOn };
}
