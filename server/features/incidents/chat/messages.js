import { sql } from 'kysely';
import { notifyOtherSide } from '#server/features/incidents/notices.js';
import { lockIncident, lockIncidentOfRoom } from '#server/features/incidents/queries.js';
import { markReadAbout } from '#server/features/notifications/index.js';
import { paginate } from '#server/http/paging.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { ChatMessage } from '#server/gateways/chat.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/** The sender's device chooses a message's id. */
const USABLE_ID = /^[\w-]{1,100}$/;

/**
 * Keeps a message and tells the other side, once however often it is reported. One from someone whom the portal
 * never put in that room is ignored. A co-owner's puts a resolved incident back in the queue.
 * @param {Portal} portal
 * @param {ChatMessage} message
 */
export async function storeMessage(portal, { id, roomId, chatUserId, body, sentAt }) {
  const text = body.replaceAll('\0', '').toWellFormed();
  if (!USABLE_ID.test(id) || text.trim() === '') return;

  await portal.db.transaction().execute(async (trx) => {
    const incident = await lockIncidentOfRoom(trx, roomId);
    const origin = await trx
      .selectFrom('chatMembers')
      .innerJoin('chatRooms', 'chatRooms.incidentId', 'chatMembers.incidentId')
      .innerJoin('chatUsers', 'chatUsers.userId', 'chatMembers.userId')
      .innerJoin('users', 'users.id', 'chatMembers.userId')
      // The role that they had in the room: a message can be recovered after its author has left the staff.
      .select(['chatMembers.incidentId', 'users.id as authorId', 'chatMembers.role'])
      .where('roomId', '=', roomId)
      .where('chatUserId', '=', chatUserId)
      .forKeyShare()
      .executeTakeFirst();
    if (!incident || !origin) return;
    const { incidentId, authorId, role } = origin;

    const stored = await trx
      .insertInto('messages')
      .values({ id, incidentId, authorId, authorRole: role, body: text, sentAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!stored) return;

    const isReopened = role === 'coowner' && incident.status === 'resolved';
    if (isReopened) {
      await trx
        .updateTable('incidents')
        .set({ status: 'open', updatedAt: portal.now() })
        .where('id', '=', incidentId)
        .execute();
    }
    await notifyOtherSide(trx, portal, incident, {
      kind: 'messageReceived',
      details: { excerpt: text, sentAt, status: isReopened ? 'reopened' : undefined },
      actor: { id: authorId, role },
    });

    // The stream is often quicker than the webhook.
    const readers = await trx
      .selectFrom('chatMembers')
      .select('userId')
      .where('incidentId', '=', incidentId)
      .where('readUntil', '>=', sentAt)
      .execute();
    for (const { userId } of readers) {
      await markReadAbout(trx, userId, { targetId: incidentId, lastMessageAt: sentAt, kind: 'messageReceived' });
    }
  });
}

/**
 * The user has the thread on screen: its notices are read, and so will be those of the messages that they already see.
 * @param {Db} trx
 * @param {SignedInUser} user
 * @param {{ incidentId: string, lastMessageAt?: string }} reading
 */
export async function readThread(trx, user, { incidentId, lastMessageAt }) {
  await lockIncident(trx, user, incidentId);
  await trx
    .updateTable('chatMembers')
    .set({ readUntil: sql`greatest(read_until, ${lastMessageAt ?? null}::timestamptz)` })
    .where('incidentId', '=', incidentId)
    .where('userId', '=', user.id)
    .execute();
  await markReadAbout(trx, user.id, { targetId: incidentId, lastMessageAt });
}

/** Newest first. @param {Db} db @param {string} incidentId @param {{ cursor?: string, limit?: number }} page */
export function listMessages(db, incidentId, page) {
  const query = db
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.authorId')
    .selectAll('messages')
    .select('displayName as authorName')
    .where('incidentId', '=', incidentId);
  return paginate(query, page, { by: ['messages.sentAt', 'messages.id'], direction: 'desc' });
}
