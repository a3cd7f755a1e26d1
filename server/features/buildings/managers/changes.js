import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import { parisDateOf } from '#domain/dates.js';
import { parsePhone } from '#domain/phone.js';
import { shownManagerRules } from '#domain/property/buildings.js';
import { absenceRules, MAX_PLANNED_ABSENCES } from '#domain/property/desk.js';
import { anyOf } from '#server/db/anyOf.js';
import { lockBuildings } from '#server/features/buildings/locks.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid, invalidFields, notFound } from '#server/http/errors.js';

/** @import { ManagerChanges, NewAbsence } from '#domain/schemas/building/managers.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {string[]} ids */
const distinct = (ids) => uniq(ids.map((id) => id.toLowerCase()));

/** Keeps their removal from the staff waiting until the commit. @param {Db} trx @param {string[]} userIds */
export async function lockColleagues(trx, userIds) {
  const found = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(userIds))
    .where('role', '=', 'staff')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (found.length < distinct(userIds).length)
    throw new ApiError(409, 'not_a_colleague', 'This person is not on the staff.');
}

/**
 * It names who comes and who goes rather than the result, so that it can be sent again and undoes no colleague's change.
 * @param {Db} db
 * @param {ManagerChanges} changes Someone in both lists stays.
 */
export function changeManagers(db, { buildingIds, addIds = [], removeIds = [], shown }) {
  if (shown) assertValid(shown, shownManagerRules);
  return db.transaction().execute(async (trx) => {
    const buildings = trx.selectFrom('buildings').select('id').where('id', '=', anyOf(buildingIds));
    await lockBuildings(trx, buildings);
    if ((await buildings.execute()).length < distinct(buildingIds).length) throw notFound('building');
    await lockColleagues(trx, addIds);
    await trx
      .deleteFrom('buildingManagers')
      .where('buildingId', '=', anyOf(buildingIds))
      .where('userId', '=', anyOf(removeIds))
      .execute();
    await sql`
      insert into building_managers (building_id, user_id)
      select building_id, user_id from unnest(${buildingIds}::uuid[]) as building_id, unnest(${addIds}::uuid[]) as user_id
      on conflict do nothing`.execute(trx);
    if (!shown) return;
    await trx
      .updateTable('buildings')
      .set({ managerName: shown.managerName.trim(), managerPhone: String(parsePhone(shown.managerPhone)) })
      .where('id', '=', anyOf(buildingIds))
      .execute();
  });
}

/** @param {Portal} portal @param {string} authorId @param {NewAbsence} given */
export function addAbsence(portal, authorId, { id = randomUUID(), ...given }) {
  const today = parisDateOf(portal.now());
  const userId = given.userId.toLowerCase();
  const absence = { ...pick(given, 'startsOn', 'endsOn'), userId, standInId: given.standInId?.toLowerCase() ?? null };
  assertValid(absence, absenceRules(today));
  return portal.db.transaction().execute(async (trx) => {
    const read = () => trx.selectFrom('absences').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    if (await isAlreadyCreated(trx, { table: 'absences', id, userId: authorId, content: absence, read })) return read();
    await lockColleagues(trx, absence.standInId ? [userId, absence.standInId] : [userId]);
    await trx.deleteFrom('absences').where('userId', '=', userId).where('endsOn', '<', today).execute();
    const planned = await trx.selectFrom('absences').selectAll().where('userId', '=', userId).execute();
    if (planned.some(({ startsOn, endsOn }) => startsOn <= absence.endsOn && absence.startsOn <= endsOn)) {
      throw invalidFields({ startsOn: 'absence_overlaps' });
    }
    if (planned.length >= MAX_PLANNED_ABSENCES) {
      throw new ApiError(409, 'too_many_absences', `At most ${MAX_PLANNED_ABSENCES} absences can be planned.`);
    }
    return trx
      .insertInto('absences')
      .values({ id, ...absence })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** Removing it twice is no error. @param {Db} db @param {string} id */
export async function removeAbsence(db, id) {
  await db.deleteFrom('absences').where('id', '=', id).execute();
}

/** For someone who leaves the staff. @param {Db} trx @param {string} userId */
export async function releaseBuildingsOf(trx, userId) {
  await trx.deleteFrom('buildingManagers').where('userId', '=', userId).execute();
  await trx.deleteFrom('absences').where('userId', '=', userId).execute();
  await trx.updateTable('absences').set({ standInId: null }).where('standInId', '=', userId).execute();
}
