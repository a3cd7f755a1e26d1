import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { DOCUMENT_FORMATS, documentRules, MAX_DOCUMENT_BYTES } from '#domain/documents.js';
import { NewDocument } from '#domain/schemas/documents.js';
import { blankToNull } from '#domain/text.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { ApiError, assertValid } from '#server/http/errors.js';
import { openUpload } from '#server/http/files.js';
import { identify } from './formats/identify.js';
import { requireDocument } from './queries.js';

/** @import { FastifyRequest } from 'fastify' */
/** @import { DocumentKind, UploadDetails } from '#domain/schemas/documents.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Portal } from '#server/portal.js' */

/**
 * @typedef {{ buildingId: string, holdingId?: string, meetingId?: string, lotId?: string, requestId?: string }} Destination
 * @typedef {{ id: string, title: string, kind: DocumentKind }} StoredDocument
 */

/** The accepted extensions, which a file's name need not repeat. */
const KNOWN_EXTENSION = new RegExp(`\\.(${Object.keys(DOCUMENT_FORMATS).join('|')}|jpeg)$`, 'i');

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
 * Streams the request's file to storage and records it as a document. A refused or repeated upload leaves no file.
 * @param {Portal} portal
 * @param {FastifyRequest} request
 * @param {UploadDetails & Destination & { read?: (trx: Db) => Promise<object> }} details `read` gives the
 *   route's reply, if that is not the document.
 * @param {(trx: Db, document: StoredDocument) => Promise<unknown>} onRecorded Runs in the same transaction, once.
 * @returns {Promise<string>} The document's id.
 */
export async function receiveDocument(portal, request, details, onRecorded) {
  const { id = randomUUID(), kind = 'other', buildingId, holdingId, meetingId, lotId, requestId } = details;
  const userId = request.user.id;
  const { fileName, stream, readFields } = await openUpload(request, { maxBytes: MAX_DOCUMENT_BYTES });
  const hash = createHash('sha256');
  const { key, sizeBytes } = await portal.storage.save(Readable.from(hashing(stream, hash), { objectMode: false }));
  try {
    assertNoDetailsIn(readFields());
    const { ext, mime } = await identify(portal.storage, { key, sizeBytes });
    const name = blankToNull(fileName.replace(KNOWN_EXTENSION, '')) ?? 'document';
    const title = blankToNull(details.title) ?? name;
    assertValid({ title }, documentRules);
    // The content decides the extension, so that no device opens the file as something else.
    const file = { fileKey: key, fileName: `${name}.${ext}`, contentType: mime, sizeBytes };
    const content = { title, kind, to: requestId ?? meetingId ?? lotId ?? buildingId, bytes: hash.digest('hex') };

    await portal.db.transaction().execute(async (trx) => {
      const read = () => details.read?.(trx) ?? requireDocument(trx, request.user, id);
      const creation = { id, userId, content, read };
      if (await isAlreadyCreated(trx, { table: 'documents', creatorColumn: 'publishedBy', ...creation })) return;
      await trx
        .insertInto('documents')
        .values({
          id,
          buildingId,
          holdingId,
          meetingId,
          title,
          kind,
          ...file,
          publishedAt: portal.now(),
          publishedBy: userId,
        })
        .execute();
      await onRecorded(trx, { id, title, kind });
    });
    return id;
  } finally {
    await removeUnlessRecorded(portal, id, key).catch((err) => portal.log.warn({ err, key }, 'upload not cleaned up'));
  }
}
