// Runs test files several to a process. Loading the server and warming PGlite up costs about 4 s a process, which is
// more than most files' tests take.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A file's portal stays in memory until its process ends. */
const MOST_FILES_A_PROCESS = 10;
const BATCH_RUNNER = new URL('./runBatch.js', import.meta.url);

/**
 * Deals files out in turn, so that one folder's slow files are spread.
 * @param {string[]} files
 * @param {number} concurrency
 */
function deal(files, concurrency) {
  const count = Math.min(files.length, concurrency * Math.ceil(files.length / concurrency / MOST_FILES_A_PROCESS));
  return Array.from({ length: count }, (_, batch) => files.filter((_file, index) => index % count === batch));
}

/**
 * Gives the exit status of `node --test`. The files that `isLong` picks start first, each in a process of its own.
 * `shared` is a module whose top-level hooks apply to a whole process.
 * @param {string[]} files
 * @param {{ flags: string[], concurrency: number, isLong: (file: string) => boolean, shared?: URL }} options
 */
export function runInBatches(files, { flags, concurrency: usualConcurrency, isLong, shared }) {
  const asked = flags.findLast((flag) => flag.startsWith('--test-concurrency='))?.split('=')[1];
  const concurrency = Number(asked ?? usualConcurrency);
  const short = files.filter((file) => !isLong(file));
  const batches = [...files.filter(isLong).map((file) => [file]), ...deal(short, concurrency)];

  const folder = mkdtempSync(join(tmpdir(), 'copro-batches-'));
  try {
    const entries = batches.map((batch, index) => {
      // Node starts files in the order of their names.
      const entry = join(folder, `${String(index).padStart(3, '0')}.mjs`);
      const lines = [
        shared ? `import "${shared}";` : '',
        `import { runBatch } from "${BATCH_RUNNER}";`,
        `runBatch(${JSON.stringify(batch)});`,
      ];
      writeFileSync(entry, lines.join('\n'));
      return entry;
    });
    const command = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...flags];
    const targets = files.length === 1 ? files : entries;
    return spawnSync(process.execPath, [...command, ...targets], { stdio: 'inherit' }).status ?? 1;
  } finally {
    rmSync(folder, { recursive: true });
  }
}
