import { parisDateOf } from '#domain/dates';
import { grantsListed, selectSession } from '#src/redux/users/session';
import { accessLost } from './lostAccess';

/** The lots stay, and with them the emergency numbers and the news, which someone offline cannot fetch again. */
const SPARED = ['getMyContacts', 'getMyNews'];

/**
 * Drops the saved copies once the last day of a dated grant has passed. One that Home has listed since then stands: the
 * device's clock is ahead, and Home would only list it again.
 * @returns {import('#src/redux/store').Thunk}
 */
export const dropLapsedGrants = () => (dispatch, getState) => {
  const { grants, usedAt } = selectSession(getState());
  const kept = grants.filter((grant) => {
    const [, lastDay] = grant.split('@');
    return !lastDay || parisDateOf(Date.now()) <= lastDay || parisDateOf(usedAt ?? 0) > lastDay;
  });
  if (kept.length === grants.length) return;
  dispatch(accessLost(SPARED));
  dispatch(grantsListed(kept));
};
