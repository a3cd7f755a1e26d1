import { createAction, createNextState, isRejectedWithValue } from '@reduxjs/toolkit';
import { statusOf } from '#src/utils/errors';

/** @import { UnknownAction } from '@reduxjs/toolkit' */
/** @import { ApiState } from './offlineCopy' */

/** Home no longer lists one of the account's rights. Any reply may hold what that right opened, but for those of the endpoints given. */
export const accessLost = createAction('session/accessLost', (/** @type {string[]} */ spared = []) => ({
  payload: ['getHome', ...spared],
}));

const keyOf = (/** @type {UnknownAction} */ action) => Object(action.meta).arg.queryCacheKey;

/**
 * Whether this is a 404 for a query that had been answered before.
 * @param {UnknownAction} action
 * @param {ApiState} cache
 */
export const isNewlyMissing = (action, cache) =>
  isRejectedWithValue(action) && statusOf(action.payload) === 404 && !!cache.queries[keyOf(action)]?.data;

/**
 * Empties the replies that the account may no longer see, which also takes them out of the saved copy. Their entries
 * stay, so that the pages in view keep following them.
 * @param {ApiState} cache
 * @param {UnknownAction} action
 */
export function withoutLostReplies(cache, action) {
  const isAllLost = accessLost.match(action);
  if (!isAllLost && !isNewlyMissing(action, cache)) return cache;
  return createNextState(cache, ({ queries }) => {
    for (const [key, entry] of Object.entries(queries)) {
      const isLost = isAllLost ? !action.payload.includes(entry?.endpointName ?? '') : key === keyOf(action);
      if (entry && isLost) Object.assign(entry, { data: undefined, fulfilledTimeStamp: undefined });
    }
  });
}
