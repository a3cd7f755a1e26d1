import differenceBy from 'lodash/differenceBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import isMatch from 'lodash/isMatch.js';
import { filedDocumentRules } from '#domain/documents.js';
import { kindOfHeading } from '#domain/filing/headings.js';
import { retitleNotices } from '#server/features/notifications/index.js';
import { REMOVE_JOB } from '#server/features/operations/index.js';
import { assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { findPlace } from './placing.js';
import { lockDocuments, withdrawNoticesOf } from './publishing.js';
import { requireDocument } from './queries.js';
import { findReaders, visitorOf } from './readers.js';
import { reopenRequestAnsweredBy } from './requests/answering.js';
import { describeDocuments, tellOfChange, tellOfPublication, tellOfWithdrawal } from './telling.js';
import { withStoredFile } from './upload.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { DocumentChanges } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {Db} trx @param {Portal} portal @param {Viewer} user @param {string} id */
async function lockDocument(trx, portal, user, id) {
  await lockDocuments(trx, [id]);
  return requireDocument(trx, visitorOf(portal, user), id);
}

/**
 * Renames, dates or moves a document, or makes it a draft or not. Of those who were told of it, whoever can no longer
 * read it hears that it was withdrawn, and the others that it moved. New readers hear of it as new.
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {{ id: string } & DocumentChanges} change
 */
export async function changeDocument(trx, portal, user, { id: given, seen, notify = true, ...changes }) {
  const document = await lockDocument(trx, portal, user, given);
  const { id } = document;
  const { title, heading, datedOn, expiresOn, isDraft } = { ...document, ...changes };
  assertAsSeen(document, seen, { wanted: changes });
  assertValid({ title, datedOn }, filedDocumentRules);
  const place = await findPlace(trx, user, { ...changes, heading }, document);
  const hasOtherReaders = !isMatch(document, { ...place, isDraft });
  const isRefiled = heading !== document.heading;

  const before = hasOtherReaders || isRefiled ? await findReaders(trx, portal, [id]) : [];
  const described = await describeDocuments(trx, portal, [id]);
  await trx
    .updateTable('documents')
    .set({ title, heading, datedOn, expiresOn, isDraft, ...place })
    .$if(isRefiled, (update) => update.set({ kind: kindOfHeading(heading) }))
    // A meeting or a request would still show it to its former readers.
    .$if(hasOtherReaders, (update) => update.set({ meetingId: null, publicationId: null, publishedAt: portal.now() }))
    .where('id', '=', id)
    .execute();

  const after = hasOtherReaders ? await findReaders(trx, portal, [id]) : before;
  if (hasOtherReaders) {
    await reopenRequestAnsweredBy(trx, portal, user, id);
    await withdrawNoticesOf(trx, [document]);
    await tellOfWithdrawal(trx, portal, { readers: differenceBy(before, after, 'userId'), documents: described });
    const readers = notify ? differenceBy(after, before, 'userId') : [];
    const documents = await describeDocuments(trx, portal, [id]);
    await tellOfPublication(trx, portal, { readers, documents, publicationId: id });
  } else if (title !== document.title) await retitleNotices(trx, { targetType: 'document', targetId: id }, title);
  const readers = intersectionBy(before, after, 'userId');
  await tellOfChange(trx, portal, { readers, document: described[id], status: 'moved' });
  return requireDocument(trx, visitorOf(portal, user), id);
}

/**
 * Puts the request's file in place of a document's own, at the same address.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {{ id: string, seenRevision?: number }} replacement
 */
export async function replaceFile(portal, request, { id: given, seenRevision }) {
  const { id } = await requireDocument(portal.db, visitorOf(portal, request.user), given);
  await withStoredFile(portal, request, id, async (trx, { file }) => {
    const { fileKey, fileDigest, revision } = await lockDocument(trx, portal, request.user, id);
    // Sent again after a lost reply.
    if (fileDigest === file.fileDigest) return;
    assertAsSeen({ revision }, { revision: seenRevision }, { code: 'file_replaced' });
    const document = (await describeDocuments(trx, portal, [id]))[id];
    // The owners who asked for it were told through their request.
    const answered = await trx.selectFrom('documentRequests').select('id').where('documentId', '=', id).execute();
    const readers = (await findReaders(trx, portal, [id])).map((reader) => ({
      ...reader,
      wasTold: reader.wasTold || answered.length > 0,
    }));
    await tellOfChange(trx, portal, { readers, document, status: 'replaced' });
    await trx
      .updateTable('documents')
      .set({ ...file, revision: revision + 1, publishedAt: portal.now() })
      .where('id', '=', id)
      .execute();
    await portal.jobs.enqueue(trx, REMOVE_JOB, { key: fileKey });
  });
}
