import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { REVOKE_TOKENS_JOB, SYNC_MEMBERS_JOB } from './jobNames.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Chat } from '#server/gateways/chat.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ holdingIds: string[] } | { userId: string }} MemberScope */

/** All that Rocket.Chat is told about a person. @param {string} userId */
export const chatUsernameOf = (userId) => `user-${userId}`;

/** @type {RawBuilder<boolean>} */
const hasLostAccess = sql`users.role <> 'staff' and not exists (
  select from holding_owners where holding_id = chat_rooms.holding_id and user_id = users.id
)`;

/**
 * Call it in the transaction of a sale, an unlinking or a staff removal: afterwards, whoever lost an incident is taken
 * out of its room.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {MemberScope} scope
 */
export async function syncRoomMembers(trx, portal, scope) {
  if (portal.chat) await portal.jobs.enqueue(trx, SYNC_MEMBERS_JOB, scope);
}

/**
 * Ends every chat token of the user, so the portal need keep none. Their other devices ask for a new one by themselves.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} userId
 */
export async function revokeChatTokens(trx, portal, userId) {
  const chatUser = await trx.selectFrom('chatUsers').select('userId').where('userId', '=', userId).executeTakeFirst();
  if (chatUser && portal.chat) await portal.jobs.enqueue(trx, REVOKE_TOKENS_JOB, { userId });
}

/** @param {Db} db @param {MemberScope} scope */
export function findFormerMembers(db, scope) {
  return db
    .selectFrom('chatMembers')
    .innerJoin('chatRooms', 'chatRooms.incidentId', 'chatMembers.incidentId')
    .innerJoin('chatUsers', 'chatUsers.userId', 'chatMembers.userId')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select(['roomId', 'chatUserId'])
    .where((eb) =>
      'userId' in scope
        ? eb('chatMembers.userId', '=', scope.userId)
        : eb('chatRooms.holdingId', '=', anyOf(scope.holdingIds)),
    )
    .where(hasLostAccess)
    .execute();
}

/** @param {Db} db @param {Chat} chat @param {MemberScope} scope */
export async function removeFormerMembers(db, chat, scope) {
  for (const { roomId, chatUserId } of await findFormerMembers(db, scope)) {
    if (roomId) await chat.removeMember(roomId, chatUserId);
  }
}
