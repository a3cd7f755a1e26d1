// Runs the tests written for Node. Arguments are files or folders, and flags of `node --test` written as --flag=value.
import { spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const FOLDERS = ['bench', 'demo', 'domain', 'scripts', 'server', 'test/access', 'test/operations'];

/** @param {string} path */
const findTests = (path) =>
  statSync(path).isFile()
    ? [path]
    : readdirSync(path, { recursive: true, encoding: 'utf8' })
        .filter((name) => name.endsWith('.test.js'))
        .map((name) => join(path, name));

const args = process.argv.slice(2);
const flags = args.filter((arg) => arg.startsWith('-'));
const paths = args.filter((arg) => !arg.startsWith('-'));
const files = (paths.length > 0 ? paths : FOLDERS).flatMap(findTests);

const defaults = ['--test-reporter=spec', `--test-concurrency=${availableParallelism()}`, '--test-timeout=600000'];
const { status } = spawnSync(process.execPath, ['--test', ...defaults, ...flags, ...files], { stdio: 'inherit' });
process.exitCode = status ?? 1;
