import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { createServer, get } from 'node:http';
import { connect } from 'node:net';
import { join, resolve } from 'node:path';
import { hasCode } from '#server/disk.js';
import { OperatorError } from '#server/operatorError.js';

/** @import { IncomingMessage, RequestListener } from 'node:http' */

/** A socket's whole address must fit in about 100 bytes. */
const LONGEST_FOLDER_BYTES = 80;

export class FolderInUseError extends OperatorError {}

/** @param {string} dataDir */
const lockFolderOf = (dataDir) => resolve(dataDir, 'lock');

/**
 * @template T
 * @param {string} folder
 * @param {(shortPath: string) => Promise<T>} work
 */
async function withShortPath(folder, work) {
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER_BYTES) return work(folder);
  const scratch = await mkdtemp('/tmp/copro-');
  try {
    await symlink(folder, join(scratch, 'lock'));
    return await work(join(scratch, 'lock'));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** @param {string} path */
async function isListening(path) {
  const socket = connect(path);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    return !hasCode(error, 'ECONNREFUSED', 'ENOENT');
  } finally {
    socket.destroy();
  }
}

/**
 * Finds the socket of another living process, and clears away those of dead ones.
 * @param {string} folder
 * @param {string} [ownName]
 */
async function findHolder(folder, ownName) {
  for (const name of await readdir(folder)) {
    if (name === ownName) continue;
    if (await isListening(join(folder, name))) return join(folder, name);
    await rm(join(folder, name), { force: true });
  }
  return undefined;
}

/**
 * Keeps other processes out of a data folder. The lock is a listening socket, which the system closes however the
 * process ends. Each contender listens first and looks for others second, so two can never both win.
 * @param {string} dataDir
 */
export async function lockFolder(dataDir) {
  const folder = lockFolderOf(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = `${randomBytes(6).toString('hex')}.sock`;

  /** @type {Map<string | undefined, RequestListener>} */
  const answers = new Map();
  /** @type {RequestListener} */
  const refuse = (_request, response) => void response.writeHead(503).end();
  const server = createServer((request, response) => (answers.get(request.url) ?? refuse)(request, response)).unref();

  async function release() {
    server.close();
    server.closeAllConnections();
    await rm(join(folder, name), { force: true });
  }

  const holder = await withShortPath(folder, async (path) => {
    await once(server.listen(join(path, name)), 'listening');
    return findHolder(path, name);
  });
  if (holder) {
    await release();
    throw new FolderInUseError(
      `Another copro process is using the data folder ${resolve(dataDir)}. ` +
        'Stop it first, or set COPRO_DATA to another folder. Several processes need PostgreSQL (DATABASE_URL).',
    );
  }
  return {
    release,
    /**
     * Lets commands that find the folder locked ask this process to work for them.
     * @param {string} path
     * @param {RequestListener} listener
     */
    answerWith: (path, listener) => void answers.set(path, listener),
  };
}

/**
 * Sends a request to the process that holds a data folder. Only the folder's owner can reach the socket.
 * @param {string} dataDir
 * @param {string} path
 * @returns {Promise<IncomingMessage>}
 */
export const askHolder = (dataDir, path) =>
  withShortPath(lockFolderOf(dataDir), async (folder) => {
    const socketPath = await findHolder(folder);
    if (!socketPath) throw new OperatorError('The server has just stopped. Run the command again.');
    const [response] = await once(get({ socketPath, path, agent: false }), 'response');
    return response;
  });
