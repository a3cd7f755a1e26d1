import { lchownSync, lstatSync, readdirSync, statSync } from 'node:fs';
import { constants } from 'node:os';
import { join } from 'node:path';

/** What copro makes in the data folder. Anything else there is left alone. */
const OWN_ENTRIES = ['database', 'database.unfinished', 'files', 'backups', 'lock'];
const INTERRUPTIONS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);
const IF_PRESENT = { throwIfNoEntry: false };

/**
 * Gives away what is root's. No link, soft or hard, is let lead out of the folder.
 * @param {string} path
 * @param {{ uid: number, gid: number }} owner
 */
function handOver(path, owner) {
  const entry = lstatSync(path, IF_PRESENT);
  if (entry?.isDirectory()) for (const name of readdirSync(path)) handOver(join(path, name), owner);
  if (entry?.uid === 0 && (entry.isDirectory() || entry.nlink === 1)) lchownSync(path, owner.uid, owner.gid);
}

/**
 * A command run as root makes files that the server's user cannot open. They get the data's owner when it ends.
 * It cannot simply become that user, who may have no right to the archive.
 * @param {string} dataDir
 * @param {{ handlesSignals?: boolean }} [options] For a command that exits by itself when interrupted.
 */
export function leaveDataToItsOwner(dataDir, { handlesSignals = false } = {}) {
  if (process.getuid?.() !== 0) return;
  const paths = OWN_ENTRIES.map((name) => join(dataDir, name));
  const owner = [dataDir, ...paths].map((path) => statSync(path, IF_PRESENT)).find((entry) => entry?.uid);
  if (!owner) return;
  process.on('exit', () => paths.forEach((path) => handOver(path, owner)));
  if (handlesSignals) return;
  for (const signal of INTERRUPTIONS) process.on(signal, () => process.exit(128 + constants.signals[signal]));
}
