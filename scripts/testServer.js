// Runs the tests written for Node. Arguments are files or folders, --races for those of `findRaceTests`, and flags of
// `node --test` written as --flag=value.
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { findRaceTests, findTests, SYSTEM_FOLDERS, UNIT_FOLDERS } from './suites.js';

const args = process.argv.slice(2);
const flags = args.filter((arg) => arg.startsWith('-') && arg !== '--races');
const paths = args.filter((arg) => !arg.startsWith('-'));
if (args.includes('--races')) paths.push(...findRaceTests());
const files = findTests(paths.length > 0 ? paths : [...UNIT_FOLDERS, ...SYSTEM_FOLDERS]);

const defaults = ['--test-reporter=spec', `--test-concurrency=${availableParallelism()}`, '--test-timeout=600000'];
const { status } = spawnSync(process.execPath, ['--test', ...defaults, ...flags, ...files], { stdio: 'inherit' });
process.exitCode = status ?? 1;
