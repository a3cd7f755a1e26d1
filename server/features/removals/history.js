import groupBy from 'lodash/groupBy.js';
import { HISTORY_KINDS } from '#domain/schemas/removals.js';
import { anyOf } from '#server/db/anyOf.js';
import { findReferrers } from '#server/db/referrers.js';

// History is any row whose foreign key would refuse the deletion, but for those that the deletion takes along.

/** @import { HistoryKind } from '#domain/schemas/removals.js' */
/** @import { Db } from '#server/db/database.js' */

/** Only the wording depends on this: a table that it lacks is `other`. @type {Record<string, HistoryKind>} */
const KIND_OF_TABLE = {
  calls: 'calls',
  call_batches: 'calls',
  notices: 'calls',
  chase_letters: 'calls',
  payments: 'payments',
  mandates: 'payments',
  debits: 'payments',
  debit_runs: 'payments',
  sales: 'sales',
  sale_holdings: 'sales',
  tenants: 'tenants',
  documents: 'documents',
  document_requests: 'requests',
  incidents: 'incidents',
  chat_rooms: 'incidents',
  meetings: 'meetings',
  budgets: 'budgets',
  announcement_buildings: 'news',
};

/** @param {{ referrer: string }[]} references */
function kindsOf(references) {
  const kinds = new Set(references.map(({ referrer }) => KIND_OF_TABLE[referrer] ?? 'other'));
  return HISTORY_KINDS.filter((kind) => kinds.has(kind));
}

/**
 * @param {Db} db
 * @param {string[]} lotIds
 */
async function findLotReferrers(db, lotIds) {
  const holdings = await db
    .selectFrom('holdings')
    .select(['id', 'lotId', 'endedOn'])
    .where('lotId', '=', anyOf(lotIds))
    .execute();
  const lotOf = Object.fromEntries(holdings.map(({ id, lotId }) => [id, lotId]));
  const ofHoldings = await findReferrers(db, 'holdings', Object.keys(lotOf), ['holding_owners', 'invitation_holdings']);
  return [
    ...(await findReferrers(db, 'lots', lotIds, ['holdings'])),
    ...ofHoldings.map(({ id, referrer }) => ({ id: lotOf[id], referrer })),
    ...holdings.flatMap(({ lotId, endedOn }) => (endedOn ? { id: lotId, referrer: 'sales' } : [])),
  ];
}

/**
 * @param {Db} db
 * @param {string[]} lotIds
 * @returns {Promise<Map<string, HistoryKind[]>>} By lot. One with no history is not in it.
 */
export async function findHistoryOfLots(db, lotIds) {
  const byLot = groupBy(await findLotReferrers(db, lotIds), 'id');
  return new Map(Object.entries(byLot).map(([id, references]) => [id, kindsOf(references)]));
}

/**
 * @param {Db} db
 * @param {'lots' | 'ownerAccounts'} table
 * @param {string} buildingId
 */
export async function idsIn(db, table, buildingId) {
  const rows = await db.selectFrom(table).select('id').where('buildingId', '=', buildingId).execute();
  return rows.map(({ id }) => id);
}

/**
 * @param {Db} db
 * @param {string} id
 */
export async function findHistoryOfBuilding(db, id) {
  const accountIds = await idsIn(db, 'ownerAccounts', id);
  // An account's entries all come from its calls and payments, which name its history better.
  return kindsOf([
    ...(await findReferrers(db, 'buildings', [id], ['lots', 'owner_accounts', 'contacts', 'payee_changes'])),
    ...(await findReferrers(db, 'owner_accounts', accountIds, ['holdings', 'owner_accounts', 'account_entries'])),
    ...(await findLotReferrers(db, await idsIn(db, 'lots', id))),
  ]);
}
