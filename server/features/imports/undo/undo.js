import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { requireBuilding } from '#server/features/buildings/index.js';
import { syncRoomMembers } from '#server/features/incidents/index.js';
import { reverseDifferences } from '#server/features/money/index.js';
import { deleteEmptyAccounts, deleteLots } from '#server/features/removals/index.js';
import { Conflict, notFound } from '#server/http/errors.js';
import { textsIn } from '#server/texts/index.js';
import { addedIds, keyOf, lockRows, TABLE_NAMES, TABLES } from './journal.js';
import { findObstacle } from './obstacles.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Journal, Row, Rows, TableName } from './journal.js' */

/** A foreign key's and a unique index's refusals. */
const CLASHES = ['23503', '23505'];

/** @param {string} obstacle */
const builtOn = (obstacle) =>
  new Conflict('import_built_on', `Something has been built on this import: ${obstacle}.`, { current: { obstacle } });

/** @param {TableName} table @param {Row[]} rows */
const asRecords = (table, rows) =>
  sql`jsonb_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)}::jsonb)`;

/** @param {string} alias @param {string[]} columns */
const columnsOf = (alias, columns) => sql.join(columns.map((column) => sql.id(alias, column)));

/**
 * @param {Db} trx
 * @param {TableName} table
 * @param {Row[]} [keys]
 */
async function deleteRows(trx, table, keys = []) {
  if (keys.length === 0) return;
  const { key } = TABLES[table];
  await sql`
    delete from ${sql.id(table)} as stored using ${asRecords(table, keys)} as given
    where (${columnsOf('stored', key)}) = (${columnsOf('given', key)})`.execute(trx);
}

/**
 * Puts back the rows that the import removed, and the values that it replaced.
 * @param {Db} trx
 * @param {TableName} table
 * @param {import('./journal.js').TableChanges} changes
 */
async function restoreRows(trx, table, { removed, changed }) {
  const { key } = TABLES[table];
  const name = sql.id(table);
  const keyColumns = sql.join(key.map((column) => sql.id(column)));
  if (removed.length > 0) {
    await sql`
      insert into ${name} select * from ${asRecords(table, removed)} on conflict (${keyColumns}) do nothing`.execute(
      trx,
    );
  }
  if (changed.length === 0) return;
  const olds = changed.map(({ before }) => before);
  const columns = [...new Set(olds.flatMap(Object.keys))].filter((column) => !key.includes(column));
  await sql`
    update ${name} as stored set (${sql.join(columns.map((column) => sql.id(column)))})
      = (select ${columnsOf('restored', columns)} from jsonb_populate_record(stored, earlier) as restored)
    from jsonb_array_elements(${JSON.stringify(olds)}::jsonb) as earlier,
      jsonb_populate_record(null::${name}, earlier) as given
    where (${columnsOf('stored', key)}) = (${columnsOf('given', key)})`.execute(trx);
}

/**
 * Takes back what the import's invitations have given since, but not what someone had before, or was given by staff too.
 * @param {Db} trx
 * @param {Journal} journal
 * @param {Rows} rows
 */
async function takeBackAccess(trx, journal, { invitations, invitation_holdings: links, holdings }) {
  const imported = new Set(addedIds(journal, 'invitations'));
  const takerOf = new Map(invitations.map(({ id, accepted_by: userId }) => [id, userId]));
  const accountOf = new Map(holdings.map(({ id, owner_account_id: accountId }) => [id, accountId]));
  const given = links.flatMap(({ invitation_id: id, holding_id }) => {
    const access = { id, holding_id, owner_account_id: accountOf.get(holding_id), user_id: takerOf.get(id) };
    return access.user_id ? access : [];
  });
  const otherwise = given.filter(({ id }) => !imported.has(id));
  const keptLinks = new Set(
    [...journal.priorAccess.holding_owners, ...otherwise].map((row) => keyOf('holding_owners', row)),
  );
  const keptMembers = new Set(journal.priorAccess.account_members.map((row) => keyOf('account_members', row)));
  const lost = given.filter((row) => imported.has(row.id) && !keptLinks.has(keyOf('holding_owners', row)));
  await deleteRows(trx, 'holding_owners', lost);
  await deleteRows(
    trx,
    'account_members',
    lost.filter((row) => !keptMembers.has(keyOf('account_members', row))),
  );
}

/**
 * An account that has entries can never be deleted. It keeps its name, and nothing by which it could be found or
 * written to.
 * @param {Db} trx
 * @param {string[]} ids
 */
async function removeAccounts(trx, ids) {
  await deleteEmptyAccounts(trx, ids);
  await trx.deleteFrom('accountMembers').where('ownerAccountId', '=', anyOf(ids)).execute();
  await trx.deleteFrom('ownerPeople').where('ownerAccountId', '=', anyOf(ids)).execute();
  await trx
    .updateTable('ownerAccounts')
    .set({ code: null, addressee: null, address: null, email: null, phone: null })
    .where('id', '=', anyOf(ids))
    .execute();
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Journal} journal
 * @param {Rows} rows
 */
async function restoreBuilding(trx, portal, journal, rows) {
  const { tables } = journal;
  await takeBackAccess(trx, journal, rows);
  for (const table of /** @type {const} */ (['invitations', 'holding_owners', 'account_members', 'owner_people'])) {
    await deleteRows(trx, table, tables[table]?.added);
  }
  for (const table of TABLE_NAMES) if (tables[table]) await restoreRows(trx, table, tables[table]);
  await deleteLots(trx, addedIds(journal, 'lots'));
  await removeAccounts(trx, addedIds(journal, 'owner_accounts'));
  // Staff may since have given another lot shares in one of its keys.
  await sql`
    delete from cost_keys where id = any(${addedIds(journal, 'cost_keys')}::uuid[])
      and not exists (select from lots where building_id = cost_keys.building_id and jsonb_exists(keys, name))`.execute(
    trx,
  );
  await syncRoomMembers(trx, portal, { holdingIds: rows.holdings.map(({ id }) => id) });
}

/**
 * Puts a building back as it was before an import. Undoing twice is undoing once.
 * @param {Portal} portal
 * @param {{ id: string }} staff
 * @param {string} id
 */
export async function undoImport(portal, staff, id) {
  const find = (/** @type {Db} */ db) => db.selectFrom('imports').where('id', '=', id);
  const found = await find(portal.db).select('buildingId').executeTakeFirst();
  if (!found) throw notFound('import');

  const undo = async (/** @type {Db} */ trx) => {
    await requireBuilding(trx, found.buildingId, { lock: true });
    const { undoneAt, journal, entryIds } = await find(trx).selectAll().executeTakeFirstOrThrow();
    if (undoneAt) return;
    const rows = await lockRows(trx, found.buildingId);
    const obstacle = await findObstacle(trx, id, rows);
    if (obstacle || !journal) throw builtOn(obstacle ?? 'forgotten');

    // Access goes first, so that a stranger is not told of the entries.
    await restoreBuilding(trx, portal, JSON.parse(journal), rows);
    const reason = textsIn('fr')('imports.labels.undone');
    const reversals = await reverseDifferences(trx, portal, entryIds, { staffId: staff.id, reason });
    await trx
      .updateTable('imports')
      .set({ undoneAt: portal.now(), journal: null, entryIds: [...entryIds, ...reversals] })
      .where('id', '=', id)
      .execute();
  };
  await portal.db
    .transaction()
    .execute(undo)
    .catch((error) => {
      // A code or a key that would come back has been given to another since.
      throw CLASHES.includes(error.code) ? builtOn('edits') : error;
    });
}
