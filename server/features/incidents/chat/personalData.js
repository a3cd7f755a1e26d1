import { sql } from 'kysely';
import { ERASE_JOB } from './jobNames.js';
import { chatUsernameOf } from './membership.js';
import { replaceWebhook } from './setup.js';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Chat } from '#server/gateways/chat.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Removes the user's messages, and whole the threads that were theirs alone: on lots that they own alone, and on lots
 * that they have left, unless another co-owner took part.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ userId: string, soleHoldingIds: string[], filedIds: string[] }} account
 */
export async function eraseChatData(trx, portal, { userId, soleHoldingIds, filedIds }) {
  await trx.deleteFrom('messages').where('authorId', '=', userId).execute();

  /** @type {RawBuilder<boolean>} */
  const isTheirsAlone = sql`
    (holding_id = any(${soleHoldingIds}::uuid[]) or incident_id = any(${filedIds}::uuid[]))
    and not exists (select from holding_owners where holding_id = chat_rooms.holding_id and user_id <> ${userId})
    and not exists (select from messages where incident_id = chat_rooms.incident_id and author_role = 'coowner')`;
  const rooms = await trx.deleteFrom('chatRooms').where(isTheirsAlone).returning('name').execute();
  const chatUsers = await trx.deleteFrom('chatUsers').where('userId', '=', userId).returning('userId').execute();

  if (portal.chat || rooms.length > 0 || chatUsers.length > 0) {
    await portal.jobs.enqueue(trx, ERASE_JOB, { userId, roomNames: rooms.map(({ name }) => name) });
  }
}

/** @param {Portal} portal @param {Chat} chat @param {{ userId: string, roomNames: string[] }} job */
export async function eraseFromChatServer(portal, chat, { userId, roomNames }) {
  await chat.deleteUser(chatUsernameOf(userId));
  for (const name of roomNames) await chat.deleteRoom(name);
  await replaceWebhook(chat, portal.settings);
}

/** @param {Db} db @param {string} userId */
export const exportMessages = (db, userId) =>
  db
    .selectFrom('messages')
    .select(['incidentId', 'body', 'sentAt'])
    .where('authorId', '=', userId)
    .orderBy('sentAt')
    .execute();
