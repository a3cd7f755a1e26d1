import { batchRoutes } from './batches/routes.js';
import { callRoutes } from './calls/routes.js';
import { sweepAttempts } from './cards/sweep.js';
import { webhookRoute } from './cards/webhook.js';
import { ownerRoutes } from './payments/routes.js';
import { staffRoutes } from './payments/staffRoutes.js';

export { selectUnpaidDues } from './calls/queries.js';
export { handOverCalls, lockPassingCalls, previewCallHandOver } from './calls/sale.js';
export { balanceOfHolding } from './calls/summary.js';
export { withoutOpenAttempts } from './cards/attempts.js';
export { countOpenFlags } from './payments/summary.js';
export * as paymentData from './personalData.js';

/** @type {import('#server/features/index.js').Feature} */
export default {
  routes: [callRoutes, batchRoutes, ownerRoutes, staffRoutes, webhookRoute],
  jobs: [
    // The next minute's run is the retry.
    { name: 'payments.sweep', cron: '* * * * *', retryLimit: 0, run: sweepAttempts },
  ],
};
