import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { after, describe, test } from 'node:test';
import { readDataSettings } from '#server/settings.js';
import { createTestBucket } from '#test/support/bucket.js';
import { createStorage } from './storage.js';
import { MissingFileError } from './storage/errors.js';

const dataDir = await mkdtemp(join(tmpdir(), 'copro-storage-'));
after(() => rm(dataDir, { recursive: true }));
const bucket = await createTestBucket();
const noS3 = !bucket.env.S3_BUCKET && 'needs S3: npm run test:postgres';

async function listSizes(storage) {
  const sizes = {};
  for await (const { key, sizeBytes } of storage.list()) sizes[key] = sizeBytes;
  return sizes;
}

for (const [place, env, skip] of [
  ['a folder', {}, false],
  ['a bucket', bucket.env, noS3],
]) {
  describe(`files in ${place}`, { skip }, () => {
    const storage = createStorage(readDataSettings({ COPRO_DATA: dataDir, ...env }));

    test('come back as saved, from a buffer or a stream, until removed', async () => {
      for (const size of [0, 1, 9_000_000]) {
        const bytes = randomBytes(size);
        for (const content of [bytes, Readable.from([bytes.subarray(0, 70_000), bytes.subarray(70_000)])]) {
          const { key, sizeBytes } = await storage.save(content);
          assert.equal(sizeBytes, size);
          assert.ok((await buffer(await storage.read(key))).equals(bytes));
          assert.deepEqual(await listSizes(storage), { [key]: size });
          await storage.remove(key);
          await storage.remove(key);
          await assert.rejects(storage.read(key), MissingFileError);
        }
      }
    });

    test('leave nothing behind when the upload breaks off', async () => {
      const cut = new Error('cut');
      async function* breakOff() {
        yield randomBytes(100_000);
        throw cut;
      }
      await assert.rejects(storage.save(Readable.from(breakOff())), (error) => error === cut);
      assert.deepEqual(await listSizes(storage), {});
      assert.deepEqual(await readdir(join(dataDir, 'files')), []);
    });

    test('can be named only by their key', async () => {
      await assert.rejects(storage.read('../database/PG_VERSION'), /not a storage key/);
      await assert.rejects(storage.remove(`${randomUUID()}/..`), /not a storage key/);
    });

    test('pass the check', () => storage.check());
  });
}

test('a wrong S3 secret fails the check, which says what to look at', { skip: noS3 }, async () => {
  const storage = createStorage(readDataSettings({ ...bucket.env, S3_SECRET_ACCESS_KEY: 'wrong' }));
  await assert.rejects(storage.check(), /Check the S3_\* settings/);
});
