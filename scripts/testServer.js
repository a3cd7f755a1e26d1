// Runs the tests written for Node. Arguments are files or folders, --races for those of `findRaceTests`, and flags of
// `node --test` written as --flag=value.
import { availableParallelism } from 'node:os';
import { runInBatches } from './batches.js';
import { findRaceTests, findTests, isLong, SERVER_FOLDERS } from './suites.js';

const args = process.argv.slice(2);
const flags = args.filter((arg) => arg.startsWith('-') && arg !== '--races');
const paths = args.filter((arg) => !arg.startsWith('-'));
if (args.includes('--races')) paths.push(...findRaceTests());
const files = findTests(paths.length > 0 ? paths : SERVER_FOLDERS);

process.exitCode = runInBatches(files, {
  flags: ['--test-timeout=1200000', ...flags],
  concurrency: availableParallelism(),
  isLong,
});
