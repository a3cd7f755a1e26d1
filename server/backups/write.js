import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import tar from 'tar-stream';
import { isDiskFull, publish, sparingReserve, withScratchFile } from '#server/disk.js';
import { OperatorError } from '#server/operatorError.js';
import { VERSION } from '#server/version.js';
import { dumpDatabase } from './dump.js';
import { ENTRIES, FORMAT, FORMAT_VERSION } from './format.js';
import { checkBackup } from './read.js';
import { recordingRun } from './runs.js';

/** @import { Portal } from '#server/portal.js' */
/** @import { Manifest, Summary } from './format.js' */

/** @typedef {Pick<Portal, 'db' | 'storage' | 'now'>} BackupSource */

export const UNFINISHED = '.unfinished';

/**
 * @param {tar.Pack} archive
 * @param {BackupSource} source
 */
async function fill(archive, { db, storage, now }) {
  /** @type {(name: string, size: number, content: Iterable<Buffer> | AsyncIterable<Buffer>) => Promise<void>} */
  const add = (name, size, content) => pipeline(content, archive.entry({ name, size, mode: 0o600 }));
  /** @type {(name: string, value: Manifest | Summary) => Promise<void>} */
  const addJson = (name, value) => {
    const content = Buffer.from(JSON.stringify(value, null, 2));
    return add(name, content.length, [content]);
  };

  // The rows go to a scratch file first, so that a slow destination never holds the embedded database's one connection.
  const { rows, fileKeys } = await withScratchFile(async (file) => {
    const createdAt = now().toISOString();
    const { migration, isDemo, ...contents } = await dumpDatabase(db, file);
    const manifest = { format: FORMAT, version: FORMAT_VERSION, release: VERSION, migration, isDemo, createdAt };
    await addJson(ENTRIES.manifest, manifest);
    await add(ENTRIES.dump, (await file.stat()).size, file.createReadStream({ start: 0 }));
    return contents;
  });

  const sizes = new Map();
  for await (const { key, sizeBytes } of storage.list()) sizes.set(key, sizeBytes);
  // A file that was lost earlier must not keep everything else from being saved.
  const missingFiles = fileKeys.filter((key) => !sizes.has(key));
  for (const key of fileKeys) {
    if (sizes.has(key)) await add(ENTRIES.files + key, sizes.get(key), await storage.read(key));
  }
  await addJson(ENTRIES.summary, { rows, files: fileKeys.length - missingFiles.length, missingFiles });
  archive.finalize();
}

/**
 * A consistent backup, made as it is read and while the portal goes on working.
 * @param {BackupSource} source
 * @param {(content: AsyncIterable<Buffer>) => Promise<T>} deliver
 * @template T
 */
export const makeBackup = (source, deliver) =>
  recordingRun(source, async () => {
    const archive = tar.pack();
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    // A failure on either side destroys both streams, and so reaches `deliver`.
    const packing = pipeline(archive, gzip).catch(() => {});
    const filling = fill(archive, source).catch((error) => archive.destroy(error));
    try {
      return await deliver(gzip);
    } finally {
      gzip.destroy();
      await Promise.all([packing, filling]);
    }
  });

/**
 * The file gets its name only once it has been read back whole, so it never replaces a good backup with a bad one.
 * @param {AsyncIterable<Buffer>} content
 * @param {string} path
 */
export async function saveBackup(content, path) {
  const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
  try {
    await writeFile(unfinished, sparingReserve(content, dirname(path)), { mode: 0o600 });
    const { summary } = await checkBackup(unfinished);
    await publish(unfinished, path);
    return summary;
  } catch (cause) {
    if (!isDiskFull(cause)) throw cause;
    const folders = `${dirname(path)}, or for its rows in ${tmpdir()}`;
    throw new OperatorError(`There is no room for the backup in ${folders}.`, { cause });
  } finally {
    await rm(unfinished, { force: true });
  }
}

/**
 * @param {BackupSource} source
 * @param {string} path
 */
export const backUpTo = (source, path) => makeBackup(source, (content) => saveBackup(content, path));
