import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { buildingVisibleTo, isListedFor } from '#server/features/buildings/index.js';
import { notFound } from '#server/http/errors.js';
import { paginate } from '#server/http/paging.js';

/** @import { AnnouncementFile, AnnouncementQuery } from '#domain/schemas/building/news.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */

/** @type {import('kysely').RawBuilder<(AnnouncementFile & { fileKey: string, contentType: string }) | null>} */
const FILE = sql`(
  select json_build_object(
    'id', id, 'fileName', file_name, 'sizeBytes', size_bytes, 'fileKey', file_key, 'contentType', content_type)
  from announcement_files where announcement_files.id = announcements.file_id)`;

/** The ids of the announcements made where this user has a lot. @param {Db} db @param {Viewer} user */
const selectPlaces = (db, user) =>
  db
    .selectFrom('announcementBuildings')
    .select('announcementId')
    .where(buildingVisibleTo(user, 'announcementBuildings.buildingId'));

/** @param {Db} db @param {Viewer} user */
const selectAnnouncements = (db, user) =>
  db
    .selectFrom('announcements')
    .selectAll('announcements')
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('announcementBuildings')
          .innerJoin('buildings', 'buildings.id', 'buildingId')
          .select(['buildings.id', 'name', 'address'])
          .whereRef('announcementId', '=', 'announcements.id')
          .where(buildingVisibleTo(user, 'buildings.id'))
          .orderBy('name'),
      ).as('buildings'),
      FILE.as('file'),
    ]);

/** @param {import('kysely').InferResult<ReturnType<typeof selectAnnouncements>>[number]} row */
const withBuildingIds = (row) => ({ ...row, buildingIds: row.buildings.map(({ id }) => id).sort() });

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {AnnouncementQuery} query
 */
export async function listAnnouncements(db, user, { buildingId, ...page }) {
  const places = selectPlaces(db, user).where((eb) =>
    buildingId ? eb('buildingId', '=', buildingId) : isListedFor(user, 'announcementBuildings.buildingId'),
  );
  // As an array, a few buildings' news is found first and then sorted, however much the firm has.
  const isWholeFirm = user.role === 'staff' && !buildingId;
  const listed = selectAnnouncements(db, user).where((eb) =>
    isWholeFirm
      ? eb('announcements.id', 'in', places)
      : eb('announcements.id', '=', sql`any(array${places})`.$castTo()),
  );
  const { items, next } = await paginate(listed, page, {
    by: ['announcements.publishedAt', 'announcements.id'],
    direction: 'desc',
  });
  return { items: items.map(withBuildingIds), next };
}

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 */
export const requireAnnouncement = (db, user, id) =>
  selectAnnouncements(db, user)
    .where('announcements.id', '=', id)
    .where((eb) => eb.exists(selectPlaces(db, user).where('announcementId', '=', id)))
    .executeTakeFirstOrThrow(() => notFound('announcement'))
    .then(withBuildingIds);

/** @typedef {Awaited<ReturnType<typeof requireAnnouncement>>} StoredAnnouncement */
