import i18next from 'i18next';
import { parseAmount } from '#domain/money';
import { formatMoney, formatShortDate } from '#src/utils/format';

/** An amount that cannot be read counts as zero, which the rules refuse. @param {string | undefined} text */
export const centsOf = (text) => parseAmount(text ?? '') ?? 0;

/** 470,64 € exigibles @param {{ dueNowCents: number, creditCents: number }} figures */
export function standingOf({ dueNowCents, creditCents }) {
  if (dueNowCents > 0) return i18next.t('till.standing.due', { amount: formatMoney(dueNowCents) });
  return i18next.t(creditCents > 0 ? 'till.standing.credit' : 'till.standing.nothing', {
    amount: formatMoney(creditCents),
  });
}

/** The bank names a bounced cheque by its number. @param {import('#domain/schemas/money/payments').Movement} movement */
export const movementOf = ({ kind, method, label }) =>
  [kind !== 'receipt' && i18next.t(`till.kinds.${kind}`), i18next.t(`payments.methods.${method}`), label]
    .filter(Boolean)
    .join(' · ');

/** What tells a call from the owner's others. @param {import('#domain/schemas/money/calls').Call} call */
export const detailOf = ({ lotNumber, dueDate, amountCents }) =>
  [lotNumber && i18next.t('lots.number', { number: lotNumber }), formatShortDate(dueDate), formatMoney(amountCents)]
    .filter(Boolean)
    .join(' · ');
