import { CODE_MAIL_JOB, forgetOldCodes, mailCode } from './emailCodes.js';
import { REVOKE_JOB, revokeProviderToken } from './providerTokens.js';

/** @type {import('#server/db/jobs.js').JobDefinition[]} */
export const signInJobs = [
  { name: 'accounts.forgetCodes', cron: '*/15 * * * *', run: forgetOldCodes },
  { name: CODE_MAIL_JOB, run: mailCode },
  { name: REVOKE_JOB, run: revokeProviderToken },
];
