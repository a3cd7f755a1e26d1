import { sql } from 'kysely';
import { createSharedRead } from '#server/db/sharedRead.js';
import { createSecret, hashSecret } from '#server/features/users/secrets.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
export const SESSION_IDLE_MS = { coowner: 365 * DAY_MS, staff: 14 * DAY_MS };

/**
 * @param {Db} db
 * @param {string} userId
 * @param {Date} now
 * @returns {Promise<string>} The bearer token, which is not stored.
 */
export async function createSession(db, userId, now) {
  const token = createSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** @type {(tokenHash: RawBuilder<string>) => RawBuilder<SignedInUser & { lastUsedAt: Date }>} */
const selectSession = (tokenHash) => sql`
  select users.id, users.role, users.locale, sessions.id as session_id, sessions.last_used_at
  from sessions join users on users.id = sessions.user_id
  where sessions.token_hash = ${tokenHash}`;

/**
 * Gives the function that finds whose token this is. It notes the use at most once an hour, so that reads do not
 * become writes.
 * @param {Portal} portal
 * @returns {(token: string) => Promise<{ user: SignedInUser, isRenewed: boolean } | undefined>}
 */
export function createSessionFinder({ db, now }) {
  const readSession = createSharedRead({ db, now }, selectSession);
  return async (token) => {
    const session = await readSession(hashSecret(token));
    if (!session) return undefined;
    const { id, role, locale, sessionId, lastUsedAt } = session;
    const idleMs = now().getTime() - lastUsedAt.getTime();
    if (idleMs > SESSION_IDLE_MS[role]) return undefined;
    // A use noted by a clock that ran ahead is put right too.
    const isRenewed = Math.abs(idleMs) > HOUR_MS;
    if (isRenewed) await db.updateTable('sessions').set({ lastUsedAt: now() }).where('id', '=', sessionId).execute();
    return { user: { id, role, locale, sessionId }, isRenewed };
  };
}

/**
 * @param {Db} db
 * @param {{ id: string } | { userId: string }} which
 */
export const endSessions = (db, which) =>
  db
    .deleteFrom('sessions')
    .where((eb) => eb.and(which))
    .execute();

/**
 * Keeps the hashes of an account's tokens, and nothing else, so that its devices learn of its deletion.
 * @param {Db} trx
 * @param {string} userId
 * @param {Date} now
 */
export const markSessionsDeleted = (trx, userId, now) =>
  sql`
    insert into deleted_sessions (token_hash, deleted_at)
    select token_hash, ${now}::timestamptz from sessions where user_id = ${userId}`.execute(trx);

/**
 * @param {Db} db
 * @param {string} token
 */
export const isOfDeletedAccount = (db, token) =>
  db.selectFrom('deletedSessions').select('tokenHash').where('tokenHash', '=', hashSecret(token)).executeTakeFirst();

/** @param {Portal} portal */
export async function forgetExpiredSessions({ db, now }) {
  const since = (/** @type {number} */ idleMs) => new Date(now().getTime() - idleMs);
  await sql`
    delete from sessions using users
    where users.id = sessions.user_id and sessions.last_used_at < case users.role
      when 'staff' then ${since(SESSION_IDLE_MS.staff)}::timestamptz else ${since(SESSION_IDLE_MS.coowner)}::timestamptz
    end`.execute(db);
  await db.deleteFrom('deletedSessions').where('deletedAt', '<', since(SESSION_IDLE_MS.coowner)).execute();
}
