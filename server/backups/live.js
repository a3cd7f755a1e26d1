import { pipeline } from 'node:stream/promises';
import { askHolder } from '#server/db/embedded/folderLock.js';
import { hasCode } from '#server/disk.js';
import { OperatorError } from '#server/operatorError.js';
import { makeBackup, saveBackup } from './write.js';

/** @import { Portal } from '#server/portal.js' */

const BACKUP_REQUEST = '/backup';

/**
 * Only one process can open an embedded database, so the server makes the backups that the command line asks for.
 * @param {Portal} portal
 */
export function offerBackups(portal) {
  portal.database.answerCommands(BACKUP_REQUEST, (_request, response) => {
    makeBackup(portal, (content) => pipeline(content, response)).catch((err) => {
      portal.log.error({ err }, 'backup failed');
      response.destroy();
    });
  });
}

/**
 * @param {string} dataDir
 * @param {string} path
 */
export async function backUpThroughServer(dataDir, path) {
  try {
    const response = await askHolder(dataDir, BACKUP_REQUEST);
    if (response.statusCode === 200) return await saveBackup(response, path);
    response.destroy();
    throw new OperatorError('The data folder is held by a server that is starting or by another command. Try again.');
  } catch (cause) {
    if (!hasCode(cause, 'ECONNRESET', 'EPIPE')) throw cause;
    throw new OperatorError('The server stopped or failed during the backup; its log says why.', { cause });
  }
}
