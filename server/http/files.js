import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as letRequestsIn } from 'node:timers/promises';
import contentDisposition from 'content-disposition';
import { ApiError, invalidFields } from './errors.js';
import { assertStorable } from './input.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

const MAX_FILE_NAME_LENGTH = 200;
const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 64 * 1024 };

const brokenUpload = () => new ApiError(400, 'invalid', 'The upload is not a complete multipart form.');

/**
 * @param {import('@fastify/multipart').MultipartFile['file']} file
 * @param {number} maxBytes
 */
async function* readWithinLimit(file, maxBytes) {
  try {
    for await (const chunk of file) {
      if (file.truncated) break;
      yield chunk;
      // On a fast line, megabytes would otherwise be parsed in one go while other requests wait.
      await letRequestsIn();
    }
  } catch {
    throw brokenUpload();
  }
  if (file.truncated) throw new ApiError(413, 'too_large', `The file is larger than ${maxBytes} bytes.`);
}

/**
 * Opens the multipart field named `file`. Its stream fails with 413 past the limit and with 400 if it is cut short.
 * @param {FastifyRequest} request
 * @param {{ maxBytes: number }} limits
 */
export async function openUpload(request, { maxBytes }) {
  const part = await request.file({ limits: { ...FORM_LIMITS, fileSize: maxBytes } }).catch(() => {
    throw brokenUpload();
  });
  if (part?.fieldname !== 'file') throw invalidFields({ file: 'required' });
  const fileName = (part.filename ?? '').normalize().slice(-MAX_FILE_NAME_LENGTH).toWellFormed();
  assertStorable(fileName);

  return {
    fileName,
    stream: Readable.from(readWithinLimit(part.file, maxBytes), { objectMode: false }),
    /** The form's text fields that came before the file. */
    readFields() {
      const entries = Object.entries(part.fields).flatMap(([name, field]) =>
        field && 'value' in field && field.type === 'field' ? [[name, String(field.value)]] : [],
      );
      assertStorable(entries);
      return /** @type {Record<string, string | undefined>} */ (Object.fromEntries(entries));
    },
  };
}

/**
 * For small files that are worked on in memory.
 * @param {FastifyRequest} request
 * @param {{ maxBytes: number }} limits
 */
export async function readUpload(request, limits) {
  const { fileName, stream, readFields } = await openUpload(request, limits);
  const content = await buffer(stream);
  return { fileName, content, fields: readFields() };
}

/**
 * Sends a file as a download, which a browser will not run as a page.
 * @param {FastifyReply} reply
 * @param {{ body: NodeJS.ReadableStream | Buffer | string, fileName: string, contentType: string, sizeBytes?: number }} file
 */
export function sendFile(reply, { body, fileName, contentType, sizeBytes }) {
  if (sizeBytes !== undefined) reply.header('content-length', sizeBytes);
  const name = fileName.replace(/[/\\]/g, '-').toWellFormed();
  // With an ASCII fallback, any other name is also sent as UTF-8, which every client reads the same way.
  const fallback = name.normalize('NFD').replace(/[^\x20-\x7e]/g, '');
  return reply
    .type(contentType)
    .header('content-disposition', contentDisposition(name, { fallback }))
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(body);
}
