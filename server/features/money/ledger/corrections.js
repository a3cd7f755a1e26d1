// What staff add to an account by hand, apart from money received. Each has a reason, which the owner reads.
import { randomUUID } from 'node:crypto';
import { creditNoteRules, feeRules, refundRules } from '#domain/accounting/entries.js';
import { allocate } from '#domain/accounting/settlement.js';
import { parisDateOf } from '#domain/dates.js';
import { assertDemandPosted } from '#server/features/money/arrears/letters.js';
import { issueAccountCalls } from '#server/features/money/calls/issue.js';
import { findCall } from '#server/features/money/calls/queries.js';
import { findReceipt } from '#server/features/money/payments/queries.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { lockAsSeen } from './lockAsSeen.js';
import { cutParts, findWaitingParts } from './parts.js';
import { postRefund } from './post.js';
import { receive } from './receive.js';
import { findFreeCredit } from './settle.js';
import { findEntry } from './statement.js';

/** @import { NewCreditNote, NewFee, NewRefund } from '#domain/schemas/money/entries.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const CREATOR_COLUMNS = { payments: 'recordedBy', calls: 'issuedBy', accountEntries: undefined };

/**
 * @template {object} Saved
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {object} correction
 * @param {'payments' | 'calls' | 'accountEntries'} correction.table
 * @param {string} correction.id
 * @param {{ ownerAccountId: string }} correction.content
 * @param {NewFee['seen']} correction.seen
 * @param {(portal: Portal, user: SignedInUser, id: string) => Promise<Saved>} correction.find
 * @param {(trx: Db, account: { id: string, buildingId: string }) => Promise<unknown>} write
 */
async function writeOnce(portal, staff, { table, id, content, seen, find }, write) {
  await portal.db.transaction().execute(async (trx) => {
    const read = () => find({ ...portal, db: trx }, staff, id);
    if (
      await isAlreadyCreated(trx, { table, creatorColumn: CREATOR_COLUMNS[table], id, userId: staff.id, content, read })
    )
      return;
    await write(trx, await lockAsSeen(trx, content.ownerAccountId, seen));
  });
  return find(portal, staff, id);
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {string} ownerAccountId
 * @param {NewCreditNote} creditNote
 */
export function grantCredit(portal, staff, ownerAccountId, { id = randomUUID(), seen, ...values }) {
  const today = parisDateOf(portal.now());
  const { amountCents, reason, date = today } = values;
  assertValid({ ...values, date }, creditNoteRules(today));
  const content = { ...values, ownerAccountId };
  return writeOnce(portal, staff, { table: 'payments', id, content, seen, find: findReceipt }, (trx, account) =>
    receive(trx, portal, {
      buildingId: account.buildingId,
      method: 'credit',
      date,
      recordedBy: staff.id,
      arrivals: [{ id, reference: reason, parts: [{ ownerAccountId: account.id, amountCents }] }],
    }),
  );
}

/**
 * Records that credit was paid back to the owner. No money moves.
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {string} ownerAccountId
 * @param {NewRefund} refund
 */
export function recordRefund(portal, staff, ownerAccountId, { id = randomUUID(), seen, ...values }) {
  const createdAt = portal.now();
  const today = parisDateOf(createdAt);
  const { amountCents, method, reason, date = today } = values;
  assertValid({ ...values, date }, refundRules(today));
  const content = { ...values, ownerAccountId };
  return writeOnce(portal, staff, { table: 'accountEntries', id, content, seen, find: findEntry }, async (trx) => {
    if (amountCents > (await findFreeCredit(trx, ownerAccountId))) {
      throw new ApiError(409, 'not_enough_credit', 'Only credit can be refunded.', {
        amountCents: 'not_enough_credit',
      });
    }
    const refund = { id, ownerAccountId, date, amountCents, method, label: reason.trim() };
    await postRefund(trx, { ...refund, recordedBy: staff.id, createdAt });
    await cutParts(trx, allocate(await findWaitingParts(trx, [ownerAccountId]), [{ id, amountCents }]), 'refund');
  });
}

/**
 * @param {Portal} portal
 * @param {SignedInUser} staff
 * @param {string} ownerAccountId
 * @param {NewFee} fee
 */
export function chargeFee(portal, staff, ownerAccountId, { id = randomUUID(), seen, ...values }) {
  const { amountCents, reason, dueDate = parisDateOf(portal.now()) } = values;
  assertValid({ ...values, dueDate }, feeRules);
  const content = { ...values, ownerAccountId };
  return writeOnce(portal, staff, { table: 'calls', id, content, seen, find: findCall }, async (trx) => {
    if (values.isRecovery) await assertDemandPosted({ ...portal, db: trx }, ownerAccountId);
    await issueAccountCalls(trx, portal, {
      kind: 'fee',
      label: reason.trim(),
      dueDate,
      issuedBy: staff.id,
      calls: [{ id, ownerAccountId, amountCents }],
    });
  });
}
