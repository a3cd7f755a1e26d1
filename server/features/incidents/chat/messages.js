import { notifyOtherSide } from '#server/features/incidents/notices.js';
import { findIncidentSubject } from '#server/features/incidents/queries.js';
import { paginate } from '#server/http/paging.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { ChatMessage } from '#server/gateways/chat.js' */
/** @import { Portal } from '#server/portal.js' */

/** The sender's device chooses a message's id. */
const USABLE_ID = /^[\w-]{1,100}$/;

/**
 * Keeps a message and tells the other side, once however often it is reported. One from someone whom the portal
 * never put in that room is ignored.
 * @param {Portal} portal
 * @param {ChatMessage} message
 */
export async function storeMessage(portal, { id, roomId, chatUserId, body, sentAt }) {
  const text = body.replaceAll('\0', '').toWellFormed();
  if (!USABLE_ID.test(id) || text.trim() === '') return;

  await portal.db.transaction().execute(async (trx) => {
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
    if (!origin) return;
    const { incidentId, authorId, role } = origin;

    const stored = await trx
      .insertInto('messages')
      .values({ id, incidentId, authorId, authorRole: role, body: text, sentAt })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!stored) return;

    const { holdingId, category } = await findIncidentSubject(trx, incidentId);
    await notifyOtherSide(
      trx,
      portal,
      { id: incidentId, holdingId },
      { kind: 'messageReceived', params: { category, excerpt: text }, actor: { id: authorId, role } },
    );
  });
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
