import { OFFLINE, pagedList } from '#src/redux/api';
import { ownerPath } from '#src/redux/buildings/owners';
import { useUser } from '#src/redux/users/session';
import { callsApi, keptBriefly } from './calls';

/** @import { Page } from '#domain/schemas/common' */
/** @import { Entry } from '#domain/schemas/money/entries' */
/** @import { OwnerAccount } from '#domain/schemas/owners/owners' */
/** @import { AccountYear } from '#domain/schemas/money/statements' */
/** @import { PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** @typedef {{ ownerAccountId: string, limit?: number }} EntriesOf */

const saved = { providesTags: [OFFLINE, ...keptBriefly.providesTags] };
const entries = (/** @type {EntriesOf} */ { ownerAccountId, limit }) => ({
  url: `${ownerPath(ownerAccountId)}/entries`,
  params: { limit },
});
const years = (/** @type {string} */ ownerAccountId) => `${ownerPath(ownerAccountId)}/years`;

// An owner's own statements are saved on the device. Those that staff open are not.
const statementsApi = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getMyAccounts: /** @type {QueryEndpoint<Page<OwnerAccount>>} */ (
      build.query({ query: () => '/owner-accounts?limit=200', ...saved })
    ),
    getMyEntries: /** @type {PagedEndpoint<Entry, EntriesOf>} */ (pagedList(build, { query: entries, ...saved })),
    getFirmEntries: /** @type {PagedEndpoint<Entry, EntriesOf>} */ (
      pagedList(build, { query: entries, ...keptBriefly })
    ),
    getMyYears: /** @type {QueryEndpoint<Page<AccountYear>, string>} */ (build.query({ query: years, ...saved })),
    getFirmYears: /** @type {QueryEndpoint<Page<AccountYear>, string>} */ (
      build.query({ query: years, ...keptBriefly })
    ),
  }),
});

export const { useGetMyAccountsQuery } = statementsApi;

/** @param {EntriesOf} wanted */
export function useEntries(wanted) {
  const isStaff = useUser()?.role === 'staff';
  const own = statementsApi.useGetMyEntriesInfiniteQuery(wanted, { skip: isStaff });
  const firms = statementsApi.useGetFirmEntriesInfiniteQuery(wanted, { skip: !isStaff });
  return isStaff ? firms : own;
}

/** @param {string} ownerAccountId */
export function useYears(ownerAccountId) {
  const isStaff = useUser()?.role === 'staff';
  const own = statementsApi.useGetMyYearsQuery(ownerAccountId, { skip: isStaff });
  const firms = statementsApi.useGetFirmYearsQuery(ownerAccountId, { skip: !isStaff });
  return isStaff ? firms : own;
}
