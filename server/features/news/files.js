import { storeFile } from '#server/features/documents/index.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { invalidFields } from '#server/http/errors.js';

/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

const UNUSED_FILE_LIFE_MS = 7 * 86_400_000;

/**
 * Keeps a file for an announcement to come. Nobody can read it until one names it.
 * @param {Portal} portal
 * @param {import('fastify').FastifyRequest} request
 */
export async function receiveFile(portal, request) {
  const { fileDigest, ...file } = (await storeFile(portal, request)).file;
  return portal.db
    .insertInto('announcementFiles')
    .values({ ...file, uploadedAt: portal.now() })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Holds a file that no announcement has yet, until the commit.
 * @param {Db} trx
 * @param {string} id
 */
export async function lockFreeFile(trx, id) {
  const file = await trx
    .selectFrom('announcementFiles')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  const user = await trx.selectFrom('announcements').select('id').where('fileId', '=', id).executeTakeFirst();
  if (!file || user) throw invalidFields({ fileId: 'send_file_again' });
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {{ id: string, fileKey: string } | null} file
 */
export async function removeFile(trx, portal, file) {
  if (!file) return;
  await trx.deleteFrom('announcementFiles').where('id', '=', file.id).execute();
  await portal.jobs.enqueue(trx, REMOVE_JOB, { key: file.fileKey });
}

/** Removes the files whose form was abandoned. @param {Portal} portal */
export const sweepUnusedFiles = ({ db, jobs, now }) =>
  db.transaction().execute(async (trx) => {
    const unused = await trx
      .deleteFrom('announcementFiles')
      .where('uploadedAt', '<', new Date(now().getTime() - UNUSED_FILE_LIFE_MS))
      .where(({ not, exists, selectFrom }) =>
        not(exists(selectFrom('announcements').select('fileId').whereRef('fileId', '=', 'announcementFiles.id'))),
      )
      .returning('fileKey as key')
      .execute();
    await jobs.enqueueMany(trx, REMOVE_JOB, unused);
  });
