import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

/**
 * Where the nightly backups are copied. The S3 client is large, so it is loaded only when it is used.
 * @param {import('#server/settings.js').S3Settings} settings
 */
export async function openBackupBucket(settings) {
  const { createBucketStore } = await import('#server/gateways/storage/bucket.js');
  const { put, putFile, remove, list } = createBucketStore(settings);

  async function listNames() {
    const names = [];
    for await (const { key } of list()) names.push(key);
    return names;
  }

  async function check() {
    const name = `trial-${randomUUID()}`;
    try {
      await put(name, Readable.from([Buffer.from('check')]));
      await listNames();
      await remove(name);
    } catch (cause) {
      const { message, code } = /** @type {NodeJS.ErrnoException} */ (cause);
      throw new Error(`A trial file could not be stored (${message || code}). Check the BACKUP_S3_* settings.`, {
        cause,
      });
    }
  }
  return { putFile, remove, listNames, check };
}
