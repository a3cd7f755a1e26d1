// `npm test`: every check that needs no service and no browser.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { installIfMissing, ROOT } from './bootstrap.js';

/** The two suites together ask for more cores than there are: tests also wait, and one suite ends before the other. */
const WORKERS = Math.ceil(availableParallelism() * 0.75);

/** @type {Record<string, string[]>[]} The lanes run side by side. Each lists its steps, with their npm scripts. */
const LANES = [
  { 'App tests and the twelve checks, under the ios and android presets': ['test:phones', `--maxWorkers=${WORKERS}`] },
  { 'Domain, server, access and operations tests': ['test:server', `--test-concurrency=${WORKERS}`] },
  { Types: ['types'], 'Lint and formatting': ['lint'] },
];

/** @type {string[]} */
const failed = [];

/**
 * Prints a step's output in one piece, when it ends.
 * @param {string} title
 * @param {string[]} command
 */
async function runStep(title, [script, ...args]) {
  console.log(`▸ Started: ${title}`);
  const startedAt = Date.now();
  const step = spawn('npm', ['run', '--silent', script, '--', ...args], { cwd: ROOT });
  /** @type {Buffer[]} */
  const output = [];
  for (const stream of [step.stdout, step.stderr]) stream.on('data', (chunk) => output.push(chunk));
  const [status] = await once(step, 'close');
  if (status !== 0) failed.push(title);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`${Buffer.concat(output)}▸ ${status === 0 ? 'Passed' : 'FAILED'} in ${seconds} s: ${title}`);
}

installIfMissing();
await Promise.all(
  LANES.map(async (lane) => {
    for (const [title, command] of Object.entries(lane)) await runStep(title, command);
  }),
);
console.log(failed.length > 0 ? `\nFailed: ${failed.join('; ')}.` : '\nAll passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
