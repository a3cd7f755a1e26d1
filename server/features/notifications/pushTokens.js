import { sql } from 'kysely';
import { waitForTurn } from '#server/waitForTurn.js';

/** @import { PushToken } from '#domain/schemas/notifications.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */

/**
 * Ties a device's token to the session it is signed in with, so that it goes at sign-out. Whoever
 * had the token before loses it, and so does the token that this one replaces.
 * @param {Db} db
 * @param {SignedInUser} user
 * @param {PushToken} device
 */
export function savePushToken(db, { id: userId, sessionId }, { token, platform }) {
  return db.transaction().execute(async (trx) => {
    await waitForTurn(trx, token);
    await trx.deleteFrom('pushTokens').where('token', '=', token).where('sessionId', '<>', sessionId).execute();
    // Selected from the session, which a sign-out may be removing at this moment.
    await sql`
      insert into push_tokens (session_id, user_id, token, platform)
      select id, ${userId}::uuid, ${token}, ${platform ?? null} from sessions where id = ${sessionId} for key share
      on conflict (session_id) do update set token = excluded.token, platform = excluded.platform`.execute(trx);
  });
}

/**
 * @param {Db} db
 * @param {SignedInUser} user
 */
export async function removePushToken(db, { sessionId }) {
  await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
}
