import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly } from './calls';

/** @import { Balance, Call } from '#domain/schemas/money/calls' */
/** @import { Page } from '#domain/schemas/common' */
/** @import { PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** @param {string} url */
const ofGroup = (url) => (/** @type {string} */ groupId) => ({ url, params: { groupId } });

export const { useGetGroupCallsInfiniteQuery, useGetGroupBalancesQuery } = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getGroupCalls: /** @type {PagedEndpoint<Call, string>} */ (
      pagedList(build, { query: ofGroup('/calls'), ...keptBriefly })
    ),
    getGroupBalances: /** @type {QueryEndpoint<Page<Balance>, string>} */ (
      build.query({ query: ofGroup('/balances'), ...keptBriefly })
    ),
  }),
});
