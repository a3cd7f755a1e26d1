// Staff never see the link that an invitation's e-mail holds. Each copies one of their own, derived from it, which
// works only while they are on the staff. So a removal ends that person's copies and nobody else's link.
import { createHmac, timingSafeEqual } from 'node:crypto';

/** @import { Db } from '#server/db/database.js' */

const PART_BYTES = 16;

/** @param {string} id */
const bytesOf = (id) => Buffer.from(id.replaceAll('-', ''), 'hex');

/**
 * The invitation's id, the staff member's id, and proof that the portal paired them.
 * @param {{ id: string, linkToken: string }} invitation
 * @param {string} staffId
 */
export function copiedTokenOf({ id, linkToken }, staffId) {
  const ids = Buffer.concat([bytesOf(id), bytesOf(staffId)]);
  const proof = createHmac('sha256', linkToken).update(ids).digest().subarray(0, PART_BYTES);
  return Buffer.concat([ids, proof]).toString('base64url');
}

/**
 * The stored token that a link stands for, whether it was mailed or copied.
 * @param {Db} db
 * @param {string} token
 * @returns {Promise<string | null>} Null for a copy that is forged, or whose maker has left the staff.
 */
export async function resolveLinkToken(db, token) {
  const bytes = Buffer.from(token, 'base64url');
  if (bytes.length !== 3 * PART_BYTES) return token;

  const [id, staffId] = [0, PART_BYTES].map((start) => bytes.toString('hex', start, start + PART_BYTES));
  const invitation = await db
    .selectFrom('invitations')
    .select('linkToken')
    .where('id', '=', id)
    .where((eb) => eb.exists(eb.selectFrom('users').select('id').where('id', '=', staffId).where('role', '=', 'staff')))
    .executeTakeFirst();
  if (!invitation?.linkToken) return null;
  const { linkToken } = invitation;
  return timingSafeEqual(bytes, Buffer.from(copiedTokenOf({ id, linkToken }, staffId), 'base64url')) ? linkToken : null;
}
