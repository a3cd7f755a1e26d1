/** @import { Rules } from './validation.js' */

export const INVITATION_STATUSES = /** @type {const} */ (['pending', 'accepted', 'revoked']);
export const INVITATION_LINK_DAYS = 30;
export const MAX_LOTS_PER_INVITATION = 500;

/** @type {Rules} */
export const invitationRules = {
  email: { presence: true, email: true },
  lotIds: { custom: { test: (lotIds, { role }) => role !== 'staff' && !lotIds?.length && 'required' } },
};
