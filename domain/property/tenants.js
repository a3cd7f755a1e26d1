/** @import { CalendarDate } from '#domain/dates.js' */
/** @import { Rules } from '#domain/validation.js' */

/** In the order in which a lot's tenants are listed. */
export const TENANT_STATUSES = /** @type {const} */ (['current', 'upcoming', 'past']);
/** @typedef {(typeof TENANT_STATUSES)[number]} TenantStatus */

/**
 * The first and the last day are both part of the lease.
 * @param {{ leaseStart: CalendarDate, leaseEnd: CalendarDate | null }} tenant
 * @param {CalendarDate} today
 * @returns {TenantStatus}
 */
export function tenantStatusOn({ leaseStart, leaseEnd }, today) {
  if (today < leaseStart) return 'upcoming';
  return leaseEnd !== null && leaseEnd < today ? 'past' : 'current';
}

/** @type {Rules} */
export const tenantRules = {
  firstName: { presence: true, length: { maximum: 100 } },
  lastName: { presence: true, length: { maximum: 100 } },
  phone: { phone: true },
  // Reported on the later field, so that passing over the first is not yet a mistake.
  email: {
    email: true,
    custom: { test: (email, { phone }) => !phone?.trim() && !email?.trim() && 'phone_or_email_required' },
  },
  leaseStart: { presence: true, calendarDate: true },
  leaseEnd: {
    calendarDate: true,
    custom: { test: (end, { leaseStart }) => Boolean(end) && end < leaseStart && 'lease_ends_before_start' },
  },
  note: { length: { maximum: 1000 } },
};
