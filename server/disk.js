import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/**
 * Waits until a file, or a folder's list of names, is on the disk.
 * @param {string} path
 */
export async function flush(path) {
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
