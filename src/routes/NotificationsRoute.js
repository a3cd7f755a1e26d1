import { useEffect } from 'react';
import { showErrorToast } from '#src/components/basics/Toast';
import NotificationsPage from '#src/pages/Notifications/NotificationsPage';
import { useMarkNotificationReadMutation } from '#src/redux/notifications';
import { useUser } from '#src/redux/users/session';
import { openNotificationTarget } from './notificationLinks';

/**
 * The list, wired to the pages that it leads to. An e-mail's link names a notification in `open`.
 * @param {import('#src/utils/navigation').PageProps<'Notifications'>} props
 */
export default function NotificationsRoute({ route, navigation }) {
  const { role } = useUser();
  const [markRead] = useMarkNotificationReadMutation();
  const { open } = route.params;

  useEffect(() => {
    if (!open) return;
    navigation.setParams({ open: undefined });
    markRead(open)
      .unwrap()
      .then((notification) => openNotificationTarget(role, notification), showErrorToast);
  }, [open, role, markRead, navigation]);

  return <NotificationsPage onOpen={(notification) => openNotificationTarget(role, notification)} />;
}
