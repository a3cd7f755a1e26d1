import { MAX_PHOTOS } from '../../../domain/incidents.js';
import { ApiError, notFound } from '../../http/errors.js';
import { holdingVisibleTo } from '../lots/ownership.js';
import { preparePhoto } from './preparePhoto.js';
import { lockIncident, requireIncident } from './queries.js';

/** @import { Db } from '../../db/database.js' */
/** @import { SignedInUser } from '../../http/fastify.js' */
/** @import { Portal } from '../../portal.js' */

/**
 * False when the incident already has this photo. Throws when it cannot be added.
 * @param {{ userId: string | null, photoIds: string[] }} incident
 * @param {SignedInUser} user
 * @param {string} photoId
 */
function needsPhoto({ userId, photoIds }, user, photoId) {
  if (userId !== user.id) throw new ApiError(409, 'not_reporter', 'Only whoever filed an incident adds photos to it.');
  if (photoIds.includes(photoId.toLowerCase())) return false;
  if (photoIds.length < MAX_PHOTOS) return true;
  throw new ApiError(409, 'too_many_photos', `An incident has at most ${MAX_PHOTOS} photos.`);
}

/**
 * Resolves to the incident with its photos. Sending the same `photoId` again adds nothing.
 * @param {Portal} portal
 * @param {SignedInUser} user
 * @param {{ incidentId: string, photoId: string, openStream(): Promise<NodeJS.ReadableStream> }} upload
 */
export async function addPhoto({ db, storage }, user, { incidentId, photoId, openStream }) {
  const incident = await requireIncident(db, user, incidentId);
  if (!needsPhoto(incident, user, photoId)) return incident;
  const { full, thumbnail } = await preparePhoto(await openStream());

  /** @type {string[]} */
  let unusedKeys = [];
  try {
    for (const content of [full, thumbnail]) unusedKeys.push((await storage.save(content)).key);
    return await db.transaction().execute(async (trx) => {
      // Another upload may have finished while this one was on its way.
      const current = await lockIncident(trx, user, incidentId);
      if (!needsPhoto(current, user, photoId)) return current;
      const [fileKey, thumbnailFileKey] = unusedKeys;
      await trx
        .insertInto('incidentPhotos')
        .values({ incidentId, id: photoId, position: current.photoIds.length, fileKey, thumbnailFileKey })
        .execute();
      // Before the commit, since one that reports a failure may still have gone through.
      unusedKeys = [];
      return requireIncident(trx, user, incidentId);
    });
  } finally {
    await Promise.all(unusedKeys.map((key) => storage.remove(key)));
  }
}

/** @param {Db} db @param {SignedInUser} user @param {{ id: string, photoId: string }} address */
export async function requirePhoto(db, user, { id, photoId }) {
  const photo = await db
    .selectFrom('incidentPhotos')
    .innerJoin('incidents', 'incidents.id', 'incidentPhotos.incidentId')
    .select(['position', 'fileKey', 'thumbnailFileKey'])
    .where('incidents.id', '=', id)
    .where('incidentPhotos.id', '=', photoId)
    .where(holdingVisibleTo(user, 'incidents.holdingId'))
    .executeTakeFirst();
  if (!photo) throw notFound('photo');
  return photo;
}
