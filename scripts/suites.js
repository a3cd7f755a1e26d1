// Which test files make each suite. It runs before anything is installed, so it may import only Node's own modules.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** These start whole servers and commands, so a few files take long. */
export const SYSTEM_FOLDERS = ['demo', 'test/access', 'test/operations'];
export const UNIT_FOLDERS = ['bench', 'domain', 'scripts', 'server'];

/** The embedded database has one connection, which hides races. */
const RACE_FOLDERS = ['server/db', 'server/features/money', 'server/features/owners', 'server/features/sales'];
const RACE_OR_SERVICE = /\b(races?|at the same (moment|time)|several processes|PostgreSQL|S3|\w*DATABASE_URL)\b/;
const EMBEDDED_ONLY = join('server/db/embedded');

/** @param {string[]} paths files, or folders to search */
export const findTests = (paths) =>
  paths.flatMap((path) =>
    statSync(path).isFile()
      ? [path]
      : readdirSync(path, { recursive: true, encoding: 'utf8' })
          .filter((name) => name.endsWith('.test.js'))
          .map((name) => join(path, name)),
  );

/** The tests that the embedded database cannot settle: those of money and owners, and any that speaks of a race. */
export function findRaceTests() {
  const byFolder = findTests([...RACE_FOLDERS.filter(existsSync), 'test/operations/backups.test.js']);
  const byWord = findTests([...UNIT_FOLDERS, ...SYSTEM_FOLDERS]).filter((file) =>
    RACE_OR_SERVICE.test(readFileSync(file, 'utf8')),
  );
  return [...new Set([...byFolder, ...byWord])].filter((file) => !file.startsWith(EMBEDDED_ONLY));
}
