// Runs the acceptance checks and the browser's own tests in Chromium.
// Arguments are test files or folders, flags of `node --test` written as --flag=value, and --no-build.
import { availableParallelism } from 'node:os';
import { runInBatches } from '#scripts/batches.js';
import { findTests, isLong } from '#scripts/suites.js';
import { holdsCore } from '#test/harness/selection.js';
import { prepareBrowserRun } from '#test/harness/webBuild.js';

const args = process.argv.slice(2);
const flags = args.filter((arg) => arg.startsWith('-') && arg !== '--no-build');
const paths = args.filter((arg) => !arg.startsWith('-'));
const found = findTests(paths.length > 0 ? paths : ['test/acceptance', 'test/browser']);
const files = process.env.CHECKS === 'core' ? found.filter(holdsCore) : found;

prepareBrowserRun({ build: !args.includes('--no-build') });
process.exitCode = runInBatches(files, {
  flags,
  // A check keeps two cores busy: the browser's, and the server's.
  concurrency: Math.ceil(availableParallelism() / 2),
  isLong,
  // It closes the browser when the process has no test left.
  shared: new URL(import.meta.resolve('#test/harness/check.js')),
});
