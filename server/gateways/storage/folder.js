import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hasCode, isDiskFull, publish, sparingReserve, withScratchFile } from '#server/disk.js';
import { MissingFileError, StorageFullError } from './errors.js';

const ABANDONED_AFTER_MS = 86_400_000;
const UNFINISHED = '.unfinished';

/**
 * @param {string} folder
 * @returns {import('#server/gateways/storage.js').Store}
 */
export function createFolderStore(folder) {
  const prepare = () => mkdir(folder, { recursive: true, mode: 0o700 });

  return {
    async put(key, content) {
      const unfinished = join(folder, key + UNFINISHED);
      try {
        await prepare();
        await writeFile(unfinished, sparingReserve(content, folder), { mode: 0o600 });
        const { size } = await stat(unfinished);
        await publish(unfinished, join(folder, key));
        return size;
      } catch (error) {
        await rm(unfinished, { force: true });
        throw isDiskFull(error) ? new StorageFullError(error) : error;
      }
    },

    async hold(content, work) {
      await prepare();
      return withScratchFile(async (file) => {
        await writeFile(file, sparingReserve(content, folder));
        return work(file);
      }, folder);
    },

    async get(key) {
      try {
        return (await open(join(folder, key))).createReadStream();
      } catch (error) {
        throw hasCode(error, 'ENOENT') ? new MissingFileError(key) : error;
      }
    },

    remove: (key) => rm(join(folder, key), { force: true }),

    /** Also clears away what a crash left half-written. */
    async *list() {
      await prepare();
      for (const key of await readdir(folder)) {
        const file = await stat(join(folder, key)).catch(() => undefined);
        if (!file) continue;
        if (!key.endsWith(UNFINISHED)) yield { key, sizeBytes: file.size, savedAt: file.mtime };
        else if (Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) await rm(join(folder, key), { force: true });
      }
    },
  };
}
