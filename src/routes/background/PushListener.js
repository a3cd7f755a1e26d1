import { useEffect } from 'react';
import { api } from '#src/redux/api';
import { useGetNotificationsInfiniteQuery, useMarkNotificationReadMutation } from '#src/redux/notifications';
import { usePromptForPushMutation, useSyncPushQuery } from '#src/redux/push';
import { useAppDispatch } from '#src/redux/store';
import { useUser } from '#src/redux/users/session';
import { onSessionEnd } from '#src/redux/users/signOut';
import { openNotificationTarget } from '#src/routes/notificationLinks';
import { forgetPushToken, listenToPushes } from '#src/utils/device/push';

/** While someone is signed in: registers the device, follows tapped pushes, and keeps the list saved for offline. */
export default function PushListener() {
  const dispatch = useAppDispatch();
  const { role } = useUser();
  const [prompt] = usePromptForPushMutation();
  const [markRead] = useMarkNotificationReadMutation();
  useSyncPushQuery();
  useGetNotificationsInfiniteQuery();

  useEffect(() => void prompt(), [prompt]);
  useEffect(() => onSessionEnd(forgetPushToken), []);

  useEffect(
    () =>
      listenToPushes({
        onTap(push) {
          markRead(push.notificationId);
          openNotificationTarget(role, push);
        },
        // Any page on show may be out of date, as after a spell in the background.
        onReceive: () => dispatch(api.internalActions.onFocus()),
        onNewToken: () => dispatch(api.util.invalidateTags(['Push'])),
      }),
    [dispatch, markRead, role],
  );

  return null;
}
