import { callRules } from './calls.js';

/** @import { Rules } from '#domain/validation.js' */

export const MAX_BATCH_LINES = 20;

/** @type {Rules} */
export const callBatchRules = {
  buildingId: { presence: true },
  label: callRules.label,
  dueDate: callRules.dueDate,
  lines: { presence: true },
};

/** @type {Rules} */
export const batchLineRules = {
  label: { length: callRules.label.length },
  key: { presence: true },
  amountCents: callRules.amountCents,
};

/** Sums paid into the works fund or as an advance are kept, not adjusted. */
export const ADJUSTMENT_NATURES = /** @type {const} */ (['budget', 'works']);

/** Its lines follow `batchLineRules`, but for their sign. @param {string} today @returns {Rules} */
export const adjustmentRules = (today) => ({
  ...callBatchRules,
  approvedOn: { ...callRules.dueDate, custom: { test: (date) => date > today && 'not_yet_approved' } },
  dueDate: {
    ...callRules.dueDate,
    custom: { test: (date, { approvedOn }) => date < approvedOn && 'before_approval' },
  },
});
