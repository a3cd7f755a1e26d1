import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { documentRules, MAX_DOCUMENT_BYTES, withoutExtension } from '#domain/documents.js';
import { filingRules, headingOfKind, kindOfHeading } from '#domain/filing/headings.js';
import { NewDocument } from '#domain/schemas/documents.js';
import { blankToNull } from '#domain/text.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { openUpload } from '#server/http/files.js';
import { identify } from './formats/identify.js';
import { requireDocument } from './queries.js';
import { visitorOf } from './readers.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { Audience, Heading } from '#domain/filing/headings.js' */
/** @import { UploadDetails } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @typedef {object} Destination
 * @property {string | null} buildingId
 * @property {string | null} [holdingId]
 * @property {Audience} [audience] By default the holding's owners, or else the whole building.
 * @property {string} [meetingId]
 * @property {string} [lotId]
 * @property {string} [requestId]
 * @property {boolean} [isDraft]
 * @property {string} [usualDate] For a document that is given none; by default, today.
 */

/**
 * Asks the database, because a commit can succeed and still be reported as failed.
 * @param {Portal} portal
 * @param {string} id
 * @param {string} key
 */
async function removeUnlessRecorded({ db, storage }, id, key) {
  const document = await db.selectFrom('documents').select('fileKey').where('id', '=', id).executeTakeFirst();
  if (document?.fileKey !== key) await storage.remove(key);
}

/**
 * Ignoring a `lotId` in the form could give one owner's file to the whole building.
 * @param {object} form
 */
function assertNoDetailsIn(form) {
  const name = Object.keys(NewDocument.properties).find((detail) => detail in form);
  if (name) throw new ApiError(400, 'invalid', `Give ${name} in the query string.`, { [name]: 'invalid' });
}

/**
 * @param {AsyncIterable<Buffer>} chunks
 * @param {import('node:crypto').Hash} hash
 */
async function* hashing(chunks, hash) {
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
}

/**
 * Streams the request's file to storage and tells what it is. One that is refused is removed.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 */
export async function storeFile({ storage, log }, request) {
  const { fileName, stream, readFields } = await openUpload(request, { maxBytes: MAX_DOCUMENT_BYTES });
  const hash = createHash('sha256');
  const { key, sizeBytes } = await storage.save(Readable.from(hashing(stream, hash), { objectMode: false }));
  try {
    assertNoDetailsIn(readFields());
    const { ext, mime } = await identify(storage, { key, sizeBytes });
    const name = blankToNull(withoutExtension(fileName)) ?? 'document';
    // The content decides the extension, so that no device opens the file as something else.
    const file = {
      fileKey: key,
      fileName: `${name}.${ext}`,
      contentType: mime,
      sizeBytes,
      fileDigest: hash.digest('hex'),
    };
    return { name, file };
  } catch (error) {
    await storage.remove(key).catch((err) => log.warn({ err, key }, 'upload not cleaned up'));
    throw error;
  }
}

/**
 * Stores the request's file, then records it in a transaction. One that is not recorded is removed.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {string} id The document's.
 * @param {(trx: Db, stored: Awaited<ReturnType<typeof storeFile>>) => Promise<unknown>} record
 */
export async function withStoredFile(portal, request, id, record) {
  const stored = await storeFile(portal, request);
  const key = stored.file.fileKey;
  try {
    await portal.db.transaction().execute((trx) => record(trx, stored));
  } finally {
    await removeUnlessRecorded(portal, id, key).catch((err) => portal.log.warn({ err, key }, 'upload not cleaned up'));
  }
}

/**
 * Records the request's file as a document, once however often it is sent.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {UploadDetails & Destination & { read?: (trx: Db) => Promise<object> }} details `read` gives the
 *   route's reply, if that is not the document.
 * @param {(trx: Db, document: { id: string, heading: Heading }) => Promise<unknown>} onRecorded Runs in the same
 *   transaction, once.
 * @returns {Promise<string>} The document's id.
 */
export async function receiveDocument(portal, request, details, onRecorded) {
  const { id = randomUUID(), buildingId, holdingId, meetingId, lotId, requestId, expiresOn, isDraft = false } = details;
  const { audience = holdingId ? 'owner' : 'building' } = details;
  const heading = details.heading ?? headingOfKind(details.kind ?? 'other', { audience, meetingId });
  const kind = details.kind ?? kindOfHeading(heading);
  assertValid({ heading, audience }, { heading: filingRules.heading });
  const user = visitorOf(portal, request.user);

  await withStoredFile(portal, request, id, async (trx, { name, file }) => {
    const title = blankToNull(details.title) ?? name;
    assertValid({ title }, documentRules);
    const filing = { title, kind, heading, audience, expiresOn, isDraft };
    const to = requestId ?? meetingId ?? lotId ?? buildingId;
    const content = { ...filing, datedOn: details.datedOn, to, bytes: file.fileDigest };
    const read = () => details.read?.(trx) ?? requireDocument(trx, user, id);
    const creation = { id, userId: user.id, content, read };
    if (await isAlreadyCreated(trx, { table: 'documents', creatorColumn: 'publishedBy', ...creation })) return;
    await trx
      .insertInto('documents')
      .values({
        id,
        buildingId,
        holdingId,
        meetingId,
        ...filing,
        ...file,
        datedOn: details.datedOn ?? details.usualDate ?? user.today,
        publishedAt: portal.now(),
        publishedBy: user.id,
      })
      .execute();
    await onRecorded(trx, { id, heading });
  });
  return id;
}
