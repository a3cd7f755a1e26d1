import { sql } from 'kysely';
import { callReference } from '#domain/calls.js';
import { daysBetween, parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived } from '#server/features/buildings/index.js';
import { dateCell, moneyCell, readAll, ROWS_PER_QUERY } from '#server/features/money/spreadsheet.js';
import { paginate } from '#server/http/paging.js';
import { IS_UNPAID } from './summary.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { TFunction } from 'i18next' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Arrears go by the due date, so a declined call counts, as does one whose card payment is not confirmed yet.
 * @param {Portal} portal
 * @param {string | undefined} buildingId
 */
function selectLateCalls(portal, buildingId) {
  const late = portal.db.selectFrom('calls').where(IS_UNPAID).where('calls.dueDate', '<', parisDateOf(portal.now()));
  return buildingId ? late.where('calls.buildingId', '=', buildingId) : late.where(isNotArchived('calls.buildingId'));
}

const TOTALS = [
  /** @type {RawBuilder<number>} */ (sql`coalesce(sum(calls.amount_cents), 0)`).as('totalCents'),
  /** @type {RawBuilder<number>} */ (sql`count(*)`).as('callCount'),
];
const OLDEST = /** @type {RawBuilder<string>} */ (sql`min(calls.due_date)`).as('oldestDueDate');

/** @param {ReturnType<typeof selectLateCalls>} late */
const withOwners = (late) =>
  late
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'calls.ownerAccountId')
    .leftJoin('holdings', 'holdings.id', 'calls.holdingId')
    .leftJoin('lots', 'lots.id', 'holdings.lotId');

/** @param {ReturnType<typeof selectLateCalls>} late */
const byOwner = (late) =>
  withOwners(late)
    .select('ownerAccounts.id')
    .select(['ownerAccounts.name', ...TOTALS, OLDEST])
    .select(
      /** @type {RawBuilder<string[]>} */ (sql`array_remove(array_agg(distinct lots.number), null)`).as('lotNumbers'),
    )
    .select(
      /** @type {RawBuilder<boolean>} */ (
        sql`not exists (select from holdings as kept where kept.owner_account_id = owner_accounts.id and kept.ended_on is null)`
      ).as('isFormerOwner'),
    )
    .groupBy('ownerAccounts.id');

/** @param {ReturnType<typeof selectLateCalls>} late */
const byBuilding = (late) =>
  late
    .innerJoin('buildings', 'buildings.id', 'calls.buildingId')
    .select(['buildings.id', 'buildings.name', ...TOTALS, OLDEST])
    .select([
      /** @type {RawBuilder<string[]>} */ (sql`array[]::text[]`).as('lotNumbers'),
      sql.lit(false).as('isFormerOwner'),
    ])
    .groupBy('buildings.id');

/**
 * The firm's arrears by building, or one building's by owner, the largest first.
 * @param {Portal} portal
 * @param {{ buildingId?: string, cursor?: string, limit?: number }} filters
 */
export async function listArrears(portal, filters) {
  const late = selectLateCalls(portal, filters.buildingId);
  const rows = filters.buildingId ? byOwner(late).as('arrears') : byBuilding(late).as('arrears');
  const page = await paginate(portal.db.selectFrom(rows).selectAll(), filters, {
    by: ['totalCents', 'id'],
    direction: 'desc',
  });
  return { ...page, ...(await late.select(TOTALS).executeTakeFirstOrThrow()) };
}

/**
 * Consecutive buildings whose late calls fit in one query. Paging through the whole firm by name would sort all its late
 * calls again for each page.
 * @param {{ id: string, callCount: number }[]} buildings
 */
function packBuildings(buildings) {
  /** @type {string[][]} */
  const packs = [];
  let room = 0;
  for (const { id, callCount } of buildings) {
    if (callCount > room) {
      packs.push([]);
      room = ROWS_PER_QUERY;
    }
    packs[packs.length - 1].push(id);
    room -= callCount;
  }
  return packs;
}

const EXPORT_ORDER = [
  'buildings.name',
  'buildings.id',
  'ownerAccounts.name',
  sql`coalesce(lots.position, 0)`,
  'calls.dueDate',
  'calls.id',
];

/**
 * One row for each late call, by building and owner.
 * @param {Portal} portal
 * @param {TFunction} t
 * @param {string | undefined} buildingId
 */
export async function* arrearsRows(portal, t, buildingId) {
  const today = parisDateOf(portal.now());
  const columns = ['building', 'owner', 'lot', 'soldOn', 'call', 'reference', 'dueDate', 'daysLate', 'amount'];
  yield columns.map((column) => t(`payments.columns.${column}`));

  const late = selectLateCalls(portal, buildingId);
  const buildings = await byBuilding(late).orderBy('buildings.name').orderBy('buildings.id').execute();
  for (const buildingIds of packBuildings(buildings)) {
    const calls = withOwners(late)
      .innerJoin('buildings', 'buildings.id', 'calls.buildingId')
      .select(['calls.id', 'calls.label', 'calls.dueDate', 'calls.amountCents'])
      .select(['buildings.name as buildingName', 'ownerAccounts.name as ownerName', 'holdings.endedOn', 'lots.number'])
      .where('calls.buildingId', '=', anyOf(buildingIds));
    for await (const call of readAll(calls, EXPORT_ORDER)) {
      yield [
        call.buildingName,
        call.ownerName,
        call.number && t('payments.lot', { number: call.number }),
        dateCell(call.endedOn),
        call.label,
        callReference(call.id),
        dateCell(call.dueDate),
        daysBetween(call.dueDate, today),
        moneyCell(call.amountCents),
      ];
    }
  }
}
