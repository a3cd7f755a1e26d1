import { sql } from 'kysely';
import { isNotArchived, requireBuilding } from '#server/features/buildings/index.js';
import { paginate } from '#server/http/paging.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { BankLine, LineQuery } from '#domain/schemas/money/bankLines.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/** Spelled as the partial index is. @type {RawBuilder<boolean>} */
export const IS_OPEN = sql`bank_lines.status = 'open'`;

/**
 * The buildings that have lines to review, the longest waiting first.
 * @param {Db} db
 * @param {Scope} inScope
 */
export async function countLinesToReview(db, inScope) {
  /** @type {RawBuilder<number>} */
  const count = sql`count(*)`;
  return db
    .selectFrom('bankLines')
    .innerJoin('buildings', 'buildings.id', 'bankLines.buildingId')
    .select(['buildingId', 'buildings.name as buildingName', count.as('lineCount')])
    .select((eb) => eb.fn.min('date').as('oldestDate'))
    .where(IS_OPEN)
    .where(isNotArchived('bankLines.buildingId'))
    .where(inScope('bankLines.buildingId'))
    .groupBy(['buildingId', 'buildings.name'])
    .orderBy('oldestDate')
    .orderBy('buildingName')
    .execute();
}

/** @param {RawBuilder<unknown>} which @returns {RawBuilder<number>} */
const countOfImport = (which) => sql`(select count(*) from bank_lines where import_id = bank_imports.id and ${which})`;

/** @param {Db} db */
export const selectImports = (db) =>
  db
    .selectFrom('bankImports')
    .innerJoin('buildings', 'buildings.id', 'bankImports.buildingId')
    .select(['bankImports.id', 'buildingId', 'buildings.name as buildingName', 'fileName', 'firstDate', 'lastDate'])
    .select(['bankImports.createdAt', 'undoneAt', 'isComplete'])
    .select([
      countOfImport(sql`true`).as('lineCount'),
      countOfImport(IS_OPEN).as('openCount'),
      countOfImport(sql`status = 'confirmed'`).as('confirmedCount'),
    ]);

/**
 * @param {Db} db
 * @param {{ buildingId?: string, cursor?: string, limit?: number }} query
 */
export function listImports(db, { buildingId, ...page }) {
  const imports = buildingId ? selectImports(db).where('buildingId', '=', buildingId) : selectImports(db);
  return paginate(imports, page, { by: ['bankImports.createdAt', 'bankImports.id'], direction: 'desc' });
}

/** They tell namesakes apart. */
const LOT_NUMBERS = sql`(
  select coalesce(array_agg(number order by position), '{}') from holdings join lots on lots.id = lot_id
  where holdings.owner_account_id = receipts.owner_account_id and ended_on is null)`;

/** @type {RawBuilder<BankLine['receipts']>} */
const RECEIPTS = sql`(
  select coalesce(json_agg(json_build_object('ownerName', name, 'lotNumbers', ${LOT_NUMBERS}, 'effect', effect,
    'amountCents', "amountCents", 'isReversed', "isReversed") order by name), '[]') from (
    select owner_account_id, (select name from owner_accounts where id = owner_account_id),
      case when is_created then 'created' else 'recognised' end as effect,
      sum(payments.amount_cents) as "amountCents", bool_and(payments.status = 'reversed') as "isReversed"
    from bank_line_receipts join payments using (group_id) where line_id = bank_lines.id
    group by group_id, owner_account_id, is_created
    union all
    select owner_account_id, (select name from owner_accounts where id = owner_account_id),
      case when not is_applied then 'recognised' when is_return then 'rejected' else 'collected' end,
      debits.amount_cents, debits.status = 'rejected' and not is_return
    from bank_line_debits join debits on debits.id = debit_id where line_id = bank_lines.id
  ) as receipts)`;

/**
 * @param {Db} db
 * @param {string} buildingId
 * @param {LineQuery} query
 */
export async function listLines(db, buildingId, { status, ...page }) {
  await requireBuilding(db, buildingId);
  const lines = db
    .selectFrom('bankLines')
    .select(['id', 'date', 'amountCents', 'text', 'status', 'decidedAt', RECEIPTS.as('receipts')])
    .where('buildingId', '=', buildingId)
    .where('status', '=', status);
  return paginate(lines, page, { by: ['date', 'position'], direction: 'desc' });
}
