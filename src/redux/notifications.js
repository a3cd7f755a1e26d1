import { api, OFFLINE, pagedList } from './api';

/** @import { Notification } from '#domain/schemas/notifications' */
/** @import { MutationEndpoint, PagedEndpoint } from './api' */

/** The first page is fetched at every start, to be there offline. */
const PAGE_SIZE = 20;

const notificationsApi = api.enhanceEndpoints({ addTagTypes: ['Notification'] }).injectEndpoints({
  endpoints: (build) => ({
    getNotifications: /** @type {PagedEndpoint<Notification>} */ (
      pagedList(build, {
        query: () => ({ url: '/notifications', params: { limit: PAGE_SIZE } }),
        providesTags: [OFFLINE, 'Notification'],
      })
    ),
    markNotificationRead: /** @type {MutationEndpoint<Notification, string>} */ (
      build.mutation({
        query: (id) => ({ url: `/notifications/${encodeURIComponent(id)}/read`, method: 'POST' }),
        invalidatesTags: (notification) => (notification ? ['Notification', 'Home'] : []),
      })
    ),
    markAllNotificationsRead: /** @type {MutationEndpoint<null>} */ (
      build.mutation({
        query: () => ({ url: '/notifications/read', method: 'POST' }),
        invalidatesTags: ['Notification', 'Home'],
      })
    ),
  }),
});

export const {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = notificationsApi;
