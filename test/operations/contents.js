import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { LOCAL_TABLES } from '#server/backups/format.js';
import { listFileKeys } from '#server/db/catalog.js';
import { dumpTables } from '#test/support/tables.js';

/** Every row, and a digest of every file that a row refers to. */
export async function readContents({ db, storage }) {
  const tables = Object.entries(await dumpTables(db))
    .filter(([name]) => !LOCAL_TABLES.includes(name))
    .map(([name, rows]) => [name, rows.sort()]);
  const files = {};
  for (const key of await listFileKeys(db)) {
    files[key] = createHash('sha256')
      .update(await buffer(await storage.read(key)))
      .digest('hex');
  }
  return { tables: Object.fromEntries(tables), files };
}
