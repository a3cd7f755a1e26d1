import Bell from 'lucide-react-native/icons/bell';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { UNREAD_COUNT_LIMIT } from '#domain/notifications';
import { Button } from '#src/components/basics/Button';
import { EmptyState } from '#src/components/basics/EmptyState';
import { showErrorToast } from '#src/components/basics/Toast';
import { PagedList } from '#src/components/lists/PagedList';
import { Screen } from '#src/components/page/Screen';
import {
  readNotice,
  useGetNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '#src/redux/notifications';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { useUser } from '#src/redux/users/session';
import { NotificationRow } from './NotificationRow';

/** @import { Notification, NotificationPage } from '#domain/schemas/notifications' */

/** @param {{ onOpen: (notification: Notification) => void }} props */
export default function NotificationsPage({ onOpen }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const isOnline = useIsOnline();
  const query = useGetNotificationsInfiniteQuery();
  const dispatch = useAppDispatch();
  const [markAllRead, { isLoading: isMarkingAll }] = useMarkAllNotificationsReadMutation();
  const count = /** @type {NotificationPage | undefined} */ (query.data?.pages[0])?.unreadCount ?? 0;
  const countText = t(count < UNREAD_COUNT_LIMIT ? 'notifications.unreadCount' : 'notifications.manyUnread', { count });

  const open = (/** @type {Notification} */ notification) => {
    if (!notification.read) dispatch(readNotice(notification.id));
    onOpen(notification);
  };

  return (
    <Screen
      title={t('menu.Notifications')}
      subtitle={count > 0 ? countText : undefined}
      scrolls={false}
      action={
        count > 0 && (
          <Button
            variant="secondary"
            icon={MailOpen}
            label={t('notifications.markAllRead')}
            disabled={!isOnline}
            isBusy={isMarkingAll}
            onPress={() => markAllRead().unwrap().catch(showErrorToast)}
          />
        )
      }
    >
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t(`notifications.emptyMessage.${role}`)}
          />
        }
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onOpen={() => open(notification)}
            onMarkRead={() => dispatch(readNotice(notification.id))}
          />
        )}
      />
    </Screen>
  );
}
