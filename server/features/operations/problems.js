import { answerQuestion, askServer } from '#server/db/embedded/questions.js';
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
export async function findProblems({ db, settings: { dataDir, databaseUrl, s3, wantsNightlyBackups } }) {
  const usesDataFolder = !databaseUrl || !s3 || wantsNightlyBackups;
  // The folder may not exist before the first upload.
  const isDiskFull = usesDataFolder && !(await hasRoom(dataDir).catch(() => true));

  /** @type {ServerProblem[]} */
  const problems = [];
  if (await isSchedulerSilent(db)) problems.push('scheduler_silent');
  if (isDiskFull) problems.push('disk_full');
  return problems;
}

/** @param {Portal} portal */
export const offerProblems = (portal) => answerQuestion(portal.database, PROBLEMS_REQUEST, () => findProblems(portal));

/** @param {string} dataDir */
export const askForProblems = (dataDir) =>
  /** @type {Promise<ServerProblem[]>} */ (askServer(dataDir, PROBLEMS_REQUEST));
