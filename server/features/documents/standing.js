import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { addDays } from '#domain/dates.js';
import { EXPIRY_WARNING_DAYS, exemptionRules, SUCCESSIVE_HEADINGS } from '#domain/filing/headings.js';
import { standingOf } from '#domain/filing/standing.js';
import { anyOf } from '#server/db/anyOf.js';
import {
  BUILDING_ORDER,
  councilVisibleTo,
  isListedFor,
  isNotArchived,
  requireBuilding,
} from '#server/features/buildings/index.js';
import { assertValid } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { StandingQuery } from '#domain/schemas/filing.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Visitor } from './readers.js' */

/** @param {string} table */
const titleWithoutFigures = (table) => sql`regexp_replace(fold_text(${sql.ref(`${table}.title`)}), '[^a-z]', '', 'g')`;

/** @param {RawBuilder<unknown>} isOfSameBuilding */
const hasSuccessor = (isOfSameBuilding) => sql`exists (
  select from documents as later
  where ${isOfSameBuilding} and later.holding_id is null and later.heading = documents.heading
    and later.audience = documents.audience and not later.is_draft
    and (later.expires_on > documents.expires_on or (later.expires_on is null and later.dated_on > documents.dated_on))
    and (later.heading = any(${SUCCESSIVE_HEADINGS}::text[])
      or ${titleWithoutFigures('later')} = ${titleWithoutFigures('documents')}))`;

/** A paper with an expiry date, that no later one has taken over from. @type {RawBuilder<SqlBool>} */
const isUnrenewed = sql`(documents.expires_on is not null and not case when documents.building_id is null
  then ${hasSuccessor(sql`later.building_id is null`)}
  else ${hasSuccessor(sql`later.building_id = documents.building_id`)} end)`;

/** What a building's owners or its council read. @param {Db} db */
const selectSharedPapers = (db) =>
  db.selectFrom('documents').where('documents.holdingId', 'is', null).where('documents.isDraft', '=', false);

/**
 * The papers that have expired or soon will, the firm's own included.
 * @param {Db} db
 * @param {string} today
 */
export const selectExpiringPapers = (db, today) =>
  selectSharedPapers(db)
    .where('expiresOn', '<=', addDays(today, EXPIRY_WARNING_DAYS))
    .where(isUnrenewed)
    .where((eb) => eb('documents.buildingId', 'is', null).or(isNotArchived('documents.buildingId')));

/**
 * Where each building stands against the 18 headings: any for staff, and for an owner those on whose council they sit.
 * @param {Db} db
 * @param {Visitor} user
 * @param {StandingQuery} query
 */
export async function listStandings(db, user, { buildingId, ...page }) {
  const buildings = db
    .selectFrom('buildings')
    .select(['buildings.id', 'buildings.name'])
    .where(councilVisibleTo(user, 'buildings.id', user.today))
    .where((eb) => (buildingId ? eb('buildings.id', '=', buildingId) : isListedFor(user, 'buildings.id')));
  const { items, next } = await paginate(buildings, page, { by: [BUILDING_ORDER, 'buildings.id'] });
  if (items.length === 0) return { items: [], next };

  const ids = anyOf(items.map(({ id }) => id));
  const papers = await selectSharedPapers(db)
    .select(['buildingId', 'heading', 'audience'])
    .select((eb) => eb.fn.min('expiresOn').filterWhere(isUnrenewed).as('expiresOn'))
    .where((eb) => eb('buildingId', '=', ids).or('buildingId', 'is', null))
    .groupBy(['buildingId', 'heading', 'audience'])
    .execute();
  const exemptions = await db.selectFrom('headingExemptions').selectAll().where('buildingId', '=', ids).execute();
  const papersOf = groupBy(papers, (paper) => paper.buildingId ?? 'firm');
  const exemptionsOf = groupBy(exemptions, 'buildingId');
  const standings = items.map(({ id, name }) => ({
    buildingId: id,
    buildingName: name,
    ...standingOf([...(papersOf[id] ?? []), ...(papersOf.firm ?? [])], exemptionsOf[id] ?? [], user.today),
  }));
  return { items: standings, next };
}

/**
 * @param {Db} db
 * @param {{ buildingId: string, heading: string, reason: string }} exemption
 */
export async function exemptHeading(db, exemption) {
  assertValid(exemption, exemptionRules);
  await requireBuilding(db, exemption.buildingId);
  await db
    .insertInto('headingExemptions')
    .values(exemption)
    .onConflict((conflict) => conflict.columns(['buildingId', 'heading']).doUpdateSet({ reason: exemption.reason }))
    .execute();
}

/**
 * @param {Db} db
 * @param {{ buildingId: string, heading: string }} exemption
 */
export async function endExemption(db, { buildingId, heading }) {
  await requireBuilding(db, buildingId);
  await db
    .deleteFrom('headingExemptions')
    .where('buildingId', '=', buildingId)
    .where('heading', '=', heading)
    .execute();
}
