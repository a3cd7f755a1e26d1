import { api, pagedList } from '#src/redux/api';
import { selectUser, userRefreshed } from './session';

/** @import { DeletionRequest, OwnDeletionRequest } from '#domain/schemas/privacy' */
/** @import { MutationEndpoint, PagedEndpoint } from '#src/redux/api' */
/** @import { CoreState } from '#src/redux/store' */

/**
 * @param {unknown} _
 * @param {{ queryFulfilled: Promise<{ data: OwnDeletionRequest | null }>, getState: () => unknown,
 *   dispatch: (action: ReturnType<typeof userRefreshed>) => unknown }} request
 */
async function updateUser(_, { queryFulfilled, getState, dispatch }) {
  const reply = await queryFulfilled.catch(() => null);
  const user = selectUser(/** @type {CoreState} */ (getState()));
  if (reply && user) dispatch(userRefreshed({ ...user, deletionRequestedAt: reply.data?.deletionRequestedAt ?? null }));
}

const privacyApi = api.enhanceEndpoints({ addTagTypes: ['DeletionRequest'] }).injectEndpoints({
  endpoints: (build) => ({
    requestDeletion: /** @type {MutationEndpoint<OwnDeletionRequest>} */ (
      build.mutation({
        query: () => ({ url: '/me/deletion-request', method: 'POST' }),
        onQueryStarted: updateUser,
        invalidatesTags: ['Home', 'DeletionRequest'],
      })
    ),
    withdrawDeletion: /** @type {MutationEndpoint<null>} */ (
      build.mutation({
        query: () => ({ url: '/me/deletion-request', method: 'DELETE' }),
        onQueryStarted: updateUser,
        invalidatesTags: ['Home', 'DeletionRequest'],
      })
    ),
    getDeletionRequests: /** @type {PagedEndpoint<DeletionRequest>} */ (
      pagedList(build, { query: () => ({ url: '/staff/deletion-requests' }), providesTags: ['DeletionRequest'] })
    ),
    completeDeletion: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({
        query: (id) => ({ url: `/staff/deletion-requests/${id}/complete`, method: 'POST' }),
        invalidatesTags: ['Home', 'DeletionRequest'],
      })
    ),
  }),
});

export const {
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useGetDeletionRequestsInfiniteQuery,
  useCompleteDeletionMutation,
} = privacyApi;
