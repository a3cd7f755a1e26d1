import { randomUUID } from 'node:crypto';
import { open, readdir, rename, statfs, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Uploads and backups stop this far from a full disk, so that the embedded database can still record payments. */
export const RESERVED_BYTES = 256 * 1024 * 1024;

/**
 * Waits until a file, or a folder's list of names, is on the disk.
 * @param {string} path
 */
async function flush(path) {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** @param {string} folder */
export async function flushTree(folder) {
  const names = await readdir(folder, { recursive: true });
  await Promise.all(
    Array.from({ length: 16 }, async () => {
      for (let name = names.pop(); name; name = names.pop()) await flush(join(folder, name));
    }),
  );
}

/**
 * Gives finished work its final name, so that a crash or a power cut leaves all of it or none.
 * @param {string} from
 * @param {string} to
 */
export async function publish(from, to) {
  await flush(from);
  await rename(from, to);
  await flush(dirname(to));
}

/**
 * @param {unknown} error
 * @param {...string} codes
 */
export const hasCode = (error, ...codes) =>
  error instanceof Error && 'code' in error && codes.includes(String(error.code));

/** @param {string} folder */
export async function hasRoom(folder) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize >= RESERVED_BYTES;
}

/**
 * Lends a temporary file that has no name, so that not even a crash leaves its content behind.
 * @template T
 * @param {(file: import('node:fs/promises').FileHandle) => Promise<T>} work
 */
export async function withScratchFile(work) {
  const path = join(tmpdir(), `copro-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await work(file);
  } finally {
    await file.close();
  }
}
