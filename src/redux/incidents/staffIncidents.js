import { api, pagedList } from '#src/redux/api';
import { pathOf } from './incidents';
import { sharedPathOf } from './sharedIncidents';

/** @import { Follower, NewUpdate, Retitling, SharedIncident, Sharing, UpdateCorrection } from '#domain/schemas/building/sharedIncidents' */
/** @import { Assignment, EntryCorrection, Incident, IncidentNote, NewIncident, NewNote } from '#domain/schemas/incidents' */
/** @import { MutationEndpoint, PagedEndpoint } from '#src/redux/api' */

/** @typedef {{ incidentId: string }} On */

const writes = { invalidatesTags: ['Incidents', 'Incident', 'SharedIncidents', 'Home'] };

/** @param {string} method @param {(arg: any) => string} urlOf */
const sending = (method, urlOf) => ({
  query(/** @type {Record<string, unknown>} */ arg) {
    const { incidentId, ...body } = arg;
    return { url: urlOf(arg), method, body: method === 'DELETE' ? undefined : body };
  },
  ...writes,
});
const under =
  (/** @type {string} */ rest) =>
  (/** @type {On} */ { incidentId }) =>
    pathOf(incidentId) + rest;
const underShared =
  (/** @type {string} */ rest) =>
  (/** @type {On} */ { incidentId }) =>
    sharedPathOf(incidentId) + rest;
/** @param {(arg: On) => string} listUrlOf */
const itemOf = (listUrlOf) => (/** @type {On & { id: string }} */ arg) => `${listUrlOf(arg)}/${arg.id}`;

export const {
  useEnterIncidentMutation,
  useCorrectEntryMutation,
  useAssignIncidentMutation,
  useGetIncidentNotesInfiniteQuery,
  useAddIncidentNoteMutation,
  useDeleteIncidentNoteMutation,
  useShareIncidentMutation,
  useRetitleIncidentMutation,
  useUnshareIncidentMutation,
  useAttachIncidentsMutation,
  useDetachIncidentMutation,
  useGetFollowersInfiniteQuery,
  usePostUpdateMutation,
  useCorrectUpdateMutation,
  useWithdrawUpdateMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    enterIncident: /** @type {MutationEndpoint<Incident, NewIncident>} */ (
      build.mutation(sending('POST', () => '/incidents'))
    ),
    correctEntry: /** @type {MutationEndpoint<Incident, On & EntryCorrection>} */ (
      build.mutation(sending('PATCH', under('/entry')))
    ),
    assignIncident: /** @type {MutationEndpoint<Incident, On & Assignment>} */ (
      build.mutation(sending('POST', under('/assign')))
    ),
    getIncidentNotes: /** @type {PagedEndpoint<IncidentNote, string>} */ (
      pagedList(build, { query: (id) => ({ url: `${pathOf(id)}/notes` }), providesTags: ['Incident'] })
    ),
    addIncidentNote: /** @type {MutationEndpoint<IncidentNote, On & NewNote>} */ (
      build.mutation(sending('POST', under('/notes')))
    ),
    deleteIncidentNote: /** @type {MutationEndpoint<null, On & { id: string }>} */ (
      build.mutation(sending('DELETE', itemOf(under('/notes'))))
    ),
    shareIncident: /** @type {MutationEndpoint<Incident, On & Sharing>} */ (
      build.mutation(sending('POST', under('/share')))
    ),
    retitleIncident: /** @type {MutationEndpoint<SharedIncident, On & Retitling>} */ (
      build.mutation(sending('PATCH', underShared('')))
    ),
    unshareIncident: /** @type {MutationEndpoint<null, On>} */ (build.mutation(sending('DELETE', underShared('')))),
    attachIncidents: /** @type {MutationEndpoint<SharedIncident, On & { incidentIds: string[] }>} */ (
      build.mutation(sending('POST', underShared('/incidents')))
    ),
    detachIncident: /** @type {MutationEndpoint<null, On & { id: string }>} */ (
      build.mutation(sending('DELETE', itemOf(underShared('/incidents'))))
    ),
    getFollowers: /** @type {PagedEndpoint<Follower, string>} */ (
      pagedList(build, { query: (id) => ({ url: `${sharedPathOf(id)}/followers` }), providesTags: ['SharedIncidents'] })
    ),
    postUpdate: /** @type {MutationEndpoint<SharedIncident, On & NewUpdate>} */ (
      build.mutation(sending('POST', underShared('/updates')))
    ),
    correctUpdate: /** @type {MutationEndpoint<SharedIncident, On & { id: string } & UpdateCorrection>} */ (
      build.mutation({
        query: ({ incidentId, id, ...body }) => ({
          url: `${sharedPathOf(incidentId)}/updates/${id}`,
          method: 'PATCH',
          body,
        }),
        ...writes,
      })
    ),
    withdrawUpdate: /** @type {MutationEndpoint<SharedIncident, On & { id: string }>} */ (
      build.mutation(sending('DELETE', itemOf(underShared('/updates'))))
    ),
  }),
});
