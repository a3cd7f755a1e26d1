import { sql } from 'kysely';
import { parsePhone } from '#domain/phone.js';
import { profileRules } from '#domain/users.js';
import { instantJson } from '#server/db/instantJson.js';
import { pushTokensOf } from '#server/features/notifications/index.js';
import { assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { ProfileChanges, User } from '#domain/schemas/users.js' */
/** @import { Db } from '#server/db/database.js' */

/**
 * The `users` row in scope, as the API shows it.
 * @type {RawBuilder<User>}
 */
export const userJson = sql`json_build_object(
  'id', users.id, 'email', users.email, 'displayName', users.display_name, 'phone', users.phone, 'role', users.role,
  'locale', users.locale, 'notifPrefs', users.notif_prefs, 'pushTokens', ${pushTokensOf(sql.ref('users.id'))},
  'deletionRequestedAt', ${instantJson('users.deletionRequestedAt')}
)`;

/**
 * @param {Db} db
 * @param {string} id
 */
export async function getUser(db, id) {
  const row = await db.selectFrom('users').select(userJson.as('user')).where('id', '=', id).executeTakeFirstOrThrow();
  return row.user;
}

/**
 * @param {Db} db
 * @param {string} id
 * @param {ProfileChanges} changes
 */
export const updateProfile = (db, id, { displayName, phone, locale, notifPrefs = {}, seen }) =>
  db.transaction().execute(async (trx) => {
    await trx.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();
    const user = await getUser(trx, id);
    assertValid({ ...user, ...(displayName !== undefined && { displayName }), phone }, profileRules);
    const wanted = { displayName: displayName?.trim(), phone: typeof phone === 'string' ? parsePhone(phone) : phone };
    assertAsSeen(user, seen, { wanted });
    await trx
      .updateTable('users')
      .set({ ...wanted, locale, notifPrefs: sql`notif_prefs || ${JSON.stringify(notifPrefs)}::jsonb` })
      .where('id', '=', id)
      .execute();
    return getUser(trx, id);
  });
