import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { REVIEW_LIMITS } from '#domain/accounting/bankLines.js';
import { readInPages } from '#server/features/bank/chunks.js';
import { offThreadIfLarge } from '#server/features/bank/offThread.js';
import { IS_OPEN } from '#server/features/bank/queries.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { findLastBalancesDate } from '#server/features/imports/index.js';
import { findDebitCandidates } from './debits.js';
import { findKnownPayers, findOwners } from './owners.js';
import { proposeLines } from './proposals.js';
import { findEnteredReceipts } from './receipts.js';

/** @import { Review } from '#domain/schemas/money/bankLines.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @template {{ id: string }} Owner
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {Owner[]} owners
 */
async function withFormerReferences({ db }, buildingId, owners) {
  const merged = await db
    .selectFrom('ownerAccounts')
    .select(['mergedInto', 'reference'])
    .where('buildingId', '=', buildingId)
    .where('mergedInto', 'is not', null)
    .execute();
  const mergedInto = groupBy(merged, 'mergedInto');
  return owners.map((owner) => ({ ...owner, formerReferences: mergedInto[owner.id]?.map((one) => one.reference) }));
}

/**
 * Proposals are never stored, so they follow the balances, the receipts and the payers of the moment.
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {(import('./proposals.js').Line & { kind: string })[]} lines
 */
export async function proposeFor(portal, buildingId, lines) {
  const { db } = portal;
  if (lines.length === 0) return { proposals: [], owners: [], receipts: [] };
  const owners = await findOwners(portal, buildingId);
  const receipts = await findEnteredReceipts(db, buildingId, lines);
  const knownPayers = await findKnownPayers(db, buildingId, lines);
  const balancesDate = await findLastBalancesDate(db, buildingId);
  const building = {
    owners: await withFormerReferences(portal, buildingId, owners),
    receipts,
    knownPayers,
    balancesDate,
  };
  const task = { run: proposeLines, module: import.meta.resolve('./proposals.js'), size: lines.length + owners.length };
  const proposals = await offThreadIfLarge(task, lines, building, await findDebitCandidates(db, buildingId, lines));
  return { proposals, owners, receipts };
}

/**
 * @param {Portal} portal
 * @param {string} id The building's.
 * @param {{ limit?: number }} query
 * @returns {Promise<Review>}
 */
export async function getReview(portal, id, { limit = REVIEW_LIMITS.shownLines }) {
  const { id: buildingId } = await requireBuilding(portal.db, id);
  const open = portal.db.selectFrom('bankLines').where('buildingId', '=', buildingId).where(IS_OPEN);
  /** @type {import('kysely').RawBuilder<string | null>} */
  const twinText = sql`(select text from bank_lines as twins where twins.id = bank_lines.twin_id)`;
  const lines = await readInPages(open.selectAll().select(twinText.as('twinText')), ['date', 'position'], limit);
  const { count } = await open.select(sql`count(*)`.as('count')).executeTakeFirstOrThrow();
  const { proposals, owners, receipts } = await proposeFor(portal, buildingId, lines);
  return {
    lineCount: Math.max(Number(count), lines.length),
    lines: lines.map((line, index) => ({ ...line, ...proposals[index] })),
    owners,
    receipts,
  };
}
