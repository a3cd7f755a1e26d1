import { sendReminders } from './round.js';

// Far more often than the daily round, so that one missed during downtime goes soon after the return.
/** @type {import('#server/features/index.js').Feature} */
export default { jobs: [{ name: 'reminders.send', cron: '*/5 * * * *', run: sendReminders }] };
