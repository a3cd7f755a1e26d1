// The year's adjustment is a batch about whole accounts: each owner gets one call or one credit, which no sale moves.
import { createHash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { adjustmentRules } from '#domain/accounting/callBatches.js';
import { totalOf } from '#domain/accounting/calls.js';
import { parisDateOf } from '#domain/dates.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { sumShares } from '#domain/shares.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/index.js';
import { issueAccountCalls } from '#server/features/money/calls/issue.js';
import { receive } from '#server/features/money/ledger/receive.js';
import { notify } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { getBatch, insertBatch } from './batches.js';
import { describeOwners, groupByOwner } from './owners.js';
import { assertAsPreviewed, splitDraft } from './split.js';

/** @import { AdjustmentDraft, NewAdjustment } from '#domain/schemas/money/callBatches.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Splits each total between the lots, and nets it for whoever held them when the accounts were approved.
 * @param {Db} db
 * @param {Portal} portal
 * @param {AdjustmentDraft} draft
 */
async function splitAdjustment(db, portal, draft) {
  assertValid(draft, adjustmentRules(parisDateOf(portal.now())));
  const unsigned = draft.lines.map((line) => ({ ...line, amountCents: Math.abs(line.amountCents) }));
  const { holdingIds, lines, nature } = await splitDraft(db, { ...draft, dueDate: draft.approvedOn, lines: unsigned });

  const owners = [...(await groupByOwner(db, holdingIds))].map(([ownerAccountId, indexes]) => {
    const parts = lines.map(({ shares, parts: cents, totalCents, ...line }, rank) => {
      const sign = Math.sign(draft.lines[rank].amountCents);
      return {
        ...line,
        totalCents: sign * totalCents,
        shares: sumShares(indexes.map((index) => shares[index])),
        amountCents: indexes.reduce((total, index) => total + sign * cents[index], 0),
      };
    });
    return { ownerAccountId, amountCents: totalOf(parts), breakdown: parts.filter(({ shares }) => shares > 0) };
  });
  if (owners.some(({ amountCents }) => Math.abs(amountCents) > MAX_AMOUNT_CENTS)) {
    throw new ApiError(400, 'lot_part_too_large', 'An owner would owe more than one call can ask.');
  }
  const calls = owners.filter(({ amountCents }) => amountCents > 0);
  const credits = owners.flatMap(({ ownerAccountId, amountCents }) =>
    amountCents < 0 ? { ownerAccountId, amountCents: -amountCents } : [],
  );
  if (calls.length + credits.length === 0)
    throw new ApiError(400, 'nothing_to_adjust', 'These totals cancel out for every owner.');
  const fingerprint = createHash('sha256').update(JSON.stringify(owners)).digest('base64url');
  const totals = { totalCents: totalOf(calls), callCount: calls.length, creditCents: totalOf(credits) };
  return { holdingIds, owners, calls, credits, nature, fingerprint, ...totals };
}

/**
 * @param {Portal} portal
 * @param {AdjustmentDraft} draft
 */
export async function previewAdjustment(portal, draft) {
  const { db } = portal;
  const split = await splitAdjustment(db, portal, draft);
  const amounts = new Map(split.owners.map(({ ownerAccountId, amountCents }) => [ownerAccountId, amountCents]));
  const owners = await describeOwners(db, split.holdingIds);
  const twin = await db
    .selectFrom('callBatches')
    .select('id')
    .where('buildingId', '=', draft.buildingId)
    .where('approvedOn', '=', draft.approvedOn)
    .where('cancelledAt', 'is', null)
    .executeTakeFirst();
  return {
    ...split,
    owners: owners.map((owner) => ({ ...owner, amountCents: amounts.get(owner.id) ?? 0 })),
    hasTwin: twin !== undefined,
  };
}

/**
 * Tells owners of an adjustment's credits, or that they are taken back.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ buildingId: string, label: string }} batch
 * @param {{ partIds: string[], status?: 'cancelled', mailedTo?: string[] }} credits
 */
export function tellAdjusted(trx, portal, { buildingId, label }, { partIds, status, mailedTo }) {
  /** @type {import('kysely').RawBuilder<null>} */
  const none = sql`null::uuid`;
  const dues = trx
    .selectFrom('payments')
    .select([none.as('callId'), none.as('holdingId'), 'ownerAccountId', 'buildingId', 'amountCents'])
    .where('id', '=', anyOf(partIds));
  return notify(trx, portal, {
    kind: 'accountCredited',
    to: { dues },
    targetType: 'balance',
    targetId: buildingId,
    params: { label, status },
    mailedTo,
  });
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {NewAdjustment} input
 */
export async function issueAdjustment(portal, staff, { id = randomUUID(), fingerprint, ...draft }) {
  await portal.db.transaction().execute(async (trx) => {
    const creation = { id, userId: staff.id, content: draft, read: () => getBatch(trx, id) };
    if (await isAlreadyCreated(trx, { table: 'callBatches', creatorColumn: 'createdBy', ...creation })) return;
    const { buildingId, approvedOn, dueDate } = draft;
    await lockBuildings(trx, [buildingId]);
    const split = await splitAdjustment(trx, portal, draft);
    assertAsPreviewed(split, fingerprint);
    const { calls, credits, nature, creditCents } = split;
    const label = draft.label.trim();
    await insertBatch(trx, portal, { ...draft, id, creditCents, createdBy: staff.id }, split);

    const arrivals = credits.map((part) => ({ reference: label, parts: [part] }));
    await receive(trx, portal, {
      buildingId,
      batchId: id,
      method: 'credit',
      date: approvedOn,
      recordedBy: staff.id,
      arrivals,
    });
    const mailedTo = await issueAccountCalls(trx, portal, {
      kind: 'adjustment',
      batchId: id,
      label,
      dueDate,
      nature,
      issuedBy: staff.id,
      calls,
      credits,
    });
    const parts = await trx.selectFrom('payments').select('id').where('batchId', '=', id).execute();
    await tellAdjusted(trx, portal, { buildingId, label }, { partIds: parts.map((part) => part.id), mailedTo });
  });
  return getBatch(portal.db, id);
}
