import { hash } from 'node:crypto';
import sum from 'lodash/sum.js';
import { batchLineRules, callBatchRules } from '../../../domain/callBatches.js';
import { totalOf } from '../../../domain/calls.js';
import { MAX_AMOUNT_CENTS } from '../../../domain/money.js';
import { sharesByKey, splitByShares } from '../../../domain/shares.js';
import { ApiError, assertValid, notFound } from '../../http/errors.js';
import { selectHeldLots } from '../lots/ownership.js';

/** @import { BatchDraft, ShareKey } from '../../../domain/schemas/callBatches.js' */
/** @import { Db } from '../../db/database.js' */
/** @import { Viewer } from '../lots/ownership.js' */

/**
 * @param {Db} db
 * @param {Viewer} staff
 * @param {string} buildingId
 */
async function readLots(db, staff, buildingId) {
  const building = await db.selectFrom('buildings').select('id').where('id', '=', buildingId).executeTakeFirst();
  if (!building) throw notFound('building');
  const lots = await selectHeldLots(db, staff)
    .select(['lots.id', 'number', 'type', 'shares', 'keys', 'ownerName', 'holdings.id as holdingId'])
    .where('lots.buildingId', '=', buildingId)
    .orderBy('lots.position')
    .orderBy('lots.id')
    .execute();
  return lots.map((lot) => ({ ...lot, shares: sharesByKey(lot) }));
}

/**
 * The keys on which the building's charges can be split.
 * @param {Db} db
 * @param {Viewer} staff
 * @param {string} buildingId
 */
export async function listShareKeys(db, staff, buildingId) {
  /** @type {Map<string, ShareKey>} */
  const totals = new Map();
  for (const lot of await readLots(db, staff, buildingId)) {
    for (const [key, shares] of lot.shares) {
      const { totalShares = 0, lotCount = 0 } = totals.get(key) ?? {};
      totals.set(key, { key, totalShares: totalShares + shares, lotCount: lotCount + Math.sign(shares) });
    }
  }
  return [...totals.values()].filter(({ totalShares }) => totalShares > 0);
}

/**
 * What each lot of the building owes, and how that was reached. The preview and the issue both come from here.
 * @param {Db} db
 * @param {Viewer} staff
 * @param {BatchDraft} draft
 */
export async function splitDraft(db, staff, draft) {
  assertValid(draft, callBatchRules);
  for (const line of draft.lines) assertValid(line, batchLineRules);
  const lots = await readLots(db, staff, draft.buildingId);

  const lines = draft.lines.map(({ label, key, amountCents }) => {
    const shares = lots.map((lot) => lot.shares.get(key) ?? 0);
    const totalShares = sum(shares);
    if (totalShares === 0) {
      throw new ApiError(400, 'empty_share_key', `No lot of this building has shares in the key "${key}".`);
    }
    const facts = { label: label?.trim() ?? '', key, totalCents: amountCents, totalShares };
    return { facts, shares, parts: splitByShares(amountCents, shares) };
  });

  const dues = lots.map((lot, index) => {
    const parts = lines.map((line) => line.parts[index]);
    const breakdown = lines
      .map(({ facts, shares }, lineIndex) => ({ ...facts, shares: shares[index], amountCents: parts[lineIndex] }))
      .filter(({ shares }) => shares > 0);
    return { ...lot, parts, breakdown, amountCents: sum(parts) };
  });
  const tooLarge = dues.find(({ amountCents }) => amountCents > MAX_AMOUNT_CENTS);
  if (tooLarge)
    throw new ApiError(400, 'lot_part_too_large', `Lot ${tooLarge.number} would owe more than one call can ask.`);

  const calls = dues.filter(({ amountCents }) => amountCents > 0);
  const fingerprint = hash('sha256', calls.map((call) => `${call.holdingId}:${call.parts}`).join(), 'base64url');
  return { lots: dues, calls, totalCents: totalOf(calls), callCount: calls.length, fingerprint };
}
