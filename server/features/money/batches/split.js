import { createHash } from 'node:crypto';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { batchLineRules, callBatchRules } from '#domain/accounting/callBatches.js';
import { totalOf } from '#domain/accounting/calls.js';
import { MAX_AMOUNT_CENTS } from '#domain/money.js';
import { GENERAL_KEY, splitByShares, sumShares } from '#domain/shares.js';
import { assertNotArchived, holdingOn, requireBuilding } from '#server/features/buildings/index.js';
import { ApiError, assertValid } from '#server/http/errors.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { BatchDraft } from '#domain/schemas/money/callBatches.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * The building's holdings on the due date in the order of their lots, and for each key their shares in that order. As columns, a
 * building of thousands of lots is read in a few milliseconds, during which other requests wait.
 * @param {Db} db
 * @param {Pick<BatchDraft, 'buildingId' | 'dueDate'>} draft
 * @param {string[]} keys
 */
async function readShares(db, { buildingId, dueDate }, keys) {
  /** @type {RawBuilder<{ holdingIds: string[], sharesByKey: number[][] }>} */
  const query = sql`
    with held as (
      select ${holdingOn(sql`lots.id`, sql.val(dueDate))} as id, lots.position, lots.id as lot_id, lots.shares, lots.keys
      from lots where lots.building_id = ${buildingId}
    )
    select
      to_json(array(select id from held order by position, lot_id)) as holding_ids,
      to_json(array(
        select to_json(array(
          select case key when ${GENERAL_KEY} then shares else coalesce((keys ->> key)::numeric, 0) end
          from held order by position, lot_id))
        from unnest(${keys}::text[]) with ordinality as wanted (key, rank) order by rank
      )) as shares_by_key`;
  return (await query.execute(db)).rows[0];
}

/** @param {string} key */
export const emptyKey = (key) =>
  new ApiError(400, 'empty_share_key', `No lot of this building has shares in the key "${key}".`);

/**
 * @param {Db} db
 * @param {Omit<BatchDraft, 'label'>} draft
 */
export async function assertKeysHaveShares(db, draft) {
  const keys = draft.lines.map(({ key }) => key);
  const empty = (await readShares(db, draft, keys)).sharesByKey.findIndex((shares) => !shares.some(Boolean));
  if (empty >= 0) throw emptyKey(keys[empty]);
}

/**
 * @param {{ fingerprint: string }} split
 * @param {string} [previewed]
 */
export function assertAsPreviewed({ fingerprint }, previewed = fingerprint) {
  if (previewed !== fingerprint)
    throw new ApiError(409, 'preview_outdated', "The building's lots have changed since the preview.");
}

/** Lines of several natures each say their own, in the call's breakdown. @param {BatchDraft['lines']} lines */
export const natureOf = ([first, ...others]) =>
  (others.every(({ nature }) => nature === first.nature) && first.nature) || 'other';

/**
 * What each lot of the building owes, line by line. The preview and the issue both come from here.
 * @param {Db} db
 * @param {BatchDraft} draft
 */
export async function splitDraft(db, draft) {
  assertValid(draft, callBatchRules);
  for (const line of draft.lines) assertValid(line, batchLineRules);
  await requireBuilding(db, draft.buildingId);
  await assertNotArchived(db, [draft.buildingId]);
  const { holdingIds, sharesByKey } = await readShares(
    db,
    draft,
    draft.lines.map(({ key }) => key),
  );

  /** @type {import('#server/features/money/calls/issue.js').SplitLine[]} */
  const lines = [];
  const fingerprint = createHash('sha256').update(holdingIds.join());
  for (const [index, { label, key, nature, amountCents }] of draft.lines.entries()) {
    await letRequestsIn();
    const shares = sharesByKey[index];
    const totalShares = sumShares(shares);
    if (totalShares === 0) throw emptyKey(key);
    const parts = splitByShares(amountCents, shares);
    lines.push({ label: label?.trim() ?? '', key, nature, totalCents: amountCents, totalShares, shares, parts });
    fingerprint.update(`;${parts}`);
  }

  const amounts = holdingIds.map((_id, index) => lines.reduce((total, { parts }) => total + parts[index], 0));
  if (amounts.some((cents) => cents > MAX_AMOUNT_CENTS)) {
    throw new ApiError(400, 'lot_part_too_large', 'A lot would owe more than one call can ask.');
  }
  return {
    holdingIds,
    amounts,
    lines,
    nature: natureOf(draft.lines),
    totalCents: totalOf(draft.lines),
    callCount: amounts.filter((cents) => cents > 0).length,
    fingerprint: fingerprint.digest('base64url'),
  };
}
