import { isMeetingOver } from '#domain/meetings';
import { api, OFFLINE, pagedList } from './api';
import { documentUploadTo } from './documents/documents';
import { useListedMeanwhile } from './offline/listed';

/** @import { Cancellation, Meeting, MeetingChanges, MeetingQuery, NewMeeting } from '#domain/schemas/meetings' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from './api' */
/** @import { DocumentUpload } from './documents/documents' */

const pathOf = (/** @type {string} */ id) => `/meetings/${encodeURIComponent(id)}`;

const meetingsApi = api.enhanceEndpoints({ addTagTypes: ['Meeting', 'Document'] }).injectEndpoints({
  endpoints: (build) => ({
    getMyMeetings: /** @type {PagedEndpoint<Meeting, MeetingQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/meetings', params }), providesTags: [OFFLINE, 'Meeting'] })
    ),
    getMeetings: /** @type {PagedEndpoint<Meeting, MeetingQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/meetings', params }), providesTags: ['Meeting'] })
    ),
    getMeeting: /** @type {QueryEndpoint<Meeting, string>} */ (
      build.query({ query: pathOf, providesTags: ['Meeting'], keepUnusedDataFor: 0 })
    ),
    publishMeeting: /** @type {MutationEndpoint<Meeting, NewMeeting>} */ (
      build.mutation({ query: (body) => ({ url: '/meetings', method: 'POST', body }), invalidatesTags: ['Meeting'] })
    ),
    correctMeeting: /** @type {MutationEndpoint<Meeting, { id: string } & MeetingChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: pathOf(id), method: 'PATCH', body }),
        invalidatesTags: ['Meeting'],
      })
    ),
    cancelMeeting: /** @type {MutationEndpoint<Meeting, { id: string } & Cancellation>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: `${pathOf(id)}/cancel`, method: 'POST', body }),
        invalidatesTags: ['Meeting'],
      })
    ),
    attachToMeeting: /** @type {MutationEndpoint<Meeting, { meetingId: string } & DocumentUpload>} */ (
      build.mutation({
        query: ({ meetingId, ...upload }) => documentUploadTo(`${pathOf(meetingId)}/documents`, upload),
        invalidatesTags: ['Meeting', 'Document'],
      })
    ),
  }),
});

export const {
  useGetMyMeetingsInfiniteQuery,
  useGetMeetingsInfiniteQuery,
  useGetMeetingQuery,
  usePublishMeetingMutation,
  useCorrectMeetingMutation,
  useCancelMeetingMutation,
  useAttachToMeetingMutation,
} = meetingsApi;

/** @param {{ pages: { items: Meeting[] }[] } | undefined} list */
const meetingsIn = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/** The saved list of upcoming meetings, some of which may have been held since it was fetched. */
export function useListedAsUpcoming() {
  const listed = meetingsIn(
    meetingsApi.endpoints.getMyMeetings.useInfiniteQueryState({ when: 'upcoming' }).currentData,
  );
  const now = new Date();
  return {
    held: listed.filter((meeting) => isMeetingOver(meeting, now)),
    toCome: listed.filter((meeting) => !isMeetingOver(meeting, now)),
  };
}

/** @param {string} id */
export const useMyMeeting = (id) => useListedMeanwhile(useGetMeetingQuery(id), 'getMyMeetings', id);
