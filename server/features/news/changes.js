import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import isMatch from 'lodash/isMatch.js';
import uniq from 'lodash/uniq.js';
import { parisDateOf } from '#domain/dates.js';
import { announcementRules, lastDayOnHome } from '#domain/property/news.js';
import { anyOf } from '#server/db/anyOf.js';
import { assertNotArchived, selectHeldLots } from '#server/features/buildings/index.js';
import { notify, withdrawNotices } from '#server/features/notifications/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid, notFound } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { lockFreeFile, removeFile } from './files.js';
import { writeHeadlines } from './headlines.js';
import { requireAnnouncement } from './queries.js';

/** @import { AnnouncementChanges, AnnouncementFields, NewAnnouncement } from '#domain/schemas/building/news.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */
/** @import { StoredAnnouncement } from './queries.js' */

/** @param {AnnouncementFields} fields */
const toColumns = ({ title, body, startsOn, endsOn, fileId }) => ({
  title: title.replace(/\s+/g, ' ').trim(),
  body: body.replace(/\r\n?/g, '\n').trim(),
  startsOn: startsOn ?? null,
  endsOn: endsOn ?? null,
  fileId: fileId?.toLowerCase() ?? null,
});

/** @param {string} id @param {string[]} buildingIds */
const placesOf = (id, buildingIds) => sql`(select ${id}::uuid, unnest(${buildingIds}::uuid[]))`;

/**
 * With several buildings none is named, since each reader may know only their own.
 * @param {StoredAnnouncement} announcement
 */
const paramsOf = ({ buildings, title, body, startsOn, endsOn }) => ({
  title,
  summary: body,
  startsOn,
  endsOn,
  buildingName: buildings.length === 1 ? buildings[0].name : undefined,
});

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {StoredAnnouncement} announcement
 * @param {'announcementPublished' | 'announcementCorrected'} kind
 */
async function tellOwners(trx, portal, staff, announcement, kind) {
  const holdings = await selectHeldLots(trx, staff)
    .select('holdings.id')
    .where('lots.buildingId', '=', anyOf(announcement.buildingIds))
    .execute();
  await notify(trx, portal, {
    kind,
    to: { holdingIds: holdings.map(({ id }) => id) },
    targetType: 'announcement',
    targetId: announcement.id,
    params: paramsOf(announcement),
  });
}

/**
 * @param {Db} trx
 * @param {Viewer} staff
 * @param {string} id
 */
async function lockAnnouncement(trx, staff, id) {
  await trx.selectFrom('announcements').select('id').where('id', '=', id).forUpdate().execute();
  return requireAnnouncement(trx, staff, id);
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {NewAnnouncement} announcement
 */
export async function publishAnnouncement(trx, portal, staff, { id = randomUUID(), ...fields }) {
  const named = [fields.buildingId ?? [], fields.buildingIds ?? []].flat();
  const buildingIds = uniq(named.map((buildingId) => buildingId.toLowerCase())).sort();
  const columns = toColumns(fields);
  const read = () => requireAnnouncement(trx, staff, id);
  const content = { ...columns, buildingIds };
  if (await isAlreadyCreated(trx, { table: 'announcements', id, userId: staff.id, content, read })) return read();

  const publishedAt = portal.now();
  const today = parisDateOf(publishedAt);
  assertValid(content, announcementRules(today));
  const found = await trx.selectFrom('buildings').select('id').where('id', '=', anyOf(buildingIds)).execute();
  if (found.length < buildingIds.length) throw notFound('building');
  await assertNotArchived(trx, buildingIds);
  if (columns.fileId) await lockFreeFile(trx, columns.fileId);

  await trx
    .insertInto('announcements')
    .values({ id, ...columns, publishedAt, shownUntil: lastDayOnHome(columns, today) })
    .execute();
  await writeHeadlines(trx, placesOf(id, buildingIds));
  const announcement = await read();
  await tellOwners(trx, portal, staff, announcement, 'announcementPublished');
  return announcement;
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {{ id: string } & AnnouncementChanges} correction
 */
export async function correctAnnouncement(trx, portal, staff, { id, seen, ...changes }) {
  const before = await lockAnnouncement(trx, staff, id);
  const { buildingIds } = before;
  const columns = toColumns({ ...before, ...changes });
  assertValid({ ...columns, buildingIds }, announcementRules());
  assertAsSeen(before, seen, { wanted: columns });
  if (isMatch(before, columns)) return before;

  const hasOtherFile = columns.fileId !== before.fileId;
  if (hasOtherFile && columns.fileId) await lockFreeFile(trx, columns.fileId);
  const shownUntil = lastDayOnHome(columns, parisDateOf(before.publishedAt));
  await trx
    .updateTable('announcements')
    .set({ ...columns, shownUntil, correctedAt: portal.now() })
    .where('id', '=', id)
    .execute();
  if (hasOtherFile) await removeFile(trx, portal, before.file);
  await writeHeadlines(trx, placesOf(id, buildingIds));
  const announcement = await requireAnnouncement(trx, staff, id);
  // Putting right what is over is not news.
  const today = parisDateOf(portal.now());
  if (before.shownUntil >= today || shownUntil >= today)
    await tellOwners(trx, portal, staff, announcement, 'announcementCorrected');
  return announcement;
}

/**
 * Deletes an announcement with its file and its notifications. Unless it was over, those who had one are told.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} staff
 * @param {string} id
 */
export async function withdrawAnnouncement(trx, portal, staff, id) {
  const announcement = await lockAnnouncement(trx, staff, id);
  await trx.deleteFrom('announcements').where('id', '=', id).execute();
  await removeFile(trx, portal, announcement.file);
  const target = /** @type {const} */ ({ targetType: 'announcement', targetId: id });
  if (announcement.shownUntil >= parisDateOf(portal.now())) {
    const { summary, ...params } = paramsOf(announcement);
    const notice = /** @type {const} */ ({ kind: 'announcementWithdrawn', targetType: 'newsList', targetId: id });
    await notify(trx, portal, { ...notice, to: { toldOf: target }, params });
  }
  await withdrawNotices(trx, target);
}
