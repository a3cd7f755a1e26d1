import {
  ERASE_JOB,
  MAKE_ROOM_JOB,
  REVOKE_TOKENS_JOB,
  SWEEP_JOB,
  SYNC_MEMBERS_JOB,
  SYNC_READ_ONLY_JOB,
} from './jobNames.js';
import { chatUsernameOf, removeFormerMembers } from './membership.js';
import { eraseFromChatServer } from './personalData.js';
import { makeRoom, syncReadOnly } from './rooms.js';
import { sweep } from './sweep.js';

/** @import { JobDefinition } from '#server/db/jobs.js' */
/** @import { Portal } from '#server/portal.js' */

/** Nothing else would close a room, take someone out of it or erase them, so these jobs outlast any outage. */
const UNTIL_DONE = 100_000;

/** @param {Portal} portal */
function requireChat({ chat }) {
  if (!chat) throw new Error('Rocket.Chat is no longer configured, but still has work to do.');
  return chat;
}

/** @type {JobDefinition[]} */
export const chatJobs = [
  { name: SWEEP_JOB, cron: '*/2 * * * *', retryLimit: 0, run: sweep },
  {
    name: MAKE_ROOM_JOB,
    // After these, the sweep takes over.
    retryLimit: 5,
    run: (portal, { incidentId }) => makeRoom(portal.db, requireChat(portal), incidentId),
  },
  {
    name: SYNC_READ_ONLY_JOB,
    retryLimit: UNTIL_DONE,
    run: (portal, { incidentId }) => syncReadOnly(portal.db, requireChat(portal), incidentId),
  },
  {
    name: SYNC_MEMBERS_JOB,
    retryLimit: UNTIL_DONE,
    run: (portal, scope) => removeFormerMembers(portal.db, requireChat(portal), scope),
  },
  {
    name: REVOKE_TOKENS_JOB,
    retryLimit: UNTIL_DONE,
    run: (portal, { userId }) => requireChat(portal).revokeTokens(chatUsernameOf(userId)),
  },
  {
    name: ERASE_JOB,
    retryLimit: UNTIL_DONE,
    run: (portal, job) => eraseFromChatServer(portal, requireChat(portal), job),
  },
];
