import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived, lockBuildings, OWNER_NAME } from '#server/features/buildings/index.js';
import { issueCalls } from '#server/features/money/calls/issue.js';
import { progressOfBatch } from '#server/features/money/calls/summary.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { splitDraft } from './split.js';

/** @import { AliasedRawBuilder } from 'kysely' */
/** @import { BatchDraft, CallBatchQuery, NewCallBatch } from '#domain/schemas/callBatches.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

const progress = /** @type {AliasedRawBuilder<{ paidCents: number, unpaidCents: number }, 'progress'>} */ (
  progressOfBatch(sql.ref('callBatches.id')).as('progress')
);

/** @param {Db} db */
const selectBatches = (db) =>
  db
    .selectFrom('callBatches')
    .innerJoin('buildings', 'buildings.id', 'callBatches.buildingId')
    .leftJoin('users', 'users.id', 'callBatches.createdBy')
    .crossJoinLateral(progress)
    .selectAll('callBatches')
    .select(['buildings.name as buildingName', 'users.displayName as createdByName', 'paidCents', 'unpaidCents']);

/**
 * @param {Db} db
 * @param {string} id
 */
export const getBatch = (db, id) =>
  selectBatches(db)
    .where('callBatches.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('call batch'));

/**
 * @param {Db} db
 * @param {CallBatchQuery} filters
 */
export function listBatches(db, { buildingId, ...page }) {
  let query = selectBatches(db);
  if (buildingId) query = query.where('callBatches.buildingId', '=', buildingId);
  else query = query.where(isNotArchived('callBatches.buildingId'));
  return paginate(query, page, { by: ['callBatches.createdAt', 'callBatches.id'], direction: 'desc' });
}

/**
 * @param {Db} db
 * @param {BatchDraft} draft
 */
export async function previewBatch(db, draft) {
  const { holdingIds, amounts, lines, ...totals } = await splitDraft(db, draft);
  const holdings = await db
    .selectFrom('holdings')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select(['holdings.id as holdingId', 'lots.id', 'number', 'type', OWNER_NAME.as('ownerName')])
    .where('holdings.id', '=', anyOf(holdingIds))
    .execute();
  const lotByHolding = keyBy(holdings, 'holdingId');
  const lots = holdingIds.map((holdingId, index) => ({
    ...lotByHolding[holdingId],
    parts: lines.map(({ parts }) => parts[index]),
    amountCents: amounts[index],
  }));
  const twin = await selectBatches(db)
    .where('callBatches.buildingId', '=', draft.buildingId)
    .where('label', '=', draft.label.trim())
    .where('dueDate', '=', draft.dueDate)
    .where((eb) => eb.or([eb('paidCents', '>', 0), eb('unpaidCents', '>', 0)]))
    .executeTakeFirst();
  return { lots, ...totals, hasTwin: twin !== undefined };
}

/**
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {NewCallBatch} input
 */
export async function issueBatch(portal, staff, { id = randomUUID(), fingerprint, ...draft }) {
  await portal.db.transaction().execute(async (trx) => {
    const creation = { id, userId: staff.id, content: draft, read: () => getBatch(trx, id) };
    if (await isAlreadyCreated(trx, { table: 'callBatches', creatorColumn: 'createdBy', ...creation })) return;
    await lockBuildings(trx, [draft.buildingId]);
    const split = await splitDraft(trx, draft);
    if (fingerprint && fingerprint !== split.fingerprint) {
      throw new ApiError(409, 'preview_outdated', "The building's lots have changed since the preview.");
    }
    const { holdingIds, amounts, lines, nature, totalCents, callCount } = split;
    const terms = { label: draft.label.trim(), dueDate: draft.dueDate };
    await trx
      .insertInto('callBatches')
      .values({
        id,
        buildingId: draft.buildingId,
        ...terms,
        lines: JSON.stringify(draft.lines),
        totalCents,
        callCount,
        createdBy: staff.id,
        createdAt: portal.now(),
      })
      .execute();
    await issueCalls(trx, portal, { ...terms, nature, batchId: id, issuedBy: staff.id, holdingIds, amounts, lines });
  });
  return getBatch(portal.db, id);
}
