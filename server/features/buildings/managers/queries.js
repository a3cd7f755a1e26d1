import { sql } from 'kysely';
import { isNotArchived } from '#server/features/buildings/archive.js';
import { BUILDING_ORDER } from '#server/features/buildings/matching.js';
import { paginate } from '#server/http/paging.js';
import { selectActing } from './inCharge.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ManagedBuilding, ManagedBuildingQuery, StaffMember } from '#domain/schemas/building/managers.js' */
/** @import { StaffCounts } from '#domain/schemas/staffHome.js' */
/** @import { Db } from '#server/db/database.js' */

/** @type {RawBuilder<ManagedBuilding['managers']>} */
const MANAGERS = sql`(
  select coalesce(json_agg(json_build_object('id', users.id, 'displayName', display_name) order by display_name), '[]')
  from building_managers join users on users.id = user_id where building_id = buildings.id)`;

/** @param {Db} db @param {ManagedBuildingQuery} query */
export function listManagedBuildings(db, { buildingId, ...page }) {
  const buildings = db
    .selectFrom('buildings')
    .select(['buildings.id', 'name', 'managerName', MANAGERS.as('managers')])
    .where((eb) => (buildingId ? eb('buildings.id', '=', buildingId) : eb('archivedAt', 'is', null)));
  return paginate(buildings, page, { by: [BUILDING_ORDER, 'buildings.id'] });
}

/** The columns that make a row of `users` a `StaffMember`. @param {string} today */
export function dutiesOn(today) {
  /** @type {RawBuilder<number>} */
  const buildingCount = sql`(select count(*) from building_managers where user_id = users.id and ${isNotArchived('buildingId')})`;
  /** @type {RawBuilder<StaffMember['absences']>} */
  const absences = sql`(
    select coalesce(json_agg(json_build_object(
      'id', absences.id, 'userId', user_id, 'startsOn', starts_on, 'endsOn', ends_on,
      'standInId', stand_in_id, 'standInName', stand_in.display_name) order by starts_on), '[]')
    from absences left join users as stand_in on stand_in.id = stand_in_id
    where user_id = users.id and ends_on >= ${today})`;
  /** @type {RawBuilder<string | null>} */
  const actingName = sql`(
    select display_name from ${selectActing(today)} as acting join users as actor on actor.id = acting_id
    where user_id = users.id)`;
  return [buildingCount.as('buildingCount'), absences.as('absences'), actingName.as('actingName')];
}

/**
 * The absences that change someone's work today: their own, and those of the people for whom they act.
 * @param {Db} db
 * @param {string} userId
 * @param {string} today
 * @returns {Promise<StaffCounts['absences']>}
 */
export const findAbsencesAround = (db, userId, today) =>
  db
    .selectFrom('absences')
    .innerJoin('users', 'users.id', 'absences.userId')
    .select(['userId', 'displayName', 'endsOn'])
    .where('startsOn', '<=', today)
    .where('endsOn', '>=', today)
    .where((eb) =>
      eb('userId', '=', userId).or(
        sql`user_id`,
        'in',
        sql`(select user_id from ${selectActing(today)} as acting where acting_id = ${userId})`,
      ),
    )
    .orderBy('displayName')
    .execute();

/** @param {Db} db @param {string} userId */
export const findAbsencesOf = (db, userId) =>
  db.selectFrom('absences').select(['startsOn', 'endsOn']).where('userId', '=', userId).orderBy('startsOn').execute();
