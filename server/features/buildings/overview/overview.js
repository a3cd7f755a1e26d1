import { randomUUID } from 'node:crypto';
import { parisDateOf } from '#domain/dates.js';
import { MAX_PHOTO_BYTES } from '#domain/incidents.js';
import { findSittingMembers } from '#server/features/buildings/council/queries.js';
import { buildingVisibleTo } from '#server/features/buildings/lots/ownership.js';
import { requireBuilding } from '#server/features/buildings/queries.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { notFound } from '#server/http/errors.js';
import { openUpload } from '#server/http/files.js';
import { preparePhoto } from '#server/http/preparePhoto.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/lots/ownership.js' */
/** @import { Portal } from '#server/portal.js' */

/** Twice the width of an owner's page. */
const PHOTO_SIZE = /** @type {const} */ ({ width: 1280, height: 1280, fit: 'inside', withoutEnlargement: true });

/**
 * @param {Db} db
 * @param {Viewer} user
 * @param {string} id
 */
export const requireVisibleBuilding = (db, user, id) =>
  db
    .selectFrom('buildings')
    .leftJoin('buildingPhotos', 'buildingId', 'buildings.id')
    .select(['id', 'name', 'address', 'managerName', 'managerPhone', 'version', 'fileKey'])
    .where('id', '=', id)
    .where(buildingVisibleTo(user, 'buildings.id'))
    .executeTakeFirstOrThrow(() => notFound('building'));

/**
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} id
 */
export async function getOverview({ db, now }, user, id) {
  const { version, fileKey, ...building } = await requireVisibleBuilding(db, user, id);
  const members = await findSittingMembers(db, id, parisDateOf(now()));
  return {
    ...building,
    photoUrl: fileKey && `/buildings/${building.id}/photo?version=${version}`,
    council: members.map(({ name, isChair }) => ({ name, isChair })),
    ownSeatEndsOn: members.find(({ userId }) => userId === user.id)?.endsOn ?? null,
  };
}

/**
 * @param {Portal} portal
 * @param {string} buildingId
 * @param {string | null} fileKey Null removes the photo.
 */
export const replacePhoto = ({ db, jobs }, buildingId, fileKey) =>
  db.transaction().execute(async (trx) => {
    await requireBuilding(trx, buildingId, { lock: true });
    const former = await trx
      .deleteFrom('buildingPhotos')
      .where('buildingId', '=', buildingId)
      .returning('fileKey')
      .executeTakeFirst();
    if (former) await jobs.enqueue(trx, REMOVE_JOB, { key: former.fileKey });
    if (fileKey)
      await trx.insertInto('buildingPhotos').values({ buildingId, fileKey, version: randomUUID() }).execute();
  });

/**
 * @param {Portal} portal
 * @param {import('fastify').FastifyRequest} request
 * @param {string} buildingId
 */
export async function receivePhoto(portal, request, buildingId) {
  await requireBuilding(portal.db, buildingId);
  const { stream } = await openUpload(request, { maxBytes: MAX_PHOTO_BYTES });
  const { thumbnail } = await preparePhoto(portal.storage, stream, PHOTO_SIZE);
  await replacePhoto(portal, buildingId, (await portal.storage.save(thumbnail)).key);
}
