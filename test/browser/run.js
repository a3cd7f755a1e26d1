// Runs the acceptance checks and the browser's own tests in Chromium.
// Arguments are test files, flags of `node --test` written as --flag=value, and --no-build.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { prepareBrowserRun } from '#test/harness/webBuild.js';

const args = process.argv.slice(2);
const flags = args.filter((arg) => arg.startsWith('-') && arg !== '--no-build');
const chosenFiles = args.filter((arg) => !arg.startsWith('-'));
const allFiles = ['../acceptance/', './']
  .map((folder) => fileURLToPath(new URL(folder, import.meta.url)))
  .flatMap((folder) => readdirSync(folder).map((file) => folder + file))
  .filter((file) => file.endsWith('.test.js'));

prepareBrowserRun({ build: !args.includes('--no-build') });
const command = ['--test', '--test-reporter=spec', '--test-concurrency=2', ...flags];
const files = chosenFiles.length > 0 ? chosenFiles : allFiles;
process.exitCode = spawnSync(process.execPath, [...command, ...files], { stdio: 'inherit' }).status ?? 1;
