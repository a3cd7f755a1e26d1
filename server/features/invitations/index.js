import { MAIL_JOB, mailInvitation } from './mail.js';
import { routes } from './routes.js';

/** @type {import('../index.js').Feature} */
export default { routes, jobs: [{ name: MAIL_JOB, run: mailInvitation }] };
