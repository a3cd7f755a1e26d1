import { sql } from 'kysely';
import { SESSION_IDLE_MS, SESSION_RENEWAL_MS } from '#domain/users.js';
import { createSharedRead } from '#server/db/sharedRead.js';
import { createSecret, hashSecret } from '#server/features/users/secrets.js';
import { staffMayUseCodes } from './admit.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {Db} db
 * @param {string} userId
 * @param {Date} now
 * @param {{ isByCode?: boolean }} [proof]
 * @returns {Promise<string>} The bearer token, which is not stored.
 */
export async function createSession(db, userId, now, { isByCode = false } = {}) {
  const token = createSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: now, isByCode })
    .execute();
  return token;
}

/** @type {(tokenHash: RawBuilder<string>) => RawBuilder<SignedInUser & { lastUsedAt: Date, isByCode: boolean }>} */
const selectSession = (tokenHash) => sql`
  select users.id, users.role, users.locale, sessions.id as session_id, sessions.last_used_at, sessions.is_by_code
  from sessions join users on users.id = sessions.user_id
  where sessions.token_hash = ${tokenHash}`;

/**
 * Gives the function that finds whose token this is. It notes the use at most once an hour, so that reads do not
 * become writes.
 * @param {Portal} portal
 * @returns {(token: string) => Promise<{ user: SignedInUser, isRenewed: boolean } | undefined>}
 */
export function createSessionFinder(portal) {
  const { db, now } = portal;
  const readSession = createSharedRead({ db, now }, selectSession);
  return async (token) => {
    const session = await readSession(hashSecret(token));
    if (!session) return undefined;
    const { id, role, locale, sessionId, lastUsedAt, isByCode } = session;
    // The account has joined the staff since, or the firm has set up a provider.
    if (isByCode && role === 'staff' && !staffMayUseCodes(portal)) return undefined;
    const idleMs = now().getTime() - lastUsedAt.getTime();
    if (idleMs > SESSION_IDLE_MS[role]) return undefined;
    // A use noted by a clock that ran ahead is put right too.
    const isRenewed = Math.abs(idleMs) > SESSION_RENEWAL_MS;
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
 * Keeps the hashes of an account's tokens, and nothing else, so that its devices learn why they were signed out. The
 * first reason given stands.
 * @param {Db} trx
 * @param {string} userId
 * @param {{ reason: 'deleted' | 'removed', now: Date }} ending
 */
export const markSessionsEnded = (trx, userId, { reason, now }) =>
  sql`
    insert into deleted_sessions (token_hash, deleted_at, reason)
    select token_hash, ${now}::timestamptz, ${reason} from sessions where user_id = ${userId}
    on conflict do nothing`.execute(trx);

/**
 * @param {Db} db
 * @param {string} token
 */
export const findEnding = (db, token) =>
  db.selectFrom('deletedSessions').select('reason').where('tokenHash', '=', hashSecret(token)).executeTakeFirst();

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
