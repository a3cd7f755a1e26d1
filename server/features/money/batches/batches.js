import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import keyBy from 'lodash/keyBy.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived, lockBuildings, OWNER_NAME } from '#server/features/buildings/index.js';
import { issueCalls } from '#server/features/money/calls/issue.js';
import { IS_UNPAID, progressOfBatch } from '#server/features/money/calls/summary.js';
import { IS_WAITING } from '#server/features/money/ledger/parts.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';
import { assertAsPreviewed, splitDraft } from './split.js';

/** @import { AliasedRawBuilder } from 'kysely' */
/** @import { BatchDraft, CallBatchQuery, NewCallBatch } from '#domain/schemas/money/callBatches.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

const progress = /** @type {AliasedRawBuilder<{ paidCents: number, unpaidCents: number }, 'progress'>} */ (
  progressOfBatch(sql.ref('callBatches.id')).as('progress')
);

/**
 * An owner's credit goes to their unpaid calls in the order of `callsSettledBy`.
 * @type {import('kysely').RawBuilder<number>}
 */
const COVERED_CENTS = sql`(
  select coalesce(sum(least(own.amount_cents, greatest(0, credit.cents - (
    select coalesce(sum(amount_cents), 0) from calls
    where owner_account_id = own.owner_account_id and ${IS_UNPAID}
      and (due_date, amount_cents, id) < (own.due_date, own.amount_cents, own.id))))), 0)::bigint
  from (select * from calls where batch_id = call_batches.id and ${IS_UNPAID}) as own,
  lateral (select sum(amount_cents) as cents from payments where owner_account_id = own.owner_account_id and ${IS_WAITING}) as credit
  where credit.cents > 0)`;

/** @param {Db} db */
const selectBatches = (db) =>
  db
    .selectFrom('callBatches')
    .innerJoin('buildings', 'buildings.id', 'callBatches.buildingId')
    .leftJoin('users', 'users.id', 'callBatches.createdBy')
    .leftJoin('instalments', 'instalments.id', 'callBatches.instalmentId')
    .leftJoin('callBatches as correction', 'correction.replacesId', 'callBatches.id')
    .crossJoinLateral(progress)
    .selectAll('callBatches')
    .select(['buildings.name as buildingName', 'users.displayName as createdByName', 'paidCents', 'unpaidCents'])
    .select(['instalments.budgetId', 'correction.id as replacedById', COVERED_CENTS.as('coveredCents')]);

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
    .where('callBatches.label', '=', draft.label.trim())
    .where('callBatches.dueDate', '=', draft.dueDate)
    .where((eb) => eb.or([eb('paidCents', '>', 0), eb('unpaidCents', '>', 0)]))
    .executeTakeFirst();
  return { lots, ...totals, hasTwin: twin !== undefined };
}

/**
 * @typedef {BatchDraft & {
 *   id: string, createdBy: string | null, instalmentId?: string | null, replacesId?: string, approvedOn?: string, creditCents?: number,
 * }} BatchRow
 */

/**
 * Every batch starts here, be it typed, an instalment, a correction or an adjustment.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {BatchRow} batch
 * @param {{ totalCents: number, callCount: number }} totals
 */
export async function insertBatch(trx, portal, batch, { totalCents, callCount }) {
  const { id, buildingId, dueDate, createdBy, instalmentId, replacesId, approvedOn, creditCents } = batch;
  const links = { instalmentId, replacesId, approvedOn, creditCents };
  const terms = { label: batch.label.trim(), dueDate, lines: JSON.stringify(batch.lines), totalCents, callCount };
  await trx
    .insertInto('callBatches')
    .values({ id, buildingId, ...terms, ...links, createdBy, createdAt: portal.now() })
    .execute();
}

/**
 * The caller holds the building's lock.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {BatchRow} batch
 * @param {Awaited<ReturnType<typeof splitDraft>>} split
 */
export async function issueSplit(trx, portal, batch, split) {
  const { id: batchId, label, dueDate, createdBy: issuedBy } = batch;
  await insertBatch(trx, portal, batch, split);
  await issueCalls(trx, portal, { ...split, batchId, label: label.trim(), dueDate, issuedBy });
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
    assertAsPreviewed(split, fingerprint);
    await issueSplit(trx, portal, { ...draft, id, createdBy: staff.id }, split);
  });
  return getBatch(portal.db, id);
}
