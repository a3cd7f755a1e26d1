import i18next from 'i18next';
import { batchLineRules, callBatchRules } from '#domain/accounting/callBatches';
import { parseAmount } from '#domain/money';
import { GENERAL_KEY } from '#domain/shares';
import { checkFields } from '#domain/validation';

/** The amount is still as typed. */
export const EMPTY_LINE = { label: '', key: GENERAL_KEY, nature: /** @type {const} */ ('budget'), amountCents: '' };

/** @template {{ amountCents: string }} Line @param {Line} line */
export const toLine = ({ amountCents, ...line }) => ({ ...line, amountCents: parseAmount(amountCents) ?? 0 });

/** @template {{ amountCents: number }} Line @param {Line} line */
export const toLineValues = ({ amountCents, ...line }) => ({
  ...line,
  amountCents: (amountCents / 100).toLocaleString(i18next.language, { minimumFractionDigits: 2, useGrouping: false }),
});

/**
 * @param {{ lines: { amountCents: string }[] }} values
 * @param {import('#domain/validation').Rules} [rules]
 * @param {import('#domain/validation').Rules} [lineRules]
 */
export const checkBatch = (values, rules = callBatchRules, lineRules = batchLineRules) => ({
  ...checkFields(values, rules),
  lines: values.lines.map((line) => checkFields(toLine(line), lineRules)),
});
