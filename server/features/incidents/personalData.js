import { sql } from 'kysely';
import { anyOf } from '#server/db/anyOf.js';
import { holdingVisibleTo } from '#server/features/buildings/index.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { eraseChatData, exportMessages } from './chat/personalData.js';
import { photoIdsOfIncident, withPhotoUrls } from './queries.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/** @typedef {{ userId: string, soleHoldingIds: string[], pastAndPresentHoldingIds: string[] }} Account */

/**
 * What staff wrote about an owner goes with them: on the incidents that they filed, and on the lots, past or present,
 * that nobody else has.
 * @param {Db} trx
 * @param {Account & { filedIds: string[] }} account
 */
async function eraseStaffWords(trx, { soleHoldingIds, pastAndPresentHoldingIds, filedIds }) {
  /** @type {import('kysely').RawBuilder<boolean>} */
  const isOnTheirLot = sql`(holding_id = any(${soleHoldingIds}::uuid[]) or (
    holding_id = any(${pastAndPresentHoldingIds}::uuid[])
    and not exists (select from holding_owners where holding_id = incidents.holding_id)))`;
  const theirs = trx
    .selectFrom('incidents')
    .select('id')
    .where((eb) => eb.or([eb('id', '=', anyOf(filedIds)), isOnTheirLot]));
  await trx.deleteFrom('incidentNotes').where('incidentId', 'in', theirs).execute();
  await trx
    .updateTable('incidents')
    .set({ description: null, reportedBy: null })
    .where('isEnteredByStaff', '=', true)
    .where(isOnTheirLot)
    .execute();
}

/**
 * Removes the user's descriptions, photos and part in the threads. The incidents stay, as the building's record of
 * what went wrong and when.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Account} account
 */
export async function erasePersonalData(trx, portal, account) {
  const { userId, soleHoldingIds } = account;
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

  await eraseStaffWords(trx, { ...account, filedIds });
  await eraseChatData(trx, portal, { userId, soleHoldingIds, filedIds });
}

/** Those that they filed, and those that staff entered for their lots, without staff's notes. @param {Db} db @param {string} userId */
export async function exportPersonalData(db, userId) {
  const incidents = await db
    .selectFrom('incidents')
    .innerJoin('holdings', 'holdings.id', 'incidents.holdingId')
    .select(['incidents.id', 'lotId', 'kind', 'category', 'urgency', 'description', 'status', 'createdAt'])
    .select(photoIdsOfIncident.as('photoIds'))
    .where((eb) =>
      eb('userId', '=', userId).or(
        eb('isEnteredByStaff', '=', true).and(holdingVisibleTo({ id: userId, role: 'coowner' }, 'holdingId')),
      ),
    )
    .orderBy('createdAt')
    .execute();
  const followedIncidents = await db
    .selectFrom('incidentFollowers')
    .select(['incidentId', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  return { incidents: incidents.map(withPhotoUrls), followedIncidents, messages: await exportMessages(db, userId) };
}
