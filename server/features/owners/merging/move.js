// Moving a lot corrects a mistake: the holding, with all that is on it, was the other owner's all along.
import { randomUUID } from 'node:crypto';
import { normalizeEmail } from '#domain/email.js';
import { receiverRules } from '#domain/property/sales.js';
import { getStaffLot, insertOwnerAccounts, lockLot, requireCurrentHolding } from '#server/features/buildings/index.js';
import {
  followLots,
  lockPassingCalls,
  openCancellations,
  openNoticesOfCalls,
  passToHolders,
  previewCallHandOver,
  withoutOpenAttempts,
} from '#server/features/money/index.js';
import { applyChanges, assertAsSummarized, summarize, tellOfChanges } from '#server/features/owners/sight/changes.js';
import { findLots, findPeople, hasWhole, isHeldBy, lockLotsOf } from '#server/features/owners/sight/people.js';
import { findReceiver } from '#server/features/owners/sight/receiver.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid } from '#server/http/errors.js';

/** @import { Move, MoveDraft } from '#domain/schemas/owners/merging.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** Every unpaid call follows the lot, whatever its due date. */
const ANY_DATE = '';

/**
 * @param {Db} db
 * @param {string} lotId
 * @param {MoveDraft} draft
 * @param {string} newId
 */
async function planMove(db, lotId, draft, newId) {
  assertValid(draft, receiverRules(draft));
  const { id: holdingId, buildingId, ownerAccountId: fromId } = await requireCurrentHolding(db, lotId);
  const receiver = await findReceiver(db, { id: fromId, buildingId }, draft, newId);
  const accountIds = [fromId, receiver.id];
  const lots = await findLots(db, accountIds);
  const moved = lots.filter((lot) => lot.holdingId === holdingId);
  const receiversOwn = lots.filter(({ ownerAccountId }) => ownerAccountId === receiver.id);
  const keptEmails = (draft.keptEmails ?? []).map(normalizeEmail);

  const people = (await findPeople(db, { buildingId, accountIds })).map((person) => ({
    person,
    isReceiver: hasWhole(person, receiver.id, lots),
    hasLot: moved.every(isHeldBy(person)),
  }));
  const changes = people.map(({ person, isReceiver, hasLot }) => {
    const keeps = hasLot && keptEmails.includes(person.email);
    return {
      person,
      gained: isReceiver && !hasLot ? moved : [],
      lost: hasLot && !isReceiver && !keeps ? moved : [],
      joins: keeps && !isReceiver && receiversOwn.every(isHeldBy(person)) && receiver.id,
    };
  });
  const { passing, isProcessing } = await previewCallHandOver(db, [holdingId], ANY_DATE);
  const facts = {
    holdingId,
    fromName: (await getStaffLot(db, lotId)).ownerName,
    toName: receiver.name,
    isLastLot: lots.length - receiversOwn.length === 1,
    passing,
    mayKeep: people
      .filter(({ isReceiver, hasLot }) => hasLot && !isReceiver)
      .map(({ person: { email, name } }) => ({ email, name })),
  };
  return { buildingId, fromId, receiver, changes, summary: { ...summarize(facts, changes), isProcessing } };
}

/**
 * @param {Db} db
 * @param {string} lotId
 * @param {MoveDraft} draft
 */
export const previewMove = async (db, lotId, draft) => (await planMove(db, lotId, draft, randomUUID())).summary;

/**
 * @param {Portal} portal
 * @param {string} staffId
 * @param {string} lotId
 * @param {Move} move
 */
export async function moveLot(portal, staffId, lotId, { id = randomUUID(), seen, ...draft }) {
  /** @type {Awaited<ReturnType<typeof planMove>> | undefined} */
  let plan;

  /** @param {Db} trx */
  async function lock(trx) {
    plan = undefined;
    const creation = { id, userId: staffId, content: { ...draft, lotId }, read: () => getStaffLot(trx, lotId) };
    if (!draft.ownerAccountId && (await isAlreadyCreated(trx, { table: 'ownerAccounts', ...creation }))) return [];
    const holding = await lockLot(trx, lotId);
    if (seen && holding.ownerAccountId === draft.ownerAccountId?.toLowerCase()) return [];
    await lockLotsOf(trx, [holding.ownerAccountId, draft.ownerAccountId ?? id]);
    plan = await planMove(trx, lotId, draft, id);
    const calls = await lockPassingCalls(trx, [holding.id], ANY_DATE);
    assertAsSummarized(plan.summary, seen);
    return calls;
  }

  await withoutOpenAttempts(portal, lock, async (trx, calls) => {
    if (!plan) return;
    const { buildingId, fromId, receiver, changes, summary } = plan;
    if (receiver.isNew) await insertOwnerAccounts(trx, buildingId, [{ id, name: receiver.name }]);
    await trx
      .updateTable('holdings')
      .set({ ownerAccountId: receiver.id })
      .where('id', '=', summary.holdingId)
      .execute();
    await applyChanges(trx, portal, changes);
    const callIds = calls.map((call) => call.id);
    await passToHolders(trx, portal, callIds);
    await openCancellations(trx, portal, { callIds, formerAccountId: fromId });
    await openNoticesOfCalls(trx, portal, callIds);
    await followLots(trx, portal, { fromId, intoId: receiver.id });
    await tellOfChanges(trx, portal, changes, { buildingId });
  });
  return getStaffLot(portal.db, lotId);
}
