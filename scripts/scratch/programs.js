import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

/** @import { ChildProcess } from 'node:child_process' */

export const LOOPBACK = '127.0.0.1';

/**
 * @param {string} name
 * @param {string[]} [otherFolders] searched after the PATH
 */
export const findProgram = (name, otherFolders = []) =>
  [...(process.env.PATH ?? '').split(delimiter), ...otherFolders].map((folder) => join(folder, name)).find(existsSync);

/** @param {ChildProcess} child */
export const hasEnded = (child) => child.exitCode !== null || child.signalCode !== null;

/**
 * @param {ChildProcess} child
 * @param {NodeJS.Signals} signal
 */
export async function endProcess(child, signal) {
  if (hasEnded(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

/**
 * Asks again until the answer is truthy. A rejection counts as "not yet".
 * @template T
 * @param {string} what
 * @param {() => T | Promise<T>} ask
 * @returns {Promise<T>}
 */
export async function waitFor(what, ask, timeoutMs = 90_000) {
  const deadline = Date.now() + timeoutMs;
  let cause;
  while (Date.now() < deadline) {
    try {
      const answer = await ask();
      if (answer) return answer;
    } catch (error) {
      cause = error;
    }
    await delay(100);
  }
  throw new Error(`Gave up waiting for ${what}.`, { cause });
}
