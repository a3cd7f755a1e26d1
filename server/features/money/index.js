import { mailReminder, REMINDER_JOB, REMINDERS } from './arrears/mail.js';
import { arrearsRoutes } from './arrears/routes.js';
import { batchRoutes } from './batches/routes.js';
import { issueDueInstalments } from './budgets/instalments.js';
import { budgetRoutes } from './budgets/routes.js';
import { callRoutes } from './calls/routes.js';
import { sweepCards } from './cards/sweep.js';
import { webhookRoute } from './cards/webhook.js';
import { DEBIT_MAIL_JOB, sendDebitMail } from './debits/mail.js';
import { debitRunRoutes, mandateRoutes } from './debits/routes.js';
import { sweepDebits } from './debits/sweep.js';
import { councilFigureRoutes } from './council/routes.js';
import { ledgerRoutes } from './ledger/routes.js';
import { settleIdleCredit } from './ledger/settle.js';
import { sweepMails } from './letterMails.js';
import { mailNotices, NOTICES } from './notices/mailing.js';
import { makeNotices } from './notices/make.js';
import { MAIL_JOB, MAKE_JOB } from './notices/open.js';
import { noticeRoutes } from './notices/routes.js';
import { ownerRoutes } from './payments/routes.js';
import { staffRoutes } from './payments/staffRoutes.js';
import { statementRoutes } from './statements/routes.js';

export { countBuildingsInArrears } from './arrears/arrears.js';
export { countLettersToPost } from './arrears/letters.js';
export { countBudgetsNear, countStuckInstalments } from './budgets/queries.js';
export { coveredByCredit } from './calls/covered.js';
export { passToHolders } from './calls/handOver.js';
export { selectUnpaidDues } from './calls/queries.js';
export { findCallsToReturn, lockCallsOf, lockPassingCalls, previewCallHandOver, returnCalls } from './calls/sale.js';
export { balanceOfHolding } from './calls/summary.js';
export { withoutOpenAttempts } from './cards/attempts.js';
export { findSentDebits, matchDebitCredit, matchReturnedDebit } from './debits/bankLines.js';
export { followLots } from './debits/endings.js';
export { confirmDebits, rejectDebit, unconfirmDebits, unrejectDebit } from './debits/outcomes.js';
export { countDebitWork } from './debits/runs.js';
export {
  findAccountsWithEntries,
  findBalances,
  hasMovedSince,
  postDifferences,
  reverseDifferences,
} from './ledger/differences.js';
export { mergeMoney } from './ledger/merge.js';
export { receive } from './ledger/receive.js';
export { findUnpaidCalls } from './ledger/settle.js';
export { readEntries } from './ledger/statement.js';
export { selectAccountsWithFigures, selectOwnStandings } from './ledger/standing.js';
export { reverseParts } from './ledger/takeBack.js';
export { openCancellations, openNoticesOfCalls } from './notices/open.js';
export { getPile } from './notices/pile.js';
export { dateCell, moneyCell, readAll, sendSpreadsheet, streamSpreadsheet } from './spreadsheet.js';
export { countOpenFlags } from './payments/summary.js';
export * as paymentData from './personalData.js';

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [
    arrearsRoutes,
    callRoutes,
    batchRoutes,
    budgetRoutes,
    councilFigureRoutes,
    mandateRoutes,
    debitRunRoutes,
    ledgerRoutes,
    statementRoutes,
    noticeRoutes,
    ownerRoutes,
    staffRoutes,
    webhookRoute,
  ],
  jobs: [
    // By day, since owners are told at once.
    { name: 'budgets.issue', cron: '*/10 8-19 * * *', run: issueDueInstalments },
    // The next minute's run is the retry.
    { name: 'payments.sweep', cron: '* * * * *', retryLimit: 0, run: sweepCards },
    { name: 'payments.settleCredit', cron: '*/10 * * * *', run: settleIdleCredit },
    { name: 'debits.sweep', cron: '*/10 * * * *', run: sweepDebits },
    { name: DEBIT_MAIL_JOB, run: sendDebitMail },
    { name: MAKE_JOB, concurrency: 1, run: makeNotices },
    { name: MAIL_JOB, concurrency: 1, run: mailNotices },
    { name: 'notices.sweep', cron: '*/15 * * * *', run: (portal) => sweepMails(portal, [NOTICES, REMINDERS]) },
    { name: REMINDER_JOB, run: mailReminder },
  ],
};
