import { api, OFFLINE, pagedList } from '#src/redux/api';
import { useListedMeanwhile } from '#src/redux/offline/listed';
import { currentOf } from '#src/utils/errors';

/** @import { Incident, IncidentChanges, IncidentQuery, Message, NewIncident, ThreadAccess } from '#domain/schemas/incidents' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

/** Someone else can file or move an incident while a page that shows it stays open. */
export const WHILE_IN_VIEW = { pollingInterval: 30_000, skipPollingIfUnfocused: true };

/** Rocket.Chat's stream carries the messages alone: the status and the photos have to be asked for. */
const WHILE_TALKING = { ...WHILE_IN_VIEW, pollingInterval: 3000 };

/** Enough for a shrunken photo on a very slow line. After that, trying again is quicker than waiting. */
const PHOTO_TIMEOUT_MS = 3 * 60_000;

export const pathOf = (/** @type {string} */ id) => `/incidents/${encodeURIComponent(id)}`;

export const incidentsApi = api
  .enhanceEndpoints({ addTagTypes: ['Incidents', 'Incident', 'SharedIncidents'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getMyIncidents: /** @type {PagedEndpoint<Incident>} */ (
        pagedList(build, { query: () => ({ url: '/incidents' }), providesTags: [OFFLINE, 'Incidents'] })
      ),
      getIncidentQueue: /** @type {PagedEndpoint<Incident, IncidentQuery>} */ (
        pagedList(build, { query: (params) => ({ url: '/incidents', params }), providesTags: ['Incidents'] })
      ),
      getIncident: /** @type {QueryEndpoint<Incident, string>} */ (
        build.query({ query: pathOf, providesTags: [OFFLINE, 'Incident'] })
      ),
      getMessages: /** @type {PagedEndpoint<Message, string>} */ (
        pagedList(build, { query: (id) => ({ url: `${pathOf(id)}/messages` }), providesTags: [OFFLINE] })
      ),
      fileIncident: /** @type {MutationEndpoint<Incident, NewIncident>} */ (
        build.mutation({ query: (body) => ({ url: '/incidents', method: 'POST', body }) })
      ),
      addIncidentPhoto: /** @type {MutationEndpoint<Incident, { id: string, photoId: string, file: PickedFile }>} */ (
        build.mutation({
          query: ({ id, photoId, file }) => ({
            url: `${pathOf(id)}/photos?id=${photoId}`,
            method: 'POST',
            upload: { file, timeoutMs: PHOTO_TIMEOUT_MS },
          }),
        })
      ),
      moveIncident: /** @type {MutationEndpoint<Incident, { id: string } & IncidentChanges>} */ (
        build.mutation({ query: ({ id, ...body }) => ({ url: pathOf(id), method: 'PATCH', body }) })
      ),
      readThread: /** @type {MutationEndpoint<null, { id: string, lastMessageAt?: string }>} */ (
        build.mutation({ query: ({ id, ...body }) => ({ url: `${pathOf(id)}/read`, method: 'POST', body }) })
      ),
      // Not a query, which would share the answer of a refresh that began earlier.
      rereadIncident: /** @type {MutationEndpoint<Incident, string>} */ (build.mutation({ query: pathOf })),
      joinThread: /** @type {MutationEndpoint<ThreadAccess, { id: string, hasToken: boolean }>} */ (
        build.mutation({
          query: ({ id, hasToken }) => ({ url: `${pathOf(id)}/chat`, method: 'POST', body: { hasToken } }),
        })
      ),
    }),
  });

export const { useGetMyIncidentsInfiniteQuery, useGetIncidentQueueInfiniteQuery, useGetMessagesInfiniteQuery } =
  incidentsApi;

/**
 * Shows the server's answer to a write wherever the incident appears.
 * @param {Incident} incident
 * @returns {import('#src/redux/store').Thunk}
 */
export const incidentChanged = (incident) => (dispatch) => {
  dispatch(incidentsApi.util.upsertQueryEntries([{ endpointName: 'getIncident', arg: incident.id, value: incident }]));
  // The list is patched as well as refreshed, since the connection may be gone again before it reloads.
  dispatch(
    incidentsApi.util.updateQueryData('getMyIncidents', undefined, ({ pages }) => {
      const listed = pages.flatMap((page) => page.items).find(({ id }) => id === incident.id);
      if (listed) Object.assign(listed, incident);
      else pages[0].items.unshift(incident);
    }),
  );
  dispatch(incidentsApi.util.invalidateTags(['Incidents', 'Home', ...(incident.title ? ['SharedIncidents'] : [])]));
};

/**
 * @param {string} id
 * @param {IncidentChanges} move
 * @returns {import('#src/redux/store').Thunk<Promise<void>>}
 */
export const moveIncident = (id, move) => async (dispatch) => {
  const { data, error } = await dispatch(incidentsApi.endpoints.moveIncident.initiate({ id, ...move }));
  if (data) return dispatch(incidentChanged(data));
  dispatch(incidentsApi.util.updateQueryData('getIncident', id, (incident) => ({ ...incident, ...currentOf(error) })));
  throw error;
};

/**
 * One incident, kept fresh. Until it is loaded, the list's copy stands in: at once, and offline too.
 * @param {string} id
 * @param {{ skip?: boolean, isTalking?: boolean }} [options] `isTalking` while its thread is on screen.
 */
export const useIncident = (id, { skip, isTalking } = {}) =>
  useListedMeanwhile(
    incidentsApi.useGetIncidentQuery(id, { ...(isTalking ? WHILE_TALKING : WHILE_IN_VIEW), skip }),
    'getMyIncidents',
    id,
  );
