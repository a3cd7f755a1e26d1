import { mailWithdrawal, WITHDRAWAL_MAIL_JOB } from './invitations/handOver.js';
import { MAIL_JOB, mailInvitation } from './invitations/mail.js';
import { invitationRoutes } from './invitations/routes.js';
import { userRoutes } from './routes.js';
import { CODE_MAIL_JOB, forgetOldCodes, mailCode } from './signIn/emailCodes.js';
import { REVOKE_JOB, revokeProviderToken } from './signIn/providerTokens.js';
import { signInRoutes } from './signIn/routes.js';
import { forgetExpiredSessions } from './signIn/sessions.js';
import { forgetExpiredSignIns } from './signIn/signIn.js';

export {
  addToInvitations,
  dropInvitationsOf,
  findInvitationsSetAside,
  restoreInvitations,
  setInvitationsAside,
  takeFromInvitations,
} from './invitations/handOver.js';
export { findUsersByEmail, inviteOwners } from './invitations/invite.js';
export * as invitationData from './invitations/personalData.js';
export { forgetInvitationsTo } from './invitations/revoke.js';
export { findInvitations } from './invitations/summary.js';
export * as userData from './personalData.js';
export { portalFactsOf } from './portalFacts.js';
export { revokeAccess } from './revokeAccess.js';
export { userJson } from './users.js';

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [signInRoutes, userRoutes, invitationRoutes],
  jobs: [
    { name: 'accounts.forgetSignIns', cron: '*/15 * * * *', run: forgetExpiredSignIns },
    { name: 'accounts.forgetSessions', cron: '10 4 * * *', run: forgetExpiredSessions },
    { name: 'accounts.forgetCodes', cron: '*/15 * * * *', run: forgetOldCodes },
    { name: MAIL_JOB, run: mailInvitation },
    { name: WITHDRAWAL_MAIL_JOB, run: mailWithdrawal },
    { name: CODE_MAIL_JOB, run: mailCode },
    { name: REVOKE_JOB, run: revokeProviderToken },
  ],
};
