import { randomUUID } from 'node:crypto';
import { open, readdir, rename, statfs, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Uploads and backups stop this far from a full disk, so that the embedded database can still record payments. */
export const RESERVED_BYTES = 256 * 1024 * 1024;
const CLAIM_BYTES = 1024 * 1024;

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

/** @param {unknown} error */
export const isDiskFull = (error) => hasCode(error, 'ENOSPC', 'EDQUOT', 'EFBIG');

/**
 * @param {string} folder
 * @param {number} [bytes] about to be written there
 */
export async function hasRoom(folder, bytes = 0) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize - bytes >= RESERVED_BYTES;
}

/** What this process's writes under way may still add to the disk before they next look at it. */
let claimedBytes = 0;

/**
 * Passes on content that is being written in a folder, and fails as a full disk does when only the reserve is left.
 * @param {AsyncIterable<Uint8Array>} chunks
 * @param {string} folder
 */
export async function* sparingReserve(chunks, folder) {
  let claim = 0;
  let left = 0;
  try {
    for await (const chunk of chunks) {
      if (chunk.length > left) {
        left = Math.max(chunk.length, CLAIM_BYTES);
        claimedBytes += left - claim;
        claim = left;
        if (!(await hasRoom(folder, claimedBytes))) {
          throw Object.assign(new Error(`Only the reserve is left on the disk of ${folder}.`), { code: 'ENOSPC' });
        }
      }
      left -= chunk.length;
      yield chunk;
    }
  } finally {
    claimedBytes -= claim;
  }
}

/**
 * Lends a temporary file that has no name, so that not even a crash leaves its content behind.
 * @template T
 * @param {(file: import('node:fs/promises').FileHandle) => Promise<T>} work
 * @param {string} [folder]
 */
export async function withScratchFile(work, folder = tmpdir()) {
  const path = join(folder, `copro-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

/**
 * `readFile` would start where the last write ended.
 * @param {import('node:fs/promises').FileHandle} file
 */
export async function readWhole(file) {
  const { size } = await file.stat();
  return (await file.read(Buffer.alloc(size), { position: 0 })).buffer;
}
