import pLimit from 'p-limit';
import { DOCUMENT_FORMATS } from '#domain/documents.js';
import { ApiError, invalidFields } from '#server/http/errors.js';
import { runInWorker, WorkerLimitError } from '#server/worker.js';

/** @import { Storage } from '#server/gateways/storage.js' */

/** PDF readers look this far for the header. */
const HEAD_BYTES = 1024;
/** As Latin-1 text. Scanners and accounting packages put blanks or a byte order mark before a PDF's. */
const SIGNATURES = { pdf: /^(\xef\xbb\xbf)?[\s\0]*%PDF/, jpg: /^\xff\xd8\xff/, png: /^\x89PNG\r\n/ };
const OFFICE_READER = new URL('officeFormat.js', import.meta.url).href;
const OFFICE_LIMITS = { seconds: 20, heapMb: 64 };

// An office file is held whole, since it may say what it is only at its end.
const inTurn = pLimit(1);

/**
 * @param {AsyncIterable<Buffer>} stream
 * @param {Buffer} target Filled with the stream's first bytes.
 */
async function fill(stream, target) {
  let length = 0;
  for await (const chunk of stream) {
    length += chunk.copy(target, length);
    if (length === target.length) break;
  }
  return target;
}

/**
 * @param {Storage} storage
 * @param {{ key: string, sizeBytes: number }} file
 * @returns {Promise<string | undefined>}
 */
async function findOfficeFormat(storage, { key, sizeBytes }) {
  // Shared, so that the worker needs no copy.
  const content = await fill(await storage.read(key), Buffer.from(new SharedArrayBuffer(sizeBytes)));
  return runInWorker({ module: OFFICE_READER, name: 'officeFormatOf', args: [content] }, OFFICE_LIMITS).catch(
    (error) => {
      if (!(error instanceof WorkerLimitError)) throw error;
      if (error.limit === 'busy') throw new ApiError(429, 'too_fast', 'Too many files are waiting to be read.');
      return undefined;
    },
  );
}

/**
 * Tells a stored document's format by its content, and refuses any that staff may not publish.
 * @param {Storage} storage
 * @param {{ key: string, sizeBytes: number }} file
 */
export async function identify(storage, file) {
  const head = (await fill(await storage.read(file.key), Buffer.alloc(HEAD_BYTES))).toString('latin1');
  const found =
    Object.entries(SIGNATURES).find(([, signature]) => signature.test(head))?.[0] ??
    (await inTurn(findOfficeFormat, storage, file));
  const format = Object.entries(DOCUMENT_FORMATS).find(([extension]) => extension === found);
  if (!format) throw invalidFields({ file: 'unsupported_document' });
  return { ext: format[0], mime: format[1] };
}
