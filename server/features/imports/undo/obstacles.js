import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import { lotNumberKey } from '#domain/property/buildings.js';
import { anyOf } from '#server/db/anyOf.js';
import { findReferrers } from '#server/db/referrers.js';
import { findKeysInUse } from '#server/features/buildings/index.js';
import { hasMovedSince } from '#server/features/money/index.js';
import { findHistoryOfLots } from '#server/features/removals/index.js';
import { addedIds, countLotCalls, digestOf, keyOf, ownershipOf, readRows, TABLE_NAMES } from './journal.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Journal, Rows } from './journal.js' */

/** These come with an account's entries, which are judged apart. */
const MONEY_TABLES = ['account_entries', 'calls', 'payments', 'notices'];

/**
 * Whether a value that the import replaced has been changed again. Putting the old one back would lose that.
 * @param {Journal} journal
 * @param {Rows} rows
 */
const isEditedSince = ({ tables }, rows) =>
  TABLE_NAMES.some((table) => {
    const current = new Map(rows[table].map((row) => [keyOf(table, row), row]));
    return tables[table]?.changed.some(
      ({ before, after }) =>
        // A revoked invitation never changes again, and may have no lot left to be found by.
        table !== 'invitations' && digestOf(pick(current.get(keyOf(table, before)), Object.keys(before))) !== after,
    );
  });

/**
 * Whether a lot that would come back has had its number given to another.
 * @param {Journal} journal
 * @param {Rows} rows
 */
function isNumberTaken({ tables }, { lots }) {
  const numbers = new Set(lots.map(({ number }) => lotNumberKey(number)));
  return tables.lots?.removed.some(({ number }) => numbers.has(lotNumberKey(number)));
}

/**
 * @param {Db} db
 * @param {{ buildingId: string, entryIds: string[] }} record
 * @param {Journal} journal
 */
async function hasMoneyMoved(db, { buildingId, entryIds }, journal) {
  const others = await db.selectFrom('imports').select('entryIds').where('buildingId', '=', buildingId).execute();
  const imported = new Set(others.flatMap((other) => other.entryIds));
  const ofNewOwners = await db
    .selectFrom('accountEntries')
    .select('id')
    .where('ownerAccountId', '=', anyOf(addedIds(journal, 'owner_accounts')))
    .execute();
  return (
    ofNewOwners.some(({ id }) => !imported.has(id)) ||
    (entryIds.length > 0 && (await hasMovedSince(db, entryIds, [...imported]))) ||
    // Those calls were split by the shares that it wrote.
    (Boolean(journal.tables.lots) && (await countLotCalls(db, buildingId)) !== journal.callCount)
  );
}

/**
 * @param {Db} db
 * @param {Journal} journal
 */
async function hasRecords(db, journal) {
  const accountIds = addedIds(journal, 'owner_accounts');
  return (
    (await findHistoryOfLots(db, addedIds(journal, 'lots'))).size > 0 ||
    (await findKeysInUse(db, addedIds(journal, 'cost_keys'))).length > 0 ||
    (await findReferrers(db, 'owner_accounts', accountIds, ['holdings', ...MONEY_TABLES])).length > 0
  );
}

/**
 * What has been built on an import that is not undone, if anything.
 * @param {Db} db
 * @param {string} id
 * @param {Rows} [lockedRows]
 * @returns {Promise<import('#domain/schemas/imports.js').ImportRecord['obstacle']>}
 */
export async function findObstacle(db, id, lockedRows) {
  const record = await db
    .selectFrom('imports')
    .select(['buildingId', 'entryIds', 'journal'])
    .select(
      sql`exists (select from imports as later where later.building_id = imports.building_id
        and later.position > imports.position and later.undone_at is null)`.as('hasLater'),
    )
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (record.hasLater) return 'laterImport';
  if (!record.journal) return 'forgotten';
  /** @type {Journal} */
  const journal = JSON.parse(record.journal);
  if (await hasMoneyMoved(db, record, journal)) return 'money';
  if (Object.keys(journal.tables).length === 0) return null;
  const rows = lockedRows ?? (await readRows(db, record.buildingId));
  if (ownershipOf(journal.tables, rows) !== journal.ownership) return 'owners';
  if (await hasRecords(db, journal)) return 'records';
  return isEditedSince(journal, rows) || isNumberTaken(journal, rows) ? 'edits' : null;
}
