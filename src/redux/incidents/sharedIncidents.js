import { api, OFFLINE, pagedList } from '#src/redux/api';

/** @import { SharedIncident } from '#domain/schemas/building/sharedIncidents' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

export const sharedPathOf = (/** @type {string} */ id) => `/shared-incidents/${encodeURIComponent(id)}`;

export const { useGetSharedIncidentsInfiniteQuery, useGetSharedIncidentQuery, useSetFollowingMutation } = api
  .enhanceEndpoints({ addTagTypes: ['SharedIncidents'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // An owner's is one list for all their buildings, which is saved. Staff name the building.
      getSharedIncidents: /** @type {PagedEndpoint<SharedIncident, string | undefined>} */ (
        pagedList(build, {
          query: (buildingId) => ({ url: '/shared-incidents', params: { buildingId } }),
          providesTags: (_reply, _error, buildingId) =>
            buildingId ? ['SharedIncidents'] : [OFFLINE, 'SharedIncidents'],
        })
      ),
      // Not saved: a copy that nothing refreshes would keep a title or an update that staff have withdrawn.
      getSharedIncident: /** @type {QueryEndpoint<SharedIncident, string>} */ (
        build.query({ query: sharedPathOf, providesTags: ['SharedIncidents'] })
      ),
      setFollowing: /** @type {MutationEndpoint<SharedIncident, { id: string, isFollowing: boolean }>} */ (
        build.mutation({
          query: ({ id, isFollowing }) => ({
            url: `${sharedPathOf(id)}/following`,
            method: isFollowing ? 'POST' : 'DELETE',
          }),
          invalidatesTags: ['SharedIncidents'],
        })
      ),
    }),
  });
