import { sql } from 'kysely';
import { callReference } from '#domain/accounting/calls.js';
import { daysBetween, parisDateOf } from '#domain/dates.js';
import { anyOf } from '#server/db/anyOf.js';
import { isNotArchived, WHOLE_FIRM } from '#server/features/buildings/index.js';
import { dateCell, moneyCell, readAll, ROWS_PER_QUERY } from '#server/features/money/spreadsheet.js';
import { paginate } from '#server/http/paging.js';
import { debtsFrom, OBSTACLE, REACHED, selectLateCalls } from './debts.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { TFunction } from 'i18next' */
/** @import { Portal } from '#server/portal.js' */
/** @import { Scope } from '#server/features/buildings/index.js' */

/**
 * @param {Portal} portal
 * @param {string | undefined} buildingId Without one, the whole firm but for its archived buildings.
 * @param {Scope} [inScope]
 */
const lateCallsIn = (portal, buildingId, inScope = WHOLE_FIRM) =>
  selectLateCalls(portal)
    .where(inScope('calls.buildingId'))
    .where((eb) => (buildingId ? eb('calls.buildingId', '=', buildingId) : isNotArchived('calls.buildingId')));

const TOTALS = [
  /** @type {RawBuilder<number>} */ (sql`coalesce(sum(total_cents), 0)::bigint`).as('totalCents'),
  /** @type {RawBuilder<number>} */ (sql`coalesce(sum(call_count), 0)::bigint`).as('callCount'),
];

/** @type {RawBuilder<boolean>} */
const IS_FORMER_OWNER = sql`not exists (select from holdings where owner_account_id = owner_accounts.id and ended_on is null)`;

/** @param {Portal} portal @param {string} buildingId */
function byOwner(portal, buildingId) {
  const lots = selectLateCalls(portal)
    .innerJoin('holdings', 'holdings.id', 'calls.holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .select('lots.number')
    .distinct()
    .where(sql`calls.owner_account_id`, '=', sql`owner_accounts.id`);
  return portal.db
    .selectFrom(debtsFrom(lateCallsIn(portal, buildingId)))
    .innerJoin('ownerAccounts', 'ownerAccounts.id', 'debts.ownerAccountId')
    .select(['id', 'name', 'totalCents', 'callCount', 'oldestDueDate', IS_FORMER_OWNER.as('isFormerOwner')])
    .select(/** @type {RawBuilder<string[]>} */ (sql`array${lots}`).as('lotNumbers'))
    .select([REACHED.as('reached'), OBSTACLE.as('obstacle')]);
}

/** @param {Portal} portal @param {string | undefined} buildingId @param {Scope} inScope */
const byBuilding = (portal, buildingId, inScope) =>
  portal.db
    .selectFrom(debtsFrom(lateCallsIn(portal, buildingId, inScope)))
    .innerJoin('buildings', 'buildings.id', 'debts.buildingId')
    .select(['buildings.id', 'buildings.name', ...TOTALS])
    .select(({ fn }) => fn.min('oldestDueDate').as('oldestDueDate'))
    .groupBy('buildings.id');

/**
 * The firm's arrears by building, or one building's by owner, the largest first.
 * @param {Portal} portal
 * @param {{ buildingId?: string, cursor?: string, limit?: number }} filters
 * @param {Scope} [scope] Narrows the firm's list only.
 */
export async function listArrears(portal, filters, scope = WHOLE_FIRM) {
  const { db } = portal;
  const { buildingId } = filters;
  const rows = buildingId
    ? byOwner(portal, buildingId).as('arrears')
    : byBuilding(portal, undefined, scope).as('arrears');
  const { items, next } = await paginate(db.selectFrom(rows).selectAll(), filters, {
    by: ['totalCents', 'id'],
    direction: 'desc',
  });
  const totals = await db
    .selectFrom(debtsFrom(lateCallsIn(portal, buildingId, buildingId ? WHOLE_FIRM : scope)))
    .select(TOTALS)
    .executeTakeFirstOrThrow();
  const ofBuilding = { lotNumbers: [], isFormerOwner: false, reached: null, obstacle: null };
  return { items: items.map((row) => ({ ...ofBuilding, ...row })), next, ...totals };
}

/**
 * The rows of the firm's arrears. Each building stops at its first debtor, so no late call is summed in vain.
 * @param {Portal} portal
 * @param {Scope} inScope
 */
export async function countBuildingsInArrears(portal, inScope) {
  const ofSameOwner = selectLateCalls(portal).where(sql`calls.owner_account_id`, '=', sql`late_call.owner_account_id`);
  const lateCalls = selectLateCalls(portal)
    .select('ownerAccountId')
    .where(sql`calls.building_id`, '=', sql`buildings.id`);
  /** @type {RawBuilder<{ count: number }>} */
  const counting = sql`
    select count(*) from buildings where archived_at is null and ${inScope('buildings.id')} and (
      select true from ${lateCalls} as late_call where (select true from ${debtsFrom(ofSameOwner)}) limit 1)`;
  return (await counting.execute(portal.db)).rows[0].count;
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
  'ownerAccounts.id',
  sql`coalesce(lots.position, 0)`,
  'calls.dueDate',
  'calls.id',
];

/**
 * One row for each late call, by building and owner, and one for the credit that an owner has against theirs.
 * @param {Portal} portal
 * @param {TFunction} t
 * @param {string | undefined} buildingId
 * @param {Scope} [inScope]
 */
export async function* arrearsRows(portal, t, buildingId, inScope = WHOLE_FIRM) {
  const today = parisDateOf(portal.now());
  const columns = ['building', 'owner', 'code', 'lot', 'soldOn', 'call', 'reference', 'dueDate', 'daysLate', 'amount'];
  yield columns.map((column) => t(`payments.columns.${column}`));

  const buildings = await byBuilding(portal, buildingId, inScope)
    .orderBy('buildings.name')
    .orderBy('buildings.id')
    .execute();
  let lastAccountId;
  for (const buildingIds of packBuildings(buildings)) {
    const late = selectLateCalls(portal).where('calls.buildingId', '=', anyOf(buildingIds));
    const calls = late
      .innerJoin(debtsFrom(late), 'debts.ownerAccountId', 'calls.ownerAccountId')
      .innerJoin('ownerAccounts', 'ownerAccounts.id', 'calls.ownerAccountId')
      .innerJoin('buildings', 'buildings.id', 'calls.buildingId')
      .leftJoin('holdings', 'holdings.id', 'calls.holdingId')
      .leftJoin('lots', 'lots.id', 'holdings.lotId')
      .select(['calls.id', 'calls.ownerAccountId', 'calls.label', 'calls.dueDate', 'calls.amountCents', 'creditCents'])
      .select([
        'buildings.name as buildingName',
        'ownerAccounts.name as ownerName',
        'code',
        'holdings.endedOn',
        'lots.number',
      ]);
    for await (const call of readAll(calls, EXPORT_ORDER)) {
      const owner = [call.buildingName, call.ownerName, call.code];
      if (call.creditCents > 0 && call.ownerAccountId !== lastAccountId) {
        yield [...owner, null, null, t('payments.surplus'), null, null, null, moneyCell(-call.creditCents)];
      }
      lastAccountId = call.ownerAccountId;
      yield [
        ...owner,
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
