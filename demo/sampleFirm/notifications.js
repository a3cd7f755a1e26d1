import groupBy from 'lodash/groupBy.js';
import { deletionDueDate } from '#domain/privacy.js';
import { selectDues } from '#server/features/money/calls/queries.js';
import { notify } from '#server/features/notifications/notify.js';
import { USERS } from './property.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Seed } from './index.js' */

/** @typedef {(at: Date, notice: Parameters<typeof notify>[2]) => Promise<void>} Announce */

const DAY_MS = 86_400_000;
const HISTORY_DAYS = 120;
const UNREAD_DAYS = 4;
const DELETION_REQUESTS = [
  { user: USERS.formerOwner, daysAgo: 25 },
  { user: USERS.mrRousseau, daysAgo: 2 },
];

/**
 * The notices that the other sample records would have caused, and two deletion requests.
 * @type {Seed}
 */
export async function seed(trx, portal) {
  const before = (/** @type {number} */ days) => new Date(portal.now().getTime() - days * DAY_MS);
  /** With no push or mail to send it by, a notice only goes in the list. @type {Announce} */
  const announce = async (at, notice) => {
    if (at > before(HISTORY_DAYS)) await notify(trx, { ...portal, push: null, mail: null, now: () => at }, notice);
  };

  await announceCalls(trx, announce);
  await announceMeetings(trx, announce);
  await announceRequests(trx, announce);
  await announceIncidents(trx, announce);
  for (const { user, daysAgo } of DELETION_REQUESTS) {
    const deletionRequestedAt = before(daysAgo);
    await trx.updateTable('users').set({ deletionRequestedAt }).where('id', '=', user.id).execute();
    await announce(deletionRequestedAt, {
      kind: 'deletionRequested',
      to: { staff: true },
      targetType: 'deletionRequest',
      targetId: user.id,
      params: { dueDate: deletionDueDate(deletionRequestedAt) },
    });
  }

  await trx.updateTable('notifications').set({ read: true }).where('createdAt', '<', before(UNREAD_DAYS)).execute();
  // One owner is left with none, to show the empty page.
  await trx.deleteFrom('notifications').where('userId', '=', USERS.nguyen.id).execute();
}

/** @param {Db} trx @param {Announce} announce */
async function announceCalls(trx, announce) {
  const batches = await trx.selectFrom('callBatches').select(['id', 'label', 'dueDate', 'createdAt']).execute();
  for (const { id, label, dueDate, createdAt } of batches) {
    const dues = selectDues(trx).where('batchId', '=', id);
    await announce(createdAt, { kind: 'callIssued', to: { dues }, targetType: 'call', params: { label, dueDate } });
  }
}

/** @param {Db} trx @param {Announce} announce */
async function announceMeetings(trx, announce) {
  const meetings = await trx
    .selectFrom('meetings')
    .innerJoin('buildings', 'buildings.id', 'buildingId')
    .select(['meetings.id', 'buildingId', 'name', 'startsAt', 'publishedAt'])
    .execute();
  for (const { id, buildingId, name, startsAt, publishedAt } of meetings) {
    const params = { buildingName: name, startsAt };
    await announce(publishedAt, {
      kind: 'meetingPublished',
      to: { buildingId },
      targetType: 'meeting',
      targetId: id,
      params,
    });
  }
}

/** @param {Db} trx @param {Announce} announce */
async function announceRequests(trx, announce) {
  const requests = await trx
    .selectFrom('documentRequests')
    .innerJoin('holdings', 'holdings.id', 'holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'lots.buildingId')
    .selectAll('documentRequests')
    .select(['buildings.name', 'number'])
    .where('status', '<>', 'submitted')
    .execute();
  for (const { id, holdingId, type, status, updatedAt, name, number } of requests) {
    await announce(updatedAt, {
      kind: 'requestStatusChanged',
      to: { holdingIds: [holdingId] },
      targetType: 'documentRequest',
      targetId: id,
      params: { type, status, buildingName: name, lotNumber: number },
    });
  }
}

/** @param {Db} trx @param {Announce} announce */
async function announceIncidents(trx, announce) {
  const incidents = await trx
    .selectFrom('incidents')
    .innerJoin('holdings', 'holdings.id', 'holdingId')
    .innerJoin('lots', 'lots.id', 'holdings.lotId')
    .innerJoin('buildings', 'buildings.id', 'lots.buildingId')
    .select(['incidents.id', 'holdingId', 'userId', 'category', 'urgency', 'createdAt', 'name', 'number'])
    .execute();
  const messages = groupBy(await trx.selectFrom('messages').selectAll().execute(), 'incidentId');
  for (const { id, holdingId, userId, category, urgency, createdAt, name, number } of incidents) {
    const target = /** @type {const} */ ({ targetType: 'incident', targetId: id });
    await announce(createdAt, {
      ...target,
      kind: urgency === 'urgent' ? 'urgentIncidentReported' : 'incidentReported',
      to: { staff: true },
      senderId: userId,
      params: { category, buildingName: name, lotNumber: number },
    });
    for (const { authorId, body, sentAt } of messages[id] ?? []) {
      const params = { category, buildingName: name, lotNumber: number, excerpt: body, sentAt };
      await announce(sentAt, {
        ...target,
        kind: 'messageReceived',
        to: { holdingIds: holdingId ? [holdingId] : [] },
        exceptUserId: authorId,
        params,
      });
    }
  }
}
