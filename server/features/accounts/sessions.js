import { sql } from 'kysely';
import { compileOnce } from '../../db/compileOnce.js';
import { createSecret, hashSecret } from './secrets.js';

/** @import { Db } from '../../db/database.js' */
/** @import { SignedInUser } from '../../http/fastify.js' */
/** @import { Portal } from '../../portal.js' */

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

/** @type {(db: Db, values: { tokenHash: string }) => Promise<(SignedInUser & { lastUsedAt: Date })[]>} */
const findSession = compileOnce(
  ({ tokenHash }) => sql`
    select users.id, users.role, users.locale, sessions.id as "sessionId", sessions.last_used_at as "lastUsedAt"
    from sessions join users on users.id = sessions.user_id
    where sessions.token_hash = ${tokenHash}`,
);

/**
 * Finds whose token this is and notes its use, at most once an hour so that reads do not become writes.
 * @param {Portal} portal
 * @param {string} token
 * @returns {Promise<{ user: SignedInUser, isRenewed: boolean } | undefined>}
 */
export async function resumeSession({ db, now }, token) {
  const [user] = await findSession(db, { tokenHash: hashSecret(token) });
  if (!user) return undefined;
  const idleMs = now().getTime() - user.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_MS[user.role]) return undefined;
  const isRenewed = idleMs > HOUR_MS;
  if (isRenewed) await db.updateTable('sessions').set({ lastUsedAt: now() }).where('id', '=', user.sessionId).execute();
  return { user, isRenewed };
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

/** @param {Portal} portal */
export async function forgetExpiredSessions({ db, now }) {
  const since = (/** @type {number} */ idleMs) => new Date(now().getTime() - idleMs);
  await sql`
    delete from sessions using users
    where users.id = sessions.user_id and sessions.last_used_at < case users.role
      when 'staff' then ${since(SESSION_IDLE_MS.staff)}::timestamptz else ${since(SESSION_IDLE_MS.coowner)}::timestamptz
    end`.execute(db);
}
