import { ownerNameRules } from './buildings.js';

/** @import { Rules } from './validation.js' */

/**
 * The seller loses the lot as soon as a sale is recorded, so it cannot be recorded ahead of the deed.
 * @param {{ today: string, ownedSince: string | null }} dates
 * @returns {Rules}
 */
export const saleRules = ({ today, ownedSince }) => ({
  saleDate: {
    presence: true,
    calendarDate: true,
    custom: {
      test(date) {
        if (date > today) return 'sale_in_future';
        return ownedSince !== null && date < ownedSince && 'sale_before_purchase';
      },
    },
  },
  ownerName: { presence: true, ...ownerNameRules },
  email: { email: true },
});
