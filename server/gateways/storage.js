import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createFolderStore } from './storage/folder.js';

/** @import { FileHandle } from 'node:fs/promises' */
/** @import { Settings } from '#server/settings.js' */

/**
 * @typedef {{ key: string, sizeBytes: number, savedAt: Date }} StoredFile
 * @typedef {AsyncIterable<Uint8Array> | Uint8Array} Content
 *
 * @typedef {object} Store
 * @property {(key: string, content: AsyncIterable<Uint8Array>) => Promise<number>} put Whole or not at all, and durable.
 * @property {<T>(content: AsyncIterable<Uint8Array>, work: (file: FileHandle) => Promise<T>) => Promise<T>} hold Keeps
 *   content on disk while it is worked on, in a file with no name.
 * @property {(key: string) => Promise<Readable>} get Rejects with MissingFileError.
 * @property {(key: string) => Promise<void>} remove
 * @property {() => AsyncIterable<StoredFile>} list
 *
 * @typedef {ReturnType<typeof createStorage>} Storage
 */

const KEY = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** @param {string} name */
export const isStorageKey = (name) => KEY.test(name);

/** @param {string} dataDir */
export const filesFolderOf = (dataDir) => resolve(dataDir, 'files');

/** @param {string} key */
function checked(key) {
  if (!isStorageKey(key)) throw new Error('That is not a storage key.');
  return key;
}

/**
 * Files that never change, under random keys, in the data folder or in an S3 bucket.
 * @param {Pick<Settings, 'dataDir' | 's3'>} settings
 */
export function createStorage({ dataDir, s3 }) {
  /** @type {Promise<Store>} The S3 client is large, so it is loaded only when it is used. */
  const store = s3
    ? import('./storage/bucket.js').then(({ createBucketStore }) => createBucketStore(s3))
    : Promise.resolve(createFolderStore(filesFolderOf(dataDir)));

  /**
   * @param {Content} content
   * @param {string} [key] given only by a restore
   */
  async function save(content, key = randomUUID()) {
    const chunks = content instanceof Uint8Array ? Readable.from([content]) : content;
    return { key, sizeBytes: await (await store).put(checked(key), chunks) };
  }

  const read = async (/** @type {string} */ key) => (await store).get(checked(key));
  const remove = async (/** @type {string} */ key) => (await store).remove(checked(key));

  return {
    save,
    read,
    /** @type {Store['hold']} */
    hold: async (content, work) => (await store).hold(content, work),
    /** Removing a file that is already gone succeeds. */
    remove,

    async *list() {
      for await (const file of (await store).list()) if (isStorageKey(file.key)) yield file;
    },

    async check() {
      try {
        const { key } = await save(Buffer.from('check'));
        await text(await read(key));
        await remove(key);
      } catch (cause) {
        const { message, code } = /** @type {NodeJS.ErrnoException} */ (cause);
        const advice = s3
          ? 'the S3_* settings and the key’s rights on the bucket'
          : 'COPRO_DATA’s rights and free space';
        throw new Error(`A trial file could not be stored (${message || code}). Check ${advice}.`, { cause });
      }
    },
  };
}
