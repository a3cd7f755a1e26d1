import i18next from 'i18next';
import { formatMoney } from '#src/utils/format';

/** Lots 4, 12 · vendu depuis @param {{ lotNumbers: string[], hasSold: boolean }} owner */
export const lotsOf = ({ lotNumbers, hasSold }) =>
  i18next.t(hasSold ? 'callBatches.lotsSold' : 'callBatches.lots', {
    count: lotNumbers.length,
    numbers: lotNumbers.join(', '),
  });

/** In words, since a sign can be read either way. @param {number} cents Positive if owed. */
export const formatOwed = (cents) =>
  cents === 0
    ? i18next.t('callBatches.nothingOwed')
    : i18next.t(cents > 0 ? 'callBatches.owed' : 'callBatches.credited', { amount: formatMoney(Math.abs(cents)) });
