import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { databaseFolderOf } from '#server/db/database.js';

const { dependencies } = createRequire(import.meta.url)('../../package.json');
const CACHE = fileURLToPath(new URL('../../.cache/', import.meta.url));
const TEMPLATE = `${CACHE}empty-database-${dependencies['@electric-sql/pglite']}`;

async function makeTemplate() {
  const { PGlite } = await import('@electric-sql/pglite');
  await mkdir(CACHE, { recursive: true });
  const scratch = await mkdtemp(`${TEMPLATE}-`);
  await (await PGlite.create(scratch)).close();
  // Another test file may have got there first.
  await rename(scratch, TEMPLATE).catch(() => rm(scratch, { recursive: true }));
}

/** Puts an initialised, unmigrated database in a data folder: copying one is much quicker than making one. */
export async function copyEmptyDatabase(dataDir) {
  if (!existsSync(TEMPLATE)) await makeTemplate();
  await cp(TEMPLATE, databaseFolderOf(dataDir), { recursive: true });
}
