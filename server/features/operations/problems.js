import { json } from 'node:stream/consumers';
import { askHolder } from '#server/db/embedded/folderLock.js';
import { isSchedulerSilent } from '#server/db/jobQueue.js';
import { hasRoom } from '#server/disk.js';

/** @import { ServerProblem } from '#domain/schemas/operations.js' */
/** @import { Portal } from '#server/portal.js' */

const PROBLEMS_REQUEST = '/problems';

/**
 * What is wrong with a server that still answers.
 * @param {Pick<Portal, 'db' | 'settings'>} portal
 * @returns {Promise<ServerProblem[]>}
 */
export async function findProblems({ db, settings: { dataDir, databaseUrl, s3 } }) {
  const usesDataFolder = !databaseUrl || !s3;
  // The folder may not exist before the first upload.
  const isDiskFull = usesDataFolder && !(await hasRoom(dataDir).catch(() => true));

  /** @type {ServerProblem[]} */
  const problems = [];
  if (await isSchedulerSilent(db)) problems.push('scheduler_silent');
  if (isDiskFull) problems.push('disk_full');
  return problems;
}

/**
 * Only one process can open an embedded database, so the server answers for `copro doctor`.
 * @param {Portal} portal
 */
export function offerProblems(portal) {
  portal.database.answerCommands(PROBLEMS_REQUEST, (_request, response) => {
    findProblems(portal).then(
      (problems) => response.end(JSON.stringify(problems)),
      () => response.writeHead(503).end(),
    );
  });
}

/** @param {string} dataDir */
export async function askForProblems(dataDir) {
  const response = await askHolder(dataDir, PROBLEMS_REQUEST);
  if (response.statusCode === 200) return /** @type {ServerProblem[]} */ (await json(response));
  response.destroy();
  throw new Error('The process that holds the data folder is starting, failing or another command. Try again.');
}
