import { requireIncident } from '#server/features/incidents/queries.js';
import { ChatError } from '#server/gateways/chat.js';
import { ApiError } from '#server/http/errors.js';
import { confirmLockDown } from './lockDown.js';
import { chatUsernameOf, findFormerMembers, syncRoomMembers } from './membership.js';
import { makeRoom, reserveRoom, syncReadOnly } from './rooms.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Chat } from '#server/gateways/chat.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

const hasNoOwner = () => new ApiError(409, 'thread_has_no_owner', 'No co-owner can read this thread any more.');

/** @param {Db} db @param {SignedInUser} user @param {string} incidentId */
async function requireLiveIncident(db, user, incidentId) {
  const incident = await requireIncident(db, user, incidentId);
  if (incident.status === 'closed') throw new ApiError(409, 'thread_closed', 'The incident is closed.');
  const { holdingId } = incident;
  if (!holdingId) throw hasNoOwner();
  const owners = await db.selectFrom('holdingOwners').select('userId').where('holdingId', '=', holdingId).execute();
  if (owners.length === 0) throw hasNoOwner();
  return { ...incident, holdingId };
}

/** @param {Db} db @param {Chat} chat @param {string} userId */
async function makeChatUser(db, chat, userId) {
  const chatUserId = await chat.ensureUser(chatUsernameOf(userId));
  await db
    .insertInto('chatUsers')
    .values({ userId, chatUserId })
    // No target: two first joins at once collide on either unique column.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // The id changes if the workspace was replaced.
  await db
    .updateTable('chatUsers')
    .set({ chatUserId })
    .where('userId', '=', userId)
    .where('chatUserId', '<>', chatUserId)
    .execute();
  return chatUserId;
}

/** @param {Db} db @param {string} incidentId */
const findParticipants = (db, incidentId) =>
  db
    .selectFrom('chatMembers')
    .innerJoin('chatUsers', 'chatUsers.userId', 'chatMembers.userId')
    .innerJoin('users', 'users.id', 'chatMembers.userId')
    .select(['chatUserId', 'chatMembers.userId', 'displayName as name', 'chatMembers.role'])
    .where('incidentId', '=', incidentId)
    .execute();

/**
 * @param {Portal} portal
 * @param {Chat} chat
 * @param {SignedInUser} user
 * @param {{ id: string, holdingId: string }} incident
 */
async function enterRoom(portal, chat, user, incident) {
  const { db } = portal;
  await reserveRoom(db, incident);
  const [roomId, chatUserId] = await Promise.all([makeRoom(db, chat, incident.id), makeChatUser(db, chat, user.id)]);
  if (!roomId) throw hasNoOwner();

  // Recorded first, so that an invitation whose answer is lost is still undone by a later sale.
  await db
    .insertInto('chatMembers')
    .values({ incidentId: incident.id, userId: user.id, role: user.role })
    .onConflict((conflict) => conflict.columns(['incidentId', 'userId']).doUpdateSet({ role: user.role }))
    .execute();
  try {
    await chat.addMember(roomId, chatUserId);
  } finally {
    // A sale may have emptied the room just before the invitation arrived.
    const scope = { holdingIds: [incident.holdingId] };
    const formerMembers = await findFormerMembers(db, scope);
    if (formerMembers.some((member) => member.chatUserId === chatUserId)) await syncRoomMembers(db, portal, scope);
  }
  return { roomId, chatUserId };
}

/**
 * Puts the user in the incident's room, making the room and their chat user if need be, and gives what the app needs
 * to talk to Rocket.Chat.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ incidentId: string, hasToken?: boolean }} request
 */
export async function joinThread(portal, user, { incidentId, hasToken }) {
  const { db, chat, settings, log } = portal;
  const incident = await requireLiveIncident(db, user, incidentId);
  if (!chat || !settings.chat) throw new ApiError(409, 'chat_off', 'Chat is not configured.');

  try {
    if (!hasToken && !(await confirmLockDown(chat))) {
      log.warn('No chat token is given until "copro setup-chat" has locked the workspace down');
      throw new ApiError(503, 'chat_not_set_up', 'The chat workspace is not locked down. Run "copro setup-chat".');
    }
    const { roomId, chatUserId } = await enterRoom(portal, chat, user, incident);
    // Whoever reopens an incident writes at once, often before the job has run.
    await syncReadOnly(db, chat, incidentId);
    const token = hasToken ? null : await chat.createToken(chatUserId);
    return { url: settings.chat.url, roomId, chatUserId, token, participants: await findParticipants(db, incidentId) };
  } catch (error) {
    if (!(error instanceof ChatError)) throw error;
    log.warn({ reason: error.message }, 'thread not joined');
    throw new ApiError(503, 'chat_unavailable', 'The chat server cannot be reached.');
  }
}
