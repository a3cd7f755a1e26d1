import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { ApiError } from '#server/http/errors.js';

/** @import { RawBuilder, SqlBool } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */

/**
 * Leaves archived buildings out of the firm's totals, and of whatever is sent unasked.
 * @param {string} column Holds a building's id.
 * @returns {RawBuilder<SqlBool>}
 */
export const isNotArchived = (column) =>
  sql`${sql.ref(column)} not in (select id from buildings where archived_at is not null)`;

/**
 * For a list that names no building: staff no longer see the archived ones in it, and their owners still do.
 * @param {import('./lots/ownership.js').Viewer} user
 * @param {string} column Holds a building's id.
 * @returns {RawBuilder<SqlBool>}
 */
export const isListedFor = (user, column) => (user.role === 'staff' ? isNotArchived(column) : sql`true`);

/**
 * Refuses a call or a reminder in an archived building. Take the building's lock first.
 * @param {Db} db
 * @param {string[]} buildingIds
 */
export async function assertNotArchived(db, buildingIds) {
  const archived = await db
    .selectFrom('buildings')
    .select('name')
    .where('id', '=', anyOf(buildingIds))
    .where('archivedAt', 'is not', null)
    .executeTakeFirst();
  if (archived) throw new ApiError(409, 'building_archived', `“${archived.name}” is archived. Bring it back first.`);
}

/**
 * Archiving twice keeps the first date.
 * @param {Db} db
 * @param {string} id
 * @param {Date | null} archivedAt Null brings the building back.
 */
export async function setArchived(db, id, archivedAt) {
  await db
    .updateTable('buildings')
    .set({ archivedAt })
    .where('id', '=', id)
    .where('archivedAt', archivedAt ? 'is' : 'is not', null)
    .execute();
}
