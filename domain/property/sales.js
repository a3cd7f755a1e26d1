import { ownerNameRules } from './buildings.js';

/** @import { Rules } from '#domain/validation.js' */

export const MAX_LOTS_PER_SALE = 2000;

/** What can keep a sale from being cancelled. */
export const SALE_OBSTACLES = /** @type {const} */ ([
  'resold',
  'moved',
  'paid',
  'paying',
  'adjusted',
  'incidents',
  'requests',
  'tenants',
  'documents',
]);

/**
 * Lots go to an owner who exists, or else to a new one, who needs a name.
 * @param {{ ownerAccountId?: string | null }} values
 * @returns {Rules}
 */
export const receiverRules = ({ ownerAccountId }) =>
  ownerAccountId ? {} : { ownerName: { presence: true, ...ownerNameRules } };

/**
 * The seller loses the lot as soon as a sale is recorded, so it cannot be recorded ahead of the deed.
 * @param {{ today: string, ownedSince: string | null }} dates
 * @returns {Rules}
 */
export const saleRules = ({ today, ownedSince }) => ({
  lotIds: { presence: true },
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
  email: { email: true },
});
