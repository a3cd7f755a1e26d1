import { createHash, randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES, MAX_PHOTOS } from '#domain/incidents.js';
import { ID_PATTERN } from '#domain/schemas/common.js';
import { holdingVisibleTo } from '#server/features/buildings/index.js';
import { idTaken, isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, invalidFields, notFound } from '#server/http/errors.js';
import { openUpload } from '#server/http/files.js';
import { preparePhoto } from '#server/http/preparePhoto.js';
import { lockIncident, requireIncident } from './queries.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { Db } from '#server/db/database.js' */
/** @import { SignedInUser } from '#server/http/fastify.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @param {{ userId: string | null, photoIds: string[] }} incident
 * @param {SignedInUser} user
 * @param {string | undefined} photoId Undefined while it is not known yet.
 */
function assertTakesPhoto({ userId, photoIds }, user, photoId) {
  if (userId !== user.id) throw new ApiError(409, 'not_reporter', 'Only whoever filed an incident adds photos to it.');
  if (photoId === undefined || photoIds.includes(photoId.toLowerCase()) || photoIds.length < MAX_PHOTOS) return;
  throw new ApiError(409, 'too_many_photos', `An incident has at most ${MAX_PHOTOS} photos.`);
}

/**
 * Resolves to the incident with its photos. The photo's id comes in the address or in the form.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {{ incidentId: string, id?: string }} address
 */
export async function addPhoto({ db, storage }, request, { incidentId, id }) {
  const { user } = request;
  assertTakesPhoto(await requireIncident(db, user, incidentId), user, id);
  const { stream, readFields } = await openUpload(request, { maxBytes: MAX_PHOTO_BYTES });
  const { full, thumbnail } = await preparePhoto(storage, stream);
  const photoId = id ?? readFields().id ?? randomUUID();
  if (!new RegExp(ID_PATTERN).test(photoId)) throw invalidFields({ id: 'invalid' });

  /** @type {string[]} */
  let unusedKeys = [];
  try {
    for (const content of [full, thumbnail]) unusedKeys.push((await storage.save(content)).key);
    return await db.transaction().execute(async (trx) => {
      // Another upload may have finished while this one was on its way.
      const current = await lockIncident(trx, user, incidentId);
      assertTakesPhoto(current, user, photoId);
      const content = { incidentId, picture: createHash('sha256').update(full).digest('hex') };
      const creation = { id: photoId, userId: user.id, content, read: async () => current };
      if (await isAlreadyCreated(trx, { table: 'incidentPhotos', ...creation })) {
        if (current.photoIds.includes(photoId.toLowerCase())) return current;
        throw idTaken();
      }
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
