import { callRules } from './calls.js';

/** @import { Rules } from './validation.js' */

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
