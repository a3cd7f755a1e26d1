import { batchLineRules, callBatchRules } from '#domain/callBatches';
import { parseAmount } from '#domain/money';
import { GENERAL_KEY } from '#domain/shares';
import { checkFields } from '#domain/validation';

/**
 * @typedef {{ label: string, key: string, nature: import('#domain/schemas/calls').Call['nature'], amountCents: string }} LineValues The amount is still as typed.
 * @typedef {{ buildingId: string, label: string, dueDate: string, lines: LineValues[] }} BatchValues
 */

/** @type {LineValues} */
export const EMPTY_LINE = { label: '', key: GENERAL_KEY, nature: 'budget', amountCents: '' };

/** @param {LineValues} line */
const toLine = (line) => ({ ...line, amountCents: parseAmount(line.amountCents) ?? 0 });

/** @param {BatchValues} values */
export const toDraft = (values) => ({ ...values, lines: values.lines.map(toLine) });

/** @param {BatchValues} values */
export const checkBatch = (values) => ({
  ...checkFields(values, callBatchRules),
  lines: values.lines.map((line) => checkFields(toLine(line), batchLineRules)),
});
