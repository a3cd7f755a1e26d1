// Which test files make each suite. It runs before anything is installed, so it may import only Node's own modules.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const SERVER_FOLDERS = [
  'bench',
  'demo',
  'domain',
  'scripts',
  'server',
  'test/access',
  'test/docs',
  'test/operations',
];

/** These try every route or view, or start whole servers and commands. */
const LONG = /^(demo.launch|test.operations|test.access.access|test.browser.accessibility)\b/;
/** @param {string} file */
export const isLong = (file) => LONG.test(file);

/** The embedded database has one connection, which hides races. */
const RACE_FOLDERS = ['server/db', 'server/features/bank', 'server/features/money', 'server/features/owners'];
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

/** The tests that the embedded database cannot settle: those of money, bank and owners, and any that speaks of a race. */
export function findRaceTests() {
  const byFolder = findTests([...RACE_FOLDERS.filter(existsSync), 'test/operations/backups.test.js']);
  const byWord = findTests(SERVER_FOLDERS).filter((file) => RACE_OR_SERVICE.test(readFileSync(file, 'utf8')));
  return [...new Set([...byFolder, ...byWord])].filter((file) => !file.startsWith(EMBEDDED_ONLY));
}
