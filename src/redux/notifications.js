import { UNREAD_COUNT_LIMIT } from '#domain/notifications';
import { statusOf } from '#src/utils/errors';
import { api, OFFLINE, pagedList } from './api';
import { homeApi } from './home';
import { noticeRead, readingSent, selectNoticesRead } from './noticesRead';

/** @import { Notification, NotificationPage } from '#domain/schemas/notifications' */
/** @import { MutationEndpoint, PagedEndpoint } from './api' */
/** @import { Thunk } from './store' */

/** The first page is fetched at every start, to be there offline. */
const PAGE_SIZE = 20;
const NO_SUCH_NOTICE = [400, 404];

const notificationsApi = api.enhanceEndpoints({ addTagTypes: ['Notification'] }).injectEndpoints({
  endpoints: (build) => ({
    getNotifications: /** @type {PagedEndpoint<Notification>} */ (
      pagedList(build, {
        query: () => ({ url: '/notifications', params: { limit: PAGE_SIZE } }),
        providesTags: [OFFLINE, 'Notification'],
      })
    ),
    // Not a query: nothing shows it, and it must not be asked again at each return to the app.
    peekNotifications: /** @type {MutationEndpoint<NotificationPage>} */ (
      build.mutation({ query: () => ({ url: '/notifications', params: { limit: 1 } }) })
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

const { getNotifications, markNotificationRead, peekNotifications } = notificationsApi.endpoints;

/**
 * Tells the portal which notices were read here. Those that do not get through are kept for the next time.
 * @returns {Thunk<Promise<void>>}
 */
export const sendReadings = () => async (dispatch, getState) => {
  for (const id of selectNoticesRead(getState())) {
    const { error } = await dispatch(markNotificationRead.initiate(id, { track: false }));
    if (error && !NO_SUCH_NOTICE.includes(statusOf(error) ?? 0)) return;
    dispatch(readingSent(id));
  }
};

/**
 * Shows a notice as read at once, with or without a network.
 * @param {string} id
 * @returns {Thunk}
 */
export const readNotice = (id) => (dispatch) => {
  const lessOne = (/** @type {number} */ count) => (count < UNREAD_COUNT_LIMIT ? Math.max(count - 1, 0) : count);
  const { patches } = dispatch(
    notificationsApi.util.updateQueryData('getNotifications', undefined, ({ pages }) => {
      const notice = pages.flatMap((page) => page.items).find((item) => item.id === id);
      if (!notice || notice.read) return;
      notice.read = true;
      const first = /** @type {NotificationPage} */ (pages[0]);
      first.unreadCount = lessOne(first.unreadCount);
    }),
  );
  if (patches.length > 0) {
    dispatch(
      homeApi.util.updateQueryData('getHome', undefined, (home) => {
        home.unreadNotifications = lessOne(home.unreadNotifications);
      }),
    );
  }
  dispatch(noticeRead(id));
  dispatch(sendReadings());
};

/**
 * Asks for the latest notice and the unread count, and refreshes only if either has changed.
 * @returns {Thunk<Promise<void>>}
 */
export const checkForNotices = () => async (dispatch, getState) => {
  const { data: latest } = await dispatch(peekNotifications.initiate(undefined, { track: false }));
  if (!latest) return;
  const known = /** @type {NotificationPage | undefined} */ (getNotifications.select()(getState()).data?.pages[0]);
  const shownCount = homeApi.endpoints.getHome.select()(getState()).data?.unreadNotifications;
  const isNews = known && latest.items[0]?.id !== known.items[0]?.id;
  // As after a push, any page on show may be out of date.
  if (isNews && getState().api.config.focused) dispatch(api.internalActions.onFocus());
  else if (latest.unreadCount !== shownCount || latest.unreadCount !== known?.unreadCount) {
    dispatch(notificationsApi.util.invalidateTags(['Notification', 'Home']));
  }
};
