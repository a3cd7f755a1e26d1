import { anyOf } from '#server/db/anyOf.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { eraseChatData, exportMessages } from './chat/personalData.js';
import { photoIdsOfIncident, withPhotoUrls } from './queries.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * Removes the user's descriptions, photos and part in the threads. The incidents stay, as the building's record of
 * what went wrong and when.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ userId: string, soleHoldingIds: string[] }} account
 */
export async function erasePersonalData(trx, portal, { userId, soleHoldingIds }) {
  const filed = await trx
    .updateTable('incidents')
    .set({ description: null, userId: null })
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  const filedIds = filed.map(({ id }) => id);

  const photos = await trx
    .deleteFrom('incidentPhotos')
    .where('incidentId', '=', anyOf(filedIds))
    .returning(['fileKey', 'thumbnailFileKey'])
    .execute();
  const files = photos.flatMap(({ fileKey, thumbnailFileKey }) => [{ key: fileKey }, { key: thumbnailFileKey }]);
  await portal.jobs.enqueueMany(trx, REMOVE_JOB, files);

  await eraseChatData(trx, portal, { userId, soleHoldingIds, filedIds });
}

/** @param {Db} db @param {string} userId */
export async function exportPersonalData(db, userId) {
  const incidents = await db
    .selectFrom('incidents')
    .innerJoin('holdings', 'holdings.id', 'incidents.holdingId')
    .select(['incidents.id', 'lotId', 'category', 'urgency', 'description', 'status', 'createdAt'])
    .select(photoIdsOfIncident.as('photoIds'))
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return { incidents: incidents.map(withPhotoUrls), messages: await exportMessages(db, userId) };
}
