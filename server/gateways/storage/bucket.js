import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import noop from 'lodash/noop.js';
import { isDiskFull, withScratchFile } from '#server/disk.js';
import { MissingFileError, StorageFullError } from './errors.js';

/** @import { S3Settings } from '#server/settings.js' */

const TIME_OUTS = { connectionTimeout: 5000, socketTimeout: 30_000 };
const INSUFFICIENT_STORAGE = 507;

/** @param {unknown} error */
function isFull(error) {
  const { $metadata, name } = Object(error);
  return isDiskFull(error) || $metadata?.httpStatusCode === INSUFFICIENT_STORAGE || name === 'QuotaExceeded';
}

/**
 * @param {S3Settings} settings
 * @returns {import('#server/gateways/storage.js').Store & { putFile: (key: string, path: string) => Promise<unknown> }}
 */
export function createBucketStore({ endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey }) {
  const client = new S3Client({
    region,
    credentials: { accessKeyId, secretAccessKey },
    ...(endpoint ? { endpoint, forcePathStyle: true } : {}),
    defaultsMode: 'standard',
    // Many S3-compatible services refuse the trailing checksums that the client sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: TIME_OUTS,
    // Its errors reach the caller; by default it would also print plain text among the log's JSON.
    logger: { debug: noop, info: noop, warn: noop, error: noop },
  });

  /** @type {import('#server/gateways/storage.js').Store['hold']} */
  const hold = (content, work) =>
    withScratchFile(async (file) => {
      await writeFile(file, content);
      return work(file);
    });

  return {
    hold,

    /** S3 wants the length first, so an upload waits on disk rather than in memory. */
    put: (Key, content) =>
      hold(content, async (file) => {
        const { size } = await file.stat();
        await client.send(
          new PutObjectCommand({ Bucket, Key, Body: file.createReadStream({ start: 0 }), ContentLength: size }),
        );
        return size;
      }).catch((error) => {
        throw isFull(error) ? new StorageFullError(error) : error;
      }),

    /** In parts, since one request carries 5 GB at most. The object appears only once it is whole. */
    putFile: (Key, path) =>
      new Upload({ client, queueSize: 2, params: { Bucket, Key, Body: createReadStream(path) } }).done(),

    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return /** @type {import('node:stream').Readable} */ (Body);
      } catch (error) {
        throw error instanceof NoSuchKey ? new MissingFileError(Key) : error;
      }
    },

    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },

    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        for (const { Key = '', Size = 0, LastModified = new Date() } of Contents) {
          yield { key: Key, sizeBytes: Size, savedAt: LastModified };
        }
      }
    },
  };
}
