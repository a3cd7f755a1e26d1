import { AsyncResource } from 'node:async_hooks';
import { basename, dirname, resolve } from 'node:path';
import { after, before, describe, mock } from 'node:test';
import { pathToFileURL } from 'node:url';

/** Long enough for the last results to be reported. */
const REPORT_MS = 3000;

/** @param {NodeJS.ProcessEnv} saved */
function restoreEnvironment(saved) {
  for (const name of Object.keys(process.env)) if (!(name in saved)) delete process.env[name];
  Object.assign(process.env, saved);
}

/** @param {string} file */
async function load(file) {
  process.argv[1] = resolve(file);
  await import(pathToFileURL(file).href);
}

/**
 * Makes each test file a suite of this process. A file is loaded only when the one before it has ended, and its
 * top-level hooks apply to its own tests alone.
 * @param {string[]} files
 */
export function runBatch(files) {
  const environment = { ...process.env };
  let hasLoadFailed = false;
  /** @param {unknown} error */
  function noteFailure(error) {
    hasLoadFailed = true;
    throw error;
  }
  for (const file of files) {
    describe(dirname(file), () => {
      const turn = new Promise((begin) => before(() => begin(undefined)));
      after(() => {
        mock.reset();
        restoreEnvironment(environment);
        // The `after` hooks of a file that failed to load never run, so its servers would keep this process alive.
        if (hasLoadFailed && file === files.at(-1)) setTimeout(() => process.exit(1), REPORT_MS).unref();
      });
      // Node finds a test's suite from the asynchronous context in which it is declared.
      describe(basename(file), () => turn.then(AsyncResource.bind(() => load(file).catch(noteFailure))));
    });
  }
}
