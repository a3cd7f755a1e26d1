import { api, pagedList } from '#src/redux/api';
import { savedUnfiltered, useFilteredOffline, useOnlyOffline } from '#src/redux/offline/filtered';
import { useListedMeanwhile } from '#src/redux/offline/listed';

/** @import { Announcement, AnnouncementChanges, AnnouncementFile, AnnouncementQuery, NewAnnouncement } from '#domain/schemas/building/news' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */
/** @import { Upload } from '#src/utils/device/files' */

export const announcementPath = (/** @type {string} */ id) => `/announcements/${encodeURIComponent(id)}`;
const tags = ['Announcement'];
const list = (/** @type {AnnouncementQuery} */ params) => ({ url: '/announcements', params });

const newsApi = api.enhanceEndpoints({ addTagTypes: tags }).injectEndpoints({
  endpoints: (build) => ({
    getMyNews: /** @type {PagedEndpoint<Announcement, AnnouncementQuery>} */ (
      pagedList(build, { query: list, providesTags: savedUnfiltered('Announcement', ['buildingId']) })
    ),
    getNews: /** @type {PagedEndpoint<Announcement, AnnouncementQuery>} */ (
      pagedList(build, { query: list, providesTags: tags })
    ),
    getAnnouncement: /** @type {QueryEndpoint<Announcement, string>} */ (
      build.query({ query: announcementPath, providesTags: tags, keepUnusedDataFor: 0 })
    ),
    sendAnnouncementFile: /** @type {MutationEndpoint<AnnouncementFile, Pick<Upload, 'file' | 'onProgress'>>} */ (
      build.mutation({ query: (upload) => ({ url: '/announcement-files', method: 'POST', upload }) })
    ),
    publishAnnouncement: /** @type {MutationEndpoint<Announcement, NewAnnouncement>} */ (
      build.mutation({ query: (body) => ({ url: '/announcements', method: 'POST', body }), invalidatesTags: tags })
    ),
    correctAnnouncement: /** @type {MutationEndpoint<Announcement, { id: string } & AnnouncementChanges>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: announcementPath(id), method: 'PATCH', body }),
        invalidatesTags: tags,
      })
    ),
    withdrawAnnouncement: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: announcementPath(id), method: 'DELETE' }), invalidatesTags: tags })
    ),
  }),
});

export const {
  useGetMyNewsInfiniteQuery,
  useGetNewsInfiniteQuery,
  useGetAnnouncementQuery,
  useSendAnnouncementFileMutation,
  usePublishAnnouncementMutation,
  useCorrectAnnouncementMutation,
  useWithdrawAnnouncementMutation,
} = newsApi;

/** @param {string} id */
export const useMyAnnouncement = (id) => useListedMeanwhile(useGetAnnouncementQuery(id), 'getMyNews', id);

const NEWS_AT_ONCE = 5;

/** @param {string} buildingId */
export const useNewsOf = (buildingId) =>
  useFilteredOffline(
    useGetMyNewsInfiniteQuery({ buildingId, limit: NEWS_AT_ONCE }),
    newsApi.endpoints.getMyNews.useInfiniteQueryState({}, useOnlyOffline()).currentData,
    ({ buildingIds }) => buildingIds.includes(buildingId),
  );
