// Only one process can open an embedded database, so the server answers for `copro doctor`.
import { json } from 'node:stream/consumers';
import { askHolder } from './folderLock.js';

/**
 * @param {import('#server/db/database.js').Database} database
 * @param {string} path
 * @param {() => Promise<unknown>} find
 */
export function answerQuestion(database, path, find) {
  database.answerCommands(path, (_request, response) => {
    find().then(
      (answer) => response.end(JSON.stringify(answer)),
      () => response.writeHead(503).end(),
    );
  });
}

/** @param {string} dataDir @param {string} path */
export async function askServer(dataDir, path) {
  const response = await askHolder(dataDir, path);
  if (response.statusCode === 200) return json(response);
  response.destroy();
  throw new Error('The process that holds the data folder is starting, failing or another command. Try again.');
}
