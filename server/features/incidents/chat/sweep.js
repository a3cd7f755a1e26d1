import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import { storeMessage } from './messages.js';
import { makeRoom } from './rooms.js';

/** @import { Chat } from '#server/gateways/chat.js' */
/** @import { Portal } from '#server/portal.js' */

/** Rocket.Chat lets a sender date a message up to a minute back. */
const OVERLAP_MS = 2 * 60_000;
/** For a mark left by a clock that ran ahead, which says nothing of what was read. */
const LOOK_BACK_MS = 86_400_000;
const ROOMS_PER_SWEEP = 200;

/** Reads only the rooms that changed since the last sweep. @param {Portal} portal @param {Chat} chat */
async function recoverLostMessages(portal, chat) {
  const { readUntil } = await portal.db.selectFrom('chatSweep').selectAll().executeTakeFirstOrThrow();
  const now = portal.now();
  const since = new Date(readUntil > now ? now.getTime() - LOOK_BACK_MS : readUntil.getTime() - OVERLAP_MS);
  const rooms = await chat.listRoomsChangedSince(since);
  for (const room of rooms) {
    for (const message of await chat.readMessagesSince(room.id, since)) await storeMessage(portal, message);
  }
  const latest = maxBy(rooms, 'changedAt');
  if (latest)
    await portal.db
      .updateTable('chatSweep')
      .set({ readUntil: min([latest.changedAt, now]) })
      .execute();
}

/** @param {Portal} portal @param {Chat} chat */
async function makeMissingRooms({ db }, chat) {
  const rooms = await db
    .selectFrom('chatRooms')
    .select('incidentId')
    .where('roomId', 'is', null)
    .limit(ROOMS_PER_SWEEP)
    .execute();
  for (const { incidentId } of rooms) await makeRoom(db, chat, incidentId);
}

/**
 * Catches up after an outage on either side: Rocket.Chat never repeats a webhook that could not connect.
 * @param {Portal} portal
 */
export async function sweep(portal) {
  if (!portal.chat) return;
  await recoverLostMessages(portal, portal.chat);
  await makeMissingRooms(portal, portal.chat);
}
