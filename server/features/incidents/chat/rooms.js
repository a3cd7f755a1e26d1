import { MAKE_ROOM_JOB, SYNC_READ_ONLY_JOB } from './jobNames.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Chat } from '#server/gateways/chat.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Db} db @param {{ id: string, holdingId: string }} incident */
export async function reserveRoom(db, { id, holdingId }) {
  await db
    .insertInto('chatRooms')
    .values({ incidentId: id, holdingId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/**
 * Has the incident's room made after the commit, or whenever Rocket.Chat is back.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, holdingId: string }} incident
 */
export async function requestRoom(trx, portal, incident) {
  if (!portal.chat) return;
  await reserveRoom(trx, incident);
  await portal.jobs.enqueue(trx, MAKE_ROOM_JOB, { incidentId: incident.id });
}

/**
 * Resolves to the id of the incident's room in Rocket.Chat, or to null if the thread has been erased.
 * @param {Db} db
 * @param {Chat} chat
 * @param {string} incidentId
 */
export async function makeRoom(db, chat, incidentId) {
  const room = await db.selectFrom('chatRooms').selectAll().where('incidentId', '=', incidentId).executeTakeFirst();
  if (!room) return null;
  const roomId = await chat.ensureRoom(room.name);
  if (roomId !== room.roomId) {
    await db.updateTable('chatRooms').set({ roomId }).where('incidentId', '=', incidentId).execute();
  }
  return roomId;
}

/**
 * Call it in the transaction that closes or reopens an incident.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {string} incidentId
 */
export async function requestReadOnlySync(trx, portal, incidentId) {
  if (portal.chat) await portal.jobs.enqueue(trx, SYNC_READ_ONLY_JOB, { incidentId });
}

/**
 * Has Rocket.Chat refuse messages in an incident's room if it is closed, and take them if not.
 * @param {Db} db
 * @param {Chat} chat
 * @param {string} incidentId
 */
export async function syncReadOnly(db, chat, incidentId) {
  const findRoom = db
    .selectFrom('chatRooms')
    .innerJoin('incidents', 'incidents.id', 'chatRooms.incidentId')
    .select(['roomId', 'status'])
    .where('incidentId', '=', incidentId);
  // The incident may be closed or reopened while Rocket.Chat answers.
  for (let isReadOnly; ;) {
    const room = await findRoom.executeTakeFirst();
    if (!room?.roomId || isReadOnly === (room.status === 'closed')) return;
    isReadOnly = room.status === 'closed';
    await chat.setReadOnly(room.roomId, isReadOnly);
  }
}
