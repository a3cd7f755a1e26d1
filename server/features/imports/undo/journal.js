// An import is undone from the difference between the building's rows before and after it, so that nothing it does
// can be forgotten: only a new table has to be listed here.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/** @typedef {Record<string, any>} Row With SQL's names. */
/** @typedef {keyof typeof TABLES} TableName */
/** @typedef {Record<TableName, Row[]>} Rows */

/**
 * @typedef {object} TableChanges
 * @property {Row[]} added Their keys.
 * @property {Row[]} removed
 * @property {{ before: Row, after: string }[]} changed The key and old values, and a digest of what replaced them.
 */

/**
 * @typedef {object} Journal
 * @property {Partial<Record<TableName, TableChanges>>} tables Those that changed.
 * @property {string} ownership A digest of who held the lots concerned.
 * @property {number} callCount
 * @property {Pick<Rows, 'holding_owners' | 'account_members'>} priorAccess What an invitation could be thought to have given.
 */

/** @typedef {(id: string) => RawBuilder<unknown>} Scope */
/** @type {Scope} */
const ofBuilding = (id) => sql`building_id = ${id}`;
/** @type {Scope} */
const ofLots = (id) => sql`lot_id = any(array(select id from lots where ${ofBuilding(id)}))`;
/** @type {Scope} */
const ofHoldings = (id) => sql`holding_id = any(array(select id from holdings where ${ofLots(id)}))`;
/** @type {Scope} */
const ofAccounts = (id) => sql`owner_account_id = any(array(select id from owner_accounts where ${ofBuilding(id)}))`;
/** @type {Scope} */
const ofInvitations = (id) =>
  sql`id = any(array(select invitation_id from invitation_holdings where ${ofHoldings(id)}))`;

/** A table comes after those that it refers to. */
export const TABLES = {
  cost_keys: { key: ['id'], scope: ofBuilding },
  owner_accounts: { key: ['id'], scope: ofBuilding },
  owner_people: { key: ['owner_account_id', 'position'], scope: ofAccounts },
  owner_changes: { key: ['id'], scope: ofAccounts },
  account_members: { key: ['owner_account_id', 'user_id'], scope: ofAccounts },
  lots: { key: ['id'], scope: ofBuilding },
  holdings: { key: ['id'], scope: ofLots },
  holding_owners: { key: ['holding_id', 'user_id'], scope: ofHoldings },
  invitations: { key: ['id'], scope: ofInvitations },
  invitation_holdings: { key: ['invitation_id', 'holding_id'], scope: ofHoldings },
};
export const TABLE_NAMES = /** @type {TableName[]} */ (Object.keys(TABLES));

/** @type {Journal} */
export const EMPTY_JOURNAL = {
  tables: {},
  ownership: '',
  callCount: 0,
  priorAccess: { holding_owners: [], account_members: [] },
};

/** @param {unknown} value */
export const digestOf = (value) => createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 22);

/** @param {TableName} table @param {Row} row */
export const keyOf = (table, row) => TABLES[table].key.map((column) => row[column]).join(' ');

/**
 * @param {Db} db
 * @param {TableName} table
 * @param {RawBuilder<unknown>} which
 * @returns {Promise<Row[]>}
 */
async function selectRows(db, table, which) {
  /** As text, which keeps SQL's names. @type {RawBuilder<{ rows: string }>} */
  const query = sql`select coalesce(json_agg(found), '[]')::text as rows from (select * from ${sql.id(table)} where ${which}) as found`;
  return JSON.parse((await query.execute(db)).rows[0].rows);
}

/**
 * @param {Db} db
 * @param {string} buildingId
 * @param {Rows} [earlier] Its invitations are read too, though they may have no lot of the building left.
 */
export async function readRows(db, buildingId, earlier) {
  const rows = /** @type {Rows} */ ({});
  for (const table of TABLE_NAMES) {
    const scope = TABLES[table].scope(buildingId);
    const ids = table === 'invitations' && earlier?.invitations.map(({ id }) => id);
    rows[table] = await selectRows(db, table, ids ? sql`${scope} or id = any(${ids}::uuid[])` : scope);
  }
  return rows;
}

/**
 * Reads a building's rows and keeps them as they are. Signing in and inviting do not take the building's lock, which
 * the caller holds; they take these, in this order.
 * @param {Db} trx
 * @param {string} buildingId
 */
export async function lockRows(trx, buildingId) {
  for (const table of /** @type {const} */ (['holdings', 'invitations', 'owner_accounts'])) {
    await sql`
      select count(*) from (select from ${sql.id(table)} where ${TABLES[table].scope(buildingId)} order by id for update) as locked`.execute(
      trx,
    );
  }
  return readRows(trx, buildingId);
}

/**
 * @param {TableName} table
 * @param {Row[]} before
 * @param {Row[]} after
 * @returns {TableChanges}
 */
function changesOf(table, before, after) {
  const { key } = TABLES[table];
  const unseen = new Map(before.map((row) => [keyOf(table, row), row]));
  const added = [];
  const changed = [];
  for (const row of after) {
    const earlier = unseen.get(keyOf(table, row));
    unseen.delete(keyOf(table, row));
    const columns = earlier ? Object.keys(row).filter((column) => !isEqual(row[column], earlier[column])) : [];
    if (!earlier) added.push(pick(row, key));
    else if (columns.length > 0) {
      const all = [...key, ...columns];
      changed.push({ before: pick(earlier, all), after: digestOf(pick(row, all)) });
    }
  }
  return { added, removed: [...unseen.values()], changed };
}

/**
 * The holdings of every owner whose record, lots or access an import touched.
 * @param {Journal['tables']} tables
 * @param {Rows} rows
 */
function holdingsConcerned(tables, { holdings }) {
  const touched = new Set(
    Object.values(tables).flatMap(({ added, removed, changed }) =>
      [...added, ...removed, ...changed.map(({ before }) => before)].flatMap(
        (row) => row.holding_id ?? row.owner_account_id ?? row.id,
      ),
    ),
  );
  const accounts = new Set(holdings.flatMap(({ id, owner_account_id }) => (touched.has(id) ? owner_account_id : [])));
  return holdings.filter(({ owner_account_id: id }) => touched.has(id) || accounts.has(id));
}

/**
 * Changes when one of those owners sells, is merged, or gains or loses a lot, and when a key is renamed under a lot that
 * would come back.
 * @param {Journal['tables']} tables
 * @param {Rows} rows
 */
export function ownershipOf(tables, rows) {
  const holdings = holdingsConcerned(tables, rows).map((row) => `${row.id} ${row.owner_account_id} ${row.ended_on}`);
  const keys = tables.lots?.removed.length ? rows.cost_keys.map(({ name }) => name) : [];
  return digestOf([holdings.sort(), keys.sort()]);
}

/**
 * @param {Db} db
 * @param {string} buildingId
 */
export async function countLotCalls(db, buildingId) {
  const calls = db.selectFrom('calls').where('buildingId', '=', buildingId).where('holdingId', 'is not', null);
  return Number((await calls.select(db.fn.countAll().as('count')).executeTakeFirstOrThrow()).count);
}

/**
 * @param {Db} trx
 * @param {string} buildingId
 * @param {Rows} before From `lockRows`.
 * @returns {Promise<Journal>}
 */
export async function journalSince(trx, buildingId, before) {
  const after = await readRows(trx, buildingId, before);
  const tables = Object.fromEntries(
    TABLE_NAMES.map((table) => /** @type {const} */ ([table, changesOf(table, before[table], after[table])])).filter(
      ([, { added, removed, changed }]) => added.length + removed.length + changed.length > 0,
    ),
  );
  const invited = new Set(tables.invitation_holdings?.added.map((row) => row.holding_id));
  const accounts = new Set(after.holdings.flatMap((row) => (invited.has(row.id) ? row.owner_account_id : [])));
  return {
    tables,
    ownership: ownershipOf(tables, after),
    callCount: await countLotCalls(trx, buildingId),
    priorAccess: {
      holding_owners: before.holding_owners.filter((row) => invited.has(row.holding_id)),
      account_members: before.account_members.filter((row) => accounts.has(row.owner_account_id)),
    },
  };
}

/** @param {Journal} journal @param {TableName} table @returns {string[]} */
export const addedIds = ({ tables }, table) => tables[table]?.added.map(({ id }) => id) ?? [];
